// ─── useThreadFollowing ─────────────────────────────────────────────────────
// Whether the user follows a thread, their read position, and the action that follows or unfollows it.

import type { Conversation } from '@domain/conversations/conversation';
import type { Message } from '@domain/messages/message';
import { getThreadId, listDefaultFollowerIds, type ThreadKey } from '@domain/threads/thread';
import { showToast } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { createThreadReadStateSource } from '@/services/conversations/readStates';
import type { StoredReadState } from '@/services/conversations/readTracker';
import { createThreadSource } from '@/services/messages/threadSources';
import { useCallable } from '../common/useAction';
import { useLiveQuery } from '../common/useLiveQuery';
import { useFollowedThreads } from './useFollowedThreads';

interface ThreadFollowing {
  isFollowed: boolean;
  readState: StoredReadState;
  lastReplyAt: number | null;
  isSaving: boolean;
  toggleFollowing: () => void;
}

export function useThreadFollowing(
  key: ThreadKey,
  conversation: Conversation,
  parent: Message | undefined,
): ThreadFollowing {
  const { t } = useTranslation();
  const { userId } = useSession();
  const threadResult = useLiveQuery(createThreadSource(key));
  const readStateResult = useLiveQuery(createThreadReadStateSource(key, userId));
  // The list is cached, so it applies until the server has responded.
  const listedThread = useFollowedThreads().threads?.find(({ id }) => id === getThreadId(key));
  const thread = threadResult.data ?? listedThread;
  const readPosition = (readStateResult.isSynchronized ? readStateResult.data : listedThread)?.readPosition ?? 0;
  const isSynchronized = Boolean(threadResult.isSynchronized && readStateResult.isSynchronized);
  const { mutate, isPending } = useCallable('setThreadFollowed');
  const isFollowed = (thread?.followerIds ?? [parent?.authorId, ...listDefaultFollowerIds(conversation)]).includes(
    userId,
  );
  const confirmChange = (): void => showToast({ text: t(isFollowed ? 'threads.unfollowed' : 'threads.followed') });
  return {
    isFollowed,
    readState: { readPosition: isFollowed ? readPosition : null, isSynchronized },
    lastReplyAt: thread?.lastReplyAt ?? null,
    isSaving: isPending,
    toggleFollowing: () => mutate({ ...key, isFollowed: !isFollowed }, { onSuccess: confirmChange }),
  };
}
