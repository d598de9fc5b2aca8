// ─── twoStepSettings ─────────────────────────────────────────────────────────
// Turns two-step verification on and off, and replaces the recovery codes. Only hashes of the codes are stored, so a
// session that has lost a set before the user saved it gets another one.

import { pick } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { USERS_PATH } from '@domain/auth/user';
import { MINUTE_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import { loadUserWorkspaces } from '../access/members';
import { getTwoStepReference, type TwoStepSecrets } from '../auth/secondStep';
import { findTotpTimeStep, formatTotpUri, generateRecoveryCodes, generateTotpSecret } from '../auth/secondStepCodes';
import { rebuildSessionGrants } from '../auth/sessions';
import type { CallableHandler, CallContext, SessionCaller } from '../common/callable';
import { getCollection, requireData } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { decryptSecret, encryptSecret } from '../common/secretEncryption';
import { verifyReauthentication } from './reauthentication';

const PENDING_CHANGE_LIFETIME_MS = 30 * MINUTE_MS;

function createPendingChange({ caller, clock }: CallContext<SessionCaller>): TwoStepSecrets['pendingChange'] {
  return { sessionId: caller.sessionId, expiryTime: clock.getTime() + PENDING_CHANGE_LIFETIME_MS };
}

/** Whether the caller's earlier re-authentication still covers the unfinished change. */
function canResumeChange({ caller, clock }: CallContext<SessionCaller>, secrets: TwoStepSecrets | undefined): boolean {
  return secrets?.pendingChange?.sessionId === caller.sessionId && secrets.pendingChange.expiryTime > clock.getTime();
}

async function loadSecrets(context: CallContext<SessionCaller>): Promise<TwoStepSecrets | undefined> {
  return (await getTwoStepReference(context, context.caller.userId).get()).data();
}

export const getTwoStepSetup: CallableHandler<'getTwoStepSetup'> = async (_request, context) => {
  const secrets = await loadSecrets(context);
  if (!secrets || secrets.isEnabled || !canResumeChange(context, secrets)) return null;
  const { email } = requireData(await getCollection(context.firestore, USERS_PATH).doc(secrets.id).get());
  const secret = decryptSecret(context, secrets.id, secrets.encryptedSecret);
  return { secret, uri: formatTotpUri(secret, email) };
};

export const startTwoStepSetup: CallableHandler<'startTwoStepSetup'> = async ({ reauthentication }, context) => {
  const { firestore } = context;
  const { userId, sessionId } = context.caller;
  await verifyReauthentication(context, reauthentication);
  const reference = getTwoStepReference(context, userId);
  return firestore.runTransaction(async (transaction) => {
    const user = requireData(await transaction.get(getCollection(firestore, USERS_PATH).doc(userId)));
    if (user.totpEnabled) throw new DomainError('two-step-already-enabled');
    const previousSecrets = (await transaction.get(reference)).data();
    // The authenticator app can already have the key that this session was shown.
    const secret =
      previousSecrets?.pendingChange?.sessionId === sessionId
        ? decryptSecret(context, userId, previousSecrets.encryptedSecret)
        : generateTotpSecret();
    transaction.set(reference, {
      id: userId,
      isEnabled: false,
      encryptedSecret: encryptSecret(context, userId, secret),
      lastTimeStep: 0,
      recoveryCodes: [],
      pendingChange: createPendingChange(context),
      failureCount: 0,
      lockEndsAt: null,
    });
    return { secret, uri: formatTotpUri(secret, user.email) };
  });
};

export const enableTwoStep: CallableHandler<'enableTwoStep'> = async ({ code }, context) => {
  const { firestore, clock } = context;
  const { userId, sessionId } = context.caller;
  const reference = getTwoStepReference(context, userId);
  const isRequired = (await loadUserWorkspaces(context, userId)).some(({ isTwoStepRequired }) => isTwoStepRequired);
  const recoveryCodes = await firestore.runTransaction(async (transaction) => {
    const secrets = (await transaction.get(reference)).data();
    if (!secrets || !canResumeChange(context, secrets))
      throw new DomainError(secrets?.isEnabled ? 'two-step-already-enabled' : 'two-step-setup-expired');
    // A repeat after a lost response carries a code that can have expired meanwhile.
    const lastTimeStep = secrets.isEnabled
      ? secrets.lastTimeStep
      : findTotpTimeStep(decryptSecret(context, userId, secrets.encryptedSecret), code, clock.getTime());
    if (lastTimeStep === null) throw new DomainError('second-step-invalid');
    const { codes, records } = await generateRecoveryCodes(userId);
    transaction.update(reference, { isEnabled: true, lastTimeStep, recoveryCodes: records });
    transaction.update(getCollection(firestore, USERS_PATH).doc(userId), {
      totpEnabled: true,
      ...(isRequired && !secrets.isEnabled && { hasUnsavedRecoveryCodes: true }),
    });
    return codes;
  });
  await rebuildSessionGrants(
    context,
    userId,
    (sessions) => pick(sessions, [sessionId]),
    () => 'twoStepEnabled',
  );
  return { recoveryCodes };
};

/** The caller rebuilds the session grants. */
export async function deleteTwoStepSecrets(dependencies: Dependencies, userId: string): Promise<void> {
  const { firestore } = dependencies;
  await firestore
    .batch()
    .delete(getTwoStepReference(dependencies, userId))
    .update(getCollection(firestore, USERS_PATH).doc(userId), {
      totpEnabled: false,
      hasUnsavedRecoveryCodes: FieldValue.delete(),
    })
    .commit();
}

export const disableTwoStep: CallableHandler<'disableTwoStep'> = async ({ reauthentication }, context) => {
  await verifyReauthentication(context, reauthentication);
  await deleteTwoStepSecrets(context, context.caller.userId);
  await rebuildSessionGrants(context, context.caller.userId);
};

export const regenerateRecoveryCodes: CallableHandler<'regenerateRecoveryCodes'> = async (
  { reauthentication },
  context,
) => {
  const { firestore, caller } = context;
  const isResumed = canResumeChange(context, await loadSecrets(context));
  if (!isResumed) {
    if (!reauthentication) throw new DomainError('recent-sign-in-required', 'reauthentication is null');
    await verifyReauthentication(context, reauthentication);
  }
  const { codes, records } = await generateRecoveryCodes(caller.userId);
  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getTwoStepReference(context, caller.userId));
    if (!snapshot.data()?.isEnabled) throw new DomainError('two-step-disabled');
    transaction.update(snapshot.ref, {
      recoveryCodes: records,
      ...(!isResumed && { pendingChange: createPendingChange(context) }),
    });
  });
  return { recoveryCodes: codes };
};

export const confirmRecoveryCodesSaved: CallableHandler<'confirmRecoveryCodesSaved'> = async (_request, context) => {
  const { firestore } = context;
  const { userId, sessionId } = context.caller;
  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getTwoStepReference(context, userId));
    const secrets = snapshot.data();
    if (!secrets?.isEnabled || secrets.pendingChange?.sessionId !== sessionId) return;
    transaction.update(snapshot.ref, { pendingChange: FieldValue.delete() });
    transaction.update(getCollection(firestore, USERS_PATH).doc(userId), {
      hasUnsavedRecoveryCodes: FieldValue.delete(),
    });
  });
  await rebuildSessionGrants(context, userId);
};

export const getRecoveryCodeStatus: CallableHandler<'getRecoveryCodeStatus'> = async (_request, context) => {
  const secrets = await loadSecrets(context);
  return {
    unusedCount: secrets?.recoveryCodes.filter(({ usedAt }) => usedAt === null).length ?? 0,
    isSaved: secrets?.pendingChange === undefined,
    canReplaceWithoutProof: canResumeChange(context, secrets),
  };
};
