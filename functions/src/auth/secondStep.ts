// ─── secondStep ──────────────────────────────────────────────────────────────
// Checks an authenticator or recovery code. One transaction consumes the code or counts the failure,
// so parallel attempts can neither reuse a code nor exceed the limit.

import type { DocumentReference } from 'firebase-admin/firestore';
import { isTotpCode, MAX_SECOND_STEP_FAILURE_COUNT, SECOND_STEP_LOCK_DURATION_MS } from '@domain/auth/twoStep';
import { USERS_PATH } from '@domain/auth/user';
import type { CollectionPath, Stored } from '@domain/common/documents';
import { MINUTE_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import { recordAuditEntry } from '../common/auditLog';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { decryptSecret } from '../common/secretEncryption';
import { findTotpTimeStep, hashRecoveryCode, type RecoveryCode } from './secondStepCodes';

export interface TwoStepSecrets {
  /** The user id. */
  id: string;
  /** False until the user has confirmed the setup with a code. */
  isEnabled: boolean;
  encryptedSecret: string;
  /** The time step of the last accepted authenticator code. Only later steps are accepted. */
  lastTimeStep: number;
  recoveryCodes: RecoveryCode[];
  /**
   * Present from a re-authentication for a setup or for new recovery codes until the user has saved those codes.
   * `expiryTime` is in epoch milliseconds.
   */
  pendingChange?: { sessionId: string; expiryTime: number };
  failureCount: number;
  lockEndsAt: number | null;
}

export const TWO_STEP_SECRETS_PATH: CollectionPath<TwoStepSecrets> = 'twoStepSecrets';

export function getTwoStepReference(
  { firestore }: Dependencies,
  userId: string,
): DocumentReference<TwoStepSecrets, Stored<TwoStepSecrets>> {
  return getCollection(firestore, TWO_STEP_SECRETS_PATH).doc(userId);
}

export function getLockRemainingMs({ clock }: Dependencies, { lockEndsAt }: TwoStepSecrets): number {
  return Math.max(0, (lockEndsAt ?? 0) - clock.getTime());
}

function createLockError(lockRemainingMs: number): DomainError {
  return new DomainError('second-step-locked', `The second step is locked for ${lockRemainingMs} ms`, {
    lockRemainingMs,
    remainingMinutes: Math.ceil(lockRemainingMs / MINUTE_MS),
  });
}

/** Returns `secrets` with `code` marked as used, or null if `code` is incorrect or already used. */
async function consumeCode(
  dependencies: Dependencies,
  secrets: TwoStepSecrets,
  code: string,
): Promise<TwoStepSecrets | null> {
  const now = dependencies.clock.getTime();
  if (isTotpCode(code)) {
    const timeStep = findTotpTimeStep(decryptSecret(dependencies, secrets.id, secrets.encryptedSecret), code, now);
    return timeStep !== null && timeStep > secrets.lastTimeStep ? { ...secrets, lastTimeStep: timeStep } : null;
  }
  const hash = await hashRecoveryCode(secrets.id, code);
  if (!secrets.recoveryCodes.some((record) => record.hash === hash && record.usedAt === null)) return null;
  return {
    ...secrets,
    recoveryCodes: secrets.recoveryCodes.map((record) => (record.hash === hash ? { hash, usedAt: now } : record)),
  };
}

/** Consumes `code`, or throws. Resolves without a code if the user has not enabled two-step verification. */
export async function verifySecondStep(dependencies: Dependencies, userId: string, code: string | null): Promise<void> {
  const reference = getTwoStepReference(dependencies, userId);
  // The error is returned, because throwing it would roll back the failure count.
  const error = await dependencies.firestore.runTransaction(async (transaction) => {
    const secrets = (await transaction.get(reference)).data();
    if (!secrets?.isEnabled) return null;
    const lockRemainingMs = getLockRemainingMs(dependencies, secrets);
    if (lockRemainingMs > 0) return createLockError(lockRemainingMs);
    if (code === null) return new DomainError('second-step-required');

    const updatedSecrets = await consumeCode(dependencies, secrets, code);
    if (updatedSecrets) {
      transaction.set(reference, { ...updatedSecrets, failureCount: 0 });
      return null;
    }
    const user = (await transaction.get(getCollection(dependencies.firestore, USERS_PATH).doc(userId))).data();
    for (const workspaceId of user?.workspaceIds ?? [])
      recordAuditEntry(dependencies, transaction, { workspaceId, action: 'secondStepFailed', actorId: userId });
    const failureCount = secrets.failureCount + 1;
    if (failureCount < MAX_SECOND_STEP_FAILURE_COUNT) {
      transaction.update(reference, { failureCount });
      return new DomainError('second-step-invalid');
    }
    const lockEndsAt = new Date(dependencies.clock.getTime() + SECOND_STEP_LOCK_DURATION_MS);
    transaction.update(reference, { failureCount: 0, lockEndsAt });
    return createLockError(SECOND_STEP_LOCK_DURATION_MS);
  });
  if (error) throw error;
}
