// ─── callPlatform ────────────────────────────────────────────────────────────
// What a call needs from the device beyond the standard WebRTC globals.

import type { CallKind } from '@domain/calls/callSummaries';

export interface CallAudio {
  isSpeakerOnInitially: boolean;
  /** Phones switch between the loudspeaker and the earpiece or headset. Browsers switch the sound on and off. */
  setSpeakerOn: (isSpeakerOn: boolean) => void;
  setRemoteStreams: (streams: MediaStream[]) => void;
  /** Called once the microphone is open, which Android requires of a background call. */
  enableBackgroundMode: () => void;
  stopAudio: () => void;
}

export interface CallPlatform {
  captureDevice: (constraints: MediaStreamConstraints) => Promise<MediaStream>;
  captureScreen: () => Promise<MediaStream>;
  releaseStream: (stream: MediaStream) => void;
  startAudio: (kind: CallKind) => CallAudio;
}
