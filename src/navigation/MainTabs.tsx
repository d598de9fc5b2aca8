// ─── MainTabs ────────────────────────────────────────────────────────────────
// The four tabs. In the wide layout they fill the main pane, and the rail selects them.

import { useNavigationState, type NavigationHelpers, type ParamListBase } from '@react-navigation/native';
import { memo, Suspense, type ReactElement, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { PendingState } from '@/components/ui/StateViews';
import { useIsWideLayout } from '@/hooks/common/useLayout';
import { useTaskListPrefetch } from '@/hooks/workspaces/useWorkspaceData';
import { HomeScreen } from '@/screens/home/HomeScreen';
import type { TabName, TabParams } from '@/types/navigation';
import { createLazyView } from '@/utils/lazyComponents';
import { CoverableView } from './CoverableView';
import { createTabNavigator } from './navigators';
import { TabButtons } from './TabButtons';

const Tabs = createTabNavigator<TabParams>();
const WorkspaceSearchScreen = createLazyView((views) => views.WorkspaceSearchScreen);
const NotificationListScreen = createLazyView((views) => views.NotificationListScreen);
const TaskListScreen = createLazyView((views) => views.TaskListScreen);

/** A component of its own, so that a change of the conversation list does not render the tabs. */
function TaskListPrefetch(): null {
  useTaskListPrefetch();
  return null;
}

/** Shows a tab only while it is selected: the tabs are transparent, so they would show through each other. */
function TabScene({ routeKey, children }: PropsWithChildren<{ routeKey: string }>): ReactElement {
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.key === routeKey);
  return (
    <CoverableView isCovered={!isSelected} style={StyleSheet.absoluteFill}>
      <Suspense fallback={<PendingState />}>{children}</Suspense>
    </CoverableView>
  );
}

interface TabBarProps {
  selectedTab: TabName;
  navigation: Pick<NavigationHelpers<ParamListBase>, 'navigate'>;
}

const TabBar = memo(function TabBar({ selectedTab, navigation }: TabBarProps): ReactElement {
  return (
    <TabButtons
      selectedTab={selectedTab}
      onSelectTab={(name) => navigation.navigate(name, undefined, { merge: true })}
    />
  );
});

export function MainTabs(): ReactElement {
  const isWide = useIsWideLayout();
  return (
    <ScreenFrame>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        backBehavior="history"
        tabBar={({ state, navigation }) =>
          !isWide && <TabBar selectedTab={state.routeNames[state.index] as TabName} navigation={navigation} />
        }
        screenLayout={({ route, children }) => <TabScene routeKey={route.key}>{children}</TabScene>}
      >
        <Tabs.Screen name="Home" component={HomeScreen} />
        <Tabs.Screen name="Search" component={WorkspaceSearchScreen} />
        <Tabs.Screen name="Tasks" component={TaskListScreen} />
        <Tabs.Screen name="Notifications" component={NotificationListScreen} />
      </Tabs.Navigator>
      <TaskListPrefetch />
    </ScreenFrame>
  );
}
