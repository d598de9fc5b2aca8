// ─── passwordSignIn ──────────────────────────────────────────────────────────
// Exchanges proof of a recent password sign-in for a session or a second-step challenge.

import type { UserRecord } from 'firebase-admin/auth';
import { MINUTE_MS, SECOND_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import { loadUserWorkspaces } from '../access/members';
import type { CallableHandler } from '../common/callable';
import type { Dependencies } from '../common/dependencies';
import { findPasswordUser, getPasswordChangeTime, resolvePasswordIdentity } from './identities';
import { addSessionProof } from './sessions';
import { completeFirstFactor } from './signInChallenges';

const MAX_PASSWORD_TOKEN_AGE_MS = 5 * MINUTE_MS;

export async function verifyPasswordToken({ auth, clock }: Dependencies, passwordToken: string): Promise<UserRecord> {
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

export async function verifyAccountPassword(
  dependencies: Dependencies,
  userId: string,
  passwordToken: string,
): Promise<void> {
  const [provenUser, passwordUser] = await Promise.all([
    verifyPasswordToken(dependencies, passwordToken),
    findPasswordUser(dependencies, userId),
  ]);
  if (provenUser.uid !== passwordUser?.uid) {
    throw new DomainError('credentials-invalid', 'passwordToken belongs to another account');
  }
}

async function assertNoSsoWorkspace(dependencies: Dependencies, userId: string): Promise<void> {
  const [domain] = (await loadUserWorkspaces(dependencies, userId)).flatMap(({ ssoConfig }) => ssoConfig?.domain ?? []);
  if (domain !== undefined) {
    throw new DomainError('sso-required', `The workspace of domain ${domain} requires SSO`, { domain });
  }
}

export const exchangePasswordToken: CallableHandler<'exchangePasswordToken'> = async (
  { passwordToken, device, skipsSsoWorkspaces },
  context,
) => {
  const passwordUser = await verifyPasswordToken(context, passwordToken);
  const userId = await resolvePasswordIdentity(context, passwordUser);
  if (!skipsSsoWorkspaces) await assertNoSsoWorkspace(context, userId);
  const origin = { method: 'password', device, hasPasswordProof: true, ssoConfirmationIds: {} } as const;
  return completeFirstFactor(context, userId, origin, getPasswordChangeTime(passwordUser));
};

/** No second step is needed: the session has passed it. */
export const addPasswordToSession: CallableHandler<'addPasswordToSession'> = async ({ passwordToken }, context) => {
  await verifyAccountPassword(context, context.caller.userId, passwordToken);
  await addSessionProof(context, context.caller, { hasPasswordProof: true, ssoConfirmationIds: {} });
};
