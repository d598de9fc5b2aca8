// ─── callSimulation ──────────────────────────────────────────────────────────
// The request that the development panel sends to the `simulateCallEvent` function.

import type { CallKey } from '@domain/calls/call';

export interface CallSimulation {
  callKey: CallKey;
  event: 'join' | 'leave' | 'advanceTime';
}

export const TIME_ADVANCE_MINUTES = 35;
