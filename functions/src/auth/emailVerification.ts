// ─── emailVerification ───────────────────────────────────────────────────────
// Copies the password user's verification state to the account.

import { USERS_PATH } from '@domain/auth/user';
import type { CallableHandler } from '../common/callable';
import { getCollection, requireData } from '../common/collections';
import { findPasswordUser } from './identities';

export const refreshEmailVerification: CallableHandler<'refreshEmailVerification'> = async (_request, context) => {
  const userReference = getCollection(context.firestore, USERS_PATH).doc(context.caller.userId);
  const user = requireData(await userReference.get());
  if (user.emailVerified) return { emailVerified: true };

  const passwordUser = await findPasswordUser(context, user.id);
  // The Auth API lets a password user change their address; verifying another one proves nothing about `user.email`.
  const emailVerified = passwordUser?.emailVerified === true && passwordUser.email === user.email;
  if (emailVerified) await userReference.update({ emailVerified });
  return { emailVerified };
};
