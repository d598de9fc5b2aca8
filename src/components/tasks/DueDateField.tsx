// ─── DueDateField ────────────────────────────────────────────────────────────
// The form field of a task's due date, with shortcuts for the usual days.

import type { ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { convertToCalendarDate, convertToLocalMidnight } from '@domain/common/calendarDates';
import { DAY_MS } from '@domain/common/durations';
import { useTranslation } from '@/context/TranslationContext';
import { useToday } from '@/hooks/tasks/useToday';
import { Button } from '../ui/Button';
import { DateTimeInput } from '../ui/DateTimeInput';

const SHORTCUTS = [
  { name: 'today', dayOffset: 0 },
  { name: 'tomorrow', dayOffset: 1 },
  { name: 'week', dayOffset: 7 },
] as const;

interface DueDateFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
  hasShortcuts?: boolean;
}

export function DueDateField<Values extends FieldValues>({
  hasShortcuts = false,
  ...props
}: DueDateFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const {
    field: { value: dueAt, onChange },
    fieldState,
  } = useController(props);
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
        {(hasShortcuts ? SHORTCUTS : []).map(({ name, dayOffset }) => (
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
