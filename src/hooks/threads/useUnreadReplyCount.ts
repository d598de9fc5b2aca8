// ─── useUnreadReplyCount ────────────────────────────────────────────────────
// Counts the replies after the user's read position in a thread, except their own and those of blocked people.

import { useQuery } from '@tanstack/react-query';
import { useSession } from '@/context/ServicesContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { countUnreadMessages } from '@/services/conversations/readStates';
import type { ThreadListItem } from './useFollowedThreads';

/** Null while the count is unknown, as when offline. */
export function useUnreadReplyCount(thread: ThreadListItem): number | null {
  const { firebase, userId } = useSession();
  const { blockedUserIds } = useMemberDirectory();
  const { workspaceId, id, readPosition, lastReplyAt, replyCount, hasUnread } = thread;
  const { data } = useQuery({
    queryKey: [workspaceId, 'unreadReplyCount', id, readPosition, lastReplyAt, replyCount, blockedUserIds],
    queryFn: () =>
      countUnreadMessages(firebase, thread, [userId, ...blockedUserIds], readPosition, thread.lastImportedAt),
    enabled: hasUnread,
    staleTime: Infinity,
  });
  return data ?? null;
}
