// ─── signInChallenges ────────────────────────────────────────────────────────
// Turns a verified first factor into a session, directly or through a second-step challenge.

import { randomUUID } from 'node:crypto';
import type { SignInResult } from '@domain/auth/authCallables';
import { SECOND_STEP_LOCK_DURATION_MS } from '@domain/auth/twoStep';
import type { CollectionPath } from '@domain/common/documents';
import { MINUTE_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import type { CallableHandler } from '../common/callable';
import { getCollection } from '../common/collections';
import { hashText } from '../common/crypto';
import type { Dependencies } from '../common/dependencies';
import { findPasswordUser, getPasswordChangeTime } from './identities';
import { getLockRemainingMs, getTwoStepReference, verifySecondStep } from './secondStep';
import { createSession, type SessionOrigin } from './sessions';

interface SignInChallenge {
  /** The hash of the challenge token. */
  id: string;
  userId: string;
  origin: SessionOrigin;
  createdAt: number;
  expiresAt: number;
}

export const SIGN_IN_CHALLENGES_PATH: CollectionPath<SignInChallenge> = 'signInChallenges';
/** Longer than a lock, so the prompt still works when its countdown ends. */
const CHALLENGE_LIFETIME_MS = SECOND_STEP_LOCK_DURATION_MS + 5 * MINUTE_MS;

/** The last step of every first factor. `passwordChangeTime` is as in `createSession`. */
export async function completeFirstFactor(
  dependencies: Dependencies,
  userId: string,
  origin: SessionOrigin,
  passwordChangeTime?: number,
): Promise<SignInResult> {
  const secrets = (await getTwoStepReference(dependencies, userId).get()).data();
  if (!secrets?.isEnabled) return createSession(dependencies, userId, origin, passwordChangeTime);

  const challengeToken = randomUUID();
  const id = hashText(challengeToken);
  const createdAt = dependencies.clock.getTime();
  await getCollection(dependencies.firestore, SIGN_IN_CHALLENGES_PATH)
    .doc(id)
    .create({ id, userId, origin, createdAt, expiresAt: createdAt + CHALLENGE_LIFETIME_MS });
  return { challengeToken, lockRemainingMs: getLockRemainingMs(dependencies, secrets) };
}

export const completeSecondStep: CallableHandler<'completeSecondStep'> = async ({ challengeToken, code }, context) => {
  const { firestore, clock } = context;
  const reference = getCollection(firestore, SIGN_IN_CHALLENGES_PATH).doc(hashText(challengeToken));
  const challenge = (await reference.get()).data();
  if (!challenge || challenge.expiresAt <= clock.getTime()) throw new DomainError('sign-in-challenge-expired');

  const { userId, origin, createdAt } = challenge;
  const passwordUser = origin.hasPasswordProof ? await findPasswordUser(context, userId) : null;
  const passwordChangeTime = passwordUser ? getPasswordChangeTime(passwordUser) : 0;
  if (passwordChangeTime > createdAt) {
    throw new DomainError('sign-in-challenge-expired', 'The password changed after the challenge was created');
  }

  await verifySecondStep(context, userId, code);
  await firestore.runTransaction(async (transaction) => {
    if (!(await transaction.get(reference)).exists) throw new DomainError('sign-in-challenge-expired');
    transaction.delete(reference);
  });
  return createSession(context, userId, origin, passwordChangeTime);
};
