// ─── useTasks ────────────────────────────────────────────────────────────────
// Live tasks, and the requests that change one.

import type { ConversationKey } from '@domain/conversations/conversation';
import { getTaskKey, type Task, type TaskKey } from '@domain/tasks/task';
import type { TaskStatus } from '@domain/tasks/taskSummary';
import { useSession } from '@/context/ServicesContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import type { LiveResult } from '@/services/common/liveQueries';
import {
  createConversationTasksSource,
  createTaskListSource,
  createTaskSource,
  INITIAL_TASK_LIMIT,
  type TaskFilter,
} from '@/services/tasks/taskStore';
import { useRequest, type RequestFunction } from '../common/useAction';
import { useLiveQuery } from '../common/useLiveQuery';
import { usePagedLiveQuery, type PagedLiveResult } from '../common/usePagedLiveQuery';
import { useRecordPages, type RecordPages } from './useRecordPages';

export const TASK_PAGE_SIZE = 50;

export function useTask(key: TaskKey): LiveResult<Task | null> {
  return useLiveQuery(createTaskSource(key));
}

/** The returned function gives `useTask` a listed task, so that its form opens at once, and offline too. */
export function useCacheTask(): (task: Task) => void {
  const { queryClient } = useSession();
  return (task) =>
    void queryClient.setQueryData<LiveResult<Task>>(createTaskSource(getTaskKey(task)).key, (result) =>
      result?.isSynchronized ? result : { data: task },
    );
}

export function useOwnTasks(filter: TaskFilter): PagedLiveResult<Task> {
  const { currentMember } = useMemberDirectory();
  return usePagedLiveQuery((taskLimit) => createTaskListSource(currentMember, filter, taskLimit), INITIAL_TASK_LIMIT);
}

/** A null `ownerId` lists the tasks of all owners. */
export function useTeamTasks(ownerId: string | null): RecordPages<Task> {
  return useRecordPages('listTasks', { ownerId, pageSize: TASK_PAGE_SIZE });
}

export function useConversationTasks(key: ConversationKey, status: TaskStatus): PagedLiveResult<Task> {
  return usePagedLiveQuery((taskLimit) => createConversationTasksSource(key, status, taskLimit), TASK_PAGE_SIZE);
}

export function useOpenTasks(key: ConversationKey, maxTaskCount: number): Task[] {
  return useLiveQuery(createConversationTasksSource(key, 'open', maxTaskCount)).data ?? [];
}

export function useCreateTask(): RequestFunction<'createTask'> {
  return useRequest('createTask');
}

export function useUpdateTask(): RequestFunction<'updateTask'> {
  return useRequest('updateTask');
}

export function useDeleteTask(): RequestFunction<'deleteTask'> {
  return useRequest('deleteTask');
}
