// ─── NoticeBanner ────────────────────────────────────────────────────────────
// A short notice in the flow of a screen, with an optional action.

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/tokens';
import type { IconName } from '@/types/icons';
import { GlassCard } from './GlassCard';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';

interface NoticeBannerProps {
  icon: IconName;
  text: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function NoticeBanner({ icon, text, style, children }: NoticeBannerProps): ReactElement {
  return (
    <GlassCard role="status" fill="field" style={[styles.banner, style]}>
      <Icon name={icon} size={18} tone="link" />
      <ThemedText variant="secondary" style={styles.text}>
        {text}
      </ThemedText>
      {children}
    </GlassCard>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.medium,
    borderRadius: radii.medium,
  },
  text: { flex: 1, paddingVertical: 6 },
});
