// ─── favorites ───────────────────────────────────────────────────────────────
// The user's favourite conversations.

import { deleteDoc, setDoc } from 'firebase/firestore';
import type { ConversationKey } from '@domain/conversations/conversation';
import { getFavoritesPath, type FavoriteConversation } from '@domain/conversations/favoriteConversation';
import type { FirebaseClient } from '@/config/firebaseClient';
import { getCollection, getDocumentReference, subscribeToQuery } from '../common/collections';
import type { LiveSource } from '../common/liveQueries';
import { runWrite } from '../common/requests';

export function createFavoritesSource(workspaceId: string, userId: string): LiveSource<FavoriteConversation[]> {
  return {
    key: [workspaceId, 'favoriteConversations'],
    isPersistent: true,
    subscribe: (firebase, observer) =>
      subscribeToQuery(getCollection(firebase, getFavoritesPath(workspaceId, userId)), observer),
  };
}

export function saveFavorite(
  firebase: FirebaseClient,
  { workspaceId, conversationId }: ConversationKey,
  userId: string,
  isFavorite: boolean,
): Promise<void> {
  const reference = getDocumentReference(firebase, getFavoritesPath(workspaceId, userId), conversationId);
  return runWrite(() => (isFavorite ? setDoc(reference, { id: conversationId }) : deleteDoc(reference)));
}
