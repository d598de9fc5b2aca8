// ─── jobStore ────────────────────────────────────────────────────────────────
// The queue of work that runs longer than a request. A job's document exists until it is complete; deleting it cancels
// the job.

import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import type { CollectionPath, Stored } from '@domain/common/documents';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';

/** The epoch rather than the current time, so that a runner whose clock is behind also starts at once. */
export const IMMEDIATE_ATTEMPT_TIME = 0;

const MAX_REQUEUED_JOB_COUNT = 200;

export interface Job {
  id: string;
  kind: string;
  /** The job's subject and its next step, in the shape that its kind defines. */
  cursor: object;
  /** The sum of the committed steps' `processedCount`. */
  progress: number;
  /** Attempts since the last committed step. */
  attemptCount: number;
  /** While a runner holds the lease, the lease's expiry time. */
  nextAttemptAt: number;
  leaseId: string | null;
  lastError: string | null;
  /** A change of it invokes the trigger that runs the job. */
  queuedAt: number;
}

export interface StepResult<Cursor> {
  /** Null completes the job. */
  nextCursor: Cursor | null;
  processedCount?: number;
  /** Postpones the next step. */
  delayMs?: number;
  /** Runs in the transaction that stores `nextCursor`, so its writes are committed exactly once. */
  writeChanges?: (transaction: Transaction) => Promise<void> | void;
}

export interface JobDefinition<Cursor extends object = object> {
  kind: string;
  /** Must end well within JOB_LEASE_MS. Its effects outside `writeChanges` must be idempotent. */
  runStep(dependencies: Dependencies, cursor: Cursor): Promise<StepResult<Cursor>>;
}

export const JOBS_PATH: CollectionPath<Job> = 'jobs';

export function getJobReference(firestore: Firestore, jobId: string): DocumentReference<Job, Stored<Job>> {
  return getCollection(firestore, JOBS_PATH).doc(jobId);
}

export function getJobId({ kind }: JobDefinition, subjectId: string): string {
  return `${kind}-${subjectId}`;
}

/** The job starts when `transaction` commits. It replaces a job of the same kind and `subjectId`. */
export function enqueueJob<Cursor extends object>(
  { firestore, clock }: Pick<Dependencies, 'clock' | 'firestore'>,
  transaction: Transaction,
  definition: JobDefinition<Cursor>,
  subjectId: string,
  cursor: Cursor,
): void {
  const id = getJobId(definition, subjectId);
  transaction.set(getJobReference(firestore, id), {
    id,
    kind: definition.kind,
    cursor,
    progress: 0,
    attemptCount: 0,
    nextAttemptAt: IMMEDIATE_ATTEMPT_TIME,
    leaseId: null,
    lastError: null,
    queuedAt: clock.getTime(),
  });
}

/** Gives each job whose delay or lease has expired an invocation of its own, so that none waits for another. */
export function requeueDueJobs({ firestore, clock }: Dependencies): Promise<void> {
  const queuedAt = new Date(clock.getTime());
  const query = getCollection(firestore, JOBS_PATH)
    .where('nextAttemptAt', '<=', queuedAt)
    .limit(MAX_REQUEUED_JOB_COUNT);
  return firestore.runTransaction(async (transaction) => {
    for (const { ref } of (await transaction.get(query)).docs) transaction.update(ref, { queuedAt });
  });
}
