// ─── ChannelPolicyRows ───────────────────────────────────────────────────────
// The settings for a channel's manager: the posters, the use of `@channel`, and the conversion to a private channel.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GENERAL_CHANNEL_ID, getConversationKey, type Conversation } from '@domain/conversations/conversation';
import { requestConfirmation, showToast } from '@/context/overlayStore';
import { useHasPermission, useMemberDirectory } from '@/context/WorkspaceContext';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import {
  useMakeChannelPrivateMutation,
  useSetChannelPolicyMutation,
} from '@/hooks/conversations/useConversationChanges';
import { joinTexts } from '@/utils/bidiText';
import { formatMemberName } from '@/utils/formatNames';
import { ListRow } from '../ui/ListRow';
import { SwitchRow } from '../ui/SwitchRow';

export function ChannelPolicyRows({ channel }: { channel: Conversation }): ReactElement {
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
    <>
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
    </>
  );
}
