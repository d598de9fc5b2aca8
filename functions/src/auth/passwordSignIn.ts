// ─── passwordSignIn ──────────────────────────────────────────────────────────
// Exchanges proof of a recent password sign-in for a session.

import { pickBy } from 'es-toolkit';
import type { UserRecord } from 'firebase-admin/auth';
import type { SessionGrants } from '@domain/auth/sessionGrants';
import { MINUTE_MS, SECOND_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import type { CallableHandler } from '../common/callable';
import type { Dependencies } from '../common/dependencies';
import { resolvePasswordIdentity } from './identities';
import { createSession, rebuildSessionGrants } from './sessions';

const MAX_PASSWORD_TOKEN_AGE_MS = 5 * MINUTE_MS;

async function verifyPasswordToken({ auth, clock }: Dependencies, passwordToken: string): Promise<UserRecord> {
  const claims = await auth.verifyIdToken(passwordToken, true).catch((error: unknown) => {
    throw new DomainError('recent-sign-in-required', `passwordToken was refused: ${String(error)}`);
  });
  if (claims.firebase.sign_in_provider !== 'password') {
    throw new DomainError(
      'credentials-invalid',
      `sign_in_provider is ${claims.firebase.sign_in_provider}, expected password`,
    );
  }
  if (clock.getTime() - claims.auth_time * SECOND_MS > MAX_PASSWORD_TOKEN_AGE_MS) {
    throw new DomainError('recent-sign-in-required', `auth_time is older than ${MAX_PASSWORD_TOKEN_AGE_MS} ms`);
  }
  return auth.getUser(claims.uid);
}

/** Firebase has no password-reset trigger, but a reset advances `tokensValidAfterTime`. */
function revokeSessionsBeforePasswordChange(
  dependencies: Dependencies,
  userId: string,
  passwordUser: UserRecord,
): Promise<void> {
  const validAfter = new Date(passwordUser.tokensValidAfterTime ?? 0).getTime();
  return rebuildSessionGrants(
    dependencies,
    userId,
    (sessions) => pickBy(sessions, ({ createdAt }) => createdAt >= validAfter) as SessionGrants['sessions'],
  );
}

export const exchangePasswordToken: CallableHandler<'exchangePasswordToken'> = async (
  { passwordToken, device },
  context,
) => {
  const passwordUser = await verifyPasswordToken(context, passwordToken);
  const userId = await resolvePasswordIdentity(context, passwordUser);
  await revokeSessionsBeforePasswordChange(context, userId, passwordUser);
  return createSession(context, userId, { method: 'password', device, ssoWorkspaceId: null });
};
