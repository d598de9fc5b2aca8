// ─── devicePlatform.web ──────────────────────────────────────────────────────
// Capture and playback in a browser. The audio elements are outside React, so the sound outlives any screen.

import { noop } from 'es-toolkit';
import type { Unsubscribe } from '../common/collections';
import type { CallAudio, CallPlatform } from './callPlatform';

function startAudio(): CallAudio {
  const players = new Map<MediaStream, HTMLAudioElement>();
  let isOutputMuted = false;
  let outputDeviceId: string | null = null;
  const routePlayer = (player: HTMLAudioElement): HTMLAudioElement => {
    if (outputDeviceId !== null) player.setSinkId(outputDeviceId).catch(noop);
    return player;
  };
  const setRemoteStreams = (streams: MediaStream[]): void => {
    for (const [stream, player] of players) {
      if (streams.includes(stream)) continue;
      player.srcObject = null;
      players.delete(stream);
    }
    for (const stream of streams.filter((item) => !players.has(item)))
      players.set(
        stream,
        routePlayer(Object.assign(new Audio(), { autoplay: true, muted: isOutputMuted, srcObject: stream })),
      );
  };
  return {
    setSpeakerOn: (isSpeakerOn) => {
      isOutputMuted = !isSpeakerOn;
      for (const player of players.values()) player.muted = isOutputMuted;
    },
    setOutputDevice: (deviceId) => {
      outputDeviceId = deviceId;
      players.forEach(routePlayer);
    },
    setRemoteStreams,
    enableBackgroundMode: noop,
    stopAudio: () => setRemoteStreams([]),
  };
}

function subscribeToEvent(target: EventTarget | undefined, type: string, listener: () => void): Unsubscribe {
  target?.addEventListener(type, listener);
  return () => target?.removeEventListener(type, listener);
}

export const devicePlatform: CallPlatform = {
  captureDevice: (constraints) => navigator.mediaDevices.getUserMedia(constraints),
  captureScreen: () => navigator.mediaDevices.getDisplayMedia({ video: { frameRate: 15 } }),
  releaseStream: (stream) => stream.getTracks().forEach((track) => track.stop()),
  // A device has no `deviceId` until its permission is granted. Only browsers with `setSinkId` list outputs.
  listDevices: async () => (await navigator.mediaDevices.enumerateDevices()).filter(({ deviceId }) => deviceId !== ''),
  selectAudioRoute: noop,
  subscribeToDeviceChanges: (onChange) => subscribeToEvent(navigator.mediaDevices, 'devicechange', onChange),
  subscribeToExit: (onExit) => subscribeToEvent(window, 'pagehide', onExit),
  isSpeakerOnInitially: () => true,
  startAudio,
};
