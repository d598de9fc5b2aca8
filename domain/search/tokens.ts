// ─── tokens ──────────────────────────────────────────────────────────────────
// Splits text into the normalized tokens that the index, the matcher and the highlighter share.

import { compact, deburr, trim } from 'es-toolkit';
import { foldText } from '../common/text';

const NON_ASCII_PATTERN = /[\u0080-\uffff]+/g;
/** Invisible characters, and the optional vowel marks of Hebrew and Arabic. */
const IGNORED_PATTERN = /\p{Cf}|\p{Variation_Selector}|[\u0591-\u05bd]|[\u05bf-\u05c7]|[\u064b-\u065f]|\u0640|\u0670/gu;
const WORD_PATTERN = /[\p{L}\p{N}\p{M}]+|\p{Extended_Pictographic}|\p{Regional_Indicator}{2}/gu;
/** Separates the parts of a compound in a token text. */
export const JOINER = '-';
const JOINER_PATTERN = /['`‘’\u02bc\u2010\u2011]/g;
const COMPOUND_PATTERN =
  /[\p{L}\p{N}\p{M}]+(?:-[\p{L}\p{N}\p{M}]+)*(?:\+\+|#(?![\p{L}\p{N}]))?|\p{Extended_Pictographic}|\p{Regional_Indicator}{2}/gu;
/** Korean has spaces, but joins the parts of a compound. U+30FC is the long vowel mark of kana. */
const UNSPACED_RUN_PATTERN =
  /([\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\u30fc\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]+)/u;

/** Extends `foldText` to letters without a decomposition (ø, ł, ß), and recomposes kana and Hangul. */
export function foldSearchText(text: string): string {
  return text
    .replace(NON_ASCII_PATTERN, (run) =>
      deburr(foldText(run)).replace(IGNORED_PATTERN, '').replace(/ς/g, 'σ').normalize('NFC'),
    )
    .toLowerCase();
}

/** Whether `token` is a run of a script without spaces, in which a match can start and end anywhere. */
export function isUnspacedToken(token: string): boolean {
  return UNSPACED_RUN_PATTERN.test(token);
}

/** Returns the words, emoji and unspaced runs of `foldedText`, in order. */
function splitTokens(foldedText: string, wordPattern: RegExp): string[] {
  const words: string[] = foldedText.match(wordPattern) ?? [];
  return UNSPACED_RUN_PATTERN.test(foldedText)
    ? words.flatMap((word) => compact(word.split(UNSPACED_RUN_PATTERN)))
    : words;
}

export function tokenizeText(text: string): string[] {
  return splitTokens(foldSearchText(text), WORD_PATTERN);
}

/** Unlike `tokenizeText`, it keeps `c++` and `c#`, and keeps `stand-up` and `don't` as one token each, with hyphens. */
export function splitSearchTokens(foldedText: string): string[] {
  return splitTokens(normalizeJoiners(foldedText), COMPOUND_PATTERN)
    .map((token) => trim(token, JOINER))
    .filter((token) => token !== '');
}

/** Replaces each hyphen and apostrophe by JOINER, which keeps all offsets. */
export function normalizeJoiners(foldedText: string): string {
  return foldedText.replace(JOINER_PATTERN, JOINER);
}

export function buildTokenText(text: string): string {
  return joinTokens(splitSearchTokens(foldSearchText(text)));
}

/** Builds a token text, in which every token has one space on each side. */
export function joinTokens(tokens: string[]): string {
  return ` ${tokens.join(' ')} `;
}
