// ─── useFollowedThreads ─────────────────────────────────────────────────────
// The threads that the user follows, joined with their conversations and read positions.

import { useMemo } from 'react';
import { hasUnreadReplies, type Thread } from '@domain/threads/thread';
import { useSession } from '@/context/ServicesContext';
import {
  useConversationList,
  useMemberDirectory,
  useWorkspace,
  type ConversationListItem,
} from '@/context/WorkspaceContext';
import { createFollowedThreadsSource, createThreadReadStatesSource } from '@/services/threads/threadSources';
import { useLiveQuery } from '../common/useLiveQuery';

export interface ThreadListItem extends Thread {
  conversation: ConversationListItem;
  readPosition: number;
  hasUnread: boolean;
}

/** `threads` is undefined until it has loaded. It omits threads without replies and those of unreadable conversations. */
export function useFollowedThreads(): { threads: ThreadListItem[] | undefined; error: unknown } {
  const { userId } = useSession();
  const workspaceId = useWorkspace().id;
  const { conversations } = useConversationList();
  const { blockedUserIds } = useMemberDirectory();
  const { data: followed, error } = useLiveQuery(createFollowedThreadsSource(workspaceId, userId));
  const { data: readStates, error: readStatesError } = useLiveQuery(createThreadReadStatesSource(workspaceId, userId));
  const threads = useMemo(() => {
    if (!followed || !readStates) return undefined;
    const readPositions = new Map(readStates.map(({ id, readPosition }) => [id, readPosition]));
    return followed.flatMap((thread) => {
      const conversation = conversations.find(({ id }) => id === thread.conversationId);
      if (!conversation || thread.lastReplyAt === null) return [];
      const readPosition = readPositions.get(thread.id) ?? 0;
      const hasUnread = hasUnreadReplies(thread, [userId, ...blockedUserIds], readPosition);
      return [{ ...thread, conversation, readPosition, hasUnread }];
    });
  }, [blockedUserIds, conversations, followed, readStates, userId]);
  return { threads, error: error ?? readStatesError };
}
