// ─── AccountDeletionScreen ───────────────────────────────────────────────────
// Explains what deleting the account does, and deletes it once no workspace depends on the user as its only admin.

import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountDeletionForm } from '@/components/auth/AccountDeletionForm';
import { AdminTransferCard, DeletionConsequencesCard } from '@/components/auth/AccountDeletionNotices';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { PendingState } from '@/components/ui/StateViews';
import { useSession } from '@/context/ServicesContext';
import { useIsScreenVisible } from '@/hooks/common/useLayout';
import { ACCOUNT_SCOPE } from '@/services/common/liveQueries';
import { callFunction } from '@/services/common/requests';

export function AccountDeletionScreen(): ReactElement {
  const { t } = useTranslation();
  const { firebase } = useSession();
  // Fetched again whenever the screen becomes visible, as it does after the admin role has been transferred.
  const {
    data: effects,
    error,
    refetch,
  } = useQuery({
    queryKey: [ACCOUNT_SCOPE, 'accountDeletion'],
    queryFn: () => callFunction(firebase, 'previewAccountDeletion', {}),
    enabled: useIsScreenVisible(),
    gcTime: 0,
  });
  const blockingEffects = effects?.filter(({ outcome }) => outcome === 'transferRequired') ?? [];
  return (
    <DetailScreen title={t('accountDeletion.title')}>
      {blockingEffects.map((effect) => (
        <AdminTransferCard key={effect.workspaceId} effect={effect} />
      ))}
      {effects ? (
        <DeletionConsequencesCard effects={effects} />
      ) : (
        <PendingState error={error} onRetry={() => refetch()} />
      )}
      {effects && blockingEffects.length === 0 && (
        <AccountDeletionForm effects={effects} onEffectsStale={() => void refetch()} />
      )}
    </DetailScreen>
  );
}
