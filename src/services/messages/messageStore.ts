// ─── messageStore ────────────────────────────────────────────────────────────
// Firestore reads and writes of messages.

import {
  deleteField,
  disableNetwork,
  documentId,
  enableNetwork,
  endAt,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  startAfter,
  updateDoc,
  where,
  type QueryConstraint,
} from 'firebase/firestore';
import type { ConversationKey } from '@domain/conversations/conversation';
import { buildDeletionChanges, buildMessage, getMessagesPath, type Message } from '@domain/messages/message';
import type { FirebaseClient } from '@/config/firebaseClient';
import { getCollection, getDocumentReference } from '../common/collections';
import { runRequest } from '../common/requests';
import type { MessageWriter } from '../outbox/entryRequests';
import type { MessageReader, PageRequest } from './messageTransport';

function fetchMessage(firebase: FirebaseClient, key: ConversationKey, messageId: string): Promise<Message | null> {
  return runRequest(
    async () =>
      (await getDocFromServer(getDocumentReference(firebase, getMessagesPath(key), messageId))).data() ?? null,
  );
}

function listPageConstraints({ parentId, direction, from, count }: PageRequest): QueryConstraint[] {
  const order = direction === 'older' ? 'desc' : 'asc';
  return [
    where('parentId', '==', parentId),
    orderBy('createdAt', order),
    orderBy(documentId(), order),
    ...(from === null ? [] : [startAfter(new Date(from.createdAt), ...(from.id === undefined ? [] : [from.id]))]),
    limit(count),
  ];
}

function listChangeConstraints(since: number): QueryConstraint[] {
  return [where('updatedAt', '>', new Date(since)), orderBy('updatedAt', 'desc')];
}

export function createMessageReader(firebase: FirebaseClient, key: ConversationKey): MessageReader {
  const messages = getCollection(firebase, getMessagesPath(key));
  const countMessages = async (...constraints: QueryConstraint[]): Promise<number> =>
    (await runRequest(() => getCountFromServer(query(messages, ...constraints)))).data().count;
  return {
    fetchMessage: (messageId) => fetchMessage(firebase, key, messageId),
    fetchPage: async (request) => {
      const { docs } = await runRequest(() => getDocsFromServer(query(messages, ...listPageConstraints(request))));
      return {
        // The SDK merges this device's unacknowledged messages into results; they have no server time yet.
        messages: docs.map((document) => document.data()).filter(({ createdAt }) => Number.isFinite(createdAt)),
        isFull: docs.length === request.count,
      };
    },
    countPage: (request, until) =>
      countMessages(...listPageConstraints(request), ...(until ? [endAt(new Date(until.createdAt), until.id)] : [])),
    countChanges: (since, until) =>
      countMessages(...listChangeConstraints(since), where('updatedAt', '<=', new Date(until))),
    subscribeToChanges: (since, count, { onData, onError }) =>
      onSnapshot(
        query(messages, ...listChangeConstraints(since), limit(count)),
        { includeMetadataChanges: true },
        ({ docs, metadata: { fromCache, hasPendingWrites } }) => {
          if (fromCache) return;
          onData({
            messages: docs.filter(({ metadata }) => !metadata.hasPendingWrites).map((document) => document.data()),
            isFull: docs.length === count,
            hasPendingWrites,
          });
        },
        onError,
      ),
  };
}

export function createMessageWriter(firebase: FirebaseClient): MessageWriter {
  return {
    writeMessage: (message) =>
      setDoc(
        getDocumentReference(firebase, getMessagesPath(message), message.id),
        buildMessage(message, serverTimestamp()),
      ),
    editMessage: (key, changes) =>
      updateDoc(getDocumentReference(firebase, getMessagesPath(key), key.messageId), {
        ...changes,
        editedAt: serverTimestamp(),
        updatedAt: serverTimestamp(),
      }),
    deleteMessage: (key) =>
      updateDoc(
        getDocumentReference(firebase, getMessagesPath(key), key.messageId),
        buildDeletionChanges(serverTimestamp(), deleteField()),
      ),
    fetchStoredMessage: (key) => fetchMessage(firebase, key, key.messageId),
    restartConnection: async () => {
      await disableNetwork(firebase.firestore);
      await enableNetwork(firebase.firestore);
    },
  };
}
