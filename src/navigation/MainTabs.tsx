// ─── MainTabs ────────────────────────────────────────────────────────────────
// The four tabs. In the wide layout they fill the main pane, and the rail selects them.

import { useNavigationState } from '@react-navigation/native';
import { Suspense, type ReactElement, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { PendingState } from '@/components/ui/StateViews';
import { useConversationList, useMemberDirectory } from '@/context/WorkspaceContext';
import { useIsWideLayout } from '@/hooks/common/useLayout';
import { useLiveQuery } from '@/hooks/common/useLiveQuery';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { createTaskListSource, INITIAL_TASK_LIMIT } from '@/services/tasks/taskStore';
import type { TabName, TabParams } from '@/types/navigation';
import { createLazyView } from '@/utils/lazyComponents';
import { CoverableView } from './CoverableView';
import { createTabNavigator } from './navigators';
import { TabButtons } from './TabButtons';

const Tabs = createTabNavigator<TabParams>();
const WorkspaceSearchScreen = createLazyView((views) => views.WorkspaceSearchScreen);
const NotificationListScreen = createLazyView((views) => views.NotificationListScreen);
const TaskListScreen = createLazyView((views) => views.TaskListScreen);

/** Keeps the first rows of "Mine" loaded, so that the Tasks tab opens without a request, and offline too. */
function TaskListPrefetch(): null {
  const { currentMember } = useMemberDirectory();
  // The listener starts after those of Home have delivered their first results, so that it cannot delay them.
  const { isSynchronized } = useConversationList();
  useLiveQuery(isSynchronized ? createTaskListSource(currentMember, 'mine', INITIAL_TASK_LIMIT) : null);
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
