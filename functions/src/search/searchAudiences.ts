// ─── searchAudiences ─────────────────────────────────────────────────────────
// The keys that select search entries by access. All public channels share one audience, and so do all DMs
// of a user, so that only private channels add to the cost of a search.

import type { Conversation } from '@domain/conversations/conversation';
import type { CallContext, MemberCaller } from '../common/callable';
import { loadReadableConversation } from '../conversations/conversationStore';
import { listPrivateChannelIds } from '../conversations/privateChannelCache';

/** Neither this nor a user's audience is a valid conversation id. */
const PUBLIC_AUDIENCE_ID = '*';

function getUserAudienceId(userId: string): string {
  return `@${userId}`;
}

/** They never change, since a channel keeps its visibility and a DM its members. */
export function listAudienceIds({ id, type, isPublic, memberIds }: Conversation): string[] {
  if (type === 'dm') return [id, ...memberIds.map(getUserAudienceId)];
  return isPublic ? [id, PUBLIC_AUDIENCE_ID] : [id];
}

/** The audiences of everything that the caller can read, or of `conversationId` alone. */
export async function loadCallerAudienceIds(
  context: CallContext<MemberCaller>,
  conversationId: string | null,
): Promise<string[]> {
  const { workspaceId, userId } = context.caller.member;
  if (conversationId !== null) return [(await loadReadableConversation(context, { workspaceId, conversationId })).id];
  const privateChannelIds = await listPrivateChannelIds(context.firestore, { workspaceId, userId });
  return [PUBLIC_AUDIENCE_ID, getUserAudienceId(userId), ...privateChannelIds];
}
