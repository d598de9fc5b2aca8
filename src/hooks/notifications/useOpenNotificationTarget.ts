// ─── useOpenNotificationTarget ───────────────────────────────────────────────
// Opens the screen that a notification or a push points to.

import type { NotificationTarget } from '@domain/notifications/push';
import { useRootNavigation } from '../common/useRootNavigation';
import { useStableCallback } from '../common/useStableCallback';
import { useOpenMessage } from '../messages/useOpenMessage';
import { useTaskNavigation } from '../tasks/useTaskNavigation';

export function useOpenNotificationTarget(): (target: NotificationTarget) => void {
  const navigation = useRootNavigation();
  const openMessage = useOpenMessage();
  const { openTask } = useTaskNavigation();
  return useStableCallback((target) => {
    const { workspaceId } = target;
    switch (target.kind) {
      case 'call':
      case 'conversation':
        return navigation.navigate(
          'Conversation',
          { workspaceId, conversationId: target.conversationId },
          { pop: true },
        );
      case 'message':
        return openMessage(target);
      case 'reports':
        return navigation.navigate('ReportList', { workspaceId });
      case 'task':
        return openTask({ workspaceId, taskId: target.taskId });
    }
  });
}
