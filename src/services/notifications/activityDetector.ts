// ─── activityDetector ────────────────────────────────────────────────────────
// Finds the notifications and messages that are new in the live data, for a device that no gateway can reach.

import { getConversationKey, type ConversationSummary, type MessagePreview } from '@domain/conversations/conversation';
import { getMessagePolicy } from '@domain/messages/messageKinds';
import { getNotificationTarget, type UserNotification } from '@domain/notifications/notification';
import type { PreferenceType } from '@domain/notifications/preferences';
import type { NotificationTarget } from '@domain/notifications/push';

const MAX_REPORTED_ID_COUNT = 200;

export type Activity = {
  /** Equal for a message's summary and its notification, which arrive in either order. */
  id: string;
  type: PreferenceType;
  target: NotificationTarget;
  createdAt: number;
} & (
  | { conversation: ConversationSummary; preview: MessagePreview }
  | { conversation: null; notification: UserNotification }
);

function listActivities(conversations: ConversationSummary[], notifications: UserNotification[]): Activity[] {
  const notified = notifications.flatMap((notification): Activity[] => {
    const target = getNotificationTarget(notification);
    if (!('messageCreatedAt' in notification)) return [{ ...notification, conversation: null, notification, target }];
    const conversation = conversations.find(({ id }) => id === notification.conversationId);
    const id =
      notification.type === 'reminder'
        ? notification.id
        : `${notification.conversationId}:${notification.messageCreatedAt}`;
    return conversation ? [{ ...notification, id, conversation, target }] : [];
  });
  const posted = conversations.flatMap((conversation): Activity[] => {
    const { lastMessage: preview, lastMessageAt: createdAt } = conversation;
    if (preview === null || createdAt === null || !getMessagePolicy(preview).isNotified) return [];
    const target = { kind: 'conversation', ...getConversationKey(conversation) } as const;
    return [{ id: `${conversation.id}:${createdAt}`, type: 'message', conversation, preview, target, createdAt }];
  });
  return [...notified, ...posted];
}

function getStreamKey({ id, type, conversation }: Activity): string {
  return `${type}:${conversation?.id ?? id}`;
}

export class ActivityDetector {
  /** The newest server time in the first data, so that the device's clock plays no part. */
  private startTime: number | null = null;
  /** A deletion moves a summary back to an older message, which is not new. */
  private readonly latestTimes = new Map<string, number>();
  private reportedIds: string[] = [];

  /** Returns each activity that satisfies `isEnabled` once. The first call returns nothing. */
  detectActivities(
    conversations: ConversationSummary[],
    notifications: UserNotification[],
    isEnabled: (activity: Activity) => boolean,
  ): Activity[] {
    const activities = listActivities(conversations, notifications).sort(
      (left, right) => left.createdAt - right.createdAt,
    );
    this.startTime ??= activities.at(-1)?.createdAt ?? 0;
    const detected: Activity[] = [];
    for (const activity of activities) {
      if (activity.createdAt <= (this.latestTimes.get(getStreamKey(activity)) ?? this.startTime)) continue;
      this.latestTimes.set(getStreamKey(activity), activity.createdAt);
      if (this.reportedIds.includes(activity.id) || !isEnabled(activity)) continue;
      this.reportedIds = [...this.reportedIds, activity.id].slice(-MAX_REPORTED_ID_COUNT);
      detected.push(activity);
    }
    return detected;
  }
}
