import { locateMentions } from '@domain/messages/mentions';
import { parseMessageText } from '@domain/messages/parseMessageText';
import { getDirectionStyle, isolateMentions } from '../messageDirection';

const MEMBERS_BY_ID = new Map([
  ['u1', { userId: 'u1', displayName: 'Ana Lee' }],
  ['u2', { userId: 'u2', displayName: 'נועה' }],
]);

test.each([
  ['Hello שלום', [undefined]],
  ['🎉 12 שלום Ana', ['rtl']],
  ['@Ana Lee שלום', ['rtl']],
  ['@נועה @Ana Lee please review', [undefined]],
  ['`npm ci` https://example.com مرحبا', ['rtl']],
  ['> שלום\nHello\n- مرحبا', ['rtl', undefined, 'rtl']],
])('the blocks of %j have the directions %j', (text, expectedDirections) => {
  const blocks = parseMessageText(text);
  const mentionsBySpan = locateMentions(blocks, ['u1', 'u2'], MEMBERS_BY_ID);
  expect(blocks.map((block) => getDirectionStyle(block, mentionsBySpan)?.writingDirection)).toEqual(expectedDirections);
});

test.each([
  ['@Ana Lee hello', '@Ana Lee hello'],
  ['@Ana Lee שלום', '\u200F\u2068@Ana Lee\u2069 שלום'],
  ['@נועה hello', '\u200E\u2068@נועה\u2069 hello'],
])('the excerpt %j takes the direction of the text outside its mentions', (text, expectedText) => {
  expect(isolateMentions(text, [...MEMBERS_BY_ID.values()])).toBe(expectedText);
});
