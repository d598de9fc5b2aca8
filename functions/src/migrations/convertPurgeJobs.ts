// ─── convertPurgeJobs ────────────────────────────────────────────────────────
// Moves the pending purges of format 1 from `purgeJobs` to the job queue.

import type { Transaction } from 'firebase-admin/firestore';
import { enqueuePurgeJob, type PurgeSubjectType } from '../purge/purgeJob';
import { migrateDocuments } from './migration';

export const convertPurgeJobs = migrateDocuments<{ kind: PurgeSubjectType; subjectId: string }>(
  'purgeJobs',
  ({ kind, subjectId }, { dependencies, reference }) =>
    (transaction: Transaction) => {
      enqueuePurgeJob(dependencies, transaction, kind, subjectId);
      transaction.delete(reference);
    },
);
