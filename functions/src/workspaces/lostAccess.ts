// ─── lostAccess ──────────────────────────────────────────────────────────────
// Removes the previews that a member holds of conversations that they cannot read: notifications and followed threads.

import { chunk, compact, uniq } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { canReadConversation } from '@domain/access/conversationAccess';
import type { ConversationKey } from '@domain/conversations/conversation';
import { getNotificationsPath } from '@domain/notifications/notification';
import { getThreadsPath } from '@domain/threads/thread';
import type { MemberKey } from '@domain/workspaces/workspace';
import { getMemberReference } from '../access/members';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { getConversationReference } from '../conversations/conversationStore';

const MAX_CONCURRENT_CONVERSATION_COUNT = 20;

export async function removeLostPreviews({ firestore }: Dependencies, key: ConversationKey & MemberKey): Promise<void> {
  const { workspaceId, conversationId, userId } = key;
  const [conversationSnapshot, memberSnapshot] = await Promise.all([
    getConversationReference(firestore, key).get(),
    getMemberReference(firestore, key).get(),
  ]);
  const conversation = conversationSnapshot.data();
  const member = memberSnapshot.data();
  if (member && conversation && canReadConversation(member, conversation)) return;

  const [notifications, threads] = await Promise.all([
    getCollection(firestore, getNotificationsPath(workspaceId, userId))
      .where('conversationId', '==', conversationId)
      .get(),
    getCollection(firestore, getThreadsPath(workspaceId))
      .where('followerIds', 'array-contains', userId)
      .where('conversationId', '==', conversationId)
      .get(),
  ]);
  const writer = firestore.bulkWriter();
  await Promise.all([
    ...notifications.docs.map(({ ref }) => writer.delete(ref)),
    ...threads.docs.map(({ ref }) => writer.update(ref, { followerIds: FieldValue.arrayRemove(userId) })),
    writer.close(),
  ]);
}

/** For a member who has become a guest. They can hold previews of public channels that they never joined. */
export async function removeAllLostPreviews(dependencies: Dependencies, key: MemberKey): Promise<void> {
  const { firestore } = dependencies;
  const { workspaceId, userId } = key;
  const queries = [
    firestore.collection(getNotificationsPath(workspaceId, userId)),
    firestore.collection(getThreadsPath(workspaceId)).where('followerIds', 'array-contains', userId),
  ];
  const snapshots = await Promise.all(queries.map((query) => query.select('conversationId').get()));
  const conversationIds = snapshots.flatMap(({ docs }) =>
    docs.map((document) => document.get('conversationId') as string | undefined),
  );
  for (const chunkIds of chunk(uniq(compact(conversationIds)), MAX_CONCURRENT_CONVERSATION_COUNT))
    await Promise.all(chunkIds.map((conversationId) => removeLostPreviews(dependencies, { ...key, conversationId })));
}
