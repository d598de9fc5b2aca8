import { act, fireEvent, screen } from '@testing-library/react-native';
import { AudioModule, requestRecordingPermissionsAsync } from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { Linking } from 'react-native';
import { UserStorage } from '@/services/common/userStorage';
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

test('a recording that the system pauses is stopped and kept, also after a restart with an emptied cache', async () => {
  const recordedFile = new File(Paths.cache, 'voice.m4a');
  recordedFile.create();
  recordedFile.write('samples');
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
  recorder.isRecording = false;
  await act(() => jest.advanceTimersByTimeAsync(500));
  expect(await screen.findByText('0:07')).toBeOnTheScreen();
  expect(screen.getByText(/was interrupted/)).toBeOnTheScreen();
  expect(recorder.release).toHaveBeenCalled();

  recordedFile.delete();
  const outbox = new Outbox({ storage: new UserStorage('u1'), platform: outboxPlatform, isOnline: () => false });
  await outbox.restoreState();
  const { entries, localFiles } = outbox.store.getState();
  expect(entries.filter(({ kind }) => kind === 'message')).toMatchObject([
    { status: 'draft', content: { attachments: [{ durationSec: 7 }] } },
  ]);
  expect(Object.values(localFiles).map(({ uri }) => new File(uri).textSync())).toEqual(['samples']);
});
