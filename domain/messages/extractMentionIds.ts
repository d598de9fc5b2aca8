// ─── extractMentionIds ───────────────────────────────────────────────────────
// Who a message's text mentions: computed by the author's app, and checked again by the server.

import { intersection, uniq } from 'es-toolkit';
import { buildMentionIndex, findMentions, type MentionTarget } from './mentions';
import type { MessageContent } from './message';
import { parseMessageText } from './parseMessageText';
import { listSpans } from './textBlocks';

/**
 * Returns the distinct ids that `text` names, in reading order, with `CHANNEL_MENTION_ID` for `@channel`.
 * Between equal names, the latest of `pickedIds` decide, one per occurrence. Without a pick, all of them are returned.
 */
export function extractMentionIds(
  text: string,
  members: readonly MentionTarget[],
  pickedIds: readonly string[] = [],
): string[] {
  if (!text.includes('@')) return [];
  const index = buildMentionIndex(members);
  const occurrences = listSpans(parseMessageText(text))
    .flatMap((span) => findMentions(span, index))
    .map(({ candidateIds }) => candidateIds);
  const mentionIds = uniq(occurrences).flatMap((candidateIds) => {
    const occurrenceCount = occurrences.filter((ids) => ids === candidateIds).length;
    const selectedIds = intersection(uniq(pickedIds), candidateIds).slice(-occurrenceCount);
    return selectedIds.length > 0 ? selectedIds : candidateIds;
  });
  return uniq(mentionIds);
}

/**
 * Keeps those of `mentions` that `text` names, `CHANNEL_MENTION_ID` included. A client writes `mentions`, so the
 * server trusts only this result. `members` needs to contain only the members whose ids are in `mentions`.
 */
export function filterNamedMentionIds(
  { text, mentions }: Pick<MessageContent, 'text' | 'mentions'>,
  members: readonly MentionTarget[],
): string[] {
  return intersection(extractMentionIds(text, members), mentions);
}
