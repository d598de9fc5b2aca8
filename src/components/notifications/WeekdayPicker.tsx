// ─── WeekdayPicker ───────────────────────────────────────────────────────────
// Seven toggles, one per day of the week.

import { xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WEEKDAYS, type Weekday } from '@domain/notifications/preferences';
import { MIN_TOUCH_SIZE, radii } from '@/theme/tokens';
import { AccentSurface } from '../ui/AccentSurface';
import { FieldFrame } from '../ui/FieldFrame';
import { GlassCard } from '../ui/GlassCard';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';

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
        {WEEKDAYS.map((weekday) => {
          const isChecked = selectedWeekdays.includes(weekday);
          const Surface = isChecked ? AccentSurface : GlassCard;
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-checked={isChecked}
              onPress={() => onChange(xor(selectedWeekdays, [weekday]))}
              style={styles.toggle}
            >
              <Surface style={styles.toggle}>
                <ThemedText variant="secondaryStrong" tone={isChecked ? 'onAccent' : 'text'}>
                  {t(`notifications.weekdays.${weekday}`)}
                </ThemedText>
              </Surface>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  toggle: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: 'none',
  },
});
