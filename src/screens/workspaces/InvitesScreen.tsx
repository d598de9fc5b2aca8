// ─── InvitesScreen ───────────────────────────────────────────────────────────
// Links to invitations by email, and lets an admin create, share and revoke links.

import { useState, type ReactElement } from 'react';
import { inviteLimitsFormSchema } from '@domain/workspaces/inviteCallables';
import { INVITE_LIFETIME_DAYS } from '@domain/workspaces/inviteCode';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { FormCard } from '@/components/ui/FormCard';
import { FormField } from '@/components/ui/FormField';
import { RowGroupCard } from '@/components/ui/GroupedList';
import { ListRow } from '@/components/ui/ListRow';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { RadioPills } from '@/components/ui/RadioPills';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { PendingState } from '@/components/ui/StateViews';
import { InviteCard } from '@/components/workspaces/InviteCard';
import { useTranslation } from '@/context/TranslationContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useSchemaForm } from '@/hooks/common/useSchemaForm';
import { useReferencedConversations } from '@/hooks/conversations/useConversation';
import { useCreateInvite, useInvitations, useInviteLinks } from '@/hooks/workspaces/useInvitations';
import type { ScreenProps } from '@/types/navigation';

function LinkForm({ onCreated }: { onCreated: () => Promise<unknown> }): ReactElement {
  const { t } = useTranslation();
  const createInvite = useCreateInvite();
  const workspaceId = useWorkspace().id;
  const [lifetimeDays, setLifetimeDays] = useState<(typeof INVITE_LIFETIME_DAYS)[number]>(7);
  const form = useSchemaForm({
    schema: inviteLimitsFormSchema,
    defaultValues: { allowedDomains: '', maxUseCount: '' },
    onSubmit: ({ allowedDomains, maxUseCount }) =>
      createInvite({
        workspaceId,
        lifetimeDays,
        allowedDomains,
        ...(maxUseCount && { maxUseCount }),
      }).then(onCreated),
  });
  return (
    <FormCard form={form} description={t('workspaces.inviteDescription')} submitLabel={t('workspaces.createInvite')}>
      <RadioPills
        label={t('workspaces.inviteLifetimeLabel')}
        values={INVITE_LIFETIME_DAYS}
        selectedValue={lifetimeDays}
        getLabel={(count) => t('workspaces.inviteLifetime', { count })}
        onSelect={setLifetimeDays}
      />
      <FormField
        control={form.control}
        name="allowedDomains"
        label={t('invitations.domains')}
        placeholder={t('invitations.anyDomain')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormField
        control={form.control}
        name="maxUseCount"
        label={t('invitations.useLimit')}
        placeholder={t('invitations.noLimit')}
        inputMode="numeric"
        onSubmitEditing={form.submitForm}
      />
    </FormCard>
  );
}

export function InvitesScreen({ navigation }: ScreenProps<'Invites'>): ReactElement {
  const { t } = useTranslation();
  const { id: workspaceId, name, defaultChannelIds = [] } = useWorkspace();
  const pendingCount = useInvitations().data?.invitations.length;
  const defaultChannels = useReferencedConversations(defaultChannelIds).conversations.filter(
    ({ id, archivedAt }) => defaultChannelIds.includes(id) && archivedAt === null,
  );
  const { data: invites, error, refetch } = useInviteLinks(workspaceId);
  const reloadInvites = (): Promise<unknown> => refetch();
  return (
    <DetailScreen title={t('workspaces.invitePeople')} subtitle={name}>
      <RowGroupCard>
        <ListRow
          icon="mail-outline"
          title={t('invitations.byEmail')}
          description={t('invitations.byEmailHint')}
          onPress={() => navigation.navigate('NewInvitations')}
        />
        <ListRow
          icon="time-outline"
          title={t('invitations.pending')}
          description={pendingCount === undefined ? undefined : t('invitations.pendingCount', { count: pendingCount })}
          onPress={() => navigation.navigate('InvitationList')}
        />
        <ListRow
          icon="chatbubbles-outline"
          title={t('invitations.defaultChannels')}
          description={['#general', ...defaultChannels.map((channel) => `#${channel.name}`)].join(', ')}
          onPress={() => navigation.navigate('DefaultChannels')}
        />
      </RowGroupCard>
      <SectionHeader title={t('invitations.sharedLink')} />
      <LinkForm onCreated={reloadInvites} />
      <SectionHeader title={t('workspaces.activeInvites')} />
      {!invites && <PendingState error={error} onRetry={reloadInvites} />}
      {invites?.length === 0 && <NoticeBanner icon="mail-open-outline" text={t('workspaces.noInvites')} />}
      {invites?.map((invite) => (
        <InviteCard key={invite.code} invite={invite} onRevoked={reloadInvites} />
      ))}
    </DetailScreen>
  );
}
