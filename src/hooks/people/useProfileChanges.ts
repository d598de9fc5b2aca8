// ─── useProfileChanges ───────────────────────────────────────────────────────
// The requests that change the user's own profile.

import { useCallable, useRequest, type CallableMutation, type RequestFunction } from '../common/useAction';

export function useUpdateMemberProfile(): RequestFunction<'updateMemberProfile'> {
  return useRequest('updateMemberProfile');
}

export function useUpdateMemberProfileMutation(onSuccess?: () => unknown): CallableMutation<'updateMemberProfile'> {
  return useCallable('updateMemberProfile', onSuccess);
}

export function useSetProfilePhoto(): RequestFunction<'setProfilePhoto'> {
  return useRequest('setProfilePhoto');
}
