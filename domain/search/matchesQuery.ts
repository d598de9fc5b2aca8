// ─── matchesQuery ────────────────────────────────────────────────────────────
// The query language: words or parts of words in any order, quoted phrases of whole words, and excluded words.
// Its patterns apply to a token text.

import { escapeRegExp } from 'es-toolkit';
import { buildTokenText, foldSearchText, isUnspacedToken, JOINER, splitSearchTokens } from './tokens';
import { listWordForms } from './wordForms';

/** Phone keyboards and input methods type these in place of U+0022. */
const QUOTATION_MARK_PATTERN = /[“”„«»＂「」]/g;
const CLAUSE_PATTERN = /((?<=^|\s)-(?=["\p{L}\p{N}]))?(?:"[^"]*("?)|[^\s",;，、]+)/gu;
/** In code points. A word of 2 matches at either end of another, and a word of 1 only itself. */
export const MIN_INFIX_LENGTH = 3;
const WORD_START = '(?<=[ -])';
const WORD_END = '(?=[ -])';

/** `whole` means that every word of the query is a whole word of the text. */
export type MatchKind = 'whole' | 'partial';

export interface QueryWord {
  /** Without hyphens and apostrophes. */
  text: string;
  /** The parts between hyphens and apostrophes. */
  parts: string[];
  /** The spellings that match as a whole word, including `text`. */
  wholeForms: string[];
  /** The subset of those spellings that also matches inside a word. */
  infixForms: string[];
}

/** Words that must be adjacent: a quoted phrase, or the parts of a word with punctuation such as `example.com`. */
interface QueryClause {
  words: QueryWord[];
  isExcluded: boolean;
  wholePattern: RegExp;
  /** Also matches every match of `wholePattern`. */
  pattern: RegExp;
}

export function normalizeQuotationMarks(query: string): string {
  return query.replace(QUOTATION_MARK_PATTERN, '"');
}

function buildQueryWord(token: string, isQuoted: boolean): QueryWord {
  const parts = token.split(JOINER);
  const text = parts.join('');
  const wholeForms = isQuoted ? [text] : listWordForms(text);
  const infixForms = wholeForms.filter(
    (form) => form === text || (form.length > MIN_INFIX_LENGTH && form.startsWith(text.slice(0, MIN_INFIX_LENGTH))),
  );
  return { text, parts, wholeForms, infixForms };
}

/** The pattern source of `text` with an optional hyphen between any two characters. */
function allowJoiners(text: string): string {
  return [...text].map(escapeRegExp).join('-?');
}

/** A whole word is one part of a compound, or all of it. */
function getWholeSource({ text, wholeForms }: QueryWord): string {
  if (isUnspacedToken(text)) return escapeRegExp(text);
  const partSource = wholeForms.map(escapeRegExp).join('|');
  return `(?:(?<= )(?:${wholeForms.map(allowJoiners).join('|')})(?= )|${WORD_START}(?:${partSource})${WORD_END})`;
}

function getPartialSource(word: QueryWord, isQuoted: boolean): string {
  const { text, parts, infixForms } = word;
  const wholeSource = getWholeSource(word);
  const { length } = [...text];
  if (isUnspacedToken(text) || length < (isQuoted ? MIN_INFIX_LENGTH : 2)) return wholeSource;
  if (length < MIN_INFIX_LENGTH)
    return `(?:${wholeSource}|${WORD_START}${escapeRegExp(text)}|${escapeRegExp(text)}${WORD_END})`;
  const infixSource = [parts.map(allowJoiners).join('[ -]?'), ...infixForms.slice(1).map(allowJoiners)].join('|');
  return isQuoted ? `${WORD_START}(?:${infixSource})${WORD_END}` : `(?:${wholeSource}|${infixSource})`;
}

/** A phrase without its closing quotation mark is incomplete input, so its last word can be incomplete. */
export function parseQuery(query: string): QueryClause[] {
  return [...normalizeQuotationMarks(query).matchAll(CLAUSE_PATTERN)].flatMap(([text, minusSign, closingMark]) => {
    const isQuoted = Boolean(closingMark);
    const words = splitSearchTokens(foldSearchText(text)).map((token) => buildQueryWord(token, isQuoted));
    if (words.length === 0) return [];
    return {
      words,
      isExcluded: minusSign !== undefined,
      wholePattern: new RegExp(words.map(getWholeSource).join('[ -]')),
      pattern: new RegExp(words.map((word) => getPartialSource(word, isQuoted)).join('[ -]')),
    };
  });
}

/**
 * The returned function yields null for a text that does not match. A blank `query` matches every text, so that filters
 * work alone. One of punctuation only matches none.
 */
export function createQueryMatcher(query: string): (tokenText: string) => MatchKind | null {
  const clauses = parseQuery(query);
  if (clauses.length === 0) return () => (query.trim() === '' ? 'whole' : null);
  return (tokenText) => {
    const isMatch = clauses.every(({ isExcluded, pattern, wholePattern }) =>
      isExcluded ? !wholePattern.test(tokenText) : pattern.test(tokenText),
    );
    if (!isMatch) return null;
    return clauses.every(({ isExcluded, wholePattern }) => isExcluded || wholePattern.test(tokenText))
      ? 'whole'
      : 'partial';
  };
}

/** `query` without its quotation marks and excluded words. */
export function getRequiredText(query: string): string {
  return [...normalizeQuotationMarks(query).matchAll(CLAUSE_PATTERN)]
    .flatMap(([text, minusSign]) => (minusSign === undefined ? text.replaceAll('"', '') : []))
    .join(' ');
}

export function matchesQuery(text: string, query: string): boolean {
  return createQueryMatcher(query)(buildTokenText(text)) !== null;
}
