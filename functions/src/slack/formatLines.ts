// ─── formatLines ─────────────────────────────────────────────────────────────
// Writes lines as message text. The parser's rules depend on context, so each result is parsed again, and text that
// would gain formatting is escaped more strictly.

import { isEqual, sumBy, uniq } from 'es-toolkit';
import { parseMessageText } from '@domain/messages/parseMessageText';
import { parseSpans } from '@domain/messages/parseSpans';
import { listSpans, type TextMark, type TextSpan } from '@domain/messages/textBlocks';
import { getLineText, type MarkupLine, type MarkupSpan } from './markupLines';

/** Invisible. It separates characters that would otherwise be syntax, where a backslash would be shown. */
const WORD_JOINER = '\u2060';
/** The outermost first. The parser is strictest about what follows `_`. */
const DELIMITERS: [TextMark, string][] = [
  ['bold', '**'],
  ['strikethrough', '~~'],
  ['italic', '_'],
  // formatCode chooses the fence.
  ['code', ''],
];
const SYNTAX_PATTERN = /[*_~`[\\]/;
/** From the first letter, digit or emoji to the last. */
const WORDS_PATTERN = /[\p{L}\p{N}\p{So}](?:.*[\p{L}\p{M}\p{N}\p{So}\p{Emoji_Modifier}])?/u;
const BARE_URL_PATTERN = /^https?:\/\/[\w.:-]+\w(?:[/?#][\w./?#&=%+:@-]*[a-z\d/=])?\/?$/i;

type TextEscaper = (text: string) => string;

const keepText: TextEscaper = (text) => text;
const escapeWithBackslashes: TextEscaper = (text) =>
  text
    .replace(/(?<![\p{L}\p{N}\\])(\*{1,3}|_|~~|`)([^\s*_~`](?:[^*_~`]{0,200}[^\s*_~`])?)\1/gu, '\\$1$2\\$1')
    .replace(/\[(?=[^[\]]*\]\((?:https?|mailto):)/g, '\\[');
const escapeWithJoiners: TextEscaper = (text) => text.replace(/[*_~\\]|\](?=\()/g, `$&${WORD_JOINER}`);
/** Nothing escapes a backtick inside punctuation, so a modifier letter of the same shape replaces it. */
const escapeStrictly: TextEscaper = (text) => escapeWithJoiners(text).replaceAll('`', '\u02cb');

function formatCode(code: string): string {
  const fence = '`'.repeat(Math.max(0, ...(code.match(/`+/g) ?? []).map(({ length }) => length)) + 1);
  return code.includes('`') ? `${fence} ${code} ${fence}` : fence + code + fence;
}

function formatSpan(span: MarkupSpan, escapeText: TextEscaper, isDelimited: boolean): string {
  const { marks, url, mentionId } = span;
  const content = span.text.trim();
  if (content === '') return span.text;
  const literal = mentionId ? content : content.replaceAll('<@', `<${WORD_JOINER}@`);
  let text = marks.includes('code') ? formatCode(content) : mentionId ? content : escapeText(literal);
  if (url === content && isDelimited && BARE_URL_PATTERN.test(url) && !marks.includes('code')) text = url;
  else if (url !== null)
    text = `[${text}](${url.replace(/[\s()<>\\`]/g, (symbol) => (/[()]/.test(symbol) ? `%${symbol.charCodeAt(0).toString(16)}` : encodeURIComponent(symbol)))})`;
  return span.text.replace(content, () => text);
}

/**
 * Neighbors with the same mark share one pair of delimiters, which excludes the whitespace at its ends. `separator` is
 * inserted between a delimiter and the text outside it, unless that is whitespace.
 */
function applyMarks(spans: MarkupSpan[], delimiters: typeof DELIMITERS, separator: string): string {
  const [[mark, delimiter] = [], ...innerDelimiters] = delimiters;
  if (mark === undefined) return getLineText({ spans });
  const runs: MarkupSpan[][] = [];
  for (const span of spans) {
    const run = runs.at(-1);
    if (run?.[0]?.marks.includes(mark) === span.marks.includes(mark)) run.push(span);
    else runs.push([span]);
  }
  return runs
    .map((run) => {
      const text = applyMarks(run, innerDelimiters, separator);
      const content = text.trim();
      if (content === '' || !run[0]?.marks.includes(mark)) return text;
      return text.replace(content, () => `${delimiter}${content}${delimiter}`);
    })
    .reduce((left, right) => (/\S{2}/.test(left.slice(-1) + right.charAt(0)) ? left + separator : left) + right, '');
}

function isDelimited(spans: MarkupSpan[], index: number): boolean {
  const { text = '' } = spans[index] ?? {};
  return (
    [spans[index - 1]?.text.at(-1) ?? ' ', text.charAt(0)].some((character) => character.trim() === '') &&
    [spans[index + 1]?.text.charAt(0) ?? ' ', text.at(-1) ?? ''].some((character) => character.trim() === '')
  );
}

/** Each visible character with its marks. */
function listStyledCharacters(spans: TextSpan[]): string[] {
  return spans.flatMap(({ text, marks }) => {
    const style = [...marks].sort().join();
    const visibleText = text.replace(/[\s\u2060]/g, '').replaceAll('\u02cb', '`');
    return Array.from(visibleText, (character) => character + style);
  });
}

