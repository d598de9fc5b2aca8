// ─── useTaskNavigation ───────────────────────────────────────────────────────
// Opens Task Edit, for a stored task or a new one.

import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { use } from 'react';
import type { RecordSource } from '@domain/tasks/recordSource';
import type { TaskKey } from '@domain/tasks/task';
import { useSession } from '@/context/ServicesContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { RouteParams } from '@/types/navigation';
import { useRootNavigation } from '../common/useRootNavigation';

const TASK_ROUTES = ['TaskEdit', 'NewTask'] as const;

interface NewTaskSource extends Partial<RecordSource> {
  /** Replaces the title that the message would prefill. It stays in memory, and the URL holds only its random id. */
  title?: string;
}

interface TaskNavigation {
  openTask: (key: TaskKey) => void;
  openNewTask: (source?: NewTaskSource) => void;
}

export function getTitleQueryKey(workspaceId: string, titleId: string): string[] {
  return [workspaceId, 'taskTitle', titleId];
}

export function useTaskNavigation(): TaskNavigation {
  const navigation = useRootNavigation();
  const container = use(NavigationContainerRefContext);
  const { queryClient } = useSession();
  const workspaceId = useWorkspace().id;

  // In the wide layout another task can be open. Unlike `navigate`, `replace` lets its form confirm discarding unsaved
  // changes.
  const openRoute = <Name extends (typeof TASK_ROUTES)[number]>(name: Name, params: RouteParams[Name]): void => {
    const isTaskOpen = TASK_ROUTES.some((route) => route === container?.getCurrentRoute()?.name);
    navigation.dispatch(isTaskOpen ? StackActions.replace(name, params) : StackActions.push(name, params));
  };
  return {
    openTask: (key) => openRoute('TaskEdit', key),
    openNewTask: ({ title, ...source } = {}) => {
      const titleId = title !== undefined && randomUUID();
      if (titleId) queryClient.setQueryData(getTitleQueryKey(workspaceId, titleId), title);
      openRoute('NewTask', { workspaceId, ...source, ...(titleId && { titleId }) });
    },
  };
}
