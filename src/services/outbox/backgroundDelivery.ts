// ─── backgroundDelivery ──────────────────────────────────────────────────────
// Sends the outbox's entries while the app is in the background or closed, at times that the system chooses.

import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import pTimeout from 'p-timeout';
import { SECOND_MS } from '@domain/common/durations';

const TASK_NAME = 'halyard-send-queue';
const MIN_INTERVAL_MINUTES = 15;
const TASK_TIMEOUT_MS = 25 * SECOND_MS;

/** Call at module load: the system can start the task without mounting any component. */
export async function registerBackgroundDelivery(flushQueue: () => Promise<void>): Promise<void> {
  TaskManager.defineTask(TASK_NAME, () =>
    pTimeout(flushQueue(), { milliseconds: TASK_TIMEOUT_MS }).then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
  );
  await BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES });
}
