// ─── CountBadge ──────────────────────────────────────────────────────────────
// A round badge with a count, or a dot when the count is unknown.

import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { usePalette } from '@/context/PaletteContext';
import { brandColors, radii } from '@/theme/tokens';
import { ThemedText } from './ThemedText';

const MAX_SHOWN_COUNT = 99;

interface CountBadgeProps {
  count: number | null;
  /** The accessible name. */
  label: string;
  prefix?: string;
  color?: 'accent' | 'danger';
  style?: StyleProp<ViewStyle>;
}

export function formatBadgeCount(count: number): string {
  return count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(count);
}

export function CountBadge({ count, label, prefix = '', color = 'accent', style }: CountBadgeProps): ReactElement {
  const { link } = usePalette();
  // Without a number on it, the accent colour is too faint on a dark card.
  const backgroundColor = !count && color === 'accent' ? link : brandColors[color];
  return (
    <View role="img" aria-label={label} style={[count ? styles.badge : styles.dot, { backgroundColor }, style]}>
      {count ? (
        <ThemedText variant="captionStrong" tone="onAccent" maxFontSizeMultiplier={1.5}>
          {prefix}
          {formatBadgeCount(count)}
        </ThemedText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: { width: 10, height: 10, borderRadius: radii.full },
});
