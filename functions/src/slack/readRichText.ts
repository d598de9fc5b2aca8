// ─── readRichText ────────────────────────────────────────────────────────────
// Reads a `rich_text` block, which is exact about formatting and lists.

import { clamp } from 'es-toolkit';
import type { TextMark } from '@domain/messages/textBlocks';
import {
  createBroadcastSpan,
  createChannelSpan,
  createCodeBlock,
  createLinkSpan,
  createTextSpan,
  createUserSpan,
  getLineText,
  joinSpans,
  splitIntoLines,
  type MarkupContext,
  type MarkupLine,
  type MarkupSpan,
} from './markupLines';
import { convertShortName } from '@domain/emoji/shortNames';
import { findText, getObject, getText, listObjects, type JsonObject } from './slackJson';

export const STYLE_NAMES: Record<TextMark, string> = {
  bold: 'bold',
  italic: 'italic',
  strikethrough: 'strike',
  code: 'code',
};

/** With a quote around it, the deepest list that parseMessageText reads. */
const MAX_LIST_INDENT = 4;
const MAX_LIST_OFFSET = 1e8;

function readElement(context: MarkupContext, element: JsonObject): MarkupSpan {
  switch (element.type) {
    case 'link':
      return createLinkSpan(getText(element.url), getText(element.text));
    case 'user':
      return createUserSpan(context, getText(element.user_id));
    case 'channel':
      return createChannelSpan(context, getText(element.channel_id));
    case 'broadcast':
      return createBroadcastSpan(getText(element.range));
    case 'usergroup':
      return createTextSpan(context.getGroupLabel?.(getText(element.usergroup_id)) ?? '@group');
    case 'emoji':
      return createTextSpan(convertShortName(`${getText(element.name)}::skin-tone-${getText(element.skin_tone)}`));
    case 'text':
      return createTextSpan(getText(element.text));
    default:
      return createLinkSpan(getText(element.url), findText(element.text, element.fallback, element.value));
  }
}

function readSpans(context: MarkupContext, section: JsonObject): MarkupSpan[] {
  const spans = joinSpans(
    listObjects(section.elements).map((element) => {
      const style = getObject(element.style);
      const marks = (Object.keys(STYLE_NAMES) as TextMark[]).filter((mark) => style[STYLE_NAMES[mark]] === true);
      return { ...readElement(context, element), marks };
    }),
  );
  // A section before a list or a code block ends with the line break between them.
  const lastSpan = spans.at(-1);
  if (lastSpan) lastSpan.text = lastSpan.text.replace(/\n$/, '');
  return spans;
}

function readList(context: MarkupContext, list: JsonObject, quotePrefix: string): MarkupLine[] {
  const indentation = quotePrefix + '  '.repeat(clamp(Number(getText(list.indent)) || 0, 0, MAX_LIST_INDENT));
  const offset = clamp(Math.trunc(Number(getText(list.offset))) || 0, 0, MAX_LIST_OFFSET);
  return listObjects(list.elements).flatMap((item, index) => {
    const marker = list.style === 'ordered' ? `${offset + index + 1}. ` : '- ';
    return splitIntoLines(readSpans(context, item), indentation + marker, `${indentation}  `);
  });
}

export function readRichText(context: MarkupContext, block: JsonObject): MarkupLine[] {
  return listObjects(block.elements).flatMap((section) => {
    const prefix = section.type === 'rich_text_quote' || section.border === 1 ? '> ' : '';
    if (section.type === 'rich_text_list') return readList(context, section, prefix);
    const spans = readSpans(context, section);
    return section.type === 'rich_text_preformatted'
      ? createCodeBlock(getLineText({ spans }), prefix)
      : splitIntoLines(spans, prefix);
  });
}
