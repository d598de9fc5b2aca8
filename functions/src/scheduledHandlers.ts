// ─── scheduledHandlers ───────────────────────────────────────────────────────
// All periodic work by function name. Cloud Scheduler runs it in production, and `npm run dev` on a timer.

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
  sendDueReminders: { intervalMinutes: 1, runHandler: sendDueReminders },
};
