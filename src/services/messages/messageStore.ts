// ─── messageStore ────────────────────────────────────────────────────────────
// Firestore reads and writes of messages.

import type { DocumentReference, Query, QueryConstraint, WriteBatch } from 'firebase/firestore';
import type { Stored } from '@domain/common/documents';
import { DomainError } from '@domain/common/errors';
import type { ConversationKey } from '@domain/conversations/conversation';
import {
  buildDeletionChanges,
  buildMessage,
  getMessagesPath,
  type Message,
  type MessageKey,
} from '@domain/messages/message';
import {
  buildCounterChanges,
  getMessageCountersPath,
  getRateLimitError,
  MESSAGE_COUNTER_ID,
} from '@domain/messages/messageCounter';
import type { FirebaseClient } from '@/config/firebaseClient';
import {
  deleteField,
  disableNetwork,
  documentId,
  enableNetwork,
  endAt,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  increment,
  limit,
  onSnapshot,
  orderBy,
  query,
  serverTimestamp,
  startAfter,
  updateDoc,
  where,
  withFirebaseSdk,
  writeBatch,
} from '@/config/firebaseSdk';
import { getCollection, getDocumentReference, subscribeWithSdk } from '../common/collections';
import { commitWrite } from '../common/commitWrite';
import { runRequest } from '../common/requests';
import type { MessageWriter } from '../outbox/entryRequests';
import { buildScheduleDeletionWrite, writeScheduledMessage } from '../saved/scheduledMessageStore';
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
  const buildQuery = (...constraints: QueryConstraint[]): Query<Message, Stored<Message>> =>
    query(getCollection(firebase, getMessagesPath(key)), ...constraints);
  const countMessages = async (listConstraints: () => QueryConstraint[]): Promise<number> =>
    (await runRequest(() => getCountFromServer(buildQuery(...listConstraints())))).data().count;
  return {
    fetchMessage: (messageId) => fetchMessage(firebase, key, messageId),
    fetchPage: async (request) => {
      const { docs } = await runRequest(() => getDocsFromServer(buildQuery(...listPageConstraints(request))));
      return {
        // The SDK merges this device's unacknowledged messages into results; they have no server time yet.
        messages: docs.map((document) => document.data()).filter(({ createdAt }) => Number.isFinite(createdAt)),
        isFull: docs.length === request.count,
      };
    },
    countPage: (request, until) =>
      countMessages(() => [
        ...listPageConstraints(request),
        ...(until ? [endAt(new Date(until.createdAt), until.id)] : []),
      ]),
    countChanges: (since, until) =>
      countMessages(() => [
        ...listChangeConstraints(since),
        ...(until === undefined ? [] : [where('updatedAt', '<=', new Date(until))]),
      ]),
    subscribeToChanges: (since, count, { onData, onError }) =>
      subscribeWithSdk(
        () =>
          onSnapshot(
            buildQuery(...listChangeConstraints(since), limit(count)),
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
        onError,
      ),
  };
}

/** Commits the write of `addWrite` together with the user's message counter, which it resets when that is full. */
async function commitCountedWrite(
  firebase: FirebaseClient,
  userId: string,
  key: MessageKey,
  mentions: string[],
  addWrite: (batch: WriteBatch, reference: DocumentReference<Message, Stored<Message>>) => WriteBatch,
): Promise<void> {
  const counterReference = getDocumentReference(
    firebase,
    getMessageCountersPath(key.workspaceId, userId),
    MESSAGE_COUNTER_ID,
  );
  const commitBatch = (): Promise<void> =>
    addWrite(writeBatch(firebase.firestore), getDocumentReference(firebase, getMessagesPath(key), key.messageId))
      .set(counterReference, buildCounterChanges(key, mentions, serverTimestamp(), increment), { merge: true })
      .commit();
  try {
    await commitBatch();
  } catch (refusal) {
    const counter = (await runRequest(() => getDocFromServer(counterReference))).data();
    const errorCode = counter && getRateLimitError(counter, mentions);
    if (!errorCode) throw refusal;
    await updateDoc(counterReference, { messageCount: 0, channelMentionCount: 0, resetAt: serverTimestamp() }).catch(
      (cause: unknown) => {
        throw new DomainError(errorCode, `The counter of userId ${userId} was not reset: ${String(cause)}`);
      },
    );
    await commitBatch();
  }
}

export function createMessageWriter(firebase: FirebaseClient, userId: string): MessageWriter {
  return {
    writeMessage: (message) =>
      withFirebaseSdk(() =>
        commitCountedWrite(
          firebase,
          userId,
          { ...message, messageId: message.id },
          message.content.mentions,
          (batch, reference) => batch.set(reference, buildMessage(message, serverTimestamp())),
        ),
      ),
    editMessage: (key, changes) =>
      withFirebaseSdk(() =>
        commitCountedWrite(firebase, userId, key, changes.mentions, (batch, reference) =>
          batch.update(reference, { ...changes, editedAt: serverTimestamp(), updatedAt: serverTimestamp() }),
        ),
      ),
    deleteMessage: (key) =>
      withFirebaseSdk(() =>
        updateDoc(
          getDocumentReference(firebase, getMessagesPath(key), key.messageId),
          buildDeletionChanges(serverTimestamp(), deleteField()),
        ),
      ),
    writeScheduledMessage: (message) => withFirebaseSdk(() => writeScheduledMessage(firebase, message)),
    cancelSchedule: ({ workspaceId, messageId }) =>
      commitWrite(firebase, buildScheduleDeletionWrite({ workspaceId, authorId: userId, id: messageId }, 'ignore')),
    fetchStoredMessage: (key) => fetchMessage(firebase, key, key.messageId),
    restartConnection: () =>
      withFirebaseSdk(async () => {
        await disableNetwork(firebase.firestore);
        await enableNetwork(firebase.firestore);
      }),
  };
}
