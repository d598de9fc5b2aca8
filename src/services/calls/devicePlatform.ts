// ─── devicePlatform ──────────────────────────────────────────────────────────
// Capture, audio routing and background calls on phones.

import { noop, once } from 'es-toolkit';
import { t } from 'i18next';
import { Platform } from 'react-native';
import backgroundService from 'react-native-background-actions';
import inCallManager from 'react-native-incall-manager';
import { MediaStream as NativeMediaStream, registerGlobals } from 'react-native-webrtc';
import type { CallPlatform } from './callPlatform';

// The transports use the standard globals, so that phones and browsers share them.
registerGlobals();

/** Android keeps the microphone and JavaScript timers running only under a foreground service. iOS has its audio mode. */
function startForegroundService(): void {
  if (Platform.OS !== 'android') return;
  // If the system refuses the service, the call still works in the foreground.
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

export const devicePlatform: CallPlatform = {
  captureDevice: (constraints) => navigator.mediaDevices.getUserMedia(constraints),
  captureScreen: () => navigator.mediaDevices.getDisplayMedia(),
  releaseStream: (stream) => {
    // `stop()` on a track only disables it, and keeps the native capturer.
    if (stream instanceof NativeMediaStream) stream.release();
  },
  startAudio: (kind) => {
    inCallManager.start({ media: kind === 'video' ? 'video' : 'audio' });
    return {
      isSpeakerOnInitially: kind === 'video',
      setSpeakerOn: (isSpeakerOn) => inCallManager.setForceSpeakerphoneOn(isSpeakerOn),
      // react-native-webrtc plays every remote audio track itself.
      setRemoteStreams: noop,
      enableBackgroundMode: once(startForegroundService),
      stopAudio: () => {
        inCallManager.stop();
        if (Platform.OS === 'android') backgroundService.stop().catch(noop);
      },
    };
  },
};
