// ─── InputSurface ────────────────────────────────────────────────────────────
// The glass box around an input, with its focus ring.

import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { usePalette } from '@/context/PaletteContext';
import { radii } from '@/theme/tokens';
import { GlassCard } from './GlassCard';

export function InputSurface({ isFocused, style, ...props }: ViewProps & { isFocused: boolean }): ReactElement {
  const focusStyle = [styles.focused, { outlineColor: usePalette().link }];
  return <GlassCard {...props} fill="field" style={[styles.box, isFocused && focusStyle, style]} />;
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.medium },
  focused: { outlineStyle: 'solid', outlineWidth: 2, outlineOffset: -2 },
});
