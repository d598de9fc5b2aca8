// ─── shortcodes ──────────────────────────────────────────────────────────────
// Finds `:name:` in a text. A colon that is adjacent to a word, as in `12:30:45` or `a::b::c`, starts none.

import { WORD_CHARACTER } from '../common/text';

const SHORTCODE_SOURCE = ':([\\w+-]{1,100}(?:::skin-tone-[2-6])?):';
const SHORTCODE_PATTERN = new RegExp(SHORTCODE_SOURCE, 'g');
const RUN_PATTERN = new RegExp(
  `(?<!${WORD_CHARACTER}|[:[\\\\/=])(?:${SHORTCODE_SOURCE})+(?!${WORD_CHARACTER}|:)`,
  'gu',
);

interface Shortcode {
  startIndex: number;
  endIndex: number;
  /** In lower case. */
  name: string;
}

export function findShortcodes(text: string): Shortcode[] {
  if (!text.includes(':')) return [];
  return [...text.matchAll(RUN_PATTERN)].flatMap(({ 0: run, index: runIndex }) =>
    Array.from(run.matchAll(SHORTCODE_PATTERN), ({ 0: source, 1: name = '', index }) => ({
      startIndex: runIndex + index,
      endIndex: runIndex + index + source.length,
      name: name.toLowerCase(),
    })),
  );
}
