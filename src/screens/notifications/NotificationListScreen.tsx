// ─── NotificationListScreen ──────────────────────────────────────────────────
// The Notifications tab: what needs the user's attention, newest first.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getNotificationTarget, type UserNotification } from '@domain/notifications/notification';
import { NotificationRow } from '@/components/notifications/NotificationRow';
import { PushStatusBanner } from '@/components/notifications/PushStatusBanner';
import { CardList } from '@/components/ui/CardList';
import { IconButton } from '@/components/ui/IconButton';
import { TabScreen } from '@/components/ui/TabScreen';
import { showErrorToast } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { useAction } from '@/hooks/common/useAction';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { useNotificationFeed } from '@/hooks/notifications/useNotificationFeed';
import { useOpenNotificationTarget } from '@/hooks/notifications/useOpenNotificationTarget';
import { useUnreadNotifications } from '@/hooks/notifications/useUnreadNotifications';
import { markAllNotificationsRead, markNotificationRead } from '@/services/notifications/notificationStore';

function NotificationList(): ReactElement {
  const { t } = useTranslation();
  const { firebase } = useSession();
  const { notifications, isPending, error, loadNextPage } = useNotificationFeed();
  const openTarget = useOpenNotificationTarget();
  const openNotification = (notification: UserNotification): void => {
    if (!notification.read) markNotificationRead(firebase, notification).catch(showErrorToast);
    openTarget(getNotificationTarget(notification));
  };
  return (
    <CardList
      items={isPending && notifications.length === 0 ? undefined : notifications}
      error={error}
      emptyState={{
        icon: 'notifications-outline',
        title: t('notifications.emptyTitle'),
        description: t('notifications.emptyDescription'),
      }}
      getKey={({ id }) => id}
      renderCard={(notification) => <NotificationRow notification={notification} onOpen={openNotification} />}
      isLoadingMore={isPending}
      onEndReached={loadNextPage}
    />
  );
}

export function NotificationListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { firebase } = useSession();
  const { currentMember } = useMemberDirectory();
  const hasUnread = useUnreadNotifications().length > 0;
  const markAllRead = useAction(() => markAllNotificationsRead(firebase, currentMember));
  const actions = (
    <>
      <IconButton
        icon="checkmark-done"
        label={t('notifications.markAllRead')}
        disabled={!hasUnread || markAllRead.isPending}
        onPress={() => markAllRead.mutate()}
      />
      <IconButton
        icon="options-outline"
        label={t('notifications.preferences')}
        onPress={() => navigation.navigate('NotificationPreferences')}
      />
    </>
  );
  return (
    <TabScreen title={t('notifications.title')} actions={actions}>
      <PushStatusBanner isPromptOnly />
      <NotificationList />
    </TabScreen>
  );
}
