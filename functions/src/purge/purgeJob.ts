// ─── purgeJob ────────────────────────────────────────────────────────────────
// The job that removes the data of a deleted account or workspace.

import type { Transaction } from 'firebase-admin/firestore';
import { MINUTE_MS } from '@domain/common/durations';
import type { Dependencies } from '../common/dependencies';
import { enqueueJob, type JobDefinition } from '../jobs/jobStore';
import { accountPurgeSteps } from './accountPurgeSteps';
import { INCOMPLETE } from './purgeStep';
import { workspacePurgeSteps } from './workspacePurgeSteps';

/**
 * The steps run again after this delay, for the data that running requests and triggers wrote during the first pass.
 */
export const FINAL_PASS_DELAY_MS = 10 * MINUTE_MS;

const stepsBySubjectType = { account: accountPurgeSteps, workspace: workspacePurgeSteps };

export type PurgeSubjectType = keyof typeof stepsBySubjectType;

interface PurgeCursor {
  subjectType: PurgeSubjectType;
  subjectId: string;
  stepIndex: number;
  isFinalPass: boolean;
}

export const purgeJob: JobDefinition<PurgeCursor> = {
  kind: 'purge',
  runStep: async (dependencies, cursor) => {
    const runPurgeStep = stepsBySubjectType[cursor.subjectType][cursor.stepIndex];
    if (runPurgeStep) {
      const result = await runPurgeStep(dependencies, cursor.subjectId);
      return {
        nextCursor: result === INCOMPLETE ? cursor : { ...cursor, stepIndex: cursor.stepIndex + 1 },
        processedCount: 1,
      };
    }
    if (cursor.isFinalPass) return { nextCursor: null };
    return { nextCursor: { ...cursor, stepIndex: 0, isFinalPass: true }, delayMs: FINAL_PASS_DELAY_MS };
  },
};

export function enqueuePurgeJob(
  dependencies: Dependencies,
  transaction: Transaction,
  subjectType: PurgeSubjectType,
  subjectId: string,
): void {
  const cursor = { subjectType, subjectId, stepIndex: 0, isFinalPass: false };
  enqueueJob(dependencies, transaction, purgeJob, subjectId, cursor);
}
