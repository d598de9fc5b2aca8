// ─── taskStore ───────────────────────────────────────────────────────────────
// Live data of the user's tasks and of shared ones, and the write that completes or reopens one.

import { limit, orderBy, query, serverTimestamp, updateDoc, where, type QueryConstraint } from 'firebase/firestore';
import type { ConversationKey } from '@domain/conversations/conversation';
import { getTaskKey, getTasksPath, type Task, type TaskKey } from '@domain/tasks/task';
import type { TaskStatus } from '@domain/tasks/taskSummary';
import type { Member } from '@domain/workspaces/workspace';
import type { FirebaseClient } from '@/config/firebaseClient';
import { getCollection, getDocumentReference, subscribeToDocument, subscribeToQuery } from '../common/collections';
import type { LiveSource } from '../common/liveQueries';
import { callFunction, runWrite } from '../common/requests';

export const INITIAL_TASK_LIMIT = 40;

export type TaskFilter = 'mine' | 'assigned' | 'done';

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

function createSharedTasksSource(
  { workspaceId, conversationId }: ConversationKey,
  keyParts: string[],
  constraints: QueryConstraint[],
): LiveSource<Task[]> {
  return {
    key: [workspaceId, 'sharedTasks', conversationId, ...keyParts],
    isPersistent: false,
    subscribe: (firebase, observer) =>
      subscribeToQuery(
        query(
          getCollection(firebase, getTasksPath(workspaceId)),
          where('isPrivate', '==', false),
          where('sourceConversationId', '==', conversationId),
          ...constraints,
        ),
        observer,
      ),
  };
}

export function createConversationTasksSource(
  key: ConversationKey,
  status: TaskStatus,
  taskLimit: number,
): LiveSource<Task[]> {
  const order = status === 'done' ? orderBy('completedAt', 'desc') : orderBy('dueOrder');
  return createSharedTasksSource(
    key,
    [status, String(taskLimit)],
    [where('status', '==', status), order, limit(taskLimit)],
  );
}

/** The shared tasks that were made from one message or call, in no order. Of a repeating task, the latest occurrence. */
export function createSourceTasksSource(
  key: ConversationKey,
  field: 'sourceMessageId' | 'sourceCallId',
  sourceId: string,
): LiveSource<Task[]> {
  return createSharedTasksSource(
    key,
    [field, sourceId],
    [where(field, '==', sourceId), where('nextTaskId', '==', null)],
  );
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
