// ─── searchTerms ─────────────────────────────────────────────────────────────
// The terms that an entry is indexed by: each word's stem, its trigrams, and its first and last bigram.
// A text that matches a query has every term of that query for its kind of match.

import { compact, intersection, memoize, partition, range, uniq, unzip } from 'es-toolkit';
import QuickLRU from 'quick-lru';
import { truncateText } from '@domain/common/text';
import { MIN_INFIX_LENGTH, parseQuery, type MatchKind, type QueryWord } from '@domain/search/matchesQuery';
import { foldSearchText, isUnspacedToken, JOINER, splitSearchTokens } from '@domain/search/tokens';
import { getWordStem } from '@domain/search/wordForms';

/** A term is a field name, which Firestore limits to 1,500 bytes. */
const MAX_STEM_LENGTH = 24;
/** Each term is one filter of a Firestore query. `matchesQuery` checks the remainder of a longer search. */
const MAX_QUERY_TERM_COUNT = 5;
const MAX_CACHED_WORD_COUNT = 5000;

function listSubstrings(word: string, length: number): string[] {
  const characters = [...word];
  return range(Math.max(0, characters.length - length + 1)).map((index) =>
    characters.slice(index, index + length).join(''),
  );
}

function getStemTerm(word: string): string {
  return `=${truncateText(getWordStem(word), MAX_STEM_LENGTH)}`;
}

function buildWordTerms(word: string): string[] {
  const bigrams = listSubstrings(word, 2);
  if (isUnspacedToken(word)) return [...word, ...bigrams];
  return compact([getStemTerm(word), bigrams[0], bigrams.at(-1), ...listSubstrings(word, MIN_INFIX_LENGTH)]);
}

/** An import indexes the same words repeatedly. */
const listWordTerms = memoize(buildWordTerms, {
  cache: new QuickLRU<string, string[]>({ maxSize: MAX_CACHED_WORD_COUNT }),
});

export function listIndexTerms(text: string): string[] {
  const words = splitSearchTokens(foldSearchText(text)).flatMap((token) =>
    token.includes(JOINER) ? [token.replaceAll(JOINER, ''), ...token.split(JOINER)] : token,
  );
  return uniq(uniq(words).flatMap(listWordTerms));
}

function hasOnlyWholeMatches({ text }: QueryWord): boolean {
  return isUnspacedToken(text) || [...text].length === 1;
}

function listWholeTerms({ text }: QueryWord): string[] {
  if (!isUnspacedToken(text)) return [getStemTerm(text)];
  return [...text].length === 1 ? [text] : listSubstrings(text, 2);
}

/**
 * The terms that all of `forms` share. Overlapping trigrams select nearly the same entries, so they are ordered last.
 */
function listSharedTerms({ text, parts }: QueryWord, forms: string[]): string[] {
  const trigrams = parts.flatMap((part) => listSubstrings(part, MIN_INFIX_LENGTH));
  const spreadTrigrams = partition(trigrams, (trigram) => trigrams.indexOf(trigram) % MIN_INFIX_LENGTH === 0).flat();
  return forms
    .map(listWordTerms)
    .reduce(
      (sharedTerms, terms) => intersection(sharedTerms, terms),
      [...text].length < MIN_INFIX_LENGTH ? [text] : spreadTrigrams,
    );
}

/**
 * Null if no text can match `query` as `matchKind`. Terms are taken from the words round-robin, the longest word first.
 */
export function listQueryTerms(query: string, matchKind: MatchKind): string[] | null {
  const clauses = parseQuery(query);
  const words = clauses
    .flatMap((clause) => (clause.isExcluded ? [] : clause.words))
    .sort((left, right) => right.text.length - left.text.length);
  if (clauses.length === 0 && query !== '') return null;
  if (matchKind === 'partial' && words.every(hasOnlyWholeMatches)) return null;
  const termLists = words.map((word) =>
    matchKind === 'whole' || hasOnlyWholeMatches(word)
      ? listWholeTerms(word)
      : // In a partial match of several words, any one of them can be whole.
        listSharedTerms(word, words.length === 1 ? word.infixForms : word.wholeForms),
  );
  return uniq(compact(unzip(termLists).flat())).slice(0, MAX_QUERY_TERM_COUNT);
}
