import fc from 'fast-check';
import textCases from '../../tests/fixtures/textCases.json';
import { convertToPlainText } from '../messages/convertToPlainText';
import { encodeMentions } from '../messages/encodeMentions';
import { extractLinks } from '../messages/extractLinks';
import { extractMentionIds, filterNamedMentionIds } from '../messages/extractMentionIds';
import { CHANNEL_MENTION_ID, formatMentions } from '../messages/mentions';
import { MAX_MESSAGE_LENGTH } from '../messages/message';
import { buildMessagePreview } from '../messages/messagePreview';
import { parseMessageText } from '../messages/parseMessageText';
import { listSpans } from '../messages/textBlocks';

const { members } = textCases;
const extractUrls = (text) => extractLinks(text).map(({ url }) => url);

const LITERAL_WORDS = String.raw`2*3*4 a*b x**2 2**3**4 (a+b)*(c+d) *args **kwargs count(*) *.ts *.* **/*.js src/**
  **/dist/** */5 /*a*/ f*** ****1234 __init__ __init__.py __FILE__ snake_case _private _a_.b ~/a ~5 a~b C:\a\*.txt
  C:\_a\_b \\host\c$ \d+\.\d+ \[a\] a\*b /\*.*\*/ \n ¯\_(ツ)_/¯ ^_^ -_- *_* (*^_^*) a[i](x) List<T> &amp; <@U1>
  <ana@example.com> <https://example.com> https://example.com/?q=(*a*) 长*宽*高 好的~~谢谢~~ 네~~ größer مرحبا 🦊`.split(
  /\s+/,
);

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
    ['[a](https://example.com "the plan")', 'a "the plan"'],
    ['***all*** **_both_** _**both**_ [*a*](https://example.com)', 'all both both a'],
    ['**Note:**text, **API**s, non-**zero**, **a**/**b**, **.env**', 'Note:text, APIs, non-zero, a/b, .env'],
    ["**Ankara**'da, l'**eau**, «*oui*», ¿*qué*?, „*ja*“", "Ankara'da, l'eau, «oui», ¿qué?, „ja“"],
    ['**굵게**를 これは**「重要」**です ו**מודגש** 这是~~错误~~内容', '굵게를 これは「重要」です ומודגש 这是错误内容'],
    ['\\*\\*a\\*\\* \\_b\\_ \\~\\~c\\~\\~ \\`d\\` \\*e*', '**a** _b_ ~~c~~ `d` *e*'],
    ['\\- a\n\\> b\n1\\. c', '- a\n> b\n1. c'],
    ['`C:\\` and `` a`b `` and ` x `', 'C:\\ and a`b and  x '],
    ['运行`npm ci`吧', '运行npm ci吧'],
    ['run ```npm ci``` first', 'run npm ci first'],
    ['```\n  a\n\n- b\n> c\n```', '  a\n\n- b\n> c'],
    ['```python\n```', 'python'],
    ['> ```\n> *a*\n> ```', '*a*'],
    ['````\n```\na\n```\n````', '```\na\n```'],
    ['- a\r\n- b\r\n\r\n+1', '• a\n• b\n+1'],
    ...textCases.plainText.map(({ text, expectedText }) => [text, expectedText]),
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
    '    if (a.b)\n\n\n      return;',
    'steps:\n  - run: a.sh',
    '@@ -1 +1 @@\n context\n- old\n- older\n+new',
    '+ 5\n* 3',
    '/**\n * Returns a.\n */',
    'int *p;\nchar* q;',
    '>>> print(1)\n>= 3\n>_<',
    '- - -',
    '```\nnever closed',
    'don`t and can`t',
    '**kwargs 长*宽*高',
    '**a* b',
    ...LITERAL_WORDS,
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
    { text: 'postgres://bo:pw@db.example.com/a /etc/example.com/a icon@2x.png ASP.NET System.IO', expectedUrls: [] },
    {
      text: '请看example.com或写信给ana@example.com谢谢',
      expectedUrls: ['https://example.com', 'mailto:ana@example.com'],
    },
    { text: 'example.org/wiki/A–B: read it', expectedUrls: ['https://example.org/wiki/A–B'] },
    { text: 'https://example.com/aを見て https://example.com/a에서', expectedUrls: ['https://example.com/a'] },
  ])('$text', ({ text, expectedUrls }) => {
    expect(extractUrls(text)).toEqual(expectedUrls);
  });
});

