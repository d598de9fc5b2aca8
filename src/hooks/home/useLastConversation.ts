// ─── useLastConversation ─────────────────────────────────────────────────────
// Stores the conversation that was open last on this device, and reopens it.

import { useEffect } from 'react';
import { GENERAL_CHANNEL_ID } from '@domain/conversations/conversation';
import { useSession } from '@/context/ServicesContext';
import {
  isListedOnHome,
  useConversationList,
  useWorkspace,
  type ConversationListItem,
} from '@/context/WorkspaceContext';

/** Returns the function that finds the last conversation, or #general if the user no longer has it. */
export function useLastConversation(openId: string | null): () => Promise<ConversationListItem | undefined> {
  const { storage } = useSession();
  const cacheKey = `${useWorkspace().id}:lastConversationId`;
  const conversations = useConversationList().conversations.filter(isListedOnHome);
  const findConversation = (conversationId: string | null | undefined): ConversationListItem | undefined =>
    conversations.find(({ id }) => id === conversationId);
  const listedOpenId = findConversation(openId)?.id;
  useEffect(() => {
    if (listedOpenId) void storage.writeCache(cacheKey, listedOpenId);
  }, [cacheKey, listedOpenId, storage]);
  return async () =>
    findConversation(await storage.readCache<string>(cacheKey)) ??
    findConversation(GENERAL_CHANNEL_ID) ??
    conversations[0];
}
