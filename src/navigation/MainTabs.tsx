// ─── MainTabs ────────────────────────────────────────────────────────────────
// The four tabs. In the wide layout they fill the main pane, and the rail selects them.

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { TaskListPrefetch } from '@/components/tasks/TaskListPrefetch';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useIsWideLayout } from '@/hooks/common/useLayout';
import { HomeScreen } from '@/screens/home/HomeScreen';
import type { TabName, TabParams } from '@/types/navigation';
import { createLazyComponent } from '@/utils/lazyComponents';
import { TabButtons } from './TabButtons';
import { TabScene } from './TabScene';

const Tabs = createBottomTabNavigator<TabParams>();
const WorkspaceSearchScreen = createLazyComponent(
  async () => (await import('@/screens/search/searchScreens')).WorkspaceSearchScreen,
);
const NotificationListScreen = createLazyComponent(
  async () => (await import('@/screens/notifications/NotificationListScreen')).NotificationListScreen,
);
const TaskListScreen = createLazyComponent(
  async () => (await import('@/screens/tasks/taskScreens')).taskScreens.TaskListScreen,
);

export function MainTabs(): ReactElement {
  const isWide = useIsWideLayout();
  return (
    <ScreenFrame>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        // In a browser, a detached tab has `display: none`.
        detachInactiveScreens={Platform.OS !== 'web'}
        backBehavior="history"
        tabBar={({ state, navigation }) =>
          !isWide && (
            <TabButtons
              selectedTab={state.routeNames[state.index] as TabName}
              onSelectTab={(name) => navigation.navigate(name, undefined, { merge: true })}
            />
          )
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
