// ─── TitledCard ──────────────────────────────────────────────────────────────
// A padded card whose content follows an optional heading and description.

import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radii, spacing } from '@/theme/tokens';
import { GlassCard } from './GlassCard';
import { ThemedText } from './ThemedText';

export interface TitledCardProps extends Pick<ViewProps, 'role' | 'children'> {
  title?: string;
  description?: string;
}

export function TitledCard({ title, description, role, children }: TitledCardProps): ReactElement {
  return (
    <GlassCard role={role} style={styles.card}>
      {(title ?? description) !== undefined && (
        <View style={styles.introduction}>
          {title !== undefined && (
            <ThemedText role="heading" aria-level={2} variant="heading">
              {title}
            </ThemedText>
          )}
          {description !== undefined && <ThemedText tone="secondaryText">{description}</ThemedText>}
        </View>
      )}
      {children}
    </GlassCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.large, padding: 20, borderRadius: radii.extraLarge },
  introduction: { gap: spacing.tiny },
});
