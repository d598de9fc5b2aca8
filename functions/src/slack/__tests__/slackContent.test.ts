import fc from 'fast-check';
import { convertToPlainText } from '@domain/messages/convertToPlainText';
import { listTokenUserIds } from '@domain/messages/mentions';
import { MAX_MESSAGE_LENGTH } from '@domain/messages/message';
import { parseMessageText } from '@domain/messages/parseMessageText';
import { listSpans } from '@domain/messages/textBlocks';
import { readSlackContent } from '../readSlackContent';
import { convertShortName, getShortName } from '@domain/emoji/shortNames';
import { writeSlackContent } from '../writeSlackContent';

const context = {
  getUserId: (id) => ({ U1: 'ana', ana: 'ana' })[id],
  getChannelName: (id) => (id === 'C1' ? 'launch' : undefined),
};
const readParts = (message) => readSlackContent(context, message);
const readText = (message) => readParts(message)[0]?.text;
const createRichText = (...elements) => ({ blocks: [{ type: 'rich_text', elements }] });
const createSection = (...elements) => ({ type: 'rich_text_section', elements });
const createText = (text, style?) => ({ type: 'text', text, style });
const removeInvisible = (text) => text.replace(/[\s\u2060]/g, '').replaceAll('\u02cb', '`');

const FRAGMENTS = [
  ...'*_~`[]()<>|\\\n :@#!-',
  '**',
  '```',
  '&gt;',
  '&amp;',
  '1. ',
  'word',
  '😀',
  '<@U1>',
  'https://a.example',
];
const markupArbitrary = fc.array(fc.constantFrom(...FRAGMENTS), { maxLength: 30 }).map((parts) => parts.join(''));

test.each([
  ['*bold* _italic_ ~gone~ `a &lt; b`', '**bold** _italic_ ~~gone~~ `a < b`'],
  ['*bold _both_*', '**bold _both_**'],
  ['2*3*4 snake_case_name __init__ 12:30:45', '2*3*4 snake_case_name __init__ 12:30:45'],
  ['<@U1> <@U9|zed> <#C1|old> <#C2|> <!here> <!channel>', '<@ana> @zed #launch #private-channel @here @channel'],
  ['<!subteam^S1|@oncall> <!date^1^{date}|1 May>', '@oncall 1 May'],
  ['<https://a.example/?x=1&amp;y=2|docs> <https://b.example>', '[docs](https://a.example/?x=1&y=2) https://b.example'],
  ['<mailto:a@b.example|mail> <javascript:alert(1)|run>', '[mail](mailto:a@b.example) run (javascript:alert(1))'],
  [':+1: :clap::skin-tone-2: :party_parrot:', '👍 👏🏻 :party_parrot:'],
  ['&gt; quoted\nplain', '> quoted\nplain'],
  ['see ```a *b* <http://c.example|c.example>``` done', 'see \n```\na *b* c.example\n```\ndone'],
  ['- one\n1. two', '\\- one\n1\\. two'],
  ['&amp;lt;', '&lt;'],
  ['un*believ*able, don`t and won`t', 'un*believ*able, don`t and won`t'],
])('converts the mrkdwn %j', (text, expected) => {
  expect(readText({ text })).toBe(expected);
});

test('keeps a typed token from becoming a mention', () => {
  const [part] = readParts({ text: '&lt;@ana&gt; @channel' });
  expect([part.mentions, listTokenUserIds(part.text)]).toEqual([[], []]);
});

test('prefers rich text, with its lists, quotes and code', () => {
  const message = createRichText(
    createSection(createText('Plan ', { bold: true }), { type: 'user', user_id: 'U1' }, createText('\n')),
    { type: 'rich_text_list', style: 'ordered', offset: 1, elements: [createSection(createText('first'))] },
    { type: 'rich_text_list', style: 'bullet', indent: 1, elements: [createSection({ type: 'emoji', name: 'tada' })] },
    { type: 'rich_text_quote', elements: [createText('said')] },
    { type: 'rich_text_preformatted', elements: [createText('sh\nls')] },
  );
  expect(readParts({ ...message, text: 'ignored' })).toEqual([
    { text: '**Plan** <@ana>\n2. first\n  - 🎉\n> said\n```text\nsh\nls\n```', mentions: ['ana'], cards: [] },
  ]);
});

test('reads attachments as cards, and falls back for an unknown block', () => {
  const attachment = { color: 'danger', title: '[FIRING] Disk', title_link: 'https://a.example/1', text: null };
  const fields = [{ title: 'Host', value: 'db1' }];
  expect(
    readParts({
      text: 'Alert',
      blocks: [{ type: 'future' }],
      attachments: [{ ...attachment, fields }, { fallback: 'Only' }],
    }),
  ).toEqual([
    {
      text: 'Alert\n\n**[[FIRING] Disk](https://a.example/1)**\n**Host**\ndb1\n\nOnly',
      mentions: [],
      cards: [
        { lineIndex: 2, color: '#a30200' },
        { lineIndex: 6, color: null },
      ],
    },
  ]);
});

