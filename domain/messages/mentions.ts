// ─── mentions ────────────────────────────────────────────────────────────────
// The stored form of a mention: the token `<@userId>`, which readers replace by the person's current name.
// A user group's token is `<@groupId|handle>`.

import { compact, takeWhile, uniq } from 'es-toolkit';
import { WORD_CHARACTER } from '../common/text';
import { CHANNEL_TOKEN_PATTERN, formatChannelTokens } from './channelReferences';
import type { MessageContent } from './message';
import { listProseSpans, type TextBlock, type TextSpan } from './textBlocks';

/** Represents `@channel` in a message's `mentions`. It is not a valid user id. */
export const CHANNEL_MENTION_ID = '@channel';
/** Notifies the conversation's members who are online. */
export const HERE_MENTION_ID = '@here';
/** Each is also its typed and stored form. */
export const BROADCAST_MENTION_IDS = [CHANNEL_MENTION_ID, HERE_MENTION_ID];
export const GROUP_ID_PREFIX = 'group-';
export const MAX_MENTION_COUNT = 50;
/** The limit of a text with mentions in firestore.rules. A token can be longer than the name that was typed. */
export const MAX_STORED_TEXT_LENGTH = 8000;
/** From this many members, `@channel` requires confirmation. */
export const LARGE_CHANNEL_MEMBER_COUNT = 10;

export type StoredText = Pick<MessageContent, 'text' | 'mentions'>;

export interface MentionTarget {
  userId: string;
  displayName: string;
}

export interface LocatedMention {
  startIndex: number;
  endIndex: number;
  /** Several ids if the name is ambiguous. */
  userIds: string[];
}

/** Returns undefined or '' for an id that no member has. */
export type NameLookup = (userId: string) => string | undefined;

/** A token is a mention only if the id is a member's. Any other token is plain text. */
const TOKEN_PATTERN = /<@([a-z\d][\w-]{0,127}(?:,[a-z\d][\w-]{0,127})*)>/gi;
const GROUP_TOKEN_PATTERN = new RegExp(`<@(${GROUP_ID_PREFIX}[\\w-]{1,100})\\|([\\w-]{1,40})>`, 'gi');
export const MENTION_PATTERN = new RegExp(
  [TOKEN_PATTERN.source, GROUP_TOKEN_PATTERN.source, ...BROADCAST_MENTION_IDS].join('|'),
  'gi',
);
const ANY_TOKEN_SOURCE = [TOKEN_PATTERN, GROUP_TOKEN_PATTERN, CHANNEL_TOKEN_PATTERN]
  .map(({ source }) => source)
  .join('|');
const TYPICAL_NAME_LENGTH = 10;
const ADDRESS_PREFIX_PATTERN = new RegExp(`(?:${WORD_CHARACTER}|@)$`, 'u');
const NAME_CONTINUATION_PATTERN = new RegExp(`^[-._@]?${WORD_CHARACTER}`, 'u');

export function createMentionToken(...userIds: string[]): string {
  return `<@${userIds.join(',')}>`;
}

/** The ids of each token that names several people. */
export function listAmbiguousIdGroups(text: string): string[][] {
  return Array.from(text.matchAll(TOKEN_PATTERN), ([, idList = '']) => idList.split(',')).filter(
    ({ length }) => length > 1,
  );
}

export function createGroupToken({ userId, displayName }: MentionTarget): string {
  return `<@${userId}|${displayName}>`;
}

export function isGroupId(mentionId: string): boolean {
  return mentionId.startsWith(GROUP_ID_PREFIX);
}

export function isBroadcastMention(mentionId: string): boolean {
  return BROADCAST_MENTION_IDS.includes(mentionId);
}

/** The groups of the tokens in `text`, each with its stored handle. */
export function listTokenGroups(text: string): MentionTarget[] {
  return Array.from(text.matchAll(GROUP_TOKEN_PATTERN), ([, userId = '', displayName = '']) => ({
    userId,
    displayName,
  }));
}

/** The length that counts towards a message's limit: as in firestore.rules, a token is one character. */
export function measureStoredText(text: string): number {
  return text.replace(new RegExp(ANY_TOKEN_SOURCE, 'giu'), '@').length;
}

/** The ids whose names `formatMentions` needs for `text`. Unlike `mentions`, a forwarded copy has them too. */
export function listTokenUserIds(text: string): string[] {
  return uniq(Array.from(text.matchAll(TOKEN_PATTERN), ([, idList = '']) => idList.split(',')).flat());
}

/** Replaces each token of a stored text or preview by `@name` or `#name`. */
export function formatMentions(text: string, getName: NameLookup): string {
  return text.includes('<') ? formatMentionTokens(formatChannelTokens(text), getName) : text;
}

/** Like `formatMentions`, but leaves the tokens of channels. */
export function formatMentionTokens(text: string, getName: NameLookup): string {
  return text.replace(GROUP_TOKEN_PATTERN, '@$2').replace(TOKEN_PATTERN, (token, idList: string) => {
    const names = uniq(compact(idList.split(',').map((userId) => getName(userId))));
    return names.length === 0 ? token : names.map((name) => `@${name}`).join(' ');
  });
}

/** Like `truncateText`, but never cuts a token, and counts each as a name of typical length. */
export function truncateStoredText(text: string, maxLength: number): string {
  let length = 0;
  const units = text.match(new RegExp(`${ANY_TOKEN_SOURCE}|[^]`, 'giu')) ?? [];
  return takeWhile(units, (unit) => (length += /^<[@#]/.test(unit) ? TYPICAL_NAME_LENGTH : 1) <= maxLength).join('');
}

/** Whether the `@` at `atIndex` can begin a mention, as opposed to occurring inside a word or an address. */
export function isMentionStart(text: string, atIndex: number): boolean {
  return !ADDRESS_PREFIX_PATTERN.test(text.slice(Math.max(0, atIndex - 2), atIndex));
}

export function isMentionEnd(text: string, endIndex: number): boolean {
  return !NAME_CONTINUATION_PATTERN.test(text.slice(endIndex, endIndex + 3));
}

/** Finds the tokens, `@channel` and `@here` in a stored text, and keeps the ids that `isMentionable` accepts. */
export function locateMentions(
  blocks: TextBlock[],
  isMentionable: (mentionId: string) => boolean,
): Map<TextSpan, LocatedMention[]> {
  const findMentions = ({ text }: TextSpan): LocatedMention[] =>
    [...text.matchAll(MENTION_PATTERN)].flatMap(({ 0: source, 1: userIdList, 2: groupId, index: startIndex }) => {
      const idList = userIdList ?? groupId;
      const endIndex = startIndex + source.length;
      if (idList === undefined && !(isMentionStart(text, startIndex) && isMentionEnd(text, endIndex))) return [];
      const userIds = (idList?.split(',') ?? [source.toLowerCase()]).filter(isMentionable);
      return userIds.length === 0 ? [] : { startIndex, endIndex, userIds };
    });
  return new Map(listProseSpans(blocks).map((span) => [span, findMentions(span)]));
}
