// ─── AccountDeletionScreen ───────────────────────────────────────────────────
// Explains what deleting the account does, and deletes it once no workspace depends on the user as its only admin.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountDeletionForm } from '@/components/auth/AccountDeletionForm';
import { AdminTransferCard, DeletionEffectsCard } from '@/components/auth/AccountDeletionNotices';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { PendingState } from '@/components/ui/StateViews';
import { useAccountDeletionPreview } from '@/hooks/auth/useAccountDeletion';

export function AccountDeletionScreen(): ReactElement {
  const { t } = useTranslation();
  // Fetched again whenever the screen becomes visible, as it does after the admin role has been transferred.
  const { data: effects, error, refetch } = useAccountDeletionPreview();
  const blockingEffects = effects?.filter(({ outcome }) => outcome === 'transferRequired') ?? [];
  return (
    <DetailScreen title={t('accountDeletion.title')}>
      {blockingEffects.map((effect) => (
        <AdminTransferCard key={effect.workspaceId} effect={effect} />
      ))}
      {effects ? <DeletionEffectsCard effects={effects} /> : <PendingState error={error} onRetry={() => refetch()} />}
      {effects && blockingEffects.length === 0 && (
        <AccountDeletionForm effects={effects} onEffectsStale={() => void refetch()} />
      )}
    </DetailScreen>
  );
}
