// ─── emailVerification ───────────────────────────────────────────────────────
// Copies the password user's verification state to the account.

import { USERS_PATH } from '@domain/auth/user';
import type { CallableHandler } from '../common/callable';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { findPasswordUser } from './identities';

/** Null while the account's address is unverified, and for a deleted account. */
export async function loadVerifiedEmail(dependencies: Dependencies, userId: string): Promise<string | null> {
  const userReference = getCollection(dependencies.firestore, USERS_PATH).doc(userId);
  const user = (await userReference.get()).data();
  if (user?.deletedAt !== null) return null;
  if (user.emailVerified) return user.email;

  const passwordUser = await findPasswordUser(dependencies, userId);
  // The Auth API lets a password user change their address; verifying another one does not verify `user.email`.
  if (passwordUser?.emailVerified !== true || passwordUser.email !== user.email) return null;
  await userReference.update({ emailVerified: true });
  return user.email;
}

export const refreshEmailVerification: CallableHandler<'refreshEmailVerification'> = async (_request, context) => ({
  emailVerified: (await loadVerifiedEmail(context, context.caller.userId)) !== null,
});
