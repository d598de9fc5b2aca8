// ─── useMarkRead ─────────────────────────────────────────────────────────────
// Marks conversations read from Home, with their notifications and a DM's threads, and offers to undo it.

import { getConversationKey } from '@domain/conversations/conversation';
import { showErrorToast, showToast } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { isListedOnHome, useConversationList, useWorkspace } from '@/context/WorkspaceContext';
import { buildPositionAdvanceWrite, buildPositionResetWrite } from '@/services/conversations/readStates';
import { buildNotificationWrite } from '@/services/notifications/notificationStore';
import { buildWriteOperation, type WriteOperation } from '@/services/outbox/outboxEntry';
import { useFollowedThreads } from '../messages/useFollowedThreads';
import { useUnreadNotifications } from '../notifications/useUnreadNotifications';
import { useSubmitOperation } from '../outbox/useSubmitOperation';

interface ReadMarking {
  /** The conversations that `markRead` would change. */
  markableIds: Set<string>;
  markRead: (conversationIds: ReadonlySet<string>) => Promise<void>;
}

export function useMarkRead(): ReadMarking {
  const { t } = useTranslation();
  const { userId } = useSession();
  const workspaceId = useWorkspace().id;
  const submitOperation = useSubmitOperation();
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
    const buildOperation = (isRead: boolean): WriteOperation =>
      buildWriteOperation({
        workspaceId,
        subject: isRead ? 'markRead' : 'markUnread',
        writes: [
          ...timelines.map(({ key, readPosition, endPosition }) =>
            isRead
              ? buildPositionAdvanceWrite(key, userId, endPosition)
              : buildPositionResetWrite(key, userId, readPosition),
          ),
          ...notifications.map((notification) => buildNotificationWrite(notification, isRead)),
        ],
      });
    await submitOperation(buildOperation(true), {
      text: t('home.markedRead', { count: conversationIds.size }),
      action: {
        label: t('home.undo'),
        onPress: () => void submitOperation(buildOperation(false)).catch(showErrorToast),
      },
    });
  };
  const markableItems = [...unreadTimelines.map(({ key }) => key), ...unreadNotifications];
  return { markableIds: new Set(markableItems.map(({ conversationId }) => conversationId)), markRead };
}
