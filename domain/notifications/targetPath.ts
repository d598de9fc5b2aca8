// ─── targetPath ─────────────────────────────────────────────────────────────
// The path of the screen that a notification opens from outside the app.

import { buildMessageLink } from '../messages/messageLink';
import type { NotificationTarget } from './push';

export function getTargetPath(target: NotificationTarget): string {
  if (target.kind === 'message') return buildMessageLink('', target);
  if (target.kind === 'reports') return `/w/${target.workspaceId}/admin/reports`;
  const screenPath = target.kind === 'task' ? `tasks/${target.taskId}` : `c/${target.conversationId}`;
  return `/w/${target.workspaceId}/${screenPath}`;
}
