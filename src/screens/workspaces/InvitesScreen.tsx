// ─── InvitesScreen ───────────────────────────────────────────────────────────
// Lets an admin create, share and revoke invites.

import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { INVITE_LIFETIME_DAYS } from '@domain/workspaces/inviteCode';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { RadioPills } from '@/components/ui/RadioPills';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { PendingState } from '@/components/ui/StateViews';
import { TitledCard } from '@/components/ui/TitledCard';
import { InviteCard } from '@/components/workspaces/InviteCard';
import { useServices } from '@/context/ServicesContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useCallable } from '@/hooks/common/useAction';
import { callFunction } from '@/services/common/requests';

export function InvitesScreen(): ReactElement {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const { id: workspaceId, name } = useWorkspace();
  const [lifetimeDays, setLifetimeDays] = useState<(typeof INVITE_LIFETIME_DAYS)[number]>(7);
  const {
    data: invites,
    error,
    refetch,
  } = useQuery({
    queryKey: [workspaceId, 'invites'],
    queryFn: () => callFunction(firebase, 'listInvites', { workspaceId }),
  });
  const reloadInvites = (): Promise<unknown> => refetch();
  const creation = useCallable('createInvite', reloadInvites);
  return (
    <DetailScreen title={t('workspaces.invitePeople')} subtitle={name}>
      <TitledCard description={t('workspaces.inviteDescription')}>
        <RadioPills
          label={t('workspaces.inviteLifetimeLabel')}
          values={INVITE_LIFETIME_DAYS}
          selectedValue={lifetimeDays}
          getLabel={(count) => t('workspaces.inviteLifetime', { count })}
          onSelect={setLifetimeDays}
        />
        <Button
          icon="add"
          label={t('workspaces.createInvite')}
          isDisabled={!invites}
          isLoading={creation.isPending}
          onPress={() => creation.mutate({ workspaceId, lifetimeDays })}
        />
      </TitledCard>
      <SectionHeader title={t('workspaces.activeInvites')} />
      {!invites && <PendingState error={error} onRetry={reloadInvites} />}
      {invites?.length === 0 && <NoticeBanner icon="mail-open-outline" text={t('workspaces.noInvites')} />}
      {invites?.map((invite) => (
        <InviteCard key={invite.code} invite={invite} onRevoked={reloadInvites} />
      ))}
    </DetailScreen>
  );
}
