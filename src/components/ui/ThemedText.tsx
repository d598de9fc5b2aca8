// ─── ThemedText ──────────────────────────────────────────────────────────────
// Text in one of the theme's type styles and colours.

import type { ReactElement } from 'react';
import { Platform, Text, type TextProps } from 'react-native';
import { usePalette } from '@/context/PaletteContext';
import { createStyleCache, getColorStyle } from '@/theme/cachedStyles';
import type { Palette } from '@/theme/palettes';
import { brandColors, typography } from '@/theme/tokens';

export type Tone = 'text' | 'secondaryText' | 'link' | 'error' | 'decision' | 'onAccent';

interface ThemedTextProps extends TextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
}

const getVariantStyle = createStyleCache((variant: keyof typeof typography) => ({
  // A browser would move a right-to-left name to the far end of its row.
  textAlign: 'left',
  // As on phones: a long word wraps instead of widening the text, and text in a row shrinks only with `flexShrink`.
  ...Platform.select({ web: { minWidth: 0, maxWidth: '100%', flexShrink: 0 } }),
  ...typography[variant],
}));

export function getToneColor(palette: Palette, tone: Tone): string {
  return tone === 'onAccent' ? brandColors.onAccent : palette[tone];
}

export function ThemedText({ variant = 'body', tone = 'text', style, ...props }: ThemedTextProps): ReactElement {
  const color = getToneColor(usePalette(), tone);
  return <Text {...props} style={[getVariantStyle(variant), getColorStyle(color), style]} />;
}
