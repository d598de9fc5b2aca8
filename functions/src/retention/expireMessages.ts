// ─── expireMessages ─────────────────────────────────────────────────────────
// Deletes a page of one conversation's expired messages. The message trigger removes their derived data.

import { chunk } from 'es-toolkit';
import {
  FieldPath,
  type DocumentReference,
  type Firestore,
  type Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';
import type { ConversationKey } from '@domain/conversations/conversation';
import { getDecisionsPath } from '@domain/decisions/decision';
import { getLineSourceId } from '@domain/meetings/meetingLines';
import { getMessagesPath, type Message } from '@domain/messages/message';
import { getReportsPath } from '@domain/moderation/report';
import { RECAP_SOURCE_ID } from '@domain/notes/meetingNotes';
import { getRetentionCutoff } from '@domain/retention/retentionPolicy';
import { getCollection } from '../common/collections';
import { getSummaryReference } from '../conversations/conversationStore';
import { loadRetentionPolicy } from '../messages/loadRetentionPolicy';
import { deleteMessage } from '../messages/messageWrites';

export const EXPIRY_PAGE_SIZE = 90;
/** Firestore's limit for the operator `in`. */
const MAX_DISJUNCTION_COUNT = 30;

/** The Timestamp keeps the microseconds, without which a page could repeat its predecessor. */
export interface PagePosition {
  createdAt: Timestamp;
  id: string;
}

export interface ExpiredPage {
  /** Null after the last page. */
  nextPosition: PagePosition | null;
  /** Excludes the messages that were deleted before. */
  expiredCount: number;
}

/** `replyCount` lags behind a new reply, so the replies themselves are read, under the transaction's lock. */
async function listRepliedIds(
  firestore: Firestore,
  transaction: Transaction,
  key: ConversationKey,
  messages: Message[],
  cutoffTime: number,
): Promise<string[]> {
  const parentIds = messages.filter(({ parentId }) => parentId === null).map(({ id }) => id);
  const newerReplies = firestore
    .collection(getMessagesPath(key))
    .where('createdAt', '>=', new Date(cutoffTime))
    .select('parentId');
  const snapshots = await Promise.all(
    chunk(parentIds, MAX_DISJUNCTION_COUNT).map((ids) => transaction.get(newerReplies.where('parentId', 'in', ids))),
  );
  return snapshots.flatMap(({ docs }) => docs.map((reply) => reply.get('parentId') as string));
}

/** The decisions that the deletion of `messages` would delete too, since they repeat its text. */
async function listQuotingDecisions(
  firestore: Firestore,
  transaction: Transaction,
  { workspaceId, conversationId }: ConversationKey,
  messages: Message[],
): Promise<DocumentReference[]> {
  const decisions = getCollection(firestore, getDecisionsPath(workspaceId));
  const results = await Promise.all(
    messages.map(async (message) => {
      const snapshots = message.decision ? [await transaction.get(decisions.doc(message.decision.id))] : [];
      if (message.kind !== 'notes' && message.kind !== 'recap') return snapshots;
      const sourceId = message.kind === 'recap' ? RECAP_SOURCE_ID : message.authorId;
      const { docs } = await transaction.get(decisions.where('sourceCallId', '==', message.notesCallId));
      return [
        ...snapshots,
        ...docs.filter((snapshot) => getLineSourceId(snapshot.data().sourceLineId ?? '') === sourceId),
      ];
    }),
  );
  return results
    .flat()
    .filter((snapshot) => snapshot.data()?.isQuotation && snapshot.data()?.sourceConversationId === conversationId)
    .map(({ ref }) => ref);
}

/** Only an open report has a copy of its message. */
async function listCopyingReports(
  firestore: Firestore,
  transaction: Transaction,
  { workspaceId, conversationId }: ConversationKey,
  messages: Message[],
): Promise<DocumentReference[]> {
  const reports = getCollection(firestore, getReportsPath(workspaceId)).where(
    'messageLocation.conversationId',
    '==',
    conversationId,
  );
  return (await transaction.get(reports)).docs
    .filter((snapshot) => {
      const { messageCopy, messageLocation } = snapshot.data();
      return messageCopy !== null && messages.some(({ id }) => id === messageLocation?.messageId);
    })
    .map(({ ref }) => ref);
}

/** The policy is read in the transaction that deletes, so nothing is deleted under a period that an admin has replaced. */
export function expireMessagePage(
  firestore: Firestore,
  key: ConversationKey,
  time: number,
  position: PagePosition | null,
): Promise<ExpiredPage> {
  const { workspaceId, conversationId } = key;
  return firestore.runTransaction(async (transaction) => {
    const cutoffTime = getRetentionCutoff(
      await loadRetentionPolicy(firestore, workspaceId, transaction),
      conversationId,
      time,
    );
    if (cutoffTime === null) return { nextPosition: null, expiredCount: 0 };
    const query = getCollection(firestore, getMessagesPath(key))
      .where('createdAt', '<', new Date(cutoffTime))
      .orderBy('createdAt')
      .orderBy(FieldPath.documentId())
      .limit(EXPIRY_PAGE_SIZE);
    const { docs } = await transaction.get(position ? query.startAfter(position.createdAt, position.id) : query);
    const messages = docs.map((document) => document.data());
    const lastMessage = messages.at(-1);
    if (!lastMessage) return { nextPosition: null, expiredCount: 0 };

    const [repliedIds, decisions, reports, summary] = await Promise.all([
      listRepliedIds(firestore, transaction, key, messages, cutoffTime),
      listQuotingDecisions(firestore, transaction, key, messages),
      listCopyingReports(firestore, transaction, key, messages),
      transaction.get(getSummaryReference(firestore, key)),
    ]);
    for (const message of messages) {
      const shouldRemoveDocument = !repliedIds.includes(message.id);
      deleteMessage(firestore, transaction, workspaceId, { ...message, replyCount: 0 }, { shouldRemoveDocument });
    }
    for (const reference of decisions) transaction.update(reference, { isQuotation: false });
    for (const reference of reports) transaction.update(reference, { messageCopy: null });
    const expiredBeforeAt = lastMessage.createdAt + 1;
    if (summary.exists && expiredBeforeAt > (summary.data()?.expiredBeforeAt ?? 0))
      transaction.update(summary.ref, { expiredBeforeAt: new Date(expiredBeforeAt) });

    const lastDocument = docs[EXPIRY_PAGE_SIZE - 1];
    return {
      nextPosition: lastDocument
        ? { createdAt: lastDocument.get('createdAt') as Timestamp, id: lastDocument.id }
        : null,
      expiredCount: messages.filter(({ deletedAt }) => deletedAt === null).length,
    };
  });
}
