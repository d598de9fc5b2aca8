// ─── userGroupSource ─────────────────────────────────────────────────────────
// Observes a workspace's user groups.

import { getUserGroupsPath, type UserGroup } from '@domain/userGroups/userGroup';
import { orderBy, query } from '@/config/firebaseSdk';
import { getCollection, subscribeToQuery } from '../common/collections';
import type { LiveSource } from '../common/liveQueries';

export function createUserGroupsSource(workspaceId: string): LiveSource<UserGroup[]> {
  return {
    key: [workspaceId, 'userGroups'],
    isPersistent: true,
    subscribe: (firebase, observer) =>
      subscribeToQuery(query(getCollection(firebase, getUserGroupsPath(workspaceId)), orderBy('handle')), observer),
  };
}
