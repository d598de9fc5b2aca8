// ─── PlanCard ────────────────────────────────────────────────────────────────
// A plan's name and features. Plus has the accent surface.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Workspace } from '@domain/workspaces/workspace';
import { spacing } from '@/theme/tokens';
import { AccentSurface } from '../ui/AccentSurface';
import { GlassCard } from '../ui/GlassCard';
import { Icon } from '../ui/Icon';
import { ThemedText } from '../ui/ThemedText';
import { PlanFeatureList } from './PlanFeatureList';

const APPEARANCES = {
  free: { Surface: GlassCard, tone: 'text', icon: 'ribbon-outline' },
  plus: { Surface: AccentSurface, tone: 'onAccent', icon: 'ribbon' },
} as const;

export function PlanCard({ plan, description }: { plan: Workspace['plan']; description: string }): ReactElement {
  const { t } = useTranslation();
  const { Surface, tone, icon } = APPEARANCES[plan];
  return (
    <Surface style={styles.card}>
      <View style={styles.header}>
        <View style={styles.texts}>
          <ThemedText variant="title" tone={tone}>
            {t(`billing.plans.${plan}`)}
          </ThemedText>
          <ThemedText variant="secondary" tone={tone}>
            {description}
          </ThemedText>
        </View>
        <Icon name={icon} size={28} tone={tone} />
      </View>
      <PlanFeatureList plan={plan} tone={tone} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.medium, padding: spacing.large },
  header: { flexDirection: 'row', gap: spacing.small },
  texts: { flex: 1 },
});
