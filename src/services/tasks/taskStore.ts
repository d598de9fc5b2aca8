// ─── taskStore ───────────────────────────────────────────────────────────────
// Live data of the user's tasks, and the write that completes or reopens one.

import { limit, orderBy, query, serverTimestamp, updateDoc, where, type QueryConstraint } from 'firebase/firestore';
import { getTaskKey, getTasksPath, type Task, type TaskKey } from '@domain/tasks/task';
import type { TaskStatus } from '@domain/tasks/taskSummary';
import type { Member } from '@domain/workspaces/workspace';
import type { FirebaseClient } from '@/config/firebaseClient';
import { getCollection, getDocumentReference, subscribeToDocument, subscribeToQuery } from '../common/collections';
import type { LiveSource } from '../common/liveQueries';
import { callFunction, runWrite } from '../common/requests';

export const TASK_FILTERS = ['mine', 'assigned', 'done'] as const;
export const INITIAL_TASK_LIMIT = 40;

export type TaskFilter = (typeof TASK_FILTERS)[number];

function getFilterConstraints(filter: TaskFilter, userId: string): QueryConstraint[] {
  if (filter === 'done') return [where('status', '==', 'done'), orderBy('completedAt', 'desc')];
  return [
    where(filter === 'mine' ? 'ownerId' : 'creatorId', '==', userId),
    where('status', '==', 'open'),
    orderBy('dueOrder'),
    orderBy('createdAt'),
  ];
}

export function createTaskListSource(
  { workspaceId, userId }: Member,
  filter: TaskFilter,
  taskLimit: number,
): LiveSource<Task[]> {
  return {
    key: [workspaceId, 'tasks', filter, String(taskLimit)],
    isPersistent: true,
    subscribe: (firebase, observer) =>
      subscribeToQuery(
        query(
          getCollection(firebase, getTasksPath(workspaceId)),
          where('readerIds', 'array-contains', userId),
          ...getFilterConstraints(filter, userId),
          limit(taskLimit),
        ),
        observer,
      ),
  };
}

export function createTaskSource({ workspaceId, taskId }: TaskKey): LiveSource<Task | null> {
  return {
    key: [workspaceId, 'task', taskId],
    isPersistent: false,
    subscribe: (firebase, observer) =>
      subscribeToDocument(getDocumentReference(firebase, getTasksPath(workspaceId), taskId), observer),
  };
}

/** The owner writes the document, so that their lists change at once. The creator calls a function. */
export function setTaskStatus(firebase: FirebaseClient, userId: string, task: Task, status: TaskStatus): Promise<void> {
  if (task.ownerId !== userId)
    return callFunction(firebase, 'updateTask', { ...getTaskKey(task), changes: { status } });
  const completion =
    status === 'done'
      ? { completedAt: serverTimestamp(), completerId: userId }
      : { completedAt: null, completerId: null };
  return runWrite(() =>
    updateDoc(getDocumentReference(firebase, getTasksPath(task.workspaceId), task.id), { status, ...completion }),
  );
}
