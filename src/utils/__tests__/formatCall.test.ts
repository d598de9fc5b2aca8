import '@/i18n';
import { formatCallOutcome } from '../formatCall';

test.each([
  [4, 'Voice call · 1 min'],
  [18 * 60 + 24, 'Voice call · 18 min'],
])('a call of %i seconds does not read as a time of day', (durationSec, expectedText) => {
  expect(formatCallOutcome({ kind: 'voice', durationSec, participantIds: [] }, 'u1')).toBe(expectedText);
});
