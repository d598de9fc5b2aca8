import { act, fireEvent, screen } from '@testing-library/react-native';
import { AudioModule, requestRecordingPermissionsAsync } from 'expo-audio';
import { Linking } from 'react-native';
import { renderPhoneApp } from '../../../../tests/support/phoneApp';

jest.useFakeTimers();
jest.mock('expo-file-system', () => ({
  ...jest.requireActual('expo-file-system'),
  File: jest.fn((uri) => ({ uri, size: 24_000 })),
}));
jest.mock('@dariyd/react-native-pdf-page-image', () => ({}));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('react-native-audio-api', () => ({
  AudioManager: { disableSessionManagement: jest.fn() },
  getAudioDuration: async () => 7,
  decodeAudioData: async () => ({ duration: 7, getChannelData: () => new Float32Array(800).fill(0.5) }),
}));

async function pressMicrophone(granted: boolean) {
  jest.mocked(requestRecordingPermissionsAsync).mockResolvedValue({ granted });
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

test('a recording that the system pauses is stopped and kept', async () => {
  const recorder = {
    uri: 'file:///voice.m4a',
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
});
