import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import backgroundService from 'react-native-background-actions';
import inCallManager from 'react-native-incall-manager';
import { MediaStream } from 'react-native-webrtc';
import { connectivityStore } from '@/services/common/connectivity';
import { renderPhoneApp } from '../../../../tests/support/phoneApp';

jest.useFakeTimers();
jest.mock('@/services/calls/callServer', () => ({
  createCallServer: () => ({ joinCall: () => new Promise(() => undefined) }),
}));

test('a video call opens the devices, routes the audio, and releases both on hang-up', async () => {
  const release = jest.fn();
  const stream = { release, toURL: () => 'stream-url', getAudioTracks: () => [], getVideoTracks: () => [] };
  const getUserMedia = jest.fn(async () => Object.assign(new MediaStream(), stream));
  globalThis.navigator = { ...globalThis.navigator, mediaDevices: { getUserMedia } };
  const { crashReporter } = await renderPhoneApp('w/w1/c/c1');
  const pressButton = async (name, role = 'button') => {
    const button = await screen.findByRole(role, { name });
    await act(async () => fireEvent.press(button));
  };

  await pressButton('Start video call');
  expect(await screen.findByText(/Calls need a connection/)).toBeOnTheScreen();
  // A state change would make the session reconnect to Firestore.
  connectivityStore.getState().isOnline = true;
  await pressButton('Start video call');
  await pressButton('Flip camera');
  expect(getUserMedia.mock.lastCall).toMatchObject([{ video: { facingMode: 'environment' } }]);
  expect(screen.UNSAFE_getByType('RTCView').props).toMatchObject({ streamURL: 'stream-url', mirror: false });
  expect(inCallManager.start).toHaveBeenCalledWith({ media: 'video' });
  expect(backgroundService.start).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  await pressButton('Speaker', 'switch');
  expect(inCallManager.setForceSpeakerphoneOn).toHaveBeenLastCalledWith(false);

  await pressButton('Minimize');
  await pressButton('Hang up');
  expect(release).toHaveBeenCalledTimes(getUserMedia.mock.calls.length);
  expect(inCallManager.stop).toHaveBeenCalledTimes(1);
  expect(crashReporter.reportError).not.toHaveBeenCalled();
});
