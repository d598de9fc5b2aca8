// ─── ssoSignIn ───────────────────────────────────────────────────────────────
// Company SSO as a first factor, as a further sign-in of a session, and as the proof of a re-authentication.

import { getReauthenticationWorkspaceId } from '@domain/auth/reauthentication';
import { USERS_PATH, type User } from '@domain/auth/user';
import { MINUTE_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import type { SsoProof } from '@domain/sso/ssoReturn';
import { ensurePasswordUser, getPasswordChangeTime, resolvePasswordIdentity } from '../auth/identities';
import { verifyPasswordToken } from '../auth/passwordSignIn';
import { completeFirstFactor } from '../auth/signInChallenges';
import type { CallableHandler, CallContext, SessionCaller } from '../common/callable';
import { getCollection, requireData } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { consumeRateLimit, type RateLimit } from '../common/rateLimit';
import { getConnectionRecords, queryActiveDomain, type SsoConnection } from './connectionStore';
import { findLinkedAccount, findMemberByEmail, isIdentifiedByEmail, resolveSsoAccount } from './ssoAccounts';
import { redeemSsoCode, startAttempt } from './ssoAttempts';
import { addConfirmationsToSession } from './ssoConfirmations';

const SIGN_IN_INTENT = { purpose: 'signIn', sessionId: null } as const;
const INVITE_RATE_LIMIT: RateLimit = { name: 'exchangeSsoCode', maxAttemptCount: 10, windowMs: 15 * MINUTE_MS };

async function loadDomainConnection(dependencies: Dependencies, domain: string): Promise<SsoConnection> {
  const connection = (await queryActiveDomain(dependencies, domain).get()).docs[0]?.data().active;
  if (!connection) throw new DomainError('sso-domain-unknown', `No workspace uses domain ${domain}`, { domain });
  return connection;
}

/** The active connection of the workspace that `selectWorkspaceId` names for the caller. */
async function loadCallerConnection(
  context: CallContext<SessionCaller>,
  selectWorkspaceId: (user: User) => string | undefined,
): Promise<SsoConnection> {
  const { userId } = context.caller;
  const user = requireData(await getCollection(context.firestore, USERS_PATH).doc(userId).get());
  const workspaceId = selectWorkspaceId(user);
  const connection = workspaceId && (await getConnectionRecords(context).doc(workspaceId).get()).data()?.active;
  if (!connection) throw new DomainError('sso-session-restricted', `No active connection identifies userId ${userId}`);
  return connection;
}

export const checkSsoDomain: CallableHandler<'checkSsoDomain'> = async ({ domain }, context) => ({
  ssoDomain: (await queryActiveDomain(context, domain).get()).empty ? null : domain,
});

export const startSso: CallableHandler<'startSso'> = async ({ domain, ...start }, context) =>
  startAttempt(context, await loadDomainConnection(context, domain), start, SIGN_IN_INTENT);

export const exchangeSsoCode: CallableHandler<'exchangeSsoCode'> = async (request, context) => {
  const { device, passwordToken, inviteCode, skipsWorkspace, skipsLinking } = request;
  if (inviteCode !== undefined) await consumeRateLimit(context, INVITE_RATE_LIMIT, request.code);
  const passwordUser = passwordToken === undefined ? undefined : await verifyPasswordToken(context, passwordToken);
  const provenAccountId = passwordUser && (await resolvePasswordIdentity(context, passwordUser));
  const { userId, ssoConfirmationIds } = await redeemSsoCode(context, request, SIGN_IN_INTENT, (transaction, signIn) =>
    resolveSsoAccount(context, transaction, signIn, { provenAccountId, inviteCode, skipsWorkspace, skipsLinking }),
  ).catch(async (error: unknown) => {
    // An account that an earlier provider created has no password. Its owner can then set one by email.
    if (error instanceof DomainError && error.code === 'sso-password-required') {
      await ensurePasswordUser(context, String(error.values.userId), String(error.values.email));
    }
    throw error;
  });
  const passwordChangeTime = passwordUser && provenAccountId === userId ? getPasswordChangeTime(passwordUser) : 0;
  const origin = { method: 'sso', device, hasPasswordProof: provenAccountId === userId, ssoConfirmationIds } as const;
  return completeFirstFactor(context, userId, origin, passwordChangeTime);
};

export const startSessionSso: CallableHandler<'startSessionSso'> = async ({ domain, ...start }, context) => {
  const connection = await (domain === null
    ? loadCallerConnection(context, (user) => user.primarySsoWorkspaceId)
    : loadDomainConnection(context, domain));
  return startAttempt(context, connection, start, { purpose: 'session', sessionId: context.caller.sessionId });
};

export const addSsoToSession: CallableHandler<'addSsoToSession'> = async (request, context) => {
  const { inviteCode, skipsWorkspace } = request;
  const { userId, sessionId, session } = context.caller;
  if (inviteCode !== undefined) await consumeRateLimit(context, INVITE_RATE_LIMIT, request.code);
  const provenAccountId = session.hasAccountAccess ? userId : undefined;
  const options = { expectedAccountId: userId, provenAccountId, inviteCode, skipsWorkspace };
  const { workspaceId, ssoConfirmationIds } = await redeemSsoCode(
    context,
    request,
    { purpose: 'session', sessionId },
    (transaction, signIn) => resolveSsoAccount(context, transaction, signIn, options),
  );
  await addConfirmationsToSession(context, context.caller, ssoConfirmationIds);
  return { workspaceId };
};

function loadReauthenticationConnection(context: CallContext<SessionCaller>): Promise<SsoConnection> {
  return loadCallerConnection(context, (user) => getReauthenticationWorkspaceId(context.caller.session, user));
}

export const startSsoReauthentication: CallableHandler<'startSsoReauthentication'> = async (start, context) =>
  startAttempt(context, await loadReauthenticationConnection(context), start, {
    purpose: 'reauthentication',
    sessionId: context.caller.sessionId,
  });

export async function verifySsoProof(context: CallContext<SessionCaller>, proof: SsoProof): Promise<void> {
  const { userId, sessionId } = context.caller;
  // The account can have joined another workspace since the attempt began.
  const { workspaceId } = await loadReauthenticationConnection(context);
  await redeemSsoCode(context, proof, { purpose: 'reauthentication', sessionId }, async (transaction, signIn) => {
    if (signIn.connection.workspaceId !== workspaceId) throw new DomainError('sso-expired');
    const linkedAccount = await findLinkedAccount(context, transaction, signIn);
    // A session remains valid after a change of provider, whose identities are not linked yet.
    const account = linkedAccount ?? (await findMemberByEmail(context, transaction, signIn));
    if (account?.user.id !== userId || !(linkedAccount || isIdentifiedByEmail(account, signIn))) {
      throw new DomainError('sso-account-mismatch');
    }
  });
}
