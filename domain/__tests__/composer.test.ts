import { parseCommand, parseReminder, parseStatus } from '../commands/commands';
import { findDates } from '../common/findDates';
import { convertShortName } from '../emoji/shortNames';
import { createChannelToken } from '../messages/channelReferences';
import { convertToPlainText } from '../messages/convertToPlainText';
import { encodeMentions } from '../messages/encodeMentions';
import { filterNamedMentionIds } from '../messages/extractMentionIds';
import { formatMentions, listAmbiguousIdGroups } from '../messages/mentions';
import { findSuggestionQuery } from '../messages/mentionSuggestions';
import { convertShortcodes, encodeChannelReferences } from '../messages/proseReplacements';
import { applyFormat, applyTypingRules, insertText, isInCodeFence } from '../messages/textEditing';
import { parsePollArguments } from '../polls/poll';
import { getNextMorning } from '../scheduled/scheduledMessage';

const CHANNELS = [
  { id: 'c1', name: 'launch', isPublic: true },
  { id: 'c2', name: 'hiring', isPublic: false },
  { id: 'c3', name: 'example.com', isPublic: true },
  { id: 'c4', name: 'a_b_c', isPublic: true },
];
const NOW = new Date(2027, 0, 13, 14, 0).getTime();

/** `«` and `»` mark a selection, and `¦` a caret. */
function parseState(markedText) {
  const source = markedText.replace('¦', '«»');
  return { text: source.replace(/[«»]/g, ''), selection: { start: source.indexOf('«'), end: source.indexOf('»') - 1 } };
}

test.each([
  ['see #Launch, then #hiring.', 'see <#c1|launch>, then <#c2>.'],
  ['**#launch** (#launch)', '**<#c1|launch>** (<#c1|launch>)'],
  ['`#launch` https://example.com/#launch C#launch #launch-plan #12', null],
  ['```\n#launch\nx\n```', null],
])('the channel references of %j', (text, expectedText) => {
  expect(encodeChannelReferences(text, CHANNELS)).toBe(expectedText ?? text);
});

test('a preview names a public channel and no private one', () => {
  const text = convertToPlainText(`_${CHANNELS.map(createChannelToken).join(' ')}_ ok`);
  expect(formatMentions(text, () => undefined)).toBe('#launch #private-channel #example.com #a_b_c ok');
});

test.each([
  [':tada: done :+1::skin-tone-3::TADA:!', '🎉 done 👍🏼🎉!'],
  ['**:tada:** (:thumbsup:) :shipit: :constructor:', '**🎉** (👍) :shipit: :constructor:'],
  ['12:30:45 a::b a:b:c x[:100:] fe80::a:b:1 1:100:2', null],
  ['`:tada:` https://example.com/?a=:tada: \\:tada:', null],
])('the emoji of %j', (text, expectedText) => {
  expect(convertShortcodes(text, convertShortName)).toBe(expectedText ?? text);
});

test('@here and a group are mentions, and a name that two people have is ambiguous', () => {
  const group = { userId: 'group-1', displayName: 'oncall' };
  const people = ['u1', 'u2'].map((userId) => ({ userId, displayName: 'Sam Roe' }));
  const stored = encodeMentions('@Here @oncall, not `@oncall` or @hereafter', [group, ...people]);
  expect(stored).toEqual({
    text: '@Here <@group-1|oncall>, not `@oncall` or @hereafter',
    mentions: ['@here', 'group-1'],
  });
  expect(filterNamedMentionIds(stored, [{ ...group, displayName: 'renamed' }])).toEqual(stored.mentions);
  expect(formatMentions('<@group-1|oncall> <@u1|Boss>', () => 'Sam')).toBe('@oncall <@u1|Boss>');
  expect(listAmbiguousIdGroups(encodeMentions('@Sam Roe', people).text)).toEqual([['u1', 'u2']]);
  expect(listAmbiguousIdGroups(encodeMentions('@Sam Roe', people, ['u2']).text)).toEqual([]);
});

test.each([
  ['/rem', 'command'],
  ['@Ana see #lau', 'channel'],
  ['nice :ta', 'emoji'],
  ...['/usr/', 'fixes #12', 'ha :D', 'at 12:30', 'a::bc', '`#lau'].map((text) => [text, undefined]),
])('%j opens the suggestions of type %s', (text, expectedType) => {
  expect(findSuggestionQuery(text, text.length)?.type).toBe(expectedType);
});

