// ─── sessions ────────────────────────────────────────────────────────────────
// Creates sessions, and derives the workspaces that each one opens.

import { randomUUID } from 'node:crypto';
import { difference, groupBy, mapValues, maxBy, minBy, omit, partition, pick, uniq, uniqBy } from 'es-toolkit';
import { GrpcStatus, type Transaction } from 'firebase-admin/firestore';
import type { SessionCredential } from '@domain/auth/authCallables';
import {
  MAX_SESSION_COUNT,
  SESSION_GRANTS_PATH,
  type LockReason,
  type SessionEndReason,
  type SessionGrant,
  type SessionGrants,
} from '@domain/auth/sessionGrants';
import { USERS_PATH, type User } from '@domain/auth/user';
import { DomainError } from '@domain/common/errors';
import { getPresencePath } from '@domain/people/presence';
import { WORKSPACES_PATH, type Workspace } from '@domain/workspaces/workspace';
import { recordAuditEntry } from '../common/auditLog';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { computeKeyedHash } from '../common/secretEncryption';
import { deletePushTokens } from '../notifications/pushTokens';
import { getSsoConfirmations } from './ssoConfirmationStore';

const MAX_ENDED_SESSION_COUNT = 2 * MAX_SESSION_COUNT;

type Sessions = Record<string, SessionGrant>;

interface AccountState {
  user: User;
  workspaces: Workspace[];
}

export type SessionOrigin = Omit<SessionGrant, 'hasAccountAccess' | 'workspaceIds' | 'createdAt'>;

type SessionProof = Pick<SessionGrant, 'hasPasswordProof' | 'ssoConfirmationIds'>;

/** A remote sign-out erases its device at the next start, so routine expiries must not evict it. */
function trimEndedSessions(endedSessions: SessionGrants['endedSessions']): SessionGrants['endedSessions'] {
  return partition(endedSessions, ({ reason }) => reason === 'signedOutRemotely').flatMap((group) =>
    group.slice(-MAX_ENDED_SESSION_COUNT),
  );
}

function hasAccountProof({ hasPasswordProof, ssoConfirmationIds }: SessionProof, user: User): boolean {
  const { primarySsoWorkspaceId } = user;
  return hasPasswordProof || (primarySsoWorkspaceId !== undefined && primarySsoWorkspaceId in ssoConfirmationIds);
}

function hasWorkspaceProof(
  { hasAccountAccess, ssoConfirmationIds }: Pick<SessionGrant, 'hasAccountAccess' | 'ssoConfirmationIds'>,
  workspace: Workspace,
): boolean {
  return workspace.ssoConfig === null ? hasAccountAccess : workspace.id in ssoConfirmationIds;
}

function getSignInLockReason(session: SessionGrant, workspace: Workspace): LockReason | null {
  if (session.signedOutWorkspaceIds?.includes(workspace.id)) return 'signedOut';
  return hasWorkspaceProof(session, workspace) ? null : 'signInRequired';
}

export function getLockReason(session: SessionGrant, user: User, workspace: Workspace): LockReason | null {
  const isTwoStepMissing = workspace.isTwoStepRequired && (!user.totpEnabled || user.hasUnsavedRecoveryCodes);
  return getSignInLockReason(session, workspace) ?? (isTwoStepMissing ? 'twoStepRequired' : null);
}

/** The error names the sign-in that `session` lacks. */
export function assertWorkspaceOpenable(session: SessionGrant, workspace: Workspace): void {
  if (getSignInLockReason(session, workspace) === null) return;
  const message = `The session cannot open workspaceId ${workspace.id}`;
  throw workspace.ssoConfig
    ? new DomainError('sso-required', message, { domain: workspace.ssoConfig.domain })
    : new DomainError('sso-session-restricted', message);
}

