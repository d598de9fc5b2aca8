// ─── useCreatedConversationRedirect ──────────────────────────────────────────
// Replaces the current screen with a new conversation once the list has it, which can be after its callable returns.

import { useEffect, useState } from 'react';
import type { ConversationKey } from '@domain/conversations/conversation';
import { useConversationList } from '@/context/WorkspaceContext';
import { useRootNavigation } from '../common/useRootNavigation';

export function useCreatedConversationRedirect(): (key: ConversationKey) => void {
  const navigation = useRootNavigation();
  const [key, setKey] = useState<ConversationKey | null>(null);
  const isListed = useConversationList().conversations.some(
    ({ id, isJoined }) => isJoined && id === key?.conversationId,
  );
  useEffect(() => {
    if (key && isListed) navigation.popTo('Conversation', key);
  }, [isListed, key, navigation]);
  return setKey;
}
