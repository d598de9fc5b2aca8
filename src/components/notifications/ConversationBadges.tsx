// ─── ConversationBadges ──────────────────────────────────────────────────────
// The mention count and the muted icon of a Home row.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNotificationPreferences } from '@/hooks/notifications/useNotificationPreferences';
import { useUnreadNotifications } from '@/hooks/notifications/useUnreadNotifications';
import { CountBadge } from '../ui/CountBadge';
import { Icon } from '../ui/Icon';

export function ConversationBadges({ conversationId }: { conversationId: string }): ReactElement {
  const { t } = useTranslation();
  const isMuted = useNotificationPreferences().data?.conversationLevels[conversationId] === 'muted';
  const count = useUnreadNotifications().filter(
    (notification) => notification.type === 'mention' && notification.conversationId === conversationId,
  ).length;
  return (
    <>
      {isMuted && (
        <View role="img" aria-label={t('notifications.levels.muted')}>
          <Icon name="notifications-off-outline" size={16} tone="secondaryText" />
        </View>
      )}
      {count > 0 && (
        <CountBadge color="danger" prefix="@" count={count} label={t('notifications.mentionCount', { count })} />
      )}
    </>
  );
}
