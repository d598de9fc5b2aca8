// ─── useOpenMessage ─────────────────────────────────────────────────────────
// The only navigation to a message, for links, notifications, search results and tasks.

import type { MessageLocation } from '@domain/messages/message';
import { useRootNavigation } from '../common/useRootNavigation';
import { useStableCallback } from '../common/useStableCallback';
import { useOpenThread } from './useOpenThread';

/** The returned function opens the message's conversation or thread, scrolls to the message and highlights it. */
export function useOpenMessage(): (location: MessageLocation) => void {
  const navigation = useRootNavigation();
  const openThread = useOpenThread();
  return useStableCallback(({ workspaceId, conversationId, parentId, messageId }) => {
    if (parentId === null)
      navigation.navigate('Conversation', { workspaceId, conversationId, messageId }, { pop: true });
    else openThread({ workspaceId, conversationId, parentId, messageId });
  });
}
