// ─── audioSession ────────────────────────────────────────────────────────────
// Whether a call holds the device's microphone and audio session, which players and recorders must then not
// reconfigure.

import { createStore } from 'zustand/vanilla';

export const audioSessionStore = createStore(() => ({ isHeldByCall: false }));

export function isDeviceInCall({ isHeldByCall } = audioSessionStore.getState()): boolean {
  return isHeldByCall;
}
