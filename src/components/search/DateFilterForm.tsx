// ─── DateFilterForm ──────────────────────────────────────────────────────────
// Picks the days to search: a recent period, or a first and a last day.

import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from '@/context/TranslationContext';
import { spacing } from '@/theme/tokens';
import { convertToDayRange, convertToTimeBounds, getRecentDayRange, type TimeBounds } from '@/utils/dayRange';
import { Button } from '../ui/Button';
import { DateTimeInput } from '../ui/DateTimeInput';

const PRESET_DAY_COUNTS = [1, 7, 30];

interface DateFilterFormProps {
  initialBounds: TimeBounds;
  onSubmit: (bounds: TimeBounds) => void;
}

export function DateFilterForm({ initialBounds, onSubmit }: DateFilterFormProps): ReactElement {
  const { t } = useTranslation();
  const [range, setRange] = useState(() => convertToDayRange(initialBounds));
  const isReversed = (range.firstDay ?? -Infinity) > (range.lastDay ?? Infinity);
  const getError = (day: number | null): string | undefined =>
    Number.isNaN(day) ? t('common.invalidDate') : undefined;
  return (
    <ScrollView contentContainerStyle={styles.form}>
      <View style={styles.presets}>
        {PRESET_DAY_COUNTS.map((dayCount) => (
          <Button
            key={dayCount}
            isCompact
            variant="secondary"
            label={t('search.dates.recent', { count: dayCount })}
            onPress={() => onSubmit(convertToTimeBounds(getRecentDayRange(dayCount)))}
          />
        ))}
      </View>
      <DateTimeInput
        isClearable
        mode="date"
        label={t('search.dates.firstDay')}
        value={range.firstDay}
        errorMessage={getError(range.firstDay)}
        onChange={(firstDay) => setRange({ ...range, firstDay })}
      />
      <DateTimeInput
        isClearable
        mode="date"
        label={t('search.dates.lastDay')}
        value={range.lastDay}
        errorMessage={isReversed ? t('search.dates.reversed') : getError(range.lastDay)}
        onChange={(lastDay) => setRange({ ...range, lastDay })}
      />
      <Button
        label={t('search.dates.apply')}
        isDisabled={isReversed || [range.firstDay, range.lastDay].some(Number.isNaN)}
        onPress={() => onSubmit(convertToTimeBounds(range))}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.small, paddingBottom: spacing.large },
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
