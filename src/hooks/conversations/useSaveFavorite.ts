// ─── useSaveFavorite ─────────────────────────────────────────────────────────
// Adds a conversation to the user's favourites, or removes it.

import type { UseMutationResult } from '@tanstack/react-query';
import type { ConversationKey } from '@domain/conversations/conversation';
import { useSession } from '@/context/ServicesContext';
import { buildFavoriteOperation } from '@/services/conversations/favorites';
import { useAction } from '../common/useAction';
import { useSubmitOperation } from '../outbox/useSubmitOperation';

export function useSaveFavorite(key: ConversationKey): UseMutationResult<boolean, Error, boolean> {
  const { userId } = useSession();
  const submitOperation = useSubmitOperation();
  return useAction((isFavorite: boolean) => submitOperation(buildFavoriteOperation(key, userId, isFavorite)));
}
