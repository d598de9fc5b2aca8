// ─── task ────────────────────────────────────────────────────────────────────
// A task, who may read it, and the message that it was made from.

import { uniq } from 'es-toolkit';
import type { CollectionPath } from '../common/documents';
import { WORKSPACES_PATH } from '../workspaces/workspace';

export const TASK_STATUSES = ['open', 'done'] as const;

export type TaskStatus = (typeof TASK_STATUSES)[number];
/** `returned` is an assignment to the creator after the owner has left the workspace. */
export type TaskEvent = 'assigned' | 'returned' | 'due' | 'completed';

export interface Task {
  id: string;
  workspaceId: string;
  title: string;
  ownerId: string;
  creatorId: string;
  /** The creator and the owner. Nobody else reads the task, since its title may be private text. */
  readerIds: string[];
  /** Who chose the current owner. Null when the task returned to its creator. */
  assignerId: string | null;
  assignedAt: number;
  sourceConversationId: string | null;
  sourceParentId: string | null;
  sourceMessageId: string | null;
  /** A calendar date, encoded as its midnight in UTC. */
  dueAt: number | null;
  /** Sorts by `dueAt` with undated tasks last, whereas Firestore sorts null first. */
  dueOrder: number;
  /** When the scheduler next compares `dueAt` with the owner's local time. Null when nothing is left to announce. */
  dueCheckAt: number | null;
  dueNotifiedAt: number | null;
  status: TaskStatus;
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
