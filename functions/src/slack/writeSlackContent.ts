// ─── writeSlackContent ───────────────────────────────────────────────────────
// Converts a message's text to Slack's `text` and `rich_text` block. A user id is written as it is stored.

import { splitAppText, type AppCard } from '@domain/messages/appCards';
import {
  CHANNEL_TOKEN_PATTERN,
  listReferencedChannels,
  PRIVATE_CHANNEL_LABEL,
} from '@domain/messages/channelReferences';
import {
  isBroadcastMention,
  isGroupId,
  listTokenGroups,
  locateMentions,
  type StoredText,
} from '@domain/messages/mentions';
import { parseMessageText } from '@domain/messages/parseMessageText';
import type { TextBlock, TextMark, TextSpan } from '@domain/messages/textBlocks';
import { STYLE_NAMES } from './readRichText';
import type { JsonObject } from './slackJson';

const DELIMITERS: Record<TextMark, string> = { bold: '*', italic: '_', strikethrough: '~', code: '`' };

interface Fragment {
  mrkdwn: string;
  elements: JsonObject[];
}

type SpanWriter = (span: TextSpan) => Fragment;

export function encodeEntities(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

function joinFragments(fragments: Fragment[], separator: string): Fragment {
  return {
    mrkdwn: fragments.map(({ mrkdwn }) => mrkdwn).join(separator),
    elements: fragments.flatMap(({ elements }) => elements),
  };
}

function writeText(text: string): Fragment {
  return { mrkdwn: encodeEntities(text), elements: text === '' ? [] : [{ type: 'text', text }] };
}

/** Writes the text between mentions, with its channel references. */
function writeProse(text: string): Fragment {
  const tokens = [...text.matchAll(CHANNEL_TOKEN_PATTERN)];
  const getEndIndex = (token?: RegExpExecArray): number => (token ? token.index + token[0].length : 0);
  const fragments = listReferencedChannels(text).flatMap(({ id, name }, index) => [
    writeText(text.slice(getEndIndex(tokens[index - 1]), tokens[index]?.index)),
    name === null
      ? writeText(`#${PRIVATE_CHANNEL_LABEL}`)
      : { mrkdwn: `<#${id}|${name}>`, elements: [{ type: 'channel', channel_id: id }] },
  ]);
  return joinFragments([...fragments, writeText(text.slice(getEndIndex(tokens.at(-1))))], '');
}

function writeMention(userId: string, source: string): Fragment {
  // An import creates no groups, so a group is written as its handle.
  if (isGroupId(userId)) return writeText(`@${listTokenGroups(source)[0]?.displayName ?? userId}`);
  return isBroadcastMention(userId)
    ? { mrkdwn: `<!${userId.slice(1)}>`, elements: [{ type: 'broadcast', range: userId.slice(1) }] }
    : { mrkdwn: `<@${userId}>`, elements: [{ type: 'user', user_id: userId }] };
}

function createSpanWriter(blocks: TextBlock[], mentions: string[]): SpanWriter {
  const mentionsBySpan = locateMentions(blocks, (id) => !isBroadcastMention(id) || mentions.includes(id));
  const writeContent: SpanWriter = (span) => {
    const { text, url } = span;
    if (url !== null) {
      const label = text === url ? '' : `|${encodeEntities(text)}`;
      const mrkdwn = `<${encodeEntities(url).replaceAll('|', '%7C')}${label}>`;
      return { mrkdwn, elements: [{ type: 'link', url, text }] };
    }
    const spanMentions = mentionsBySpan.get(span) ?? [];
    const fragments = spanMentions.flatMap(({ startIndex, endIndex, userIds }, index) => [
      writeProse(text.slice(spanMentions[index - 1]?.endIndex ?? 0, startIndex)),
      ...userIds.map((userId) => writeMention(userId, text.slice(startIndex, endIndex))),
    ]);
    return joinFragments([...fragments, writeProse(text.slice(spanMentions.at(-1)?.endIndex))], '');
  };
  return (span) => {
    const { mrkdwn, elements } = writeContent(span);
    const content = mrkdwn.trim();
    if (span.marks.length === 0 || content === '') return { mrkdwn, elements };
    const style = Object.fromEntries(span.marks.map((mark) => [STYLE_NAMES[mark], true]));
    const markedText = span.marks.reduceRight((inner, mark) => DELIMITERS[mark] + inner + DELIMITERS[mark], content);
    return {
      mrkdwn: mrkdwn.replace(content, () => markedText),
      elements: elements.map((item) => ({ ...item, style })),
    };
  };
}

function writeBlocks(blocks: TextBlock[], writeSpan: SpanWriter, isQuoted: boolean, indent: number): Fragment {
  const border = Number(isQuoted);
  const writeSection = (type: string, { mrkdwn, elements }: Fragment): Fragment => ({
    mrkdwn,
    elements: [{ type, elements }],
  });
  const writeBlock = (block: TextBlock): Fragment => {
    switch (block.type) {
      case 'paragraph':
        return writeSection(
          isQuoted ? 'rich_text_quote' : 'rich_text_section',
          joinFragments(block.spans.map(writeSpan), ''),
        );
      case 'code': {
        const { mrkdwn, elements } = writeText(block.text);
        return { mrkdwn: `\`\`\`${mrkdwn}\`\`\``, elements: [{ type: 'rich_text_preformatted', border, elements }] };
      }
      case 'quote': {
        const { mrkdwn, elements } = writeBlocks(block.blocks, writeSpan, true, indent);
        return { mrkdwn: mrkdwn.replace(/^/gm, '&gt; '), elements };
      }
      case 'list':
        return joinFragments(
          block.items.flatMap(({ marker, blocks: itemBlocks }) => {
            const [firstBlock] = itemBlocks;
            const spans = firstBlock?.type === 'paragraph' ? firstBlock.spans : [];
            const item = writeSection('rich_text_section', joinFragments(spans.map(writeSpan), ''));
            const style = marker === '•' ? { style: 'bullet' } : { style: 'ordered', offset: parseInt(marker, 10) - 1 };
            const nestedBlocks = itemBlocks.slice(spans.length > 0 ? 1 : 0);
            return [
              {
                mrkdwn: `${'    '.repeat(indent)}${marker} ${item.mrkdwn}`,
                elements: [{ type: 'rich_text_list', ...style, indent, border, elements: item.elements }],
              },
              ...(nestedBlocks.length > 0 ? [writeBlocks(nestedBlocks, writeSpan, isQuoted, indent + 1)] : []),
            ];
          }),
          '\n',
        );
    }
  };
  return joinFragments(blocks.map(writeBlock), '\n');
}

function writeBody(text: string, mentions: string[]): { text: string; blocks?: JsonObject[] } {
  if (text === '') return { text };
  const blocks = parseMessageText(text);
  const { mrkdwn, elements } = writeBlocks(blocks, createSpanWriter(blocks, mentions), false, 0);
  return { text: mrkdwn, blocks: [{ type: 'rich_text', elements }] };
}

/** Each of `cards` becomes an attachment. */
export function writeSlackContent({ text, mentions }: StoredText, cards: AppCard[] = []): JsonObject {
  const { leadingText, cardTexts } = splitAppText(text, cards);
  const attachments = cardTexts.map(({ color, text: cardText }) => ({ color, ...writeBody(cardText, mentions) }));
  return { ...writeBody(leadingText, mentions), ...(attachments.length > 0 && { attachments }) };
}
