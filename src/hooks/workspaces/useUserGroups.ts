// ─── useUserGroups ───────────────────────────────────────────────────────────
// The workspace's user groups, sorted by handle, and the requests that change them.

import { hasPermission } from '@domain/access/permissions';
import type { UserGroup } from '@domain/userGroups/userGroup';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import type { LiveResult } from '@/services/common/liveResultStore';
import { createUserGroupsSource } from '@/services/workspaces/userGroupSource';
import { useCallable, useRequest, type CallableMutation, type RequestFunction } from '../common/useAction';
import { useLiveQuery } from '../common/useLiveQuery';

/** Reads nothing unless `isNeeded`. */
export function useUserGroups(isNeeded = true): LiveResult<UserGroup[]> {
  const { currentMember } = useMemberDirectory();
  const canRead = hasPermission(currentMember, 'readDirectory');
  return useLiveQuery(isNeeded && canRead ? createUserGroupsSource(currentMember.workspaceId) : null);
}

export function useCreateUserGroup(): RequestFunction<'createUserGroup'> {
  return useRequest('createUserGroup');
}

export function useUpdateUserGroup(): RequestFunction<'updateUserGroup'> {
  return useRequest('updateUserGroup');
}

export function useUpdateUserGroupMutation(onSuccess?: () => unknown): CallableMutation<'updateUserGroup'> {
  return useCallable('updateUserGroup', onSuccess);
}

export function useDeleteUserGroupMutation(onSuccess?: () => unknown): CallableMutation<'deleteUserGroup'> {
  return useCallable('deleteUserGroup', onSuccess);
}
