import { getCallResult } from '../callSummaries';

test('only someone who neither called nor declined has missed an unanswered call', () => {
  const call = { kind: 'video', durationSec: null, participantIds: ['ana'], declinedUserIds: ['bo'] };
  expect(['ana', 'bo', 'cy'].map((userId) => getCallResult(call, userId))).toEqual([
    'unanswered',
    'declined',
    'missed',
  ]);
});
