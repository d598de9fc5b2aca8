import { computeNextDueDate } from '../computeNextDueDate';

test.each([
  ['daily', '2027-01-08', '2027-01-08', '2027-01-09'],
  ['weekdays', '2027-01-08', '2027-01-08', '2027-01-11'],
  ['weekly', '2027-01-08', '2027-01-25', '2027-01-29'],
  ['monthly', '2027-01-31', '2027-01-31', '2027-02-28'],
  ['monthly', '2027-01-31', '2027-02-28', '2027-03-31'],
  ['yearly', '2028-02-29', '2028-02-29', '2029-02-28'],
])('%s from %s, after %s, is due on %s', (recurrence, startDate, afterDate, expected) => {
  expect(computeNextDueDate(recurrence, Date.parse(startDate), Date.parse(afterDate))).toBe(Date.parse(expected));
});
