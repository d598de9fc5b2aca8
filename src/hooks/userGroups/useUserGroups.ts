// ─── useUserGroups ───────────────────────────────────────────────────────────
// The workspace's user groups, sorted by handle.

import { hasPermission } from '@domain/access/permissions';
import type { UserGroup } from '@domain/userGroups/userGroup';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import type { LiveResult } from '@/services/common/liveQueries';
import { createUserGroupsSource } from '@/services/userGroups/userGroupSource';
import { useLiveQuery } from '../common/useLiveQuery';

/** Reads nothing unless `isNeeded`. */
export function useUserGroups(isNeeded = true): LiveResult<UserGroup[]> {
  const { currentMember } = useMemberDirectory();
  const canRead = hasPermission(currentMember, 'readDirectory');
  return useLiveQuery(isNeeded && canRead ? createUserGroupsSource(currentMember.workspaceId) : null);
}
