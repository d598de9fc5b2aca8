// ─── audioChunk ──────────────────────────────────────────────────────────────
// What the chunk recorders of phones and browsers have in common.

import { SECOND_MS } from '@domain/common/durations';
import type { ChunkMime } from '@domain/notes/notesCallables';

export const CHUNK_DURATION_MS = 5 * SECOND_MS;

/** A complete audio file. */
export interface AudioChunk {
  bytes: Uint8Array;
  mime: ChunkMime;
  durationMs: number;
}

export interface ChunkRecorderOptions {
  /** The call's microphone. */
  callStream: MediaStream;
  /** Ends the recording. The chunk in progress still reaches `onChunk`. */
  signal: AbortSignal;
  /** Gets no chunk that is shorter than MIN_CHUNK_DURATION_MS. */
  onChunk: (chunk: AudioChunk) => void;
}
