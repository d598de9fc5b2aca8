// ─── notification ────────────────────────────────────────────────────────────
// An entry of the Notifications tab, and the screen that it opens.

import type { CallKind } from '../calls/callSummaries';
import type { CollectionPath } from '../common/documents';
import type { MessagePreview } from '../conversations/conversation';
import type { Report } from '../moderation/report';
import type { TaskEvent } from '../tasks/task';
import { getMembersPath } from '../workspaces/workspace';
import type { NotificationTarget } from './push';

interface MessageNotificationContent {
  type: 'mention' | 'reply' | 'keyword' | 'reminder';
  /** The message id. */
  targetId: string;
  conversationId: string;
  parentId: string | null;
  preview: MessagePreview;
  /** Earlier than the notification's `createdAt` when an edit added the mention. */
  messageCreatedAt: number;
}

interface TaskNotificationContent {
  type: 'task';
  /** The task id. */
  targetId: string;
  event: TaskEvent;
  title: string;
}

interface CallNotificationContent {
  type: 'missed_call';
  /** The call id. */
  targetId: string;
  conversationId: string;
  kind: CallKind;
}

interface ReportNotificationContent {
  type: 'report';
  /** The report id. */
  targetId: string;
  reason: Report['reason'];
}

/** One member per kind of target. A notification with a `conversationId` is deleted when its user loses that conversation. */
export type NotificationContent =
  MessageNotificationContent | TaskNotificationContent | CallNotificationContent | ReportNotificationContent;

export type NotificationType = NotificationContent['type'];

export type UserNotification = NotificationContent & {
  id: string;
  workspaceId: string;
  userId: string;
  /** Null when no person caused it. */
  actorId: string | null;
  read: boolean;
  createdAt: number;
};

export function getNotificationsPath(workspaceId: string, userId: string): CollectionPath<UserNotification> {
  return `${getMembersPath(workspaceId)}/${userId}/notifications`;
}

export function getNotificationTarget(notification: UserNotification): NotificationTarget {
  const { workspaceId, targetId } = notification;
  if (notification.type === 'task') return { kind: 'task', workspaceId, taskId: targetId };
  if (notification.type === 'report') return { kind: 'reports', workspaceId };
  if (notification.type === 'missed_call')
    return { kind: 'conversation', workspaceId, conversationId: notification.conversationId };
  const { conversationId, parentId } = notification;
  return { kind: 'message', workspaceId, conversationId, parentId, messageId: targetId };
}
