// ─── markupLines ─────────────────────────────────────────────────────────────
// The intermediate representation between Slack's markup and a message's text: a flat list of lines, which can be split
// at any index.

import { isEqual } from 'es-toolkit';
import type { AppCard } from '@domain/messages/appCards';
import { createChannelToken, PRIVATE_CHANNEL_LABEL } from '@domain/messages/channelReferences';
import { isOpenableUrl } from '@domain/messages/linkUrls';
import { CHANNEL_MENTION_ID, createMentionToken, HERE_MENTION_ID } from '@domain/messages/mentions';
import type { TextMark, TextSpan } from '@domain/messages/textBlocks';

/** A longer address would not fit in one message together with its label. */
const MAX_URL_LENGTH = 1800;

export interface MarkupSpan extends TextSpan {
  /** Set if `text` is the stored form of a mention. */
  mentionId?: string;
}

export interface MarkupLine {
  /** The markers of its quote and list, such as `> ` or `  1. `. */
  prefix: string;
  spans: MarkupSpan[];
  /** The line is a code block, whose text can contain line breaks. */
  isCodeBlock?: boolean;
  /** The lines of one card share this object. */
  card?: Pick<AppCard, 'color'>;
  /** The lines of one short field share this symbol. */
  field?: symbol;
}

export interface MarkupContext {
  /** The member whom an id in the markup names. Undefined shows the mention as plain text. */
  getUserId: (slackUserId: string) => string | undefined;
  /** Undefined for a channel that is unknown or private. */
  getChannelName: (slackChannelId: string) => string | undefined;
  /** The conversation that a public channel in the markup maps to. Undefined shows its name as plain text. */
  getConversationId?: (slackChannelId: string) => string | undefined;
  /** Such as `@oncall`. A `rich_text` block has only the id of a user group. */
  getGroupLabel?: (slackGroupId: string) => string | undefined;
}

export function createTextSpan(text: string, marks: TextMark[] = []): MarkupSpan {
  return { text, marks, url: null };
}

export function createLinkSpan(url: string, label: string): MarkupSpan {
  if (isOpenableUrl(url) && url.length <= MAX_URL_LENGTH) return { text: label.trim() ? label : url, marks: [], url };
  return createTextSpan(label === '' || url === '' || url.endsWith(label) ? label || url : `${label} (${url})`);
}

export function createUserSpan({ getUserId }: MarkupContext, slackUserId: string, label = ''): MarkupSpan {
  const mentionId = getUserId(slackUserId);
  return mentionId === undefined
    ? createTextSpan(`@${label.replace(/^@/, '') || slackUserId}`)
    : { ...createTextSpan(createMentionToken(mentionId)), mentionId };
}

export function createChannelSpan(context: MarkupContext, slackChannelId: string, label = ''): MarkupSpan {
  const name = context.getChannelName(slackChannelId);
  const id = context.getConversationId?.(slackChannelId);
  if (name !== undefined && id !== undefined) return createTextSpan(createChannelToken({ id, name, isPublic: true }));
  return createTextSpan(`#${name ?? (label || PRIVATE_CHANNEL_LABEL)}`);
}

export function createBroadcastSpan(range: string): MarkupSpan {
  const mentionId = range === 'here' ? HERE_MENTION_ID : CHANNEL_MENTION_ID;
  return { ...createTextSpan(mentionId), mentionId };
}

/** Joins the neighbors that differ only in their text, and drops empty spans. */
export function joinSpans(spans: MarkupSpan[]): MarkupSpan[] {
  const joinedSpans: MarkupSpan[] = [];
  for (const span of spans.filter(({ text }) => text !== '')) {
    const lastSpan = joinedSpans.at(-1);
    if (lastSpan && !span.mentionId && isEqual({ ...lastSpan, text: '' }, { ...span, text: '' }))
      lastSpan.text += span.text;
    else joinedSpans.push(span);
  }
  return joinedSpans;
}

/** Starts a line at each line break in `spans`. */
export function splitIntoLines(spans: MarkupSpan[], prefix = '', continuationPrefix = prefix): MarkupLine[] {
  const lines: MarkupLine[] = [{ prefix, spans: [] }];
  for (const span of spans) {
    for (const [index, text] of span.text.split(/\r\n?|\n/).entries()) {
      if (index > 0) lines.push({ prefix: continuationPrefix, spans: [] });
      if (text !== '') lines.at(-1)?.spans.push({ ...span, text });
    }
  }
  return lines;
}

export function createCodeBlock(code: string, prefix = ''): MarkupLine[] {
  const text = code.replaceAll('\r\n', '\n').replace(/^\n/, '').trimEnd();
  return text === '' ? [] : [{ prefix, isCodeBlock: true, spans: [createTextSpan(text)] }];
}

export function getLineText({ spans }: Pick<MarkupLine, 'spans'>): string {
  return spans.map(({ text }) => text).join('');
}

export function hasVisibleText(lines: MarkupLine[]): boolean {
  return lines.some((line) => getLineText(line).trim() !== '');
}
