// ─── passwordSignIn ──────────────────────────────────────────────────────────
// Exchanges proof of a recent password sign-in for a session or a second-step challenge.

import type { UserRecord } from 'firebase-admin/auth';
import { MINUTE_MS, SECOND_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import { loadUserWorkspaces } from '../access/members';
import type { CallableHandler } from '../common/callable';
import type { Dependencies } from '../common/dependencies';
import { getPasswordChangeTime, resolvePasswordIdentity } from './identities';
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

/** Throws `sso-required` for a member of an SSO workspace, unless they continue to their other workspaces alone. */
async function assertPasswordSignInAllowed(
  dependencies: Dependencies,
  userId: string,
  skipsSsoWorkspaces: boolean,
): Promise<void> {
  const workspaces = await loadUserWorkspaces(dependencies, userId);
  const domains = workspaces.flatMap(({ ssoConfig }) => ssoConfig?.domain ?? []);
  const [domain] = domains;
  const otherWorkspaceCount = workspaces.length - domains.length;
  if (domain === undefined || (skipsSsoWorkspaces && otherWorkspaceCount > 0)) return;
  throw new DomainError('sso-required', `The workspace of domain ${domain} requires SSO`, {
    domain,
    otherWorkspaceCount,
  });
}

export const exchangePasswordToken: CallableHandler<'exchangePasswordToken'> = async (
  { passwordToken, device, skipsSsoWorkspaces },
  context,
) => {
  const passwordUser = await verifyPasswordToken(context, passwordToken);
  const userId = await resolvePasswordIdentity(context, passwordUser);
  await assertPasswordSignInAllowed(context, userId, skipsSsoWorkspaces);
  const origin = { method: 'password', device, ssoWorkspaceId: null } as const;
  return completeFirstFactor(context, userId, origin, getPasswordChangeTime(passwordUser));
};
