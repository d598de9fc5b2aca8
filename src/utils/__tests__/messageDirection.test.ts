import { parseMessageText } from '@domain/messages/parseMessageText';
import { formatExcerpt, getDirectionStyle } from '../messageDirection';

const MEMBERS_BY_ID = new Map([
  ['u1', { userId: 'u1', displayName: 'Ana Lee' }],
  ['u2', { userId: 'u2', displayName: 'נועה' }],
]);

test.each([
  ['Hello שלום', [undefined]],
  ['🎉 12 שלום Ana', ['rtl']],
  ['<@u1> שלום', ['rtl']],
  ['<@u2> <@u1> please review', [undefined]],
  ['`npm ci` https://example.com مرحبا', ['rtl']],
  ['> שלום\nHello\n- مرحبا', ['rtl', undefined, 'rtl']],
])('the blocks of %j have the directions %j', (text, expectedDirections) => {
  const blocks = parseMessageText(text);
  expect(blocks.map((block) => getDirectionStyle(block)?.writingDirection)).toEqual(expectedDirections);
});

test.each([
  ['<@u1> hello', '@Ana Lee hello'],
  ['<@u1> שלום', '\u200F\u2068@Ana Lee\u2069 שלום'],
  ['<@u2> hello', '\u200E\u2068@נועה\u2069 hello'],
])('the excerpt %j takes the direction of the text outside its mentions', (text, expectedText) => {
  expect(formatExcerpt(text, MEMBERS_BY_ID)).toBe(expectedText);
});
