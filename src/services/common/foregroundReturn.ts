// ─── foregroundReturn ───────────────────────────────────────────────────────
// Reports each return of a phone's app from the background.

import { AppState } from 'react-native';

/** iOS passes through `inactive` in both directions, and also for a system prompt, which is no return. */
export function subscribeToForegroundReturn(onReturn: (backgroundDurationMs: number) => void): () => void {
  // A push or a background task starts the app in the background.
  let backgroundTime = AppState.currentState === 'background' ? Date.now() : null;
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'background') backgroundTime ??= Date.now();
    if (appState !== 'active' || backgroundTime === null) return;
    const durationMs = Date.now() - backgroundTime;
    backgroundTime = null;
    onReturn(durationMs);
  });
  return () => subscription.remove();
}
