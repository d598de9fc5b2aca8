// ─── nameIndex ───────────────────────────────────────────────────────────────
// The keys by which people and channels are found by name. A query reads one key; the caller filters the rest.

import { maxBy, range, uniq } from 'es-toolkit';
import { truncateText } from '../common/text';
import { isUnspacedToken, tokenizeText } from './tokens';

const MAX_KEY_LENGTH = 10;
const MAX_UNSPACED_KEY_LENGTH = 2;
/** Every indexed document has this key. */
export const EMPTY_FILTER_KEY = '';

export interface MemberNameIndex {
  nameKeys: string[];
  sortName: string;
}

function getTokenKey(token: string): string {
  return truncateText(token, isUnspacedToken(token) ? MAX_UNSPACED_KEY_LENGTH : MAX_KEY_LENGTH);
}

function listTokenKeys(token: string): string[] {
  const characters = Array.from(token);
  const startIndexes = isUnspacedToken(token) ? range(characters.length) : [0];
  return startIndexes.flatMap((startIndex) =>
    range(startIndex, characters.length).map((endIndex) =>
      getTokenKey(characters.slice(startIndex, endIndex + 1).join('')),
    ),
  );
}

/** An email's domain is not indexed, since a whole company shares it. */
function removeEmailDomain(text: string): string {
  return text.replace(/(\S)@\S*/g, '$1');
}

export function buildNameKeys(name: string): string[] {
  return uniq([EMPTY_FILTER_KEY, ...tokenizeText(name).flatMap(listTokenKeys)]);
}

/** A key of every name in which each word of `filter` starts a word. Null for a filter of punctuation only. */
export function getFilterKey(filter: string): string | null {
  const longestToken = maxBy(tokenizeText(removeEmailDomain(filter)), ({ length }) => length);
  if (longestToken !== undefined) return getTokenKey(longestToken);
  return /^\s*[#@]?\s*$/.test(filter) ? EMPTY_FILTER_KEY : null;
}

/** The key of the members whose name starts with the same word as `text`, which is the text after an `@`. */
export function getFirstWordKey(text: string): string {
  const [token = ''] = tokenizeText(text);
  return `=${isUnspacedToken(token) ? truncateText(token, 1) : token}`;
}

export function getSortName(displayName: string): string {
  return tokenizeText(displayName).join(' ');
}

export function buildMemberNameIndex({ displayName, email }: { displayName: string; email: string }): MemberNameIndex {
  return {
    nameKeys: [...buildNameKeys(`${displayName} ${removeEmailDomain(email)}`), getFirstWordKey(displayName)],
    sortName: getSortName(displayName),
  };
}
