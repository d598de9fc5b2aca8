// ─── useTaskToggle ──────────────────────────────────────────────────────────
// Completes or reopens a task, and shows a toast with an undo action.

import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getTaskKey, type Task } from '@domain/tasks/task';
import type { TaskStatus } from '@domain/tasks/taskSummary';
import { showErrorToast, showToast, type ToastOptions } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { buildTaskStatusOperation } from '@/services/tasks/taskStore';
import { useAction, useRequest } from '../common/useAction';
import { useSubmitOperation } from '../outbox/useSubmitOperation';
import { useRefreshRecordPages } from './useRecordPages';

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
