// ─── useCreatedConversationRedirect ──────────────────────────────────────────
// Replaces the current screen with a new conversation once the list has it.

import type { ConversationKey } from '@domain/conversations/conversation';
import { useRootNavigation } from '../common/useRootNavigation';
import { useListedConversationCallback } from './useListedConversationCallback';

export function useCreatedConversationRedirect(): (key: ConversationKey) => void {
  const navigation = useRootNavigation();
  return useListedConversationCallback((key) => navigation.popTo('Conversation', key));
}
