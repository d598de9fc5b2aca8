import { assignLineIds, listSectionLines } from '../noteLines';

const previousLines = listSectionLines({ id: 'ana', body: 'Ship on Friday\n\n- Bo will tag it', lineIds: ['a', 'b'] });

test.each([
  ['an insertion', 'Agenda\nShip on Friday\n- Bo will tag it', ['2-0', 'a', 'b']],
  ['a move', '- Bo will tag it\nShip on Friday', ['b', 'a']],
  ['edits beside an insertion', 'Agenda\nShip on Monday\nBo will tag it today', ['2-0', 'a', 'b']],
  ['a replacement', 'Ship on Friday\n- Order lunch', ['a', '2-1']],
  ['a similar line before its original', 'Ship on Monday\nShip on Friday', ['2-0', 'a']],
  ['a duplicate', 'Ship on Friday\nShip on Friday', ['a', '2-1']],
])('lines keep their ids through %s', (_name, body, expectedIds) => {
  expect(assignLineIds(previousLines, body, 2)).toEqual(expectedIds);
});
