// ─── idempotencyKeys ─────────────────────────────────────────────────────────
// Gives a request the key of an identical one that is running or whose outcome is unknown, so the server runs it once.

import { randomUUID } from 'expo-crypto';
import { MINUTE_MS } from '@domain/common/durations';
import { isTransientError } from './normalizeError';

/** An identical request this long after the previous attempt is a new one. */
const KEY_LIFETIME_MS = 30 * MINUTE_MS;

const unresolvedRequests = new Map<string, { idempotencyKey: string; expiresAt: number }>();

export async function runWithIdempotencyKey<Result>(
  requestIdentity: unknown,
  sendRequest: (idempotencyKey: string) => Promise<Result>,
): Promise<Result> {
  const requestKey = JSON.stringify(requestIdentity);
  const previousRequest = unresolvedRequests.get(requestKey);
  const idempotencyKey =
    previousRequest && previousRequest.expiresAt > Date.now() ? previousRequest.idempotencyKey : randomUUID();
  unresolvedRequests.set(requestKey, { idempotencyKey, expiresAt: Date.now() + KEY_LIFETIME_MS });
  try {
    const result = await sendRequest(idempotencyKey);
    unresolvedRequests.delete(requestKey);
    return result;
  } catch (error) {
    if (!isTransientError(error)) unresolvedRequests.delete(requestKey);
    throw error;
  }
}
