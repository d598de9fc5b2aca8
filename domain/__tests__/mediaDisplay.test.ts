import { formatDuration, formatFileSize } from '../media/formatMedia';
import { computeWaveform, WAVEFORM_BAR_COUNT } from '../media/waveform';

test.each([
  [0, '0:00'],
  [4.98, '0:05'],
  [45, '0:45'],
  [59.6, '1:00'],
  [3599.7, '1:00:00'],
  [3725, '1:02:05'],
])('formatDuration(%d) is %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

test.each([
  [0, '0 B'],
  [999, '999 B'],
  [184_449, '184 KB'],
  [999_999, '1 MB'],
  [2e9, '2 GB'],
])('formatFileSize(%d) is %s', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});

test('a waveform follows the level of its samples', () => {
  const samples = new Float32Array(4000).fill(-0.5, 1000, 2000).fill(0.25, 3000);
  expect(computeWaveform(samples)).toEqual(
    [0, 100, 0, 50].flatMap((level) => Array(WAVEFORM_BAR_COUNT / 4).fill(level)),
  );
});

test.each([0, 3, 8000])('%d samples of near silence give a flat waveform', (sampleCount) => {
  expect(computeWaveform(new Float32Array(sampleCount).fill(1e-5))).toEqual(Array(WAVEFORM_BAR_COUNT).fill(0));
});
