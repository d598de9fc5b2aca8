// ─── typingSignal ────────────────────────────────────────────────────────────
// The document that a member refreshes while typing in a conversation.

import type { CollectionPath } from '../common/documents';
import { getConversationsPath, type ConversationKey } from '../conversations/conversation';

export interface TypingSignal {
  /** The user id. */
  id: string;
  parentId: string | null;
  updatedAt: number;
}

export function getTypingSignalsPath({ workspaceId, conversationId }: ConversationKey): CollectionPath<TypingSignal> {
  return `${getConversationsPath(workspaceId)}/${conversationId}/typingSignals`;
}
