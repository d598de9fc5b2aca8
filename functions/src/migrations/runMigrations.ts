// ─── runMigrations ───────────────────────────────────────────────────────────
// Starts the migration job and follows it. The functions execute it, so the caller needs no secret and may disconnect.

import { delay, isEqual } from 'es-toolkit';
import { MINUTE_MS, SECOND_MS } from '@domain/common/durations';
import type { Dependencies } from '../common/dependencies';
import { enqueueJob, getJobReference, IMMEDIATE_ATTEMPT_TIME } from '../jobs/jobStore';
import {
  CURRENT_STATUS,
  loadServerStatus,
  MIGRATION_JOB_ID,
  MIGRATION_SUBJECT_ID,
  migrationJob,
  type MigrationCursor,
} from './migrationJob';
import { LAST_MIGRATION_NUMBER } from './migrations';

type Database = Pick<Dependencies, 'clock' | 'firestore'>;

const POLL_INTERVAL_MS = SECOND_MS;
/** A new Eventarc trigger can take two minutes to receive events. */
const START_TIMEOUT_MS = 5 * MINUTE_MS;
const DEPLOYMENT_HINT = 'Deploy the functions of this release, then run the migrations again.';

/** Joins a running job, and retries a failed one at once. Resolves to false if nothing is pending. */
export async function enqueueMigrations(database: Database): Promise<boolean> {
  const { firestore, clock } = database;
  const status = await loadServerStatus(firestore);
  if (isEqual(status, CURRENT_STATUS)) return false;
  const { lastMigrationNumber } = status;
  if (lastMigrationNumber > LAST_MIGRATION_NUMBER)
    throw new Error(
      `The data is at migration ${lastMigrationNumber}, but this release ends at ${LAST_MIGRATION_NUMBER}. Use a newer release.`,
    );
  const reference = getJobReference(firestore, MIGRATION_JOB_ID);
  await firestore.runTransaction(async (transaction) => {
    const job = (await transaction.get(reference)).data();
    if (!job) {
      const cursor = { migrationNumber: lastMigrationNumber + 1, stepCursor: null };
      enqueueJob(database, transaction, migrationJob, MIGRATION_SUBJECT_ID, cursor);
    } else if (job.leaseId === null) {
      transaction.set(reference, {
        ...job,
        lastError: null,
        nextAttemptAt: IMMEDIATE_ATTEMPT_TIME,
        queuedAt: clock.getTime(),
      });
    }
  });
  return true;
}

async function waitForMigrationJob(
  { firestore, clock }: Database,
  reportProgress: (text: string) => void,
): Promise<void> {
  let lastActiveTime = clock.getTime();
  let previousText = '';
  for (;;) {
    const job = (await getJobReference(firestore, MIGRATION_JOB_ID).get()).data();
    if (!job) return;
    const migrationNumber = Math.min((job.cursor as MigrationCursor).migrationNumber, LAST_MIGRATION_NUMBER);
    if (job.leaseId !== null) lastActiveTime = clock.getTime();
    else if (job.lastError !== null)
      throw new Error(`Migration ${migrationNumber} failed and will be retried: ${job.lastError}`);
    else if (clock.getTime() - lastActiveTime > START_TIMEOUT_MS)
      throw new Error(`No function has started the migration job. ${DEPLOYMENT_HINT}`);
    const text = `Migration ${migrationNumber} of ${LAST_MIGRATION_NUMBER}: ${job.progress} documents processed in all`;
    if (text !== previousText) reportProgress(text);
    previousText = text;
    await delay(POLL_INTERVAL_MS);
  }
}

/** Resolves once the data has this release's format. */
export async function runMigrations(database: Database, reportProgress: (text: string) => void): Promise<void> {
  if (!(await enqueueMigrations(database))) return;
  await waitForMigrationJob(database, reportProgress);
  const status = await loadServerStatus(database.firestore);
  if (!isEqual(status, CURRENT_STATUS))
    throw new Error(
      `The job ended with status ${JSON.stringify(status)}, expected ${JSON.stringify(CURRENT_STATUS)}. ${DEPLOYMENT_HINT}`,
    );
}
