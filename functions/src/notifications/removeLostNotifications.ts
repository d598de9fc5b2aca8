// ─── removeLostNotifications ─────────────────────────────────────────────────
// Deletes a user's notifications from a conversation that they can no longer read.

import { canReadConversation } from '@domain/access/conversationAccess';
import type { ConversationKey } from '@domain/conversations/conversation';
import { getNotificationsPath } from '@domain/notifications/notification';
import { getMembersPath } from '@domain/workspaces/workspace';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { getConversationReference } from '../conversations/conversationStore';

export async function removeLostNotifications(
  { firestore }: Dependencies,
  { userId, ...key }: ConversationKey & { userId: string },
): Promise<void> {
  const [conversationSnapshot, memberSnapshot] = await Promise.all([
    getConversationReference(firestore, key).get(),
    getCollection(firestore, getMembersPath(key.workspaceId)).doc(userId).get(),
  ]);
  const conversation = conversationSnapshot.data();
  const member = memberSnapshot.data();
  if (member && conversation && canReadConversation(member, conversation)) return;

  const { docs } = await getCollection(firestore, getNotificationsPath(key.workspaceId, userId))
    .where('conversationId', '==', key.conversationId)
    .get();
  const writer = firestore.bulkWriter();
  await Promise.all([...docs.map(({ ref }) => writer.delete(ref)), writer.close()]);
}