describe('properties', () => {
  const options = { seed: 20270108, numRuns: 2000 };
  const literalPart = fc.constantFrom(...LITERAL_WORDS).map((word) => ({ source: word, shownText: word }));
  const joinParts = (parts, field) => parts.map(([part, separator]) => separator + part[field]).join('');
  const createParts = (part) => fc.array(fc.tuple(part, fc.constantFrom(' ', ', ', '\n', '\n\n', '\n  ', ' and ')));

  test('any sequence of ordinary words is shown as typed', () => {
    fc.assert(
      fc.property(createParts(literalPart), (parts) => {
        const text = `  see${joinParts(parts, 'source')}`;
        // `*a **b c***` is nested formatting.
        fc.pre(!/\*args[^]*\*\*kwargs[^]*f\*{3}/.test(text));
        expect(convertToPlainText(text)).toBe(text);
      }),
      options,
    );
  });

  test('formatting among ordinary words loses exactly its delimiters', () => {
    const formattedPart = fc
      .tuple(fc.constantFrom('**', '*', '_', '~~', '`'), fc.constantFrom('a', 'two words', 'größer', '重点', 'مرحبا'))
      .map(([delimiter, word]) => ({ source: delimiter + word + delimiter, shownText: word }));
    fc.assert(
      fc.property(createParts(fc.oneof(literalPart, formattedPart)), (parts) => {
        expect(convertToPlainText(`see${joinParts(parts, 'source')}`)).toBe(`see${joinParts(parts, 'shownText')}`);
      }),
      options,
    );
  });

  test('a link is found whole in any punctuation', () => {
    const origin = fc.constantFrom(
      'https://a_b.example.com',
      'http://localhost:3000',
      'http://[::1]',
      'https://例え.jp',
    );
    const path = fc.constantFrom(
      '',
      '/',
      '/A_(b)',
      '/A–B',
      '/wiki/東京',
      '/a?b[]=1&c=d|e',
      '/#/a:b',
      "/it's",
      '/@bo/a-',
    );
    const frame = fc.constantFrom(
      ...[
        '(%)',
        '[%].',
        '<%>',
        '"%"',
        "'%'",
        '«%»',
        '%: a',
        '%, a',
        '%?',
        '%...',
        '%—a',
        '见%。好',
        '%،',
        '**%**',
        '~~%~~',
      ],
    );
    fc.assert(
      fc.property(origin, path, frame, (urlOrigin, urlPath, template) => {
        expect(extractUrls(template.replace('%', urlOrigin + urlPath))).toEqual([urlOrigin + urlPath]);
      }),
      options,
    );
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
    const sameNameMembers = ['s1', 's2', 's3'].map((userId) => ({ userId, displayName: 'Sam' }));
    expect(extractMentionIds('@Sam', sameNameMembers)).toEqual(['s1', 's2', 's3']);
    expect(extractMentionIds('@Sam', sameNameMembers, ['s1', 's2'])).toEqual(['s2']);
    expect(extractMentionIds('@Sam and @Sam', sameNameMembers, ['s3', 's1'])).toEqual(['s3', 's1']);
  });

  test('a first name is a mention only if one member has it', () => {
    const team = ['Bo Kim', 'Sam Lee', 'Sam Roy'].map((displayName) => ({ userId: displayName, displayName }));
    expect(extractMentionIds('@bo review with @Sam and @Roy', team)).toEqual(['Bo Kim']);
    expect(extractMentionIds('@Bo or @Bo Kim', team)).toEqual(['Bo Kim']);
  });

  test('a stored mention has no name, and is shown with the current one', () => {
    const { text } = encodeMentions('*ask @ana lee* `@B` https://example.com/@B <@U9> @channel', members);
    expect(text).toBe('*ask <@u2>* `@B` https://example.com/@B <@U9> @channel');
    expect(formatMentions(convertToPlainText(text), (userId) => ({ u2: '*Ana* Roy' })[userId])).toBe(
      'ask @*Ana* Roy @B https://example.com/@B <@U9> @channel',
    );
    expect(filterNamedMentionIds({ text, mentions: ['u2'] }, [{ userId: 'u2', displayName: 'Roy' }])).toEqual(['u2']);
  });

  test('an edit keeps whom each mention names, whatever they are called by then', () => {
    const userIds = ['u1', 'u2', 'u3'];
    const displayName = fc.constantFrom('Sam', 'Sam Lee', 'sam', '__root__', '田中', 'O’Neil (ops)', 'Deleted user');
    const part = fc.constantFrom(...userIds.map((userId) => `<@${userId}>`), '**<@u1>**', '`@Sam`', '@channel', 'and');
    fc.assert(
      fc.property(fc.array(part), fc.tuple(displayName, displayName, displayName), (parts, names) => {
        const targets = userIds.map((userId, index) => ({ userId, displayName: names[index] }));
        const storedText = parts.join(' ');
        const typedText = formatMentions(storedText, (userId) => names[userIds.indexOf(userId)]);
        expect(encodeMentions(`${typedText} now`, targets, [], storedText).text).toBe(`${storedText} now`);
      }),
      { seed: 20270108, numRuns: 500 },
    );
  });

  test('a preview never ends inside a mention', () => {
    const token = `<@${'u'.repeat(28)}>`;
    const buildText = (length) => buildMessagePreview({ text: 'a'.repeat(length) + token, attachments: [] }).text;
    expect([buildText(125), buildText(135)]).toEqual(['a'.repeat(125) + token, 'a'.repeat(135)]);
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
