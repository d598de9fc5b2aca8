// ─── runJob ──────────────────────────────────────────────────────────────────
// Runs the steps of one job under a lease. After a failure or a process termination, the next runner resumes at the
// stored cursor.

import { randomUUID } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@domain/common/durations';
import type { Dependencies } from '../common/dependencies';
import { getJobReference, IMMEDIATE_ATTEMPT_TIME, type Job, type JobDefinition } from './jobStore';

/** Renewed with each step. */
export const JOB_LEASE_MS = 5 * MINUTE_MS;
/** After it, a runner starts no further step and queues the job for a new invocation. */
export const MAX_JOB_RUN_DURATION_MS = 4 * MINUTE_MS;

const FIRST_RETRY_DELAY_MS = 30 * SECOND_MS;
const MAX_RETRY_DELAY_MS = HOUR_MS;

function acquireLease({ firestore, clock }: Dependencies, jobId: string): Promise<Job | null> {
  const reference = getJobReference(firestore, jobId);
  return firestore.runTransaction(async (transaction) => {
    const job = (await transaction.get(reference)).data();
    const time = clock.getTime();
    if (!job || job.nextAttemptAt > time) return null;
    const leasedJob = {
      ...job,
      leaseId: randomUUID(),
      attemptCount: job.attemptCount + 1,
      nextAttemptAt: time + JOB_LEASE_MS,
    };
    transaction.set(reference, leasedJob);
    return leasedJob;
  });
}

/** Stores the result of `getNextJob`, or deletes the job for null. If the lease is lost, writes nothing and resolves to null. */
function updateLeasedJob(
  { firestore }: Dependencies,
  { id, leaseId }: Job,
  getNextJob: (transaction: Transaction) => Promise<Job | null> | Job,
): Promise<Job | null> {
  const reference = getJobReference(firestore, id);
  return firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).data()?.leaseId !== leaseId) return null;
    const nextJob = await getNextJob(transaction);
    if (nextJob) transaction.set(reference, nextJob);
    else transaction.delete(reference);
    return nextJob;
  });
}

function releaseLease(job: Job, time: number, delayMs: number): Job {
  return {
    ...job,
    leaseId: null,
    nextAttemptAt: delayMs === 0 ? IMMEDIATE_ATTEMPT_TIME : time + delayMs,
    queuedAt: time,
  };
}

async function runNextStep(
  dependencies: Dependencies,
  definitions: JobDefinition[],
  job: Job,
  deadline: number,
): Promise<Job | null> {
  const definition = definitions.find(({ kind }) => kind === job.kind);
  if (!definition) throw new Error(`No job definition has kind ${job.kind}`);
  const {
    nextCursor,
    processedCount = 0,
    delayMs = 0,
    writeChanges,
  } = await definition.runStep(dependencies, job.cursor);
  return updateLeasedJob(dependencies, job, async (transaction) => {
    await writeChanges?.(transaction);
    if (nextCursor === null) return null;
    const time = dependencies.clock.getTime();
    const nextJob = {
      ...job,
      cursor: nextCursor,
      progress: job.progress + processedCount,
      attemptCount: 0,
      lastError: null,
    };
    return delayMs > 0 || time >= deadline
      ? releaseLease(nextJob, time, delayMs)
      : { ...nextJob, nextAttemptAt: time + JOB_LEASE_MS };
  });
}

async function recordFailure(dependencies: Dependencies, job: Job, cause: unknown): Promise<void> {
  const attemptCount = Math.max(job.attemptCount, 1);
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_MS);
  await updateLeasedJob(dependencies, job, () =>
    releaseLease({ ...job, attemptCount, lastError: String(cause) }, dependencies.clock.getTime(), delayMs),
  );
}

/** Does nothing if the job is complete, leased or not yet due. Rejects if a step fails, after scheduling its retry. */
export async function runJob(dependencies: Dependencies, definitions: JobDefinition[], jobId: string): Promise<void> {
  const deadline = dependencies.clock.getTime() + MAX_JOB_RUN_DURATION_MS;
  let job = await acquireLease(dependencies, jobId);
  while (job?.leaseId) {
    const leasedJob = job;
    job = await runNextStep(dependencies, definitions, leasedJob, deadline).catch(async (cause: unknown) => {
      await recordFailure(dependencies, leasedJob, cause);
      throw new Error(`Job ${jobId} failed: ${String(cause)}`, { cause });
    });
  }
}
