// ─── DateTimeBox ─────────────────────────────────────────────────────────────
// Shows a date or time, and opens the system's picker: dialogs on Android, wheels below the box on iOS.

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMinute } from 'date-fns/startOfMinute';
import { clamp } from 'es-toolkit';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { usePalette } from '@/context/PaletteContext';
import { useTranslation } from '@/context/TranslationContext';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';
import type { DateTimeBoxProps } from '@/types/dateTime';
import { formatDate, formatDateTime, formatTime } from '@/utils/formatDate';
import { Icon } from './Icon';
import { InputSurface } from './InputSurface';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

const FORMATTERS = { date: formatDate, time: formatTime, datetime: formatDateTime };

export function DateTimeBox({
  label,
  mode,
  value,
  onChange,
  minValue,
  maxValue,
  children,
}: PropsWithChildren<DateTimeBoxProps>): ReactElement {
  const { t } = useTranslation();
  const { isDark } = usePalette();
  const [isExpanded, setIsExpanded] = useState(false);
  const hasInlinePicker = isExpanded && value !== null;
  const valueText = value === null ? t(`common.dateTimePlaceholders.${mode}`) : FORMATTERS[mode](value);
  const limits = {
    minimumDate: minValue === undefined ? undefined : new Date(minValue),
    maximumDate: maxValue === undefined ? undefined : new Date(maxValue),
  };

  const commitDate = (date: Date): void => onChange((mode === 'date' ? startOfDay : startOfMinute)(date).getTime());
  // Android has no combined picker, so `datetime` opens the date dialog and then the time dialog.
  const openAndroidDialog = (dialogMode: 'date' | 'time', initialDate: Date): void =>
    DateTimePickerAndroid.open({
      ...limits,
      mode: dialogMode,
      value: initialDate,
      onValueChange: (_event, date) =>
        mode === 'datetime' && dialogMode === 'date' ? openAndroidDialog('time', date) : commitDate(date),
    });
  const togglePicker = (): void => {
    Keyboard.dismiss();
    const initialDate = new Date(value ?? clamp(Date.now(), minValue ?? -Infinity, maxValue ?? Infinity));
    if (Platform.OS === 'android') return openAndroidDialog(mode === 'time' ? 'time' : 'date', initialDate);
    // The wheels report changes only, so their initial position has to become the value.
    if (value === null) commitDate(initialDate);
    setIsExpanded(!hasInlinePicker);
  };

  return (
    <>
      <InputSurface isFocused={hasInlinePicker}>
        <Touchable aria-label={label} aria-valuetext={valueText} onPress={togglePicker} style={styles.button}>
          <ThemedText tone={value === null ? 'secondaryText' : 'text'} style={styles.value}>
            {valueText}
          </ThemedText>
          <Icon name={mode === 'time' ? 'time-outline' : 'calendar-outline'} tone="link" />
        </Touchable>
        {children}
      </InputSurface>
      {hasInlinePicker && (
        <DateTimePicker
          {...limits}
          mode={mode}
          display="spinner"
          themeVariant={isDark ? 'dark' : 'light'}
          value={new Date(value)}
          onValueChange={(_event, date) => commitDate(date)}
          style={styles.picker}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.screenEdge,
  },
  value: { flex: 1 },
  picker: { alignSelf: 'center' },
});
