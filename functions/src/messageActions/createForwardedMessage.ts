// ─── createForwardedMessage ─────────────────────────────────────────────────
// Copies a message into a conversation. A function writes the copy, so that its attribution cannot be forged.

import { FieldValue } from 'firebase-admin/firestore';
import { DomainError } from '@domain/common/errors';
import { buildMessage, EMPTY_MESSAGE_CONTENT } from '@domain/messages/message';
import type { CallableHandler } from '../common/callable';
import { loadReadableConversation, loadWritableConversation } from '../conversations/conversationStore';
import { copyAttachments } from '../media/attachmentCopies';
import { getMessageReference, loadUndeletedMessage } from '../messages/messageStore';

export const createForwardedMessage: CallableHandler<'createForwardedMessage'> = async (
  { targetConversationId, targetMessageId, ...sourceKey },
  context,
) => {
  const { firestore, caller } = context;
  const targetKey = { ...sourceKey, conversationId: targetConversationId, messageId: targetMessageId };
  await Promise.all([loadWritableConversation(context, targetKey), loadReadableConversation(context, sourceKey)]);
  const source = await loadUndeletedMessage(firestore, sourceKey);

  if (source.call) throw new DomainError('invalid-request', `messageId ${source.id} is a call card`);
  const targetReference = getMessageReference(firestore, targetKey);
  await firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(targetReference)).exists) return;
    const files = await copyAttachments(context, transaction, source.attachmentIds, {
      ...targetKey,
      uploaderId: caller.userId,
    });
    // The quote and the mentions belong to the source conversation.
    const content = { ...EMPTY_MESSAGE_CONTENT, ...files, text: source.text };
    const outgoing = { ...targetKey, id: targetMessageId, parentId: null, authorId: caller.userId, content };
    transaction.create(targetReference, {
      ...buildMessage(outgoing, FieldValue.serverTimestamp()),
      forwardedAuthorId: source.forwardedAuthorId ?? source.authorId,
    });
  });
};
