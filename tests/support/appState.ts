// ─── appState ───────────────────────────────────────────────────────────────
// Changes the app's state under jest-expo, as the system does.

import { AppState } from 'react-native';

/** Starts in the foreground, and returns a function that passes through the given states. */
export function mockAppState() {
  const listeners = new Set();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (...appStates) => {
    for (const appState of appStates) {
      AppState.currentState = appState;
      for (const listener of listeners) listener(appState);
    }
  };
}
