import { findTypedFilter, KEYWORD_CHOICES, resolveTypedFilter } from '../typedFilters';

const getTime = (localDate) => new Date(`${localDate}T00:00`).getTime();
const CHOICES = {
  ...KEYWORD_CHOICES,
  in: ['launch', 'launch-eu'].map((label) => ({ label, changes: { conversationId: label } })),
  from: ['Ana', 'Ana Lee', 'Bo Kim', 'Cy Kim', 'Jürgen Roth'].map((label) => ({ label, changes: { authorId: label } })),
};

function resolveText(text, isSubmitted) {
  const filter = findTypedFilter(text);
  return filter && resolveTypedFilter(filter, CHOICES[filter.name] ?? [], { isSubmitted, now: getTime('2026-03-01') });
}

test.each([
  ['plan in:#launch b', { conversationId: 'launch' }, 'plan b'],
  ['In: launch', { conversationId: 'launch' }, ''],
  ['from:@Ana Lee plan', { authorId: 'Ana Lee' }, 'plan'],
  ['from:ana plan', { authorId: 'Ana' }, 'plan'],
  ['from:“Bo Kim” plan', { authorId: 'Bo Kim' }, 'plan'],
  ['from:jurgen plan', { authorId: 'Jürgen Roth' }, 'plan'],
  ['has:links', { hasLink: true }, ''],
  ['is:decision ship', { scope: 'decision' }, 'ship'],
  ['before:2026-03-15', { endTime: getTime('2026-03-15') }, ''],
  ['after:2026-3-15', { startTime: getTime('2026-03-16') }, ''],
  ['after:2025-12', { startTime: getTime('2026-01-01') }, ''],
  ['after:2025', { startTime: getTime('2026-01-01') }, ''],
  ['before:Yesterday', { endTime: getTime('2026-02-28') }, ''],
  ['ship -draft', { excludedWord: 'draft' }, 'ship '],
  ['-"on hold', { excludedWord: '"on hold"' }, ''],
])('%j becomes a filter', (text, changes, remainingText) => {
  expect(resolveText(text, true)).toEqual({ changes, remainingText });
});

test.each([
  ['from:kim', true, 'ambiguous'],
  ['from:nobody', true, 'unknown'],
  ['has:', true, 'unknown'],
  ['before:2026-02-30', true, 'unknown'],
  ['before:03/04/2026', true, 'unknown'],
  ['in:launch', false, 'incomplete'],
  ['from:Bo ', false, 'incomplete'],
  ['from:Ana L', false, 'incomplete'],
  ['"sign in:now" stand-up --force login:bo', true, null],
])('%j with isSubmitted %j is %j', (text, isSubmitted, expectedResolution) => {
  expect(resolveText(text, isSubmitted)).toBe(expectedResolution);
});
