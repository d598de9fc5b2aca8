// ─── taskTrigger ─────────────────────────────────────────────────────────────
// Runs everything that derives from a task: its notifications, its chip on the source message and its next occurrence.

import { compact, uniq } from 'es-toolkit';
import { getSourceLocation } from '@domain/tasks/recordSource';
import { getTaskKey, type Task } from '@domain/tasks/task';
import type { Dependencies } from '../common/dependencies';
import { updateMessageTasks } from './messageTasks';
import { updateNextOccurrence } from './taskOccurrences';
import { EVENT_TIME_FIELDS, updateTaskNotification } from './taskNotifications';

/**
 * `before` and `after` only select what to update. Each update reads the stored task, so the result is independent of
 * order and repeats.
 */
export async function handleTaskChange(
  dependencies: Dependencies,
  before: Task | null,
  after: Task | null,
): Promise<void> {
  const task = after ?? before;
  // The write that adds `isPrivate` is a migration's, which notifies nobody.
  if (!task || (before && after && !Object.hasOwn(before, 'isPrivate'))) return;
  const source = getSourceLocation(task);
  await Promise.all([
    after?.recurrence && before?.status !== after.status && updateNextOccurrence(dependencies, getTaskKey(after)),
    source && updateMessageTasks(dependencies, source),
    ...EVENT_TIME_FIELDS.flatMap((field) =>
      uniq(compact([before?.[field], after?.[field]])).map((time) =>
        updateTaskNotification(dependencies, getTaskKey(task), field, time),
      ),
    ),
  ]);
}
