// ─── HomeScreen ──────────────────────────────────────────────────────────────
// The Home tab. On a phone it has the jump field, the filters and the conversations. In the wide layout the sidebar has
// those, and this screen shows only the selected view.

import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { sumBy, union } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { HomeConversationList } from '@/components/home/HomeConversationList';
import { HomeViewContent, useHomeViews, type HomeView } from '@/components/home/homeViews';
import { JumpField } from '@/components/home/JumpField';
import { MarkAllReadButton } from '@/components/home/MarkAllReadButton';
import { SettingsButton } from '@/components/settings/SettingsButton';
import { Button } from '@/components/ui/Button';
import { CountBadge } from '@/components/ui/CountBadge';
import { FilterPills } from '@/components/ui/FilterPills';
import { IconButton } from '@/components/ui/IconButton';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { EmptyState } from '@/components/ui/StateViews';
import { TabScreen } from '@/components/ui/TabScreen';
import { WorkspaceLossBanner } from '@/components/workspaces/WorkspaceLossBanner';
import { useTranslation } from '@/context/TranslationContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useIsWideLayout } from '@/hooks/common/useLayout';
import { useHomeOptionsMenu } from '@/hooks/home/useHomeMenus';
import { useWorkspaceSwitcher } from '@/hooks/workspaces/useWorkspaceSwitcher';
import { spacing } from '@/theme/tokens';
import type { TabParams } from '@/types/navigation';
import { joinTexts } from '@/utils/bidiText';

interface NarrowHomeProps {
  views: HomeView[];
  /** `all`, `unread` or the name of a view. */
  filter: string;
  onSelectFilter: (filter: string) => void;
}

function NarrowHome({ views, filter, onSelectFilter }: NarrowHomeProps): ReactElement {
  const { t } = useTranslation();
  const { name } = useWorkspace();
  const { choices, openMenu } = useWorkspaceSwitcher();
  const openOptions = useHomeOptionsMenu();
  const findView = (viewName: string): HomeView | undefined => views.find((view) => view.name === viewName);
  const selectedView = findView(filter);
  const failedCount = findView('unsent')?.count ?? 0;
  const mentionCount = sumBy(choices, (choice) => choice.mentionCount);
  const mentionLabel = mentionCount > 0 && t('workspaces.otherMentionCount', { count: mentionCount });

  const formatFilter = (value: string): string => {
    const view = findView(value);
    if (!view) return t(value === 'unread' ? 'home.filters.unread' : 'home.filters.all');
    return view.count > 0 ? t('home.viewCount', { name: view.label, count: view.count }) : view.label;
  };
  return (
    <TabScreen
      title={name}
      titleMenu={{
        label: joinTexts([t('workspaces.switchFrom', { name }), mentionLabel]),
        badge: mentionLabel && <CountBadge color="danger" count={mentionCount} label={mentionLabel} />,
        onPress: openMenu,
      }}
      actions={
        <>
          <IconButton icon="ellipsis-horizontal" label={t('home.options')} onPress={openOptions} />
          <SettingsButton />
        </>
      }
    >
      <WorkspaceLossBanner style={styles.notice} />
      <JumpField>
        <FilterPills
          values={union(
            ['all', 'catchUp', 'unread'],
            views.map((view) => view.name),
          )}
          selectedValue={selectedView || filter === 'unread' ? filter : 'all'}
          getLabel={formatFilter}
          onSelect={onSelectFilter}
        />
        {failedCount > 0 && filter !== 'unsent' && (
          <NoticeBanner icon="alert-circle-outline" text={t('outbox.notSentCount', { count: failedCount })}>
            <Button isCompact variant="text" label={t('outbox.review')} onPress={() => onSelectFilter('unsent')} />
          </NoticeBanner>
        )}
        {selectedView ? (
          <HomeViewContent name={selectedView.name} />
        ) : (
          <HomeConversationList variant="card" isUnreadOnly={filter === 'unread'} />
        )}
      </JumpField>
    </TabScreen>
  );
}

export function HomeScreen({ navigation, route }: BottomTabScreenProps<TabParams, 'Home'>): ReactElement {
  const { t } = useTranslation();
  const filter = route.params?.view ?? 'all';
  const views = useHomeViews(filter);
  const selectedView = views.find(({ name }) => name === filter);
  if (!useIsWideLayout()) {
    const selectFilter = (view: string): void => navigation.setParams({ view: view === 'all' ? undefined : view });
    return <NarrowHome views={views} filter={filter} onSelectFilter={selectFilter} />;
  }
  return (
    <TabScreen
      title={selectedView?.label ?? t('common.tabs.Home')}
      actions={filter === 'catchUp' && <MarkAllReadButton variant="secondary" />}
    >
      {selectedView ? (
        <HomeViewContent name={selectedView.name} />
      ) : (
        <EmptyState
          icon="chatbubbles-outline"
          title={t('conversations.noSelectionTitle')}
          description={t('conversations.noSelectionDescription')}
        />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.tiny },
});
