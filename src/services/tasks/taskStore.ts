// ─── taskStore ───────────────────────────────────────────────────────────────
// Live data of the user's tasks and of shared ones, and the write that completes or reopens one.

import type { QueryConstraint } from 'firebase/firestore';
import type { ConversationKey } from '@domain/conversations/conversation';
import { getTasksPath, type Task, type TaskKey } from '@domain/tasks/task';
import type { TaskStatus } from '@domain/tasks/taskSummary';
import type { Member } from '@domain/workspaces/workspace';
import { limit, orderBy, query, where } from '@/config/firebaseSdk';
import { getCollection, getDocumentReference, subscribeToDocument, subscribeToQuery } from '../common/collections';
import {
  buildServerTimeTransform,
  createDocumentOverlay,
  createQueryOverlay,
  type WriteOverlay,
} from '../common/documentWrites';
import type { LiveSource } from '../common/liveQueries';
import { buildWriteOperation, type WriteOperation } from '../outbox/outboxEntry';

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

function createTasksOverlay(workspaceId: string, status?: TaskStatus): WriteOverlay<Task[]> {
  return createQueryOverlay(getTasksPath(workspaceId), (task) => status === undefined || task.status === status);
}

export function createTaskListSource(
  { workspaceId, userId }: Member,
  filter: TaskFilter,
  taskLimit: number,
): LiveSource<Task[]> {
  return {
    key: [workspaceId, 'tasks', filter, String(taskLimit)],
    isPersistent: true,
    overlay: createTasksOverlay(workspaceId, filter === 'done' ? 'done' : 'open'),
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
  status?: TaskStatus,
): LiveSource<Task[]> {
  return {
    key: [workspaceId, 'sharedTasks', conversationId, ...keyParts],
    isPersistent: false,
    overlay: createTasksOverlay(workspaceId, status),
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
    status,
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
    overlay: createDocumentOverlay(getTasksPath(workspaceId), taskId),
    subscribe: (firebase, observer) =>
      subscribeToDocument(getDocumentReference(firebase, getTasksPath(workspaceId), taskId), observer),
  };
}

/** Only the task's owner can write it. */
export function buildTaskStatusOperation(
  { workspaceId, id, ownerId, title }: Task,
  status: TaskStatus,
): WriteOperation {
  const fields =
    status === 'done'
      ? { status, completedAt: buildServerTimeTransform(), completerId: ownerId }
      : { status, completedAt: null, completerId: null };
  return buildWriteOperation(
    {
      workspaceId,
      subject: 'task',
      text: title,
      writes: [{ type: 'update', path: getTasksPath(workspaceId), id, fields }],
    },
    `task:${id}`,
  );
}
