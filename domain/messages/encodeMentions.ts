// ─── encodeMentions ──────────────────────────────────────────────────────────
// Turns each typed `@name` into its token. Names may contain spaces and punctuation, so the longest known name takes
// precedence.

import { isSubset, union, uniq } from 'es-toolkit';
import { MAX_DISPLAY_NAME_LENGTH } from '../auth/user';
import {
  BROADCAST_MENTION_IDS,
  createGroupToken,
  createMentionToken,
  isGroupId,
  isMentionEnd,
  isMentionStart,
  locateMentions,
  type LocatedMention,
  type MentionTarget,
  type StoredText,
} from './mentions';
import { parseMessageText } from './parseMessageText';
import { filterProseRanges, replaceRanges } from './proseReplacements';

function normalizeName(name: string): string {
  return name.normalize('NFKC').toLowerCase().replaceAll('’', "'").replaceAll('\\', '');
}

function groupIdsByName(targets: readonly MentionTarget[], wordCount?: number): [string, string[]][] {
  const idsByName = new Map<string, string[]>();
  for (const { userId, displayName } of targets) {
    const name = normalizeName(displayName).split(' ', wordCount).join(' ');
    idsByName.set(name, [...(idsByName.get(name) ?? []), userId]);
  }
  return [...idsByName];
}

/** Matches of one name share their `userIds` array. */
function findTypedNames(text: string, targets: readonly MentionTarget[]): LocatedMention[] {
  // A first name matches when only one target has it. Later entries overwrite earlier ones, so a full name takes
  // precedence.
  const idsByName = new Map([
    ...groupIdsByName(targets, 1).filter(([, userIds]) => userIds.length === 1),
    ...groupIdsByName(targets),
  ]);
  for (const mentionId of BROADCAST_MENTION_IDS) idsByName.delete(mentionId.slice(1));
  const matches: LocatedMention[] = [];
  for (const { index: startIndex } of text.matchAll(/@/g)) {
    if (startIndex < (matches.at(-1)?.endIndex ?? 0) || !isMentionStart(text, startIndex)) continue;
    const nameIndex = startIndex + 1;
    for (let endIndex = Math.min(text.length, nameIndex + MAX_DISPLAY_NAME_LENGTH); endIndex > nameIndex; endIndex--) {
      const userIds = idsByName.get(normalizeName(text.slice(nameIndex, endIndex)));
      const isInToken = text[startIndex - 1] === '<' && /[,|>]/.test(text.charAt(endIndex));
      if (!userIds || isInToken || text[endIndex - 1] === '\\' || !isMentionEnd(text, endIndex)) continue;
      matches.push({ startIndex, endIndex, userIds });
      break;
    }
  }
  return matches;
}

/** Returns the ids of each mention in `storedText`, in reading order. */
function listMentionedIdGroups(storedText: string, targets: readonly MentionTarget[]): string[][] {
  const mentionIds = new Set([...BROADCAST_MENTION_IDS, ...targets.map(({ userId }) => userId)]);
  const mentionsBySpan = locateMentions(parseMessageText(storedText), (id) => mentionIds.has(id));
  return [...mentionsBySpan.values()].flat().map(({ userIds }) => userIds);
}

/**
 * Between equal names, the mentions of `previousText` (the stored text before an edit) and then `pickedIds` decide: the
 * latest of them, one per occurrence. Without either, the token names every user with that name.
 */
export function encodeMentions(
  typedText: string,
  targets: readonly MentionTarget[],
  pickedIds: readonly string[] = [],
  previousText = '',
): StoredText {
  if (!typedText.includes('@')) return { text: typedText, mentions: [] };
  const names = filterProseRanges(typedText, findTypedNames(typedText, targets));
  const choices = [...listMentionedIdGroups(previousText, targets), ...uniq(pickedIds).map((userId) => [userId])];
  const selectIds = (name: LocatedMention): string[] => {
    const occurrences = names.filter(({ userIds }) => userIds === name.userIds);
    const selections = choices.filter((userIds) => isSubset(name.userIds, userIds)).slice(-occurrences.length);
    return selections[occurrences.indexOf(name)] ?? selections[0] ?? name.userIds;
  };
  const createToken = (userIds: string[]): string => {
    const group = userIds.length === 1 && targets.find(({ userId }) => userId === userIds[0] && isGroupId(userId));
    return group ? createGroupToken(group) : createMentionToken(...userIds);
  };
  const text = replaceRanges(typedText, names, (name) => createToken(selectIds(name)));
  return { text, mentions: union(listMentionedIdGroups(text, targets).flat(), names.flatMap(selectIds)) };
}
