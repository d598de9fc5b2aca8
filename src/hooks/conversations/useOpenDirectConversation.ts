// ─── useOpenDirectConversation ───────────────────────────────────────────────
// Finds or creates the DM with one person. An existing one needs no request, so it also opens offline.

import type { UseMutationResult } from '@tanstack/react-query';
import { getConversationKey, getDirectPeerId, type ConversationKey } from '@domain/conversations/conversation';
import { useSession } from '@/context/ServicesContext';
import { useConversationList, useWorkspace } from '@/context/WorkspaceContext';
import { callFunction } from '@/services/common/requests';
import { useAction } from '../common/useAction';
import { useListedConversationCallback } from './useListedConversationCallback';

/** The mutation takes the other person's user id. */
export function useOpenDirectConversation(
  onReady: (key: ConversationKey) => void,
): UseMutationResult<ConversationKey, Error, string> {
  const { firebase, userId } = useSession();
  const workspaceId = useWorkspace().id;
  const { conversations } = useConversationList();
  return useAction(async (peerId: string) => {
    const existingConversation = conversations.find((conversation) => getDirectPeerId(conversation, userId) === peerId);
    if (existingConversation) return getConversationKey(existingConversation);
    return callFunction(firebase, 'openDirectConversation', { workspaceId, userIds: [peerId] });
  }, useListedConversationCallback(onReady));
}
