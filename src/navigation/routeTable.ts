// ─── routeTable ──────────────────────────────────────────────────────────────
// Every stack screen with its URL and the sign-in state that it needs.
// Screens beyond the first ones load lazily, which keeps the initial script small.

import { MainTabs } from './MainTabs';
import { accountRoutes } from './routes/accountRoutes';
import { conversationRoutes } from './routes/conversationRoutes';
import type { RouteTable } from './routes/routeDefinition';
import { workspaceRoutes } from './routes/workspaceRoutes';

export const routeTable: RouteTable = {
  Tabs: { path: '', access: 'member', component: MainTabs },
  ...accountRoutes,
  ...workspaceRoutes,
  ...conversationRoutes,
};
