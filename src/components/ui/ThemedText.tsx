// ─── ThemedText ──────────────────────────────────────────────────────────────
// Text in one of the theme's type styles and colours.

import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { usePalette } from '@/context/PaletteContext';
import type { Palette } from '@/theme/palettes';
import { brandColors, typography } from '@/theme/tokens';

export type Tone = 'text' | 'secondaryText' | 'link' | 'error' | 'onAccent';

interface ThemedTextProps extends TextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
}

export function getToneColor(palette: Palette, tone: Tone): string {
  return tone === 'onAccent' ? brandColors.onAccent : palette[tone];
}

export function ThemedText({ variant = 'body', tone = 'text', style, ...props }: ThemedTextProps): ReactElement {
  return <Text {...props} style={[typography[variant], { color: getToneColor(usePalette(), tone) }, style]} />;
}
