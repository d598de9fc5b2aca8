import { isPushSuspended, resolvePreferences } from '../preferences';

test.each([
  ['the start of the range', '2027-01-07T21:00Z', {}, true],
  ['the minute before it', '2027-01-07T20:59Z', {}, false],
  ['local midnight', '2027-01-07T23:00Z', {}, true],
  ['the end of the range', '2027-01-08T07:00Z', {}, false],
  ['07:30 before the change to summer time', '2027-03-27T06:30Z', {}, true],
  ['the same UTC time after it', '2027-03-28T06:30Z', {}, false],
  [
    'a range within one day',
    '2027-01-07T06:30Z',
    { timeZone: 'Asia/Kathmandu', startMinute: 735, endMinute: 780 },
    true,
  ],
  ['an empty range', '2027-01-07T21:00Z', { endMinute: 22 * 60 }, false],
  [
    'a local Saturday that is Friday in UTC',
    '2027-01-08T23:00Z',
    { timeZone: 'Pacific/Auckland', allDayWeekdays: ['Sat'] },
    true,
  ],
  ['an unknown time zone', '2027-01-07T21:30Z', { timeZone: 'Invalid/Zone' }, false],
  ['disabled quiet hours', '2027-01-07T23:00Z', { isEnabled: false }, false],
])('quiet hours: %s', (_description, time, changes, expected) => {
  const quietHours = { ...resolvePreferences().quietHours, isEnabled: true, timeZone: 'Europe/Berlin', ...changes };
  expect(isPushSuspended(resolvePreferences({ quietHours }), Date.parse(time))).toBe(expected);
});
