// ─── proseReplacements ───────────────────────────────────────────────────────
// Replaces ranges of a typed text by their stored form, except in code and links.

import { findShortcodes } from '../emoji/shortcodes';
import { createChannelToken, findTypedChannelNames, type ReferencedChannel } from './channelReferences';
import { parseMessageText } from './parseMessageText';
import { listProseSpans } from './textBlocks';

/** A private-use character. */
const PLACEHOLDER_SUFFIX = '\ue000';

interface TextRange {
  startIndex: number;
  endIndex: number;
}

/** `ranges` must be in reading order and must not overlap. */
export function replaceRanges<Range extends TextRange>(
  text: string,
  ranges: Range[],
  getReplacement: (range: Range) => string,
): string {
  return ranges.reduceRight(
    (result, range) => result.slice(0, range.startIndex) + getReplacement(range) + result.slice(range.endIndex),
    text,
  );
}

/** Omits the ranges in code and links. Each is parsed as a placeholder, since it can itself contain delimiters. */
export function filterProseRanges<Range extends TextRange>(text: string, ranges: Range[]): Range[] {
  const getPlaceholder = ({ startIndex }: Range): string => `@${startIndex}${PLACEHOLDER_SUFFIX}`;
  const spans = listProseSpans(parseMessageText(replaceRanges(text, ranges, getPlaceholder)));
  return ranges.filter((range) => spans.some((span) => span.text.includes(getPlaceholder(range))));
}

/** Turns each `#name` of one of `channels` into its token. Between equal names, the first channel takes precedence. */
export function encodeChannelReferences(text: string, channels: readonly ReferencedChannel[]): string {
  const references = findTypedChannelNames(text).flatMap((range) => {
    const channel = channels.find(({ name }) => name === range.name);
    return channel ? { ...range, channel } : [];
  });
  return replaceRanges(text, filterProseRanges(text, references), ({ channel }) => createChannelToken(channel));
}

/** `convertName` returns the emoji of a short name, or `:name:` for an unknown one. */
export function convertShortcodes(text: string, convertName: (name: string) => string): string {
  return replaceRanges(text, filterProseRanges(text, findShortcodes(text)), ({ startIndex, endIndex, name }) => {
    const emoji = convertName(name);
    return emoji.startsWith(':') ? text.slice(startIndex, endIndex) : emoji;
  });
}
