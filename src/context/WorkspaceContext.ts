// ─── WorkspaceContext ────────────────────────────────────────────────────────
// The active workspace, its members and its conversations. They change at different rates, so each has a context.

import type { ErrorCode } from '@domain/common/errors';
import type { ConversationSummary } from '@domain/conversations/conversation';
import type { Member, Workspace } from '@domain/workspaces/workspace';
import type { MembersById } from '@/utils/formatNames';
import { createRequiredContext } from './createRequiredContext';

export interface MemberDirectory {
  currentMember: Member;
  /** Includes removed and deleted members. */
  membersById: MembersById;
  /** Sorted by name. */
  activeMembers: Member[];
  /** The people whom `currentMember` has blocked. */
  blockedUserIds: readonly string[];
}

export interface ConversationListItem extends ConversationSummary {
  isJoined: boolean;
  /** Why the user cannot post. A block by the other person is not included: it is learned from a refused message. */
  postingError: ErrorCode | null;
  isFavorite: boolean;
  readPosition: number;
  hasUnread: boolean;
  /** Null while the count is unknown, as on an offline start. */
  unreadCount: number | null;
}

export interface ConversationList {
  /** Every conversation that the user can read, latest activity first. */
  conversations: ConversationListItem[];
  /** Whether the list is the server's, so that a missing conversation really is unreadable. */
  isSynchronized: boolean;
}

export function isListedOnHome({ isJoined, archivedAt }: ConversationListItem): boolean {
  return isJoined && archivedAt === null;
}

export function compareByRecency(left: ConversationSummary, right: ConversationSummary): number {
  return (right.lastMessageAt ?? right.createdAt) - (left.lastMessageAt ?? left.createdAt);
}

/** Null in a channel that the user has not joined. */
export function getReadPosition({ isJoined, readPosition }: ConversationListItem): number | null {
  return isJoined ? readPosition : null;
}

export function canPost({ postingError }: ConversationListItem): boolean {
  return postingError === null;
}

export const [WorkspaceContext, useWorkspace] = createRequiredContext<Workspace>('WorkspaceContext');
export const [MemberDirectoryContext, useMemberDirectory] =
  createRequiredContext<MemberDirectory>('MemberDirectoryContext');
export const [ConversationListContext, useConversationList] =
  createRequiredContext<ConversationList>('ConversationListContext');
