// ─── GradientBackground ──────────────────────────────────────────────────────
// The sky gradient behind every screen.

import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { usePalette } from '@/context/PaletteContext';
import { Gradient } from './Gradient';

export function GradientBackground({ style, ...props }: ViewProps): ReactElement {
  return <Gradient {...props} colors={usePalette().background} style={[styles.background, style]} />;
}

const styles = StyleSheet.create({
  background: { flex: 1 },
});