/** Removes the SSO confirmations that have ended from `sessions`, and the sessions that then have no proof. */
async function removeEndedConfirmations(
  dependencies: Dependencies,
  transaction: Transaction,
  userId: string,
  sessions: Sessions,
): Promise<Sessions> {
  const entries = uniqBy(
    Object.values(sessions).flatMap(({ ssoConfirmationIds }) => Object.entries(ssoConfirmationIds)),
    String,
  );
  const snapshots = await Promise.all(
    entries.map(([workspaceId, id]) =>
      transaction.get(getSsoConfirmations(dependencies, { workspaceId, userId }).doc(id)),
    ),
  );
  const confirmations = snapshots
    .flatMap((snapshot) => snapshot.data() ?? [])
    .filter(({ expiresAt }) => expiresAt > dependencies.clock.getTime());
  return Object.fromEntries(
    Object.entries(sessions).flatMap(([sessionId, session]) => {
      const retainedConfirmations = confirmations.filter(
        ({ id, workspaceId }) => session.ssoConfirmationIds[workspaceId] === id,
      );
      const ssoConfirmationIds = Object.fromEntries(
        retainedConfirmations.map(({ id, workspaceId }) => [workspaceId, id]),
      );
      return session.hasPasswordProof || retainedConfirmations.length > 0
        ? [[sessionId, { ...session, ssoConfirmationIds }]]
        : [];
    }),
  );
}

function deriveAccess(session: SessionGrant, user: User, workspaces: Workspace[]): SessionGrant {
  const derivedSession = { ...session, hasAccountAccess: hasAccountProof(session, user) };
  const openWorkspaces = workspaces.filter((workspace) => getLockReason(derivedSession, user, workspace) === null);
  return { ...derivedSession, workspaceIds: openWorkspaces.map(({ id }) => id) };
}

/** Every device that gains a workspace is in its audit log, regardless of the cause. */
function recordSignIns(
  dependencies: Dependencies,
  transaction: Transaction,
  actorId: string,
  previousSessions: Sessions,
  sessions: Sessions,
): void {
  for (const [sessionId, { workspaceIds, device, method }] of Object.entries(sessions)) {
    const event = { action: 'signedIn', actorId, subject: device.name, value: method } as const;
    for (const workspaceId of difference(workspaceIds, previousSessions[sessionId]?.workspaceIds ?? []))
      recordAuditEntry(dependencies, transaction, { ...event, workspaceId });
  }
}

/** A device without a session cannot report that it has left. Another active device of the user overrides this. */
async function markOffline({ firestore }: Dependencies, workspaceId: string, userId: string): Promise<void> {
  const reference = getCollection(firestore, getPresencePath(workspaceId)).doc(userId);
  await reference.update({ isActive: false }).catch((error: unknown) => {
    if ((error as { code?: unknown }).code !== GrpcStatus.NOT_FOUND) throw error;
  });
}

/**
 * Applies `updateSessions`, then recomputes every session's access from its proofs and the user's memberships.
 * `getEndReason` returns the reason that is reported to a removed session's device, if any.
 */
export async function rebuildSessionGrants(
  dependencies: Dependencies,
  userId: string,
  updateSessions: (sessions: Sessions, account: AccountState) => Sessions = (sessions) => sessions,
  getEndReason: (session: SessionGrant) => SessionEndReason | null = () => 'expired',
): Promise<void> {
  const { firestore } = dependencies;
  const grantsReference = getCollection(firestore, SESSION_GRANTS_PATH).doc(userId);
  const closedWorkspaceIds = await firestore.runTransaction(async (transaction) => {
    const [grants, userSnapshot] = await Promise.all([
      transaction.get(grantsReference),
      transaction.get(getCollection(firestore, USERS_PATH).doc(userId)),
    ]);
    const user = userSnapshot.data();
    const previousSessions = grants.data()?.sessions ?? {};
    if (user?.deletedAt !== null) {
      transaction.delete(grantsReference);
      deletePushTokens(firestore, transaction, Object.keys(previousSessions));
      return [];
    }
    const snapshots = await Promise.all(
      user.workspaceIds.map((id) => transaction.get(getCollection(firestore, WORKSPACES_PATH).doc(id))),
    );
    const workspaces = snapshots.flatMap((snapshot) => snapshot.data() ?? []);
    const updatedSessions = updateSessions(previousSessions, { user, workspaces });
    const sessions = mapValues(
      await removeEndedConfirmations(dependencies, transaction, userId, updatedSessions),
      (session) => deriveAccess(session, user, workspaces),
    );
    const revokedSessions: Sessions = omit(previousSessions, Object.keys(sessions));
    const endedSessions = Object.entries(revokedSessions).flatMap(([sessionId, session]) => {
      const reason = sessionId in updatedSessions ? 'ssoExpired' : getEndReason(session);
      return reason === null ? [] : { sessionId, reason };
    });
    transaction.set(grantsReference, {
      id: userId,
      sessions,
      endedSessions: trimEndedSessions([...(grants.data()?.endedSessions ?? []), ...endedSessions]),
    });
    deletePushTokens(firestore, transaction, Object.keys(revokedSessions));
    recordSignIns(dependencies, transaction, userId, previousSessions, sessions);
    return uniq(Object.values(revokedSessions).flatMap(({ workspaceIds }) => workspaceIds));
  });
  await Promise.all(closedWorkspaceIds.map((workspaceId) => markOffline(dependencies, workspaceId, userId)));
}

