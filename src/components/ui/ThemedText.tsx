// ─── ThemedText ──────────────────────────────────────────────────────────────
// Text in one of the theme's type styles and colours.

import type { ReactElement } from 'react';
import { Platform, StyleSheet, Text, type TextProps } from 'react-native';
import { usePalette } from '@/context/PaletteContext';
import type { Palette } from '@/theme/palettes';
import { brandColors, typography } from '@/theme/tokens';

export type Tone = 'text' | 'secondaryText' | 'link' | 'error' | 'decision' | 'onAccent';

interface ThemedTextProps extends TextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
}

export function getToneColor(palette: Palette, tone: Tone): string {
  return tone === 'onAccent' ? brandColors.onAccent : palette[tone];
}

export function ThemedText({ variant = 'body', tone = 'text', style, ...props }: ThemedTextProps): ReactElement {
  const color = getToneColor(usePalette(), tone);
  return <Text {...props} style={[styles.text, typography[variant], { color }, style]} />;
}

const styles = StyleSheet.create({
  text: {
    // A browser would move a right-to-left name to the far end of its row.
    textAlign: 'left',
    // As on phones: a long word wraps instead of widening the text, and text in a row shrinks only with `flexShrink`.
    ...Platform.select({ web: { minWidth: 0, maxWidth: '100%', flexShrink: 0 } }),
  },
});
