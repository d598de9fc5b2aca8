// ─── requests ────────────────────────────────────────────────────────────────
// Runs a request to the backend. It fails at once offline, times out, and throws only DomainError.

import type { HttpsCallable } from 'firebase/functions';
import pTimeout from 'p-timeout';
import { formatCallablePath } from '@domain/callableRoutes';
import { callableContracts, type CallableInput, type CallableName, type CallableResponse } from '@domain/callables';
import type { CallableContract } from '@domain/common/contract';
import { SECOND_MS } from '@domain/common/durations';
import type { DomainError } from '@domain/common/errors';
import { parseInput } from '@domain/common/validation';
import type { FirebaseClient } from '@/config/firebaseClient';
import { httpsCallable, withFirebaseSdk } from '@/config/firebaseSdk';
import { assertOnline } from './connectivity';
import { runWithIdempotencyKey } from './idempotencyKeys';
import { normalizeError } from './normalizeError';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
/** Allows for a cold start. */
const CALLABLE_TIMEOUT_MS = 30 * SECOND_MS;

const callableErrorListeners = new Set<(error: DomainError) => void>();

/** `onError` receives every failure of a callable, including those that the caller handles. */
export function subscribeToCallableErrors(onError: (error: DomainError) => void): () => void {
  callableErrorListeners.add(onError);
  return () => callableErrorListeners.delete(onError);
}

export async function runRequest<Result>(
  startRequest: () => Promise<Result>,
  timeoutMs: number = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  assertOnline();
  try {
    return await pTimeout(withFirebaseSdk(startRequest), { milliseconds: timeoutMs });
  } catch (error) {
    throw normalizeError(error);
  }
}

/** The SDK sends `undefined` as `null`: omit an optional field instead of setting it to `undefined`. */
export async function callFunction<Name extends CallableName>(
  firebase: FirebaseClient,
  name: Name,
  input: CallableInput<Name>,
  timeoutMs: number = CALLABLE_TIMEOUT_MS,
): Promise<CallableResponse<Name>> {
  const contract: CallableContract = callableContracts[name];
  parseInput(contract.request, input);
  const createCallable = (): HttpsCallable<CallableInput<Name>, CallableResponse<Name>> =>
    httpsCallable(firebase.functions, formatCallablePath(name), { timeout: timeoutMs });
  const sendRequest = async (data: CallableInput<Name>): Promise<CallableResponse<Name>> =>
    (await runRequest(() => createCallable()(data), timeoutMs)).data;
  try {
    if (!contract.isDeduplicated) return await sendRequest(input);
    return await runWithIdempotencyKey([name, input], (idempotencyKey) => sendRequest({ ...input, idempotencyKey }));
  } catch (error) {
    for (const onError of callableErrorListeners) onError(normalizeError(error));
    throw error;
  }
}

/** For a page that is closing. A browser cancels the SDK's requests then, but not one with `keepalive`. */
export async function callFunctionOnExit<Name extends CallableName>(
  { auth, functions: { app, customDomain, region } }: FirebaseClient,
  name: Name,
  input: CallableInput<Name>,
): Promise<void> {
  const baseUrl = customDomain ?? `https://${region}-${app.options.projectId}.cloudfunctions.net`;
  await fetch(`${baseUrl}/${formatCallablePath(name)}`, {
    method: 'POST',
    keepalive: true,
    headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${await auth.currentUser?.getIdToken()}` },
    body: JSON.stringify({ data: input }),
  });
}
