// ─── preferenceStore ─────────────────────────────────────────────────────────
// Reads and writes the user's notification preferences in a workspace.

import { serverTimestamp, setDoc } from 'firebase/firestore';
import {
  getNotificationPreferencesPath,
  type PreferenceChanges,
  type StoredPreferences,
} from '@domain/notifications/preferences';
import type { FirebaseClient } from '@/config/firebaseClient';
import { getDocumentReference, subscribeToDocument } from '../common/collections';
import type { LiveSource } from '../common/liveQueries';
import { runWrite } from '../common/requests';
import type { NotificationOwner } from './notificationStore';

export function createPreferencesSource({
  workspaceId,
  userId,
}: NotificationOwner): LiveSource<StoredPreferences | null> {
  return {
    key: [workspaceId, 'notificationPreferences'],
    isPersistent: true,
    subscribe: (firebase, observer) =>
      subscribeToDocument(
        getDocumentReference(firebase, getNotificationPreferencesPath(workspaceId), userId),
        observer,
      ),
  };
}

/** Merges maps by key, so that changes from two devices both survive. */
export function savePreferences(
  firebase: FirebaseClient,
  { workspaceId, userId }: NotificationOwner,
  changes: PreferenceChanges,
): Promise<void> {
  const reference = getDocumentReference(firebase, getNotificationPreferencesPath(workspaceId), userId);
  const keywordTime = changes.keywords !== undefined && { keywordsUpdatedAt: serverTimestamp() };
  return runWrite(() => setDoc(reference, { ...changes, ...keywordTime }, { merge: true }));
}
