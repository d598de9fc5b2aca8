// ─── replyAudience ───────────────────────────────────────────────────────────
// The followers of a thread at the time of one reply.

import { getConversationKey, type Conversation } from '@domain/conversations/conversation';
import { getMessagesPath, type Message } from '@domain/messages/message';
import { listDefaultFollowerIds } from '@domain/threads/thread';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { getThreadReference, listThreadFollowerIds } from '../threads/threadFollowers';

/** Omits those who follow only because of a later reply, so that a late trigger notifies the same people. */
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
  if ((await replies.where('createdAt', '>=', boundary).limit(1).get()).empty) return followerIds;

  const [thread, parent, earlierReplies] = await Promise.all([
    getThreadReference(firestore, { ...key, parentId }).get(),
    messages.doc(parentId).get(),
    replies.where('createdAt', '<', boundary).get(),
  ]);
  const earlierAuthorIds = new Set([parent, ...earlierReplies.docs].map((snapshot) => snapshot.data()?.authorId));
  const followOverrides = thread.data()?.followOverrides;
  const defaultFollowerIds = listDefaultFollowerIds(conversation);
  return followerIds.filter(
    (userId) => earlierAuthorIds.has(userId) || defaultFollowerIds.includes(userId) || followOverrides?.[userId],
  );
}
