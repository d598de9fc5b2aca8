import { readFileSync } from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AudioModule, requestRecordingPermissionsAsync } from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { Linking, Platform } from 'react-native';
import { UserStorage } from '@/services/common/userStorage';
import { convertRecording } from '@/services/media/voice/convertRecording';
import { Outbox } from '@/services/outbox/outbox';
import { outboxPlatform } from '@/services/outbox/outboxPlatform';
import { renderPhoneApp } from '../../../../tests/support/phoneApp';

jest.useFakeTimers();
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('@dariyd/react-native-pdf-page-image', () => ({}));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('react-native-audio-api', () => ({
  AudioManager: { disableSessionManagement: jest.fn() },
  getAudioDuration: async () => 7,
  decodeAudioData: async () => ({ duration: 7, getChannelData: () => new Float32Array(800).fill(0.5) }),
}));

async function pressMicrophone(isGranted: boolean) {
  jest.mocked(requestRecordingPermissionsAsync).mockResolvedValue({ granted: isGranted });
  await renderPhoneApp('w/w1/c/c1');
  fireEvent.press(await screen.findByRole('button', { name: 'Record a voice message' }));
}

test('a denied microphone is explained, with a link to settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await pressMicrophone(false);
  fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));
  expect(screen.getByText(/needs the microphone/)).toBeOnTheScreen();
  expect(openSettings).toHaveBeenCalled();
});

test('the second tap of a double tap on Send does not open the microphone', async () => {
  jest.mocked(requestRecordingPermissionsAsync).mockClear().mockResolvedValue({ granted: false });
  await renderPhoneApp('w/w1/c/c1');
  fireEvent.changeText(await screen.findByTestId('composer-input'), 'Listen to this');
  await act(async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Send' }));
    await jest.advanceTimersByTimeAsync(0);
  });
  for (const expectedRequestCount of [0, 1]) {
    fireEvent.press(screen.getByRole('button', { name: 'Record a voice message' }));
    await act(() => jest.advanceTimersByTimeAsync(300));
    expect(requestRecordingPermissionsAsync).toHaveBeenCalledTimes(expectedRequestCount);
  }
});

async function startRecording() {
  await AsyncStorage.clear();
  const recordedFile = new File(Paths.cache, 'voice.aac');
  recordedFile.create({ overwrite: true });
  recordedFile.write(new Uint8Array(readFileSync('tests/fixtures/media/audio-speech.aac')));
  const recorder = {
    uri: recordedFile.uri,
    isRecording: true,
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    stop: async () => undefined,
    release: jest.fn(),
  };
  jest.mocked(AudioModule.AudioRecorder).mockReturnValue(recorder);
  await pressMicrophone(true);
  await screen.findByText('Recording');
  return recorder;
}

/** Restores the outbox as a new process does, after the system has emptied the cache. */
async function restoreDrafts() {
  for (const entry of Paths.cache.list()) entry.delete();
  const outbox = new Outbox({ storage: new UserStorage('u1'), platform: outboxPlatform, isOnline: () => false });
  await outbox.restoreState();
  const { entries, localFiles } = outbox.store.getState();
  return { drafts: entries.filter(({ kind }) => kind === 'message'), files: Object.values(localFiles) };
}

function readBoxType({ uri }) {
  return Buffer.from(new File(uri).bytesSync()).toString('latin1', 4, 8);
}

test('a running recording is restored after a crash, and converted for its upload', async () => {
  await startRecording();
  expect(AudioModule.AudioRecorder).toHaveBeenLastCalledWith(
    expect.objectContaining({ extension: '.aac', ...(Platform.OS === 'android' && { outputFormat: 'aac_adts' }) }),
  );
  await act(() => jest.advanceTimersByTimeAsync(3500));
  const { drafts, files } = await restoreDrafts();
  expect(drafts).toMatchObject([{ status: 'draft', content: { attachments: [{ durationSec: 3 }] } }]);
  const convertedFile = await convertRecording(files[0]);
  expect([convertedFile.mime, readBoxType(convertedFile)]).toEqual(['audio/mp4', 'ftyp']);
});

test('a recording that the system pauses is stopped and kept as MP4, also after a restart', async () => {
  const recorder = await startRecording();
  recorder.isRecording = false;
  await act(() => jest.advanceTimersByTimeAsync(500));
  expect(await screen.findByText('0:07')).toBeOnTheScreen();
  expect(screen.getByText(/was interrupted/)).toBeOnTheScreen();
  expect(recorder.release).toHaveBeenCalled();

  const { drafts, files } = await restoreDrafts();
  expect(drafts).toMatchObject([
    { status: 'draft', content: { attachments: [{ durationSec: 7, mime: 'audio/mp4' }] } },
  ]);
  expect(files.map(readBoxType)).toEqual(['ftyp']);
});
