// ─── createReminder ──────────────────────────────────────────────────────────
// Sets a reminder that has its own text, as a saved message in the caller's DM with themselves.

import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import { EMPTY_MESSAGE_CONTENT } from '@domain/messages/message';
import { getSavedMessageId, getSavedMessagesPath } from '@domain/saved/savedMessage';
import type { CallableHandler } from '../common/callable';
import { getCollection } from '../common/collections';
import { consumeRateLimit, type RateLimit } from '../common/rateLimit';
import { openDirectConversation } from '../conversations/directConversations';
import { postMessage } from '../messages/messageWrites';

const REMINDER_RATE_LIMIT: RateLimit = { name: 'createReminder', maxAttemptCount: 100, windowMs: 10 * MINUTE_MS };

export const createReminder: CallableHandler<'createReminder'> = async ({ workspaceId, text, remindAt }, context) => {
  const { firestore, clock } = context;
  const { userId } = context.caller;
  const savedAt = clock.getTime();
  if (remindAt <= savedAt) throw new DomainError('time-in-past');
  await consumeRateLimit(context, REMINDER_RATE_LIMIT, userId);
  const { conversationId } = await openDirectConversation({ workspaceId, userIds: [userId] }, context);
  const key = { workspaceId, conversationId, messageId: randomUUID() };
  await postMessage(context, { ...key, parentId: null }, (transaction) => {
    const id = getSavedMessageId(conversationId, key.messageId);
    const reference = getCollection(firestore, getSavedMessagesPath(workspaceId, userId)).doc(id);
    transaction.create(reference, { ...key, id, userId, savedAt, remindAt });
    return { kindFields: { kind: 'text' }, origin: 'user', content: { ...EMPTY_MESSAGE_CONTENT, text } };
  });
};
