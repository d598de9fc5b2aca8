// ─── updateSummary ───────────────────────────────────────────────────────────
// Keeps a conversation summary's preview and times equal to its current messages.

import { isEqual } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import type { ConversationKey, ConversationSummary } from '@domain/conversations/conversation';
import { getMessagesPath } from '@domain/messages/message';
import { buildMessagePreview } from '@domain/messages/messagePreview';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { getSummaryReference } from '../conversations/conversationStore';
import { isAuthorChange, type MessageChange } from './messageChange';
import { getMessageReference } from './messageStore';

/** `lastEditedAt` and `lastImportedAt` only increase the stored times. */
export async function rebuildSummary(
  firestore: Firestore,
  key: ConversationKey,
  { lastEditedAt, lastImportedAt }: Partial<Pick<ConversationSummary, 'lastEditedAt' | 'lastImportedAt'>>,
): Promise<void> {
  const summaryReference = getSummaryReference(firestore, key);
  const newestQuery = getCollection(firestore, getMessagesPath(key))
    .where('parentId', '==', null)
    .where('deletedAt', '==', null)
    .orderBy('createdAt', 'desc')
    .limit(1);
  await firestore.runTransaction(async (transaction) => {
    const summary = (await transaction.get(summaryReference)).data();
    if (!summary) return;
    // The summary's lock serializes handlers, so the last one reads the final state. Querying inside the
    // transaction would also lock the end of the message range and delay every sender.
    const newestMessage = (await newestQuery.get()).docs[0]?.data();
    const nextFields = {
      ...summary,
      lastMessage: newestMessage ? buildMessagePreview(newestMessage) : null,
      lastMessageAt: newestMessage?.createdAt ?? null,
      ...(lastEditedAt && { lastEditedAt: Math.max(lastEditedAt, summary.lastEditedAt ?? 0) }),
      ...(lastImportedAt && { lastImportedAt: Math.max(lastImportedAt, summary.lastImportedAt ?? 0) }),
    };
    if (!isEqual(nextFields, summary)) transaction.set(summaryReference, nextFields);
  });
}

/** As `rebuildSummary`, but without its query while `newestId`, the newest top-level message of an import, is undeleted. */
export async function extendSummary(
  firestore: Firestore,
  key: ConversationKey,
  newestId: string | undefined,
  lastImportedAt: number,
): Promise<void> {
  const summaryReference = getSummaryReference(firestore, key);
  const isExtended =
    newestId !== undefined &&
    (await firestore.runTransaction(async (transaction) => {
      const summary = (await transaction.get(summaryReference)).data();
      const newestMessage = (
        await transaction.get(getMessageReference(firestore, { ...key, messageId: newestId }))
      ).data();
      if (!summary || newestMessage?.parentId !== null || newestMessage.deletedAt !== null) return false;
      const isLast = newestMessage.createdAt >= (summary.lastMessageAt ?? 0);
      const nextSummary = {
        ...summary,
        ...(isLast && { lastMessage: buildMessagePreview(newestMessage), lastMessageAt: newestMessage.createdAt }),
        lastImportedAt: Math.max(lastImportedAt, summary.lastImportedAt ?? 0),
      };
      if (!isEqual(nextSummary, summary)) transaction.set(summaryReference, nextSummary);
      return true;
    }));
  if (!isExtended) await rebuildSummary(firestore, key, { lastImportedAt });
}

export async function updateSummary({ firestore }: Dependencies, change: MessageChange): Promise<void> {
  const lastEditedAt = change.after.deletedAt ?? change.after.editedAt;
  if (isAuthorChange(change) && (change.after.parentId === null || lastEditedAt !== null))
    await rebuildSummary(firestore, change, { lastEditedAt });
}
