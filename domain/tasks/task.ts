// ─── task ────────────────────────────────────────────────────────────────────
// A task, who may read it, and the message that it was made from.

import { uniq } from 'es-toolkit';
import type { CollectionPath } from '../common/documents';
import type { MessageLocation } from '../messages/message';
import { WORKSPACES_PATH } from '../workspaces/workspace';
import type { TaskSummary } from './taskSummary';

export const MAX_TASK_TITLE_LENGTH = 200;
export const MAX_TASKS_PER_MESSAGE = 50;
export const MIN_DUE_YEAR = 2000;
export const MAX_DUE_YEAR = 2100;

/** `returned` is an assignment to the creator after the owner has left the workspace. */
export type TaskEvent = 'assigned' | 'returned' | 'due' | 'completed';

export interface Task extends TaskSummary {
  workspaceId: string;
  title: string;
  /** The creator and the owner. Nobody else reads the task, since its title may be private text. */
  readerIds: string[];
  /** Who chose the current owner. Null when the task returned to its creator. */
  assignerId: string | null;
  assignedAt: number;
  sourceConversationId: string | null;
  sourceParentId: string | null;
  sourceMessageId: string | null;
  /** Sorts by `dueAt` with undated tasks last, whereas Firestore sorts null first. */
  dueOrder: number;
  /** When the scheduler next compares `dueAt` with the owner's local time. Null when nothing is left to announce. */
  dueCheckAt: number | null;
  dueNotifiedAt: number | null;
  createdAt: number;
  completedAt: number | null;
  completerId: string | null;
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

export function getSourceLocation(task: Task): MessageLocation | null {
  const {
    workspaceId,
    sourceConversationId: conversationId,
    sourceParentId: parentId,
    sourceMessageId: messageId,
  } = task;
  return conversationId === null || messageId === null ? null : { workspaceId, conversationId, parentId, messageId };
}
