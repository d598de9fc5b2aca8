// ─── PlansScreen ─────────────────────────────────────────────────────────────
// The workspace's plan and its use of storage.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PLUS_STORAGE_QUOTA_BYTES, STORAGE_ADD_ON_BYTES } from '@domain/billing/products';
import { formatFileSize } from '@domain/media/formatMedia';
import { StorageMeter } from '@/components/billing/StorageMeter';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useWorkspace } from '@/context/WorkspaceContext';

export function PlansScreen(): ReactElement {
  const { t } = useTranslation();
  const { name, plan } = useWorkspace();
  return (
    <DetailScreen title={t('billing.title')} subtitle={name}>
      <SectionHeader title={t('billing.currentPlan')} />
      <ListRow
        icon="ribbon-outline"
        title={t(`billing.plans.${plan}`)}
        description={t('billing.planScope', { name })}
      />
      <SectionHeader title={t('billing.storage')} />
      <StorageMeter />
      <SectionHeader title={t('billing.moreStorage')} />
      {plan === 'free' && (
        <ListRow
          icon="sparkles-outline"
          title={t('billing.plans.plus')}
          description={t('billing.plusDescription', { size: formatFileSize(PLUS_STORAGE_QUOTA_BYTES) })}
        />
      )}
      <ListRow
        icon="server-outline"
        title={t('billing.addOn', { size: formatFileSize(STORAGE_ADD_ON_BYTES) })}
        description={t('billing.addOnDescription')}
      />
    </DetailScreen>
  );
}
