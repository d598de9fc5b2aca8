// ─── sessions ────────────────────────────────────────────────────────────────
// Creates sessions, and derives the workspaces that each one opens.

import { randomUUID } from 'node:crypto';
import { groupBy, mapValues, maxBy, minBy, omit, uniqBy } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import type { SessionCredential } from '@domain/auth/authCallables';
import {
  MAX_SESSION_COUNT,
  SESSION_GRANTS_PATH,
  type SessionEndReason,
  type SessionGrant,
} from '@domain/auth/sessionGrants';
import { USERS_PATH, type User } from '@domain/auth/user';
import { DomainError } from '@domain/common/errors';
import { WORKSPACES_PATH, type Workspace } from '@domain/workspaces/workspace';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { computeKeyedHash } from '../common/secretEncryption';
import { deletePushTokens } from '../notifications/pushTokens';
import { getSsoConfirmations } from './ssoConfirmationStore';

const MAX_ENDED_SESSION_COUNT = 2 * MAX_SESSION_COUNT;

type Sessions = Record<string, SessionGrant>;

export type SessionOrigin = Omit<SessionGrant, 'hasAccountAccess' | 'workspaceIds' | 'createdAt'>;

function canOpenWorkspace(session: SessionGrant, workspace: Workspace): boolean {
  return workspace.ssoConfig === null ? session.hasAccountAccess : workspace.id in session.ssoConfirmationIds;
}

/** The error names the sign-in that `session` lacks. */
export function assertWorkspaceOpenable(session: SessionGrant, workspace: Workspace): void {
  if (canOpenWorkspace(session, workspace)) return;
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
      const retained = confirmations.filter(({ id, workspaceId }) => session.ssoConfirmationIds[workspaceId] === id);
      const ssoConfirmationIds = Object.fromEntries(retained.map(({ id, workspaceId }) => [workspaceId, id]));
      return session.hasPasswordProof || retained.length > 0 ? [[sessionId, { ...session, ssoConfirmationIds }]] : [];
    }),
  );
}

function deriveAccess(session: SessionGrant, { primarySsoWorkspaceId }: User, workspaces: Workspace[]): SessionGrant {
  const hasPrimaryProof = primarySsoWorkspaceId !== undefined && primarySsoWorkspaceId in session.ssoConfirmationIds;
  const derived = { ...session, hasAccountAccess: session.hasPasswordProof || hasPrimaryProof };
  const workspaceIds = workspaces.filter((workspace) => canOpenWorkspace(derived, workspace)).map(({ id }) => id);
  return { ...derived, workspaceIds };
}

/**
 * Applies `updateSessions`, then recomputes every session's access from its proofs and the user's memberships.
 * `getEndReason` says what a removed session's device is told, if anything.
 */
export async function rebuildSessionGrants(
  dependencies: Dependencies,
  userId: string,
  updateSessions: (sessions: Sessions) => Sessions = (sessions) => sessions,
  getEndReason: (session: SessionGrant) => SessionEndReason | null = () => 'expired',
): Promise<void> {
  const { firestore } = dependencies;
  const grantsReference = getCollection(firestore, SESSION_GRANTS_PATH).doc(userId);
  await firestore.runTransaction(async (transaction) => {
    const [grants, userSnapshot] = await Promise.all([
      transaction.get(grantsReference),
      transaction.get(getCollection(firestore, USERS_PATH).doc(userId)),
    ]);
    const user = userSnapshot.data();
    const previousSessions = grants.data()?.sessions ?? {};
    if (user?.deletedAt !== null) {
      transaction.delete(grantsReference);
      deletePushTokens(firestore, transaction, Object.keys(previousSessions));
      return;
    }
    const snapshots = await Promise.all(
      user.workspaceIds.map((id) => transaction.get(getCollection(firestore, WORKSPACES_PATH).doc(id))),
    );
    const workspaces = snapshots.flatMap((snapshot) => snapshot.data() ?? []);
    const updatedSessions = updateSessions(previousSessions);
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
      endedSessions: [...(grants.data()?.endedSessions ?? []), ...endedSessions].slice(-MAX_ENDED_SESSION_COUNT),
    });
    deletePushTokens(firestore, transaction, Object.keys(revokedSessions));
  });
}

/** Changes one session, unless it has ended. */
export function updateSession(
  dependencies: Dependencies,
  { userId, sessionId }: Pick<SessionCredential, 'userId' | 'sessionId'>,
  getChanges: (session: SessionGrant) => Partial<SessionOrigin>,
): Promise<void> {
  return rebuildSessionGrants(dependencies, userId, (sessions) =>
    mapValues(sessions, (session, id) => (id === sessionId ? { ...session, ...getChanges(session) } : session)),
  );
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
    if (origin.issuerSessionId !== undefined && !sessions[origin.issuerSessionId]) {
      throw new DomainError('login-code-expired', 'issuerSessionId has been revoked');
    }
    const validEntries = Object.entries(sessions).filter(([, session]) => !isStale(session));
    return {
      ...Object.fromEntries(validEntries.length < MAX_SESSION_COUNT ? validEntries : evictSession(validEntries)),
      [sessionId]: { ...origin, hasAccountAccess: false, workspaceIds: [], createdAt: dependencies.clock.getTime() },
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
