// ─── PlansScreen ─────────────────────────────────────────────────────────────
// The workspace's plan and balances, the store's offers, and the purchase history.

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Purchase } from '@domain/billing/purchase';
import { PlanOverview } from '@/components/billing/PlanOverview';
import { PurchaseRow } from '@/components/billing/PurchaseRow';
import { StoreOffers } from '@/components/billing/StoreOffers';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { PendingState } from '@/components/ui/StateViews';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useLatestExpiryTime } from '@/hooks/billing/useEntitlements';
import { useUpgradeReturn } from '@/hooks/billing/useUpgradeReturn';
import { useLiveQuery } from '@/hooks/common/useLiveQuery';
import { createPurchaseHistorySource } from '@/services/billing/billingSources';

const PAGE_SIZE = 20;

/** The workspace's purchases, newest first. */
function PurchaseHistory(): ReactElement {
  const { t } = useTranslation();
  // These stay on screen while the next page loads.
  const [previousPurchases, setPreviousPurchases] = useState<Purchase[]>([]);
  const maxCount = previousPurchases.length + PAGE_SIZE;
  const { data, error } = useLiveQuery(createPurchaseHistorySource(useWorkspace().id, maxCount));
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
