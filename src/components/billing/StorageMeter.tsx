// ─── StorageMeter ────────────────────────────────────────────────────────────
// The used fraction of the workspace's storage quota.

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatFileSize } from '@domain/media/formatMedia';
import { useTranslation } from '@/context/TranslationContext';
import { useUsage } from '@/hooks/billing/useBillingRecords';
import { useEntitlements } from '@/hooks/billing/useEntitlements';
import { spacing } from '@/theme/tokens';
import { GlassCard } from '../ui/GlassCard';
import { MeterBar } from '../ui/MeterBar';
import { PendingState } from '../ui/StateViews';
import { ThemedText } from '../ui/ThemedText';

const WARNING_FRACTION = 0.9;

function getStorageLevel(usedFraction: number): 'normal' | 'almostFull' | 'full' {
  if (usedFraction >= 1) return 'full';
  return usedFraction >= WARNING_FRACTION ? 'almostFull' : 'normal';
}

export function StorageMeter(): ReactElement {
  const { t } = useTranslation();
  const { storageQuotaBytes } = useEntitlements();
  const { data: usage, error } = useUsage();
  if (!usage) return <PendingState error={error} />;
  const { storageUsedBytes } = usage;
  const usedFraction = storageUsedBytes / storageQuotaBytes;
  const level = getStorageLevel(usedFraction);
  return (
    <GlassCard style={styles.card}>
      <ThemedText variant="bodyStrong">
        {t('billing.storageUsed', { used: formatFileSize(storageUsedBytes), quota: formatFileSize(storageQuotaBytes) })}
      </ThemedText>
      <MeterBar label={t('billing.storage')} fraction={usedFraction} tone={level === 'normal' ? 'link' : 'error'} />
      <ThemedText variant="secondary" tone="secondaryText">
        {t(`billing.storageLevels.${level}`)}
      </ThemedText>
    </GlassCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.small, padding: spacing.large },
});
