// ─── savedMessageStore ───────────────────────────────────────────────────────
// Firestore reads and writes of the user's saved messages.

import { deleteDoc, limit, orderBy, query, setDoc } from 'firebase/firestore';
import { DomainError } from '@domain/common/errors';
import { getSavedMessagesPath, MAX_SAVED_MESSAGE_COUNT, type SavedMessage } from '@domain/saved/savedMessage';
import type { FirebaseClient } from '@/config/firebaseClient';
import { getCollection, getDocumentReference, subscribeToQuery } from '../common/collections';
import type { LiveSource } from '../common/liveQueries';
import { runRequest } from '../common/requests';

export function createSavedMessagesSource(workspaceId: string, userId: string): LiveSource<SavedMessage[]> {
  const path = getSavedMessagesPath(workspaceId, userId);
  return {
    key: [workspaceId, 'savedMessages'],
    isPersistent: true,
    subscribe: (firebase, observer) =>
      subscribeToQuery(
        query(getCollection(firebase, path), orderBy('savedAt', 'desc'), limit(MAX_SAVED_MESSAGE_COUNT)),
        observer,
      ),
  };
}

export function writeSavedMessage(firebase: FirebaseClient, saved: SavedMessage): Promise<void> {
  const path = getSavedMessagesPath(saved.workspaceId, saved.userId);
  return runRequest(() => setDoc(getDocumentReference(firebase, path, saved.id), saved)).catch((error: DomainError) => {
    // The rules compare `remindAt` with the server's clock, which can be ahead of the device's.
    throw error.code === 'access-denied' && saved.remindAt !== null ? new DomainError('time-in-past') : error;
  });
}

export function deleteSavedMessage(firebase: FirebaseClient, { workspaceId, userId, id }: SavedMessage): Promise<void> {
  return runRequest(() => deleteDoc(getDocumentReference(firebase, getSavedMessagesPath(workspaceId, userId), id)));
}
