import '@/i18n';
import { DeviceEventEmitter, PermissionsAndroid, Platform } from 'react-native';
import inCallManager from 'react-native-incall-manager';
import { devicePlatform } from '../devicePlatform';
import { LocalMedia } from '../localMedia';

jest.useFakeTimers();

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
