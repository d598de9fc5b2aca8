// ─── useOpenConversation ─────────────────────────────────────────────────────
// Opens a conversation: a listed one, a DM, or one that is still to reach the list.

import type { UseMutationResult } from '@tanstack/react-query';
import { delay } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { getConversationKey, getDirectPeerId, type ConversationKey } from '@domain/conversations/conversation';
import { useSession } from '@/context/ServicesContext';
import {
  getReadPosition,
  useConversationList,
  useWorkspace,
  type ConversationListItem,
} from '@/context/WorkspaceContext';
import { callFunction } from '@/services/common/requests';
import { getDefaultTarget, getKnownServerTime } from '@/services/messages/messageRange';
import { useAction } from '../common/useAction';
import { useRootNavigation } from '../common/useRootNavigation';

/** Opens a listed conversation, and requests its first page so that the request overlaps the screen's render. */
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
