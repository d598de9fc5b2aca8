// ─── useConversationTitle ────────────────────────────────────────────────────
// Formats conversation titles for the signed-in member.

import type { Conversation } from '@domain/conversations/conversation';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { formatConversationTitle } from '@/utils/formatNames';

export function useConversationTitle(conversation: Conversation): string {
  const { membersById, currentMember } = useMemberDirectory();
  return formatConversationTitle(conversation, membersById, currentMember.userId);
}
