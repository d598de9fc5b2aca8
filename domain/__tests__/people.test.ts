import { isMemberOnline, PRESENCE_TIMEOUT_MS } from '../people/presence';
import { buildCustomStatus, statusFormSchema } from '../people/statusForm';

const values = { emoji: '💬', text: 'Busy', expiresAt: 123 };
const SUNDAY_AFTERNOON = new Date(2027, 2, 28, 14, 10, 40).getTime();
const MONDAY_START = new Date(2027, 2, 29).getTime();

test.each([
  ['never', SUNDAY_AFTERNOON, null],
  ['halfHour', SUNDAY_AFTERNOON, new Date(2027, 2, 28, 14, 40).getTime()],
  ['today', SUNDAY_AFTERNOON, MONDAY_START],
  ['week', SUNDAY_AFTERNOON, MONDAY_START],
  ['week', MONDAY_START, new Date(2027, 3, 5).getTime()],
  ['custom', SUNDAY_AFTERNOON, 123],
])('the status duration %s from %d expires at %s', (duration, now, expected) => {
  expect(buildCustomStatus({ ...values, duration }, now).expiresAt).toBe(expected);
});

test('a custom status duration requires a time', () => {
  const { error } = statusFormSchema.safeParse({ ...values, duration: 'custom', expiresAt: null });
  expect(error.issues).toMatchObject([{ path: ['expiresAt'], message: 'time-required' }]);
});

test.each([
  [true, PRESENCE_TIMEOUT_MS - 1, true],
  [true, PRESENCE_TIMEOUT_MS, false],
  [false, 0, false],
])('a presence with isActive %s and an age of %d ms is online: %s', (isActive, ageMs, expected) => {
  expect(isMemberOnline({ isActive, updatedAt: 0 }, ageMs)).toBe(expected);
});
