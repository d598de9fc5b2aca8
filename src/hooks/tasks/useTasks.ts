// ─── useTasks ────────────────────────────────────────────────────────────────
// Live tasks, and the requests that change one.

import type { UseMutationResult } from '@tanstack/react-query';
import type { ConversationKey } from '@domain/conversations/conversation';
import { getTaskKey, type Task, type TaskKey } from '@domain/tasks/task';
import type { TaskStatus } from '@domain/tasks/taskSummary';
import { showErrorToast, showToast, type ToastOptions } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import type { LiveResult } from '@/services/common/liveResultStore';
import {
  buildTaskStatusOperation,
  createConversationTasksSource,
  createTaskListSource,
  createTaskSource,
  INITIAL_TASK_LIMIT,
  type TaskFilter,
} from '@/services/tasks/taskStore';
import { useAction, useRequest, type RequestFunction } from '../common/useAction';
import { useLiveQuery, usePagedLiveQuery, type PagedLiveResult } from '../common/useLiveQuery';
import { useSubmitOperation } from '../outbox/useSubmitOperation';
import { useRecordPages, useRefreshRecordPages, type RecordPages } from './useRecordPages';

export const TASK_PAGE_SIZE = 50;

export function useTask(key: TaskKey): LiveResult<Task | null> {
  return useLiveQuery(createTaskSource(key));
}

/** The returned function gives `useTask` a listed task, so that its form opens at once, and offline too. */
export function useCacheTask(): (task: Task) => void {
  const { results } = useSession().liveQueries;
  return (task) => {
    const { key } = createTaskSource(getTaskKey(task));
    if (!results.getResult(key).isSynchronized) results.setResult(key, { data: task });
  };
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

/** Completes or reopens a task, and shows a toast with an undo action. */
export function useTaskToggle(): UseMutationResult<void, Error, Task> {
  const { t } = useTranslation();
  const { userId } = useSession();
  const submitOperation = useSubmitOperation();
  const updateTask = useRequest('updateTask');
  const refreshPages = useRefreshRecordPages();
  // The owner writes the document, so that their lists change at once. The creator calls a function.
  const setStatus = async (task: Task, status: TaskStatus, successToast?: ToastOptions): Promise<void> => {
    if (task.ownerId === userId) {
      await submitOperation(buildTaskStatusOperation(task, status), successToast);
    } else {
      await updateTask({ ...getTaskKey(task), changes: { status } });
      if (successToast) showToast(successToast);
    }
    await refreshPages();
  };
  return useAction((previous: Task) => {
    const status = previous.status === 'done' ? 'open' : 'done';
    return setStatus(previous, status, {
      text: t(`tasks.statusChanges.${status}`),
      action: {
        label: t('tasks.undo'),
        onPress: () => void setStatus(previous, previous.status).catch(showErrorToast),
      },
    });
  });
}
