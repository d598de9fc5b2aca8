// ─── savedMessageStore ───────────────────────────────────────────────────────
// Firestore reads and writes of the user's saved messages.

import { DomainError } from '@domain/common/errors';
import { getSavedMessagesPath, MAX_SAVED_MESSAGE_COUNT, type SavedMessage } from '@domain/saved/savedMessage';
import type { FirebaseClient } from '@/config/firebaseClient';
import { deleteDoc, limit, orderBy, query, setDoc } from '@/config/firebaseSdk';
import { getCollection, getDocumentReference, subscribeToQuery } from '../common/collections';
import type { LiveSource } from '../common/liveQueries';
import { normalizeError } from '../common/normalizeError';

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

/** Settles when the server responds, and stays pending while disconnected. */
export function writeSavedMessage(
  firebase: FirebaseClient,
  savedMessage: SavedMessage,
  isRemoved: boolean,
): Promise<void> {
  const reference = getDocumentReference(
    firebase,
    getSavedMessagesPath(savedMessage.workspaceId, savedMessage.userId),
    savedMessage.id,
  );
  if (isRemoved) return deleteDoc(reference);
  return setDoc(reference, savedMessage).catch((error: unknown) => {
    // The rules reject a `remindAt` that has passed by the time the write arrives.
    const isPast = normalizeError(error).code === 'access-denied' && savedMessage.remindAt !== null;
    throw isPast ? new DomainError('time-in-past') : error;
  });
}
