// ─── TaskList ────────────────────────────────────────────────────────────────
// The tasks of one filter: open ones grouped by due date, and done ones by the day of their completion.

import { FlashList } from '@shopify/flash-list';
import { groupBy } from 'es-toolkit';
import { t as translate } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getTaskKey, type Task } from '@domain/tasks/task';
import { useSession } from '@/context/ServicesContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { usePagedLiveQuery } from '@/hooks/common/usePagedLiveQuery';
import { useTaskNavigation } from '@/hooks/tasks/useTaskNavigation';
import { useToday } from '@/hooks/tasks/useToday';
import type { LiveResult } from '@/services/common/liveQueries';
import {
  createTaskListSource,
  createTaskSource,
  INITIAL_TASK_LIMIT,
  type TaskFilter,
} from '@/services/tasks/taskStore';
import { formatDay } from '@/utils/formatDate';
import { Button } from '../ui/Button';
import { readingOrderProps } from '../ui/readingOrderProps';
import { SectionHeader } from '../ui/SectionHeader';
import { EmptyState, PendingState } from '../ui/StateViews';
import { TaskRow } from './TaskRow';

function formatGroupTitle({ status, dueAt, completedAt }: Task, today: number): string {
  // `completedAt` is null until the server has acknowledged the owner's write.
  if (status === 'done') return translate('tasks.groups.done', { day: formatDay(completedAt ?? Date.now()) });
  if (dueAt === null) return translate('tasks.groups.undated');
  if (dueAt === today) return translate('common.today');
  return translate(dueAt < today ? 'tasks.groups.overdue' : 'tasks.groups.upcoming');
}

export function TaskList({ filter }: { filter: TaskFilter }): ReactElement {
  const { t } = useTranslation();
  const { queryClient } = useSession();
  const { currentMember } = useMemberDirectory();
  const {
    data: tasks,
    error,
    isLoadingMore,
    loadMore,
  } = usePagedLiveQuery((taskLimit) => createTaskListSource(currentMember, filter, taskLimit), INITIAL_TASK_LIMIT);
  const { openTask, openNewTask } = useTaskNavigation();
  const today = useToday();
  const handleOpen = (task: Task): void => {
    // The form starts from the row's data, so it opens at once, and offline too.
    queryClient.setQueryData<LiveResult<Task>>(createTaskSource(getTaskKey(task)).key, { data: task });
    openTask(getTaskKey(task));
  };

  if (!tasks) return <PendingState error={error} />;
  if (tasks.length === 0) {
    return (
      <EmptyState
        icon="checkbox-outline"
        title={t(`tasks.emptyStates.${filter}.title`)}
        description={t(`tasks.emptyStates.${filter}.description`)}
      >
        {filter !== 'done' && <Button isCompact icon="add" label={t('tasks.addTask')} onPress={openNewTask} />}
      </EmptyState>
    );
  }
  const groups = groupBy(tasks, (task) => formatGroupTitle(task, today));
  return (
    <FlashList
      {...readingOrderProps}
      testID="task-list"
      data={Object.entries(groups).flat(2)}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <SectionHeader title={item} />
        ) : (
          <TaskRow task={item} today={today} onOpen={handleOpen} />
        )
      }
      keyExtractor={(item) => (typeof item === 'string' ? `group:${item}` : item.id)}
      getItemType={(item) => typeof item}
      ListFooterComponent={isLoadingMore ? <PendingState error={error} /> : null}
      onEndReached={loadMore}
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
    />
  );
}
