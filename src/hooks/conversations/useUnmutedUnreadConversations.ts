// ─── useUnmutedUnreadConversations ───────────────────────────────────────────
// The conversations on Home that have unread messages and are not muted.

import { isListedOnHome, useConversationList, type ConversationListItem } from '@/context/WorkspaceContext';
import { useNotificationPreferences } from '../notifications/useNotificationPreferences';

export function useUnmutedUnreadConversations(): ConversationListItem[] {
  const levels = useNotificationPreferences().data?.conversationLevels;
  return useConversationList().conversations.filter(
    (conversation) => conversation.hasUnread && isListedOnHome(conversation) && levels?.[conversation.id] !== 'muted',
  );
}
