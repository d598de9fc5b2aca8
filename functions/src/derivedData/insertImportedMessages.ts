// ─── insertImportedMessages ──────────────────────────────────────────────────
// Inserts a page of imported history and derives its data in bulk. The message trigger ignores these insertions,
// since each of its runs would lock the same summary.

import { groupBy, limitAsync } from 'es-toolkit';
import type { ConversationKey } from '@domain/conversations/conversation';
import { getMessagesPath } from '@domain/messages/message';
import type { Dependencies } from '../common/dependencies';
import { loadDocumentsById } from '../common/loadDocumentsById';
import { settleMessageAttachments } from '../media/attachmentLifecycle';
import { getMessageReference } from '../messages/messageStore';
import { insertMessage, type NewMessage } from '../messages/messageWrites';
import { rebuildSummary } from '../messages/updateSummary';
import { updateSearchEntries } from '../search/searchIndex';
import { rebuildThread } from '../threads/updateThread';

const MAX_CONCURRENT_INDEX_COUNT = 20;

type ImportedMessage = Required<Omit<NewMessage, keyof ConversationKey | 'origin'>>;

/**
 * Keeps a message whose id exists, so a call that failed midway can be repeated. `messages` must fit in one
 * transaction, and a reply's parent must be among them or stored already.
 */
export async function insertImportedMessages(
  dependencies: Dependencies,
  { workspaceId, conversationId }: ConversationKey,
  messages: ImportedMessage[],
): Promise<void> {
  if (messages.length === 0) return;
  const { firestore } = dependencies;
  const key = { workspaceId, conversationId };
  const messageIds = messages.map(({ id }) => id);
  await firestore.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(
      ...messageIds.map((messageId) => getMessageReference(firestore, { ...key, messageId })),
    );
    for (const message of messages.filter((_message, index) => !snapshots[index]?.exists))
      insertMessage(firestore, transaction, { ...message, ...key, origin: 'import' });
  });

  const storedMessages = [...(await loadDocumentsById(firestore, getMessagesPath(key), messageIds)).values()];
  const changes = storedMessages.map((after) => ({ ...key, before: null, after }));
  const lastImportedAt = Math.max(...messages.map(({ history }) => history.createdAt));
  await rebuildSummary(firestore, key, { lastImportedAt });
  const indexMessage = limitAsync(updateSearchEntries, MAX_CONCURRENT_INDEX_COUNT);
  await Promise.all(changes.map((change) => indexMessage(dependencies, change)));
  for (const change of changes) await settleMessageAttachments(dependencies, change);
  const replies = storedMessages.flatMap(({ parentId, authorId }) => (parentId === null ? [] : { parentId, authorId }));
  await Promise.all(
    Object.entries(groupBy(replies, ({ parentId }) => parentId)).map(([parentId, threadReplies]) => {
      const participantIds = threadReplies.map(({ authorId }) => authorId);
      return rebuildThread(firestore, { ...key, parentId }, { participantIds, lastImportedAt });
    }),
  );
}
