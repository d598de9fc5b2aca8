// ─── callPlatform ────────────────────────────────────────────────────────────
// The device operations that a call needs beyond the standard WebRTC globals.

import type { CallKind } from '@domain/calls/callSummaries';
import type { Unsubscribe } from '../common/collections';

export type CallDevice = Pick<MediaDeviceInfo, 'deviceId' | 'kind' | 'label'> & {
  /** Present for a phone's audio route, which the system also changes and which is therefore not a stored choice. */
  route?: { isActive: boolean; isLoudspeaker: boolean };
};

/** The `deviceId` that the user has chosen for each kind. The system's default serves the others. */
export type DeviceChoices = Partial<Record<MediaDeviceKind, string>>;

export interface CallAudio {
  /** Phones switch between the loudspeaker and the earpiece or headset. Browsers switch the sound on and off. */
  setSpeakerOn: (isSpeakerOn: boolean) => void;
  setOutputDevice: (deviceId: string) => void;
  setRemoteStreams: (streams: MediaStream[]) => void;
  /** Called once the microphone is open, which Android requires of a background call. */
  enableBackgroundMode: () => void;
  stopAudio: () => void;
}

export interface CallPlatform {
  captureDevice: (constraints: MediaStreamConstraints) => Promise<MediaStream>;
  captureScreen: () => Promise<MediaStream>;
  releaseStream: (stream: MediaStream) => void;
  /** On phones only Android's audio routes, each of which selects a microphone and a speaker. */
  listDevices: () => Promise<CallDevice[]>;
  selectAudioRoute: (deviceId: string) => void;
  subscribeToDeviceChanges: (onChange: () => void) => Unsubscribe;
  /** `onExit` runs as a browser's page closes. */
  subscribeToExit: (onExit: () => void) => Unsubscribe;
  /** `onAvailable` runs when the app can use the camera again, where the system does not resume a capture itself. */
  subscribeToCameraAvailability?: (onAvailable: () => void) => Unsubscribe;
  isSpeakerOnInitially: (kind: CallKind) => boolean;
  startAudio: (kind: CallKind) => CallAudio;
}
