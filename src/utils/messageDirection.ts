// ─── messageDirection ────────────────────────────────────────────────────────
// The direction of a message's blocks and excerpts. A mention, link or piece of code at the start does not decide it.

import type { TextStyle } from 'react-native';
import { MENTION_PATTERN } from '@domain/messages/mentions';
import { listProseSpans, type TextBlock } from '@domain/messages/textBlocks';
import { getParagraphStyle, isolateInRightToLeft, isolateText } from './bidiText';
import { formatStoredText, type MembersById } from './formatNames';

const RIGHT_TO_LEFT_MARK = '\u200F';

/** Undefined for a left-to-right block. */
export function getDirectionStyle(block: TextBlock): TextStyle | undefined {
  return getParagraphStyle(
    listProseSpans([block])
      .map(({ text }) => text.replace(MENTION_PATTERN, ''))
      .join(''),
  );
}

/** Names the people whom a stored excerpt mentions, and isolates them if it has right-to-left characters. */
export function formatExcerpt(excerpt: string, membersById: MembersById): string {
  const text = formatStoredText(excerpt, membersById);
  if (!text.includes('@') || isolateText(text) === text) return text;
  const isolateMentions = (isolateRun: (run: string) => string): string =>
    excerpt.replace(MENTION_PATTERN, (mention) => isolateRun(formatStoredText(mention, membersById)));
  return getParagraphStyle(excerpt.replace(MENTION_PATTERN, ''))
    ? RIGHT_TO_LEFT_MARK + isolateMentions(isolateInRightToLeft)
    : isolateMentions(isolateText);
}
