// ─── visibleMembers ──────────────────────────────────────────────────────────
// The members that are visible to a caller without `readDirectory`: those in the conversations that the caller is in.

import { hasPermission } from '@domain/access/permissions';
import { DomainError } from '@domain/common/errors';
import { getConversationsPath, type Conversation } from '@domain/conversations/conversation';
import type { Actor, CallContext } from '../common/callable';
import { getCollection } from '../common/collections';

interface SharedScope {
  conversations: Conversation[];
  /** Includes the caller. */
  userIds: Set<string>;
}

export async function loadSharedScope({ firestore, caller }: CallContext<Actor>): Promise<SharedScope> {
  const { docs } = await getCollection(firestore, getConversationsPath(caller.member.workspaceId))
    .where('memberIds', 'array-contains', caller.userId)
    .get();
  const conversations = docs.map((document) => document.data());
  return { conversations, userIds: new Set([caller.userId, ...conversations.flatMap(({ memberIds }) => memberIds)]) };
}

/** Reads nothing for a caller with `readDirectory`. */
export async function loadVisibilityCheck(context: CallContext<Actor>): Promise<(userId: string) => boolean> {
  if (hasPermission(context.caller.member, 'readDirectory')) return () => true;
  const { userIds } = await loadSharedScope(context);
  return (userId) => userIds.has(userId);
}

/** Throws `member-not-found`, as for an id that no member has. */
export async function assertMembersVisible(context: CallContext<Actor>, userIds: string[]): Promise<void> {
  const isVisible = await loadVisibilityCheck(context);
  const hiddenId = userIds.find((userId) => !isVisible(userId));
  if (hiddenId !== undefined) throw new DomainError('member-not-found', `userId ${hiddenId} is not an active member`);
}
