// ─── chunkRecorder.web ───────────────────────────────────────────────────────
// Records a call's microphone in a browser. Each chunk has its own MediaRecorder, since a time slice has no file header.

import { delay, noop } from 'es-toolkit';
import {
  canContainSpeech,
  CHUNK_DURATION_MS,
  MIN_CHUNK_DURATION_MS,
  SAMPLE_RATE,
  type ChunkRecorderOptions,
} from './audioChunk';

const BIT_RATE = 64_000;

/** Settles once `signal` has aborted, and rejects earlier if the recording fails. */
export async function recordChunks({ callStream, signal, onChunk }: ChunkRecorderOptions): Promise<void> {
  const mime = MediaRecorder.isTypeSupported('audio/webm') ? 'audio/webm' : 'audio/mp4';
  const decoder = new OfflineAudioContext({ length: 1, sampleRate: SAMPLE_RATE });
  while (!signal.aborted) {
    const recorder = new MediaRecorder(callStream, { mimeType: mime, audioBitsPerSecond: BIT_RATE });
    const recording = new Promise<Blob>((resolve) => (recorder.ondataavailable = ({ data }) => resolve(data)));
    recorder.start();
    const startedAt = Date.now();
    // The recorder stops automatically when the microphone is disconnected.
    await Promise.race([recording, delay(CHUNK_DURATION_MS, { signal }).catch(noop)]);
    const durationMs = Date.now() - startedAt;
    recorder.stop();
    const bytes = new Uint8Array(await (await recording).arrayBuffer());
    if (durationMs < MIN_CHUNK_DURATION_MS || bytes.length === 0)
      throw new Error(`The recording ended at durationMs ${durationMs} with ${bytes.length} bytes`);
    // Decoding detaches its argument.
    const audio = await decoder.decodeAudioData(bytes.slice().buffer);
    if (canContainSpeech(audio.getChannelData(0))) onChunk({ bytes, mime });
  }
}
