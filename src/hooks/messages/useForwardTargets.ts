// ─── useForwardTargets ──────────────────────────────────────────────────────
// Where a message can be forwarded: conversations by latest activity, then the people who have no DM with the user yet.

import type { Conversation } from '@domain/conversations/conversation';
import { canPost, useConversationList, useMemberDirectory } from '@/context/WorkspaceContext';
import { formatConversationName } from '@/utils/formatNames';

export interface ForwardTarget {
  /** The conversation's id, or the person's user id when `conversation` is null. */
  id: string;
  name: string;
  conversation: Conversation | null;
}

export function useForwardTargets(): ForwardTarget[] {
  const {
    activeMembers,
    membersById,
    currentMember: { userId },
  } = useMemberDirectory();
  const conversations = useConversationList().conversations.filter(canPost);
  const directPeerIds = new Set(
    conversations
      .filter(({ type, memberIds }) => type === 'dm' && memberIds.length <= 2)
      .map(({ memberIds }) => memberIds.find((memberId) => memberId !== userId) ?? userId),
  );
  return [
    ...conversations.map((conversation) => ({
      id: conversation.id,
      name: formatConversationName(conversation, membersById, userId),
      conversation,
    })),
    ...activeMembers
      .filter((member) => !directPeerIds.has(member.userId))
      .map((member) => ({ id: member.userId, name: member.displayName, conversation: null })),
  ];
}
