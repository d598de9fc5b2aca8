// ─── account ─────────────────────────────────────────────────────────────────
// The signed-in user's own account document, and the reachability of Auth.

import { getDocFromServer, updateDoc } from 'firebase/firestore';
import { USERS_PATH, type User } from '@domain/auth/user';
import type { FirebaseClient } from '@/config/firebaseClient';
import { getDocumentReference, subscribeToDocument } from '../common/collections';
import { ACCOUNT_SCOPE, type LiveSource } from '../common/liveQueries';
import { runRequest, runWrite } from '../common/requests';

export function createUserSource(userId: string): LiveSource<User | null> {
  return {
    key: [ACCOUNT_SCOPE, 'user'],
    isPersistent: true,
    subscribe: (firebase, observer) =>
      subscribeToDocument(getDocumentReference(firebase, USERS_PATH, userId), observer),
  };
}

export async function fetchUser(firebase: FirebaseClient, userId: string): Promise<User | undefined> {
  return (await runRequest(() => getDocFromServer(getDocumentReference(firebase, USERS_PATH, userId)))).data();
}

export function updateUserProfile(
  firebase: FirebaseClient,
  userId: string,
  changes: Pick<User, 'displayName'>,
): Promise<void> {
  return runWrite(() => updateDoc(getDocumentReference(firebase, USERS_PATH, userId), changes));
}

/**
 * Rejects with `offline` or `unreachable` when Auth does not answer. It reloads a copy of the user, since a reload
 * notifies the token listeners, and Firestore then reopens its streams and repeats every query.
 */
export function checkAuthConnection({ auth, probeAuth }: FirebaseClient): Promise<void> {
  return runRequest(async () => {
    await auth.authStateReady();
    await probeAuth.updateCurrentUser(auth.currentUser);
    const userCopy = probeAuth.currentUser;
    await probeAuth.signOut();
    await userCopy?.reload();
  });
}
