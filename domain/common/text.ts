// ─── text ────────────────────────────────────────────────────────────────────
// Unicode-aware string operations.

/** Pattern source for Thai, kana, Han and Hangul, which attach words and particles without a space. */
export const UNSPACED_CHARACTER = '[\\u0e00-\\u0e7f\\u3040-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af]';
/** Pattern source for a letter or digit of any other script. It needs the `u` flag. */
export const WORD_CHARACTER = `(?!${UNSPACED_CHARACTER})[\\p{L}\\p{M}\\p{N}]`;

/** Like `trim`, but keeps the indentation of the first line. */
export function trimBlankLines(text: string): string {
  return text.replace(/^\s*\n/, '').trimEnd();
}

/** Keeps the first `maxLength` code points. */
export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

/** Removes letter case and accents, for comparison. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Whether `name` contains every word of a typed filter, ignoring case, accents and a leading `#` or `@`. */
export function matchesNameFilter(name: string, filter: string): boolean {
  const foldedName = foldText(name);
  return foldText(filter)
    .replace(/^\s*[#@]/, '')
    .split(/\s+/)
    .every((word) => foldedName.includes(word));
}
