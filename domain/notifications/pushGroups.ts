// ─── pushGroups ─────────────────────────────────────────────────────────────
// Which pushes are read, cleared and counted together. The service worker imports it, so it imports only types.

import type { NotificationTarget, PushMessage } from './push';

/** One group per conversation, thread, task, ringing call, and the missed calls of a conversation. */
export function getPushGroupId(target: NotificationTarget): string {
  if (target.kind === 'task') return `${target.workspaceId}:task:${target.taskId}`;
  if (target.kind === 'reports') return `${target.workspaceId}:reports`;
  const parentId = target.kind === 'message' ? target.parentId : null;
  return `${target.workspaceId}:${target.kind}:${target.conversationId}:${parentId ?? ''}`;
}

/** Where notifications do not stack, one with the same tag replaces the previous: a conversation shows its latest. */
export function getPushTag({ id, target, isAlwaysShown }: PushMessage): string {
  return target.kind === 'message' && !isAlwaysShown ? getPushGroupId(target) : id;
}
