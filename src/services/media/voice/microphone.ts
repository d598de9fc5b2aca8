// ─── microphone ──────────────────────────────────────────────────────────────
// Records from a phone's microphone with expo-audio.

import { AudioModule, RecordingPresets, requestRecordingPermissionsAsync, setAudioModeAsync } from 'expo-audio';
import { File } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Platform } from 'react-native';
import { DomainError } from '@domain/common/errors';
import { VOICE_FORMAT } from '@domain/media/voice';
import { isDeviceInCall } from '../audioSession';
import { copyToCache, createLocalFile } from '../localFiles';
import { CAPTURE_FORMAT, convertRecording } from './convertRecording';
import type { MicrophoneCapture } from './microphoneCapture';

const KEEP_AWAKE_TAG = 'voice-recording';
const RECORDING_MODE = { allowsRecording: true, playsInSilentMode: true, interruptionMode: 'doNotMix' } as const;
const INTERRUPTION_POLL_INTERVAL_MS = 500;

export async function startCapture(baseName: string, onInterruption: () => void): Promise<MicrophoneCapture> {
  const { granted } = await requestRecordingPermissionsAsync();
  if (!granted) throw new DomainError('microphone-denied');

  const { sampleRate, numberOfChannels, bitRate } = VOICE_FORMAT;
  const { mime, extension } = CAPTURE_FORMAT;
  const { ios, android } = RecordingPresets.HIGH_QUALITY;
  // On iOS, the extension selects the container.
  const platformOptions = Platform.OS === 'ios' ? ios : { ...android, outputFormat: 'aac_adts' as const };
  const recorder = new AudioModule.AudioRecorder({
    ...platformOptions,
    sampleRate,
    numberOfChannels,
    bitRate,
    extension,
  });
  const releaseRecorder = async (): Promise<void> => {
    recorder.release();
    await Promise.allSettled([
      isDeviceInCall() ? Promise.resolve() : setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true }),
      deactivateKeepAwake(KEEP_AWAKE_TAG),
    ]);
  };
  try {
    await setAudioModeAsync(RECORDING_MODE);
    await recorder.prepareToRecordAsync();
    // The screen lock would interrupt a long recording.
    await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    recorder.record();
  } catch (error) {
    await releaseRecorder();
    throw new DomainError('microphone-unavailable', String(error));
  }

  const file = new File(recorder.uri ?? '');
  const description = { name: baseName + extension, mime };
  // expo-audio pauses for a phone call or in the background, and emits no event for either.
  const pollTimer = setInterval(() => recorder.isRecording || onInterruption(), INTERRUPTION_POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', (state) => state === 'background' && onInterruption());
  const stopRecorder = (): Promise<void> => {
    clearInterval(pollTimer);
    subscription.remove();
    return recorder.stop().finally(releaseRecorder);
  };
  return {
    finishCapture: async () => {
      await stopRecorder();
      const recording = await convertRecording(await createLocalFile(file.uri, description));
      if (recording.uri !== file.uri) file.delete();
      return recording;
    },
    createCheckpoint: async () => createLocalFile(await copyToCache(file.uri, description.name), description),
    cancelCapture: async () => {
      await stopRecorder();
      if (file.exists) file.delete();
    },
  };
}
