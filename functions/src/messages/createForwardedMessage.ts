// ─── createForwardedMessage ─────────────────────────────────────────────────
// Copies a message into a conversation. A function writes the copy, so that its attribution cannot be forged.

import { FieldValue } from 'firebase-admin/firestore';
import { buildMessage, EMPTY_MESSAGE_CONTENT } from '@domain/messages/message';
import type { CallableHandler } from '../common/callable';
import { assertCanPost, loadReadableConversation } from '../conversations/conversationStore';
import { getMessageReference, loadUndeletedMessage } from './messageAccess';

export const createForwardedMessage: CallableHandler<'createForwardedMessage'> = async (
  { targetConversationId, targetMessageId, ...sourceKey },
  context,
) => {
  const { firestore, caller } = context;
  const targetKey = { ...sourceKey, conversationId: targetConversationId, messageId: targetMessageId };
  const [targetConversation] = await Promise.all([
    loadReadableConversation(context, targetKey),
    loadReadableConversation(context, sourceKey),
  ]);
  assertCanPost(targetConversation, caller.userId);
  const source = await loadUndeletedMessage(firestore, sourceKey);

  const targetReference = getMessageReference(firestore, targetKey);
  await firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(targetReference)).exists) return;
    // The quote and the mentions belong to the source conversation.
    const content = { ...EMPTY_MESSAGE_CONTENT, text: source.text };
    const outgoing = { ...targetKey, id: targetMessageId, parentId: null, authorId: caller.userId, content };
    transaction.create(targetReference, {
      ...buildMessage(outgoing, FieldValue.serverTimestamp()),
      forwardedAuthorId: source.forwardedAuthorId ?? source.authorId,
    });
  });
};
