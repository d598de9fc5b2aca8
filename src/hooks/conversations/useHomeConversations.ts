// ─── useHomeConversations ────────────────────────────────────────────────────
// The conversations that Home lists, most recent first. In a DM, a thread's reply counts as the latest message.

import { maxBy } from 'es-toolkit';
import { compareByRecency } from '@domain/conversations/conversation';
import { isListedOnHome, useConversationList, type ConversationListItem } from '@/context/WorkspaceContext';
import { useFollowedThreads } from '../threads/useFollowedThreads';

export function useHomeConversations(isUnreadOnly: boolean): ConversationListItem[] {
  const { conversations } = useConversationList();
  const directThreads = useFollowedThreads().threads?.filter(({ conversation }) => conversation.type === 'dm') ?? [];
  return conversations
    .filter(isListedOnHome)
    .flatMap((conversation) => {
      const threads = directThreads.filter(({ conversationId }) => conversationId === conversation.id);
      if (isUnreadOnly && ![conversation, ...threads].some(({ hasUnread }) => hasUnread)) return [];
      const latestThread = maxBy(threads, ({ lastReplyAt }) => lastReplyAt ?? 0);
      if (!latestThread?.lastReplyAt || latestThread.lastReplyAt <= (conversation.lastMessageAt ?? 0))
        return conversation;
      return { ...conversation, lastMessage: latestThread.lastReply, lastMessageAt: latestThread.lastReplyAt };
    })
    .sort(compareByRecency);
}
