// ─── task ────────────────────────────────────────────────────────────────────
// A task, and its read and edit policies.

import { uniq } from 'es-toolkit';
import { hasPermission, type Principal } from '../access/permissions';
import type { CollectionPath } from '../common/documents';
import { WORKSPACES_PATH } from '../workspaces/workspace';
import type { SourceFields } from './recordSource';
import type { TaskSummary } from './taskSummary';

export const MAX_TASK_TITLE_LENGTH = 200;
export const MAX_TASK_DESCRIPTION_LENGTH = 4000;
export const MAX_TASKS_PER_MESSAGE = 50;
export const MIN_DUE_YEAR = 2000;
export const MAX_DUE_YEAR = 2100;
export const TASK_RECURRENCES = ['daily', 'weekdays', 'weekly', 'monthly', 'yearly'] as const;

export type TaskRecurrence = (typeof TASK_RECURRENCES)[number];

/** `returned` is an assignment to the creator after the owner has left the workspace. */
export type TaskEvent = 'assigned' | 'returned' | 'due' | 'completed' | 'reopened';

export interface Task extends TaskSummary, SourceFields {
  workspaceId: string;
  title: string;
  description: string;
  /** The creator and the owner, who always read the task. */
  readerIds: string[];
  /** If false, the readers of `sourceConversationId` also read it. True for a task without a source. */
  isPrivate: boolean;
  /** The audiences of its conversation. Empty for a private task. */
  audienceIds: string[];
  recurrence: TaskRecurrence | null;
  /** The due date from which occurrences are counted, so that day 31 is preserved after a shorter month. */
  recurrenceStartAt: number | null;
  /** The occurrence that completing this one created. Lists by source show only the tasks without one. */
  nextTaskId: string | null;
  /** The user who assigned the current owner. Null when the task returned to its creator. */
  assignerId: string | null;
  assignedAt: number;
  /** Sorts by `dueAt` with undated tasks last, whereas Firestore sorts null first. */
  dueOrder: number;
  /**
   * The time at which the scheduler next compares `dueAt` with the owner's local time. Null when no notification is
   * pending.
   */
  dueCheckAt: number | null;
  dueNotifiedAt: number | null;
  createdAt: number;
  completedAt: number | null;
  completerId: string | null;
  /** Set with `reopenerId` when a function reopens the task. */
  reopenedAt: number | null;
  reopenerId: string | null;
}

export interface TaskKey {
  workspaceId: string;
  taskId: string;
}

export function getTasksPath(workspaceId: string): CollectionPath<Task> {
  return `${WORKSPACES_PATH}/${workspaceId}/tasks`;
}

export function getTaskReaderIds({ creatorId, ownerId }: Pick<Task, 'creatorId' | 'ownerId'>): string[] {
  return uniq([creatorId, ownerId]);
}

export function getTaskKey({ workspaceId, id }: Task): TaskKey {
  return { workspaceId, taskId: id };
}

/**
 * Other readers have read-only access. An admin who reads a shared task can edit it, since the creator and the owner
 * may have left.
 */
export function canEditTask(member: Principal, task: Pick<Task, 'readerIds' | 'isPrivate'>): boolean {
  return task.readerIds.includes(member.userId) || (!task.isPrivate && hasPermission(member, 'manageChannels'));
}
