// ─── routeParams ─────────────────────────────────────────────────────────────
// Reads a parameter that several routes share.

import type { ConversationKey } from '@domain/conversations/conversation';

export function getRouteParam(
  route: { params?: Partial<ConversationKey> } | undefined,
  name: keyof ConversationKey,
): string | undefined {
  return route?.params?.[name];
}
