// ─── PlanOverview ────────────────────────────────────────────────────────────
// The workspace's current plan, storage, add-ons and balances.

import { partition } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isActiveSubscription } from '@domain/billing/computeEntitlements';
import { PRODUCTS, type BalanceName } from '@domain/billing/products';
import { useMemberDirectory, useWorkspace } from '@/context/WorkspaceContext';
import { useSubscriptions, useUsage } from '@/hooks/billing/useBillingRecords';
import { useEntitlements, useLatestExpiryTime } from '@/hooks/billing/useEntitlements';
import { spacing } from '@/theme/tokens';
import { formatPayer, formatPurchaseStatus, formatTranscriptionTime } from '@/utils/formatPurchase';
import { GlassCard } from '../ui/GlassCard';
import { Icon } from '../ui/Icon';
import { SectionHeader } from '../ui/SectionHeader';
import { ThemedText } from '../ui/ThemedText';
import { PlanCard } from './PlanCard';
import { PRODUCT_ICONS } from './productIcons';
import { PurchaseRow } from './PurchaseRow';
import { StorageMeter } from './StorageMeter';

function BalanceCard({ name, value }: { name: BalanceName; value: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <GlassCard accessible testID={`balance-${name}`} style={styles.balance}>
      <Icon name={PRODUCT_ICONS[name]} tone="link" />
      <ThemedText variant="heading">{value}</ThemedText>
      <ThemedText variant="secondary" tone="secondaryText">
        {t(`billing.balances.${name}`)}
      </ThemedText>
    </GlassCard>
  );
}

export function PlanOverview(): ReactElement {
  const { t } = useTranslation();
  const { name } = useWorkspace();
  const { membersById } = useMemberDirectory();
  const { plan } = useEntitlements();
  const usage = useUsage().data;
  const subscriptions = useSubscriptions().data;
  const time = useLatestExpiryTime(subscriptions);
  const [plusSubscriptions, addOns] = partition(
    subscriptions?.filter((subscription) => isActiveSubscription(subscription, time)) ?? [],
    ({ productId }) => PRODUCTS[productId].benefit === 'plus',
  );
  const paymentLines = plusSubscriptions.map(
    (purchase) => `${formatPayer(purchase, membersById)} · ${formatPurchaseStatus(purchase, time)}`,
  );
  return (
    <>
      <SectionHeader title={t('billing.currentPlan')} />
      <View testID="current-plan">
        <PlanCard plan={plan} description={[t('billing.planScope', { name }), ...paymentLines].join('\n')} />
      </View>
      <SectionHeader title={t('billing.storage')} />
      <StorageMeter />
      {addOns.map((purchase) => (
        <PurchaseRow key={purchase.id} purchase={purchase} time={time} />
      ))}
      <SectionHeader title={t('billing.balancesTitle')} />
      <View style={styles.balances}>
        <BalanceCard name="aiCredits" value={usage ? usage.aiCredits.toLocaleString() : '…'} />
        <BalanceCard
          name="transcriptionSeconds"
          value={usage ? formatTranscriptionTime(usage.transcriptionSeconds) : '…'}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  balances: { flexDirection: 'row', gap: spacing.small },
  balance: { flex: 1, gap: 2, padding: spacing.medium },
});
