// ─── WideNavigation ──────────────────────────────────────────────────────────
// The rail and the sidebar of the wide layout. They are rendered outside the screens, and select what the main pane
// shows.

import {
  NavigationContainerRefContext,
  StackActions,
  type NavigationState,
  type Route,
} from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HomeSidebar } from '@/components/home/HomeSidebar';
import { PaneContext } from '@/context/PaneContext';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { AdjacentConversationContext } from '@/hooks/conversations/useAdjacentConversationId';
import { useOpenConversation } from '@/hooks/conversations/useOpenConversation';
import { useLastConversation } from '@/hooks/home/useLastConversation';
import { spacing } from '@/theme/tokens';
import type { RouteName, RouteParams, TabName, TabParams } from '@/types/navigation';
import { CoverableView } from './CoverableView';
import { NavigationRail } from './NavigationRail';
import { getRouteParam } from './routeParams';

const SIDEBAR_WIDTH = 264;

interface WideNavigationProps {
  routes: Route<RouteName>[];
  mainRoute: Route<RouteName> | undefined;
  isSidebarCovered: boolean;
  /** Moves the keyboard focus to the panes. */
  onSkip: () => void;
}

/** Until the tabs have a state, their route's parameters name the selected one. */
function getSelectedTab(tabsRoute: Route<RouteName> & { state?: Partial<NavigationState> }): {
  name: TabName;
  view: string | undefined;
} {
  const { state } = tabsRoute;
  const request = tabsRoute.params as RouteParams['Tabs'];
  const tab = state?.routes?.at(state.index ?? -1) ?? { name: request?.screen ?? 'Home', params: request?.params };
  return { name: tab.name as TabName, view: (tab.params as TabParams['Home'])?.view };
}

export function WideNavigation({ routes, mainRoute, isSidebarCovered, onSkip }: WideNavigationProps): ReactElement {
  const navigation = useRootNavigation();
  const container = use(NavigationContainerRefContext);
  const { top, bottom, left } = useSafeAreaInsets();
  const openId = getRouteParam(mainRoute, 'conversationId') ?? null;
  const findLastConversation = useLastConversation(openId);
  const openConversation = useOpenConversation();
  const tab = mainRoute?.name === 'Tabs' ? getSelectedTab(mainRoute) : null;

  const showTab = (screen: TabName, params?: TabParams['Home']): void =>
    navigation.dispatch(StackActions.popTo('Tabs', { screen, params }));
  const reopenConversation = async (): Promise<void> => {
    const routeKey = container?.getRootState()?.routes.at(-1)?.key;
    const conversation = await findLastConversation();
    // A link or the user can navigate while the storage is read.
    if (container?.getRootState()?.routes.at(-1)?.key !== routeKey) return;
    if (conversation) await openConversation(conversation);
    else showTab('Home', {});
  };
  const isMainPaneEmpty = routes.length === 1 && tab?.name === 'Home' && !tab.view;
  // Only until a conversation has been open: after that, the browser's Back must be able to leave it.
  const hasShownConversationRef = useRef(false);
  const fillMainPane = useEffectEvent(() => void reopenConversation());
  useEffect(() => {
    if (openId !== null) hasShownConversationRef.current = true;
    if (isMainPaneEmpty && !hasShownConversationRef.current) fillMainPane();
  }, [isMainPaneEmpty, openId]);

  return (
    <View style={[styles.navigation, { paddingTop: top, paddingBottom: bottom, paddingLeft: left }]}>
      <PaneContext value="list">
        <NavigationRail
          selectedTab={tab?.name ?? (openId === null ? null : 'Home')}
          onSelectTab={(name) => (name === 'Home' ? void reopenConversation() : showTab(name))}
        />
      </PaneContext>
      <CoverableView isCovered={isSidebarCovered} style={[styles.sidebar, isSidebarCovered && styles.covered]}>
        <PaneContext value={isSidebarCovered ? 'hidden' : 'list'}>
          <AdjacentConversationContext value={openId}>
            <HomeSidebar selectedView={tab?.view} onSelectView={(view) => showTab('Home', { view })} onSkip={onSkip} />
          </AdjacentConversationContext>
        </PaneContext>
      </CoverableView>
    </View>
  );
}

const styles = StyleSheet.create({
  navigation: { flexDirection: 'row' },
  sidebar: { width: SIDEBAR_WIDTH, paddingVertical: spacing.medium },
  covered: { marginEnd: -SIDEBAR_WIDTH },
});
