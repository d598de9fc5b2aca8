// ─── TaskCheckbox ────────────────────────────────────────────────────────────
// Completes or reopens a task, and offers to undo it. For its other readers it only shows the status.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { canEditTask, type Task } from '@domain/tasks/task';
import { showErrorToast, showToast } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { useAction } from '@/hooks/common/useAction';
import { useRefreshRecordPages } from '@/hooks/tasks/useRecordPages';
import { setTaskStatus } from '@/services/tasks/taskStore';
import { MIN_TOUCH_SIZE, radii } from '@/theme/tokens';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export function TaskCheckbox({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const { firebase, userId } = useSession();
  const isEditable = canEditTask(useMemberDirectory().currentMember, task);
  const refreshPages = useRefreshRecordPages();
  const toggleMutation = useAction(async (previous: Task) => {
    const status = previous.status === 'done' ? 'open' : 'done';
    await setTaskStatus(firebase, userId, previous, status);
    const undoChange = (): void =>
      void setTaskStatus(firebase, userId, previous, previous.status).then(refreshPages, showErrorToast);
    showToast({ text: t(`tasks.statusChanges.${status}`), action: { label: t('tasks.undo'), onPress: undoChange } });
    await refreshPages();
  });
  const isChecked = toggleMutation.isPending ? toggleMutation.variables.status === 'open' : task.status === 'done';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={task.title}
      disabled={toggleMutation.isPending || !isEditable}
      onPress={() => toggleMutation.mutate(task)}
      style={styles.target}
    >
      <Icon name={isChecked ? 'checkmark-circle' : 'ellipse-outline'} size={23} tone="link" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: 46,
    borderRadius: radii.large,
  },
});
