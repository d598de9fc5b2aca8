// ─── reactions ──────────────────────────────────────────────────────────────
// A message's reactions as a list, and their limits.

import { difference, sortBy, sumBy } from 'es-toolkit';
import type { Message } from '../messages/message';

const MAX_DISTINCT_EMOJI_COUNT = 30;
/** Keeps a message far below Firestore's document size limit. */
const MAX_REACTION_COUNT = 10_000;

export interface Reaction {
  emoji: string;
  /** In the order of reacting. */
  userIds: string[];
}

/** Sorted by emoji, since Firestore does not preserve the order of map keys. */
export function listReactions(reactions: Message['reactions'], hiddenUserIds: readonly string[] = []): Reaction[] {
  const entries = Object.entries(reactions).map(([emoji, userIds]) => ({
    emoji,
    userIds: difference(userIds, hiddenUserIds),
  }));
  return sortBy(
    entries.filter(({ userIds }) => userIds.length > 0),
    ['emoji'],
  );
}

export function hasReacted(reactions: Message['reactions'], emoji: string, userId: string): boolean {
  return reactions[emoji]?.includes(userId) ?? false;
}

export function canAddReaction(reactions: Message['reactions'], emoji: string): boolean {
  const reactionList = listReactions(reactions);
  return (
    sumBy(reactionList, ({ userIds }) => userIds.length) < MAX_REACTION_COUNT &&
    (reactionList.length < MAX_DISTINCT_EMOJI_COUNT || reactionList.some((reaction) => reaction.emoji === emoji))
  );
}
