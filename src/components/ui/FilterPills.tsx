// ─── FilterPills ─────────────────────────────────────────────────────────────
// A row of pills of which one is selected. The row scrolls to keep that one visible. In the wide layout it wraps,
// since a mouse wheel does not scroll sideways.

import { clamp } from 'es-toolkit';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, type LayoutRectangle } from 'react-native';
import { useIsWideLayout } from '@/hooks/common/useLayout';
import { SelectablePill } from './SelectablePill';

/** Also reveals the start of the adjacent pill. */
const SCROLL_MARGIN = 32;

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
  const isWide = useIsWideLayout();
  const scrollerRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [layouts, setLayouts] = useState<Partial<Record<Value, LayoutRectangle>>>({});
  const selectedLayout = layouts[selectedValue];
  useEffect(() => {
    if (!selectedLayout || viewportWidth === 0) return;
    const { x, width } = selectedLayout;
    const offset = Math.max(0, clamp(offsetRef.current, x + width + SCROLL_MARGIN - viewportWidth, x - SCROLL_MARGIN));
    if (offset !== offsetRef.current) scrollerRef.current?.scrollTo({ x: offset, animated: false });
  }, [selectedLayout, viewportWidth]);
  return (
    <ScrollView
      ref={scrollerRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => void (offsetRef.current = nativeEvent.contentOffset.x)}
      onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
      style={styles.scroller}
      contentContainerStyle={[styles.row, isWide && styles.wrapping]}
    >
      {values.map((value) => (
        <SelectablePill
          key={value}
          role="tab"
          aria-selected={value === selectedValue}
          isSelected={value === selectedValue}
          label={getLabel(value)}
          onLayout={({ nativeEvent: { layout } }) => setLayouts((current) => ({ ...current, [value]: layout }))}
          onPress={() => onSelect(value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { columnGap: 6 },
  wrapping: { flex: 1, flexWrap: 'wrap' },
});
