// ─── ssoSignIn ───────────────────────────────────────────────────────────────
// Company SSO as a first factor, and as the proof of a re-authentication.

import { MINUTE_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import type { SsoProof } from '@domain/sso/ssoReturn';
import { getPasswordChangeTime, resolvePasswordIdentity } from '../auth/identities';
import { verifyPasswordToken } from '../auth/passwordSignIn';
import { completeFirstFactor } from '../auth/signInChallenges';
import type { CallableHandler, CallContext, SessionCaller } from '../common/callable';
import { consumeRateLimit, type RateLimit } from '../common/rateLimit';
import { getConnectionRecords, queryActiveDomain } from './connectionStore';
import { findAccountByEmail, findLinkedAccount, resolveSsoAccount } from './ssoAccounts';
import { redeemSsoCode, startAttempt } from './ssoAttempts';

const SIGN_IN_INTENT = { purpose: 'signIn', sessionId: null } as const;
const INVITE_RATE_LIMIT: RateLimit = { name: 'exchangeSsoCode', maxAttemptCount: 10, windowMs: 15 * MINUTE_MS };

export const startSso: CallableHandler<'startSso'> = async ({ domain, ...start }, context) => {
  const connection = (await queryActiveDomain(context, domain).get()).docs[0]?.data().active;
  if (!connection) throw new DomainError('sso-domain-unknown', `No workspace uses domain ${domain}`, { domain });
  return startAttempt(context, connection, start, SIGN_IN_INTENT);
};

export const exchangeSsoCode: CallableHandler<'exchangeSsoCode'> = async (
  { device, passwordToken, inviteCode, ...proof },
  context,
) => {
  if (inviteCode !== undefined) await consumeRateLimit(context, INVITE_RATE_LIMIT, proof.code);
  const passwordUser = passwordToken === undefined ? undefined : await verifyPasswordToken(context, passwordToken);
  const passwordAccountId = passwordUser && (await resolvePasswordIdentity(context, passwordUser));
  const { userId, ssoWorkspaceId } = await redeemSsoCode(
    context,
    proof,
    SIGN_IN_INTENT,
    async (transaction, signIn) => ({
      userId: await resolveSsoAccount(context, transaction, signIn, { passwordAccountId, inviteCode }),
      ssoWorkspaceId: signIn.connection.workspaceId,
    }),
  );
  const passwordChangeTime = passwordUser && passwordAccountId === userId ? getPasswordChangeTime(passwordUser) : 0;
  return completeFirstFactor(context, userId, { method: 'sso', device, ssoWorkspaceId }, passwordChangeTime);
};

export const startSsoReauthentication: CallableHandler<'startSsoReauthentication'> = async (start, context) => {
  const { sessionId, session } = context.caller;
  const connection =
    session.ssoWorkspaceId !== null &&
    (await getConnectionRecords(context).doc(session.ssoWorkspaceId).get()).data()?.active;
  if (!connection) throw new DomainError('access-denied', `sessionId ${sessionId} has no active SSO connection`);
  return startAttempt(context, connection, start, { purpose: 'reauthentication', sessionId });
};

export function verifySsoProof(context: CallContext<SessionCaller>, proof: SsoProof): Promise<void> {
  const { userId, sessionId } = context.caller;
  return redeemSsoCode(context, proof, { purpose: 'reauthentication', sessionId }, async (transaction, signIn) => {
    const linkedAccount = await findLinkedAccount(context, transaction, signIn);
    // A session outlives a change of provider, whose identities are not linked yet.
    const account = linkedAccount ?? (await findAccountByEmail(context, transaction, signIn));
    if (account?.user.id !== userId || !(linkedAccount || account.user.emailVerified)) {
      throw new DomainError('sso-account-mismatch');
    }
  });
}
