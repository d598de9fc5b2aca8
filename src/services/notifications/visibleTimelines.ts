// ─── visibleTimelines ────────────────────────────────────────────────────────
// The conversations and threads on screen, whose pushes need no toast.

import type { TimelineKey } from '@domain/messages/message';
import type { NotificationTarget } from '@domain/notifications/push';
import type { Unsubscribe } from '../common/collections';

const visibleKeys = new Set<TimelineKey>();

export function registerVisibleTimeline(key: TimelineKey): Unsubscribe {
  visibleKeys.add(key);
  return () => void visibleKeys.delete(key);
}

export function isTargetInTimeline(target: NotificationTarget, key: TimelineKey): boolean {
  if (!('conversationId' in target)) return false;
  const parentId = target.kind === 'message' ? target.parentId : null;
  return (
    target.workspaceId === key.workspaceId && target.conversationId === key.conversationId && parentId === key.parentId
  );
}

export function isTargetVisible(target: NotificationTarget): boolean {
  return [...visibleKeys].some((key) => isTargetInTimeline(target, key));
}
