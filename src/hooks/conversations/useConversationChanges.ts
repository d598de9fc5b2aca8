// ─── useConversationChanges ──────────────────────────────────────────────────
// The requests that create, join or change a conversation.

import type { CallableResponse } from '@domain/callables';
import { useCallable, useRequest, type CallableMutation, type RequestFunction } from '../common/useAction';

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
