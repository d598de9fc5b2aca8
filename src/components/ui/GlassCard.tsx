// ─── GlassCard ───────────────────────────────────────────────────────────────
// A translucent surface with the bevelled border.

import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { usePalette } from '@/context/PaletteContext';
import { radii } from '@/theme/tokens';

interface GlassCardProps extends ViewProps {
  fill?: 'card' | 'field' | 'surface' | 'mentionBubble';
}

export function GlassCard({ fill = 'card', style, ...props }: GlassCardProps): ReactElement {
  const palette = usePalette();
  return <View {...props} style={[styles.card, palette.bevel, { backgroundColor: palette[fill] }, style]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.large },
});
