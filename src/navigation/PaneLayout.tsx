// ─── PaneLayout ──────────────────────────────────────────────────────────────
// Shows the root stack in a browser and on a tablet: one screen at a time, or, when wide, a main and a side pane beside
// the rail and the sidebar. A screen keeps its position in the tree, so that resizing or rotating does not remount it.

import type { Route } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { GradientBackground } from '@/components/ui/GradientBackground';
import { usePalette } from '@/context/PaletteContext';
import { PaneContext, type PaneKind } from '@/context/PaneContext';
import { useIsWideLayout } from '@/hooks/common/useLayout';
import { spacing } from '@/theme/tokens';
import type { RouteName } from '@/types/navigation';
import { CoverableView } from './CoverableView';
import { routeTable } from './routeTable';
import { WideNavigation } from './WideNavigation';

const SIDE_PANE_WIDTH = 378;
const MAX_COLUMN_WIDTH = 800 + 2 * spacing.screenEdge;
/** Below this width a side pane takes the sidebar's space. */
const THREE_PANE_MIN_WIDTH = 1140;

export interface PaneLayoutProps {
  routes: Route<RouteName>[];
  renderRoute: (routeKey: string) => ReactElement | undefined;
}

export function PaneLayout({ routes, renderRoute }: PaneLayoutProps): ReactElement {
  const borderStyle = { borderColor: usePalette().divider };
  const { width } = useWindowDimensions();
  const isWide = useIsWideLayout();
  const panesRef = useRef<View>(null);
  const topIndex = routes.length - 1;
  const mainIndex = isWide ? routes.findLastIndex(({ name }) => !routeTable[name].isSidePane) : topIndex;
  const hasSidePane = mainIndex < topIndex;
  // The sidebar adds a conversation at each click. Earlier ones stay in the history, but hold no listeners. With one
  // pane, Back also restores the previous conversation's scroll position.
  const conversationIndexes = routes.flatMap(({ name }, index) => (name === 'Conversation' ? index : []));
  const firstMountedIndex = conversationIndexes.at(isWide ? -1 : -2) ?? 0;

  const getPaneKind = (index: number): PaneKind => {
    if (!isWide) return 'stack';
    if (index === mainIndex) return 'main';
    return index === topIndex ? 'side' : 'hidden';
  };
  // A covered pane keeps its width, so that its rows keep their heights.
  const getPaneStyle = (index: number, name: RouteName): StyleProp<ViewStyle> => {
    if (isWide && routeTable[name].isSidePane) return [styles.side, borderStyle];
    return [StyleSheet.absoluteFill, hasSidePane && index === mainIndex && styles.narrowed];
  };

  return (
    <GradientBackground style={styles.layout}>
      {isWide && (
        <WideNavigation
          routes={routes}
          mainRoute={routes[mainIndex]}
          isSidebarCovered={hasSidePane && width < THREE_PANE_MIN_WIDTH}
          onSkip={() => panesRef.current?.focus()}
        />
      )}
      <View ref={panesRef} role="main" tabIndex={isWide ? -1 : undefined} style={styles.panes}>
        {routes.map(
          ({ key, name }, index) =>
            (index === 0 || index >= firstMountedIndex) && (
              <CoverableView
                key={key}
                isCovered={index !== mainIndex && index !== topIndex}
                style={getPaneStyle(index, name)}
              >
                <View style={[styles.content, isWide && !routeTable[name].isFullWidth && styles.column]}>
                  <PaneContext value={getPaneKind(index)}>{renderRoute(key)}</PaneContext>
                </View>
              </CoverableView>
            ),
        )}
      </View>
    </GradientBackground>
  );
}

const styles = StyleSheet.create({
  layout: { flexDirection: 'row' },
  panes: { flex: 1, minWidth: 0, outlineStyle: 'solid', outlineWidth: 0 },
  narrowed: { right: SIDE_PANE_WIDTH },
  side: { position: 'absolute', top: 0, bottom: 0, right: 0, width: SIDE_PANE_WIDTH, borderStartWidth: 1 },
  content: { flex: 1, width: '100%', alignSelf: 'center' },
  column: { maxWidth: MAX_COLUMN_WIDTH },
});
