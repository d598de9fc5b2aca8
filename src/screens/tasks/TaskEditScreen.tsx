// ─── TaskEditScreen ──────────────────────────────────────────────────────────
// Task Edit for a stored task, which follows the other reader's changes.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getSourceLocation } from '@domain/tasks/recordSource';
import { getTaskKey, type Task } from '@domain/tasks/task';
import { TaskForm } from '@/components/tasks/TaskForm';
import { TaskSourceLink } from '@/components/tasks/TaskSourceLink';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { EmptyState, PendingState } from '@/components/ui/StateViews';
import { ThemedText } from '@/components/ui/ThemedText';
import { useSession } from '@/context/ServicesContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { useLiveQuery } from '@/hooks/common/useLiveQuery';
import { useTaskNotificationReader } from '@/hooks/tasks/useTaskNotificationReader';
import { callFunction } from '@/services/common/requests';
import { createTaskSource } from '@/services/tasks/taskStore';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';
import type { ScreenProps } from '@/types/navigation';
import { formatDate } from '@/utils/formatDate';
import { formatMemberName } from '@/utils/formatNames';

function TaskDetails({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const { firebase } = useSession();
  const creator = useMemberDirectory().membersById.get(task.creatorId);
  const key = getTaskKey(task);
  const source = getSourceLocation(task);
  return (
    <>
      <View style={styles.origin}>
        <ThemedText variant="secondary" tone="secondaryText" style={styles.creation}>
          {t('tasks.createdBy', { name: formatMemberName(creator), date: formatDate(task.createdAt) })}
        </ThemedText>
        {source && <TaskSourceLink source={source} style={styles.source} />}
      </View>
      <TaskForm
        baseValues={task}
        sourceConversationId={task.sourceConversationId}
        submitLabel={t('common.save')}
        onSubmit={(_values, changes) => callFunction(firebase, 'updateTask', { ...key, changes })}
        onDelete={() => callFunction(firebase, 'deleteTask', key)}
      />
    </>
  );
}

export function TaskEditScreen({ route: { params } }: ScreenProps<'TaskEdit'>): ReactElement {
  const { t } = useTranslation();
  const { data, error } = useLiveQuery(createTaskSource(params));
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
  origin: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 6,
  },
  creation: { flex: 1 },
  source: { maxWidth: '50%' },
});
