import { canContainSpeech, SAMPLE_RATE } from '../audioChunk';

test.each([
  ['room noise', 5000, 0, false],
  ['a click', 5000, 10, false],
  ['one quiet word', 5000, 200, true],
  ['a fragment', 500, 500, false],
])('%s, with durationMs %d and soundDurationMs %d, gives %s', (_name, durationMs, soundDurationMs, expected) => {
  const samples = Float32Array.from(
    { length: (SAMPLE_RATE * durationMs) / 1000 },
    (_sample, index) => Math.sin(index / 10) * (index < (SAMPLE_RATE * soundDurationMs) / 1000 ? 0.02 : 0.002),
  );
  expect(canContainSpeech(samples)).toBe(expected);
});
