// ─── useNotificationReadTracker ──────────────────────────────────────────────
// Marks the notifications of a visible timeline read, up to the newest message that the user has seen.

import { useCallback, useEffect, useState } from 'react';
import type { TimelineKey } from '@domain/messages/message';
import { getNotificationTarget } from '@domain/notifications/notification';
import { useServices } from '@/context/ServicesContext';
import { markNotificationRead } from '@/services/notifications/notificationStore';
import { isTargetInTimeline, registerVisibleTimeline } from '@/services/notifications/visibleTimelines';
import { useIsScreenVisible } from '../common/useLayout';
import { useUnreadNotifications } from './useUnreadNotifications';

type PositionListener = (createdAt: number) => void;

/** Returns the listener for the list's viewed position, which also calls `onViewPosition`. */
export function useNotificationReadTracker(
  timelineKey: TimelineKey,
  onViewPosition: PositionListener,
): PositionListener {
  const { firebase, crashReporter } = useServices();
  const isVisible = useIsScreenVisible();
  const unreadNotifications = useUnreadNotifications();
  const [viewedPosition, setViewedPosition] = useState(0);

  useEffect(() => (isVisible ? registerVisibleTimeline(timelineKey) : undefined), [isVisible, timelineKey]);
  useEffect(() => {
    if (!isVisible) return;
    for (const notification of unreadNotifications) {
      // A reminder concerns a message that the user has seen before, so only a tap marks it read.
      if (
        notification.type !== 'reminder' &&
        isTargetInTimeline(getNotificationTarget(notification), timelineKey) &&
        (!('messageCreatedAt' in notification) || notification.messageCreatedAt <= viewedPosition)
      )
        markNotificationRead(firebase, notification).catch(crashReporter.reportError);
    }
  }, [crashReporter, firebase, isVisible, timelineKey, unreadNotifications, viewedPosition]);

  return useCallback(
    (createdAt) => {
      setViewedPosition(createdAt);
      onViewPosition(createdAt);
    },
    [onViewPosition],
  );
}
