// ─── formatLines ─────────────────────────────────────────────────────────────
// Writes lines as message text. The parser's rules depend on context, so each result is parsed again, and text that
// would gain formatting is escaped more strictly.

import { isEqual, sumBy } from 'es-toolkit';
import { parseMessageText } from '@domain/messages/parseMessageText';
import { parseSpans } from '@domain/messages/parseSpans';
import { listSpans, type TextMark, type TextSpan } from '@domain/messages/textBlocks';
import { getLineText, type MarkupLine, type MarkupSpan } from './markupLines';

/** Invisible. It separates characters that would otherwise be syntax, where a backslash would be shown. */
const WORD_JOINER = '\u2060';
const DELIMITERS: [TextMark, string][] = [
  ['italic', '_'],
  ['bold', '**'],
  ['strikethrough', '~~'],
];
const SYNTAX_PATTERN = /[*_~`[\\]/;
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

/** Neighbors with the same mark share one pair of delimiters, which excludes the whitespace at its ends. */
function applyMarks(spans: MarkupSpan[], delimiters: typeof DELIMITERS): string {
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
      const text = applyMarks(run, innerDelimiters);
      const content = text.trim();
      if (content === '' || !run[0]?.marks.includes(mark)) return text;
      return text.replace(content, () => `${delimiter}${content}${delimiter}`);
    })
    .join('');
}

function isDelimited(spans: MarkupSpan[], index: number, boundary: RegExp): boolean {
  const { text = '' } = spans[index] ?? {};
  return (
    [spans[index - 1]?.text.at(-1) ?? ' ', text.charAt(0)].some((character) => boundary.test(character)) &&
    [spans[index + 1]?.text.charAt(0) ?? ' ', text.at(-1) ?? ''].some((character) => boundary.test(character))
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

/** Gives up the marks inside words, then all marks, then the labels of links, until the text reads back unchanged. */
function formatSpans(spans: MarkupSpan[], escapers: TextEscaper[]): string {
  const variants = [
    spans,
    spans.map((span, index) =>
      isDelimited(spans, index, /[^\p{L}\p{N}]/u) && /[\p{L}\p{N}]/u.test(span.text) ? span : { ...span, marks: [] },
    ),
    spans.map((span) => ({ ...span, marks: [] })),
    spans.map(flattenLink),
  ];
  let text = '';
  for (const variant of variants) {
    for (const escapeText of escapers) {
      const formattedSpans = variant.map((span, index) => ({
        ...span,
        text: formatSpan(span, escapeText, isDelimited(variant, index, /\s/)),
      }));
      text = applyMarks(formattedSpans, DELIMITERS);
      if (!SYNTAX_PATTERN.test(text)) return text;
      if (isEqual(listStyledCharacters(parseSpans(text)), listStyledCharacters(variant))) return text;
    }
  }
  return text;
}

function formatLine(line: MarkupLine, escapers: TextEscaper[]): string {
  const { prefix, spans, isCodeBlock } = line;
  if (isCodeBlock) {
    const code = getLineText(line).replace(/`(?=``)/g, `\`${WORD_JOINER}`);
    // Without a language, the parser would take a first line such as `sh` for one.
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
