// ─── useOpenConversation ─────────────────────────────────────────────────────
// Opens a listed conversation, and requests its first page so that the request overlaps the screen's render.

import { delay } from 'es-toolkit';
import { getConversationKey } from '@domain/conversations/conversation';
import { useSession } from '@/context/ServicesContext';
import { getReadPosition, type ConversationListItem } from '@/context/WorkspaceContext';
import { getDefaultTarget, getKnownServerTime } from '@/services/messages/messageRange';
import { useRootNavigation } from '../common/useRootNavigation';

export function useOpenConversation(): (conversation: ConversationListItem) => Promise<void> {
  const navigation = useRootNavigation();
  const { histories } = useSession();
  return async (conversation) => {
    const key = getConversationKey(conversation);
    const history = histories.getHistory(key);
    await history.restoration;
    const timeline = history.getTimeline(null);
    if (timeline.range === null) {
      // The screen moves to the same target, and so reuses this load.
      void timeline.moveToTarget(getDefaultTarget(getReadPosition(conversation)), getKnownServerTime(conversation));
      // The SDK sends from a chain of microtasks, which a render in this task would precede.
      await delay(0);
    }
    navigation.navigate('Conversation', key, { pop: true });
  };
}
