// ─── routeDefinition ─────────────────────────────────────────────────────────
// The declaration of one stack screen.

import type { ComponentType } from 'react';
import type { RouteName, ScreenProps } from '@/types/navigation';

/** `account` needs a signed-in user, `member` a workspace as well, and `admin` that role in it. */
export type RouteAccess = 'signedOut' | 'account' | 'member' | 'admin';

export type RouteDefinition<Name extends RouteName> = {
  path: string;
  access: RouteAccess;
  /** In the wide layout, opens beside the conversation instead of covering it. */
  isSidePane?: boolean;
} & (
  { component: ComponentType<ScreenProps<Name>> } | { loadComponent: () => Promise<ComponentType<ScreenProps<Name>>> }
);

export type RouteTable = { [Name in RouteName]: RouteDefinition<Name> };

export const CONVERSATION_PATH = 'w/:workspaceId/c/:conversationId';
