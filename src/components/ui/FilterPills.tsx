// ─── FilterPills ─────────────────────────────────────────────────────────────
// A row of pills of which one is selected.

import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SelectablePill } from './SelectablePill';

export interface FilterPillsProps<Value> {
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

export function FilterPills<Value extends string | number>({
  values,
  selectedValue,
  getLabel,
  onSelect,
}: FilterPillsProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {values.map((value) => (
        <SelectablePill
          key={value}
          role="tab"
          aria-selected={value === selectedValue}
          isSelected={value === selectedValue}
          label={getLabel(value)}
          onPress={() => onSelect(value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { gap: 6 },
});
