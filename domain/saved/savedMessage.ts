// ─── savedMessage ────────────────────────────────────────────────────────────
// A message that a member has saved, with an optional reminder. It holds ids only, never the message's text.

import type { CollectionPath } from '../common/documents';
import { getMembersPath } from '../workspaces/workspace';

export const SAVED_MESSAGES_COLLECTION_ID = 'savedMessages';
export const MAX_SAVED_MESSAGE_COUNT = 500;

export interface SavedMessage {
  /** The result of `getSavedMessageId`. */
  id: string;
  workspaceId: string;
  userId: string;
  conversationId: string;
  messageId: string;
  savedAt: number;
  /** The time of the pending reminder. A function resets it to null after notifying. */
  remindAt: number | null;
}

export function getSavedMessagesPath(workspaceId: string, userId: string): CollectionPath<SavedMessage> {
  return `${getMembersPath(workspaceId)}/${userId}/${SAVED_MESSAGES_COLLECTION_ID}`;
}

export function getSavedMessageId(conversationId: string, messageId: string): string {
  return `${conversationId}:${messageId}`;
}
