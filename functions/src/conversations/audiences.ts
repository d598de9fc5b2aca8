// ─── audiences ───────────────────────────────────────────────────────────────
// The keys that select search entries, tasks and decisions by access. All public channels share one audience, and so do
// all DMs of a user, so that only private channels increase the cost of a query.

import { hasPermission } from '@domain/access/permissions';
import { getConversationMembershipsPath, type Conversation } from '@domain/conversations/conversation';
import type { Actor, CallContext } from '../common/callable';
import { loadReadableConversation } from './conversationStore';
import { listPrivateChannelIds } from './privateChannelCache';

/** Neither this nor a user's audience is a valid conversation id. */
export const PUBLIC_AUDIENCE_ID = '*';

export function getUserAudienceId(userId: string): string {
  return `@${userId}`;
}

/** They change only when a channel becomes private. A reader confirms access to each result. */
export function listAudienceIds({ id, type, isPublic, memberIds }: Conversation): string[] {
  if (type === 'dm') return [id, ...memberIds.map(getUserAudienceId)];
  return isPublic ? [id, PUBLIC_AUDIENCE_ID] : [id];
}

/** The audiences of everything that the caller can read, or of `conversationId` alone. */
export async function loadCallerAudienceIds(
  context: CallContext<Actor>,
  conversationId: string | null,
): Promise<string[]> {
  const { firestore, caller } = context;
  const { workspaceId, userId } = caller.member;
  if (conversationId !== null) return [(await loadReadableConversation(context, { workspaceId, conversationId })).id];
  if (!hasPermission(caller.member, 'readPublicChannels')) {
    const { docs } = await firestore.collection(getConversationMembershipsPath(workspaceId, userId)).select().get();
    return docs.map(({ id }) => id);
  }
  const privateChannelIds = await listPrivateChannelIds(firestore, { workspaceId, userId });
  return [PUBLIC_AUDIENCE_ID, getUserAudienceId(userId), ...privateChannelIds];
}
