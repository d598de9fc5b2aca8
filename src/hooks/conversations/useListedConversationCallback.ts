// ─── useListedConversationCallback ───────────────────────────────────────────
// Waits for a new conversation to reach the list, which can be after its callable returns.

import { useEffect, useEffectEvent, useState } from 'react';
import type { ConversationKey } from '@domain/conversations/conversation';
import { useConversationList } from '@/context/WorkspaceContext';

/** Returns a function that passes a key on to `onListed` as soon as the conversation list contains it. */
export function useListedConversationCallback(
  onListed: (key: ConversationKey) => void,
): (key: ConversationKey) => void {
  const [key, setKey] = useState<ConversationKey | null>(null);
  const isListed = useConversationList().conversations.some(
    ({ id, isJoined }) => isJoined && id === key?.conversationId,
  );
  const handleListed = useEffectEvent(onListed);
  useEffect(() => {
    if (key && isListed) handleListed(key);
  }, [isListed, key]);
  return setKey;
}
