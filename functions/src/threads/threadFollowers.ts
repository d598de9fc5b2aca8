// ─── threadFollowers ────────────────────────────────────────────────────────
// Derives who follows a thread from its current messages, so that the result does not depend on the order of triggers.

import { compact, uniq } from 'es-toolkit';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { canReadConversation } from '@domain/access/conversationAccess';
import type { Stored } from '@domain/common/documents';
import { MINUTE_MS } from '@domain/common/durations';
import type { ConversationKey } from '@domain/conversations/conversation';
import { getMessagesPath } from '@domain/messages/message';
import {
  getThreadId,
  getThreadsPath,
  listDefaultFollowerIds,
  type Thread,
  type ThreadKey,
} from '@domain/threads/thread';
import { getMembersPath } from '@domain/workspaces/workspace';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { loadDocumentsById } from '../common/loadDocumentsById';
import { getConversationReference } from '../conversations/conversationStore';

/** A reply can become visible after one with a later `createdAt`. */
const SCAN_OVERLAP_MS = MINUTE_MS;
/**
 * Bounds the overlap in a thread with many concurrent replies. The trigger of a reply beyond it adds that reply's
 * author.
 */
const MAX_OVERLAP_REPLY_COUNT = 10;

type ThreadAudience = Pick<Thread, 'participantIds' | 'followOverrides' | 'followerIds'>;
type KnownAudience = Partial<Pick<Thread, 'participantIds' | 'followOverrides' | 'lastReplyAt'>>;

export function getThreadReference(firestore: Firestore, key: ThreadKey): DocumentReference<Thread, Stored<Thread>> {
  return getCollection(firestore, getThreadsPath(key.workspaceId)).doc(getThreadId(key));
}

/** Extends `knownAudience` with the parent's author and the authors of the replies since its `lastReplyAt`. */
export async function loadThreadAudience(
  firestore: Firestore,
  key: ThreadKey,
  knownAudience: KnownAudience = {},
): Promise<ThreadAudience> {
  const messages = getCollection(firestore, getMessagesPath(key));
  const replies = messages.where('parentId', '==', key.parentId).orderBy('createdAt', 'desc');
  const scannedTime = knownAudience.lastReplyAt ?? 0;
  const [conversationSnapshot, parentSnapshot, newReplies, overlapReplies] = await Promise.all([
    getConversationReference(firestore, key).get(),
    messages.doc(key.parentId).get(),
    replies.endBefore(new Date(scannedTime)).get(),
    replies
      .startAt(new Date(scannedTime))
      .endBefore(new Date(scannedTime - SCAN_OVERLAP_MS))
      .limit(MAX_OVERLAP_REPLY_COUNT)
      .get(),
  ]);
  const conversation = conversationSnapshot.data();
  const authorIds = compact(
    [parentSnapshot, ...newReplies.docs, ...overlapReplies.docs].map((snapshot) => snapshot.data()?.authorId),
  );
  const participantIds = uniq([...(knownAudience.participantIds ?? []), ...authorIds]).sort();
  const followOverrides = knownAudience.followOverrides ?? {};
  const defaultFollowerIds = conversation ? listDefaultFollowerIds(conversation) : [];
  const candidateIds = uniq([...participantIds, ...defaultFollowerIds, ...Object.keys(followOverrides)]).filter(
    (userId) => followOverrides[userId] !== false,
  );
  const candidates = await loadDocumentsById(firestore, getMembersPath(key.workspaceId), candidateIds);
  const followerIds = [...candidates.values()]
    .filter((member) => conversation && canReadConversation(member, conversation))
    .map(({ id }) => id)
    .sort();
  return { participantIds, followOverrides, followerIds };
}

/** The result includes the author of the latest reply. */
export async function listThreadFollowerIds(
  { firestore }: Dependencies,
  { workspaceId, conversationId }: ConversationKey,
  parentId: string,
): Promise<string[]> {
  const key = { workspaceId, conversationId, parentId };
  const thread = (await getThreadReference(firestore, key).get()).data();
  return (await loadThreadAudience(firestore, key, thread)).followerIds;
}
