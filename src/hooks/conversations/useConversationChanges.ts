// ─── useConversationChanges ──────────────────────────────────────────────────
// The requests that create, join or change a conversation, or add it to the user's favourites.

import type { UseMutationResult } from '@tanstack/react-query';
import type { CallableResponse } from '@domain/callables';
import type { ConversationKey } from '@domain/conversations/conversation';
import { useSession } from '@/context/ServicesContext';
import { buildFavoriteOperation } from '@/services/conversations/favorites';
import { useAction, useCallable, useRequest, type CallableMutation, type RequestFunction } from '../common/useAction';
import { useRootNavigation } from '../common/useRootNavigation';
import { useSubmitOperation } from '../outbox/useSubmitOperation';
import { useListedConversationCallback } from './useOpenConversation';

export function useCreateChannel(): RequestFunction<'createChannel'> {
  return useRequest('createChannel');
}

export function useOpenDirectConversationMutation(
  onSuccess?: (response: CallableResponse<'openDirectConversation'>) => unknown,
): CallableMutation<'openDirectConversation'> {
  return useCallable('openDirectConversation', onSuccess);
}

export function useJoinChannelMutation(): CallableMutation<'joinChannel'> {
  return useCallable('joinChannel');
}

export function useAddChannelMembersMutation(onSuccess?: () => unknown): CallableMutation<'addChannelMembers'> {
  return useCallable('addChannelMembers', onSuccess);
}

export function useUpdateChannel(): RequestFunction<'updateChannel'> {
  return useRequest('updateChannel');
}

export function useSetChannelArchived(): RequestFunction<'setChannelArchived'> {
  return useRequest('setChannelArchived');
}

export function useSetChannelPolicyMutation(onSuccess?: () => unknown): CallableMutation<'setChannelPolicy'> {
  return useCallable('setChannelPolicy', onSuccess);
}

export function useMakeChannelPrivateMutation(onSuccess?: () => unknown): CallableMutation<'makeChannelPrivate'> {
  return useCallable('makeChannelPrivate', onSuccess);
}

/** Replaces the current screen with a new conversation once the list has it. */
export function useCreatedConversationRedirect(): (key: ConversationKey) => void {
  const navigation = useRootNavigation();
  return useListedConversationCallback((key) => navigation.popTo('Conversation', key));
}

/** Adds a conversation to the user's favourites, or removes it. */
export function useSaveFavorite(key: ConversationKey): UseMutationResult<boolean, Error, boolean> {
  const { userId } = useSession();
  const submitOperation = useSubmitOperation();
  return useAction((isFavorite: boolean) => submitOperation(buildFavoriteOperation(key, userId, isFavorite)));
}
