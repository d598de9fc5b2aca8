// ─── optimisticWrites ────────────────────────────────────────────────────────
// Writes a contended document without locking it. Simultaneous transactions that read and then write one document
// deadlock and abort each other, whereas one of several conditional writes always succeeds.

import { random, retry } from 'es-toolkit';
import { GrpcStatus, type Firestore, type Transaction } from 'firebase-admin/firestore';

const MAX_RETRY_COUNT = 100;
const RETRY_DELAY_STEP_MS = 100;
const MAX_RETRY_DELAY_MS = 1000;
const CONFLICT_STATUSES: unknown[] = [GrpcStatus.FAILED_PRECONDITION, GrpcStatus.ABORTED];

/** `runAttempt` reads a document and writes it with a `lastUpdateTime` precondition. It runs again if that fails. */
export function retryOnConflict<Result>(runAttempt: () => Promise<Result>): Promise<Result> {
  return retry(runAttempt, {
    retries: MAX_RETRY_COUNT,
    delay: (attemptIndex) => random(Math.min((attemptIndex + 1) * RETRY_DELAY_STEP_MS, MAX_RETRY_DELAY_MS)),
    shouldRetry: (error) => CONFLICT_STATUSES.includes((error as { code?: unknown }).code),
  });
}

/** A transaction on a document that many write at once. It also runs again when a precondition of its writes fails. */
export function runContendedTransaction<Result>(
  firestore: Firestore,
  runAttempt: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return retryOnConflict(() => firestore.runTransaction(runAttempt));
}
