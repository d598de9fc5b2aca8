// ─── useCurrentMinute ────────────────────────────────────────────────────────
// The start of the current minute in epoch milliseconds. The component renders again when it changes.

import { useSyncExternalStore } from 'react';
import { floorToMinute, MINUTE_MS } from '@domain/common/durations';
import { getServerTime } from '@/services/common/serverClock';

function getCurrentMinute(): number {
  return floorToMinute(getServerTime());
}

function subscribeToMinutes(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const handleTick = (): void => {
    timer = setTimeout(handleTick, getCurrentMinute() + MINUTE_MS - getServerTime());
    onChange();
  };
  handleTick();
  return () => clearTimeout(timer);
}

export function useCurrentMinute(): number {
  return useSyncExternalStore(subscribeToMinutes, getCurrentMinute);
}
