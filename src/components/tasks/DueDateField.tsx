// ─── DueDateField ────────────────────────────────────────────────────────────
// The form field of a task's due date, with shortcuts for the usual days.

import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { convertToCalendarDate, convertToLocalMidnight } from '@domain/common/calendarDates';
import { DAY_MS } from '@domain/common/durations';
import type { TaskFields } from '@domain/tasks/taskCallables';
import { useToday } from '@/hooks/tasks/useToday';
import { Button } from '../ui/Button';
import { DateTimeInput } from '../ui/DateTimeInput';

const SHORTCUTS = [
  { name: 'today', dayOffset: 0 },
  { name: 'tomorrow', dayOffset: 1 },
  { name: 'week', dayOffset: 7 },
] as const;

export function DueDateField({ control }: { control: Control<TaskFields> }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const {
    field: { value: dueAt, onChange },
    fieldState,
  } = useController({ control, name: 'dueAt' });
  return (
    <View>
      <DateTimeInput
        isClearable
        mode="date"
        label={t('tasks.dueDate')}
        errorMessage={fieldState.error?.message}
        value={dueAt === null ? null : convertToLocalMidnight(dueAt)}
        onChange={(time) => onChange(time === null ? null : convertToCalendarDate(time))}
      />
      <View style={styles.shortcuts}>
        {SHORTCUTS.map(({ name, dayOffset }) => (
          <Button
            key={name}
            isCompact
            variant="secondary"
            label={t(`tasks.dueDateShortcuts.${name}`)}
            onPress={() => onChange(today + dayOffset * DAY_MS)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginTop: 2 },
});
