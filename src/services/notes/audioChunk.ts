// ─── audioChunk ──────────────────────────────────────────────────────────────
// The types and constants that the chunk recorders of phones and browsers share.

import { SECOND_MS } from '@domain/common/durations';
import type { ChunkMime } from '@domain/notes/notesCallables';

export const CHUNK_DURATION_MS = 5 * SECOND_MS;
export const MIN_CHUNK_DURATION_MS = SECOND_MS;
/** The input rate of Whisper models. */
export const SAMPLE_RATE = 16_000;

/** -46 dBFS. */
const MIN_AUDIBLE_AMPLITUDE = 0.005;
/** 50 ms, which is longer than a click and shorter than a syllable. */
const MIN_AUDIBLE_SAMPLE_COUNT = SAMPLE_RATE / 20;

/** A complete audio file. */
export interface AudioChunk {
  bytes: Uint8Array;
  mime: ChunkMime;
}

export interface ChunkRecorderOptions {
  /** The call's microphone. */
  callStream: MediaStream;
  /** Ends the recording. The chunk in progress still reaches `onChunk`. */
  signal: AbortSignal;
  /** Gets only the chunks that pass `canContainSpeech`. */
  onChunk: (chunk: AudioChunk) => void;
}

/** False for silence, for which Whisper hallucinates text. `samples` has SAMPLE_RATE. */
export function canContainSpeech(samples: Float32Array): boolean {
  return (
    (samples.length / SAMPLE_RATE) * SECOND_MS >= MIN_CHUNK_DURATION_MS &&
    samples.filter((sample) => Math.abs(sample) >= MIN_AUDIBLE_AMPLITUDE).length >= MIN_AUDIBLE_SAMPLE_COUNT
  );
}
