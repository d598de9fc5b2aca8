// ─── replyAudience ───────────────────────────────────────────────────────────
// The followers of a thread at the time of one reply.

import { filterAsync } from 'es-toolkit';
import { getConversationKey, type Conversation } from '@domain/conversations/conversation';
import { getMessagesPath, type Message } from '@domain/messages/message';
import { listDefaultFollowerIds } from '@domain/threads/thread';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { getThreadReference, listThreadFollowerIds } from '../threads/threadFollowers';

/** With this many later replies, each follower is checked with one read instead of reading them all. */
const MAX_LATER_REPLY_COUNT = 10;

/** Omits users who follow only because of a later reply, so that a late trigger notifies the same users. */
export async function listReplyAudienceIds(
  dependencies: Dependencies,
  conversation: Conversation,
  { parentId, createdAt }: Message,
): Promise<string[]> {
  if (parentId === null) return [];
  const { firestore } = dependencies;
  const key = getConversationKey(conversation);
  const followerIds = await listThreadFollowerIds(dependencies, key, parentId);
  const messages = getCollection(firestore, getMessagesPath(key));
  const replies = messages.where('parentId', '==', parentId);
  // `createdAt` is the stored time rounded down to a millisecond.
  const boundary = new Date(createdAt + 1);
  const laterReplies = await replies.where('createdAt', '>=', boundary).limit(MAX_LATER_REPLY_COUNT).get();
  if (laterReplies.empty) return followerIds;

  const [thread, parent] = await Promise.all([
    getThreadReference(firestore, { ...key, parentId }).get(),
    messages.doc(parentId).get(),
  ]);
  const laterAuthorIds =
    laterReplies.size < MAX_LATER_REPLY_COUNT ? laterReplies.docs.map((reply) => reply.data().authorId) : followerIds;
  const unconditionalIds = [parent.data()?.authorId, ...listDefaultFollowerIds(conversation)];
  const followOverrides = thread.data()?.followOverrides;
  return filterAsync(followerIds, async (userId) => {
    if (!laterAuthorIds.includes(userId) || unconditionalIds.includes(userId) || followOverrides?.[userId]) return true;
    return !(await replies.where('authorId', '==', userId).where('createdAt', '<', boundary).limit(1).get()).empty;
  });
}
