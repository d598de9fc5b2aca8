// ─── TaskList ────────────────────────────────────────────────────────────────
// The lists of tasks: the user's by due date, shared ones by owner, and done ones by the day of their completion.

import { t as translate } from 'i18next';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getConversationKey } from '@domain/conversations/conversation';
import type { Task } from '@domain/tasks/task';
import { isTaskOverdue, TASK_STATUSES, type TaskStatus } from '@domain/tasks/taskSummary';
import { useTranslation } from '@/context/TranslationContext';
import { canPost, useMemberDirectory, type ConversationListItem } from '@/context/WorkspaceContext';
import type { RecordPages } from '@/hooks/tasks/useRecordPages';
import { useTaskNavigation } from '@/hooks/tasks/useTaskNavigation';
import { TASK_PAGE_SIZE, useConversationTasks, useOwnTasks, useTeamTasks } from '@/hooks/tasks/useTasks';
import { useToday } from '@/hooks/tasks/useToday';
import type { TaskFilter } from '@/services/tasks/taskStore';
import { joinTexts } from '@/utils/bidiText';
import { formatDay } from '@/utils/formatDate';
import { formatMemberName } from '@/utils/formatNames';
import { Button } from '../ui/Button';
import { FilterPills } from '../ui/FilterPills';
import { groupByTitle, GroupedList, type RowGroup } from '../ui/GroupedList';
import { EmptyState } from '../ui/StateViews';
import { TaskRow } from './TaskRow';

type EmptyStateName = TaskFilter | 'team' | 'conversation';

function formatDateTitle({ status, dueAt, completedAt }: Task, today: number): string {
  // `completedAt` is null until the server has acknowledged the owner's write.
  if (status === 'done') return translate('tasks.groups.done', { day: formatDay(completedAt ?? Date.now()) });
  if (dueAt === null) return translate('tasks.groups.undated');
  if (dueAt === today) return translate('common.today');
  return translate(dueAt < today ? 'tasks.groups.overdue' : 'tasks.groups.upcoming');
}

interface TaskGroupsProps {
  pages: RecordPages<Task>;
  grouping: 'date' | 'owner';
  emptyStateName: EmptyStateName;
  isInConversation?: boolean;
  onAdd?: () => void;
}

function TaskGroups({ pages, grouping, emptyStateName, isInConversation, onAdd }: TaskGroupsProps): ReactElement {
  const { t } = useTranslation();
  const { membersById } = useMemberDirectory();
  const today = useToday();
  const groupByOwner = (tasks: Task[]): RowGroup<Task>[] => {
    const groups = groupByTitle(tasks, ({ ownerId }) => ownerId).map(({ id, items }) => {
      const count = items.filter((task) => isTaskOverdue(task, today)).length;
      // The next page can hold more overdue tasks of this owner.
      const isCounted = count > 0 && (count < items.length || !pages.hasMore);
      const name = formatMemberName(membersById.get(id));
      return { id, items, title: joinTexts([name, isCounted && t('tasks.overdueCount', { count })]) };
    });
    // Sorting a list of several pages would move its rows whenever one arrives.
    const isSorted = tasks.length < TASK_PAGE_SIZE;
    return isSorted ? groups.sort((left, right) => left.title.localeCompare(right.title)) : groups;
  };
  const { data: tasks } = pages;
  return (
    <GroupedList
      testID="task-list"
      groups={
        tasks &&
        (grouping === 'owner' ? groupByOwner(tasks) : groupByTitle(tasks, (task) => formatDateTitle(task, today)))
      }
      paging={pages}
      renderRow={(task) => <TaskRow task={task} knownSource={isInConversation ? 'conversation' : undefined} />}
      emptyState={
        <EmptyState
          icon="checkbox-outline"
          title={t(`tasks.emptyStates.${emptyStateName}.title`)}
          description={t(`tasks.emptyStates.${emptyStateName}.description`)}
        >
          {onAdd && <Button isCompact icon="add" label={t('tasks.addTask')} onPress={onAdd} />}
        </EmptyState>
      }
    />
  );
}

export function OwnTaskList({ filter }: { filter: TaskFilter }): ReactElement {
  const { openNewTask } = useTaskNavigation();
  const pages = useOwnTasks(filter);
  return (
    <TaskGroups
      pages={pages}
      grouping="date"
      emptyStateName={filter}
      onAdd={filter === 'done' ? undefined : () => openNewTask()}
    />
  );
}

/** A null `ownerId` lists the tasks of all owners. */
export function TeamTaskList({ ownerId }: { ownerId: string | null }): ReactElement {
  const pages = useTeamTasks(ownerId);
  return <TaskGroups pages={pages} grouping="owner" emptyStateName="team" />;
}

export function ConversationTaskList({ conversation }: { conversation: ConversationListItem }): ReactElement {
  const { t } = useTranslation();
  const { openNewTask } = useTaskNavigation();
  const [status, setStatus] = useState<TaskStatus>('open');
  const pages = useConversationTasks(getConversationKey(conversation), status);
  return (
    <>
      <View style={styles.toolbar}>
        <FilterPills
          values={TASK_STATUSES}
          selectedValue={status}
          getLabel={(value) => t(`tasks.statuses.${value}`)}
          onSelect={setStatus}
        />
        {canPost(conversation) && (
          <Button
            isCompact
            variant="text"
            icon="add"
            label={t('tasks.newTask')}
            onPress={() => openNewTask({ conversationId: conversation.id })}
          />
        )}
      </View>
      <TaskGroups
        key={status}
        isInConversation
        pages={pages}
        grouping={status === 'open' ? 'owner' : 'date'}
        emptyStateName={status === 'open' ? 'conversation' : 'done'}
      />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
