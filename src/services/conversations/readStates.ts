// ─── readStates ──────────────────────────────────────────────────────────────
// The user's read positions, and the unread counts that derive from them.

import { sum } from 'es-toolkit';
import type { QueryConstraint } from 'firebase/firestore';
import type { CollectionPath } from '@domain/common/documents';
import {
  getConversationKey,
  getReadStatesPath,
  MAX_UNREAD_COUNT,
  type ReadState,
} from '@domain/conversations/conversation';
import { getMessagesPath, type TimelineKey } from '@domain/messages/message';
import { UNREAD_ORIGINS } from '@domain/messages/messageKinds';
import { getThreadId, getThreadReadStatesPath, type ThreadKey } from '@domain/threads/thread';
import type { FirebaseClient } from '@/config/firebaseClient';
import {
  getCountFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  where,
  withFirebaseSdk,
} from '@/config/firebaseSdk';
import { getCollection, getDocumentReference, subscribeToDocument, subscribeToQuery } from '../common/collections';
import {
  buildMaximumTransform,
  createDocumentOverlay,
  createQueryOverlay,
  type DocumentWrite,
} from '../common/documentWrites';
import type { LiveSource } from '../common/liveQueries';
import { runRequest } from '../common/requests';
import { buildWriteOperation, type WriteOperation } from '../outbox/outboxEntry';
import type { UnreadCandidate } from './unreadCounter';

/** Firestore's limit on the values of a `not-in` filter. */
const MAX_EXCLUDED_VALUE_COUNT = 10;

export function createReadStatesSource(workspaceId: string, userId: string): LiveSource<ReadState[]> {
  return {
    key: [workspaceId, 'readStates'],
    isPersistent: true,
    overlay: createQueryOverlay(getReadStatesPath(workspaceId, userId)),
    subscribe: (firebase, observer) =>
      subscribeToQuery(getCollection(firebase, getReadStatesPath(workspaceId, userId)), observer),
  };
}

function getReadStateLocation(
  { workspaceId, conversationId, parentId }: TimelineKey,
  userId: string,
): { path: CollectionPath<ReadState>; id: string } {
  if (parentId === null) return { path: getReadStatesPath(workspaceId, userId), id: conversationId };
  return {
    path: getThreadReadStatesPath(workspaceId, userId),
    id: getThreadId({ workspaceId, conversationId, parentId }),
  };
}

export function createThreadReadStateSource(key: ThreadKey, userId: string): LiveSource<ReadState | null> {
  const { path, id } = getReadStateLocation(key, userId);
  return {
    key: [key.workspaceId, 'threadReadState', id],
    isPersistent: false,
    overlay: createDocumentOverlay(path, id),
    subscribe: (firebase, { onData, onError }) => {
      let isStored = false;
      return subscribeToDocument(getDocumentReference(firebase, path, id), {
        // A listener can report a document as missing just after its creation. A read state is never deleted, and the
        // read tracker would take the position 0 for "Mark unread" and stop advancing.
        onData: (readState) => {
          if (readState || !isStored) onData(readState);
          isStored ||= readState !== null;
        },
        onError,
      });
    },
  };
}

/** Never decreases the position, so a write that was queued offline cannot undo reading on another device. */
export function buildPositionAdvanceWrite(key: TimelineKey, userId: string, readPosition: number): DocumentWrite {
  const fields = { readPosition: buildMaximumTransform(readPosition) };
  return { type: 'merge', ...getReadStateLocation(key, userId), fields };
}

/** Can move the position back. */
export function buildPositionResetWrite(key: TimelineKey, userId: string, readPosition: number): DocumentWrite {
  return { type: 'merge', ...getReadStateLocation(key, userId), fields: { readPosition } };
}

export function buildReadingOperation(key: TimelineKey, userId: string, readPosition: number): WriteOperation {
  const write = buildPositionAdvanceWrite(key, userId, readPosition);
  return buildWriteOperation({ workspaceId: key.workspaceId, subject: null, writes: [write] }, `read:${write.id}`);
}

export function buildMarkUnreadOperation(key: TimelineKey, userId: string, readPosition: number): WriteOperation {
  const { workspaceId, conversationId } = key;
  const write = buildPositionResetWrite(key, userId, readPosition);
  return buildWriteOperation(
    { workspaceId, conversationId, subject: 'markUnread', writes: [write] },
    `unread:${write.id}`,
  );
}

async function countMatchingMessages(
  firebase: FirebaseClient,
  key: TimelineKey,
  ignoredAuthorIds: readonly string[],
  filters: QueryConstraint[],
): Promise<number> {
  const unreadQuery = query(
    getCollection(firebase, getMessagesPath(key)),
    where('parentId', '==', key.parentId),
    where('deletedAt', '==', null),
    ...filters,
    where('authorId', 'not-in', ignoredAuthorIds.slice(0, MAX_EXCLUDED_VALUE_COUNT)),
    // Puts `createdAt` before `authorId` in the index, so that the scan starts at the read position.
    orderBy('createdAt'),
    limit(MAX_UNREAD_COUNT),
  );
  if (ignoredAuthorIds.length <= MAX_EXCLUDED_VALUE_COUNT)
    return (await runRequest(() => getCountFromServer(unreadQuery))).data().count;
  const { docs } = await runRequest(() => getDocsFromServer(unreadQuery));
  return docs.filter((document) => !ignoredAuthorIds.includes(document.data().authorId)).length;
}

/** Counts a timeline's messages after `readPosition`, up to MAX_UNREAD_COUNT, except imported ones and those by `ignoredAuthorIds`. */
export async function countUnreadMessages(
  firebase: FirebaseClient,
  key: TimelineKey,
  ignoredAuthorIds: readonly string[],
  readPosition: number,
  lastImportedAt = 0,
): Promise<number> {
  const timeFilter = await withFirebaseSdk(() => where('createdAt', '>', new Date(readPosition)));
  // A query for each origin, since Firestore combines `not-in` with neither `in` nor `!=`.
  const filterSets =
    lastImportedAt > readPosition
      ? UNREAD_ORIGINS.map((origin) => [where('origin', '==', origin), timeFilter])
      : [[timeFilter]];
  const counts = await Promise.all(
    filterSets.map((filters) => countMatchingMessages(firebase, key, ignoredAuthorIds, filters)),
  );
  return Math.min(sum(counts), MAX_UNREAD_COUNT);
}

/** The number of messages among those of `countUnreadMessages` that are cards of calls that `userId` joined. */
export async function countAttendedCallCards(
  firebase: FirebaseClient,
  candidate: UnreadCandidate,
  userId: string,
  ignoredAuthorIds: readonly string[],
): Promise<number> {
  if ((candidate.lastCallAt ?? 0) <= candidate.readPosition) return 0;
  const cardsQuery = await withFirebaseSdk(() =>
    query(
      getCollection(firebase, getMessagesPath(getConversationKey(candidate))),
      where('call.participantIds', 'array-contains', userId),
      where('createdAt', '>', new Date(candidate.readPosition)),
      limit(MAX_UNREAD_COUNT),
    ),
  );
  const { docs } = await runRequest(() => getDocsFromServer(cardsQuery));
  return docs.filter((document) => !ignoredAuthorIds.includes(document.data().authorId)).length;
}
