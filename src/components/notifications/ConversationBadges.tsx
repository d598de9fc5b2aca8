// ─── ConversationBadges ──────────────────────────────────────────────────────
// The counts of unread mentions and replies, and the muted icon of a Home row.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/context/TranslationContext';
import { useNotificationPreferences } from '@/hooks/notifications/useNotificationPreferences';
import { useUnreadNotifications } from '@/hooks/notifications/useUnreadNotifications';
import { CountBadge, formatBadgeCount } from '../ui/CountBadge';
import { Icon } from '../ui/Icon';
import { ThemedText, type Tone } from '../ui/ThemedText';

interface ConversationBadgesProps {
  conversationId: string;
  /** Replaces the colours of the icons. */
  tone?: Tone;
}

export function ConversationBadges({ conversationId, tone }: ConversationBadgesProps): ReactElement {
  const { t } = useTranslation();
  const isMuted = useNotificationPreferences().data?.conversationLevels[conversationId] === 'muted';
  const notifications = useUnreadNotifications();
  const countNotifications = (type: 'mention' | 'reply'): number =>
    notifications.filter((notification) => notification.type === type && notification.conversationId === conversationId)
      .length;
  const count = countNotifications('mention');
  const replyCount = countNotifications('reply');
  return (
    <>
      {isMuted && (
        <View role="img" aria-label={t('notifications.levels.muted')}>
          <Icon name="notifications-off-outline" size={16} tone={tone ?? 'secondaryText'} />
        </View>
      )}
      {replyCount > 0 && (
        <View role="img" aria-label={t('notifications.replyCount', { count: replyCount })} style={styles.replies}>
          <Icon name="chatbubbles" size={16} tone={tone ?? 'link'} />
          <ThemedText variant="captionStrong" tone={tone ?? 'link'}>
            {formatBadgeCount(replyCount)}
          </ThemedText>
        </View>
      )}
      {count > 0 && (
        <CountBadge color="danger" prefix="@" count={count} label={t('notifications.mentionCount', { count })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  replies: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
