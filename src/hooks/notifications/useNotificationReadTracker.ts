// ─── useNotificationReadTracker ──────────────────────────────────────────────
// Marks a notification read once its message has been on screen, and lists the others of a timeline and its threads.

import { useEffect, useRef } from 'react';
import type { Message, TimelineKey } from '@domain/messages/message';
import { getNotificationTarget, type UserNotification } from '@domain/notifications/notification';
import { useServices, useSession } from '@/context/ServicesContext';
import { buildNotificationReadOperation } from '@/services/notifications/notificationStore';
import { isTargetInTimeline } from '@/services/notifications/visibleTimelines';
import { useStableCallback } from '../common/useStableCallback';
import { useUnreadNotifications } from './useUnreadNotifications';

/** A notification is written after its message, which may have left the screen by then. */
const MAX_SHOWN_MESSAGE_COUNT = 200;

interface NotificationReadTracker {
  notifications: UserNotification[];
  markRead: (notification: UserNotification) => void;
}

/** An edit can add a mention to a message that the user has seen before. */
function isShownBy(notification: UserNotification, message: Message): boolean {
  return (
    notification.targetId === message.id &&
    (notification.type !== 'mention' || notification.createdAt <= (message.editedAt ?? message.createdAt))
  );
}

export function useNotificationReadTracker(
  timelineKey: TimelineKey,
  visibleMessages: Message[],
): NotificationReadTracker {
  const { crashReporter } = useServices();
  const { outbox } = useSession();
  const shownMessagesRef = useRef<Message[]>([]);
  // A reminder concerns a message that the user has seen before, so only a tap marks it read.
  const notifications = useUnreadNotifications().filter(
    (notification) =>
      notification.type !== 'reminder' &&
      (timelineKey.parentId === null
        ? 'conversationId' in notification && notification.conversationId === timelineKey.conversationId
        : notification.targetId === timelineKey.parentId ||
          isTargetInTimeline(getNotificationTarget(notification), timelineKey)),
  );
  const markedNotificationsRef = useRef(new WeakSet<UserNotification>());
  const markRead = useStableCallback((notification: UserNotification) => {
    // The list has the notification until the outbox has stored the write.
    if (markedNotificationsRef.current.has(notification)) return;
    markedNotificationsRef.current.add(notification);
    outbox
      .enqueueOperation(buildNotificationReadOperation(notification.workspaceId, [notification]))
      .catch(crashReporter.reportError);
  });

  useEffect(() => {
    const shownMessages = [...new Set([...visibleMessages, ...shownMessagesRef.current])];
    shownMessagesRef.current = shownMessages.slice(0, MAX_SHOWN_MESSAGE_COUNT);
    for (const notification of notifications) {
      if (shownMessages.some((message) => isShownBy(notification, message))) markRead(notification);
    }
  });
  return {
    notifications: notifications.filter(
      (notification) => !visibleMessages.some((message) => isShownBy(notification, message)),
    ),
    markRead,
  };
}
