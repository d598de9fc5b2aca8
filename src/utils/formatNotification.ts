// ─── formatNotification ──────────────────────────────────────────────────────
// The user text of each type of notification.

import { t } from 'i18next';
import type { Conversation } from '@domain/conversations/conversation';
import type { UserNotification } from '@domain/notifications/notification';
import { formatMessagePreview } from './formatMessagePreview';
import { formatSenderName, type MembersById } from './formatNames';

interface NotificationText {
  actorName: string;
  /** The event's description, such as "Mentioned you in #launch". */
  summary: string;
  body: string;
}

export function formatNotification(
  notification: UserNotification,
  conversation: Conversation | undefined,
  membersById: MembersById,
): NotificationText {
  const { actorId } = notification;
  const actorName = actorId === null ? t('common.appName') : formatSenderName(membersById.get(actorId));
  if (notification.type === 'task')
    return { actorName, summary: t(`tasks.events.${notification.event}`), body: notification.title };
  if (notification.type === 'report')
    return { actorName, summary: t('notifications.newReport'), body: t(`moderation.reasons.${notification.reason}`) };
  if (notification.type === 'missed_call')
    return { actorName, summary: t(`calls.missed.${notification.kind}`), body: t('calls.missedHint') };
  const channelName = conversation?.name;
  const location = channelName ? `#${channelName}` : t('notifications.directLocation');
  return {
    actorName,
    summary: t(`notifications.summaries.${notification.type}`, { location }),
    body: formatMessagePreview(notification.preview, membersById, notification.userId),
  };
}
