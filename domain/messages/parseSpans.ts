// ─── parseSpans ──────────────────────────────────────────────────────────────
// Turns one paragraph into runs of text, each with its marks and link.

import { isEqual } from 'es-toolkit';
import type { Token } from 'markdown-it';
import { findAddresses } from './findAddresses';
import { markdownTokenizer } from './markdownTokenizer';
import type { TextMark, TextSpan } from './textBlocks';

const MARKS_BY_TAG: Record<string, TextMark> = { strong: 'bold', em: 'italic', s: 'strikethrough' };
const WORD_PATTERN = /[\p{L}\p{N}\p{So}\p{Sc}!?]/u;

/** Returns the pairs that are literal text: around no word, of unequal length, or single ones on different lines. */
function findLiteralDelimiters(tokens: Token[]): Set<Token> {
  const literals = new Set<Token>();
  const openMarks: { opener: Token; startIndex: number; isPartialOpener: boolean }[] = [];
  let text = '';
  for (const [index, token] of tokens.entries()) {
    text += token.content;
    if (!MARKS_BY_TAG[token.tag]) continue;
    if (token.nesting > 0) {
      const outerMark = openMarks.at(-1);
      // One `**` that two single delimiters close.
      const isSplitRun = outerMark?.startIndex === text.length && outerMark.opener.markup === token.markup;
      if (isSplitRun) outerMark.isPartialOpener = true;
      openMarks.push({
        opener: token,
        startIndex: text.length,
        isPartialOpener: isSplitRun || text.endsWith(token.markup.charAt(0)),
      });
    }
    const mark = token.nesting < 0 && openMarks.pop();
    if (!mark) continue;
    const content = text.slice(mark.startIndex);
    const nextToken = tokens.slice(index + 1, index + 4).find((next) => next.content !== '');
    const isPartialRun =
      mark.isPartialOpener || (nextToken?.type === 'text' && nextToken.content.startsWith(token.markup.charAt(0)));
    if (!WORD_PATTERN.test(content) || isPartialRun || (token.tag === 'em' && content.includes('\n')))
      literals.add(mark.opener).add(token);
  }
  return literals;
}

function splitAtAddresses(span: TextSpan): TextSpan[] {
  const { text, marks } = span;
  if (span.url !== null || marks.includes('code')) return [span];
  const addresses = findAddresses(text);
  return [
    ...addresses.flatMap(({ startIndex, endIndex, url }, index) => [
      { text: text.slice(addresses[index - 1]?.endIndex ?? 0, startIndex), marks, url: null },
      { text: text.slice(startIndex, endIndex), marks, url },
    ]),
    { text: text.slice(addresses.at(-1)?.endIndex), marks, url: null },
  ].filter((part) => part.text !== '');
}

export function parseSpans(paragraph: string): TextSpan[] {
  const tokens = markdownTokenizer.parseInline(paragraph, {})[0]?.children ?? [];
  const literalDelimiters = findLiteralDelimiters(tokens);
  const spans: TextSpan[] = [];
  let marks: TextMark[] = [];
  let url: string | null = null;
  let linkTitle = '';
  const appendText = (text: string, textMarks = marks): void => {
    const lastSpan = spans.at(-1);
    if (lastSpan?.url === url && isEqual(lastSpan.marks, textMarks)) lastSpan.text += text;
    else if (text !== '') spans.push({ text, marks: textMarks, url });
  };

  for (const token of tokens) {
    const mark = MARKS_BY_TAG[token.tag];
    if (literalDelimiters.has(token)) appendText(token.markup);
    else if (mark) marks = token.nesting > 0 ? [...marks, mark] : marks.slice(0, -1);
    else if (token.type === 'link_open') {
      url = String(token.attrGet('href'));
      linkTitle = String(token.attrGet('title') ?? '');
    } else if (token.type === 'link_close') {
      if (url !== null && spans.at(-1)?.url !== url) appendText(url);
      url = null;
      if (linkTitle !== '') appendText(` "${linkTitle}"`);
    } else appendText(token.content, token.type === 'code_inline' ? [...marks, 'code'] : marks);
  }
  return spans.flatMap(splitAtAddresses);
}
