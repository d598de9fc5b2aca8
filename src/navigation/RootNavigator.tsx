// ─── RootNavigator ───────────────────────────────────────────────────────────
// The root stack, with the routes of the current sign-in state.

import { DefaultTheme, NavigationContainer, useNavigationContainerRef, type Route } from '@react-navigation/native';
import { once, sortBy } from 'es-toolkit';
import { useEffect, useMemo, useState, type ComponentType, type ReactElement } from 'react';
import { useServices } from '@/context/ServicesContext';
import { useSessionState } from '@/hooks/auth/useSessionState';
import { pendingLinkStore, savePendingLink } from '@/services/auth/pendingLinkStore';
import type { RouteName, RouteParams } from '@/types/navigation';
import { createLazyView } from '@/utils/lazyComponents';
import { createLinking, resolvePath } from './linking';
import { getNavigationPhase, isRouteAvailable, NAVIGATION_PHASES } from './navigationPhase';
import { createStackNavigator } from './navigators';
import { RootLayout } from './RootLayout';
import { RouteGuard } from './RouteGuard';
import { getRouteParam } from './routeParams';
import type { RouteDefinition } from './routes/routeDefinition';
import { routeTable } from './routeTable';
import { preventReordering } from './stackRouter';

const Stack = createStackNavigator<RouteParams>();
const navigationTheme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: 'transparent' } };

const stackScreens = (Object.entries(routeTable) as [RouteName, RouteDefinition<RouteName>][]).map(
  ([name, definition]) => ({
    name,
    getComponent: ('getComponent' in definition
      ? definition.getComponent
      : once(() => createLazyView(definition.selectView))) as () => ComponentType,
  }),
);

/** Gives each conversation its own stack entry, and with it an entry in the browser's history. */
function getRouteId(route: Pick<Route<RouteName>, 'params'>): string | undefined {
  const conversationId = getRouteParam(route, 'conversationId');
  return conversationId && `${getRouteParam(route, 'workspaceId')}/${conversationId}`;
}

export function RootNavigator(): ReactElement {
  const { webUrl } = useServices();
  const phase = useSessionState(getNavigationPhase);
  const containerRef = useNavigationContainerRef<RouteParams>();
  const linking = useMemo(() => createLinking(webUrl, phase), [phase, webUrl]);
  const [isReady, setIsReady] = useState(false);

  // When the phase changes, the navigator falls back to its first screen.
  const availableScreens = sortBy(
    stackScreens.filter(({ name }) => isRouteAvailable(name, phase)),
    [({ name }) => name !== NAVIGATION_PHASES[phase].rootRoute],
  );

  useEffect(() => {
    const { path } = pendingLinkStore.getState();
    if (!isReady || phase === 'signedOut' || path === null) return;
    const state = resolvePath(path, phase);
    if (state) containerRef.resetRoot(state);
    void savePendingLink(null);
  }, [containerRef, isReady, phase]);

  return (
    <NavigationContainer
      ref={containerRef}
      linking={linking}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        UNSTABLE_router={preventReordering}
        // iOS 26 otherwise goes back on a drag anywhere, such as on a waveform. The screen's edge still does.
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
        layout={({ state, descriptors, children }) => (
          <RootLayout routes={state.routes} renderRoute={(routeKey) => descriptors[routeKey]?.render()}>
            {children}
          </RootLayout>
        )}
        screenLayout={({ route, children }) => <RouteGuard route={route}>{children}</RouteGuard>}
      >
        <Stack.Group navigationKey={phase}>
          {availableScreens.map(({ name, getComponent }) => (
            <Stack.Screen key={name} name={name} getComponent={getComponent} getId={getRouteId} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
