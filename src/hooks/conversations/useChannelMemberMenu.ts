// ─── useChannelMemberMenu ────────────────────────────────────────────────────
// Handles a tap on a conversation's member: a channel's manager gets a menu, and anyone else the profile card.

import { canManageChannel } from '@domain/access/conversationAccess';
import { GENERAL_CHANNEL_ID, type Conversation, type ConversationKey } from '@domain/conversations/conversation';
import type { Member } from '@domain/workspaces/workspace';
import { requestConfirmation, showActionMenu, showToast } from '@/context/overlayStore';
import { useServices } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { callFunction } from '@/services/common/requests';
import { useOpenMemberProfile } from '../people/useOpenMemberProfile';
import { useConversation } from './useConversation';

export function useChannelMemberMenu({ workspaceId, conversationId }: ConversationKey): (member: Member) => void {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const { currentMember } = useMemberDirectory();
  const channel = useConversation(conversationId);
  const openMemberProfile = useOpenMemberProfile();

  const confirmRemoval = async ({ isPublic }: Conversation, { userId, displayName: name }: Member): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('conversations.removeTitle', { name }),
      description: t(isPublic ? 'conversations.removePublicWarning' : 'conversations.removePrivateWarning'),
      confirmLabel: t('administration.removeConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await callFunction(firebase, 'removeChannelMember', { workspaceId, conversationId, userId });
    showToast({ text: t('administration.removed', { name }) });
  };

  return (member) => {
    const viewProfile = (): void => openMemberProfile(member.userId);
    const canRemove =
      channel?.type === 'channel' &&
      channel.id !== GENERAL_CHANNEL_ID &&
      member.userId !== currentMember.userId &&
      canManageChannel(currentMember, channel);
    if (!canRemove) return viewProfile();
    showActionMenu({
      title: member.displayName,
      actions: [
        { label: t('administration.viewProfile'), icon: 'person-outline', onPress: viewProfile },
        {
          label: t('conversations.remove'),
          icon: 'person-remove-outline',
          isDestructive: true,
          onPress: () => confirmRemoval(channel, member),
        },
      ],
    });
  };
}
