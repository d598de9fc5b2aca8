// ─── usePins ─────────────────────────────────────────────────────────────────
// A conversation's pinned messages, and the actions that pin or unpin one.

import type { ConversationKey } from '@domain/conversations/conversation';
import type { Message } from '@domain/messages/message';
import { showToast, type MenuAction } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { LiveResult } from '@/services/common/liveResultStore';
import { callFunction } from '@/services/common/requests';
import { createPinnedIdsSource } from '@/services/messages/pinnedIdsSource';
import { useCallable, type CallableMutation } from '../common/useAction';
import { useLiveQuery } from '../common/useLiveQuery';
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

export function usePinnedMessageIds(key: ConversationKey): LiveResult<string[]> {
  return useLiveQuery(createPinnedIdsSource(key));
}

export function useSetMessagePinnedMutation(): CallableMutation<'setMessagePinned'> {
  return useCallable('setMessagePinned');
}
