// ─── callTiming ──────────────────────────────────────────────────────────────
// The intervals and timeouts that the app and the functions agree on.

import { MINUTE_MS, SECOND_MS } from '../common/durations';
import type { Call } from './call';

export const RING_TIMEOUT_MS = 30 * SECOND_MS;
export const CALL_HEARTBEAT_INTERVAL_MS = 10 * SECOND_MS;
export const CALL_HEARTBEAT_TIMEOUT_MS = 45 * SECOND_MS;
/** Minutes before `expiresAt` at which participants are warned, in ascending order. */
export const LIMIT_WARNING_MINUTES = [1, 5];

/** The latest of LIMIT_WARNING_MINUTES that `remainingMs` has reached. */
export function getLimitWarningMinutes(remainingMs: number): number | null {
  return LIMIT_WARNING_MINUTES.find((minutes) => remainingMs <= minutes * MINUTE_MS) ?? null;
}

/** When ringing stops. Infinity while nobody is being rung. */
export function getRingDeadline({ ringingUserIds, startedAt }: Call): number {
  return ringingUserIds.length > 0 ? startedAt + RING_TIMEOUT_MS : Infinity;
}
