// ─── useMessageMenu ──────────────────────────────────────────────────────────
// Opens the menu of what the user can do with a message.

import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { getConversationKey } from '@domain/conversations/conversation';
import type { Message } from '@domain/messages/message';
import { requestConfirmation, showActionMenu, type MenuAction } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { canPost, type ConversationListItem } from '@/context/WorkspaceContext';
import { deleteMessage } from '@/services/messages/messageStore';
import type { ListedMessage } from '@/services/messages/timelineRows';
import { copyToClipboard } from '../common/copyToClipboard';
import { useStableCallback } from '../common/useStableCallback';

export function useMessageMenu(
  conversation: ConversationListItem,
  onEdit: (message: Message) => void,
): (listed: ListedMessage) => void {
  const { t } = useTranslation();
  const { firebase, sendQueue, userId } = useSession();

  const confirmDeletion = async ({ id }: Message): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('messages.deleteTitle'),
      description: t('messages.deleteWarning'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteMessage(firebase, getConversationKey(conversation), id);
  };

  return useStableCallback(({ message, status }) => {
    if (message.deletedAt !== null) return;
    const isOwnSent = status === 'sent' && message.authorId === userId;
    const actions = compact<MenuAction | false>([
      message.text !== '' && {
        label: t('messages.copyText'),
        icon: 'copy-outline',
        onPress: () => copyToClipboard(message.text),
      },
      canPost(conversation) &&
        (isOwnSent || status === 'rejected') && {
          label: t('messages.edit'),
          icon: 'create-outline',
          onPress: () => onEdit(message),
        },
      isOwnSent && {
        label: t('common.delete'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => confirmDeletion(message),
      },
      status === 'rejected' && {
        label: t('messages.discard'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => sendQueue.discardMessage(message.id),
      },
    ]);
    void impactAsync(ImpactFeedbackStyle.Light);
    showActionMenu({ title: t('messages.actions'), actions });
  });
}
