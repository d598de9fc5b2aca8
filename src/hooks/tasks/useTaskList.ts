// ─── useTaskList ─────────────────────────────────────────────────────────────
// The tasks of one filter. One listener covers all loaded rows, since an edit can move a task to any position.

import { useState } from 'react';
import type { Task } from '@domain/tasks/task';
import { useSession } from '@/context/ServicesContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import type { LiveResult } from '@/services/common/liveQueries';
import { createTaskListSource, INITIAL_TASK_LIMIT, type TaskFilter } from '@/services/tasks/taskStore';
import { useLiveQuery } from '../common/useLiveQuery';

interface TaskListResult extends LiveResult<Task[]> {
  isLoadingMore: boolean;
  loadMoreTasks: () => void;
}

export function useTaskList(filter: TaskFilter): TaskListResult {
  const { queryClient } = useSession();
  const { currentMember } = useMemberDirectory();
  const [taskLimit, setTaskLimit] = useState(INITIAL_TASK_LIMIT);
  // The first rows stay subscribed at any `taskLimit`, since the device's cache follows their source.
  useLiveQuery(createTaskListSource(currentMember, filter, INITIAL_TASK_LIMIT));
  const result = useLiveQuery(createTaskListSource(currentMember, filter, taskLimit));

  const loadMoreTasks = (): void => {
    if (result.data?.length !== taskLimit) return;
    // Doubling keeps the total reads below twice the loaded rows.
    const nextLimit = taskLimit * 2;
    const { key } = createTaskListSource(currentMember, filter, nextLimit);
    queryClient.setQueryData<LiveResult<Task[]>>(key, { data: result.data });
    setTaskLimit(nextLimit);
  };
  return { ...result, isLoadingMore: taskLimit > INITIAL_TASK_LIMIT && !result.isSynchronized, loadMoreTasks };
}
