// ─── useCatchUpIds ───────────────────────────────────────────────────────────
// The conversations that have an item in Catch up. It is separate from the page, since Home shows their count.

import { isWaitingNotification } from '@domain/catchUp/catchUp';
import { useUnmutedUnreadConversations } from '../conversations/useUnreadConversations';
import { useUnreadNotifications } from '../notifications/useUnreadNotifications';

export function useCatchUpIds(): Set<string> {
  const unreadIds = useUnmutedUnreadConversations().map(({ id }) => id);
  const notifications = useUnreadNotifications().filter(isWaitingNotification);
  return new Set([...unreadIds, ...notifications.map(({ conversationId }) => conversationId)]);
}
