// ─── chunkRecorder ───────────────────────────────────────────────────────────
// Records a phone's microphone beside a call, since react-native-webrtc gives no access to a track's samples.
// expo-audio is unsuitable: it switches the iOS audio session out of its voice chat mode, and pauses in the background.

import encodeWav from 'audiobuffer-to-wav';
import { delay, Mutex, noop } from 'es-toolkit';
import { AudioManager, AudioRecorder, type AudioBuffer, type Result } from 'react-native-audio-api';
import { SECOND_MS } from '@domain/common/durations';
import { canContainSpeech, CHUNK_DURATION_MS, SAMPLE_RATE, type ChunkRecorderOptions } from './audioChunk';

const BUFFER_OPTIONS = {
  sampleRate: SAMPLE_RATE,
  channelCount: 1,
  bufferLength: (SAMPLE_RATE * CHUNK_DURATION_MS) / SECOND_MS,
};
/** An interruption by a phone call stops the buffers without an error event. */
const BUFFER_TIMEOUT_MS = 2 * CHUNK_DURATION_MS;
/** The last buffer's event passes through another thread, and can arrive after `stop` has resolved. */
const LISTENER_REMOVAL_DELAY_MS = SECOND_MS;

/** iOS recorders share one input node, which a late `stop` would detach from the next recorder. */
const recorderMutex = new Mutex();

// The call owns the iOS audio session.
AudioManager.disableSessionManagement();

function assertSuccess(result: Result<object>): void {
  if (result.status === 'error') throw new Error(result.message);
}

async function runRecorder({ signal, onChunk }: ChunkRecorderOptions): Promise<void> {
  const recorder = new AudioRecorder();
  let bufferCount = 0;
  const handleBuffer = ({ buffer }: { buffer: AudioBuffer }): void => {
    bufferCount += 1;
    if (canContainSpeech(buffer.getChannelData(0)))
      onChunk({ bytes: new Uint8Array(encodeWav(buffer)), mime: 'audio/wav' });
  };
  try {
    assertSuccess(recorder.onAudioReady(BUFFER_OPTIONS, handleBuffer));
    assertSuccess(await recorder.start());
    while (!signal.aborted) {
      const previousCount = bufferCount;
      await delay(BUFFER_TIMEOUT_MS, { signal }).catch(noop);
      if (!signal.aborted && bufferCount === previousCount)
        throw new Error(`The recorder delivered no buffer in ${BUFFER_TIMEOUT_MS} ms`);
    }
  } finally {
    await recorder.stop();
    setTimeout(() => recorder.clearOnAudioReady(), LISTENER_REMOVAL_DELAY_MS);
  }
}

/** Settles once `signal` has aborted, and rejects earlier if the recording fails. */
export async function recordChunks(options: ChunkRecorderOptions): Promise<void> {
  await recorderMutex.acquire();
  try {
    if (!options.signal.aborted) await runRecorder(options);
  } finally {
    recorderMutex.release();
  }
}
