// ─── useThreadFollowing ─────────────────────────────────────────────────────
// Whether the user follows a thread, and the action that changes it.

import { useTranslation } from 'react-i18next';
import type { Message } from '@domain/messages/message';
import type { Thread, ThreadKey } from '@domain/threads/thread';
import { showToast } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { createThreadSource } from '@/services/threads/threadSources';
import { useCallable } from '../common/useAction';
import { useLiveQuery } from '../common/useLiveQuery';

interface ThreadFollowing {
  isFollowed: boolean;
  isSaving: boolean;
  toggleFollowing: () => void;
}

/** `cachedThread` applies until the server has answered. */
export function useThreadFollowing(
  key: ThreadKey,
  parent: Message | undefined,
  cachedThread: Thread | undefined,
): ThreadFollowing {
  const { t } = useTranslation();
  const { userId } = useSession();
  const thread = useLiveQuery(createThreadSource(key)).data ?? cachedThread;
  const { mutate, isPending } = useCallable('setThreadFollowed');
  const isFollowed = thread ? thread.followerIds.includes(userId) : parent?.authorId === userId;
  const confirmChange = (): void => showToast({ text: t(isFollowed ? 'threads.unfollowed' : 'threads.followed') });
  return {
    isFollowed,
    isSaving: isPending,
    toggleFollowing: () => mutate({ ...key, isFollowed: !isFollowed }, { onSuccess: confirmChange }),
  };
}
