// ─── mentionSuggestions ──────────────────────────────────────────────────────
// Autocomplete for mentions: the name being typed at the caret, who matches it, and the text after a pick.

import { sortBy } from 'es-toolkit';
import { MAX_DISPLAY_NAME_LENGTH } from '../auth/user';
import { foldText } from '../common/text';
import { isMentionStart, type MentionTarget } from './mentions';

export interface MentionQuery {
  atIndex: number;
  /** The text between the `@` and the caret. */
  namePrefix: string;
}

export function findMentionQuery(text: string, caretIndex: number): MentionQuery | null {
  const precedingText = text.slice(0, caretIndex);
  const atIndex = precedingText.lastIndexOf('@');
  if (atIndex < 0 || !isMentionStart(text, atIndex)) return null;
  const namePrefix = precedingText.slice(atIndex + 1);
  const isInCode = precedingText.split('`').length % 2 === 0;
  const isInUrl = /:\/\/\S*$/.test(text.slice(0, atIndex));
  return isInCode || isInUrl || namePrefix.length > MAX_DISPLAY_NAME_LENGTH ? null : { atIndex, namePrefix };
}

/** Keeps the targets with a word that starts with `namePrefix`. Whole names come first; other ties keep their order. */
export function filterMentionTargets<Target extends MentionTarget>(targets: Target[], namePrefix: string): Target[] {
  const foldWords = (name: string): string => ` ${foldText(name).replace(/[-._]/g, ' ')}`;
  const prefix = foldWords(namePrefix);
  const matches = targets
    .map((target) => ({ target, words: foldWords(target.displayName) }))
    .filter(({ words }) => words.includes(prefix));
  return sortBy(matches, [({ words }) => words !== prefix]).map(({ target }) => target);
}

/** Replaces the query by the complete name and a space, and returns the caret index after them. */
export function insertMention(
  text: string,
  { atIndex, namePrefix }: MentionQuery,
  displayName: string,
): { text: string; caretIndex: number } {
  const precedingText = `${text.slice(0, atIndex)}@${displayName} `;
  const followingText = text.slice(atIndex + 1 + namePrefix.length).replace(/^ /, '');
  return { text: precedingText + followingText, caretIndex: precedingText.length };
}
