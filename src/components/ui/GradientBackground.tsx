// ─── GradientBackground ──────────────────────────────────────────────────────
// The sky gradient behind every screen.

import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { usePalette } from '@/context/PaletteContext';

export function GradientBackground({ style, ...props }: ViewProps): ReactElement {
  return <LinearGradient {...props} colors={usePalette().background} style={[styles.background, style]} />;
}

const styles = StyleSheet.create({
  background: { flex: 1 },
});
