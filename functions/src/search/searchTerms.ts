// ─── searchTerms ─────────────────────────────────────────────────────────────
// The terms that an entry is indexed by. A text that matches a query has every term of that query.

import { uniq, windowed } from 'es-toolkit';
import { truncateText } from '@domain/common/text';
import { parseQuery } from '@domain/search/matchesQuery';
import { isUnspacedToken, tokenizeText } from '@domain/search/tokens';

const MAX_PREFIX_LENGTH = 12;
/** Each term is one filter of a Firestore query. `matchesQuery` checks the remainder of a longer search. */
const MAX_QUERY_TERM_COUNT = 4;

function listBigrams(token: string): string[] {
  return windowed([...token], 2).map((characters) => characters.join(''));
}

function listPrefixes(token: string): string[] {
  const characters = [...token].slice(0, MAX_PREFIX_LENGTH);
  return characters.map((_character, index) => characters.slice(0, index + 1).join(''));
}

export function listIndexTerms(text: string): string[] {
  return uniq(
    tokenizeText(text).flatMap((token) =>
      isUnspacedToken(token) ? [...token, ...listBigrams(token)] : listPrefixes(token),
    ),
  );
}

/** Keeps the longest terms, which are the most selective. */
export function listQueryTerms(query: string): string[] {
  const terms = parseQuery(query)
    .flatMap(({ tokens }) => tokens)
    .flatMap((token) =>
      isUnspacedToken(token) && [...token].length > 1 ? listBigrams(token) : truncateText(token, MAX_PREFIX_LENGTH),
    );
  return uniq(terms)
    .sort((left, right) => right.length - left.length)
    .slice(0, MAX_QUERY_TERM_COUNT);
}
