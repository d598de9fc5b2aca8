// ─── alerts ─────────────────────────────────────────────────────────────────
// Checks, after a delay, whether a user may still receive an alert and whether it is still unread.

import type { Firestore } from 'firebase-admin/firestore';
import { getReadStatesPath, type Conversation } from '@domain/conversations/conversation';
import { getNotificationsPath } from '@domain/notifications/notification';
import type { NotificationTarget } from '@domain/notifications/push';
import type { Alert } from '@domain/notifications/pushState';
import { getThreadId, getThreadReadStatesPath } from '@domain/threads/thread';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { getConversationReference } from '../conversations/conversationStore';
import { getMessageReference } from '../messages/messageStore';
import { loadRecipients, type Recipient } from './recipients';

/** False once the alert is read, withdrawn or deleted. */
export async function isAlertUnread(
  firestore: Firestore,
  userId: string,
  { sourceId, target, isListed }: Alert,
): Promise<boolean> {
  const { workspaceId } = target;
  if (isListed) {
    const notification = await getCollection(firestore, getNotificationsPath(workspaceId, userId)).doc(sourceId).get();
    if (notification.data()?.read !== false) return false;
  }
  if (target.kind !== 'message') return true;
  const message = (await getMessageReference(firestore, target).get()).data();
  if (message?.deletedAt !== null) return false;
  if (isListed) return true;
  const { conversationId, parentId } = target;
  const readState = await (
    parentId === null
      ? getCollection(firestore, getReadStatesPath(workspaceId, userId)).doc(conversationId)
      : getCollection(firestore, getThreadReadStatesPath(workspaceId, userId)).doc(getThreadId({ ...target, parentId }))
  ).get();
  return (readState.data()?.readPosition ?? 0) < message.createdAt;
}

/** Applies the current membership, access and blocks. */
export async function loadCurrentRecipients(
  dependencies: Dependencies,
  { target, actorId }: { target: NotificationTarget; actorId: string | null },
  userIds: string[],
): Promise<{ conversation: Conversation | null; recipients: Recipient[] }> {
  const conversation =
    'conversationId' in target ? (await getConversationReference(dependencies.firestore, target).get()).data() : null;
  if (conversation === undefined) return { conversation: null, recipients: [] };
  const recipients = await loadRecipients(dependencies, target.workspaceId, { actorId, conversation }, userIds);
  return { conversation, recipients };
}
