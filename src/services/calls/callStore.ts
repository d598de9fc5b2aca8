// ─── callStore ───────────────────────────────────────────────────────────────
// The state of the call that this device is in. CallSession writes it; anything may observe it.

import { createStore } from 'zustand/vanilla';
import type { Call, CallKey } from '@domain/calls/call';

export interface CurrentCallState {
  /** Null unless the server has admitted this device to a call. */
  callKey: CallKey | null;
  call: Call | null;
  isMuted: boolean;
  /** The microphone. Null outside a call and while access is denied. On phones it is react-native-webrtc's class. */
  localAudioStream: MediaStream | null;
}

export const callStore = createStore<CurrentCallState>(() => ({
  callKey: null,
  call: null,
  isMuted: false,
  localAudioStream: null,
}));
