// ─── useConversationTargets ──────────────────────────────────────────────────
// What the user can open or send to: conversations by latest activity, then the people who have no DM with them yet.

import { useMemo } from 'react';
import { getDirectPeerId } from '@domain/conversations/conversation';
import { useConversationList, useMemberDirectory, type ConversationListItem } from '@/context/WorkspaceContext';
import { formatConversationName } from '@/utils/formatNames';

export interface ConversationTarget {
  /** The conversation's id, or the person's user id when `conversation` is null. */
  id: string;
  name: string;
  conversation: ConversationListItem | null;
}

export function useConversationTargets(): ConversationTarget[] {
  const { conversations } = useConversationList();
  const { activeMembers, membersById, currentMember } = useMemberDirectory();
  const { userId } = currentMember;
  return useMemo(() => {
    const peerIds = new Set(conversations.map((conversation) => getDirectPeerId(conversation, userId)));
    return [
      ...conversations.map((conversation) => ({
        id: conversation.id,
        name: formatConversationName(conversation, membersById, userId),
        conversation,
      })),
      ...activeMembers
        .filter(({ id }) => !peerIds.has(id))
        .map(({ id, displayName }) => ({ id, name: displayName, conversation: null })),
    ];
  }, [activeMembers, conversations, membersById, userId]);
}
