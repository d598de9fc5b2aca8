// ─── MeterBar ────────────────────────────────────────────────────────────────
// A horizontal bar that is filled to a fraction, with an accessible name.

import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { usePalette } from '@/context/PaletteContext';

interface MeterBarProps {
  label: string;
  fraction: number;
  tone?: 'link' | 'error';
}

export function MeterBar({ label, fraction, tone = 'link' }: MeterBarProps): ReactElement {
  const palette = usePalette();
  // In a browser, Paper's bar takes the height of its parent.
  return (
    <View style={styles.bar}>
      <ProgressBar
        aria-label={label}
        progress={clamp(fraction, 0, 1)}
        color={palette[tone]}
        style={[styles.bar, { backgroundColor: palette.divider }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: 3 },
});