test.each([
  ['words', 'lorem ipsum '.repeat(1000)],
  ['one bold run', `*${'bold text '.repeat(900)}end*`],
  ['emoji', '😀'.repeat(5000)],
  ['code', `\`\`\`${'line of code\n'.repeat(900)}\`\`\``],
  ['links', `<https://a.example/${'p'.repeat(1500)}|label> `.repeat(8)],
])('splits long text without loss: %s', (_name, text) => {
  const parts = readParts({ text });
  expect(parts.length).toBeGreaterThan(1);
  expect(Math.max(...parts.map((part) => part.text.length))).toBeLessThanOrEqual(MAX_MESSAGE_LENGTH);
  expect(removeInvisible(parts.map((part) => convertToPlainText(part.text)).join(''))).toBe(
    removeInvisible(text.replace(/[*`>]|<[^|]*\|/g, '')),
  );
});

test('unformatted text gains no formatting and loses no character', () => {
  fc.assert(
    fc.property(markupArbitrary, (source) => {
      const text = readText(createRichText(createSection(createText(source)))) ?? '';
      const blocks = parseMessageText(text);
      expect(blocks.filter(({ type }) => type !== 'paragraph')).toEqual([]);
      expect(listSpans(blocks).flatMap(({ marks }) => marks)).toEqual([]);
      expect(removeInvisible(convertToPlainText(text))).toBe(removeInvisible(source));
    }),
    { seed: 1, numRuns: 3000 },
  );
});

const MARKS_BY_STYLE = { bold: 'bold', code: 'code', italic: 'italic', strike: 'strikethrough' };
const describeCharacters = (text, marks) =>
  [...removeInvisible(text)].map((character) => `${character}:${[...marks].sort().join()}`);
const readStyledCharacters = (runs) =>
  listSpans(
    parseMessageText(
      readText(
        createRichText(
          createSection(
            ...runs.map(([text, styles]) => createText(text, Object.fromEntries(styles.map((name) => [name, true])))),
          ),
        ),
      ),
    ),
  ).flatMap(({ text, marks }) => describeCharacters(text, marks));

test('keeps the formatting of rich text inside words', () => {
  const runArbitrary = fc.tuple(
    fc.constantFrom('un', 'Believ', 'able ', ' x', '42', 'é', '太字', 'snake_case', 'a b', '🎉'),
    fc.subarray(Object.keys(MARKS_BY_STYLE)),
  );
  fc.assert(
    fc.property(fc.array(runArbitrary, { minLength: 1, maxLength: 5 }), (runs) => {
      expect(readStyledCharacters(runs)).toEqual(
        runs.flatMap(([text, styles]) =>
          describeCharacters(
            text,
            styles.map((name) => MARKS_BY_STYLE[name]),
          ),
        ),
      );
    }),
    { seed: 3, numRuns: 1000 },
  );
});

test('formatted punctuation costs no other run its formatting', () => {
  const runs = [
    ['a', ['bold']],
    [',', ['italic']],
    ['->', ['code']],
    ['/b', ['italic']],
  ];
  expect(readStyledCharacters(runs)).toEqual(['a:bold', ',:', '-:code', '>:code', '/:', 'b:italic']);
});

test('formatted text of any kind loses no character and gains no mark', () => {
  const runArbitrary = fc.tuple(
    fc.array(fc.constantFrom(...'*_~`[]()\\ .-', 'word', '1'), { maxLength: 4 }).map((parts) => parts.join('')),
    fc.subarray(Object.keys(MARKS_BY_STYLE)),
  );
  fc.assert(
    fc.property(fc.array(runArbitrary, { maxLength: 4 }), (otherRuns) => {
      const runs = [['a', []], ...otherRuns];
      const expected = runs.flatMap(([text, styles]) =>
        [...removeInvisible(text)].map((symbol) => ({ symbol, styles })),
      );
      const characters = readStyledCharacters(runs);
      expect(characters.map(([symbol]) => symbol)).toEqual(expected.map(({ symbol }) => symbol));
      for (const [index, character] of characters.entries())
        expect(['', ...expected[index].styles.map((name) => MARKS_BY_STYLE[name])]).toEqual(
          expect.arrayContaining(character.slice(2).split(',')),
        );
    }),
    { seed: 4, numRuns: 1000 },
  );
});

test('any content yields valid parts', () => {
  const typeArbitrary = fc.constantFrom('rich_text', 'rich_text_list', 'section', 'context', 'mrkdwn', 'link', 'emoji');
  const { node } = fc.letrec((tie) => {
    const value = fc.oneof({ maxDepth: 3 }, markupArbitrary, fc.jsonValue({ maxDepth: 1 }), tie('node'));
    const list = fc.array(value, { maxLength: 2 });
    const fields = { type: typeArbitrary, text: value, url: value, indent: value, name: value };
    return { node: fc.record({ ...fields, elements: list, blocks: list, attachments: list }, { requiredKeys: [] }) };
  });
  const longText = fc.tuple(markupArbitrary, fc.nat(400)).map(([text, count]) => ({ text: text.repeat(count) }));
  fc.assert(
    fc.property(fc.oneof({ arbitrary: node, weight: 5 }, { arbitrary: longText, weight: 1 }), (message) =>
      readParts(message).every(({ text }) => text !== '' && text.length <= MAX_MESSAGE_LENGTH),
    ),
    { seed: 2, numRuns: 150 },
  );
});

test.each([
  '**Bold** and _italic_ with `code`, <@ana> and @channel',
  '1. one\n  - nested [link](https://a.example/x)\n2. two\n> quote\n```\na < b\n```',
  'first\n\nsecond 2*3 & <b>',
])('reads back what it wrote for %j', (text) => {
  const mentions = text.includes('@') ? ['ana', '@channel'] : [];
  expect(readParts(writeSlackContent({ text, mentions }))).toEqual([{ text, mentions, cards: [] }]);
});

test.each(['+1', 'clap::skin-tone-2', 'party_parrot', 'constructor'])(
  'converts the short name %s both ways',
  (name) => {
    expect(getShortName(convertShortName(name))).toBe(name);
  },
);
