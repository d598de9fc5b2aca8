// ─── changePassword ──────────────────────────────────────────────────────────
// Replaces the password and revokes every session except the caller's.

import { mapValues, pick } from 'es-toolkit';
import { assertUncommonPassword } from '@domain/auth/commonPasswords';
import { DomainError } from '@domain/common/errors';
import type { CallableHandler } from '../common/callable';
import { findPasswordUser, getPasswordChangeTime } from '../auth/identities';
import { verifyReauthentication } from './reauthentication';
import { rebuildSessionGrants } from '../auth/sessions';

export const changePassword: CallableHandler<'changePassword'> = async ({ reauthentication, newPassword }, context) => {
  const { userId, sessionId } = context.caller;
  const passwordUser = await findPasswordUser(context, userId);
  if (!passwordUser) throw new DomainError('sso-session-restricted', `userId ${userId} has no password identity`);
  await assertUncommonPassword(newPassword);
  await verifyReauthentication(context, reauthentication);
  const authenticatedAt = getPasswordChangeTime(
    await context.auth.updateUser(passwordUser.uid, { password: newPassword }),
  );
  await rebuildSessionGrants(
    context,
    userId,
    (sessions) => mapValues(pick(sessions, [sessionId]), (session) => ({ ...session, authenticatedAt })),
    () => 'passwordChanged',
  );
};
