// ─── WorkspaceContext ────────────────────────────────────────────────────────
// The active workspace, its members and its conversations. They change at different rates, so each has a context.

import { useMemo, useSyncExternalStore } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { canPostTopLevel, getPostingError } from '@domain/access/conversationAccess';
import { hasPermission, type Permission } from '@domain/access/permissions';
import type { ErrorCode } from '@domain/common/errors';
import type { ConversationSummary } from '@domain/conversations/conversation';
import type { Member, Workspace } from '@domain/workspaces/workspace';
import { createLookupSelector, type MemberStore } from '@/services/people/memberStore';
import type { MembersById } from '@/utils/formatNames';
import { createRequiredContext } from './createRequiredContext';

export interface MemberDirectory {
  currentMember: Member;
  /** Loads a member on first use, and then renders the component again. Includes removed and deleted members. */
  membersById: MembersById;
  /** The people whom `currentMember` has blocked. */
  blockedUserIds: readonly string[];
}

export interface ConversationListItem extends ConversationSummary {
  isJoined: boolean;
  /**
   * The reason that the user cannot post. A block by the other user is not included: it is detected from a rejected
   * message.
   */
  postingError: ErrorCode | null;
  /** Whether the user may only react and reply in threads, as in an announcement channel. */
  isReplyOnly: boolean;
  isFavorite: boolean;
  readPosition: number;
  hasUnread: boolean;
  /** Null while the count is unknown, as on an offline start. */
  unreadCount: number | null;
}

export interface ConversationList {
  /** The conversations that the user has joined, latest activity first. An item keeps its identity until it changes. */
  conversations: ConversationListItem[];
  /** Whether the list is the server's, not the cache's. */
  isSynchronized: boolean;
}

export function isListedOnHome({ isJoined, archivedAt }: ConversationListItem): boolean {
  return isJoined && archivedAt === null;
}

export function buildUnjoinedItem(summary: ConversationSummary, member: Member): ConversationListItem {
  return {
    ...summary,
    isJoined: false,
    postingError: getPostingError(member, summary, false),
    isReplyOnly: !canPostTopLevel(member, summary),
    isFavorite: false,
    readPosition: 0,
    hasUnread: false,
    unreadCount: 0,
  };
}

/** Null in a channel that the user has not joined. */
export function getReadPosition({ isJoined, readPosition }: ConversationListItem): number | null {
  return isJoined ? readPosition : null;
}

export function canPost({ postingError }: ConversationListItem): boolean {
  return postingError === null;
}

/** `parentId` is null outside a thread. */
export function canPostIn(conversation: ConversationListItem, parentId: string | null): boolean {
  return canPost(conversation) && (parentId !== null || !conversation.isReplyOnly);
}

export const [WorkspaceContext, useWorkspace] = createRequiredContext<Workspace>('WorkspaceContext');
const [MemberDirectoryContext, useDirectoryContext] = createRequiredContext<
  Omit<MemberDirectory, 'membersById'> & { store: MemberStore }
>('MemberDirectoryContext');
export { MemberDirectoryContext };
export const [ConversationListContext, useConversationListStore] =
  createRequiredContext<StoreApi<ConversationList>>('ConversationListContext');

export function useMemberStore(): MemberStore {
  return useDirectoryContext().store;
}

export function useHasPermission(permission: Permission): boolean {
  return hasPermission(useDirectoryContext().currentMember, permission);
}

export function useMemberDirectory(): MemberDirectory {
  const { store, currentMember, blockedUserIds } = useDirectoryContext();
  const getLookup = useMemo(() => createLookupSelector(store), [store]);
  return { currentMember, blockedUserIds, membersById: useSyncExternalStore(store.state.subscribe, getLookup) };
}

/** Renders the component again with every message in a joined conversation. For one, use `useConversation`. */
export function useConversationList(): ConversationList {
  return useStore(useConversationListStore());
}
