// ─── buildMessageParts ───────────────────────────────────────────────────────
// Distributes lines over as many messages as the length limit requires. No character is dropped.

import { compact, dropRightWhile, dropWhile, sumBy, uniq } from 'es-toolkit';
import type { AppCard } from '@domain/messages/appCards';
import { MAX_MENTION_COUNT, type StoredText } from '@domain/messages/mentions';
import { MAX_MESSAGE_LENGTH } from '@domain/messages/message';
import { formatLines } from './formatLines';
import { hasVisibleText, type MarkupLine, type MarkupSpan } from './markupLines';

/** The factor by which a part shrinks while its syntax makes it too long. */
const SHRINK_FACTOR = 0.8;

export interface MessagePart extends StoredText {
  cards: AppCard[];
}

function measureSpan({ text, url }: MarkupSpan): number {
  return text.length + (url === null || url === text ? 0 : url.length);
}

function measureLine({ spans }: MarkupLine): number {
  return sumBy(spans, measureSpan);
}

/** The index after the last line break or space before `maxLength`, and otherwise one between two code points. */
function findSplitIndex(text: string, maxLength: number): number {
  const head = text.slice(0, Math.max(maxLength, 2));
  const separatorIndex = ['\n', ' '].map((symbol) => head.lastIndexOf(symbol)).find((index) => index > maxLength / 2);
  return separatorIndex === undefined ? head.replace(/[\ud800-\udbff]$/, '').length : separatorIndex + 1;
}

function splitLine(line: MarkupLine, maxLength: number): [MarkupLine, MarkupLine] {
  let length = 0;
  const index = line.spans.findIndex((span) => (length += measureSpan(span)) > maxLength);
  const [head, tail] = [line.spans.slice(0, index), line.spans.slice(index)];
  const [span] = tail;
  if (span && (index === 0 || (span.url === null && !span.mentionId))) {
    const splitIndex = span.mentionId
      ? span.text.length
      : findSplitIndex(span.text, maxLength - length + span.text.length);
    // An address that does not fit beside any label becomes text.
    const isAddressTooLong = span.url !== null && maxLength <= span.url.length;
    if (isAddressTooLong)
      return splitLine(
        { ...line, spans: [{ ...span, text: uniq([span.text, span.url]).join(' '), url: null }, ...tail.slice(1)] },
        Math.min(maxLength, span.text.length - 1),
      );
    head.push({ ...span, text: span.text.slice(0, splitIndex) });
    tail[0] = { ...span, text: span.text.slice(splitIndex) };
  }
  return [
    { ...line, spans: head },
    { ...line, prefix: line.prefix.startsWith('> ') ? '> ' : '', spans: tail.filter(({ text }) => text !== '') },
  ];
}

/** Returns lines of at most `maxLength` characters, and the lines after them. */
function takeLines(lines: MarkupLine[], maxLength: number): [MarkupLine[], MarkupLine[]] {
  let length = -1;
  const index = lines.findIndex((line) => (length += measureLine(line) + 1) > maxLength);
  const line = lines[index];
  if (!line) return [lines, []];
  const remainingLength = maxLength - length + measureLine(line);
  if (index > 0 && remainingLength < maxLength / 2) return [lines.slice(0, index), lines.slice(index)];
  const [head, tail] = splitLine(line, remainingLength);
  return [
    [...lines.slice(0, index), head],
    [tail, ...lines.slice(index + 1)],
  ];
}

function buildPart(untrimmedLines: MarkupLine[]): MessagePart {
  const isBlank = (line: MarkupLine): boolean => !hasVisibleText([line]);
  const lines = dropRightWhile(dropWhile(untrimmedLines, isBlank), isBlank);
  const textLines: string[] = [];
  const cards: AppCard[] = [];
  for (const [index, text] of formatLines(lines).entries()) {
    const { card, field } = lines[index] ?? {};
    if (card && card !== lines[index - 1]?.card) {
      // The blank line keeps a list or a quote from continuing into the card.
      if (index > 0) textLines.push('');
      cards.push({ lineIndex: textLines.length, color: card.color });
    }
    const startIndex = textLines.length;
    textLines.push(...text.split('\n'));
    const lastCard = cards.at(-1);
    if (!card || !field || !lastCard) continue;
    const fields = (lastCard.fields ??= []);
    const lineIndex = (field === lines[index - 1]?.field ? fields.pop()?.lineIndex : undefined) ?? startIndex;
    fields.push({ lineIndex, lineCount: textLines.length - lineIndex });
  }
  const mentions = uniq(compact(lines.flatMap(({ spans }) => spans.map(({ mentionId }) => mentionId))));
  return { text: textLines.join('\n').trimEnd(), mentions: mentions.slice(0, MAX_MENTION_COUNT), cards };
}

export function buildMessageParts(lines: MarkupLine[]): MessagePart[] {
  const parts: MessagePart[] = [];
  let remainingLines = lines;
  let maxLength = MAX_MESSAGE_LENGTH;
  while (remainingLines.length > 0) {
    const [partLines, followingLines] = takeLines(remainingLines, maxLength);
    const part = buildPart(partLines);
    if (part.text.length > MAX_MESSAGE_LENGTH) {
      maxLength = Math.floor(maxLength * SHRINK_FACTOR);
      continue;
    }
    if (part.text !== '') parts.push(part);
    remainingLines = followingLines;
    maxLength = MAX_MESSAGE_LENGTH;
  }
  return parts;
}
