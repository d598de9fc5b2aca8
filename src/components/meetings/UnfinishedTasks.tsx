// ─── UnfinishedTasks ─────────────────────────────────────────────────────────
// Shown at the start of a call: its conversation's open tasks from before it, those of earlier meetings first.

import { partition } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { Call } from '@domain/calls/call';
import { useTranslation } from '@/context/TranslationContext';
import { useOpenTasks } from '@/hooks/tasks/useTasks';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/tokens';
import { TaskRow } from '../tasks/TaskRow';
import { GlassCard } from '../ui/GlassCard';
import { Icon } from '../ui/Icon';
import { rowStyles } from '../ui/ListRow';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';

const MAX_TASK_COUNT = 50;

export function UnfinishedTasks({ call, style }: { call: Call; style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(true);
  const openTasks = useOpenTasks(call, MAX_TASK_COUNT);
  const earlierTasks = openTasks.filter(
    ({ createdAt, sourceCallId }) => createdAt < call.startedAt && sourceCallId !== call.id,
  );
  if (earlierTasks.length === 0) return null;
  const tasks = partition(earlierTasks, ({ sourceCallId }) => sourceCallId !== null).flat();
  return (
    <GlassCard testID="unfinished-tasks" style={style}>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.header}>
        <ThemedText variant="secondaryStrong" style={rowStyles.texts}>
          {t('meetings.unfinished', { count: tasks.length })}
        </ThemedText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} tone="link" />
      </Touchable>
      {isExpanded && (
        <ScrollView nestedScrollEnabled alwaysBounceVertical={false}>
          {tasks.map((task) => (
            <TaskRow key={task.id} task={task} knownSource="conversation" />
          ))}
        </ScrollView>
      )}
    </GlassCard>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.screenEdge,
    borderRadius: radii.large,
  },
});
