// ─── purgeJobs ───────────────────────────────────────────────────────────────
// The queue of accounts and workspaces whose data is still to be removed. A job stays until all its steps succeed.

import type { Transaction } from 'firebase-admin/firestore';
import type { CollectionPath } from '@domain/common/documents';
import { MINUTE_MS } from '@domain/common/durations';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { accountPurgeSteps } from './accountPurgeSteps';
import { workspacePurgeSteps } from './workspacePurgeSteps';

/** Before the first attempt, so that running requests and triggers finish, and between attempts. */
export const PURGE_DELAY_MS = 10 * MINUTE_MS;
const MAX_JOBS_PER_RUN = 100;

const stepsByKind = { account: accountPurgeSteps, workspace: workspacePurgeSteps };

interface PurgeJob {
  id: string;
  kind: keyof typeof stepsByKind;
  subjectId: string;
  createdAt: number;
  nextAttemptAt: number;
}

const PURGE_JOBS_PATH: CollectionPath<PurgeJob> = 'purgeJobs';

export function enqueuePurgeJob(
  { firestore, clock }: Dependencies,
  transaction: Transaction,
  kind: PurgeJob['kind'],
  subjectId: string,
): void {
  const id = `${kind}-${subjectId}`;
  const createdAt = clock.getTime();
  const job = { id, kind, subjectId, createdAt, nextAttemptAt: createdAt + PURGE_DELAY_MS };
  transaction.set(getCollection(firestore, PURGE_JOBS_PATH).doc(id), job);
}

export async function runPurgeJobs(dependencies: Dependencies): Promise<void> {
  const { firestore, clock } = dependencies;
  const { docs } = await getCollection(firestore, PURGE_JOBS_PATH)
    .where('nextAttemptAt', '<=', new Date(clock.getTime()))
    .limit(MAX_JOBS_PER_RUN)
    .get();
  const errors: Error[] = [];
  for (const job of docs) {
    const { kind, subjectId } = job.data();
    try {
      // Postponed first, so that a job that fails or exceeds the function's timeout does not block the others.
      await job.ref.update({ nextAttemptAt: new Date(clock.getTime() + PURGE_DELAY_MS) });
      for (const runStep of stepsByKind[kind]) await runStep(dependencies, subjectId);
      await job.ref.delete();
    } catch (cause) {
      errors.push(new Error(`Purge job ${job.id} failed: ${String(cause)}`, { cause }));
    }
  }
  if (errors.length > 0) throw new AggregateError(errors, errors.map(({ message }) => message).join('\n'));
}
