// ─── taskOccurrences ─────────────────────────────────────────────────────────
// Creates the next occurrence of a repeating task at its completion, and withdraws it when the task is reopened.

import { isEqual, pick } from 'es-toolkit';
import { DAY_MS } from '@domain/common/durations';
import { getWallClockTime } from '@domain/common/timeZones';
import { getPresencePath } from '@domain/people/presence';
import { computeNextDueDate } from '@domain/tasks/computeNextDueDate';
import { MAX_DUE_YEAR, type Task, type TaskKey } from '@domain/tasks/task';
import { getCollection } from '../common/collections';
import { hashText } from '../common/crypto';
import type { Dependencies } from '../common/dependencies';
import { getTaskReference, isActiveMember } from './taskAccess';
import { buildAssignmentFields, buildDueFields, buildReturnedTask, buildStatusFields } from './taskFields';

/** An occurrence that differs in one of these fields counts as edited. */
const COMPARED_FIELDS = ['title', 'description', 'ownerId', 'status', 'recurrence', 'recurrenceStartAt'] as const;

/** Null if `task` does not repeat. Occurrences that have passed in its owner's time zone are skipped. */
async function buildNextOccurrence({ firestore, clock }: Dependencies, task: Task): Promise<Task | null> {
  const { id, workspaceId, creatorId, ownerId, recurrence, recurrenceStartAt, dueAt } = task;
  if (recurrence === null || recurrenceStartAt === null || dueAt === null) return null;
  const now = clock.getTime();
  const presence = (await getCollection(firestore, getPresencePath(workspaceId)).doc(ownerId).get()).data();
  const localTime = getWallClockTime(now, presence?.timeZone ?? 'UTC').getTime();
  const yesterday = localTime - (localTime % DAY_MS) - DAY_MS;
  const nextDueAt = computeNextDueDate(recurrence, recurrenceStartAt, Math.max(dueAt, yesterday));
  if (new Date(nextDueAt).getUTCFullYear() > MAX_DUE_YEAR) return null;
  return {
    ...task,
    id: hashText(`${id}:${now}`).slice(0, 32),
    createdAt: now,
    reopenedAt: null,
    reopenerId: null,
    // Nobody is notified of their own action.
    ...buildAssignmentFields({ creatorId, ownerId, assignerId: ownerId }, now),
    ...buildDueFields(nextDueAt),
    ...buildStatusFields('open', ownerId, now),
  };
}

export async function updateNextOccurrence(dependencies: Dependencies, key: TaskKey): Promise<void> {
  const { firestore } = dependencies;
  const reference = getTaskReference(firestore, key);
  await firestore.runTransaction(async (transaction) => {
    const task = (await transaction.get(reference)).data();
    if (task?.status === 'done' && task.nextTaskId === null) {
      const nextOccurrence = await buildNextOccurrence(dependencies, task);
      if (!nextOccurrence) return;
      const isOwnerActive = await isActiveMember(firestore, transaction, key.workspaceId, nextOccurrence.ownerId);
      transaction.create(
        reference.parent.doc(nextOccurrence.id),
        isOwnerActive ? nextOccurrence : buildReturnedTask(nextOccurrence, nextOccurrence.createdAt),
      );
      transaction.update(reference, { nextTaskId: nextOccurrence.id });
    } else if (task?.status === 'open' && task.nextTaskId !== null) {
      const nextReference = reference.parent.doc(task.nextTaskId);
      const nextOccurrence = (await transaction.get(nextReference)).data();
      const isKept =
        nextOccurrence !== undefined && !isEqual(pick(nextOccurrence, COMPARED_FIELDS), pick(task, COMPARED_FIELDS));
      if (!isKept) transaction.delete(nextReference);
      // A kept occurrence continues the series alone.
      transaction.update(reference, { nextTaskId: null, ...(isKept && { recurrence: null, recurrenceStartAt: null }) });
    }
  });
}
