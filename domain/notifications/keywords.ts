// ─── keywords ───────────────────────────────────────────────────────────────
// Matches a member's keywords against a message: whole words, ignoring case and accents.

import { isUnspacedToken, joinTokens, tokenizeText } from '../search/tokens';

/** Returns one pattern per word or phrase of a list that commas, semicolons or line breaks separate. */
export function parseKeywords(keywords: string): string[] {
  return keywords
    .split(/[,;\n，、،]/)
    .map(tokenizeText)
    .filter((tokens) => tokens.length > 0)
    .map((tokens) =>
      joinTokens(tokens).slice(
        isUnspacedToken(tokens[0] ?? '') ? 1 : 0,
        isUnspacedToken(tokens.at(-1) ?? '') ? -1 : undefined,
      ),
    );
}

/** The returned function takes a result of `parseKeywords`. */
export function createKeywordMatcher(text: string): (patterns: string[]) => boolean {
  const tokenText = joinTokens(tokenizeText(text));
  return (patterns) => patterns.some((pattern) => tokenText.includes(pattern));
}
