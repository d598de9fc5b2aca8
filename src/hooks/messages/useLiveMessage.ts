// ─── useLiveMessage ─────────────────────────────────────────────────────────
// One message by id, kept current: a quote's original, a thread's parent, or any message outside its timeline.

import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import type { Message } from '@domain/messages/message';
import { useSession } from '@/context/ServicesContext';
import { useConversationListStore, useWorkspace } from '@/context/WorkspaceContext';
import { getKnownServerTime } from '@/services/messages/messageRange';

interface LiveMessage {
  /** Undefined while loading and after a failure. Null when no such message exists. */
  message: Message | null | undefined;
  error: Error | null;
  retryLoad: () => void;
}

export function useLiveMessage(conversationId: string, messageId: string | null): LiveMessage {
  const { histories } = useSession();
  const workspaceId = useWorkspace().id;
  const listStore = useConversationListStore();
  const history = useMemo(
    () => histories.getHistory({ workspaceId, conversationId }),
    [conversationId, histories, workspaceId],
  );
  useEffect(() => (messageId === null ? undefined : history.retainMessage(messageId)), [history, messageId]);
  const message = useSyncExternalStore(history.replica.subscribe, () =>
    messageId === null ? null : history.replica.getMessage(messageId),
  );

  // The replica drops its messages when it reloads, and a component that shows one must not unmount meanwhile.
  const [lastMessage, setLastMessage] = useState(message);
  if (message !== undefined && message !== lastMessage) setLastMessage(message);

  // The query yields only whether the message exists. Its text stays in the replica, which applies deletions.
  const fetchMessage = async (id: string): Promise<boolean> => {
    await history.restoration;
    const summary = listStore.getState().conversations.find((conversation) => conversation.id === conversationId);
    return (await history.replica.fetchMessage(id, summary ? getKnownServerTime(summary) : 0)) !== null;
  };
  const {
    data: isFound,
    error,
    refetch,
  } = useQuery({
    queryKey: [workspaceId, 'liveMessage', conversationId, messageId],
    queryFn: messageId === null ? skipToken : () => fetchMessage(messageId),
    enabled: message === undefined,
    gcTime: 0,
  });
  const retryLoad = (): void => void (error && refetch());
  if (message !== undefined) return { message, error: null, retryLoad };
  if (isFound === false) return { message: null, error, retryLoad };
  return { message: !error && lastMessage?.id === messageId ? lastMessage : undefined, error, retryLoad };
}
