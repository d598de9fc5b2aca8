// ─── mentionSuggestions ──────────────────────────────────────────────────────
// Autocomplete: the mention, channel, emoji or command being typed at the caret, and the text after a pick.

import { sortBy } from 'es-toolkit';
import { MAX_DISPLAY_NAME_LENGTH } from '../auth/user';
import { foldText } from '../common/text';
import { isMentionStart, type MentionTarget } from './mentions';

const QUERY_PATTERNS = [
  { type: 'command', pattern: /^\/([\w-]*)$/ },
  // Two characters, so that an emoticon such as `:D` opens no list.
  { type: 'emoji', pattern: /(?:^|[\s(]):([\w+][\w+-]+)$/ },
  // `#12` is a number.
  { type: 'channel', pattern: /(?:^|[\s(])#(?!\d+$)([\p{L}\p{M}\p{N}._-]*)$/u },
] as const;

export interface SuggestionQuery {
  type: 'mention' | (typeof QUERY_PATTERNS)[number]['type'];
  /** The index of the `@`, `#`, `:` or `/`. */
  startIndex: number;
  /** The text between that character and the caret. */
  namePrefix: string;
}

export function findSuggestionQuery(text: string, caretIndex: number): SuggestionQuery | null {
  const precedingText = text.slice(0, caretIndex);
  if (precedingText.split('`').length % 2 === 0) return null;
  for (const { type, pattern } of QUERY_PATTERNS) {
    const namePrefix = pattern.exec(precedingText)?.[1];
    if (namePrefix !== undefined) return { type, namePrefix, startIndex: precedingText.length - namePrefix.length - 1 };
  }
  const startIndex = precedingText.lastIndexOf('@');
  if (startIndex < 0 || !isMentionStart(text, startIndex)) return null;
  const namePrefix = precedingText.slice(startIndex + 1);
  const isInUrl = /:\/\/\S*$/.test(text.slice(0, startIndex));
  return isInUrl || namePrefix.length > MAX_DISPLAY_NAME_LENGTH ? null : { type: 'mention', startIndex, namePrefix };
}

/** Keeps the targets with a word that starts with `namePrefix`. Whole names come first; other ties keep their order. */
export function filterMentionTargets<Target extends Pick<MentionTarget, 'displayName'>>(
  targets: Target[],
  namePrefix: string,
): Target[] {
  const foldWords = (name: string): string => ` ${foldText(name).replace(/[-._]/g, ' ')}`;
  const prefix = foldWords(namePrefix);
  const matches = targets
    .map((target) => ({ target, words: foldWords(target.displayName) }))
    .filter(({ words }) => words.includes(prefix));
  return sortBy(matches, [({ words }) => words !== prefix]).map(({ target }) => target);
}

/** Replaces the query by `insertedText` and a space, and returns the caret index after them. */
export function insertSuggestion(
  text: string,
  { startIndex, namePrefix }: SuggestionQuery,
  insertedText: string,
): { text: string; caretIndex: number } {
  const precedingText = `${text.slice(0, startIndex)}${insertedText} `;
  const followingText = text.slice(startIndex + 1 + namePrefix.length).replace(/^ /, '');
  return { text: precedingText + followingText, caretIndex: precedingText.length };
}
