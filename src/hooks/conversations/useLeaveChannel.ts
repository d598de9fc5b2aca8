// ─── useLeaveChannel ─────────────────────────────────────────────────────────
// Leaves a channel after a confirmation.

import { GENERAL_CHANNEL_ID, getConversationKey } from '@domain/conversations/conversation';
import { requestConfirmation } from '@/context/overlayStore';
import { useServices } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import type { ConversationListItem } from '@/context/WorkspaceContext';
import { callFunction } from '@/services/common/requests';

export function canLeaveChannel({ id, type, isJoined }: ConversationListItem): boolean {
  return type === 'channel' && isJoined && id !== GENERAL_CHANNEL_ID;
}

/** The returned function resolves to whether the user has left. */
export function useLeaveChannel(): (channel: ConversationListItem) => Promise<boolean> {
  const { t } = useTranslation();
  const { firebase } = useServices();
  return async (channel) => {
    const privateWarningKey =
      channel.memberCount === 1 ? 'conversations.leaveLastWarning' : 'conversations.leavePrivateWarning';
    const isConfirmed = await requestConfirmation({
      title: t('conversations.leaveTitle', { name: channel.name }),
      description: t(channel.isPublic ? 'conversations.leavePublicWarning' : privateWarningKey),
      confirmLabel: t('conversations.leave'),
      isDestructive: true,
    });
    if (isConfirmed) await callFunction(firebase, 'leaveChannel', getConversationKey(channel));
    return isConfirmed;
  };
}
