// ─── TaskListScreen ──────────────────────────────────────────────────────────
// The Tasks tab: the tasks that the user owns or has assigned.

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TaskList } from '@/components/tasks/TaskList';
import { FilterPills } from '@/components/ui/FilterPills';
import { IconButton } from '@/components/ui/IconButton';
import { TabScreen } from '@/components/ui/TabScreen';
import { useTaskNavigation } from '@/hooks/tasks/useTaskNavigation';
import { TASK_FILTERS, type TaskFilter } from '@/services/tasks/taskStore';

export function TaskListScreen(): ReactElement {
  const { t } = useTranslation();
  const { openNewTask } = useTaskNavigation();
  const [filter, setFilter] = useState<TaskFilter>('mine');
  return (
    <TabScreen
      title={t('common.tabs.Tasks')}
      actions={<IconButton icon="add" label={t('tasks.newTask')} onPress={() => openNewTask()} />}
    >
      <FilterPills
        values={TASK_FILTERS}
        selectedValue={filter}
        getLabel={(value) => t(`tasks.filters.${value}`)}
        onSelect={setFilter}
      />
      <TaskList key={filter} filter={filter} />
    </TabScreen>
  );
}
