// ─── messageStore ────────────────────────────────────────────────────────────
// Firestore reads and writes of messages.

import {
  disableNetwork,
  documentId,
  enableNetwork,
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
} from 'firebase/firestore';
import type { ConversationKey } from '@domain/conversations/conversation';
import {
  buildMessage,
  EMPTY_MESSAGE_CONTENT,
  getMessagesPath,
  type Message,
  type MessageContent,
} from '@domain/messages/message';
import type { FirebaseClient } from '@/config/firebaseClient';
import { getCollection, getDocumentReference } from '../common/collections';
import { runRequest } from '../common/requests';
import type { MessageReader, MessageWriter } from './messageTransport';

function fetchMessage(firebase: FirebaseClient, key: ConversationKey, messageId: string): Promise<Message | null> {
  return runRequest(
    async () =>
      (await getDocFromServer(getDocumentReference(firebase, getMessagesPath(key), messageId))).data() ?? null,
  );
}

export function createMessageReader(firebase: FirebaseClient, key: ConversationKey): MessageReader {
  const messages = getCollection(firebase, getMessagesPath(key));
  return {
    fetchMessage: (messageId) => fetchMessage(firebase, key, messageId),
    fetchPage: async ({ parentId, direction, from, count }) => {
      const order = direction === 'older' ? 'desc' : 'asc';
      const cursor =
        from === null ? [] : [startAfter(new Date(from.createdAt), ...(from.id === undefined ? [] : [from.id]))];
      const pageQuery = query(
        messages,
        where('parentId', '==', parentId),
        orderBy('createdAt', order),
        orderBy(documentId(), order),
        ...cursor,
        limit(count),
      );
      return (
        (await runRequest(() => getDocsFromServer(pageQuery))).docs
          .map((document) => document.data())
          // The SDK merges this device's unacknowledged messages into results; they have no server time yet.
          .filter(({ createdAt }) => Number.isFinite(createdAt))
      );
    },
    subscribeToChanges: (since, count, { onData, onError }) =>
      onSnapshot(
        query(messages, where('updatedAt', '>', new Date(since)), orderBy('updatedAt', 'desc'), limit(count)),
        { includeMetadataChanges: true },
        (snapshot) => {
          if (snapshot.metadata.fromCache) return;
          onData({
            messages: snapshot.docs
              .filter(({ metadata }) => !metadata.hasPendingWrites)
              .map((document) => document.data()),
            isFull: snapshot.size === count,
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
    fetchStoredMessage: (message) => fetchMessage(firebase, message, message.id),
    restartConnection: async () => {
      await disableNetwork(firebase.firestore);
      await enableNetwork(firebase.firestore);
    },
  };
}

export function editMessage(
  firebase: FirebaseClient,
  key: ConversationKey,
  messageId: string,
  changes: Pick<MessageContent, 'text' | 'mentions'>,
): Promise<void> {
  const reference = getDocumentReference(firebase, getMessagesPath(key), messageId);
  return runRequest(() =>
    updateDoc(reference, { ...changes, editedAt: serverTimestamp(), updatedAt: serverTimestamp() }),
  );
}

export function deleteMessage(firebase: FirebaseClient, key: ConversationKey, messageId: string): Promise<void> {
  const reference = getDocumentReference(firebase, getMessagesPath(key), messageId);
  return runRequest(() =>
    updateDoc(reference, { ...EMPTY_MESSAGE_CONTENT, deletedAt: serverTimestamp(), updatedAt: serverTimestamp() }),
  );
}
