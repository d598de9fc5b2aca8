// ─── extractMentionIds ───────────────────────────────────────────────────────
// The ids that a message's text mentions: computed by the author's app, and checked again by the server.

import { intersection } from 'es-toolkit';
import { encodeMentions } from './encodeMentions';
import type { MentionTarget, StoredText } from './mentions';

/** Returns the distinct ids that a typed or stored `text` names, in reading order, `CHANNEL_MENTION_ID` included. */
export function extractMentionIds(
  text: string,
  members: readonly MentionTarget[],
  pickedIds: readonly string[] = [],
): string[] {
  return encodeMentions(text, members, pickedIds).mentions;
}

/**
 * Keeps those of `mentions` that `text` names, `CHANNEL_MENTION_ID` included. A client writes `mentions`, so the
 * server trusts only this result. `members` needs to contain only the members whose ids are in `mentions`.
 */
export function filterNamedMentionIds({ text, mentions }: StoredText, members: readonly MentionTarget[]): string[] {
  return intersection(extractMentionIds(text, members), mentions);
}
