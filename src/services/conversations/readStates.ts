// ─── readStates ──────────────────────────────────────────────────────────────
// The user's read positions, and the unread counts that derive from them.

import { getCountFromServer, limit, maximum, orderBy, query, setDoc, where } from 'firebase/firestore';
import {
  getReadStatesPath,
  MAX_UNREAD_COUNT,
  type ConversationKey,
  type ReadState,
} from '@domain/conversations/conversation';
import { getMessagesPath } from '@domain/messages/message';
import type { FirebaseClient } from '@/config/firebaseClient';
import { getCollection, getDocumentReference, subscribeToQuery } from '../common/collections';
import type { LiveSource } from '../common/liveQueries';
import { runRequest } from '../common/requests';

export function createReadStatesSource(workspaceId: string, userId: string): LiveSource<ReadState[]> {
  return {
    key: [workspaceId, 'readStates'],
    isPersistent: true,
    subscribe: (firebase, observer) =>
      subscribeToQuery(getCollection(firebase, getReadStatesPath(workspaceId, userId)), observer),
  };
}

/** Never moves the position back, so a write that was queued offline cannot undo reading on another device. */
export function advanceReadPosition(
  firebase: FirebaseClient,
  { workspaceId, conversationId }: ConversationKey,
  userId: string,
  readPosition: number,
): Promise<void> {
  const reference = getDocumentReference(firebase, getReadStatesPath(workspaceId, userId), conversationId);
  return setDoc(reference, { readPosition: maximum(readPosition) }, { merge: true });
}

/** Counts other people's top-level messages after `readPosition`, up to MAX_UNREAD_COUNT. */
export async function countUnreadMessages(
  firebase: FirebaseClient,
  key: ConversationKey,
  userId: string,
  readPosition: number,
): Promise<number> {
  const unreadQuery = query(
    getCollection(firebase, getMessagesPath(key)),
    where('parentId', '==', null),
    where('deletedAt', '==', null),
    where('createdAt', '>', new Date(readPosition)),
    where('authorId', '!=', userId),
    // Puts `createdAt` before `authorId` in the index, so that the scan starts at the read position.
    orderBy('createdAt'),
    limit(MAX_UNREAD_COUNT),
  );
  return (await runRequest(() => getCountFromServer(unreadQuery))).data().count;
}
