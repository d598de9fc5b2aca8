// ─── account ─────────────────────────────────────────────────────────────────
// The signed-in user's own account document, and the reachability of Auth.

import { USERS_PATH, type User } from '@domain/auth/user';
import type { MemberKey } from '@domain/workspaces/workspace';
import type { FirebaseClient } from '@/config/firebaseClient';
import { getDocFromServer } from '@/config/firebaseSdk';
import { getDocumentReference, subscribeToDocument } from '../common/collections';
import { createDocumentOverlay } from '../common/documentWrites';
import { ACCOUNT_SCOPE, type LiveSource } from '../common/liveQueries';
import { runRequest } from '../common/requests';
import { buildWriteOperation, type WriteOperation } from '../outbox/outboxEntry';

export function createUserSource(userId: string): LiveSource<User | null> {
  return {
    key: [ACCOUNT_SCOPE, 'user'],
    isPersistent: true,
    overlay: createDocumentOverlay(USERS_PATH, userId),
    subscribe: (firebase, observer) =>
      subscribeToDocument(getDocumentReference(firebase, USERS_PATH, userId), observer),
  };
}

export async function fetchUser(firebase: FirebaseClient, userId: string): Promise<User | undefined> {
  return (await runRequest(() => getDocFromServer(getDocumentReference(firebase, USERS_PATH, userId)))).data();
}

export function buildRenameOperation({ workspaceId, userId }: MemberKey, displayName: string): WriteOperation {
  const write = { type: 'update', path: USERS_PATH, id: userId, fields: { displayName } } as const;
  return buildWriteOperation({ workspaceId, subject: 'profile', text: displayName, writes: [write] }, 'displayName');
}

/**
 * Rejects with `offline` or `unreachable` when Auth does not respond. It reloads a copy of the user, since a reload
 * notifies the token listeners, and Firestore then reopens its streams and repeats every query.
 */
export function checkAuthConnection(firebase: FirebaseClient): Promise<void> {
  return runRequest(async () => {
    const { auth, probeAuth } = firebase;
    await auth.authStateReady();
    await probeAuth.updateCurrentUser(auth.currentUser);
    const userCopy = probeAuth.currentUser;
    await probeAuth.signOut();
    await userCopy?.reload();
  });
}
