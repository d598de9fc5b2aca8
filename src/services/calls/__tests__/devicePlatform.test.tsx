import '@/i18n';
import { DeviceEventEmitter, PermissionsAndroid, Platform } from 'react-native';
import inCallManager from 'react-native-incall-manager';
import { mockAppState } from '../../../../tests/support/appState';
import { INITIAL_LOCAL_MEDIA } from '../callState';
import { devicePlatform } from '../devicePlatform';
import { LocalMedia } from '../localMedia';
import { playCallTone } from '../ringtone';

jest.useFakeTimers();

const changeAppState = mockAppState();

test('the ringback tone is generated on Android and bundled on iOS', () => {
  playCallTone('outgoing');
  expect(inCallManager.startRingback).toHaveBeenCalledWith({ android: '_DTMF_', ios: '_BUNDLE_' }[Platform.OS]);
});

test('only Android opens the camera again after an app switch, and only if it was on', async () => {
  const captureDevice = jest.fn(async () => ({ getVideoTracks: () => [] }));
  const media = new LocalMedia({ ...devicePlatform, captureDevice }, INITIAL_LOCAL_MEDIA, jest.fn());
  const switchApps = () => {
    changeAppState('background', 'active');
    return jest.advanceTimersByTimeAsync(0);
  };
  await switchApps();
  expect(captureDevice).not.toHaveBeenCalled();
  await media.setVideoSource('camera');
  await switchApps();
  expect(media.getState().localVideoStream).toBe(await captureDevice.mock.results.at(-1).value);
  media.releaseDevices();
  await switchApps();
  expect(captureDevice).toHaveBeenCalledTimes({ android: 2, ios: 1 }[Platform.OS]);
});

test('on Android 12 a call waits for the Bluetooth prompt, and prefers a headset to the earpiece', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(31);
  let resolvePrompt;
  const requestPermission = jest
    .spyOn(PermissionsAndroid, 'request')
    .mockReturnValue(new Promise((resolve) => (resolvePrompt = resolve)));
  const getUserMedia = jest.fn();
  globalThis.navigator = { ...globalThis.navigator, mediaDevices: { getUserMedia } };

  const audio = devicePlatform.startAudio('video');
  audio.setSpeakerOn(false);
  const capture = devicePlatform.captureDevice({ audio: true });
  await jest.advanceTimersByTimeAsync(0);
  expect(inCallManager.start).not.toHaveBeenCalled();
  expect(getUserMedia).not.toHaveBeenCalled();

  resolvePrompt('denied');
  await capture;
  expect(requestPermission.mock.calls).toEqual([['android.permission.BLUETOOTH_CONNECT']]);
  expect(inCallManager.start).toHaveBeenCalledWith({ media: 'video' });
  expect(inCallManager.chooseAudioRoute.mock.calls).toEqual([['WIRED_HEADSET'], ['BLUETOOTH']]);
  expect(getUserMedia).toHaveBeenCalledWith({ audio: true });
});

test('the routes that the in-call manager reports can be chosen, and set the Speaker switch', async () => {
  const media = new LocalMedia(devicePlatform, { isSpeakerOn: true, deviceChoices: {}, devices: [] }, jest.fn());
  DeviceEventEmitter.emit('onAudioDeviceChanged', {
    availableAudioDeviceList: '["BLUETOOTH","SPEAKER_PHONE","EARPIECE"]',
    selectedAudioDevice: 'SPEAKER_PHONE',
  });
  await jest.advanceTimersByTimeAsync(0);
  const { devices } = media.getState();
  expect(devices.map(({ label, route }) => [label, route.isActive])).toEqual([
    ['Phone', false],
    ['Loudspeaker', true],
    ['Bluetooth', false],
  ]);
  media.selectDevice(devices[0]);
  await jest.advanceTimersByTimeAsync(0);
  expect(inCallManager.chooseAudioRoute).toHaveBeenLastCalledWith('EARPIECE');
  expect(media.getState()).toEqual({ isSpeakerOn: false, deviceChoices: {}, devices });
  media.releaseDevices();
});
