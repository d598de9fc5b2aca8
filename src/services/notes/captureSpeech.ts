// ─── captureSpeech ───────────────────────────────────────────────────────────
// Sends the user's microphone during a call to be transcribed, in short chunks, and retries failed chunks.

import { fromByteArray } from 'base64-js';
import { clamp, delay, noop } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import type { CallableInput } from '@domain/callables';
import type { CallKey } from '@domain/calls/call';
import { SECOND_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import { MAX_CHUNK_AGE_MS } from '@domain/notes/notesCallables';
import { isTransientError } from '../common/normalizeError';
import type { AudioChunk, ChunkRecorderOptions } from './audioChunk';
import { recordChunks } from './chunkRecorder';

const RETRY_DELAY_MS = 5 * SECOND_MS;
/** More than two chunks, so that at least one whole chunk was silent during the speech. */
const MAX_UNRECORDED_SPEECH_SEC = 12;

type ChunkRequest = Omit<CallableInput<'transcribeChunk'>, keyof CallKey>;

interface SpeechCaptureOptions extends Omit<ChunkRecorderOptions, 'onChunk'> {
  /** Whether the call's own audio level detects the user's speech. */
  isSpeaking: () => boolean;
  sendChunk: (request: ChunkRequest) => Promise<void>;
  /** Called for each chunk: with its failure, or with null once the server has accepted it. */
  onResult: (error: DomainError | null) => void;
}

/** Retries after a connection error while the chunk is younger than MAX_CHUNK_AGE_MS. */
async function deliverChunk(
  request: Omit<ChunkRequest, 'ageMs'>,
  endedAt: number,
  options: SpeechCaptureOptions,
): Promise<void> {
  try {
    await options.sendChunk({ ...request, ageMs: clamp(Date.now() - endedAt, 0, MAX_CHUNK_AGE_MS) });
    options.onResult(null);
  } catch (error) {
    if (!isTransientError(error) || Date.now() + RETRY_DELAY_MS - endedAt > MAX_CHUNK_AGE_MS)
      return options.onResult(new DomainError('transcription-failed', String(error)));
    await delay(RETRY_DELAY_MS);
    await deliverChunk(request, endedAt, options);
  }
}

export async function captureSpeech(options: SpeechCaptureOptions): Promise<void> {
  const { callStream, signal, isSpeaking, onResult } = options;
  let unrecordedSpeechSec = 0;
  const onChunk = ({ bytes, mime }: AudioChunk): void => {
    unrecordedSpeechSec = 0;
    void deliverChunk({ mime, chunkId: randomUUID(), audio: fromByteArray(bytes) }, Date.now(), options);
  };
  // Android delivers silence, not an error, to a recorder that the call has priority over.
  const checkForSilence = (): void => {
    if (isSpeaking() && ++unrecordedSpeechSec === MAX_UNRECORDED_SPEECH_SEC)
      onResult(new DomainError('speech-capture-failed', `Recorded silence during ${unrecordedSpeechSec} s of speech`));
  };
  while (!signal.aborted) {
    const silenceTimer = setInterval(checkForSilence, SECOND_MS);
    try {
      await recordChunks({ callStream, signal, onChunk }).finally(() => clearInterval(silenceTimer));
    } catch (error) {
      if (signal.aborted) return;
      onResult(new DomainError('speech-capture-failed', String(error)));
      await delay(RETRY_DELAY_MS, { signal }).catch(noop);
    }
  }
}
