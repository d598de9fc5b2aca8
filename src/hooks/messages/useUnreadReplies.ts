// ─── useUnreadReplies ────────────────────────────────────────────────────────
// The unread replies of a thread.

import { useQuery } from '@tanstack/react-query';
import { getThreadId, hasUnreadReplies, type ThreadKey } from '@domain/threads/thread';
import { useSession } from '@/context/ServicesContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { countUnreadMessages } from '@/services/conversations/readStates';
import {
  createFollowedThreadsSource,
  createThreadReadStatesSource,
  INITIAL_READ_STATE_LIMIT,
  INITIAL_THREAD_LIMIT,
} from '@/services/messages/threadSources';
import { useLiveQuery } from '../common/useLiveQuery';
import type { ThreadListItem } from './useFollowedThreads';

/** Whether a followed thread has unread replies. It reads Home's listeners, so a message row starts none of its own. */
export function useHasUnreadReplies(key: ThreadKey): boolean {
  const { userId } = useSession();
  const { blockedUserIds } = useMemberDirectory();
  const threadId = getThreadId(key);
  const threads = useLiveQuery(createFollowedThreadsSource(key.workspaceId, userId, INITIAL_THREAD_LIMIT)).data;
  const readStates = useLiveQuery(createThreadReadStatesSource(key.workspaceId, userId, INITIAL_READ_STATE_LIMIT)).data;
  const thread = threads?.find(({ id }) => id === threadId);
  if (!thread || !readStates) return false;
  const readPosition = readStates.find(({ id }) => id === threadId)?.readPosition ?? 0;
  return hasUnreadReplies(thread, [userId, ...blockedUserIds], readPosition);
}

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
