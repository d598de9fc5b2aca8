// ─── HomeScreen ──────────────────────────────────────────────────────────────
// The Home tab: the workspace switcher, the filters and the user's conversations.

import { Suspense, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { HomeConversationList } from '@/components/conversations/HomeConversationList';
import { HomeThreadList } from '@/components/threads/HomeThreadList';
import { PresenceAvatar } from '@/components/people/PresenceAvatar';
import { Button } from '@/components/ui/Button';
import { FilterPills } from '@/components/ui/FilterPills';
import { IconButton } from '@/components/ui/IconButton';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { Spinner } from '@/components/ui/StateViews';
import { TabScreen } from '@/components/ui/TabScreen';
import { Touchable } from '@/components/ui/Touchable';
import { WorkspaceLossBanner } from '@/components/workspaces/WorkspaceLossBanner';
import { useSession } from '@/context/ServicesContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { useUnsentEntries } from '@/hooks/outbox/useOutboxEntries';
import { useFollowedThreads } from '@/hooks/threads/useFollowedThreads';
import { useWorkspaceSwitcher } from '@/hooks/workspaces/useWorkspaceSwitcher';
import { radii, spacing } from '@/theme/tokens';
import { createLazyComponent } from '@/utils/lazyComponents';

const HOME_FILTERS = ['all', 'unread', 'threads', 'saved', 'unsent'] as const;

const SavedMessageList = createLazyComponent(
  async () => (await import('@/components/saved/SavedMessageList')).SavedMessageList,
);
const UnsentList = createLazyComponent(async () => (await import('@/components/outbox/UnsentList')).UnsentList);

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { userId } = useSession();
  const { id: workspaceId, name } = useWorkspace();
  const openSwitcher = useWorkspaceSwitcher();
  const [filter, setFilter] = useState<(typeof HOME_FILTERS)[number]>('all');
  const unreadThreadCount = useFollowedThreads().threads?.filter(({ hasUnread }) => hasUnread).length ?? 0;
  const unsentEntries = useUnsentEntries((entry) => entry.workspaceId === workspaceId);
  const failedCount = unsentEntries.filter(({ status }) => status !== 'pending').length;
  const actions = (
    <>
      <IconButton
        icon="compass-outline"
        label={t('conversations.browseChannels')}
        onPress={() => navigation.navigate('ChannelDirectory')}
      />
      <Touchable aria-label={t('settings.title')} onPress={() => navigation.navigate('Settings')} style={styles.avatar}>
        <PresenceAvatar userId={userId} size={38} />
      </Touchable>
    </>
  );
  return (
    <TabScreen
      title={name}
      titleMenu={{ label: t('workspaces.switchFrom', { name }), onPress: openSwitcher }}
      actions={actions}
    >
      <WorkspaceLossBanner style={styles.notice} />
      <FilterPills
        values={HOME_FILTERS.filter((value) => value !== 'unsent' || value === filter || unsentEntries.length > 0)}
        selectedValue={filter}
        getLabel={(value) =>
          value === 'threads' && unreadThreadCount > 0
            ? t('threads.unreadFilter', { count: unreadThreadCount })
            : t(`conversations.filters.${value}`)
        }
        onSelect={setFilter}
      />
      {failedCount > 0 && filter !== 'unsent' && (
        <NoticeBanner icon="alert-circle-outline" text={t('outbox.notSentCount', { count: failedCount })}>
          <Button isCompact variant="text" label={t('outbox.review')} onPress={() => setFilter('unsent')} />
        </NoticeBanner>
      )}
      {(filter === 'all' || filter === 'unread') && <HomeConversationList isUnreadOnly={filter === 'unread'} />}
      {filter === 'threads' && <HomeThreadList />}
      <Suspense fallback={<Spinner />}>
        {filter === 'saved' && <SavedMessageList />}
        {filter === 'unsent' && <UnsentList entries={unsentEntries} />}
      </Suspense>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  avatar: { padding: 3, borderRadius: radii.full },
  notice: { marginBottom: spacing.tiny },
});
