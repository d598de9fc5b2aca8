// ─── FilterPills ─────────────────────────────────────────────────────────────
// A row of pills of which one is selected.

import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/tokens';
import { AccentSurface } from './AccentSurface';
import { GlassCard } from './GlassCard';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface FilterPillsProps<Value> {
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
      {values.map((value) => {
        const isSelected = value === selectedValue;
        const Surface = isSelected ? AccentSurface : GlassCard;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={styles.target}
          >
            <Surface style={styles.pill}>
              <ThemedText variant="secondaryStrong" tone={isSelected ? 'onAccent' : 'text'}>
                {getLabel(value)}
              </ThemedText>
            </Surface>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { gap: 6 },
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', borderRadius: radii.full },
  pill: {
    minHeight: 34,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.screenEdge,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: 'none',
  },
});
