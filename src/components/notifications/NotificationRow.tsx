// ─── NotificationRow ─────────────────────────────────────────────────────────
// One row of the Notifications tab: the actor, event and conversation, the message, and the count of further entries in
// its thread.

import { uniq } from 'es-toolkit';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Conversation } from '@domain/conversations/conversation';
import type { UserNotification } from '@domain/notifications/notification';
import { getLeadingNotification, type NotificationGroup } from '@domain/notifications/notificationGroups';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { useConversation } from '@/hooks/conversations/useConversation';
import { spacing } from '@/theme/tokens';
import { getParagraphStyle, joinTexts } from '@/utils/bidiText';
import { formatListTime } from '@/utils/formatDate';
import { formatMessagePreview } from '@/utils/formatMessagePreview';
import { formatFirstName, formatSenderName, type MembersById } from '@/utils/formatNames';
import { CountBadge } from '../ui/CountBadge';
import { GlassCard } from '../ui/GlassCard';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { rowStyles } from '../ui/ListRow';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';
import { MemberAvatar } from '../workspaces/MemberAvatar';
import { NOTIFICATION_TYPE_ICONS } from './notificationIcons';

interface NotificationText {
  actorName: string;
  /** The event's description, such as "Mentioned you in #launch". */
  summary: string;
  body: string;
}

/** The user text of each type of notification. */
function formatNotification(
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

interface NotificationRowProps {
  group: NotificationGroup;
  onOpen: (group: NotificationGroup) => void;
}

export function NotificationRow({ group, onOpen }: NotificationRowProps): ReactElement {
  const { t } = useTranslation();
  const notification = getLeadingNotification(group);
  const { type, actorId } = notification;
  const otherNotifications = group.notifications.filter((item) => item !== notification);
  const unreadCount = group.notifications.filter((item) => !item.read).length;
  const isRead = unreadCount === 0;
  const { membersById } = useMemberDirectory();
  const conversation = useConversation('messageCreatedAt' in notification ? notification.conversationId : null);
  const { actorName, summary, body } = formatNotification(notification, conversation, membersById);
  const otherNames = uniq(otherNotifications.flatMap((item) => item.actorId ?? [])).map((id) =>
    formatFirstName(membersById.get(id)),
  );
  const icon = NOTIFICATION_TYPE_ICONS[type];
  return (
    <Touchable testID="notification-row" onPress={() => onOpen(group)} style={rowStyles.target}>
      <GlassCard fill={isRead ? 'card' : 'field'} style={[rowStyles.card, styles.card]}>
        {actorId === null ? <IconTile icon={icon} /> : <MemberAvatar userId={actorId} />}
        <View style={rowStyles.texts}>
          <View style={styles.line}>
            <ThemedText variant="bodyStrong" numberOfLines={1} style={rowStyles.texts}>
              {actorName}
            </ThemedText>
            <ThemedText variant="caption" tone="secondaryText">
              {formatListTime(group.notifications[0].createdAt)}
            </ThemedText>
            {unreadCount === 1 && <CountBadge count={null} label={t('notifications.unread')} />}
            {unreadCount > 1 && (
              <CountBadge count={unreadCount} label={t('notifications.unreadCount', { count: unreadCount })} />
            )}
          </View>
          <View style={styles.line}>
            <Icon name={icon} size={14} tone="link" />
            <ThemedText variant="secondary" tone="secondaryText" numberOfLines={1} style={rowStyles.texts}>
              {summary}
            </ThemedText>
          </View>
          <ThemedText
            tone={isRead ? 'secondaryText' : 'text'}
            numberOfLines={2}
            style={[styles.preview, getParagraphStyle(body)]}
          >
            {body}
          </ThemedText>
          {otherNotifications.length > 0 && (
            <ThemedText variant="secondaryStrong" tone="link" numberOfLines={1} style={styles.preview}>
              {joinTexts([
                t('notifications.groupedCount', { count: otherNotifications.length }),
                joinTexts(otherNames, ', '),
              ])}
            </ThemedText>
          )}
        </View>
      </GlassCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'flex-start', paddingVertical: spacing.medium },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  preview: { marginTop: spacing.tiny },
});
