import { locateMentions } from '@domain/messages/mentions';
import { parseMessageText } from '@domain/messages/parseMessageText';
import { getDirectionStyle } from '../getDirectionStyle';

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
