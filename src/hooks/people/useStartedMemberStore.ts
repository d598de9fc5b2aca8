// ─── useStartedMemberStore ───────────────────────────────────────────────────
// Creates and runs a workspace's MemberStore. The result is null until the store has restored its cache.

import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { hasPermission } from '@domain/access/permissions';
import type { Member } from '@domain/workspaces/workspace';
import { useSession } from '@/context/ServicesContext';
import { subscribeToReconnection } from '@/services/common/connectivity';
import { createGuestMemberSource, createVisibleIdsSource } from '@/services/people/guestSources';
import { createFirestoreMemberSource, DIRECTORY_CACHE_NAME } from '@/services/people/memberSource';
import { MemberStore } from '@/services/people/memberStore';
import { useLiveQuery } from '../common/useLiveQuery';

/** Starts once `currentMember` is known, since their role selects the source. */
export function useStartedMemberStore(
  workspaceId: string,
  currentMember: Member | null | undefined,
): MemberStore | null {
  const { firebase, storage, userId } = useSession();
  const isKnown = Boolean(currentMember);
  const isRestricted = currentMember?.status === 'active' && !hasPermission(currentMember, 'readDirectory');
  const store = useMemo(() => {
    const createSource = isRestricted ? createGuestMemberSource : createFirestoreMemberSource;
    return new MemberStore(workspaceId, createSource(firebase, workspaceId), storage);
  }, [firebase, isRestricted, storage, workspaceId]);
  useEffect(() => (isKnown ? store.start() : undefined), [isKnown, store]);
  useEffect(() => subscribeToReconnection(() => store.resumeRequests()), [store]);
  const isRestored = useStore(store.state, (state) => state.isRestored);

  const visibleIds = useLiveQuery(isRestricted ? createVisibleIdsSource(workspaceId, userId) : null).data;
  useEffect(() => {
    if (isRestored && visibleIds) store.reconcileVisibility(visibleIds);
  }, [isRestored, store, visibleIds]);
  useEffect(() => {
    // The user can have been a member before.
    if (isRestricted) void storage.clearCache((cacheKey) => cacheKey === `${workspaceId}:${DIRECTORY_CACHE_NAME}`);
  }, [isRestricted, storage, workspaceId]);
  return isRestored ? store : null;
}
