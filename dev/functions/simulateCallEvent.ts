// ─── simulateCallEvent ───────────────────────────────────────────────────────
// The development-only function that the panel's call controls invoke.

import { onCall } from 'firebase-functions/https';
import { MINUTE_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import { mapRequestErrors } from '@functions/callableRouter';
import { TIME_ADVANCE_MINUTES, type CallSimulation } from '../calls/callSimulation';
import { addSimulatedParticipant, advanceCallTime, removeSimulatedParticipants } from '../calls/simulatedParticipants';
import { LocalBackend } from '../seed/localBackend';

export const simulateCallEvent = onCall(
  mapRequestErrors(({ data }, claims) => {
    const { callKey, event } = data as CallSimulation;
    const backend = new LocalBackend();
    if (!claims) throw new DomainError('session-expired', 'The request has no ID token');
    if (event === 'leave') return removeSimulatedParticipants(backend, callKey);
    if (event === 'advanceTime') return advanceCallTime(backend, callKey, TIME_ADVANCE_MINUTES * MINUTE_MS);
    return addSimulatedParticipant(backend, claims, callKey);
  }),
);
