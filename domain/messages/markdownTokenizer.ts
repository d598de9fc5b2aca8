// ─── markdownTokenizer ───────────────────────────────────────────────────────
// markdown-it's inline parser, restricted so that paths, globs, formulas and emoticons keep their characters.

import MarkdownIt, { type StateInline } from 'markdown-it';
import { UNSPACED_CHARACTER, WORD_CHARACTER } from '../common/text';
import { isOpenableUrl } from './linkUrls';

/** The number of characters on each side of a delimiter run that decide whether it opens or closes a mark. */
const CONTEXT_LENGTH = 200;

const DELIMITER_RUN_PATTERN = /^(?:\*{1,3}|_|~~)$/;
const WORD_START_PATTERN = /(?:^|[\s(["']|(?![!-~])[\p{P}\p{So}\ufe0f\p{Cf}])[*_~]*$/u;
const WORD_END_PATTERN = new RegExp(
  `^[*_~.,:;!?)\\]"']*(?:$|\\s|(?![!-~])[\\p{P}\\p{So}\\p{Cf}]|${UNSPACED_CHARACTER}|\\]\\()|^[-']\\p{L}`,
  'u',
);
const ITALIC_START_PATTERN = /^(?:[\p{Lu}\p{Ll}\p{Lo}\p{N}\p{So}\p{Sc}\p{Ps}\p{Pi}"'`#@¿¡…]|<[@#]|[*_~]+[\p{L}\p{N}])/u;
const ITALIC_END_PATTERN = /[\p{L}\p{M}\p{N}\p{So}\p{Sc}](?:[*_~`.,:;!?)\]>"'%+#]|(?![!-~])\p{P}| [!?:»])*$/u;
const WORD_JOINER_PATTERN = /\p{L}[-:']$|\*\*\/$/u;
const GLOB_REMAINDER_PATTERN = /^\/(?:\*|\S*?(?:\/\*|\*\.))/;
const OPEN_URL_PATTERN = /:\/\/[!-~]*$/;
const WORD_CHARACTER_PATTERN = new RegExp(WORD_CHARACTER, 'u');
const CODE_SPAN_PATTERN = /^(`+)(?!`)(.*?[^`])\1(?!`)/s;
const ESCAPED_PAIR_PATTERN = /^((?:\\([*_~`]))(?:\\?\2)*)(?![\s.\\*_~`])(.*?[^\s\\])((?:\\?\2)+)/;
const ESCAPED_LINK_PATTERN = /^\\\[[^\]\n]*\]\((?:https?|mailto):/;

function canOpenMark(run: string, precedingText: string, followingText: string): boolean {
  if (OPEN_URL_PATTERN.test(precedingText)) return false;
  const isWordStart = WORD_START_PATTERN.test(precedingText);
  if (run.length === 1) return isWordStart && ITALIC_START_PATTERN.test(followingText);
  if (/^(?:$|[\s,;)])/.test(followingText) || GLOB_REMAINDER_PATTERN.test(followingText)) return false;
  if (isWordStart || WORD_JOINER_PATTERN.test(precedingText)) return true;
  // Many scripts attach words to each other. There, `~~` at the end of a phrase is punctuation, not strikethrough.
  return (
    /(?![a-z])[\p{L}\p{M}]$/iu.test(precedingText) && (run !== '~~' || /^[^~\s]+~~[\p{L}。，]/u.test(followingText))
  );
}

/** Whether a delimiter is one of several between letters, as in `长*宽*高`. */
function isInProduct(precedingText: string, followingText: string): boolean {
  return (
    /^\p{L}+\*\p{L}/u.test(followingText) || (/^\p{L}/u.test(followingText) && /\p{L}\*\p{L}+$/u.test(precedingText))
  );
}

function canCloseMark(run: string, precedingText: string, followingText: string): boolean {
  const openUrl = OPEN_URL_PATTERN.exec(precedingText)?.[0];
  if (openUrl?.includes(run) && run !== '_') return false;
  if (run.length === 1)
    return (
      ITALIC_END_PATTERN.test(precedingText) &&
      WORD_END_PATTERN.test(followingText) &&
      !isInProduct(precedingText, followingText)
    );
  const isGlob = openUrl === undefined && /(?:^|\s)(?:[^\s*~]|\*+(?=\/))*\/$/.test(precedingText);
  const isPower = /[\w)]$/.test(precedingText) && /^\d/.test(followingText);
  return /[^\s(]$/.test(precedingText) && !isGlob && !isPower;
}

function consumeText(state: StateInline, isLookahead: boolean, text: string, sourceLength = text.length): true {
  if (!isLookahead) state.pending += text;
  state.pos += sourceLength;
  return true;
}

/** Maps the index of an escaped closing run to its length. */
const escapedClosersByState = new WeakMap<StateInline, Map<number, number>>();

/** Drops a backslash only where the text would be formatted without it. */
function readBackslash(state: StateInline, isLookahead: boolean): boolean {
  const { src, pos, posMax } = state;
  if (src[pos] !== '\\') return false;
  const source = src.slice(pos, posMax);
  const closers = escapedClosersByState.get(state) ?? new Map<number, number>();
  let runLength = closers.get(pos) ?? (ESCAPED_LINK_PATTERN.test(source) ? 2 : 0);
  const isWordStart = WORD_START_PATTERN.test(src.slice(Math.max(0, pos - CONTEXT_LENGTH), pos));
  const [pair, opener = '', , , closer = ''] =
    (runLength === 0 && isWordStart && ESCAPED_PAIR_PATTERN.exec(source)) || [];
  if (pair !== undefined && WORD_END_PATTERN.test(source.slice(pair.length))) {
    const escapeIndex = pair.indexOf('\\', pair.length - closer.length);
    if (escapeIndex > 0) escapedClosersByState.set(state, closers.set(pos + escapeIndex, pair.length - escapeIndex));
    runLength = opener.length;
  }
  if (runLength > 0) return consumeText(state, isLookahead, source.slice(0, runLength).replaceAll('\\', ''), runLength);
  return consumeText(state, isLookahead, /^\\[*_~]*/.exec(source)?.[0] ?? '\\');
}

/** Unlike CommonMark, keeps line breaks and spaces, and treats a backtick inside a word as an apostrophe. */
function readCodeSpan(state: StateInline, isLookahead: boolean): boolean {
  const { src, pos, posMax } = state;
  if (src[pos] !== '`') return false;
  const source = src.slice(pos, posMax);
  const [codeSpan, , code = ''] = CODE_SPAN_PATTERN.exec(source) ?? [];
  if (codeSpan === undefined || code.trim() === '' || WORD_CHARACTER_PATTERN.test(src.charAt(pos - 1)))
    return consumeText(state, isLookahead, /^`+/.exec(source)?.[0] ?? '`');
  if (!isLookahead) state.push('code_inline', 'code', 0).content = code.replace(/^ (.*`.*) $/s, '$1');
  state.pos += codeSpan.length;
  return true;
}

export const markdownTokenizer = new MarkdownIt('zero')
  .enable(['backticks', 'emphasis', 'escape', 'link', 'strikethrough'])
  .disable('normalize');

markdownTokenizer.validateLink = isOpenableUrl;
markdownTokenizer.normalizeLink = (url: string): string => url;
markdownTokenizer.inline.ruler.at('escape', readBackslash);
markdownTokenizer.inline.ruler.at('backticks', readCodeSpan);

markdownTokenizer.inline.State = class extends markdownTokenizer.inline.State {
  override scanDelims(startIndex: number): ReturnType<StateInline['scanDelims']> {
    let endIndex = startIndex;
    while (endIndex < this.posMax && this.src[endIndex] === this.src[startIndex]) endIndex++;
    const run = this.src.slice(startIndex, endIndex);
    const precedingText = this.src.slice(Math.max(0, startIndex - CONTEXT_LENGTH), startIndex);
    const followingText = this.src.slice(endIndex, endIndex + CONTEXT_LENGTH);
    const isDelimiter = DELIMITER_RUN_PATTERN.test(run);
    return {
      can_open: isDelimiter && canOpenMark(run, precedingText, followingText),
      can_close: isDelimiter && canCloseMark(run, precedingText, followingText),
      length: run.length,
    };
  }
};
