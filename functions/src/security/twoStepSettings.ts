// ─── twoStepSettings ─────────────────────────────────────────────────────────
// Turns two-step verification on and off, and replaces the recovery codes.

import { pick } from 'es-toolkit';
import { USERS_PATH } from '@domain/auth/user';
import { DomainError } from '@domain/common/errors';
import type { CallableHandler } from '../common/callable';
import { getCollection, requireData } from '../common/collections';
import { decryptSecret, encryptSecret } from '../common/secretEncryption';
import { verifyReauthentication } from './reauthentication';
import { getTwoStepReference } from '../auth/secondStep';
import { findTotpTimeStep, formatTotpUri, generateRecoveryCodes, generateTotpSecret } from '../auth/secondStepCodes';
import { rebuildSessionGrants } from '../auth/sessions';

export const startTwoStepSetup: CallableHandler<'startTwoStepSetup'> = async (_request, context) => {
  const { firestore, caller } = context;
  const secret = generateTotpSecret();
  const encryptedSecret = encryptSecret(context, caller.userId, secret);
  return firestore.runTransaction(async (transaction) => {
    const user = requireData(await transaction.get(getCollection(firestore, USERS_PATH).doc(caller.userId)));
    if (user.totpEnabled) throw new DomainError('two-step-already-enabled');
    transaction.set(getTwoStepReference(context, user.id), {
      id: user.id,
      isEnabled: false,
      encryptedSecret,
      lastTimeStep: 0,
      recoveryCodes: [],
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
  const recoveryCodes = await firestore.runTransaction(async (transaction) => {
    const { isEnabled, encryptedSecret } = requireData(await transaction.get(reference));
    if (isEnabled) throw new DomainError('two-step-already-enabled');
    const lastTimeStep = findTotpTimeStep(decryptSecret(context, userId, encryptedSecret), code, clock.getTime());
    if (lastTimeStep === null) throw new DomainError('second-step-invalid');
    const { codes, records } = await generateRecoveryCodes(userId);
    transaction.update(reference, { isEnabled: true, lastTimeStep, recoveryCodes: records });
    transaction.update(getCollection(firestore, USERS_PATH).doc(userId), { totpEnabled: true });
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

export const disableTwoStep: CallableHandler<'disableTwoStep'> = async ({ reauthentication }, context) => {
  const { firestore, caller } = context;
  await verifyReauthentication(context, reauthentication);
  await firestore
    .batch()
    .delete(getTwoStepReference(context, caller.userId))
    .update(getCollection(firestore, USERS_PATH).doc(caller.userId), { totpEnabled: false })
    .commit();
};

export const regenerateRecoveryCodes: CallableHandler<'regenerateRecoveryCodes'> = async (
  { reauthentication },
  context,
) => {
  const { firestore, caller } = context;
  await verifyReauthentication(context, reauthentication);
  const { codes, records } = await generateRecoveryCodes(caller.userId);
  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getTwoStepReference(context, caller.userId));
    if (!snapshot.data()?.isEnabled) throw new DomainError('two-step-disabled');
    transaction.update(snapshot.ref, { recoveryCodes: records });
  });
  return { recoveryCodes: codes };
};

export const countRecoveryCodes: CallableHandler<'countRecoveryCodes'> = async (_request, context) => {
  const secrets = (await getTwoStepReference(context, context.caller.userId).get()).data();
  return { unusedCount: secrets?.recoveryCodes.filter(({ usedAt }) => usedAt === null).length ?? 0 };
};
