// ─── RadioPills ──────────────────────────────────────────────────────────────
// A labelled single choice in a form. Its pills wrap, so that all of them are visible.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldFrame } from './FieldFrame';
import type { FilterPillsProps } from './FilterPills';
import { SelectablePill } from './SelectablePill';

export function RadioPills<Value extends string | number>({
  label,
  errorMessage,
  ...choices
}: FilterPillsProps<Value> & { label: string; errorMessage?: string }): ReactElement {
  return (
    <FieldFrame label={label} errorMessage={errorMessage}>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {choices.values.map((value) => (
          <SelectablePill
            key={value}
            role="radio"
            aria-checked={value === choices.selectedValue}
            isSelected={value === choices.selectedValue}
            label={choices.getLabel(value)}
            onPress={() => choices.onSelect(value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
