// ─── MainTabs ────────────────────────────────────────────────────────────────
// The four tabs. In the wide layout they fill the main pane, and the rail selects them.

import type { ReactElement } from 'react';
import { TaskListPrefetch } from '@/components/tasks/TaskListPrefetch';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useIsWideLayout } from '@/hooks/common/useLayout';
import { HomeScreen } from '@/screens/home/HomeScreen';
import type { TabName, TabParams } from '@/types/navigation';
import { createLazyView } from '@/utils/lazyComponents';
import { createTabNavigator } from './navigators';
import { TabButtons } from './TabButtons';
import { TabScene } from './TabScene';

const Tabs = createTabNavigator<TabParams>();
const WorkspaceSearchScreen = createLazyView((views) => views.WorkspaceSearchScreen);
const NotificationListScreen = createLazyView((views) => views.NotificationListScreen);
const TaskListScreen = createLazyView((views) => views.TaskListScreen);

export function MainTabs(): ReactElement {
  const isWide = useIsWideLayout();
  return (
    <ScreenFrame>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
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
