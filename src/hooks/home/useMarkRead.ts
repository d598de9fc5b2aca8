// ─── useMarkRead ─────────────────────────────────────────────────────────────
// Marks conversations read from Home, with their notifications and a DM's threads, and offers to undo it.

import { useTranslation } from 'react-i18next';
import { getConversationKey } from '@domain/conversations/conversation';
import { showErrorToast, showToast } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { isListedOnHome, useConversationList } from '@/context/WorkspaceContext';
import { runWrite } from '@/services/common/requests';
import { advanceReadPosition, resetReadPosition } from '@/services/conversations/readStates';
import { markNotificationRead } from '@/services/notifications/notificationStore';
import { useUnreadNotifications } from '../notifications/useUnreadNotifications';
import { useFollowedThreads } from '../threads/useFollowedThreads';

interface ReadMarking {
  /** The conversations that `markRead` would change. */
  markableIds: Set<string>;
  markRead: (conversationIds: ReadonlySet<string>) => Promise<void>;
}

export function useMarkRead(): ReadMarking {
  const { t } = useTranslation();
  const { firebase, userId } = useSession();
  const conversations = useConversationList().conversations.filter(isListedOnHome);
  const threads = useFollowedThreads().threads ?? [];
  // Only a tap marks a reminder read.
  const unreadNotifications = useUnreadNotifications().flatMap((notification) =>
    'conversationId' in notification && notification.type !== 'reminder' ? notification : [],
  );
  const unreadTimelines = [
    ...conversations
      .filter(({ hasUnread }) => hasUnread)
      .map((conversation) => ({
        key: { ...getConversationKey(conversation), parentId: null },
        readPosition: conversation.readPosition,
        endPosition: conversation.lastMessageAt ?? 0,
      })),
    ...threads
      .filter(({ hasUnread, conversation }) => hasUnread && conversation.type === 'dm')
      .map(({ conversation, parentId, readPosition, lastReplyAt }) => ({
        key: { ...getConversationKey(conversation), parentId },
        readPosition,
        endPosition: lastReplyAt ?? 0,
      })),
  ];

  const markRead = async (conversationIds: ReadonlySet<string>): Promise<void> => {
    if (conversationIds.size === 0) return showToast({ text: t('conversations.allCaughtUp') });
    const timelines = unreadTimelines.filter(({ key }) => conversationIds.has(key.conversationId));
    const notifications = unreadNotifications.filter(({ conversationId }) => conversationIds.has(conversationId));
    const writeReadState = (isRead: boolean): Promise<void> =>
      runWrite(async () => {
        await Promise.all([
          ...timelines.map(({ key, readPosition, endPosition }) =>
            isRead
              ? advanceReadPosition(firebase, key, userId, endPosition)
              : resetReadPosition(firebase, key, userId, readPosition),
          ),
          ...notifications.map((notification) => markNotificationRead(firebase, notification, isRead)),
        ]);
      });
    await writeReadState(true);
    showToast({
      text: t('home.markedRead', { count: conversationIds.size }),
      action: { label: t('home.undo'), onPress: () => void writeReadState(false).catch(showErrorToast) },
    });
  };
  const markableItems = [...unreadTimelines.map(({ key }) => key), ...unreadNotifications];
  return { markableIds: new Set(markableItems.map(({ conversationId }) => conversationId)), markRead };
}
