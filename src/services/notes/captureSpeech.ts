// ─── captureSpeech ───────────────────────────────────────────────────────────
// Records the user's microphone during a call in short chunks, and sends each to be transcribed.

import { fromByteArray } from 'base64-js';
import { clamp, delay, noop } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import type { CallableInput } from '@domain/callables';
import type { CallKey } from '@domain/calls/call';
import { SECOND_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import {
  chunkMimeSchema,
  MAX_CHUNK_AGE_MS,
  MAX_CHUNK_DURATION_MS,
  MIN_CHUNK_DURATION_MS,
} from '@domain/notes/notesCallables';
import { isConnectionError } from '../common/normalizeError';
import { deleteLocalFile, readFileRange } from '../media/localFiles';
import { startCapture } from '../media/voice/microphone';

const CHUNK_DURATION_MS = 5 * SECOND_MS;
const RETRY_DELAY_MS = 5 * SECOND_MS;

type ChunkRequest = Omit<CallableInput<'transcribeChunk'>, keyof CallKey>;
type RecordedChunk = Omit<ChunkRequest, 'ageMs'> & { endedAt: number };

interface SpeechCaptureOptions {
  callStream: MediaStream;
  /** Ends the capture. The chunk in progress is still sent. */
  signal: AbortSignal;
  sendChunk: (request: ChunkRequest) => Promise<void>;
  /** Called for each chunk: with its failure, or with null once the server has accepted it. */
  onResult: (error: DomainError | null) => void;
}

/** Returns null when `signal` ends the chunk before MIN_CHUNK_DURATION_MS. */
async function recordChunk({ callStream, signal }: SpeechCaptureOptions): Promise<RecordedChunk | null> {
  const chunkId = randomUUID();
  const chunkController = new AbortController();
  const endChunk = (): void => chunkController.abort();
  const capture = await startCapture(chunkId, endChunk, callStream);
  const startedAt = Date.now();
  signal.addEventListener('abort', endChunk);
  if (!signal.aborted) await delay(CHUNK_DURATION_MS, { signal: chunkController.signal }).catch(noop);
  signal.removeEventListener('abort', endChunk);

  const endedAt = Date.now();
  const durationMs = Math.min(endedAt - startedAt, MAX_CHUNK_DURATION_MS);
  if (durationMs < MIN_CHUNK_DURATION_MS) {
    await capture.cancelCapture();
    if (signal.aborted) return null;
    throw new Error(`The capture was interrupted at durationMs ${durationMs}`);
  }
  const file = await capture.finishCapture();
  const bytes = await readFileRange(file, 0, file.sizeBytes).finally(() => deleteLocalFile(file));
  if (bytes.length === 0) throw new Error(`chunkId ${chunkId} has sizeBytes 0`);
  return { chunkId, audio: fromByteArray(bytes), mime: chunkMimeSchema.parse(file.mime), durationMs, endedAt };
}

/** Retries after a connection error while the chunk is younger than MAX_CHUNK_AGE_MS. */
async function deliverChunk(chunk: RecordedChunk, options: SpeechCaptureOptions): Promise<void> {
  const { endedAt, ...request } = chunk;
  try {
    await options.sendChunk({ ...request, ageMs: clamp(Date.now() - endedAt, 0, MAX_CHUNK_AGE_MS) });
    options.onResult(null);
  } catch (error) {
    if (!isConnectionError(error) || Date.now() + RETRY_DELAY_MS - endedAt > MAX_CHUNK_AGE_MS)
      return options.onResult(new DomainError('transcription-failed', String(error)));
    await delay(RETRY_DELAY_MS);
    await deliverChunk(chunk, options);
  }
}

export async function captureSpeech(options: SpeechCaptureOptions): Promise<void> {
  const { signal, onResult } = options;
  while (!signal.aborted) {
    try {
      const chunk = await recordChunk(options);
      if (chunk) void deliverChunk(chunk, options);
    } catch (error) {
      if (signal.aborted) return;
      onResult(new DomainError('speech-capture-failed', String(error)));
      await delay(RETRY_DELAY_MS, { signal }).catch(noop);
    }
  }
}
