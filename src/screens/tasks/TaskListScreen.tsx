// ─── TaskListScreen ──────────────────────────────────────────────────────────
// The Tasks tab: the tasks that the user owns or has assigned, and the team's.

import { useState, type ReactElement } from 'react';
import { OwnTaskList, TeamTaskList } from '@/components/tasks/TaskList';
import { OwnerSheet } from '@/components/tasks/TaskOwnerField';
import { FilterPills } from '@/components/ui/FilterPills';
import { IconButton } from '@/components/ui/IconButton';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { TabScreen } from '@/components/ui/TabScreen';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { useTaskNavigation } from '@/hooks/tasks/useTaskNavigation';
import { formatMemberName } from '@/utils/formatNames';

const FILTERS = ['mine', 'assigned', 'team', 'done'] as const;

export function TaskListScreen(): ReactElement {
  const { t } = useTranslation();
  const { openNewTask } = useTaskNavigation();
  const { membersById } = useMemberDirectory();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('mine');
  const [ownerId, setOwnerId] = useState<string | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <TabScreen
      title={t('common.tabs.Tasks')}
      actions={
        <>
          {filter === 'team' && (
            <IconButton icon="person-outline" label={t('tasks.filterByOwner')} onPress={() => setIsPickerOpen(true)} />
          )}
          <IconButton icon="add" label={t('tasks.newTask')} onPress={() => openNewTask()} />
        </>
      }
    >
      <FilterPills
        values={FILTERS}
        selectedValue={filter}
        getLabel={(value) => t(`tasks.filters.${value}`)}
        onSelect={setFilter}
      />
      {filter === 'team' && ownerId !== null && (
        <NoticeBanner
          icon="person-outline"
          text={t('tasks.ownerLabel', { name: formatMemberName(membersById.get(ownerId)) })}
        >
          <IconButton variant="plain" icon="close" label={t('tasks.showEveryone')} onPress={() => setOwnerId(null)} />
        </NoticeBanner>
      )}
      {filter === 'team' ? (
        <TeamTaskList key={ownerId} ownerId={ownerId} />
      ) : (
        <OwnTaskList key={filter} filter={filter} />
      )}
      {isPickerOpen && (
        <OwnerSheet title={t('tasks.filterByOwner')} onSelect={setOwnerId} onClose={() => setIsPickerOpen(false)} />
      )}
    </TabScreen>
  );
}
