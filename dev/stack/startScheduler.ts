// ─── startScheduler ──────────────────────────────────────────────────────────
// Runs the scheduled handlers on a timer, since `onSchedule` never fires in the emulator.

import { SECOND_MS } from '@domain/common/durations';
import type { Dependencies } from '@functions/common/dependencies';
import { scheduledHandlers } from '@functions/scheduledHandlers';
import type { ProcessSupervisor } from './processSupervisor';

/** Shorter than any handler's own interval, so that a developer need not wait for its effect. */
const RUN_INTERVAL_MS = 15 * SECOND_MS;

export function startScheduler(supervisor: ProcessSupervisor, dependencies: Dependencies): void {
  const timer = setInterval(() => {
    for (const [name, { runHandler }] of Object.entries(scheduledHandlers))
      runHandler(dependencies).catch((error: unknown) => console.error(`Scheduled handler ${name} failed:`, error));
  }, RUN_INTERVAL_MS);
  supervisor.addStopFunction(() => Promise.resolve(clearInterval(timer)));
}
