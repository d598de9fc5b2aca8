// ─── readSlackContent ────────────────────────────────────────────────────────
// Converts the `text`, `blocks` and `attachments` of a Slack message, from an export or a request, to message text.

import { buildMessageParts, type MessagePart } from './buildMessageParts';
import {
  createLinkSpan,
  createTextSpan,
  getLineText,
  hasVisibleText,
  splitIntoLines,
  type MarkupContext,
  type MarkupLine,
} from './markupLines';
import { readMrkdwn, readPlainText } from './readMrkdwn';
import { readRichText } from './readRichText';
import { findText, getObject, getText, listObjects, type JsonObject } from './slackJson';

const NAMED_COLORS = new Map([
  ['good', '#2eb886'],
  ['warning', '#daa038'],
  ['danger', '#a30200'],
]);

function applyBold(lines: MarkupLine[]): MarkupLine[] {
  return lines.map((line) => ({ ...line, spans: line.spans.map((span) => ({ ...span, marks: ['bold'] })) }));
}

function markAsField(lines: MarkupLine[]): MarkupLine[] {
  const field = Symbol('field');
  return lines.map((line) => ({ ...line, field }));
}

function readLink(url: unknown, label: unknown): MarkupLine[] {
  const span = createLinkSpan(getText(url), readPlainText(getText(label)).map(getLineText).join(' '));
  return span.text === '' ? [] : splitIntoLines([span]);
}

function joinLines(lines: MarkupLine[]): MarkupLine[] {
  const spans = lines.flatMap((line, index) => (index === 0 ? line.spans : [createTextSpan(' · '), ...line.spans]));
  return lines.length === 0 ? [] : splitIntoLines(spans);
}

/** A text object, an image or a button with an address. An interactive element yields nothing. */
function readElement(context: MarkupContext, value: unknown): MarkupLine[] {
  const element = getObject(value);
  if (element.type === 'mrkdwn') return readMrkdwn(context, getText(element.text));
  if (element.type === 'plain_text') return readPlainText(getText(element.text));
  if (element.type === 'image') return readLink(element.image_url, element.alt_text);
  return element.url ? readLink(element.url, findText(getObject(element.text).text, element.text)) : [];
}

/** Returns null for a block of an unknown type. */
function readBlock(context: MarkupContext, block: JsonObject): MarkupLine[] | null {
  const readElements = (elements: unknown[]): MarkupLine[] => elements.flatMap((item) => readElement(context, item));
  switch (block.type) {
    case 'rich_text':
      return readRichText(context, block);
    case 'section':
      return [
        ...readElement(context, block.text),
        ...listObjects(block.fields).flatMap((field) => markAsField(readElement(context, field))),
        ...readElement(context, block.accessory),
      ];
    case 'header':
      return applyBold(readElement(context, block.text));
    case 'context':
      return joinLines(readElements(listObjects(block.elements).filter(({ type }) => type !== 'image')));
    case 'actions':
      return joinLines(readElements(listObjects(block.elements)));
    case 'image':
      return readLink(block.image_url, findText(getObject(block.title).text, block.alt_text));
    case 'video':
      return readLink(findText(block.title_url, block.video_url), getObject(block.title).text);
    case 'divider':
      return [{ prefix: '', spans: [] }];
    default:
      return null;
  }
}

/** The result of `readFallback` replaces blocks that are absent, empty or unknown. */
function readBlocks(context: MarkupContext, blocks: unknown, readFallback: () => MarkupLine[]): MarkupLine[] {
  const blockLines = listObjects(blocks).map((block) => readBlock(context, block));
  const lines = blockLines.flatMap((parsedLines) => parsedLines ?? []);
  if (!hasVisibleText(lines)) return readFallback();
  if (!blockLines.includes(null)) return lines;
  const seenTexts = new Set(lines.map(getLineText));
  return [...readFallback().filter((line) => !seenTexts.has(getLineText(line))), ...lines];
}

function parseColor(color: string): string | null {
  const digits = /^#?([\da-f]{6}|[\da-f]{3})$/i.exec(color)?.[1]?.toLowerCase();
  return digits ? `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}` : (NAMED_COLORS.get(color) ?? null);
}

function readAttachment(context: MarkupContext, attachment: JsonObject): MarkupLine[] {
  const readText = (value: unknown): MarkupLine[] => readMrkdwn(context, getText(value));
  const contentLines = [
    ...(attachment.author_name ? readLink(attachment.author_link, attachment.author_name) : []),
    ...applyBold(
      attachment.title_link ? readLink(attachment.title_link, attachment.title) : readText(attachment.title),
    ),
    ...readBlocks(context, attachment.blocks, () => readText(attachment.text)),
    ...listObjects(attachment.fields).flatMap(({ title, value, short }) => {
      const fieldLines = [...applyBold(readPlainText(getText(title))), ...readText(value)];
      return short === true ? markAsField(fieldLines) : fieldLines;
    }),
    ...(attachment.image_url ? readLink(attachment.image_url, 'Image') : []),
    ...joinLines(listObjects(attachment.actions).flatMap((action) => readElement(context, action))),
    ...readText(attachment.footer),
  ];
  const lines = [...readText(attachment.pretext), ...contentLines];
  const card = { color: parseColor(getText(attachment.color)) };
  return (hasVisibleText(lines) ? lines : readText(attachment.fallback)).map((line) => ({ ...line, card }));
}

/** Takes linear time, unlike the conversion of its result to parts. */
export function readSlackLines(context: MarkupContext, message: JsonObject): MarkupLine[] {
  const text = getText(message.text);
  const getGroupLabel = (groupId: string): string | undefined =>
    text.split(`<!subteam^${groupId}|`, 2)[1]?.split('>', 1)[0];
  return [
    ...readBlocks({ getGroupLabel, ...context }, message.blocks, () =>
      message.mrkdwn === false ? readPlainText(text) : readMrkdwn(context, text),
    ),
    ...listObjects(message.attachments).flatMap((attachment) => readAttachment(context, attachment)),
  ];
}

/** Returns one part for each message that the content needs, and none for content without visible text. */
export function readSlackContent(context: MarkupContext, message: JsonObject): MessagePart[] {
  return buildMessageParts(readSlackLines(context, message));
}
