// ─── taskFields ──────────────────────────────────────────────────────────────
// The groups of task fields that always change together.

import { HOUR_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import { EMPTY_SOURCE_FIELDS } from '@domain/tasks/recordSource';
import { getTaskReaderIds, type Task } from '@domain/tasks/task';

/** The offset of the time zone in which a date begins first. */
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

/** The fields of a private task without a source, description or recurrence. */
export const DEFAULT_TASK_FIELDS = {
  ...EMPTY_SOURCE_FIELDS,
  description: '',
  isPrivate: true,
  audienceIds: [],
  recurrence: null,
  recurrenceStartAt: null,
  nextTaskId: null,
  reopenedAt: null,
  reopenerId: null,
} satisfies Partial<Task>;

export function buildAssignmentFields(
  { creatorId, ownerId, assignerId }: Pick<Task, 'creatorId' | 'ownerId' | 'assignerId'>,
  now: number,
): Pick<Task, 'ownerId' | 'readerIds' | 'assignerId' | 'assignedAt'> {
  return { ownerId, readerIds: getTaskReaderIds({ creatorId, ownerId }), assignerId, assignedAt: now };
}

/** Also reschedules the due-date notification, as a new date or a new owner requires. */
export function buildDueFields(
  dueAt: number | null,
): Pick<Task, 'dueAt' | 'dueOrder' | 'dueCheckAt' | 'dueNotifiedAt'> {
  return {
    dueAt,
    dueOrder: dueAt ?? Number.MAX_SAFE_INTEGER,
    dueCheckAt: dueAt === null ? null : dueAt - MAX_UTC_OFFSET_MS,
    dueNotifiedAt: null,
  };
}

export function buildRecurrenceFields(
  recurrence: Task['recurrence'],
  dueAt: number | null,
): Pick<Task, 'recurrence' | 'recurrenceStartAt'> {
  if (recurrence !== null && dueAt === null) throw new DomainError('task-recurrence-date', 'recurrence needs dueAt');
  return { recurrence, recurrenceStartAt: recurrence && dueAt };
}

export function buildStatusFields(
  status: Task['status'],
  actorId: string,
  now: number,
): Pick<Task, 'status' | 'completedAt' | 'completerId'> {
  const isDone = status === 'done';
  return { status, completedAt: isDone ? now : null, completerId: isDone ? actorId : null };
}

export function buildReturnedTask(task: Task, now: number): Task {
  const { creatorId, dueAt } = task;
  return {
    ...task,
    ...buildAssignmentFields({ creatorId, ownerId: creatorId, assignerId: null }, now),
    ...buildDueFields(dueAt),
  };
}
