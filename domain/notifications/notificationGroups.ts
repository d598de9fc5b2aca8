// ─── notificationGroups ──────────────────────────────────────────────────────
// Filters the entries of the Notifications tab, and groups those of one thread.

import type { NotificationType, UserNotification } from './notification';

export const NOTIFICATION_FILTERS = [
  'all',
  'unread',
  'mention',
  'reply',
  'keyword',
  'task',
  'missed_call',
  'reminder',
  'report',
] as const satisfies readonly ('all' | 'unread' | NotificationType)[];

export type NotificationFilter = (typeof NOTIFICATION_FILTERS)[number];

export interface NotificationGroup {
  id: string;
  /** Newest first. */
  notifications: [UserNotification, ...UserNotification[]];
}

/** A mention in a thread's first message belongs to that thread. */
function getGroupId(notification: UserNotification): string {
  return 'parentId' in notification && notification.type !== 'reminder'
    ? `${notification.conversationId}:${notification.parentId ?? notification.targetId}`
    : notification.id;
}

/** `notifications` are newest first, and each group takes the position of its newest. */
export function groupNotifications(notifications: UserNotification[]): NotificationGroup[] {
  const groups = new Map<string, NotificationGroup>();
  for (const notification of notifications) {
    const id = getGroupId(notification);
    const group = groups.get(id);
    if (group) group.notifications.push(notification);
    else groups.set(id, { id, notifications: [notification] });
  }
  return [...groups.values()];
}

/** The one that a group's row shows. Later replies must not hide an unread mention. */
export function getLeadingNotification({ notifications }: NotificationGroup): UserNotification {
  return notifications.find(({ type, read }) => type === 'mention' && !read) ?? notifications[0];
}
