// ─── messageCounter ──────────────────────────────────────────────────────────
// Limits the rate at which a member sends and edits messages. The rules accept either only in a batch that increments
// the member's counter for that message, and accept a reset of the counter once per window. No device clock is used.

import type { CollectionPath } from '../common/documents';
import type { ErrorCode } from '../common/errors';
import { getMembersPath } from '../workspaces/workspace';
import { isBroadcastMention } from './mentions';
import type { MessageKey } from './message';

/** firestore.rules restates these limits, and tests/rules/messages.rates.test.ts keeps them equal. */
export const MAX_MESSAGES_PER_WINDOW = 300;
export const MAX_CHANNEL_MENTIONS_PER_WINDOW = 20;
export const RATE_WINDOW_MINUTES = 10;

export const MESSAGE_COUNTER_ID = 'current';

export interface MessageCounter {
  id: string;
  /** The conversation's id, a colon, and the id of the message that was counted last. */
  messageKey: string;
  hasChannelMention: boolean;
  countedAt: number;
  messageCount: number;
  channelMentionCount: number;
  /** Absent before the first reset. */
  resetAt?: number;
}

export function getMessageCountersPath(workspaceId: string, userId: string): CollectionPath<MessageCounter> {
  return `${getMembersPath(workspaceId)}/${userId}/messageCounters`;
}

/** The merge that counts one write of a message. The last two parameters are an SDK's `FieldValue` sentinels. */
export function buildCounterChanges<Sentinel>(
  { conversationId, messageId }: Omit<MessageKey, 'workspaceId'>,
  mentions: string[],
  serverTime: Sentinel,
  increment: (amount: number) => Sentinel,
): Pick<MessageCounter, 'messageKey' | 'hasChannelMention'> &
  Record<'countedAt' | 'messageCount' | 'channelMentionCount', Sentinel> {
  const hasChannelMention = mentions.some(isBroadcastMention);
  return {
    messageKey: `${conversationId}:${messageId}`,
    hasChannelMention,
    countedAt: serverTime,
    messageCount: increment(1),
    channelMentionCount: increment(Number(hasChannelMention)),
  };
}

/** The limit that prevents `counter` from counting a message with `mentions`, or null. */
export function getRateLimitError(counter: MessageCounter, mentions: string[]): ErrorCode | null {
  if (counter.messageCount >= MAX_MESSAGES_PER_WINDOW) return 'message-rate-limit';
  const isMentionLimit = counter.channelMentionCount >= MAX_CHANNEL_MENTIONS_PER_WINDOW;
  return isMentionLimit && mentions.some(isBroadcastMention) ? 'channel-mention-rate-limit' : null;
}
