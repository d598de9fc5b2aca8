// ─── scheduledHandlers ───────────────────────────────────────────────────────
// All periodic work. One Cloud Scheduler job runs the due handlers each minute, and `npm run dev` uses a timer.

import { error as logError } from 'firebase-functions/logger';
import { MINUTE_MS } from '@domain/common/durations';
import { loadVerifiedEmail } from './auth/emailVerification';
import { scanPasswordResets } from './auth/passwordResets';
import { refreshExpiredEntitlements } from './billing/entitlements';
import { scanRefunds } from './billing/scanRefunds';
import { removeStaleCallConnections } from './calls/callTimeouts';
import type { Dependencies } from './common/dependencies';
import { deleteExpiredExports } from './exports/exportStore';
import { deleteExpiredImports } from './imports/importStore';
import { enqueueJob, requeueDueJobs, type JobDefinition } from './jobs/jobStore';
import { releaseAbandonedUploads } from './media/attachmentLifecycle';
import { sendDueEmails } from './notifications/pendingEmails';
import { sendDuePushes } from './notifications/pendingPushes';
import { startDueRetentionJobs } from './retention/retentionJob';
import { sendDueReminders } from './saved/sendDueReminders';
import { sendDueMessages } from './scheduled/sendDueMessages';
import { checkSsoConfirmations } from './sso/ssoConfirmations';
import { announceDueTasks } from './tasks/announceDueTasks';
import { removeExpiredGuests } from './workspaces/memberAdministration';

export interface ScheduledHandler {
  intervalMinutes: number;
  /** Must be idempotent: runs can overlap, and occur more often than `intervalMinutes`. */
  runHandler: (dependencies: Dependencies) => Promise<void>;
}

export const scheduledHandlers: Record<string, ScheduledHandler> = {
  announceDueTasks: { intervalMinutes: 15, runHandler: announceDueTasks },
  checkSsoConfirmations: { intervalMinutes: 1, runHandler: checkSsoConfirmations },
  deleteExpiredExports: { intervalMinutes: 60, runHandler: deleteExpiredExports },
  deleteExpiredImports: { intervalMinutes: 60, runHandler: deleteExpiredImports },
  refreshExpiredEntitlements: { intervalMinutes: 60, runHandler: refreshExpiredEntitlements },
  releaseAbandonedUploads: { intervalMinutes: 60, runHandler: releaseAbandonedUploads },
  removeExpiredGuests: { intervalMinutes: 1, runHandler: removeExpiredGuests },
  requeueDueJobs: { intervalMinutes: 1, runHandler: requeueDueJobs },
  removeStaleCallConnections: { intervalMinutes: 1, runHandler: removeStaleCallConnections },
  scanPasswordResets: { intervalMinutes: 2, runHandler: scanPasswordResets },
  scanRefunds: { intervalMinutes: 360, runHandler: scanRefunds },
  sendDueEmails: { intervalMinutes: 1, runHandler: (dependencies) => sendDueEmails(dependencies, loadVerifiedEmail) },
  sendDueMessages: { intervalMinutes: 1, runHandler: sendDueMessages },
  sendDuePushes: { intervalMinutes: 1, runHandler: sendDuePushes },
  sendDueReminders: { intervalMinutes: 1, runHandler: sendDueReminders },
  startDueRetentionJobs: { intervalMinutes: 15, runHandler: startDueRetentionJobs },
};

export const scheduledJob: JobDefinition<{ name: string }> = {
  kind: 'scheduled',
  runStep: async (dependencies, { name }) => {
    await scheduledHandlers[name]?.runHandler(dependencies);
    return { nextCursor: null };
  },
};

/** Cloud Scheduler starts no run before the previous one has ended, so the infrequent, slower handlers run as jobs. */
function startHandler(dependencies: Dependencies, name: string, handler: ScheduledHandler): Promise<void> {
  if (handler.intervalMinutes === 1) return handler.runHandler(dependencies);
  return dependencies.firestore.runTransaction((transaction) =>
    Promise.resolve(enqueueJob(dependencies, transaction, scheduledJob, name, { name })),
  );
}

/** Starts the handlers whose interval divides the minute of `scheduleTime`. A failure of one does not stop the others. */
export async function runDueHandlers(dependencies: Dependencies, scheduleTime: number): Promise<void> {
  const minuteIndex = Math.floor(scheduleTime / MINUTE_MS);
  await Promise.all(
    Object.entries(scheduledHandlers)
      .filter(([, { intervalMinutes }]) => minuteIndex % intervalMinutes === 0)
      .map(([name, handler]) =>
        startHandler(dependencies, name, handler).catch((error: unknown) =>
          logError(`Scheduled handler ${name} failed`, error),
        ),
      ),
  );
}
