// ─── useWorkspaceData ────────────────────────────────────────────────────────
// The subscriptions that stay open while a workspace is active.

import { useEffect, useLayoutEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { hasPermission } from '@domain/access/permissions';
import type { Member, Workspace } from '@domain/workspaces/workspace';
import { useSession } from '@/context/ServicesContext';
import {
  useConversationList,
  useMemberDirectory,
  type ConversationList,
  type MemberDirectory,
} from '@/context/WorkspaceContext';
import { subscribeToReconnection } from '@/services/common/connectivity';
import { getKnownServerTime } from '@/services/messages/messageRange';
import { createOwnBlocksSource } from '@/services/moderation/blockStore';
import { createGuestMemberSource, createVisibleIdsSource } from '@/services/people/guestSources';
import { createFirestoreMemberSource, DIRECTORY_CACHE_NAME } from '@/services/people/memberSource';
import { MemberStore } from '@/services/people/memberStore';
import { createSavedMessagesSource } from '@/services/saved/savedMessageStore';
import { createTaskListSource, INITIAL_TASK_LIMIT } from '@/services/tasks/taskStore';
import { createOwnMemberSource, createWorkspaceSource } from '@/services/workspaces/workspaceSources';
import { useLiveQuery } from '../common/useLiveQuery';
import { useLiveConversationList } from '../conversations/useLiveConversationList';
import { useCacheExpiry } from './useCacheExpiry';

/** Each field is missing until it has loaded. */
interface WorkspaceData {
  workspace?: Workspace | null;
  directory?: (Omit<MemberDirectory, 'membersById'> & { store: MemberStore }) | null;
  conversationList?: ConversationList | null;
  error?: Error;
}

/** A constant, so that the arrival of an empty list changes no context value. */
const NO_USER_IDS: readonly string[] = [];

/** Starts once `currentMember` is known, since their role selects the source. */
function useStartedMemberStore(workspaceId: string, currentMember: Member | null | undefined): MemberStore | null {
  const { firebase, storage, userId } = useSession();
  const isKnown = Boolean(currentMember);
  const isRestricted = currentMember?.status === 'active' && !hasPermission(currentMember, 'readDirectory');
  const store = useMemo(() => {
    const createSource = isRestricted ? createGuestMemberSource : createFirestoreMemberSource;
    return new MemberStore(workspaceId, createSource(firebase, workspaceId), storage);
  }, [firebase, isRestricted, storage, workspaceId]);
  // A layout effect, so that a browser has read the cached members before it paints a frame without them.
  useLayoutEffect(() => (isKnown ? store.start() : undefined), [isKnown, store]);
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

/** The ids of the people whom the user has blocked in a workspace. Screens read them from the member directory. */
function useBlockedUserIds(workspaceId: string): readonly string[] {
  const { userId } = useSession();
  const blocks = useLiveQuery(createOwnBlocksSource({ workspaceId, userId })).data;
  return useMemo(() => (blocks?.length ? blocks.map(({ blockedUserId }) => blockedUserId) : NO_USER_IDS), [blocks]);
}

export function useWorkspaceData(workspaceId: string): WorkspaceData {
  const { userId } = useSession();
  // Subscribed first, so that the blocks arrive before the content that they hide.
  const blockedUserIds = useBlockedUserIds(workspaceId);
  const { data: workspace, error } = useLiveQuery(createWorkspaceSource(workspaceId));
  const currentMember = useLiveQuery(createOwnMemberSource(workspaceId, userId)).data;
  const store = useStartedMemberStore(workspaceId, currentMember);
  const directory = useMemo(
    () => store && currentMember && { store, currentMember, blockedUserIds },
    [blockedUserIds, currentMember, store],
  );
  useLayoutEffect(() => {
    if (currentMember) store?.addMember(currentMember);
  }, [currentMember, store]);
  const conversationList = useLiveConversationList(workspaceId, directory?.currentMember.role, blockedUserIds);
  useEffect(() => {
    for (const conversation of conversationList?.conversations ?? [])
      store?.recordServerTime(getKnownServerTime(conversation));
  }, [conversationList, store]);
  useCacheExpiry(workspaceId, workspace?.retentionPolicy, conversationList?.conversations);
  // Every message menu needs this source. Retaining it here means that opening a conversation does not read it again.
  useLiveQuery(conversationList ? createSavedMessagesSource(workspaceId, userId) : null);
  return { workspace, directory, conversationList, error };
}

/** Keeps the first rows of "Mine" loaded, so that the Tasks tab opens without a request, and offline too. */
export function useTaskListPrefetch(): void {
  const { currentMember } = useMemberDirectory();
  // The listener starts after those of Home have delivered their first results, so that it cannot delay them.
  const { isSynchronized } = useConversationList();
  useLiveQuery(isSynchronized ? createTaskListSource(currentMember, 'mine', INITIAL_TASK_LIMIT) : null);
}
