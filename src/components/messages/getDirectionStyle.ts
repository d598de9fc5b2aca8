// ─── getDirectionStyle ───────────────────────────────────────────────────────
// The direction of a block of a message. A mention, link or piece of code at its start does not decide it.

import type { TextStyle } from 'react-native';
import type { LocatedMention } from '@domain/messages/mentions';
import { listSpans, type TextBlock, type TextSpan } from '@domain/messages/textBlocks';
import { getParagraphStyle } from '@/utils/bidiText';

function removeMentions(text: string, mentions: LocatedMention[] = []): string {
  return mentions.reduceRight(
    (rest, { startIndex, endIndex }) => rest.slice(0, startIndex) + rest.slice(endIndex),
    text,
  );
}

/** Undefined for a left-to-right block. */
export function getDirectionStyle(
  block: TextBlock,
  mentionsBySpan: ReadonlyMap<TextSpan, LocatedMention[]>,
): TextStyle | undefined {
  return getParagraphStyle(
    listSpans([block])
      .filter(({ url, marks }) => url === null && !marks.includes('code'))
      .map((span) => removeMentions(span.text, mentionsBySpan.get(span)))
      .join(''),
  );
}
