// ─── routeTable ──────────────────────────────────────────────────────────────
// Every stack screen with its URL and the sign-in state that it needs.
// All but the first screens are lazy views, which keeps the start script small.

import { MainTabs } from './MainTabs';
import { accountRoutes } from './routes/accountRoutes';
import { conversationRoutes } from './routes/conversationRoutes';
import type { RouteTable } from './routes/routeDefinition';
import { workspaceRoutes } from './routes/workspaceRoutes';

export const TAB_PATHS = { Home: '', Search: 'search', Tasks: 'tasks', Notifications: 'notifications' };

export const routeTable: RouteTable = {
  Tabs: { path: '', access: 'member', getComponent: () => MainTabs },
  ...conversationRoutes,
  ...workspaceRoutes,
  ...accountRoutes,
};
