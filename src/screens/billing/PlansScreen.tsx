// ─── PlansScreen ─────────────────────────────────────────────────────────────
// The workspace's plan and balances, the store's offers, and the purchase history.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlanOverview } from '@/components/billing/PlanOverview';
import { PurchaseHistory } from '@/components/billing/PurchaseHistory';
import { StoreOffers } from '@/components/billing/StoreOffers';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useUpgradeReturn } from '@/hooks/billing/useUpgradeReturn';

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
