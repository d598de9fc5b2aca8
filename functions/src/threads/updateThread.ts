// ─── updateThread ───────────────────────────────────────────────────────────
// Keeps a thread's document and its parent's reply count and summary equal to the current messages.

import { isEqual, uniqBy } from 'es-toolkit';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { DomainError } from '@domain/common/errors';
import { getMessagesPath, type Message } from '@domain/messages/message';
import { getMessagePolicy } from '@domain/messages/messageKinds';
import { buildMessagePreview } from '@domain/messages/messagePreview';
import { buildReplySummary, type Thread, type ThreadKey } from '@domain/threads/thread';
import type { CallableHandler } from '../common/callable';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { loadReadableConversation } from '../conversations/conversationStore';
import { isAuthorChange, type MessageChange } from '../messages/messageChange';
import { getThreadReference, loadThreadAudience } from './threadFollowers';

/** The number of replies that are searched for `recentReplyTimes`. */
const RECENT_REPLY_COUNT = 10;

/** `replies` are ordered from the latest. */
function getReplyTimes(replies: Message[]): Thread['recentReplyTimes'] {
  return Object.fromEntries(
    uniqBy(replies, ({ authorId }) => authorId).map(({ authorId, createdAt }) => [authorId, createdAt]),
  );
}

/** Resolves to false when `key.parentId` is not a top-level message. */
export function rebuildThread(
  firestore: Firestore,
  key: ThreadKey,
  {
    participantIds = [],
    followOverrides,
    lastImportedAt = 0,
  }: Partial<Pick<Thread, 'participantIds' | 'followOverrides' | 'lastImportedAt'>>,
): Promise<boolean> {
  const messages = getCollection(firestore, getMessagesPath(key));
  const replies = messages
    .where('parentId', '==', key.parentId)
    .where('deletedAt', '==', null)
    .orderBy('createdAt', 'desc');
  const parentReference = messages.doc(key.parentId);
  const threadReference = getThreadReference(firestore, key);

  // Every run writes the thread, which serializes the runs, so the last one reads the final replies.
  // The queries stay outside the transaction, where their range locks would delay senders.
  return firestore.runTransaction(async (transaction) => {
    const storedThread = (await transaction.get(threadReference)).data();
    const [newestReplies, replyAggregate] = await Promise.all([
      replies.limit(RECENT_REPLY_COUNT).get(),
      replies.count().get(),
    ]);
    const recentReplies = newestReplies.docs.map((document) => document.data());
    const [lastReply] = recentReplies;
    const replyCount = replyAggregate.data().count;
    const audience = await loadThreadAudience(firestore, key, {
      lastReplyAt: storedThread?.lastReplyAt,
      participantIds: [...(storedThread?.participantIds ?? []), ...participantIds],
      followOverrides: { ...storedThread?.followOverrides, ...followOverrides },
    });
    const parent = (await transaction.get(parentReference)).data();
    if (!parent && storedThread) transaction.delete(threadReference);
    if (parent?.parentId !== null) return false;

    const importTime = Math.max(lastImportedAt, storedThread?.lastImportedAt ?? 0);
    const countedReplies = recentReplies.filter((reply) => getMessagePolicy(reply).canBeUnread);
    const lastReplyAt = lastReply?.createdAt ?? null;
    transaction.set(threadReference, {
      ...key,
      ...audience,
      id: threadReference.id,
      parentPreview: parent.deletedAt === null ? buildMessagePreview(parent) : null,
      lastReply: lastReply ? buildMessagePreview(lastReply) : null,
      lastReplyAt,
      ...(importTime > 0 && { lastImportedAt: importTime }),
      recentReplyTimes: getReplyTimes(countedReplies),
      replyCount,
    });
    const replySummary = buildReplySummary({ lastReplyAt, recentReplyTimes: getReplyTimes(recentReplies) });
    if (parent.replyCount !== replyCount || !isEqual(parent.replySummary, replySummary))
      transaction.update(parentReference, {
        replyCount,
        replySummary: replySummary ?? FieldValue.delete(),
        updatedAt: FieldValue.serverTimestamp(),
      });
    return true;
  });
}

export async function updateThread({ firestore }: Dependencies, change: MessageChange): Promise<void> {
  const { workspaceId, conversationId, after } = change;
  // The transaction that creates a thread gives its parent `replyCount`, so a message without it has no thread yet.
  if (!isAuthorChange(change) || (after.parentId === null && after.replyCount === undefined)) return;
  const key = { workspaceId, conversationId, parentId: after.parentId ?? after.id };
  await rebuildThread(firestore, key, { participantIds: [after.authorId] });
}

export const setThreadFollowed: CallableHandler<'setThreadFollowed'> = async ({ isFollowed, ...key }, context) => {
  await loadReadableConversation(context, key);
  if (!(await rebuildThread(context.firestore, key, { followOverrides: { [context.caller.userId]: isFollowed } })))
    throw new DomainError('not-found', `parentId ${key.parentId} is not a top-level message`);
};
