// ─── parseMessageText ────────────────────────────────────────────────────────
// Turns a message's Markdown into blocks. Rendering, links, mentions and previews all read this one result.

import type { Token } from 'markdown-it';
import { markdownTokenizer, MAX_NESTING_LEVEL } from './markdownTokenizer';
import {
  createPlainBlocks,
  mayContainMarkup,
  type ListItem,
  type TextBlock,
  type TextMark,
  type TextSpan,
} from './textBlocks';

const MARKS_BY_TAG: Record<string, TextMark> = { strong: 'bold', em: 'italic', s: 'strikethrough' };
const LANGUAGE_NAME_PATTERN = /^[a-z][a-z\d+#-]*$/;

function buildSpans(tokens: Token[]): TextSpan[] {
  const spans: TextSpan[] = [];
  let marks: TextMark[] = [];
  let url: string | null = null;
  for (const token of tokens) {
    const mark = MARKS_BY_TAG[token.tag];
    if (mark) marks = token.nesting > 0 ? [...marks, mark] : marks.slice(0, -1);
    else if (token.type === 'link_open') url = String(token.attrGet('href'));
    else if (token.type === 'link_close') {
      if (url !== null && spans.at(-1)?.url !== url) spans.push({ text: url, marks, url });
      url = null;
    } else if (token.type === 'code_inline') spans.push({ text: token.content, marks: [...marks, 'code'], url });
    // A backslash at the end of a line is kept, since every line break is shown anyway.
    else if (token.type === 'hardbreak') spans.push({ text: '\\\n', marks, url });
    else if (token.content !== '') spans.push({ text: token.content, marks, url });
  }
  return spans;
}

/** Accepts code on the lines of the fences too, where CommonMark would drop the first and not close at the last. */
function getFencedCode({ info, content, markup }: Token): string {
  const hasCodeInInfo = info.trim() !== '' && (content === '' || !LANGUAGE_NAME_PATTERN.test(info.trim()));
  const code = (hasCodeInInfo ? `${info}\n${content}` : content).trimEnd();
  return code.endsWith(markup) ? code.slice(0, -markup.length) : code;
}

/** Consumes `tokens` up to and including the one that closes the current container. */
function readChildren<Child>(tokens: Iterator<Token, undefined>, readChild: (token: Token) => Child): Child[] {
  const children: Child[] = [];
  for (let token = tokens.next().value; token && token.nesting >= 0; token = tokens.next().value) {
    children.push(readChild(token));
  }
  return children;
}

function readBlocks(tokens: Iterator<Token, undefined>): TextBlock[] {
  const readListItem = ({ info, markup }: Token): ListItem => ({
    marker: info === '' ? '•' : info + markup,
    blocks: readBlocks(tokens),
  });
  return readChildren(tokens, (token): TextBlock => {
    switch (token.type) {
      case 'fence':
        return { type: 'code', text: getFencedCode(token) };
      case 'blockquote_open':
        return { type: 'quote', blocks: readBlocks(tokens) };
      case 'bullet_list_open':
      case 'ordered_list_open':
        return { type: 'list', items: readChildren(tokens, readListItem) };
      default:
        return { type: 'paragraph', spans: readChildren(tokens, ({ children }) => buildSpans(children ?? [])).flat() };
    }
  });
}

/** A text that is nested too deeply, or that consists of markers only, is returned as it was typed. */
export function parseMessageText(text: string): TextBlock[] {
  if (!mayContainMarkup(text)) return createPlainBlocks(text);
  const tokens = markdownTokenizer.parse(text, {});
  const isComplete = tokens.every(({ level }) => level < MAX_NESTING_LEVEL - 1);
  const hasContent = tokens.some(({ content, info }) => (content + info).trim() !== '');
  return isComplete && hasContent ? readBlocks(tokens.values()) : createPlainBlocks(text);
}
