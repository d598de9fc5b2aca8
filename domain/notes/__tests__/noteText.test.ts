import { mergeNoteBodies } from '../mergeNoteBodies';
import { findLineAtIndex, removeListMarker } from '../noteLines';

test.each([
  ['a local deletion', 'a\nb', 'a', 'a\nb', 'a'],
  ['edits of different lines', 'a\nb\nc', 'A\nb\nc', 'a\nb\nC', 'A\nb\nC'],
  ['lines that both devices appended', 'a', 'a\nlocal', 'a\nremote', 'a\nremote\nlocal'],
  ['text typed before the stored version loaded', '', 'local', 'remote', 'remote\nlocal'],
  ['a line continued after a lost acknowledgement', 'Ship', 'Ship on Friday', 'Ship on', 'Ship on Friday'],
  ['a line that the other device continued', 'Ship', 'Ship on', 'Ship on Friday', 'Ship on Friday'],
])('mergeNoteBodies keeps %s', (_name, baseBody, localBody, remoteBody, expected) => {
  expect(mergeNoteBodies(baseBody, localBody, remoteBody)).toBe(expected);
});

test.each([
  [0, 'first'],
  [5, 'first'],
  [6, 'first'],
  [7, 'second'],
  [Infinity, 'second'],
])('findLineAtIndex at index %d returns %j', (index, expected) => {
  expect(findLineAtIndex('first\n\nsecond\n', index)).toBe(expected);
});

test.each([
  ['- [ ] Call Dee', 'Call Dee'],
  ['2. Call Dee', 'Call Dee'],
  ['-5 degrees', '-5 degrees'],
])('removeListMarker(%j) returns %j', (line, expected) => {
  expect(removeListMarker(line)).toBe(expected);
});
