// ─── microphone.web ──────────────────────────────────────────────────────────
// Records with MediaRecorder. expo-audio's browser recorder loses its data when the microphone is disconnected.

import pTimeout from 'p-timeout';
import { MINUTE_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import { VOICE_FORMAT } from '@domain/media/voice';
import { createLocalFile } from '../localFiles';
import type { MicrophoneCapture } from './microphoneCapture';

/** In order of preference. */
const RECORDING_MIME_TYPES = ['audio/mp4;codecs=mp4a.40.2', 'audio/webm'];
const TRANSCODE_TIMEOUT_MS = 2 * MINUTE_MS;

async function openMicrophone(): Promise<MediaStream> {
  try {
    return await navigator.mediaDevices.getUserMedia({ audio: { channelCount: VOICE_FORMAT.numberOfChannels } });
  } catch (error) {
    const isDenied = error instanceof DOMException && error.name === 'NotAllowedError';
    throw new DomainError(isDenied ? 'microphone-blocked' : 'microphone-unavailable', String(error));
  }
}

/** With `callStream`, records a call's microphone in the browser's own format, and leaves its tracks running. */
export async function startCapture(
  baseName: string,
  onInterruption: () => void,
  callStream?: MediaStream,
): Promise<MicrophoneCapture> {
  const stream = callStream ?? (await openMicrophone());
  const ownTracks = callStream ? [] : stream.getTracks();
  const mimeType = RECORDING_MIME_TYPES.find((type) => MediaRecorder.isTypeSupported(type));
  const recorder = new MediaRecorder(stream, { mimeType, audioBitsPerSecond: VOICE_FORMAT.bitRate });
  const recording = new Promise<Blob>((resolve) => (recorder.ondataavailable = ({ data }) => resolve(data)));
  recorder.onstop = onInterruption;
  for (const track of ownTracks) track.onmute = onInterruption;
  recorder.start();
  // The encoder loads while the user speaks.
  const codecs = callStream ? Promise.resolve(null) : import('../audioCodecs.web').catch(() => null);

  const stopRecorder = (): Promise<Blob> => {
    recorder.onstop = null;
    recorder.stop();
    for (const track of ownTracks) track.stop();
    return recording;
  };
  return {
    finishCapture: async () => {
      const original = await stopRecorder();
      const transcoding = codecs.then((loaded) => loaded?.transcodeRecording(original) ?? original);
      // A recording that cannot be converted is kept in the browser's own format.
      const blob = await pTimeout(transcoding, { milliseconds: TRANSCODE_TIMEOUT_MS }).catch(() => original);
      const mime = blob.type.replace(/;.*/, '');
      const name = baseName + (mime === VOICE_FORMAT.mime ? VOICE_FORMAT.extension : '.webm');
      return createLocalFile(blob, { name, mime });
    },
    cancelCapture: async () => void (await stopRecorder()),
  };
}
