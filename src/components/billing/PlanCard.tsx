// ─── PlanCard ────────────────────────────────────────────────────────────────
// A plan's name and features. Plus has the accent surface.

import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PLAN_LIMITS } from '@domain/billing/plans';
import { MINUTE_MS } from '@domain/common/durations';
import { formatFileSize } from '@domain/media/formatMedia';
import type { Workspace } from '@domain/workspaces/workspace';
import { useTranslation } from '@/context/TranslationContext';
import { useCallCapacity } from '@/hooks/calls/useCall';
import { spacing } from '@/theme/tokens';
import { AccentSurface } from '../ui/AccentSurface';
import { GlassCard } from '../ui/GlassCard';
import { Icon } from '../ui/Icon';
import { ThemedText, type Tone } from '../ui/ThemedText';

const APPEARANCES = {
  free: { Surface: GlassCard, tone: 'text', icon: 'ribbon-outline' },
  plus: { Surface: AccentSurface, tone: 'onAccent', icon: 'ribbon' },
} as const;

/** The features of a plan. */
function PlanFeatureList({ plan, tone }: { plan: Workspace['plan']; tone: Tone }): ReactElement {
  const { t } = useTranslation();
  const { storageQuotaBytes, maxCallParticipantCount, maxCallDurationMs, hasAiSummaries } = PLAN_LIMITS[plan];
  const participantCount = Math.min(maxCallParticipantCount, useCallCapacity());
  const features = compact([
    t('billing.features.storage', { size: formatFileSize(storageQuotaBytes) }),
    t('billing.features.callParticipants', { participantCount }),
    maxCallDurationMs === null
      ? t('billing.features.unlimitedCalls')
      : t('billing.features.callDuration', { minutes: maxCallDurationMs / MINUTE_MS }),
    hasAiSummaries && t('billing.features.aiSummaries'),
  ]);
  return (
    <View role="list" style={styles.list}>
      {features.map((feature) => (
        <View key={feature} role="listitem" style={styles.feature}>
          <Icon name="checkmark-circle" tone={tone} />
          <ThemedText tone={tone} style={styles.text}>
            {feature}
          </ThemedText>
        </View>
      ))}
    </View>
  );
}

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
  list: { gap: spacing.tiny },
  feature: { flexDirection: 'row', gap: spacing.small },
  text: { flex: 1 },
});
