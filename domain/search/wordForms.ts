// ─── wordForms ───────────────────────────────────────────────────────────────
// The English singular and plural of a word, which a search treats as equal.

import { uniq } from 'es-toolkit';
import pluralize from 'pluralize';

const ENGLISH_WORD_PATTERN = /^[a-z]{3,}$/;
/** `pluralize` would also inflect these, or treat their final s as a plural suffix. */
const UNINFLECTED_WORDS = new Set('are has have his its them these they those was were yes'.split(' '));

function getSingular(word: string): string {
  return ENGLISH_WORD_PATTERN.test(word) && !UNINFLECTED_WORDS.has(word) ? pluralize.singular(word) : word;
}

/** Equal for all of `listWordForms(word)`. It omits the endings that `pluralize` cannot determine, as in "caches". */
export function getWordStem(word: string): string {
  return getSingular(word).replace(/(?<=[a-z]{2})(?:ie|e|y)$/, '');
}

/** Starts with `word`, which must be folded. */
export function listWordForms(word: string): string[] {
  const singular = getSingular(word);
  const stem = getWordStem(word);
  const candidates = [word, singular, pluralize.plural(singular), `${word}s`, word.replace(/s$/, '')];
  return uniq(candidates).filter((form) => getWordStem(form) === stem);
}
