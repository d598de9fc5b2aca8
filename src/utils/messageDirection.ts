// ─── messageDirection ────────────────────────────────────────────────────────
// The direction of a message's blocks and excerpts. A mention, link or piece of code at the start does not decide it.

import type { TextStyle } from 'react-native';
import { buildMentionIndex, findMentions, type MentionMatch, type MentionTarget } from '@domain/messages/mentions';
import { listSpans, type TextBlock, type TextSpan } from '@domain/messages/textBlocks';
import { getParagraphStyle, isolateInRightToLeft, isolateText } from './bidiText';

const RIGHT_TO_LEFT_MARK = '\u200F';

function replaceMentions(text: string, mentions: MentionMatch[], getReplacement: (mention: string) => string): string {
  return mentions.reduceRight(
    (result, { startIndex, endIndex }) =>
      result.slice(0, startIndex) + getReplacement(text.slice(startIndex, endIndex)) + result.slice(endIndex),
    text,
  );
}

/** Undefined for a left-to-right block. */
export function getDirectionStyle(
  block: TextBlock,
  mentionsBySpan: ReadonlyMap<TextSpan, MentionMatch[]>,
): TextStyle | undefined {
  return getParagraphStyle(
    listSpans([block])
      .filter(({ url, marks }) => url === null && !marks.includes('code'))
      .map((span) => replaceMentions(span.text, mentionsBySpan.get(span) ?? [], () => ''))
      .join(''),
  );
}

/** Isolates the names of `members` in a plain excerpt. One without right-to-left characters is unchanged. */
export function isolateMentions(text: string, members: readonly MentionTarget[]): string {
  if (!text.includes('@') || isolateText(text) === text) return text;
  const mentions = findMentions({ text, marks: [], url: null }, buildMentionIndex(members));
  return getParagraphStyle(replaceMentions(text, mentions, () => ''))
    ? RIGHT_TO_LEFT_MARK + replaceMentions(text, mentions, isolateInRightToLeft)
    : replaceMentions(text, mentions, isolateText);
}
