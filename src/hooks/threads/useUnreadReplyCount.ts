// ─── useUnreadReplyCount ────────────────────────────────────────────────────
// Counts other people's replies after the user's read position in a thread.

import { useQuery } from '@tanstack/react-query';
import { useSession } from '@/context/ServicesContext';
import { countUnreadMessages } from '@/services/conversations/readStates';
import type { ThreadListItem } from './useFollowedThreads';

/** Null while the count is unknown, as when offline. */
export function useUnreadReplyCount(thread: ThreadListItem): number | null {
  const { firebase, userId } = useSession();
  const { workspaceId, id, readPosition, lastReplyAt, replyCount, hasUnread } = thread;
  const { data } = useQuery({
    queryKey: [workspaceId, 'unreadReplyCount', id, readPosition, lastReplyAt, replyCount],
    queryFn: () => countUnreadMessages(firebase, thread, userId, readPosition),
    enabled: hasUnread,
    staleTime: Infinity,
  });
  return data ?? null;
}
