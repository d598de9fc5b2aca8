// ─── convertToPlainText ──────────────────────────────────────────────────────
// A message's text as displayed, without Markdown syntax.

import { parseMessageText } from './parseMessageText';
import type { TextBlock } from './textBlocks';

function getBlockText(block: TextBlock): string {
  switch (block.type) {
    case 'paragraph':
      return block.spans.map(({ text }) => text).join('');
    case 'code':
      return block.text;
    case 'quote':
      return joinBlocks(block.blocks);
    case 'list':
      return block.items.map(({ marker, blocks }) => `${marker} ${joinBlocks(blocks)}`).join('\n');
  }
}

function joinBlocks(blocks: TextBlock[]): string {
  return blocks.map(getBlockText).join('\n');
}

export function convertToPlainText(text: string): string {
  return joinBlocks(parseMessageText(text));
}
