// ─── conversationAccess ──────────────────────────────────────────────────────
// The policy for reading, posting in, creating and managing conversations. firestore.rules is the only other statement
// of it.

import type { ErrorCode } from '../common/errors';
import { GENERAL_CHANNEL_ID, type Conversation } from '../conversations/conversation';
import type { Workspace } from '../workspaces/workspace';
import { hasPermission, type Principal } from './permissions';

function hasJoined({ userId, status }: Principal, { memberIds }: Pick<Conversation, 'memberIds'>): boolean {
  return status === 'active' && memberIds.includes(userId);
}

export function canReadConversation(
  member: Principal,
  conversation: Pick<Conversation, 'isPublic' | 'memberIds'>,
): boolean {
  return hasJoined(member, conversation) || (conversation.isPublic && hasPermission(member, 'readPublicChannels'));
}

/** Null when `member` may post. `isBlocked` is whether the other person of a one-to-one DM has blocked `member`. */
export function getPostingError(member: Principal, conversation: Conversation, isBlocked: boolean): ErrorCode | null {
  if (!hasJoined(member, conversation) || !hasPermission(member, 'postMessages')) return 'access-denied';
  if (conversation.archivedAt !== null) return 'channel-archived';
  if (conversation.hasDepartedMember) return 'member-not-found';
  return isBlocked ? 'recipient-blocked' : null;
}

/**
 * False for members who may only react and reply in an announcement channel. It applies in addition to
 * `getPostingError`. An admin has chosen every app in a channel.
 */
export function canPostTopLevel({ userId, role }: Principal, { posterIds }: Pick<Conversation, 'posterIds'>): boolean {
  return !posterIds || posterIds.includes(userId) || role === 'app';
}

export function canCreateChannels(member: Principal, workspace: Workspace): boolean {
  return hasPermission(member, workspace.membersCanCreateChannels ? 'createChannels' : 'manageChannels');
}

/** Whether `member` may rename or archive `channel`, set its policy, add guests and remove members. */
export function canManageChannel(member: Principal, channel: Conversation): boolean {
  const isCreator = channel.creatorId === member.userId && channel.id !== GENERAL_CHANNEL_ID;
  return hasPermission(member, isCreator ? 'editChannels' : 'manageChannels');
}

/**
 * Whether `@channel` and `@here` by `member` notify anyone in `conversation`. The app and the message trigger both call
 * it.
 */
export function canMentionEveryone(member: Principal, conversation: Conversation): boolean {
  if (conversation.posterIds) return canPostTopLevel(member, conversation);
  const isAllowed =
    !conversation.isMentionRestricted || member.role === 'app' || canManageChannel(member, conversation);
  return isAllowed && hasPermission(member, 'mentionEveryone');
}

export function canClosePoll(member: Principal, { authorId }: { authorId: string }): boolean {
  return hasPermission(member, authorId === member.userId ? 'postMessages' : 'manageChannels');
}
