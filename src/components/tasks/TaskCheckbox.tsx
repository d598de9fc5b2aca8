// ─── TaskCheckbox ────────────────────────────────────────────────────────────
// Completes or reopens a task, and offers to undo it. For its other readers it only shows the status.

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { canEditTask, type Task } from '@domain/tasks/task';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { useTaskToggle } from '@/hooks/tasks/useTaskToggle';
import { MIN_TOUCH_SIZE, radii } from '@/theme/tokens';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export function TaskCheckbox({ task }: { task: Task }): ReactElement {
  const isEditable = canEditTask(useMemberDirectory().currentMember, task);
  const toggleMutation = useTaskToggle();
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
