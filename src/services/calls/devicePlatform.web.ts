// ─── devicePlatform.web ──────────────────────────────────────────────────────
// Capture and playback in a browser. The audio elements are outside React, so the sound outlives any screen.

import { noop } from 'es-toolkit';
import type { CallAudio, CallPlatform } from './callPlatform';

function startAudio(): CallAudio {
  const players = new Map<MediaStream, HTMLAudioElement>();
  let isOutputMuted = false;
  const setRemoteStreams = (streams: MediaStream[]): void => {
    for (const [stream, player] of players) {
      if (streams.includes(stream)) continue;
      player.srcObject = null;
      players.delete(stream);
    }
    for (const stream of streams.filter((item) => !players.has(item)))
      players.set(stream, Object.assign(new Audio(), { autoplay: true, muted: isOutputMuted, srcObject: stream }));
  };
  return {
    isSpeakerOnInitially: true,
    setSpeakerOn: (isSpeakerOn) => {
      isOutputMuted = !isSpeakerOn;
      for (const player of players.values()) player.muted = isOutputMuted;
    },
    setRemoteStreams,
    enableBackgroundMode: noop,
    stopAudio: () => setRemoteStreams([]),
  };
}

export const devicePlatform: CallPlatform = {
  captureDevice: (constraints) => navigator.mediaDevices.getUserMedia(constraints),
  captureScreen: () => navigator.mediaDevices.getDisplayMedia({ video: { frameRate: 15 } }),
  releaseStream: (stream) => stream.getTracks().forEach((track) => track.stop()),
  startAudio,
};
