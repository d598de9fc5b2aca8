// ─── TaskEditScreen ──────────────────────────────────────────────────────────
// A stored task, which follows other people's changes: its form, or for its other readers its details.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { canEditTask, getTaskKey, type Task } from '@domain/tasks/task';
import { isTaskOverdue } from '@domain/tasks/taskSummary';
import { SourceRows } from '@/components/tasks/SourceRows';
import { TaskForm } from '@/components/tasks/TaskForm';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { rowStyles } from '@/components/ui/ListRow';
import { EmptyState, PendingState } from '@/components/ui/StateViews';
import { ThemedText } from '@/components/ui/ThemedText';
import { TitledCard } from '@/components/ui/TitledCard';
import { MemberAvatar } from '@/components/workspaces/MemberAvatar';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { useTaskNotificationReader } from '@/hooks/tasks/useTaskNotificationReader';
import { useDeleteTask, useTask, useUpdateTask } from '@/hooks/tasks/useTasks';
import { useToday } from '@/hooks/tasks/useToday';
import { spacing } from '@/theme/tokens';
import type { ScreenProps } from '@/types/navigation';
import { getParagraphStyle, joinTexts } from '@/utils/bidiText';
import { formatDate } from '@/utils/formatDate';
import { formatDueDate } from '@/utils/formatDueDate';
import { formatMemberName } from '@/utils/formatNames';

/** For a reader who cannot edit the task. */
function TaskSummaryCard({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const owner = useMemberDirectory().membersById.get(task.ownerId);
  const today = useToday();
  const { title, description, status, dueAt, recurrence } = task;
  return (
    <TitledCard title={title}>
      <View style={styles.owner}>
        <MemberAvatar userId={task.ownerId} size={36} />
        <View style={rowStyles.texts}>
          <ThemedText variant="bodyStrong">{formatMemberName(owner)}</ThemedText>
          <ThemedText variant="secondary" tone={isTaskOverdue(task, today) ? 'error' : 'secondaryText'}>
            {joinTexts([
              t(`tasks.statuses.${status}`),
              dueAt !== null && formatDueDate(dueAt, today, 'short'),
              recurrence && t(`tasks.recurrences.${recurrence}`),
            ])}
          </ThemedText>
        </View>
      </View>
      {description !== '' && (
        <ThemedText selectable style={getParagraphStyle(description)}>
          {description}
        </ThemedText>
      )}
      <ThemedText variant="secondary" tone="secondaryText">
        {t('tasks.readOnly')}
      </ThemedText>
    </TitledCard>
  );
}

function TaskDetails({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const updateTask = useUpdateTask();
  const deleteTask = useDeleteTask();
  const { currentMember, membersById } = useMemberDirectory();
  const key = getTaskKey(task);
  const isEditable = canEditTask(currentMember, task);
  return (
    <>
      {!isEditable && <TaskSummaryCard task={task} />}
      <SourceRows record={task} />
      {isEditable && (
        <TaskForm
          baseValues={task}
          sourceConversationId={task.sourceConversationId}
          submitLabel={t('common.save')}
          onSubmit={(_values, changes) => updateTask({ ...key, changes })}
          onDelete={() => deleteTask(key)}
        />
      )}
      <ThemedText variant="secondary" tone="secondaryText" style={styles.creation}>
        {t('tasks.createdBy', {
          name: formatMemberName(membersById.get(task.creatorId)),
          date: formatDate(task.createdAt),
        })}
      </ThemedText>
    </>
  );
}

export function TaskEditScreen({ route: { params } }: ScreenProps<'TaskEdit'>): ReactElement {
  const { t } = useTranslation();
  const { data, error } = useTask(params);
  const task = error?.code === 'access-denied' ? null : data;
  useTaskNotificationReader(params.taskId);
  return (
    <DetailScreen
      title={t('tasks.task')}
      subtitle={task?.completedAt ? t('tasks.completedOn', { date: formatDate(task.completedAt) }) : undefined}
    >
      {task === undefined && <PendingState error={error} />}
      {task === null && (
        <EmptyState
          icon="checkbox-outline"
          title={t('tasks.unavailableTitle')}
          description={t('tasks.unavailableDescription')}
        />
      )}
      {task && <TaskDetails key={task.id} task={task} />}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  owner: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  creation: { paddingHorizontal: 6 },
});
