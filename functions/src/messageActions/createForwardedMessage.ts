// ─── createForwardedMessage ─────────────────────────────────────────────────
// Copies a message into a conversation. A function writes the copy, so that its attribution cannot be forged.

import { MINUTE_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import { EMPTY_MESSAGE_CONTENT } from '@domain/messages/message';
import { getMessagePolicy } from '@domain/messages/messageKinds';
import type { CallableHandler } from '../common/callable';
import { consumeRateLimit, type RateLimit } from '../common/rateLimit';
import { loadReadableConversation } from '../conversations/conversationStore';
import { copyAttachments } from '../media/attachmentCopies';
import { loadUndeletedMessage } from '../messages/messageStore';
import { postMessage } from '../messages/messageWrites';

const FORWARD_RATE_LIMIT: RateLimit = {
  name: 'createForwardedMessage',
  maxAttemptCount: 100,
  windowMs: 10 * MINUTE_MS,
};

export const createForwardedMessage: CallableHandler<'createForwardedMessage'> = async (
  { targetConversationId, targetMessageId, ...sourceKey },
  context,
) => {
  const { firestore, caller } = context;
  const targetKey = { ...sourceKey, conversationId: targetConversationId, messageId: targetMessageId };
  await Promise.all([
    loadReadableConversation(context, sourceKey),
    consumeRateLimit(context, FORWARD_RATE_LIMIT, caller.userId),
  ]);
  const source = await loadUndeletedMessage(firestore, sourceKey);
  if (!getMessagePolicy(source).isForwardable)
    throw new DomainError('invalid-request', `messageId ${source.id} of kind ${source.kind} is not forwardable`);

  const forwardedAuthorId = source.kind === 'forward' ? source.forwardedAuthorId : source.authorId;
  await postMessage(context, { ...targetKey, parentId: null }, async (transaction) => {
    const files = await copyAttachments(context, transaction, source.attachmentIds, {
      ...targetKey,
      uploaderId: caller.userId,
    });
    // The quote and the mentions belong to the source conversation.
    const content = { ...EMPTY_MESSAGE_CONTENT, ...files, text: source.text };
    return { kindFields: { kind: 'forward', forwardedAuthorId }, origin: 'user', content };
  });
};
