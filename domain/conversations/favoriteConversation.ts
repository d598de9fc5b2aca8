// ─── favoriteConversation ────────────────────────────────────────────────────
// A conversation that a member keeps at the top of Home.

import type { CollectionPath } from '../common/documents';
import { getMembersPath } from '../workspaces/workspace';

/** The document has no fields. */
export interface FavoriteConversation {
  /** The conversation id. */
  id: string;
}

export function getFavoritesPath(workspaceId: string, userId: string): CollectionPath<FavoriteConversation> {
  return `${getMembersPath(workspaceId)}/${userId}/favoriteConversations`;
}
