// ─── useTaskNotificationReader ───────────────────────────────────────────────
// Marks the notifications of a task read while the task is on screen.

import { useEffect } from 'react';
import { useServices, useSession } from '@/context/ServicesContext';
import { buildNotificationReadOperation } from '@/services/notifications/notificationStore';
import { useIsScreenVisible } from '../common/useLayout';
import { useUnreadNotifications } from '../notifications/useUnreadNotifications';

export function useTaskNotificationReader(taskId: string): void {
  const { crashReporter } = useServices();
  const { outbox } = useSession();
  const unreadNotification = useUnreadNotifications().find(
    ({ type, targetId }) => type === 'task' && targetId === taskId,
  );
  const isVisible = useIsScreenVisible();
  useEffect(() => {
    if (!isVisible || !unreadNotification) return;
    const operation = buildNotificationReadOperation(unreadNotification.workspaceId, [unreadNotification]);
    outbox.enqueueOperation(operation).catch(crashReporter.reportError);
  }, [crashReporter, isVisible, outbox, unreadNotification]);
}
