// ─── jobs ────────────────────────────────────────────────────────────────────
// Runs queued jobs in this process, as their trigger would.

import type { Dependencies } from '@functions/common/dependencies';
import { jobDefinitions } from '@functions/jobDefinitions';
import { JOBS_PATH } from '@functions/jobs/jobStore';
import { runJob } from '@functions/jobs/runJob';

export async function runDueJobs(dependencies: Dependencies) {
  const { docs } = await dependencies.firestore.collection(JOBS_PATH).get();
  for (const { id } of docs) await runJob(dependencies, jobDefinitions, id);
}
