// ─── PlansScreen ─────────────────────────────────────────────────────────────
// The workspace's plan and balances, the store's offers, and the purchase history.

import { useIsFocused } from '@react-navigation/native';
import { useState, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Purchase } from '@domain/billing/purchase';
import { isLimitRaised, type UpgradeReason } from '@domain/billing/upgradeReasons';
import { PlanOverview } from '@/components/billing/PlanOverview';
import { PurchaseRow } from '@/components/billing/PurchaseRow';
import { StoreOffers } from '@/components/billing/StoreOffers';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { PendingState } from '@/components/ui/StateViews';
import { upgradeRequestStore } from '@/context/upgradeRequestStore';
import { useWorkspace } from '@/context/WorkspaceContext';
import { usePurchaseHistory, useUsage } from '@/hooks/billing/useBillingRecords';
import { useLatestExpiryTime, useEntitlements } from '@/hooks/billing/useEntitlements';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';

const PAGE_SIZE = 20;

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
      {purchases.map((purchase) => (
        <PurchaseRow key={purchase.id} purchase={purchase} time={time} />
      ))}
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
    <DetailScreen title={t('billing.title')} subtitle={name}>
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
