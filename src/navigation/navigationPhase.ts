// ─── navigationPhase ─────────────────────────────────────────────────────────
// Which routes exist, depending on whether the user is signed in and has a workspace.

import type { SessionState } from '@/services/auth/sessionController';
import type { RouteName } from '@/types/navigation';
import type { RouteAccess } from './routes/routeDefinition';
import { routeTable } from './routeTable';

export const NAVIGATION_PHASES = {
  signedOut: { rootRoute: 'Welcome', accessLevels: ['signedOut'] },
  noWorkspace: { rootRoute: 'WorkspaceSetup', accessLevels: ['account'] },
  workspace: { rootRoute: 'Tabs', accessLevels: ['account', 'member'] },
} satisfies Record<string, { rootRoute: RouteName; accessLevels: RouteAccess[] }>;

export type NavigationPhase = keyof typeof NAVIGATION_PHASES;

/** A new session counts as signed out until its workspaces are known, so the sign-in screen stays until then. */
export function getNavigationPhase({ workspaceIds }: SessionState): NavigationPhase {
  if (workspaceIds === null) return 'signedOut';
  return workspaceIds.length === 0 ? 'noWorkspace' : 'workspace';
}

export function isRouteAvailable(name: RouteName, phase: NavigationPhase): boolean {
  if (routeTable[name].access === 'public') return true;
  const accessLevels: RouteAccess[] = NAVIGATION_PHASES[phase].accessLevels;
  return accessLevels.includes(routeTable[name].access);
}
