// ─── useSaveFavorite ─────────────────────────────────────────────────────────
// Adds a conversation to the user's favourites, or removes it.

import type { UseMutationResult } from '@tanstack/react-query';
import type { ConversationKey } from '@domain/conversations/conversation';
import { useSession } from '@/context/ServicesContext';
import { saveFavorite } from '@/services/conversations/favorites';
import { useAction } from '../common/useAction';

export function useSaveFavorite(key: ConversationKey): UseMutationResult<void, Error, boolean> {
  const { firebase, userId } = useSession();
  return useAction((isFavorite: boolean) => saveFavorite(firebase, key, userId, isFavorite));
}
