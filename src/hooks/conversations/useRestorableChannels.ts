// ─── useRestorableChannels ───────────────────────────────────────────────────
// The private channels that the user was the last to leave, and the action that restores one.

import { useQuery, type UseMutationResult } from '@tanstack/react-query';
import type { RestorableChannel } from '@domain/conversations/conversationCallables';
import { showToast } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { callFunction } from '@/services/common/requests';
import { useAction } from '../common/useAction';
import { useIsScreenVisible } from '../common/useLayout';
import { useCreatedConversationRedirect } from './useConversationChanges';

interface RestorableChannelsState {
  channels: RestorableChannel[];
  restoreMutation: UseMutationResult<void, Error, RestorableChannel>;
}

export function useRestorableChannels(): RestorableChannelsState {
  const { t } = useTranslation();
  const { firebase } = useSession();
  const { id: workspaceId } = useWorkspace();
  const openConversation = useCreatedConversationRedirect();
  const { data: channels = [], refetch } = useQuery({
    queryKey: [workspaceId, 'restorableChannels'],
    queryFn: () => callFunction(firebase, 'listRestorableChannels', { workspaceId }),
    enabled: useIsScreenVisible(),
    staleTime: 0,
  });
  const restoreMutation = useAction(async ({ conversationId, name: previousName }: RestorableChannel) => {
    const { name } = await callFunction(firebase, 'restoreChannel', { workspaceId, conversationId });
    showToast({
      text: t(name === previousName ? 'conversations.restored' : 'conversations.restoredRenamed', { name }),
    });
    void refetch();
    openConversation({ workspaceId, conversationId });
  });
  return { channels, restoreMutation };
}
