import fc from 'fast-check';
import textCases from '../../tests/fixtures/textCases.json';
import { convertToPlainText } from '../messages/convertToPlainText';
import { extractLinks } from '../messages/extractLinks';
import { extractMentionIds, filterNamedMentionIds } from '../messages/extractMentionIds';
import { CHANNEL_MENTION_ID } from '../messages/mentions';
import { MAX_MESSAGE_LENGTH } from '../messages/message';
import { parseMessageText } from '../messages/parseMessageText';
import { listSpans } from '../messages/textBlocks';

const { members } = textCases;
const extractUrls = (text) => extractLinks(text).map(({ url }) => url);

describe('formatting', () => {
  test('marks nest, and code keeps its content', () => {
    const spans = listSpans(parseMessageText('**a _b_** ~~c~~ `**d**`')).filter(({ text }) => text !== ' ');
    expect(spans.map(({ text, marks }) => [text, ...marks])).toEqual([
      ['a ', 'bold'],
      ['b', 'bold', 'italic'],
      ['c', 'strikethrough'],
      ['**d**', 'code'],
    ]);
  });

  test.each([
    ['> question\nanswer', ['quote', 'paragraph']],
    ['Plan:\n- a\n  - b\n- c\nThanks', ['paragraph', 'list', 'paragraph']],
    ['```js\nlet a;\n```\ndone', ['code', 'paragraph']],
  ])('%j has the blocks %j', (text, expectedTypes) => {
    expect(parseMessageText(text).map(({ type }) => type)).toEqual(expectedTypes);
  });

  test.each([
    ['**Ship** [the plan](https://example.com)', 'Ship the plan'],
    ['3. c\n7) g\n- x', '3. c\n7) g\n• x'],
    ['```const a = 1;\nrun(a);```', 'const a = 1;\nrun(a);'],
    ['[](https://example.com)', 'https://example.com'],
  ])('%j reads as %j', (text, expectedText) => {
    expect(convertToPlainText(text)).toBe(expectedText);
  });

  test.each([
    '<b>bold</b> <img src=x onerror=alert(1)> &amp;',
    '# general is_the_place',
    '2 * 3 * 4',
    'a_b\n    indented \\\nline',
    '[x](javascript:void(0))',
    '[note]: https://example.com',
    '>',
    '*',
    '```',
    `${'>'.repeat(40)} deep`,
  ])('%j stays as typed', (text) => {
    expect(convertToPlainText(text)).toBe(text);
  });
});

describe('links', () => {
  test.each([
    ...textCases.links,
    { text: 'user.id, logger.info, run.sh, main.rs and a.py/b.py', expectedUrls: [] },
    { text: 'www.example.pl or example.si/room', expectedUrls: ['https://www.example.pl', 'https://example.si/room'] },
    { text: '**https://example.com/a** https://example.com/a', expectedUrls: ['https://example.com/a'] },
    { text: '~~https://example.com/a~~', expectedUrls: ['https://example.com/a'] },
    { text: 'https://example.com/d/a1_', expectedUrls: ['https://example.com/d/a1_'] },
    { text: 'https://example.com/__init__.py?a=1&b=%20', expectedUrls: ['https://example.com/__init__.py?a=1&b=%20'] },
    { text: '请看https://example.com/a。谢谢', expectedUrls: ['https://example.com/a'] },
    { text: 'halyard://w/a/c/b?messageId=c', expectedUrls: ['halyard://w/a/c/b?messageId=c'] },
    { text: 'ftp://example.com //example.com [a](data:text/html,b) <file:///c>', expectedUrls: [] },
    { text: '```\nhttps://example.com\n```', expectedUrls: [] },
  ])('$text', ({ text, expectedUrls }) => {
    expect(extractUrls(text)).toEqual(expectedUrls);
  });
});

describe('mentions', () => {
  test.each([
    ...textCases.mentions,
    { text: "**@Ana**'s turn (@B)", expectedUserIds: ['u1', 'u4'] },
    { text: '@Ana Leeds', expectedUserIds: ['u1'] },
    { text: '@Ana-Maria https://example.com/@B', expectedUserIds: [] },
    { text: '请@ju\u0308rgen看', expectedUserIds: ['u3'] },
    { text: '> - @channel, not @channels', expectedUserIds: [CHANNEL_MENTION_ID] },
  ])('$text', ({ text, expectedUserIds }) => {
    expect(extractMentionIds(text, members)).toEqual(expectedUserIds);
  });

  test('the picked person decides between equal names', () => {
    const namesakes = ['s1', 's2', 's3'].map((userId) => ({ userId, displayName: 'Sam' }));
    expect(extractMentionIds('@Sam', namesakes)).toEqual(['s1', 's2', 's3']);
    expect(extractMentionIds('@Sam', namesakes, ['s1', 's2'])).toEqual(['s2']);
    expect(extractMentionIds('@Sam and @Sam', namesakes, ['s3', 's1'])).toEqual(['s3', 's1']);
  });

  test('a first name is a mention only if one member has it', () => {
    const team = ['Bo Kim', 'Sam Lee', 'Sam Roy'].map((displayName) => ({ userId: displayName, displayName }));
    expect(extractMentionIds('@bo review with @Sam and @Roy', team)).toEqual(['Bo Kim']);
    expect(extractMentionIds('@Bo or @Bo Kim', team)).toEqual(['Bo Kim']);
  });

  test('the server keeps only the ids that the text names', () => {
    const message = { text: '@B and @Ana `@channel`', mentions: ['u4', 'u4', 'u3', CHANNEL_MENTION_ID] };
    expect(filterNamedMentionIds(message, members)).toEqual(['u4']);
  });
});

test('the parser never throws, and returns only links that may be opened', () => {
  const fragment = fc.oneof(
    fc.constantFrom(...'*_~`[]()<>\\@\n\t .:/-#&!\0\ud800', '**', '~~', '```', '> ', '- ', '1. ', '](', '@Ana'),
    fc.constantFrom('https://', 'javascript:', 'mailto:', 'halyard://', 'example.com', '%', 'xn--'),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const mixedText = fc.array(fragment, { maxLength: 80, size: 'max' }).map((parts) => parts.join(''));
  const repeatedText = fc
    .array(fragment, { maxLength: 4 })
    .map((parts) => ''.padEnd(MAX_MESSAGE_LENGTH, parts.join('')));
  fc.assert(
    fc.property(fc.oneof({ arbitrary: mixedText, weight: 9 }, { arbitrary: repeatedText, weight: 1 }), (text) => {
      convertToPlainText(text);
      extractMentionIds(text, members);
      for (const url of extractUrls(text)) expect(url).toMatch(/^(https?|mailto|halyard):/i);
    }),
    { seed: 20270107, numRuns: 2000 },
  );
});