/** Adds a sign-in to a session, unless that has ended. It clears the sign-out of each workspace that `proof` opens. */
export function addSessionProof(
  dependencies: Dependencies,
  { userId, sessionId }: Pick<SessionCredential, 'userId' | 'sessionId'>,
  proof: SessionProof,
): Promise<void> {
  return rebuildSessionGrants(dependencies, userId, (sessions, { user, workspaces }) => {
    const session = sessions[sessionId];
    if (!session) return sessions;
    const access = { ...proof, hasAccountAccess: hasAccountProof(proof, user) };
    const provenIds = workspaces.filter((workspace) => hasWorkspaceProof(access, workspace)).map(({ id }) => id);
    // A former member's new sign-in must let them redeem an invite.
    const signedOutWorkspaceIds = session.signedOutWorkspaceIds?.filter(
      (id) => user.workspaceIds.includes(id) && !provenIds.includes(id),
    );
    const provenSession = {
      ...session,
      ssoConfirmationIds: { ...session.ssoConfirmationIds, ...proof.ssoConfirmationIds },
      ...(proof.hasPasswordProof && { hasPasswordProof: true, authenticatedAt: dependencies.clock.getTime() }),
      ...(signedOutWorkspaceIds && { signedOutWorkspaceIds }),
    };
    return { ...sessions, [sessionId]: provenSession };
  });
}

export function getAuthenticationTime({ authenticatedAt, createdAt }: SessionGrant): number {
  return authenticatedAt ?? createdAt;
}

/** Removes the oldest session with the most frequent proofs, so one identity provider cannot evict the rest. */
function evictSession(entries: [string, SessionGrant][]): [string, SessionGrant][] {
  const groups = Object.values(
    groupBy(entries, ([, session]) => [session.hasPasswordProof, ...Object.keys(session.ssoConfirmationIds)].join()),
  );
  const evictedEntry = minBy(maxBy(groups, ({ length }) => length) ?? [], ([, { createdAt }]) => createdAt);
  return entries.filter((entry) => entry !== evictedEntry);
}

export function computeRevocationToken(dependencies: Dependencies, userId: string, sessionId: string): string {
  return computeKeyedHash(dependencies, userId, 'sessionRevocation', sessionId);
}

/** The last step of every sign-in method. It revokes the sessions that are older than `passwordChangeTime`. */
export async function createSession(
  dependencies: Dependencies,
  userId: string,
  origin: SessionOrigin,
  passwordChangeTime: number = 0,
): Promise<SessionCredential> {
  const sessionId = randomUUID();
  const isStale = (session: SessionGrant): boolean => getAuthenticationTime(session) < passwordChangeTime;
  const addSession = (sessions: Sessions): Sessions => {
    const issuer = origin.issuerSessionId === undefined ? null : sessions[origin.issuerSessionId];
    if (issuer === undefined) {
      throw new DomainError('login-code-expired', 'issuerSessionId has been revoked');
    }
    const validEntries = Object.entries(sessions).filter(([, session]) => !isStale(session));
    return {
      ...Object.fromEntries(validEntries.length < MAX_SESSION_COUNT ? validEntries : evictSession(validEntries)),
      [sessionId]: {
        ...origin,
        ...(issuer && pick(issuer, ['signedOutWorkspaceIds'])),
        hasAccountAccess: false,
        workspaceIds: [],
        createdAt: dependencies.clock.getTime(),
      },
    };
  };
  await rebuildSessionGrants(dependencies, userId, addSession, (session) =>
    isStale(session) ? 'passwordChanged' : 'sessionLimit',
  );
  return {
    userId,
    sessionId,
    revocationToken: computeRevocationToken(dependencies, userId, sessionId),
    customToken: await dependencies.auth.createCustomToken(userId, { sessionId }),
  };
}
