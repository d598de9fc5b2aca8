// ─── loginCodes ──────────────────────────────────────────────────────────────
// Issues the code that a signed-in device shows, and exchanges it once for a session with the same limits.

import { randomBytes } from 'node:crypto';
import { LOGIN_CODE_LIFETIME_MS } from '@domain/auth/loginCode';
import { USERS_PATH } from '@domain/auth/user';
import type { CollectionPath } from '@domain/common/documents';
import { MINUTE_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import type { CallableHandler } from '../common/callable';
import { getCollection } from '../common/collections';
import { hashText } from '../common/crypto';
import { consumeRateLimit, type RateLimit } from '../common/rateLimit';
import { createSession, getAuthenticationTime, type SessionOrigin } from './sessions';

interface LoginCode {
  /** The hash of the code. */
  id: string;
  issuerUserId: string;
  origin: Omit<SessionOrigin, 'device'>;
  expiresAt: number;
  usedAt: number | null;
}

export const LOGIN_CODES_PATH: CollectionPath<LoginCode> = 'loginCodes';
const CREATE_RATE_LIMIT: RateLimit = { name: 'createLoginCode', maxAttemptCount: 30, windowMs: 5 * MINUTE_MS };

export const createLoginCode: CallableHandler<'createLoginCode'> = async (_request, context) => {
  const { userId, sessionId, session } = context.caller;
  await consumeRateLimit(context, CREATE_RATE_LIMIT, sessionId);
  const code = randomBytes(24).toString('base64url');
  const reference = getCollection(context.firestore, LOGIN_CODES_PATH).doc(hashText(code));
  await reference.create({
    id: reference.id,
    issuerUserId: userId,
    origin: {
      method: 'qr',
      issuerSessionId: sessionId,
      hasPasswordProof: session.hasPasswordProof,
      ssoConfirmationIds: session.ssoConfirmationIds,
      // A password reset that revokes the issuer then revokes the new session too.
      authenticatedAt: getAuthenticationTime(session),
    },
    expiresAt: context.clock.getTime() + LOGIN_CODE_LIFETIME_MS,
    usedAt: null,
  });
  return { code };
};

export const exchangeLoginCode: CallableHandler<'exchangeLoginCode'> = async ({ code, device }, context) => {
  const { firestore, clock } = context;
  const reference = getCollection(firestore, LOGIN_CODES_PATH).doc(hashText(code));
  const { issuerUserId, origin } = await firestore.runTransaction(async (transaction) => {
    const loginCode = (await transaction.get(reference)).data();
    if (loginCode?.usedAt !== null || loginCode.expiresAt <= clock.getTime())
      throw new DomainError('login-code-expired');
    const issuer = await transaction.get(getCollection(firestore, USERS_PATH).doc(loginCode.issuerUserId));
    if (issuer.data()?.deletedAt !== null) throw new DomainError('login-code-expired');
    transaction.update(reference, { usedAt: new Date(clock.getTime()) });
    return loginCode;
  });
  return createSession(context, issuerUserId, { ...origin, device });
};
