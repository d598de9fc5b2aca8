// ─── useWorkspaceData ────────────────────────────────────────────────────────
// The subscriptions that stay open while a workspace is active.

import { useLayoutEffect, useMemo } from 'react';
import type { Workspace } from '@domain/workspaces/workspace';
import { useSession } from '@/context/ServicesContext';
import {
  useConversationList,
  useMemberDirectory,
  type ConversationList,
  type MemberDirectory,
} from '@/context/WorkspaceContext';
import type { MemberStore } from '@/services/people/memberStore';
import { createSavedMessagesSource } from '@/services/saved/savedMessageStore';
import { createTaskListSource, INITIAL_TASK_LIMIT } from '@/services/tasks/taskStore';
import { createOwnMemberSource, createWorkspaceSource } from '@/services/workspaces/workspaceSources';
import { useLiveQuery } from '../common/useLiveQuery';
import { useLiveConversationList } from '../conversations/useLiveConversationList';
import { useBlockedUserIds } from '../moderation/useBlockedUserIds';
import { useStartedMemberStore } from '../people/useStartedMemberStore';
import { useCacheExpiry } from '../retention/useCacheExpiry';

/** Each field is missing until it has loaded. */
interface WorkspaceData {
  workspace?: Workspace | null;
  directory?: (Omit<MemberDirectory, 'membersById'> & { store: MemberStore }) | null;
  conversationList?: ConversationList | null;
  error?: Error;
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
