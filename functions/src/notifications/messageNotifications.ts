// ─── messageNotifications ────────────────────────────────────────────────────
// Derives who hears of a message: the people it mentions, its thread's followers, those whose keyword it contains,
// and those who get every message.

import { difference, union } from 'es-toolkit';
import { FieldPath, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { idSchema } from '@domain/common/validation';
import type { Conversation } from '@domain/conversations/conversation';
import { CHANNEL_MENTION_ID } from '@domain/messages/mentions';
import { filterNamedMentionIds } from '@domain/messages/extractMentionIds';
import { getMessagesPath, type Message } from '@domain/messages/message';
import { getMessagePolicy } from '@domain/messages/messageKinds';
import { buildMessagePreview } from '@domain/messages/messagePreview';
import { getNotificationPreferencesPath } from '@domain/notifications/preferences';
import { formatMessagePush } from '@domain/notifications/push';
import { getMembersPath } from '@domain/workspaces/workspace';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { loadDocumentsById } from '../common/loadDocumentsById';
import { getConversationReference } from '../conversations/conversationStore';
import { loadNameLookup } from '../messages/loadNameLookup';
import { isAuthorChange, type MessageChange } from '../messages/messageChange';
import { listKeywordAudienceIds } from './keywordAudience';
import { deleteNotifications, notifyUsers, type NotificationEvent } from './notifyUsers';
import { listReplyAudienceIds } from './replyAudience';

function expandMentionIds(mentionIds: string[], { memberIds }: Conversation): string[] {
  return mentionIds.flatMap((id) => (id === CHANNEL_MENTION_ID ? memberIds : id));
}

/** A channel is queried for the members who chose every message, so the cost does not grow with its size. */
async function listSubscriberIds(
  firestore: Firestore,
  conversation: Conversation,
  { parentId }: Message,
): Promise<string[]> {
  if (conversation.type === 'dm') return conversation.memberIds;
  if (parentId !== null) return [];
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
  const claimedUserIds = message.mentions.filter((id) => idSchema.safeParse(id).success);
  const [members, followerIds, keywordUserIds, subscriberIds] = await Promise.all([
    loadDocumentsById(firestore, getMembersPath(workspaceId), union([authorId], claimedUserIds)),
    listReplyAudienceIds(dependencies, conversation, message),
    listKeywordAudienceIds(firestore, conversation, message.text),
    listSubscriberIds(firestore, conversation, message),
  ]);
  const mentionIds = filterNamedMentionIds(
    message,
    claimedUserIds.flatMap((id) => members.get(id) ?? []),
  );
  const addedMentionIds = difference(mentionIds, before?.mentions ?? []);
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
      { userIds: expandMentionIds(addedMentionIds, conversation), content: mention },
      { userIds: expandMentionIds(mentionIds, conversation), content: mention, isUpdateOnly: true },
      { userIds: followerIds, content: { ...content, type: 'reply' }, isUpdateOnly: isEdit },
      { userIds: keywordUserIds, content: { ...content, type: 'keyword' }, isUpdateOnly: isEdit },
      { userIds: subscriberIds, content: null, isUpdateOnly: isEdit },
    ],
    push: {
      ...formatMessagePush(conversation, members.get(authorId)?.displayName ?? '', preview, getName),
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
