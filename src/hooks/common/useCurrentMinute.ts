// ─── useCurrentMinute ────────────────────────────────────────────────────────
// The start of the current minute in epoch milliseconds. The component renders again when it changes.

import { useSyncExternalStore } from 'react';
import { floorToMinute, MINUTE_MS } from '@domain/common/durations';

function getCurrentMinute(): number {
  return floorToMinute(Date.now());
}

function subscribeToMinutes(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const handleTick = (): void => {
    timer = setTimeout(handleTick, getCurrentMinute() + MINUTE_MS - Date.now());
    onChange();
  };
  handleTick();
  return () => clearTimeout(timer);
}

export function useCurrentMinute(): number {
  return useSyncExternalStore(subscribeToMinutes, getCurrentMinute);
}
