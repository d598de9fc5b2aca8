// ─── buildExcerpt ────────────────────────────────────────────────────────────
// Locates a query's matches in the original text, whose offsets differ from those of its folded form.

import { compact, sortBy } from 'es-toolkit';
import { parseQuery } from './matchesQuery';
import { foldSearchText, joinTokens, normalizeJoiners, splitSearchTokens } from './tokens';

/** In code points. The first match must fit into the first lines of a narrow row. */
const MAX_LEADING_CONTEXT_LENGTH = 44;
const TRUNCATED_CONTEXT_LENGTH = 30;
/** A character with its combining marks, including the voicing marks of half-width kana. */
const CHARACTER_PATTERN = /.[\p{M}\uff9e\uff9f]*/gu;

interface TextRange {
  start: number;
  end: number;
}

interface ExcerptSegment {
  text: string;
  isMatch: boolean;
}

/** `sourceRanges` has the range in `text` of each code unit of `tokenText`, and null for each space. */
function mapTokenText(text: string): { tokenText: string; sourceRanges: (TextRange | null)[] } {
  let foldedText = '';
  const foldedRanges: TextRange[] = [];
  for (const { 0: character, index } of text.matchAll(CHARACTER_PATTERN)) {
    foldedText += normalizeJoiners(foldSearchText(character));
    while (foldedRanges.length < foldedText.length) foldedRanges.push({ start: index, end: index + character.length });
  }
  const tokens = splitSearchTokens(foldedText);
  let tokenEnd = 0;
  const sourceRanges = tokens.flatMap((token) => {
    const tokenStart = foldedText.indexOf(token, tokenEnd);
    tokenEnd = tokenStart + token.length;
    return [null, ...foldedRanges.slice(tokenStart, tokenEnd)];
  });
  return { tokenText: joinTokens(tokens), sourceRanges };
}

function findMatchRanges(text: string, query: string): TextRange[] {
  const { tokenText, sourceRanges } = mapTokenText(text);
  const matchRanges: TextRange[] = [];
  for (const { pattern } of parseQuery(query).filter(({ isExcluded }) => !isExcluded)) {
    for (const { 0: match, index } of tokenText.matchAll(new RegExp(pattern, 'g'))) {
      const [firstRange, ...otherRanges] = compact(sourceRanges.slice(index, index + match.length));
      if (firstRange) matchRanges.push({ start: firstRange.start, end: (otherRanges.at(-1) ?? firstRange).end });
    }
  }
  return sortBy(matchRanges, ['start']);
}

function truncateLeadingContext(text: string): string {
  const characters = Array.from(text);
  if (characters.length <= MAX_LEADING_CONTEXT_LENGTH) return text;
  const context = characters.slice(-TRUNCATED_CONTEXT_LENGTH).join('');
  return `…${context.replace(/^\S* (?=\S)/, '')}`;
}

/** Returns `text` as one line that starts shortly before the first match of `query`. */
export function buildExcerpt(text: string, query: string): ExcerptSegment[] {
  const line = text.normalize('NFC').replace(/\s+/g, ' ').trim();
  const segments: ExcerptSegment[] = [];
  let offset = 0;
  for (const { start, end } of findMatchRanges(line, query)) {
    const context = line.slice(offset, start);
    segments.push(
      { text: offset === 0 ? truncateLeadingContext(context) : context, isMatch: false },
      { text: line.slice(Math.max(offset, start), end), isMatch: true },
    );
    offset = Math.max(offset, end);
  }
  return [...segments, { text: line.slice(offset), isMatch: false }].filter((segment) => segment.text !== '');
}
