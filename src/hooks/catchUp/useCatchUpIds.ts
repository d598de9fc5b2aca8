// ─── useCatchUpIds ───────────────────────────────────────────────────────────
// The conversations that Catch up has something from. It is apart from the page, since Home shows their number.

import { isWaitingNotification } from '@domain/catchUp/catchUp';
import { useUnmutedUnreadConversations } from '../conversations/useUnmutedUnreadConversations';
import { useUnreadNotifications } from '../notifications/useUnreadNotifications';

export function useCatchUpIds(): Set<string> {
  const unreadIds = useUnmutedUnreadConversations().map(({ id }) => id);
  const notifications = useUnreadNotifications().filter(isWaitingNotification);
  return new Set([...unreadIds, ...notifications.map(({ conversationId }) => conversationId)]);
}
