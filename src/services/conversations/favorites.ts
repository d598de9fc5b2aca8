// ─── favorites ───────────────────────────────────────────────────────────────
// The user's favourite conversations.

import type { ConversationKey } from '@domain/conversations/conversation';
import { getFavoritesPath, type FavoriteConversation } from '@domain/conversations/favoriteConversation';
import { getCollection, subscribeToQuery } from '../common/collections';
import { createQueryOverlay } from '../common/documentWrites';
import type { LiveSource } from '../common/liveQueries';
import { buildWriteOperation, type WriteOperation } from '../outbox/outboxEntry';

export function createFavoritesSource(workspaceId: string, userId: string): LiveSource<FavoriteConversation[]> {
  return {
    key: [workspaceId, 'favoriteConversations'],
    isPersistent: true,
    overlay: createQueryOverlay(getFavoritesPath(workspaceId, userId)),
    subscribe: (firebase, observer) =>
      subscribeToQuery(getCollection(firebase, getFavoritesPath(workspaceId, userId)), observer),
  };
}

export function buildFavoriteOperation(
  { workspaceId, conversationId }: ConversationKey,
  userId: string,
  isFavorite: boolean,
): WriteOperation {
  const path = getFavoritesPath(workspaceId, userId);
  const write = { type: isFavorite ? 'set' : 'delete', path, id: conversationId, fields: {} } as const;
  return buildWriteOperation(
    { workspaceId, conversationId, subject: 'favorite', writes: [write] },
    `favorite:${conversationId}`,
  );
}