test.each([
  ['bold', 'a «word »b', 'a **«word»** b'],
  ['bold', 'a **«word»** b', 'a «word» b'],
  ['bold', '«**word**»', '«word»'],
  ['bold', 'a ¦', 'a **¦**'],
  ['bold', '**word¦**', '**word**¦'],
  ['italic', '«- a\n- b»', '«- _a_\n- _b_»'],
  ['code', '«a\nb»', '```\n«a\nb»\n```'],
  ['link', '«plan»', '[plan](«https://»)'],
  ['link', '«https://a.test»', '[¦](https://a.test)'],
  ['bulletList', 'x\na¦', 'x\n- a¦'],
  ['numberedList', '«- a\n- b»', '«1. a\n2. b»'],
  ['quote', '> a¦', 'a¦'],
])('%s turns %j into %j', (format, source, expected) => {
  expect(applyFormat(parseState(source), format)).toEqual(parseState(expected));
});

test.each([
  ['- a¦', '\n', '- a\n- ¦'],
  ['  9) a¦\nb', '\n', '  9) a\n  10) ¦\nb'],
  ['- a\n- ¦', '\n', '- a\n¦'],
  ['```\n- a¦', '\n', null],
  ['see «the plan»', 'https://a.test/x_(1)', 'see [the plan](https://a.test/x_%281%29)¦'],
  ['[plan](«https://»)', 'https://a.test', null],
  ['«https://old.test»', 'https://a.test', null],
  ['`«code»`', 'https://a.test', null],
  ['see ¦', 'https://a.test', null],
])('in %j, entering %j gives %j', (source, insertedText, expected) => {
  const state = parseState(source);
  expect(applyTypingRules(state, insertText(state, insertedText).text)).toEqual(expected && parseState(expected));
});

test('only an unclosed fence before the caret is open', () => {
  expect([3, 7, 11].map((index) => isInCodeFence('a: ```\nb```', index))).toEqual([false, true, false]);
});

test.each([
  [' /Remind me\nlater ', { name: 'remind', argumentText: 'me\nlater' }],
  ...['/usr/bin is full', '/ 2', '// note', '/etc.conf', 'a /b'].map((text) => [text, null]),
])('%j is the command %j', (text, expected) => {
  expect(parseCommand(text)).toEqual(expected);
});

test.each([
  ['me to call Bo tomorrow at 10', 'call Bo', [14, 10]],
  ['me in 20 minutes to stretch', 'stretch', [13, 14, 20]],
  ['me on Friday to book the room for March', 'book the room for March', [15, 9]],
  ['me about the invoice at 5pm', 'the invoice', [13, 17]],
])('/remind %s', (argumentText, text, timeParts) => {
  expect(parseReminder(argumentText, NOW, findDates)).toEqual({
    text,
    remindAt: new Date(2027, 0, ...timeParts).getTime(),
  });
});

test.each([
  ['me to call Bo', 'reminder-unreadable'],
  ['me tomorrow', 'reminder-unreadable'],
  ['@Bo to call tomorrow', 'reminder-self-only'],
  ['me to stretch every Monday', 'reminder-repeating'],
  ['me to call yesterday', 'time-in-past'],
])('/remind %s fails with %s', (argumentText, code) => {
  expect(() => parseReminder(argumentText, NOW, findDates)).toThrow(expect.objectContaining({ code }));
});

test.each([
  ['🌴 Away until Monday', { emoji: '🌴', text: 'Away', expiresAt: new Date(2027, 0, 18).getTime() }],
  ['Lunch for 30 minutes', { emoji: '💬', text: 'Lunch', expiresAt: new Date(2027, 0, 13, 14, 30).getTime() }],
  ['Back on Monday', { emoji: '💬', text: 'Back on Monday', expiresAt: null }],
])('/status %s', (argumentText, expectedStatus) => {
  expect(parseStatus(argumentText, NOW, findDates)).toEqual(expectedStatus);
});

test.each(['Lunch? | Pizza | Sushi', '“Lunch?” "Pizza" "Sushi"', 'Lunch?\n- Pizza\n- Sushi'])('/poll %j', (text) => {
  expect(parsePollArguments(text)).toMatchObject({ question: 'Lunch?', options: ['Pizza', 'Sushi'] });
});

test.each([
  ['2027-03-13T20:00Z', 'America/New_York', '2027-03-14T13:00Z'],
  ['2027-11-06T20:00Z', 'America/New_York', '2027-11-07T14:00Z'],
  ['2027-04-03T02:00Z', 'Australia/Sydney', '2027-04-03T23:00Z'],
  ['2027-01-13T01:00:30Z', 'Asia/Kathmandu', '2027-01-13T03:15Z'],
])('after %s, the morning in %s is %s', (time, timeZone, expectedTime) => {
  expect(getNextMorning(Date.parse(time), timeZone)).toBe(Date.parse(expectedTime));
});
