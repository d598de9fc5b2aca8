// ─── messageNotifications ────────────────────────────────────────────────────
// Derives the recipients of a message: mentioned users, its thread's followers, users with a matching keyword, and
// users who subscribe to every message.

import { FieldPath, type Firestore, type Transaction } from 'firebase-admin/firestore';
import type { Conversation } from '@domain/conversations/conversation';
import { getMessagesPath, type Message } from '@domain/messages/message';
import { getMessagePolicy } from '@domain/messages/messageKinds';
import { buildMessagePreview } from '@domain/messages/messagePreview';
import { getNotificationPreferencesPath } from '@domain/notifications/preferences';
import { formatMessagePush } from '@domain/notifications/push';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { getConversationReference } from '../conversations/conversationStore';
import { loadNameLookup } from '../messages/loadNameLookup';
import { isAuthorChange, type MessageChange } from '../messages/messageChange';
import { listKeywordAudienceIds } from './keywordAudience';
import { loadMentionAudience } from './mentionAudience';
import { deleteNotifications, notifyUsers, type NotificationEvent } from './notifyUsers';
import { listReplyAudienceIds } from './replyAudience';

/** A channel is queried for the members who chose every message, so the cost does not grow with its size. */
async function listSubscriberIds(
  firestore: Firestore,
  conversation: Conversation,
  { parentId, isBroadcast }: Message,
): Promise<string[]> {
  if (conversation.type === 'dm') return conversation.memberIds;
  if (parentId !== null && !isBroadcast) return [];
  const { docs } = await getCollection(firestore, getNotificationPreferencesPath(conversation.workspaceId))
    .where(new FieldPath('conversationLevels', conversation.id), '==', 'all')
    .select()
    .get();
  return docs.map(({ id }) => id).filter((userId) => conversation.memberIds.includes(userId));
}

async function loadMessageEvent(
  dependencies: Dependencies,
  transaction: Transaction,
  change: MessageChange,
): Promise<NotificationEvent | null> {
  const { firestore } = dependencies;
  const { workspaceId, conversationId, before } = change;
  const [messageSnapshot, conversationSnapshot] = await Promise.all([
    transaction.get(getCollection(firestore, getMessagesPath(change)).doc(change.after.id)),
    transaction.get(getConversationReference(firestore, change)),
  ]);
  const message = messageSnapshot.data();
  const conversation = conversationSnapshot.data();
  if (!conversation || !message || !getMessagePolicy(message).isNotified) return null;

  const { id: messageId, authorId, parentId } = message;
  const [mentionAudience, followerIds, keywordUserIds, subscriberIds] = await Promise.all([
    loadMentionAudience(dependencies, conversation, message, before?.mentions ?? []),
    listReplyAudienceIds(dependencies, conversation, message),
    listKeywordAudienceIds(firestore, conversation, message.text),
    listSubscriberIds(firestore, conversation, message),
  ]);
  const preview = buildMessagePreview(message);
  const getName = await loadNameLookup(firestore, workspaceId, [preview.text]);
  const content = { targetId: messageId, conversationId, parentId, preview, messageCreatedAt: message.createdAt };
  const mention = { ...content, type: 'mention' } as const;
  const isEdit = before !== null;
  return {
    actorId: authorId,
    conversation,
    createdAt: message.editedAt ?? message.createdAt,
    audiences: [
      { userIds: mentionAudience.addedUserIds, content: mention },
      { userIds: mentionAudience.userIds, content: mention, isUpdateOnly: true },
      { userIds: followerIds, content: { ...content, type: 'reply' }, isUpdateOnly: isEdit },
      { userIds: keywordUserIds, content: { ...content, type: 'keyword' }, isUpdateOnly: isEdit },
      { userIds: subscriberIds, content: null, isUpdateOnly: isEdit },
    ],
    push: {
      ...formatMessagePush(conversation, mentionAudience.author?.displayName ?? '', preview, getName),
      target: { kind: 'message', workspaceId, conversationId, parentId, messageId },
    },
  };
}

export async function updateMessageNotifications(dependencies: Dependencies, change: MessageChange): Promise<void> {
  if (!isAuthorChange(change)) return;
  const source = { workspaceId: change.workspaceId, sourceKey: `${getMessagesPath(change)}/${change.after.id}` };
  if (change.after.deletedAt !== null) return deleteNotifications(dependencies, source);
  await notifyUsers(dependencies, {
    ...source,
    loadEvent: (transaction) => loadMessageEvent(dependencies, transaction, change),
  });
}
