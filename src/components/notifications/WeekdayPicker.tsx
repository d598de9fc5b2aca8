// ─── WeekdayPicker ───────────────────────────────────────────────────────────
// Seven toggles, one per day of the week.

import { xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WEEKDAYS, type Weekday } from '@domain/notifications/preferences';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';
import { FieldFrame } from '../ui/FieldFrame';
import { SelectablePill } from '../ui/SelectablePill';

interface WeekdayPickerProps {
  label: string;
  selectedWeekdays: Weekday[];
  onChange: (weekdays: Weekday[]) => void;
}

export function WeekdayPicker({ label, selectedWeekdays, onChange }: WeekdayPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FieldFrame label={label}>
      <View role="group" aria-label={label} style={styles.row}>
        {WEEKDAYS.map((weekday) => (
          <SelectablePill
            key={weekday}
            role="checkbox"
            aria-checked={selectedWeekdays.includes(weekday)}
            isSelected={selectedWeekdays.includes(weekday)}
            label={t(`notifications.weekdays.${weekday}`)}
            onPress={() => onChange(xor(selectedWeekdays, [weekday]))}
            surfaceStyle={styles.toggle}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  toggle: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 0 },
});
