// ─── connectionRecovery ─────────────────────────────────────────────────────
// Restores a phone's connection after the system has suspended the app.

import { SECOND_MS } from '@domain/common/durations';
import { connectivityStore, refreshNetworkState } from './connectivity';
import { subscribeToForegroundReturn } from './foregroundReturn';

/** Sockets stay open during a shorter time in the background, such as Android's permission prompt. */
const MIN_SUSPENSION_MS = 5 * SECOND_MS;
/** Android still reports a lost network as active for a moment, so the first query waits too. */
const OFFLINE_POLL_INTERVAL_MS = 3 * SECOND_MS;

export function startConnectionRecovery(
  restartConnection: () => Promise<void> | undefined,
  reportError: (error: unknown) => void,
): void {
  // Android can deliver the loss of an old network after the arrival of its replacement, and sends no correction.
  let pollTimer: ReturnType<typeof setInterval> | undefined;
  connectivityStore.subscribe(({ hasNetwork }, previous) => {
    if (hasNetwork === previous.hasNetwork) return;
    clearInterval(pollTimer);
    if (!hasNetwork)
      pollTimer = setInterval(() => void refreshNetworkState().catch(reportError), OFFLINE_POLL_INTERVAL_MS);
  });

  const recoverConnection = async (backgroundDurationMs: number): Promise<void> => {
    const wasOnline = connectivityStore.getState().isOnline;
    await refreshNetworkState();
    // The change from offline to online restarts the connection automatically.
    if (wasOnline && backgroundDurationMs >= MIN_SUSPENSION_MS) await restartConnection();
  };
  subscribeToForegroundReturn((durationMs) => void recoverConnection(durationMs).catch(reportError));
}
