// ─── scheduledMessageStore ───────────────────────────────────────────────────
// Firestore reads and writes of the user's scheduled messages.

import type { StoredText } from '@domain/messages/mentions';
import { getScheduledMessagesPath, type ScheduledMessage } from '@domain/scheduled/scheduledMessage';
import type { FirebaseClient } from '@/config/firebaseClient';
import { limit, orderBy, query, setDoc } from '@/config/firebaseSdk';
import { getCollection, getDocumentReference, subscribeToQuery } from '../common/collections';
import { createQueryOverlay, type DocumentWrite } from '../common/documentWrites';
import type { LiveSource } from '../common/liveQueries';
import { buildWriteOperation, type WriteOperation } from '../outbox/outboxEntry';

const MAX_LISTED_COUNT = 200;

type ScheduleKey = Pick<ScheduledMessage, 'workspaceId' | 'authorId' | 'id'>;

function getScheduleLocation({ workspaceId, authorId, id }: ScheduleKey): Pick<DocumentWrite, 'path' | 'id'> {
  return { path: getScheduledMessagesPath(workspaceId, authorId), id };
}

/** The returned ones come first, then the others by time. */
export function createScheduledMessagesSource(workspaceId: string, userId: string): LiveSource<ScheduledMessage[]> {
  const path = getScheduledMessagesPath(workspaceId, userId);
  return {
    key: [workspaceId, 'scheduledMessages'],
    isPersistent: true,
    overlay: createQueryOverlay(path),
    subscribe: (firebase, observer) =>
      subscribeToQuery(query(getCollection(firebase, path), orderBy('sendAt'), limit(MAX_LISTED_COUNT)), observer),
  };
}

/** Settles when the server responds, and stays pending while disconnected. */
export function writeScheduledMessage(firebase: FirebaseClient, message: ScheduledMessage): Promise<void> {
  const path = getScheduledMessagesPath(message.workspaceId, message.authorId);
  return setDoc(getDocumentReference(firebase, path, message.id), message);
}

export function buildScheduleDeletionWrite(key: ScheduleKey, onMissing: DocumentWrite['onMissing']): DocumentWrite {
  return { type: 'delete', ...getScheduleLocation(key), fields: {}, onMissing };
}

export function buildScheduleUpdateOperation(
  message: ScheduledMessage,
  sendAt: number,
  content?: StoredText,
): WriteOperation {
  const { workspaceId, conversationId } = message;
  const fields = { ...content, sendAt, failureCode: null } satisfies Partial<ScheduledMessage>;
  return buildWriteOperation({
    workspaceId,
    conversationId,
    subject: 'schedule',
    text: content?.text ?? message.text,
    writes: [{ type: 'update', ...getScheduleLocation(message), fields, onMissing: 'schedule-settled' }],
  });
}

export function buildScheduleDeletionOperation(message: ScheduledMessage): WriteOperation {
  const { workspaceId, conversationId, text, attachmentIds } = message;
  const writes = [buildScheduleDeletionWrite(message, 'schedule-settled')];
  return buildWriteOperation({ workspaceId, conversationId, subject: 'schedule', text, attachmentIds, writes });
}
