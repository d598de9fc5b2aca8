// ─── useTaskToggle ──────────────────────────────────────────────────────────
// Completes or reopens a task, and shows a toast with an undo action.

import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { Task } from '@domain/tasks/task';
import { showErrorToast, showToast } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { setTaskStatus } from '@/services/tasks/taskStore';
import { useAction } from '../common/useAction';
import { useRefreshRecordPages } from './useRecordPages';

export function useTaskToggle(): UseMutationResult<void, Error, Task> {
  const { t } = useTranslation();
  const { firebase, userId } = useSession();
  const refreshPages = useRefreshRecordPages();
  return useAction(async (previous: Task) => {
    const status = previous.status === 'done' ? 'open' : 'done';
    await setTaskStatus(firebase, userId, previous, status);
    const undoChange = (): void =>
      void setTaskStatus(firebase, userId, previous, previous.status).then(refreshPages, showErrorToast);
    showToast({ text: t(`tasks.statusChanges.${status}`), action: { label: t('tasks.undo'), onPress: undoChange } });
    await refreshPages();
  });
}
