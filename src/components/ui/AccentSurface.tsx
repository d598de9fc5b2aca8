// ─── AccentSurface ───────────────────────────────────────────────────────────
// The glowing blue gradient of primary buttons, selected pills and own bubbles.

import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { brandColors, radii, shadows } from '@/theme/tokens';
import { Gradient } from './Gradient';

interface AccentSurfaceProps extends ViewProps {
  /** `iconGradient` is too light as a background for text. */
  gradient?: 'fillGradient' | 'iconGradient';
}

export function AccentSurface({ gradient = 'fillGradient', style, ...props }: AccentSurfaceProps): ReactElement {
  return <Gradient {...props} colors={brandColors[gradient]} style={[styles.surface, style]} />;
}

const styles = StyleSheet.create({
  surface: { borderRadius: radii.large, boxShadow: shadows.glow },
});
