// ─── devicePlatform ──────────────────────────────────────────────────────────
// Capture, audio routing and background calls on phones.

import { noop, once } from 'es-toolkit';
import { t } from 'i18next';
import { DeviceEventEmitter, PermissionsAndroid, Platform } from 'react-native';
import backgroundService from 'react-native-background-actions';
import inCallManager from 'react-native-incall-manager';
import { MediaStream as NativeMediaStream, registerGlobals } from 'react-native-webrtc';
import { subscribeToForegroundReturn } from '../common/foregroundReturn';
import type { CallDevice, CallPlatform } from './callPlatform';

const ANDROID_12_API_LEVEL = 31;
/** In ascending priority. Android ignores a route that is not connected. */
const HEADSET_ROUTES = ['WIRED_HEADSET', 'BLUETOOTH'];
const AUDIO_ROUTES = ['EARPIECE', 'SPEAKER_PHONE', 'WIRED_HEADSET', 'BLUETOOTH'] as const;

/** The payload of the in-call manager's `onAudioDeviceChanged`, which only Android emits. */
interface AudioRouteStatus {
  /** A JSON array. */
  availableAudioDeviceList: string;
  selectedAudioDevice: string;
}

let audioRoutes: CallDevice[] = [];

// The transports use the standard globals, so that phones and browsers share them.
registerGlobals();

/** Android keeps the microphone and JavaScript timers running only under a foreground service. iOS has its audio mode. */
function startForegroundService(): void {
  if (Platform.OS !== 'android') return;
  // If the system rejects the service, the call still works in the foreground.
  backgroundService
    .start(() => new Promise(noop), {
      taskName: 'call',
      taskTitle: t('calls.inProgress'),
      taskDesc: t('calls.returnToCall'),
      taskIcon: { name: 'notification_icon', type: 'drawable' },
      foregroundServiceType: ['microphone'],
    })
    .catch(noop);
}

/** The in-call manager ignores Bluetooth headsets unless the permission is granted when it starts. */
const requestBluetoothPermission = once(async (): Promise<void> => {
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL)
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT).catch(noop);
});

/** Operations keep their order. A capture waits too, because Android shows one permission prompt at a time. */
function runAfterBluetoothPrompt<Result>(runOperation: () => Result | Promise<Result>): Promise<Result> {
  return requestBluetoothPermission().then(runOperation);
}

function routeAudio(isSpeakerOn: boolean): void {
  inCallManager.setForceSpeakerphoneOn(isSpeakerOn);
  // On Android `false` selects the earpiece even if a headset is connected.
  if (Platform.OS === 'android' && !isSpeakerOn)
    for (const route of HEADSET_ROUTES) inCallManager.chooseAudioRoute(route).catch(noop);
}

function listAudioRoutes({ availableAudioDeviceList, selectedAudioDevice }: AudioRouteStatus): CallDevice[] {
  const availableIds = JSON.parse(availableAudioDeviceList) as string[];
  return AUDIO_ROUTES.filter((deviceId) => availableIds.includes(deviceId)).map((deviceId) => ({
    deviceId,
    kind: 'audiooutput',
    label: t(`calls.audioRoutes.${deviceId}`),
    route: { isActive: deviceId === selectedAudioDevice, isLoudspeaker: deviceId === 'SPEAKER_PHONE' },
  }));
}

export const devicePlatform: CallPlatform = {
  captureDevice: (constraints) => runAfterBluetoothPrompt(() => navigator.mediaDevices.getUserMedia(constraints)),
  captureScreen: () => navigator.mediaDevices.getDisplayMedia(),
  releaseStream: (stream) => {
    // `stop()` on a track only disables it, and keeps the native capturer.
    if (stream instanceof NativeMediaStream) stream.release();
  },
  listDevices: () => Promise.resolve(audioRoutes),
  selectAudioRoute: (deviceId) =>
    void runAfterBluetoothPrompt(() => inCallManager.chooseAudioRoute(deviceId)).catch(noop),
  subscribeToDeviceChanges: (onChange) => {
    const subscription = DeviceEventEmitter.addListener('onAudioDeviceChanged', (status: AudioRouteStatus) => {
      audioRoutes = listAudioRoutes(status);
      onChange();
    });
    return () => {
      subscription.remove();
      audioRoutes = [];
    };
  },
  subscribeToExit: () => noop,
  // Android disconnects the camera of an app in the background, which react-native-webrtc only logs.
  subscribeToCameraAvailability: Platform.OS === 'android' ? subscribeToForegroundReturn : undefined,
  isSpeakerOnInitially: (kind) => kind === 'video',
  startAudio: (kind) => {
    void runAfterBluetoothPrompt(() => inCallManager.start({ media: kind === 'video' ? 'video' : 'audio' }));
    return {
      setSpeakerOn: (isSpeakerOn) => void runAfterBluetoothPrompt(() => routeAudio(isSpeakerOn)),
      setOutputDevice: noop,
      // react-native-webrtc plays every remote audio track itself.
      setRemoteStreams: noop,
      enableBackgroundMode: once(startForegroundService),
      stopAudio: () => {
        void runAfterBluetoothPrompt(() => inCallManager.stop());
        if (Platform.OS === 'android') backgroundService.stop().catch(noop);
      },
    };
  },
};
