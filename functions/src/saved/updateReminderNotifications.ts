// ─── updateReminderNotifications ─────────────────────────────────────────────
// Applies a message's edit or deletion to the notifications of reminders that were sent about it.

import { buildMessagePreview } from '@domain/messages/messagePreview';
import type { UserNotification } from '@domain/notifications/notification';
import { getCollectionGroup } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { getMessageReference } from '../messages/messageStore';
import { isAuthorChange, type MessageChange } from '../messages/messageChange';

export async function updateReminderNotifications({ firestore }: Dependencies, change: MessageChange): Promise<void> {
  if (change.before === null || !isAuthorChange(change)) return;
  const messageId = change.after.id;
  const notificationsQuery = getCollectionGroup<UserNotification>(firestore, 'notifications')
    .where('conversationId', '==', change.conversationId)
    .where('targetId', '==', messageId)
    .where('type', '==', 'reminder')
    .where('workspaceId', '==', change.workspaceId);
  const { docs } = await notificationsQuery.get();
  if (docs.length === 0) return;

  await firestore.runTransaction(async (transaction) => {
    const message = (await transaction.get(getMessageReference(firestore, { ...change, messageId }))).data();
    for (const { exists, ref } of await transaction.getAll(...docs.map((document) => document.ref))) {
      if (message?.deletedAt !== null) transaction.delete(ref);
      else if (exists) transaction.update(ref, 'preview', buildMessagePreview(message));
    }
  });
}
