// ─── PurchaseHistory ─────────────────────────────────────────────────────────
// The workspace's purchases, newest first.

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Purchase } from '@domain/billing/purchase';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useLatestExpiryTime } from '@/hooks/billing/useEntitlements';
import { useLiveQuery } from '@/hooks/common/useLiveQuery';
import { createPurchaseHistorySource } from '@/services/billing/billingSources';
import { Button } from '../ui/Button';
import { NoticeBanner } from '../ui/NoticeBanner';
import { SectionHeader } from '../ui/SectionHeader';
import { PendingState } from '../ui/StateViews';
import { PurchaseRow } from './PurchaseRow';

const PAGE_SIZE = 20;

export function PurchaseHistory(): ReactElement {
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
