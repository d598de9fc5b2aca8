// ─── scheduledHandlers ───────────────────────────────────────────────────────
// All periodic work. One Cloud Scheduler job runs what is due each minute, and `npm run dev` uses a timer.

import { error as logError } from 'firebase-functions/logger';
import { MINUTE_MS } from '@domain/common/durations';
import { scanPasswordResets } from './auth/passwordResets';
import { refreshExpiredEntitlements } from './billing/entitlements';
import { removeStaleCallConnections } from './calls/callTimeouts';
import type { Dependencies } from './common/dependencies';
import { releaseAbandonedUploads } from './media/attachmentLifecycle';
import { runPurgeJobs } from './purge/purgeJobs';
import { sendDueReminders } from './saved/sendDueReminders';
import { announceDueTasks } from './tasks/announceDueTasks';

export interface ScheduledHandler {
  intervalMinutes: number;
  /** Must be idempotent: runs can overlap, and come more often than `intervalMinutes`. */
  runHandler: (dependencies: Dependencies) => Promise<void>;
}

export const scheduledHandlers: Record<string, ScheduledHandler> = {
  announceDueTasks: { intervalMinutes: 15, runHandler: announceDueTasks },
  refreshExpiredEntitlements: { intervalMinutes: 60, runHandler: refreshExpiredEntitlements },
  releaseAbandonedUploads: { intervalMinutes: 60, runHandler: releaseAbandonedUploads },
  runPurgeJobs: { intervalMinutes: 15, runHandler: runPurgeJobs },
  removeStaleCallConnections: { intervalMinutes: 1, runHandler: removeStaleCallConnections },
  scanPasswordResets: { intervalMinutes: 2, runHandler: scanPasswordResets },
  sendDueReminders: { intervalMinutes: 1, runHandler: sendDueReminders },
};

/** Runs the handlers whose interval divides the minute of `scheduleTime`. A failure of one does not stop the others. */
export async function runDueHandlers(dependencies: Dependencies, scheduleTime: number): Promise<void> {
  const minuteIndex = Math.floor(scheduleTime / MINUTE_MS);
  await Promise.all(
    Object.entries(scheduledHandlers)
      .filter(([, { intervalMinutes }]) => minuteIndex % intervalMinutes === 0)
      .map(([name, { runHandler }]) =>
        runHandler(dependencies).catch((error: unknown) => logError(`Scheduled handler ${name} failed`, error)),
      ),
  );
}
