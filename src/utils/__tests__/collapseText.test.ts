import { range } from 'es-toolkit';
import { parseMessageText } from '@domain/messages/parseMessageText';
import { listSpans } from '@domain/messages/textBlocks';
import { collapseBlocks, collapseCode } from '../collapseText';

const createLines = (count, prefix = '') =>
  range(count)
    .map((index) => `${prefix}${index}`)
    .join('\n');
const getCollapsedText = (text) =>
  listSpans(collapseBlocks(parseMessageText(text)))
    .map((span) => span.text)
    .join('');

test('24 lines show whole, and 25 collapse to 12', () => {
  expect(collapseBlocks(parseMessageText(createLines(24)))).toBeNull();
  expect(getCollapsedText(createLines(25))).toBe(createLines(12));
});

test('blank lines count', () => expect(getCollapsedText(`a${'\n'.repeat(2000)}b`)).toBe('a'));

test('a long list keeps its first items', () => {
  expect(collapseBlocks(parseMessageText(createLines(500, '- ')))[0].items).toHaveLength(12);
});

test.each(['word ', '😀', '<@user1234567>'])('a long paragraph of %s is cut between whole units', (unit) => {
  const text = getCollapsedText(unit.repeat(Math.floor(4000 / unit.length)));
  expect(text.replaceAll(unit.trim(), '').trim()).toBe('');
  expect(text).not.toBe('');
});

test('a long code block collapses itself, and not its message', () => {
  expect(collapseBlocks(parseMessageText(`Log:\n\`\`\`\n${createLines(200)}\n\`\`\``))).toBeNull();
  expect(collapseCode(createLines(200))).toBe(createLines(8));
  expect(collapseCode(createLines(14))).toBeNull();
});
