// ─── navigators.web ──────────────────────────────────────────────────────────
// The stack and the tabs as plain containers. RouteGuard and TabScene position and cover the screens, and the app draws
// its own headers and tab bar, so the views of React Navigation's navigators would only delay the start.

import {
  createNavigatorFactory,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
  type DefaultNavigatorOptions,
  type NavigationHelpers,
  type ParamListBase,
  type StackNavigationState,
  type TabNavigationState,
  type TabRouterOptions,
} from '@react-navigation/native';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

type TabState = TabNavigationState<ParamListBase>;
type NavigatorProps<State extends TabState | StackNavigationState<ParamListBase>> = DefaultNavigatorOptions<
  ParamListBase,
  undefined,
  State,
  object,
  Record<never, never>,
  unknown
>;

interface TabNavigatorProps extends NavigatorProps<TabState>, TabRouterOptions {
  tabBar: (props: { state: TabState; navigation: NavigationHelpers<ParamListBase> }) => ReactNode;
}

function StackNavigator(props: NavigatorProps<StackNavigationState<ParamListBase>>): ReactElement {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, props);
  return render(
    <View style={styles.screens}>
      {state.routes.map(({ key }) => (
        <Fragment key={key}>{descriptors[key]?.render()}</Fragment>
      ))}
    </View>,
  );
}

/** Mounts a tab when it is first selected. */
function TabNavigator({ tabBar, ...props }: TabNavigatorProps): ReactElement {
  const { state, descriptors, navigation, render } = useNavigationBuilder(TabRouter, props);
  const selectedKey = state.routes[state.index]?.key;
  const [mountedKeys, setMountedKeys] = useState([selectedKey]);
  if (!mountedKeys.includes(selectedKey)) setMountedKeys([...mountedKeys, selectedKey]);
  return render(
    <>
      <View style={styles.screens}>
        {state.routes.map(({ key }) => (
          <Fragment key={key}>{mountedKeys.includes(key) && descriptors[key]?.render()}</Fragment>
        ))}
      </View>
      {tabBar({ state, navigation })}
    </>,
  );
}

export const createStackNavigator = createNavigatorFactory(StackNavigator);
export const createTabNavigator = createNavigatorFactory(TabNavigator);

const styles = StyleSheet.create({
  screens: { flex: 1, overflow: 'hidden' },
});
