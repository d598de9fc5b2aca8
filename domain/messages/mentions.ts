// ─── mentions ────────────────────────────────────────────────────────────────
// Finds `@name` in a span of text. Names may contain spaces and punctuation, so the longest known name wins.

import { MAX_DISPLAY_NAME_LENGTH } from '../auth/user';
import { listSpans, type TextBlock, type TextSpan } from './textBlocks';

/** Stands for `@channel` in a message's `mentions`. It is not a valid user id. */
export const CHANNEL_MENTION_ID = '@channel';
export const CHANNEL_MENTION_NAME = 'channel';
export const MAX_MENTION_COUNT = 50;
/** From this many members, `@channel` asks for confirmation. */
export const LARGE_CHANNEL_MEMBER_COUNT = 10;

export interface MentionTarget {
  userId: string;
  displayName: string;
}

/** Maps a normalized name to the ids of everyone who has it. */
export type MentionIndex = ReadonlyMap<string, string[]>;

export interface MentionMatch {
  /** The index of the `@`. */
  startIndex: number;
  endIndex: number;
  /** The index's own entry, so matches of one name share one array. */
  candidateIds: string[];
}

export interface LocatedMention extends MentionMatch {
  userId: string;
}

/** Thai, kana, Han and Hangul, which attach words and particles to a name without a space. */
const UNSPACED_SCRIPT = '[\\u0e00-\\u0e7f\\u3040-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af]';
const WORD_CHARACTER = `(?!${UNSPACED_SCRIPT})[\\p{L}\\p{M}\\p{N}]`;
const ADDRESS_PREFIX_PATTERN = new RegExp(`(?:${WORD_CHARACTER}|@)$`, 'u');
const NAME_CONTINUATION_PATTERN = new RegExp(`^[-._@]?${WORD_CHARACTER}`, 'u');

function normalizeName(name: string): string {
  return name.normalize('NFKC').toLowerCase().replaceAll('’', "'");
}

function groupIdsByName(targets: readonly MentionTarget[], wordCount?: number): [string, string[]][] {
  const index = new Map<string, string[]>();
  for (const { userId, displayName } of targets) {
    const name = normalizeName(displayName).split(' ', wordCount).join(' ');
    index.set(name, [...(index.get(name) ?? []), userId]);
  }
  return [...index];
}

/** A first name is included when only one target has it. Later entries win, so a whole name outranks it. */
export function buildMentionIndex(targets: readonly MentionTarget[]): MentionIndex {
  return new Map([
    ...groupIdsByName(targets, 1).filter(([, userIds]) => userIds.length === 1),
    ...groupIdsByName(targets),
    [CHANNEL_MENTION_NAME, [CHANNEL_MENTION_ID]],
  ]);
}

/** Whether the `@` at `atIndex` can begin a mention, as opposed to standing inside a word or an address. */
export function isMentionStart(text: string, atIndex: number): boolean {
  return !ADDRESS_PREFIX_PATTERN.test(text.slice(Math.max(0, atIndex - 2), atIndex));
}

function matchMention(text: string, startIndex: number, index: MentionIndex): MentionMatch | null {
  if (!isMentionStart(text, startIndex)) return null;
  const nameIndex = startIndex + 1;
  for (let endIndex = Math.min(text.length, nameIndex + MAX_DISPLAY_NAME_LENGTH); endIndex > nameIndex; endIndex--) {
    const candidateIds = index.get(normalizeName(text.slice(nameIndex, endIndex)));
    if (candidateIds && !NAME_CONTINUATION_PATTERN.test(text.slice(endIndex, endIndex + 3)))
      return { startIndex, endIndex, candidateIds };
  }
  return null;
}

/** Code and links contain no mentions. */
export function findMentions({ text, marks, url }: TextSpan, index: MentionIndex): MentionMatch[] {
  if (url !== null || marks.includes('code')) return [];
  const matches: MentionMatch[] = [];
  let atIndex = text.indexOf('@');
  while (atIndex >= 0) {
    const match = matchMention(text, atIndex, index);
    if (match) matches.push(match);
    atIndex = text.indexOf('@', match?.endIndex ?? atIndex + 1);
  }
  return matches;
}

/** Finds where a sent message names its `mentionIds`. The nth occurrence of a shared name is the nth such person. */
export function locateMentions(
  blocks: TextBlock[],
  mentionIds: string[],
  targetsById: ReadonlyMap<string, MentionTarget>,
): Map<TextSpan, LocatedMention[]> {
  if (mentionIds.length === 0) return new Map();
  const index = buildMentionIndex(mentionIds.flatMap((userId) => targetsById.get(userId) ?? []));
  const locatedIds = new Set<string>();
  const locateMention = (match: MentionMatch): LocatedMention[] => {
    const userId = match.candidateIds.find((id) => !locatedIds.has(id)) ?? match.candidateIds[0];
    if (userId === undefined || !mentionIds.includes(userId)) return [];
    locatedIds.add(userId);
    return [{ ...match, userId }];
  };
  return new Map(listSpans(blocks).map((span) => [span, findMentions(span, index).flatMap(locateMention)]));
}
