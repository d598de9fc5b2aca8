// ─── microphone.web ──────────────────────────────────────────────────────────
// Records with MediaRecorder. expo-audio's browser recorder loses its data when the microphone is disconnected.

import { noop } from 'es-toolkit';
import { DomainError } from '@domain/common/errors';
import { VOICE_FORMAT } from '@domain/media/voice';
import type { LocalFile } from '@/types/localFile';
import { createLocalFile } from '../localFiles';
import type { MicrophoneCapture } from './microphoneCapture';

/** In order of preference. */
const RECORDING_MIME_TYPES = ['audio/mp4;codecs=mp4a.40.2', 'audio/webm'];
const TIMESLICE_MS = 500;

async function openMicrophone(): Promise<MediaStream> {
  try {
    return await navigator.mediaDevices.getUserMedia({ audio: { channelCount: VOICE_FORMAT.numberOfChannels } });
  } catch (error) {
    const isDenied = error instanceof DOMException && error.name === 'NotAllowedError';
    throw new DomainError(isDenied ? 'microphone-blocked' : 'microphone-unavailable', String(error));
  }
}

export async function startCapture(baseName: string, onInterruption: () => void): Promise<MicrophoneCapture> {
  const stream = await openMicrophone();
  const tracks = stream.getTracks();
  const mimeType = RECORDING_MIME_TYPES.find((type) => MediaRecorder.isTypeSupported(type));
  const recorder = new MediaRecorder(stream, { mimeType, audioBitsPerSecond: VOICE_FORMAT.bitRate });
  const chunks: Blob[] = [];
  recorder.ondataavailable = ({ data }) => chunks.push(data);
  const stopEvent = new Promise((resolve) => recorder.addEventListener('stop', resolve));
  recorder.onstop = onInterruption;
  for (const track of tracks) track.onmute = onInterruption;
  recorder.start(TIMESLICE_MS);
  // The encoder that the upload needs loads while the user speaks.
  import('../audioCodecs.web').catch(noop);

  const stopRecorder = async (): Promise<void> => {
    recorder.onstop = null;
    recorder.stop();
    for (const track of tracks) track.stop();
    await stopEvent;
  };
  const joinChunks = (): Promise<LocalFile> => {
    // Without parameters such as `;codecs=opus`.
    const mime = chunks[0]?.type.replace(/;.*/, '') ?? '';
    const name = baseName + (mime === VOICE_FORMAT.mime ? VOICE_FORMAT.extension : '.webm');
    return createLocalFile(new Blob(chunks, { type: mime }), { name, mime });
  };
  return {
    finishCapture: () => stopRecorder().then(joinChunks),
    cancelCapture: stopRecorder,
    createCheckpoint: joinChunks,
  };
}
