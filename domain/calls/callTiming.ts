// ─── callTiming ──────────────────────────────────────────────────────────────
// The intervals and timeouts that the app and the functions share.

import { MINUTE_MS, SECOND_MS } from '../common/durations';
import { getInvitation, type Call } from './call';

export const RING_TIMEOUT_MS = 30 * SECOND_MS;
export const CALL_HEARTBEAT_INTERVAL_MS = 10 * SECOND_MS;
export const CALL_HEARTBEAT_TIMEOUT_MS = 45 * SECOND_MS;
/** The time that a device remains the only participant before it leaves, unless its user chooses to stay. */
export const ALONE_TIMEOUT_MS = 3 * MINUTE_MS;
/** Minutes before `expiresAt` at which participants are warned, in ascending order. */
export const LIMIT_WARNING_MINUTES = [1, 5];

/** The latest of LIMIT_WARNING_MINUTES that `remainingMs` has reached. */
export function getLimitWarningMinutes(remainingMs: number): number | null {
  return LIMIT_WARNING_MINUTES.find((minutes) => remainingMs <= minutes * MINUTE_MS) ?? null;
}

/** The earliest ring timeout among `userIds`. Infinity if there is none. */
export function getRingDeadline(call: Call, userIds: string[] = call.ringingUserIds): number {
  return Math.min(...userIds.map((userId) => getInvitation(call, userId).startTime + RING_TIMEOUT_MS));
}
