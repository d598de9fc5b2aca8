// ─── sessions ────────────────────────────────────────────────────────────────
// Creates sessions, and derives the workspaces that each one opens.

import { randomUUID } from 'node:crypto';
import { groupBy, mapValues, maxBy, minBy, omit } from 'es-toolkit';
import type { SessionCredential } from '@domain/auth/authCallables';
import {
  MAX_SESSION_COUNT,
  SESSION_GRANTS_PATH,
  type SessionEndReason,
  type SessionGrant,
} from '@domain/auth/sessionGrants';
import { USERS_PATH } from '@domain/auth/user';
import { DomainError } from '@domain/common/errors';
import { WORKSPACES_PATH, type Workspace } from '@domain/workspaces/workspace';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { computeKeyedHash } from '../common/secretEncryption';
import { deletePushTokens } from '../notifications/pushTokens';

const MAX_ENDED_SESSION_COUNT = 2 * MAX_SESSION_COUNT;

type Sessions = Record<string, SessionGrant>;

export type SessionOrigin = Omit<SessionGrant, 'workspaceIds' | 'createdAt'>;

export function canOpenWorkspace(session: SessionGrant, workspace: Workspace): boolean {
  return session.ssoWorkspaceId === null ? workspace.ssoConfig === null : session.ssoWorkspaceId === workspace.id;
}

/**
 * Applies `updateSessions`, then recomputes every session's `workspaceIds` from the user's memberships.
 * `getEndReason` says what a removed session's device is told, if anything.
 */
export async function rebuildSessionGrants(
  { firestore }: Dependencies,
  userId: string,
  updateSessions: (sessions: Sessions) => Sessions = (sessions) => sessions,
  getEndReason: (session: SessionGrant) => SessionEndReason | null = () => 'expired',
): Promise<void> {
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
    const sessions = mapValues(updateSessions(previousSessions), (session) => ({
      ...session,
      workspaceIds: workspaces.filter((workspace) => canOpenWorkspace(session, workspace)).map(({ id }) => id),
    }));
    const revokedSessions: Sessions = omit(previousSessions, Object.keys(sessions));
    const endedSessions = Object.entries(revokedSessions).flatMap(([sessionId, session]) => {
      const reason = getEndReason(session);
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

export function getAuthenticationTime({ authenticatedAt, createdAt }: SessionGrant): number {
  return authenticatedAt ?? createdAt;
}

/** Removes the oldest session of the most frequent `ssoWorkspaceId`, so one identity provider cannot evict the rest. */
function evictSession(entries: [string, SessionGrant][]): [string, SessionGrant][] {
  const groups = Object.values(groupBy(entries, ([, { ssoWorkspaceId }]) => ssoWorkspaceId ?? ''));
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
      [sessionId]: { ...origin, workspaceIds: [], createdAt: dependencies.clock.getTime() },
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