function flattenLink({ text, url, mentionId }: MarkupSpan): MarkupSpan {
  return { text: url === null || url === text ? text : `${text} (${url})`, marks: [], url: null, mentionId };
}

function removeEmphasis(span: MarkupSpan): MarkupSpan {
  return { ...span, marks: span.marks.filter((mark) => mark === 'code') };
}

/** The parser reads no emphasis around punctuation alone, and no italics that start or end with most of it. */
function removeEdgeEmphasis(span: MarkupSpan): MarkupSpan[] {
  const { text, marks, url, mentionId } = span;
  if (marks.length === 0 || marks.includes('code') || url !== null || mentionId || text.startsWith('<#')) return [span];
  const { 0: words = '', index = 0 } = WORDS_PATTERN.exec(text) ?? {};
  return [
    { ...span, text: text.slice(0, index), marks: [] },
    { ...span, text: words },
    { ...span, text: text.slice(index + words.length), marks: [] },
  ].filter((part) => part.text !== '');
}

/** From the exact content to the one that is certain to read back unchanged. */
const SPAN_SIMPLIFIERS: ((span: MarkupSpan) => MarkupSpan | MarkupSpan[])[] = [
  (span) => span,
  removeEdgeEmphasis,
  removeEmphasis,
  (span) => ({ ...span, marks: [] }),
  flattenLink,
];

/** Returns the first text that reads back unchanged. A word joiner makes a delimiter count inside a word. */
function formatSpans(spans: MarkupSpan[], escapers: TextEscaper[]): string {
  let text = '';
  for (const simplifySpan of SPAN_SIMPLIFIERS) {
    const variant = spans.flatMap(simplifySpan);
    for (const escapeText of escapers) {
      const formattedSpans = variant.map((span, index) => ({
        ...span,
        text: formatSpan(span, escapeText, isDelimited(variant, index)),
      }));
      for (text of uniq(['', WORD_JOINER].map((separator) => applyMarks(formattedSpans, DELIMITERS, separator)))) {
        if (!SYNTAX_PATTERN.test(text)) return text;
        if (isEqual(listStyledCharacters(parseSpans(text)), listStyledCharacters(variant))) return text;
      }
    }
  }
  return text;
}

function formatLine(line: MarkupLine, escapers: TextEscaper[]): string {
  const { prefix, spans, isCodeBlock } = line;
  if (isCodeBlock) {
    const code = getLineText(line).replace(/`(?=``)/g, `\`${WORD_JOINER}`);
    // Without a language, the parser would treat a first line such as `sh` as the language.
    const openingFence = /^\s*[\w#+-]+\s*\n/.test(code) ? '```text' : '```';
    return [openingFence, ...code.split('\n'), '```'].map((codeLine) => prefix + codeLine).join('\n');
  }
  const text = formatSpans(spans, escapers)
    .replace(/^(?=\d{1,9}(?:\)|\\\.) |\\[->] )/, WORD_JOINER)
    .replace(/^(?=[->] +\S)/, '\\')
    .replace(/^(\d{1,9})(?=\. +\S)/, '$1\\');
  // A quote or list marker counts only directly before its text.
  return prefix === '' ? text : prefix + text.replace(/^\s+(?=\S)/, (indentation) => WORD_JOINER + indentation);
}

function countMarkedCharacters(spans: TextSpan[]): number {
  return sumBy(spans, ({ text, marks }) => text.replace(/[\s\u2060]/g, '').length * marks.length);
}

/** Returns the text of each line. A delimiter on one line can pair with one on another, so all are checked together. */
export function formatLines(lines: MarkupLine[]): string[] {
  const escapers = [keepText, escapeWithBackslashes, escapeWithJoiners, escapeStrictly];
  const texts = lines.map((line) => formatLine(line, escapers));
  const proseLines = lines.filter(({ isCodeBlock }) => !isCodeBlock);
  if (lines.length === 1 || !proseLines.some((line) => SYNTAX_PATTERN.test(getLineText(line)))) return texts;
  const expectedCount = countMarkedCharacters(proseLines.flatMap(({ spans }) => spans));
  const hasFence = proseLines.some((line) => getLineText(line).includes('```'));
  return !hasFence && countMarkedCharacters(listSpans(parseMessageText(texts.join('\n')))) <= expectedCount
    ? texts
    : lines.map((line) => formatLine(line, [escapeStrictly]));
}
