// ─── PlansScreen ─────────────────────────────────────────────────────────────
// The workspace's plan and balances, the store's offers, and the purchase history.

import { useIsFocused } from '@react-navigation/native';
import { partition } from 'es-toolkit';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { isActiveSubscription } from '@domain/billing/computeEntitlements';
import { PRODUCTS, type BalanceName } from '@domain/billing/products';
import type { Purchase } from '@domain/billing/purchase';
import { isLimitRaised, type UpgradeReason } from '@domain/billing/upgradeReasons';
import { PlanCard } from '@/components/billing/PlanCard';
import { PRODUCT_ICONS } from '@/components/billing/productIcons';
import { PurchaseRow } from '@/components/billing/PurchaseRow';
import { StorageMeter } from '@/components/billing/StorageMeter';
import { StoreOffers } from '@/components/billing/StoreOffers';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { GlassCard } from '@/components/ui/GlassCard';
import { RowGroupCard } from '@/components/ui/GroupedList';
import { Icon } from '@/components/ui/Icon';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { PendingState } from '@/components/ui/StateViews';
import { ThemedText } from '@/components/ui/ThemedText';
import { useTranslation } from '@/context/TranslationContext';
import { upgradeRequestStore } from '@/context/upgradeRequestStore';
import { useMemberDirectory, useWorkspace } from '@/context/WorkspaceContext';
import { usePurchaseHistory, useSubscriptions, useUsage } from '@/hooks/billing/useBillingRecords';
import { useEntitlements, useLatestExpiryTime } from '@/hooks/billing/useEntitlements';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { spacing } from '@/theme/tokens';
import { formatPayer, formatPurchaseStatus, formatTranscriptionTime } from '@/utils/formatPurchase';

const PAGE_SIZE = 20;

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

/** The workspace's current plan, storage, add-ons and balances. */
function PlanOverview(): ReactElement {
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
      <RowGroupCard>
        {addOns.map((purchase) => (
          <PurchaseRow key={purchase.id} purchase={purchase} time={time} />
        ))}
      </RowGroupCard>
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

function clearUpgradeRequest(): void {
  upgradeRequestStore.setState({ request: null });
}

/**
 * Closes the screen and resumes the interrupted action once its limit is raised, by any member's purchase. Returns the
 * reason for which the screen was opened, if any.
 */
function useUpgradeReturn(): UpgradeReason | undefined {
  const navigation = useRootNavigation();
  const isFocused = useIsFocused();
  const entitlements = useEntitlements();
  const { data: usage, isSynchronized } = useUsage();
  const { request } = useStore(upgradeRequestStore);
  useEffect(() => {
    if (!request || !isFocused || !usage || !isSynchronized) return;
    if (!isLimitRaised(request.reason, request.initialEntitlements, { ...entitlements, ...usage })) return;
    clearUpgradeRequest();
    navigation.goBack();
    request.resumeAction?.();
  }, [entitlements, isFocused, isSynchronized, navigation, request, usage]);
  useEffect(() => clearUpgradeRequest, []);
  return request?.reason;
}

/** The workspace's purchases, newest first. */
function PurchaseHistory(): ReactElement {
  const { t } = useTranslation();
  // These stay on screen while the next page loads.
  const [previousPurchases, setPreviousPurchases] = useState<Purchase[]>([]);
  const maxCount = previousPurchases.length + PAGE_SIZE;
  const { data, error } = usePurchaseHistory(maxCount);
  const purchases = data ?? previousPurchases;
  const time = useLatestExpiryTime(purchases);
  return (
    <>
      <SectionHeader title={t('billing.history')} />
      <RowGroupCard>
        {purchases.map((purchase) => (
          <PurchaseRow key={purchase.id} purchase={purchase} time={time} />
        ))}
      </RowGroupCard>
      {!data && <PendingState error={error} />}
      {data?.length === 0 && <NoticeBanner icon="receipt-outline" text={t('billing.historyEmpty')} />}
      {data?.length === maxCount && (
        <Button variant="text" label={t('billing.showEarlier')} onPress={() => setPreviousPurchases(data)} />
      )}
    </>
  );
}

/** After an upgrade prompt, the offers come before the overview. */
export function PlansScreen(): ReactElement {
  const { t } = useTranslation();
  const { name } = useWorkspace();
  const reason = useUpgradeReturn();
  return (
    <DetailScreen isFocusable title={t('billing.title')} subtitle={name}>
      {reason ? (
        <NoticeBanner icon="information-circle-outline" text={t(`billing.prompts.${reason}.description`)} />
      ) : (
        <PlanOverview />
      )}
      <StoreOffers reason={reason} />
      {reason && <PlanOverview />}
      <PurchaseHistory />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  balances: { flexDirection: 'row', gap: spacing.small },
  balance: { flex: 1, gap: 2, padding: spacing.medium },
});
