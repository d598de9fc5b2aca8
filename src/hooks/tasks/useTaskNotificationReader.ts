// ─── useTaskNotificationReader ───────────────────────────────────────────────
// Marks the notifications of a task read while the task is on screen.

import { useEffect } from 'react';
import { useServices } from '@/context/ServicesContext';
import { markNotificationRead } from '@/services/notifications/notificationStore';
import { useIsScreenVisible } from '../common/useLayout';
import { useUnreadNotifications } from '../notifications/useUnreadNotifications';

export function useTaskNotificationReader(taskId: string): void {
  const { firebase, crashReporter } = useServices();
  const unreadNotification = useUnreadNotifications().find(
    ({ type, targetId }) => type === 'task' && targetId === taskId,
  );
  const isVisible = useIsScreenVisible();
  useEffect(() => {
    if (isVisible && unreadNotification)
      markNotificationRead(firebase, unreadNotification).catch(crashReporter.reportError);
  }, [crashReporter, firebase, isVisible, unreadNotification]);
}
