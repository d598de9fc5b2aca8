// ─── ChannelSettings ─────────────────────────────────────────────────────────
// A channel's settings for a member: details, people, archiving and their own membership.

import { useState, type ReactElement } from 'react';
import { canManageChannel } from '@domain/access/conversationAccess';
import { GENERAL_CHANNEL_ID, getConversationKey, type Conversation } from '@domain/conversations/conversation';
import { requestConfirmation, showToast } from '@/context/overlayStore';
import { useTranslation } from '@/context/TranslationContext';
import { canPost, useHasPermission, useMemberDirectory, type ConversationListItem } from '@/context/WorkspaceContext';
import { useAction } from '@/hooks/common/useAction';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import {
  useMakeChannelPrivateMutation,
  useSetChannelArchived,
  useSetChannelPolicyMutation,
  useUpdateChannel,
} from '@/hooks/conversations/useConversationChanges';
import { canLeaveChannel, useLeaveChannel } from '@/hooks/conversations/useLeaveChannel';
import { joinTexts } from '@/utils/bidiText';
import { formatMemberName } from '@/utils/formatNames';
import { RowGroupCard } from '../ui/GroupedList';
import { ListRow } from '../ui/ListRow';
import { SwitchRow } from '../ui/SwitchRow';
import { ChannelDetailsForm } from './ChannelDetailsForm';

/**
 * The settings for a channel's manager: the posters, the use of `@channel`, and the conversion to a private channel.
 */
function ChannelPolicyRows({ channel }: { channel: Conversation }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { membersById, currentMember } = useMemberDirectory();
  const key = getConversationKey(channel);
  const policyChange = useSetChannelPolicyMutation();
  const privacyChange = useMakeChannelPrivateMutation(() => showToast({ text: t('channelPolicy.madePrivate') }));
  const canMakePrivate = useHasPermission('manageChannels') && channel.isPublic && channel.id !== GENERAL_CHANNEL_ID;

  const confirmPrivacyChange = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('channelPolicy.makePrivateTitle', { name: channel.name }),
      description: t('channelPolicy.makePrivateWarning'),
      confirmLabel: t('channelPolicy.makePrivate'),
      isDestructive: true,
    });
    if (isConfirmed) privacyChange.mutate(key);
  };
  return (
    <RowGroupCard>
      <SwitchRow
        icon="megaphone-outline"
        title={t('channelPolicy.announcement')}
        description={t('channelPolicy.announcementHint')}
        value={Boolean(channel.posterIds)}
        isDisabled={policyChange.isPending}
        onChange={(isOn) => policyChange.mutate({ ...key, posterIds: isOn ? [currentMember.userId] : null })}
      />
      {channel.posterIds && (
        <ListRow
          icon="create-outline"
          title={t('channelPolicy.posters')}
          description={joinTexts(
            channel.posterIds.map((userId) => formatMemberName(membersById.get(userId))),
            ', ',
          )}
          onPress={() => navigation.navigate('ChannelPosters', key)}
        />
      )}
      {!channel.posterIds && (
        <SwitchRow
          icon="at-outline"
          title={t('channelPolicy.mentions')}
          description={t('channelPolicy.mentionsHint')}
          value={!channel.isMentionRestricted}
          isDisabled={policyChange.isPending}
          onChange={(isOn) => policyChange.mutate({ ...key, isMentionRestricted: !isOn })}
        />
      )}
      {canMakePrivate && (
        <ListRow
          icon="lock-closed-outline"
          title={t('channelPolicy.makePrivate')}
          trailing={null}
          disabled={privacyChange.isPending}
          onPress={() => void confirmPrivacyChange()}
        />
      )}
    </RowGroupCard>
  );
}

export function ChannelSettings({ channel }: { channel: ConversationListItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const setChannelArchived = useSetChannelArchived();
  const updateChannel = useUpdateChannel();
  const key = getConversationKey(channel);
  const isGeneral = channel.id === GENERAL_CHANNEL_ID;
  const isArchived = channel.archivedAt !== null;
  const isManager = canManageChannel(useMemberDirectory().currentMember, channel);
  const canManage = isManager && !isGeneral;
  const canEdit = useHasPermission('editChannels') && canPost(channel);
  const canEditDetails = canEdit && (isManager || !channel.isReplyOnly);
  const [isEditing, setIsEditing] = useState(false);
  const leaveChannel = useLeaveChannel();

  const confirmAction = (label: string, description: string): Promise<boolean> =>
    requestConfirmation({ title: `${label}?`, description, confirmLabel: label, isDestructive: true });
  const archiveToggle = useAction(async () => {
    if (isArchived || (await confirmAction(t('conversations.archive'), t('conversations.archiveWarning')))) {
      await setChannelArchived({ ...key, isArchived: !isArchived });
    }
  });
  const leaveMutation = useAction(async () => {
    if (await leaveChannel(channel)) navigation.popTo('Tabs');
  });

  return (
    <>
      <RowGroupCard>
        {canEdit && !isGeneral && (
          <ListRow
            icon="person-add-outline"
            title={t('conversations.addPeople')}
            onPress={() => navigation.navigate('AddChannelMembers', key)}
          />
        )}
        {canEditDetails && !isEditing && (
          <ListRow
            icon="create-outline"
            title={t(canManage ? 'conversations.editNameAndTopic' : 'conversations.editTopic')}
            trailing={null}
            onPress={() => setIsEditing(true)}
          />
        )}
      </RowGroupCard>
      {canEditDetails && isEditing && (
        <ChannelDetailsForm
          autoFocus
          storedValues={{ name: channel.name ?? '', topic: channel.topic }}
          canEditName={canManage}
          submitLabel={t('common.save')}
          onSubmit={async (_details, changes) => {
            await updateChannel({ ...key, ...changes });
            showToast({ text: t('common.saved') });
          }}
        />
      )}
      {canEdit && isManager && <ChannelPolicyRows channel={channel} />}
      <RowGroupCard>
        {canManage && (
          <ListRow
            icon="archive-outline"
            title={t(isArchived ? 'conversations.unarchive' : 'conversations.archive')}
            trailing={null}
            disabled={archiveToggle.isPending}
            onPress={() => archiveToggle.mutate()}
          />
        )}
        {canLeaveChannel(channel) && (
          <ListRow
            isDestructive
            icon="exit-outline"
            title={t('conversations.leave')}
            disabled={leaveMutation.isPending}
            onPress={() => leaveMutation.mutate()}
          />
        )}
      </RowGroupCard>
    </>
  );
}
