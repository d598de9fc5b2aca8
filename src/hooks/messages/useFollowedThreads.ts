// ─── useFollowedThreads ─────────────────────────────────────────────────────
// The threads that the user follows, joined with their conversations and read positions.

import { hasUnreadReplies, type Thread } from '@domain/threads/thread';
import { useSession } from '@/context/ServicesContext';
import { useMemberDirectory, useWorkspace, type ConversationListItem } from '@/context/WorkspaceContext';
import {
  createFollowedThreadsSource,
  createThreadReadStatesSource,
  INITIAL_READ_STATE_LIMIT,
  INITIAL_THREAD_LIMIT,
} from '@/services/messages/threadSources';
import { usePagedLiveQuery, type PagedLiveResult } from '../common/useLiveQuery';
import { useReferencedConversations } from '../conversations/useConversation';

export interface ThreadListItem extends Thread {
  conversation: ConversationListItem;
  readPosition: number;
  hasUnread: boolean;
}

interface FollowedThreads extends Pick<PagedLiveResult<Thread>, 'error' | 'isLoadingMore' | 'loadMore'> {
  /** Undefined until loaded. It omits threads without replies and those of unreadable conversations. */
  threads: ThreadListItem[] | undefined;
}

export function useFollowedThreads(): FollowedThreads {
  const { userId } = useSession();
  const workspaceId = useWorkspace().id;
  const { blockedUserIds } = useMemberDirectory();
  const followedThreadsResult = usePagedLiveQuery(
    (threadLimit) => createFollowedThreadsSource(workspaceId, userId, threadLimit),
    INITIAL_THREAD_LIMIT,
    ({ lastReplyAt }) => lastReplyAt !== null,
  );
  const { conversations } = useReferencedConversations(
    followedThreadsResult.data?.map(({ conversationId }) => conversationId) ?? [],
  );
  const conversationsById = new Map(conversations.map((item) => [item.id, item]));
  const readStates = usePagedLiveQuery(
    (stateLimit) => createThreadReadStatesSource(workspaceId, userId, stateLimit),
    INITIAL_READ_STATE_LIMIT,
  );
  const readPositions = new Map(readStates.data?.map(({ id, readPosition }) => [id, readPosition]));
  const buildItem = (thread: Thread): ThreadListItem[] => {
    const conversation = conversationsById.get(thread.conversationId);
    const readPosition = readPositions.get(thread.id) ?? 0;
    const hasUnread = hasUnreadReplies(thread, [userId, ...blockedUserIds], readPosition);
    return conversation ? [{ ...thread, conversation, readPosition, hasUnread }] : [];
  };
  return {
    threads: readStates.data && followedThreadsResult.data?.flatMap(buildItem),
    error: followedThreadsResult.error ?? readStates.error,
    isLoadingMore: followedThreadsResult.isLoadingMore,
    loadMore: () => {
      if (followedThreadsResult.hasMore) readStates.loadMore();
      followedThreadsResult.loadMore();
    },
  };
}
