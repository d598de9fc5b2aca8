// ─── collapseText ────────────────────────────────────────────────────────────
// The part of a long message or code block that shows until it is expanded. Lines are estimated from the text, so a
// row has its final height at its first render, and the hidden part is not rendered.

import { sumBy } from 'es-toolkit';
import type { TextBlock, TextSpan } from '@domain/messages/textBlocks';

/** A collapsed text is much shorter than the limit, so that expanding never reveals only one more line. */
const MAX_TEXT_LINE_COUNT = 24;
const COLLAPSED_TEXT_LINE_COUNT = 12;
const MAX_CODE_LINE_COUNT = 14;
const COLLAPSED_CODE_LINE_COUNT = 8;
/** Between a phone's line and a wide window's. */
const LINE_LENGTH = 60;
/** One displayed line. It ends between words where it can, so it splits neither a mention nor a surrogate pair. */
const LINE_PATTERN = new RegExp(
  `.{0,${LINE_LENGTH}}(?:\\n|$)|.{1,${LINE_LENGTH}} |[^]{1,${LINE_LENGTH}}(?:(?<=<[@\\w,-]*)[@\\w,-]*>)?`,
  'gu',
);

export function countLines(text: string): number {
  return text.split('\n').length;
}

/** Returns null if `code` is short enough to show whole. */
export function collapseCode(code: string): string | null {
  const lines = code.split('\n');
  return lines.length > MAX_CODE_LINE_COUNT ? lines.slice(0, COLLAPSED_CODE_LINE_COUNT).join('\n') : null;
}

function wrapSpans(spans: TextSpan[]): string[] {
  const paragraph = spans.map(({ text }) => text).join('');
  return (paragraph.match(LINE_PATTERN) ?? []).filter((line) => line !== '');
}

function countBlockLines(blocks: TextBlock[]): number {
  return sumBy(blocks, (block) => {
    switch (block.type) {
      case 'paragraph':
        return wrapSpans(block.spans).length;
      case 'code':
        return countLines(collapseCode(block.text) ?? block.text);
      case 'quote':
        return countBlockLines(block.blocks);
      case 'list':
        return sumBy(block.items, (item) => countBlockLines(item.blocks));
    }
  });
}

function truncateSpans(spans: TextSpan[], lineCount: number): TextSpan[] {
  let remainingLength = wrapSpans(spans).slice(0, lineCount).join('').trimEnd().length;
  return spans.flatMap((span) => {
    const text = span.text.slice(0, remainingLength);
    remainingLength -= text.length;
    return text === '' ? [] : [{ ...span, text }];
  });
}

/** Returns null if `blocks` are short enough to show whole. A code block is never cut, since it collapses itself. */
export function collapseBlocks(blocks: TextBlock[]): TextBlock[] | null {
  const totalLineCount = countBlockLines(blocks);
  if (totalLineCount <= MAX_TEXT_LINE_COUNT) return null;
  let remainingLineCount = COLLAPSED_TEXT_LINE_COUNT;
  const truncateBlock = (block: TextBlock): TextBlock[] => {
    if (remainingLineCount <= 0) return [];
    if (block.type === 'quote') return [{ ...block, blocks: block.blocks.flatMap(truncateBlock) }];
    if (block.type === 'list') {
      const items = block.items.map((item) => ({ ...item, blocks: item.blocks.flatMap(truncateBlock) }));
      return [{ ...block, items: items.filter((item) => item.blocks.length > 0) }];
    }
    const shownBlock =
      block.type === 'code' ? block : { ...block, spans: truncateSpans(block.spans, remainingLineCount) };
    remainingLineCount -= countBlockLines([block]);
    return [shownBlock];
  };
  const collapsedBlocks = blocks.flatMap(truncateBlock);
  return countBlockLines(collapsedBlocks) < totalLineCount ? collapsedBlocks : null;
}
