// ─── QuietHoursSettings ──────────────────────────────────────────────────────
// The switch, the daily range and the all-day weekdays of the quiet hours.

import { isEqual, xor } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDeviceTimeZone } from '@domain/common/calendarDates';
import { resolvePreferences, WEEKDAYS, type QuietHours, type Weekday } from '@domain/notifications/preferences';
import { useTranslation } from '@/context/TranslationContext';
import { useSavePreferences } from '@/hooks/notifications/useNotificationPreferences';
import { spacing, MIN_TOUCH_SIZE } from '@/theme/tokens';
import { DateTimeInput } from '../ui/DateTimeInput';
import { FieldFrame } from '../ui/FieldFrame';
import { SelectablePill } from '../ui/SelectablePill';
import { SwitchRow } from '../ui/SwitchRow';
import { ThemedText } from '../ui/ThemedText';

const RANGE_FIELDS = ['startMinute', 'endMinute'] as const;

interface WeekdayPickerProps {
  label: string;
  selectedWeekdays: Weekday[];
  onChange: (weekdays: Weekday[]) => void;
}

/** Seven toggles, one per day of the week. */
function WeekdayPicker({ label, selectedWeekdays, onChange }: WeekdayPickerProps): ReactElement {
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

/** Uses a fixed date, since a day with a daylight-saving change lacks some times. */
function convertMinuteToTime(minuteOfDay: number): number {
  return new Date(2025, 0, 15, 0, minuteOfDay).getTime();
}

function convertTimeToMinute(time: number): number {
  const date = new Date(time);
  return date.getHours() * 60 + date.getMinutes();
}

export function QuietHoursSettings({ savedHours }: { savedHours: QuietHours }): ReactElement {
  const { t } = useTranslation();
  const savePreferences = useSavePreferences();
  // A controlled time input needs its new value synchronously, before the listener reports the write.
  const [pendingHours, setPendingHours] = useState<QuietHours | null>(null);
  const quietHours = pendingHours ?? savedHours;
  const saveChanges = (changes: Partial<QuietHours>): void => {
    const changedFields = { ...changes, timeZone: getDeviceTimeZone() };
    const nextHours = { ...quietHours, ...changedFields };
    // The rules require every field, so the first write includes the defaults.
    const isFirstWrite = isEqual(savedHours, resolvePreferences().quietHours);
    setPendingHours(nextHours);
    savePreferences(
      { quietHours: isFirstWrite ? nextHours : changedFields },
      { onSettled: () => setPendingHours(null) },
    );
  };
  const isRangeEmpty = quietHours.startMinute === quietHours.endMinute;
  return (
    <>
      <SwitchRow
        icon="moon-outline"
        title={t('notifications.quietHours')}
        description={t('notifications.quietHoursDescription')}
        value={quietHours.isEnabled}
        onChange={(isEnabled) => saveChanges({ isEnabled })}
      />
      {quietHours.isEnabled && (
        <View style={styles.fields}>
          <View style={styles.range}>
            {RANGE_FIELDS.map((field) => (
              <View key={field} style={styles.rangeField}>
                <DateTimeInput
                  mode="time"
                  label={t(`notifications.${field}`)}
                  value={convertMinuteToTime(quietHours[field])}
                  onChange={(time) => time !== null && saveChanges({ [field]: convertTimeToMinute(time) })}
                />
              </View>
            ))}
          </View>
          <ThemedText variant="secondary" tone="secondaryText">
            {isRangeEmpty
              ? t('notifications.emptyRange')
              : t('notifications.timeZone', { name: quietHours.timeZone.replaceAll('_', ' ') })}
          </ThemedText>
          <WeekdayPicker
            label={t('notifications.allDayWeekdays')}
            selectedWeekdays={quietHours.allDayWeekdays}
            onChange={(allDayWeekdays) => saveChanges({ allDayWeekdays })}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.medium, padding: spacing.medium },
  range: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  rangeField: { flexGrow: 1, flexBasis: 144 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  toggle: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 0 },
});
