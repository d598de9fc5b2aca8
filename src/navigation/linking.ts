// ─── linking ─────────────────────────────────────────────────────────────────
// Maps URLs to navigation states. A link that needs a sign-in is kept until there is one.

import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { mapValues, pick } from 'es-toolkit';
import { createURL } from 'expo-linking';
import { APP_URL_SCHEME } from '@domain/messages/linkUrls';
import { savePendingLink } from '@/services/auth/pendingLinkStore';
import type { RouteName, RouteParams } from '@/types/navigation';
import { isRouteAvailable, NAVIGATION_PHASES, type NavigationPhase } from './navigationPhase';
import { getRouteParam } from './routeParams';
import { routeTable, TAB_PATHS } from './routeTable';

type ParsedState = ReturnType<typeof getStateFromPath>;

const screens = {
  ...mapValues(routeTable, ({ path }) => path),
  Tabs: { screens: TAB_PATHS },
};

/** React Navigation caches the compiled patterns by this object's identity. */
const pathOptions = { screens };
/** Most starts are at the root path, for which compiling every other pattern would only delay Home. */
const rootPathOptions = { screens: pick(screens, ['Tabs']) };

/** Returns the stack that ends in the linked screen, so that Back works after a reload. */
export function resolvePath(path: string, phase: NavigationPhase): ParsedState {
  const route = getStateFromPath<RouteParams>(path, path === '/' ? rootPathOptions : pathOptions)?.routes[0];
  if (!route) return undefined;
  const name = route.name as RouteName;
  if (!isRouteAvailable(name, phase)) {
    if (phase === 'signedOut' && path.length > 1) void savePendingLink(path);
    return undefined;
  }

  const { rootRoute } = NAVIGATION_PHASES[phase];
  const conversationKey = {
    workspaceId: getRouteParam(route, 'workspaceId'),
    conversationId: getRouteParam(route, 'conversationId'),
  };
  const rootRoutes = name === rootRoute ? [] : [{ name: rootRoute }];
  const conversationRoutes =
    routeTable[name].isSidePane && conversationKey.conversationId
      ? [{ name: 'Conversation', params: conversationKey }]
      : [];
  const routes = [...rootRoutes, ...conversationRoutes, route];
  return { index: routes.length - 1, routes };
}

export function createLinking(webUrl: string, phase: NavigationPhase): LinkingOptions<RouteParams> {
  return {
    prefixes: [createURL('/'), `${APP_URL_SCHEME}://`, webUrl],
    config: { initialRouteName: NAVIGATION_PHASES[phase].rootRoute, screens },
    getStateFromPath: (path) => resolvePath(path, phase),
  };
}
