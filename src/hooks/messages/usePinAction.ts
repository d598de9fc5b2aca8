// ─── usePinAction ────────────────────────────────────────────────────────────
// The entry of the message menu that pins or unpins a message.

import { useTranslation } from 'react-i18next';
import type { Message } from '@domain/messages/message';
import { showToast, type MenuAction } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { callFunction } from '@/services/common/requests';
import { useRootNavigation } from '../common/useRootNavigation';

export function usePinAction(): (message: Message) => MenuAction {
  const { t } = useTranslation();
  const { firebase } = useSession();
  const workspaceId = useWorkspace().id;
  const navigation = useRootNavigation();
  return ({ id: messageId, conversationId, pinnedById }) => {
    const key = { workspaceId, conversationId };
    const isPinning = pinnedById === undefined;
    const action = { label: t('pins.view'), onPress: () => navigation.navigate('PinnedMessages', key) };
    return {
      label: t(isPinning ? 'pins.pin' : 'pins.unpin'),
      icon: isPinning ? 'pin-outline' : 'pin',
      onPress: async () => {
        await callFunction(firebase, 'setMessagePinned', { ...key, messageId, isPinned: isPinning });
        showToast(isPinning ? { text: t('pins.pinned'), action } : { text: t('pins.unpinned') });
      },
    };
  };
}
