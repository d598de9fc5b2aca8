// ─── NotificationRow ─────────────────────────────────────────────────────────
// One row of the Notifications tab: who, what and where, the message, and whether it is unread.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { UserNotification } from '@domain/notifications/notification';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { useConversation } from '@/hooks/conversations/useConversation';
import { spacing } from '@/theme/tokens';
import { getParagraphStyle } from '@/utils/bidiText';
import { formatListTime } from '@/utils/formatDate';
import { formatNotification } from '@/utils/formatNotification';
import { CountBadge } from '../ui/CountBadge';
import { GlassCard } from '../ui/GlassCard';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { rowStyles } from '../ui/ListRow';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';
import { MemberAvatar } from '../workspaces/MemberAvatar';
import { NOTIFICATION_TYPE_ICONS } from './notificationIcons';

interface NotificationRowProps {
  notification: UserNotification;
  onOpen: (notification: UserNotification) => void;
}

export function NotificationRow({ notification, onOpen }: NotificationRowProps): ReactElement {
  const { t } = useTranslation();
  const { type, actorId, read, createdAt } = notification;
  const { membersById } = useMemberDirectory();
  const conversation = useConversation('messageCreatedAt' in notification ? notification.conversationId : null);
  const { actorName, summary, body } = formatNotification(notification, conversation, membersById);
  const icon = NOTIFICATION_TYPE_ICONS[type];
  return (
    <Touchable testID="notification-row" onPress={() => onOpen(notification)} style={rowStyles.target}>
      <GlassCard fill={read ? 'card' : 'field'} style={[rowStyles.card, styles.card]}>
        {actorId === null ? <IconTile icon={icon} /> : <MemberAvatar userId={actorId} />}
        <View style={rowStyles.texts}>
          <View style={styles.line}>
            <ThemedText variant="bodyStrong" numberOfLines={1} style={rowStyles.texts}>
              {actorName}
            </ThemedText>
            <ThemedText variant="caption" tone="secondaryText">
              {formatListTime(createdAt)}
            </ThemedText>
            {!read && <CountBadge count={null} label={t('notifications.unread')} />}
          </View>
          <View style={styles.line}>
            <Icon name={icon} size={14} tone="link" />
            <ThemedText variant="secondary" tone="secondaryText" numberOfLines={1} style={rowStyles.texts}>
              {summary}
            </ThemedText>
          </View>
          <ThemedText
            tone={read ? 'secondaryText' : 'text'}
            numberOfLines={2}
            style={[styles.preview, getParagraphStyle(body)]}
          >
            {body}
          </ThemedText>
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
