// ─── simulateCallEvent ───────────────────────────────────────────────────────
// The development-only function behind the panel's call controls.

import { HttpsError, onCall } from 'firebase-functions/https';
import { MINUTE_MS } from '@domain/common/durations';
import { DomainError, ERROR_STATUSES } from '@domain/common/errors';
import { TIME_ADVANCE_MINUTES, type CallSimulation } from '../calls/callSimulation';
import { addSimulatedParticipant, advanceCallTime, removeSimulatedParticipants } from '../calls/simulatedParticipants';
import { LocalBackend } from '../seed/localBackend';

export const simulateCallEvent = onCall<CallSimulation>(async ({ data: { callKey, event }, auth }) => {
  const backend = new LocalBackend();
  if (!auth) throw new HttpsError('unauthenticated', 'The request has no ID token');
  if (event === 'leave') return removeSimulatedParticipants(backend, callKey);
  if (event === 'advanceTime') return advanceCallTime(backend, callKey, TIME_ADVANCE_MINUTES * MINUTE_MS);
  const caller = { userId: auth.uid, sessionId: String(auth.token.sessionId) };
  return addSimulatedParticipant(backend, caller, callKey).catch((error: unknown) => {
    throw error instanceof DomainError
      ? new HttpsError(ERROR_STATUSES[error.code], error.message, { ...error })
      : error;
  });
});
