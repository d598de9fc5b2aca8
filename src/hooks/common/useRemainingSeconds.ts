// ─── useRemainingSeconds ─────────────────────────────────────────────────────
// The whole seconds until a time on this device's clock, down to 0.

import { useSyncExternalStore } from 'react';
import { SECOND_MS } from '@domain/common/durations';

const POLL_INTERVAL_MS = 250;

export function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

export function useRemainingSeconds(endTime: number): number {
  return useSyncExternalStore(subscribeToClock, () => Math.max(0, Math.ceil((endTime - Date.now()) / SECOND_MS)));
}
