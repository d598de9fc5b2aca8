// ─── PaneLayout ──────────────────────────────────────────────────────────────
// Shows the root stack side by side on a wide screen: the tabs, the main screen, and a side pane.

import { getFocusedRouteNameFromRoute, type Route } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { GradientBackground } from '@/components/ui/GradientBackground';
import { EmptyState } from '@/components/ui/StateViews';
import { usePalette } from '@/context/PaletteContext';
import { PaneContext, type PaneKind } from '@/context/PaneContext';
import { AdjacentConversationContext } from '@/hooks/conversations/useAdjacentConversationId';
import type { RouteName, TabParams } from '@/types/navigation';
import { CoverableView } from './CoverableView';
import { getRouteParam } from './routeParams';
import { routeTable } from './routeTable';

const PANE_WIDTH = 378;
/** Below this width a side pane takes the list's space. */
const THREE_PANE_MIN_WIDTH = 1140;

const NO_SELECTION_STATES = {
  Home: { icon: 'chatbubbles-outline', area: 'conversations' },
  Search: { icon: 'chatbubbles-outline', area: 'search' },
  Tasks: { icon: 'create-outline', area: 'tasks' },
  Notifications: { icon: 'chatbubbles-outline', area: 'notifications' },
} as const;

export interface PaneLayoutProps {
  routes: Route<RouteName>[];
  renderRoute: (routeKey: string) => ReactElement | undefined;
}

function NoSelectionState({ tabName }: { tabName: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const { icon, area } = NO_SELECTION_STATES[(tabName ?? 'Home') as keyof TabParams];
  return (
    <EmptyState icon={icon} title={t(`${area}.noSelectionTitle`)} description={t(`${area}.noSelectionDescription`)} />
  );
}

export function PaneLayout({ routes, renderRoute }: PaneLayoutProps): ReactElement {
  const borderStyle = { borderColor: usePalette().divider };
  const { width } = useWindowDimensions();
  const mainIndex = routes.findLastIndex(({ name }) => !routeTable[name].isSidePane);
  const hasSidePane = mainIndex < routes.length - 1;
  // Earlier conversations stay in the history, but are unmounted so that they hold no listeners.
  const firstMountedIndex = routes.findLastIndex(({ name }) => name === 'Conversation');

  const getPaneKind = (index: number): Exclude<PaneKind, 'stack'> => {
    if (index === 0) return hasSidePane && mainIndex > 0 && width < THREE_PANE_MIN_WIDTH ? 'hidden' : 'list';
    if (index === mainIndex) return 'main';
    return index === routes.length - 1 ? 'side' : 'hidden';
  };
  const getPaneStyle = (index: number, name: RouteName): StyleProp<ViewStyle> => {
    const kind = getPaneKind(index);
    // A covered pane keeps its width, so that its rows keep their heights.
    if (kind === 'hidden')
      return [styles.hidden, index === 0 || routeTable[name].isSidePane ? styles.side : { width: width - PANE_WIDTH }];
    // Without a main screen, a side pane takes its space.
    return styles[kind === 'side' && mainIndex === 0 ? 'main' : kind];
  };
  const [listPane, ...otherPanes] = routes.map(
    ({ key, name }, index) =>
      (index === 0 || index >= firstMountedIndex) && (
        <CoverableView
          key={key}
          isCovered={getPaneKind(index) === 'hidden'}
          style={[getPaneStyle(index, name), borderStyle]}
        >
          <PaneContext value={getPaneKind(index)}>{renderRoute(key)}</PaneContext>
        </CoverableView>
      ),
  );

  return (
    <GradientBackground style={styles.panes}>
      <AdjacentConversationContext value={getRouteParam(routes[mainIndex], 'conversationId') ?? null}>
        {listPane}
      </AdjacentConversationContext>
      {routes.length === 1 && (
        <View style={styles.main}>
          <NoSelectionState tabName={routes[0] && getFocusedRouteNameFromRoute(routes[0])} />
        </View>
      )}
      {otherPanes}
    </GradientBackground>
  );
}

const styles = StyleSheet.create({
  panes: { flexDirection: 'row' },
  list: { width: PANE_WIDTH, borderEndWidth: 1 },
  main: { flex: 1, minWidth: 0 },
  side: { width: PANE_WIDTH, borderStartWidth: 1 },
  hidden: { position: 'absolute', top: 0, bottom: 0 },
});
