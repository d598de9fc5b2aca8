// ─── serverClock ─────────────────────────────────────────────────────────────
// The server's time, for deadlines that the server enforces. A device's own clock can be wrong.

import { noop } from 'es-toolkit';
import { SECOND_MS } from '@domain/common/durations';
import type { FirebaseClient } from '@/config/firebaseClient';
import { callFunction } from './requests';

const MEASUREMENT_TIMEOUT_MS = 5 * SECOND_MS;

let clockOffsetMs = 0;

/** Equals the device's time until `measureClockOffset` has succeeded. */
export function getServerTime(): number {
  return Date.now() + clockOffsetMs;
}

/** A failure keeps the previous offset. */
export function measureClockOffset(firebase: FirebaseClient): Promise<void> {
  return callFunction(firebase, 'getServerTime', {}, MEASUREMENT_TIMEOUT_MS).then(({ serverTime }) => {
    clockOffsetMs = serverTime - Date.now();
  }, noop);
}
