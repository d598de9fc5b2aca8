// ─── matchesQuery ────────────────────────────────────────────────────────────
// The query language: word prefixes in any order, and quoted phrases of whole words.

import { isUnspacedToken, joinTokens, tokenizeText } from './tokens';

/** Phone keyboards and input methods type these in place of U+0022. */
const QUOTATION_MARK_PATTERN = /[“”„«»＂「」]/g;
const CLAUSE_PATTERN = /"[^"]*("?)|[^\s",;，、]+/g;

/** Tokens that must be adjacent: a quoted phrase, or the parts of a word with punctuation such as `example.com`. */
interface QueryClause {
  tokens: string[];
  /** What a matching token text contains. A space at either end requires a word boundary there. */
  substring: string;
}

/** A phrase without its closing quotation mark is still being typed, so its last word is a prefix. */
export function parseQuery(query: string): QueryClause[] {
  return [...query.replace(QUOTATION_MARK_PATTERN, '"').matchAll(CLAUSE_PATTERN)].flatMap(([text, closingMark]) => {
    const tokens = tokenizeText(text);
    const [firstToken] = tokens;
    const lastToken = tokens.at(-1);
    if (firstToken === undefined || lastToken === undefined) return [];
    const prefix = isUnspacedToken(firstToken) ? '' : ' ';
    const suffix = closingMark && !isUnspacedToken(lastToken) ? ' ' : '';
    return { tokens, substring: prefix + tokens.join(' ') + suffix };
  });
}

/** A blank `query` matches every text, so that filters work alone. One of punctuation only matches none. */
export function createQueryMatcher(query: string): (tokenText: string) => boolean {
  const clauses = parseQuery(query);
  if (clauses.length === 0) return () => query.trim() === '';
  return (tokenText) => clauses.every(({ substring }) => tokenText.includes(substring));
}

export function matchesQuery(text: string, query: string): boolean {
  return createQueryMatcher(query)(joinTokens(tokenizeText(text)));
}
