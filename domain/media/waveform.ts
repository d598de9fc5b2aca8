// ─── waveform ────────────────────────────────────────────────────────────────
// Reduces audio samples to the bars of a waveform.

import { range } from 'es-toolkit';

export const WAVEFORM_BAR_COUNT = 40;

/** Below this level a recording is silence, which must not be amplified to full height. */
const MIN_PEAK_LEVEL = 0.01;

/** The root mean square of `samples`. */
export function computeLevel(samples: Float32Array): number {
  let sumOfSquares = 0;
  for (let index = 0; index < samples.length; index += 1) sumOfSquares += (samples[index] ?? 0) ** 2;
  return Math.sqrt(sumOfSquares / Math.max(1, samples.length));
}

/** Scales `levels` to integers from 0 to 100. */
export function normalizeLevels(levels: number[]): number[] {
  const peakLevel = Math.max(MIN_PEAK_LEVEL, ...levels);
  return levels.map((level) => Math.round((level / peakLevel) * 100));
}

export function computeWaveform(samples: Float32Array): number[] {
  const barLength = samples.length / WAVEFORM_BAR_COUNT;
  return normalizeLevels(
    range(WAVEFORM_BAR_COUNT).map((index) =>
      computeLevel(samples.subarray(index * barLength, (index + 1) * barLength)),
    ),
  );
}
