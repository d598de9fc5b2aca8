// ─── readMrkdwn ──────────────────────────────────────────────────────────────
// Reads Slack's `mrkdwn` in linear time.

import { WORD_CHARACTER } from '@domain/common/text';
import type { TextMark } from '@domain/messages/textBlocks';
import {
  createBroadcastSpan,
  createChannelSpan,
  createCodeBlock,
  createLinkSpan,
  createTextSpan,
  createUserSpan,
  joinSpans,
  splitIntoLines,
  type MarkupContext,
  type MarkupLine,
  type MarkupSpan,
} from './markupLines';
import { convertShortName } from '@domain/emoji/shortNames';

const MARKS_BY_DELIMITER: Record<string, TextMark> = { '*': 'bold', _: 'italic', '~': 'strikethrough' };
const ENTITIES: Record<string, string> = { '&amp;': '&', '&lt;': '<', '&gt;': '>' };
const REFERENCE_PATTERN = /<((?:[@#!]|[a-z][a-z\d+.-]{1,20}:)[^<>|\n]+)(?:\|([^<>\n]*))?>/gi;
/** Code, a reference, an emoji, a bare address or a run of one delimiter. A backtick inside a word opens no code. */
const TOKEN_PATTERN = new RegExp(
  `(?<!${WORD_CHARACTER})\`(?<code>[^\`]+)\`|${REFERENCE_PATTERN.source}|(?<!\\d):(?<emoji>[\\w+'-]{1,100}(?:::skin-tone-\\d)?):` +
    '|https?://[^\\s<>*`]*[^\\s<>*`_~]|(?<run>\\*+|_+|~+)',
  'giu',
);
const QUOTE_PATTERN = /^(?:&gt;|>) ?/;
const LONG_QUOTE_PATTERN = /^(?:&gt;|>){3} ?/;
const WORD_PATTERN = /[\p{L}\p{N}]/u;

export function decodeEntities(text: string): string {
  return text.replace(/&(?:amp|lt|gt);/g, (entity) => ENTITIES[entity] ?? entity);
}

function readReference(context: MarkupContext, target: string, encodedLabel = ''): MarkupSpan {
  const label = decodeEntities(encodedLabel);
  const name = target.slice(1);
  if (target.startsWith('@')) return createUserSpan(context, name, label);
  if (target.startsWith('#')) return createChannelSpan(context, name, label);
  if (!target.startsWith('!')) return createLinkSpan(decodeEntities(target), label);
  if (/^(?:here|channel|everyone|group)$/.test(name)) return createBroadcastSpan(name);
  return createTextSpan(label || (name.startsWith('subteam^') ? '@group' : `<${decodeEntities(name)}>`));
}

/** Slack also wraps the addresses inside code. */
function readCode(context: MarkupContext, code: string): string {
  return decodeEntities(
    code.replace(REFERENCE_PATTERN, (_source, target: string, label?: string) =>
      target.startsWith('#') ? readReference(context, target, label).text : label || target.replace(/^!/, '@'),
    ),
  );
}

function readSpans(context: MarkupContext, line: string): MarkupSpan[] {
  const spans: MarkupSpan[] = [];
  const openerIndexes = new Map<string, number>();
  let endIndex = 0;
  for (const { 0: source, 2: target, 3: label, index, groups = {} } of line.matchAll(TOKEN_PATTERN)) {
    spans.push(createTextSpan(decodeEntities(line.slice(endIndex, index))));
    endIndex = index + source.length;
    const mark = MARKS_BY_DELIMITER[groups.run ?? ''];
    const [previousCharacter, nextCharacter] = [line[index - 1] ?? ' ', line[endIndex] ?? ' '];
    const opener = spans[openerIndexes.get(source) ?? -1];
    if (mark && opener && previousCharacter.trim() !== '' && !WORD_PATTERN.test(nextCharacter)) {
      opener.text = '';
      for (const span of spans.slice(openerIndexes.get(source))) span.marks = [...span.marks, mark];
      openerIndexes.delete(source);
    } else if (groups.code !== undefined) spans.push(createTextSpan(readCode(context, groups.code), ['code']));
    else if (target !== undefined) spans.push(readReference(context, target, label));
    else if (groups.emoji !== undefined) spans.push(createTextSpan(convertShortName(groups.emoji)));
    else {
      if (mark && nextCharacter.trim() !== '' && !WORD_PATTERN.test(previousCharacter))
        openerIndexes.set(source, spans.length);
      spans.push(createTextSpan(decodeEntities(source)));
    }
  }
  spans.push(createTextSpan(decodeEntities(line.slice(endIndex))));
  return joinSpans(spans);
}

export function readMrkdwn(context: MarkupContext, text: string): MarkupLine[] {
  const segments = text.split('```');
  // A last fence without a closing fence is text.
  if (segments.length % 2 === 0) segments.push(segments.splice(-2).join('```'));
  let isInLongQuote = false;
  return segments.flatMap((segment, index) => {
    if (index % 2 === 1) return createCodeBlock(readCode(context, segment));
    let prose = index > 0 ? segment.replace(/^(?:\r?\n| )/, '') : segment;
    if (index < segments.length - 1) prose = prose.replace(/(?:\r?\n)?(?:^(?:&gt;|>) ?)?$(?![^])/m, '');
    if (prose === '') return [];
    return prose.split(/\r\n?|\n/).map((line) => {
      isInLongQuote ||= LONG_QUOTE_PATTERN.test(line);
      const content = line.replace(LONG_QUOTE_PATTERN.test(line) ? LONG_QUOTE_PATTERN : QUOTE_PATTERN, '');
      return { prefix: isInLongQuote || content !== line ? '> ' : '', spans: readSpans(context, content) };
    });
  });
}

/** A `plain_text` object or a title: only entities and emoji are converted. */
export function readPlainText(text: string): MarkupLine[] {
  const convertedText = text.replace(/(?<!\d):([\w+'-]{1,100}(?:::skin-tone-\d)?):/g, (_source, name: string) =>
    convertShortName(name),
  );
  return text === '' ? [] : splitIntoLines([createTextSpan(decodeEntities(convertedText))]);
}
