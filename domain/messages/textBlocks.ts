// ─── textBlocks ──────────────────────────────────────────────────────────────
// The structure of a formatted message text. It does not import the parser, which the app loads lazily.

import { compact, uniq } from 'es-toolkit';

export type TextMark = 'bold' | 'italic' | 'strikethrough' | 'code';

export interface TextSpan {
  text: string;
  marks: TextMark[];
  url: string | null;
}

export interface ListItem {
  marker: string;
  blocks: TextBlock[];
}

export type TextBlock =
  | { type: 'paragraph'; spans: TextSpan[] }
  | { type: 'code'; text: string; language?: string }
  | { type: 'quote'; blocks: TextBlock[] }
  | { type: 'list'; items: ListItem[] };

/** A delimiter, a list marker, or the dot or scheme separator of an address. */
const MARKUP_PATTERN = /[*_~`[>\\]|^(?:-|\d+[.)]) |[^\s.][.:][^\s.]/m;

/** False guarantees that `text` has neither formatting nor links, so that it needs no parsing. */
export function mayContainMarkup(text: string): boolean {
  return MARKUP_PATTERN.test(text);
}

export function createPlainBlocks(text: string): TextBlock[] {
  return [{ type: 'paragraph', spans: [{ text, marks: [], url: null }] }];
}

/** Returns the spans of every paragraph in reading order. Code blocks have none. */
export function listSpans(blocks: TextBlock[]): TextSpan[] {
  return blocks.flatMap((block) => {
    switch (block.type) {
      case 'paragraph':
        return block.spans;
      case 'code':
        return [];
      case 'quote':
        return listSpans(block.blocks);
      case 'list':
        return block.items.flatMap((item) => listSpans(item.blocks));
    }
  });
}

/** The spans outside code and links. */
export function listProseSpans(blocks: TextBlock[]): TextSpan[] {
  return listSpans(blocks).filter(({ url, marks }) => url === null && !marks.includes('code'));
}

export function listUrls(blocks: TextBlock[]): string[] {
  return uniq(compact(listSpans(blocks).map(({ url }) => url)));
}
