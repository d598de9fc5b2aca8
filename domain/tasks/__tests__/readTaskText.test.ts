import { findDates } from '../../common/findDates';
import { readTaskText } from '../readTaskText';

const PEOPLE = [
  { userId: 'ana', displayName: 'Ana Lee' },
  { userId: 'bo', displayName: 'Bo Kim' },
  { userId: 'zoe', displayName: 'Zoë Hart' },
  { userId: 'sam1', displayName: 'Sam Ito' },
  { userId: 'sam2', displayName: 'Sam Roy' },
];
// A Wednesday.
const CONTEXT = { referenceTime: new Date(2027, 0, 13, 15).getTime(), authorId: 'ana', preferredIds: [] };

test.each([
  ['@B send the list by Monday', 'bo', '2027-01-18', 'Send the list'],
  ['@Bo Kim can you review the plan before Friday?', 'bo', '2027-01-15', 'Review the plan'],
  ['Bo will tag the release tomorrow.', 'bo', '2027-01-14', 'Tag the release'],
  ['zoe to book the room by 3 March', 'zoe', '2027-03-03', 'Book the room'],
  ['I’ll write the guide today', 'ana', '2027-01-13', 'Write the guide'],
  ['@Sam Roy: prepare Friday’s demo by tomorrow', 'sam2', '2027-01-14', 'Prepare Friday’s demo'],
  ['Send the list to @Bo', 'bo', null, 'Send the list to @Bo'],
  ['@Sam send the list', null, null, '@Sam send the list'],
  ['@channel write to bo@example.com now', null, null, '@channel write to bo@example.com now'],
  ['Book the second interview for 2 hours', null, null, 'Book the second interview for 2 hours'],
  ['Explain what broke yesterday', null, null, 'Explain what broke yesterday'],
])('reads %j', (text, ownerId, dueDate, title) => {
  expect(readTaskText(text, PEOPLE, CONTEXT, findDates)).toEqual({
    ownerId,
    dueAt: dueDate && Date.parse(dueDate),
    title,
  });
});

test('a participant takes precedence over a namesake', () => {
  expect(readTaskText('Sam will call', PEOPLE, { ...CONTEXT, preferredIds: ['sam2'] }, findDates).ownerId).toBe('sam2');
});
