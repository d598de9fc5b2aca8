// ─── InvitationListScreen ────────────────────────────────────────────────────
// The invitations that nobody has accepted yet. A tap opens the menu to copy, resend or revoke one.

import { useState, type ReactElement } from 'react';
import { matchesNameFilter } from '@domain/common/text';
import type { Invitation } from '@domain/workspaces/inviteCallables';
import { formatInviteLink } from '@domain/workspaces/inviteCode';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { FilteredRowList } from '@/components/ui/FilteredRowList';
import { FilterInput } from '@/components/ui/FilterInput';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { EmptyState, PendingState } from '@/components/ui/StateViews';
import { useServices } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { copyToClipboard } from '@/hooks/common/copyToClipboard';
import { useReferencedConversations } from '@/hooks/conversations/useConversation';
import { useInvitationMenu, useInvitations } from '@/hooks/workspaces/useInvitations';
import type { ScreenProps } from '@/types/navigation';
import { joinTexts } from '@/utils/bidiText';
import { formatDate } from '@/utils/formatDate';
import { formatGuestTerm } from '@/utils/formatRole';

const MAIL_ICONS = {
  queued: 'time-outline',
  sent: 'mail-outline',
  refused: 'alert-circle-outline',
  unsent: 'link-outline',
} as const;

function InvitationRow({ invitation, onPress }: { invitation: Invitation; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { email, role, channelIds, accessEndsAt, mailStatus, expiresAt } = invitation;
  const { conversations } = useReferencedConversations(channelIds);
  const channelNames = conversations.filter(({ id }) => channelIds.includes(id)).map(({ name }) => `#${name}`);
  return (
    <ListRow
      icon={MAIL_ICONS[mailStatus]}
      title={email}
      description={joinTexts([
        role === 'guest' ? formatGuestTerm(accessEndsAt) : t(`invitations.roles.${role}`),
        t(`invitations.mailStatuses.${mailStatus}`),
        t('workspaces.inviteExpiry', { date: formatDate(expiresAt) }),
        channelNames.length > 0 && channelNames.join(', '),
      ])}
      trailing={<Icon name="ellipsis-horizontal" size={18} tone="secondaryText" />}
      onPress={onPress}
    />
  );
}

export function InvitationListScreen({ navigation }: ScreenProps<'InvitationList'>): ReactElement {
  const { t } = useTranslation();
  const { webUrl } = useServices();
  const { data, error, refetch } = useInvitations();
  const [filter, setFilter] = useState('');
  const openMenu = useInvitationMenu(data?.canSendMail === true, refetch);
  const invitations = data?.invitations ?? [];
  const openForm = (): void => navigation.navigate('NewInvitations');
  const copyLinks = (): void =>
    copyToClipboard(invitations.map(({ email, code }) => `${email}\t${formatInviteLink(webUrl, code)}`).join('\n'));
  return (
    <DetailScreen
      title={t('invitations.pending')}
      subtitle={data && t('invitations.pendingCount', { count: invitations.length })}
      isScrollable={false}
      actions={<IconButton icon="person-add-outline" label={t('invitations.byEmail')} onPress={openForm} />}
    >
      {!data && <PendingState error={error} onRetry={() => void refetch()} />}
      {data && invitations.length === 0 && (
        <EmptyState
          icon="mail-open-outline"
          title={t('invitations.emptyTitle')}
          description={t('invitations.emptyDescription')}
        />
      )}
      {invitations.length > 0 && (
        <>
          {!data?.canSendMail && <NoticeBanner icon="link-outline" text={t('invitations.noMailServer')} />}
          <FilterInput label={t('invitations.findAddress')} value={filter} onChangeText={setFilter} />
          <FilteredRowList
            data={invitations
              .filter(({ email }) => matchesNameFilter(email, filter))
              .map((invitation) => ({ ...invitation, id: invitation.code }))}
            ListEmptyComponent={<EmptyState icon="search-outline" title={t('workspaces.noPeopleFound')} />}
            renderItem={({ item }) => <InvitationRow invitation={item} onPress={() => openMenu(item)} />}
          />
          <Button
            variant={data?.canSendMail ? 'secondary' : 'primary'}
            icon="copy-outline"
            label={t('invitations.copyAll')}
            onPress={copyLinks}
          />
        </>
      )}
    </DetailScreen>
  );
}
