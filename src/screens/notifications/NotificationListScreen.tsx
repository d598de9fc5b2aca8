// ─── NotificationListScreen ──────────────────────────────────────────────────
// The Notifications tab: the user's notifications, newest first.

import { useState, type ReactElement } from 'react';
import { getNotificationTarget } from '@domain/notifications/notification';
import {
  getLeadingNotification,
  NOTIFICATION_FILTERS,
  type NotificationFilter,
  type NotificationGroup,
} from '@domain/notifications/notificationGroups';
import { isTypeOffered } from '@domain/notifications/preferences';
import { NotificationRow } from '@/components/notifications/NotificationRow';
import { PushStatusBanner } from '@/components/notifications/PushStatusBanner';
import { CardList } from '@/components/ui/CardList';
import { FilterPills } from '@/components/ui/FilterPills';
import { IconButton } from '@/components/ui/IconButton';
import { TabScreen } from '@/components/ui/TabScreen';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import {
  useMarkAllNotificationsRead,
  useMarkGroupRead,
  useNotificationFeed,
} from '@/hooks/notifications/useNotificationFeed';
import { useOpenNotificationTarget } from '@/hooks/notifications/useOpenNotificationTarget';
import { useUnreadNotifications } from '@/hooks/notifications/useUnreadNotifications';

function NotificationList({ filter }: { filter: NotificationFilter }): ReactElement {
  const { t } = useTranslation();
  const markGroupRead = useMarkGroupRead();
  const { groups, isPending, error, loadNextPage } = useNotificationFeed(filter);
  const openTarget = useOpenNotificationTarget();
  const openGroup = (group: NotificationGroup): void => {
    markGroupRead(group);
    openTarget(getNotificationTarget(getLeadingNotification(group)));
  };
  return (
    <CardList
      items={isPending && groups.length === 0 ? undefined : groups}
      error={error}
      emptyState={{
        icon: 'notifications-outline',
        title: t(`notifications.emptyTitles.${filter}`),
        description: t('notifications.emptyDescription'),
      }}
      getKey={({ id }) => id}
      renderCard={(group) => <NotificationRow group={group} onOpen={openGroup} />}
      isLoadingMore={isPending}
      onEndReached={loadNextPage}
    />
  );
}

export function NotificationListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { currentMember } = useMemberDirectory();
  const [filter, setFilter] = useState<NotificationFilter>('all');
  const hasUnread = useUnreadNotifications().length > 0;
  const markAllRead = useMarkAllNotificationsRead();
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
      <FilterPills
        values={NOTIFICATION_FILTERS.filter((value) => isTypeOffered(currentMember, value))}
        selectedValue={filter}
        getLabel={(value) => t(`notifications.filters.${value}`)}
        onSelect={setFilter}
      />
      <NotificationList key={filter} filter={filter} />
    </TabScreen>
  );
}
