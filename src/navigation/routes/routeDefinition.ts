// ─── routeDefinition ─────────────────────────────────────────────────────────
// The declaration of one stack screen.

import type { ComponentType } from 'react';
import type { Permission } from '@domain/access/permissions';
import type { RouteName, ScreenProps } from '@/types/navigation';
import type { LazyViews } from '@/utils/lazyComponents';

/** `account` needs a signed-in user, and `member` a workspace as well. */
export type RouteAccess = 'public' | 'signedOut' | 'account' | 'member';

export type RouteDefinition<Name extends RouteName> = {
  path: string;
  access: RouteAccess;
  /** Required in the active workspace. */
  permission?: Permission;
  /** In the wide layout, opens beside the conversation instead of covering it. */
  isSidePane?: boolean;
  /** In the wide layout, fills the main pane instead of its centred column. */
  isFullWidth?: boolean;
} & (
  | { getComponent: () => ComponentType<ScreenProps<Name>> }
  | { selectView: (views: LazyViews) => ComponentType<ScreenProps<Name>> }
);

export type RouteTable = { [Name in RouteName]: RouteDefinition<Name> };

export const CONVERSATION_PATH = 'w/:workspaceId/c/:conversationId';
