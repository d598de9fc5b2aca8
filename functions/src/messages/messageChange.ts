// ─── messageChange ───────────────────────────────────────────────────────────
// One write to a message, as the trigger's handlers receive it.

import type { Change, DocumentSnapshot } from 'firebase-functions/firestore';
import type { ConversationKey } from '@domain/conversations/conversation';
import type { Message } from '@domain/messages/message';
import { decodeSnapshot } from '../common/decodeSnapshot';

/** Changes arrive at least once and in any order, so `after` may be stale: re-read what you derive text from. */
export interface MessageChange extends ConversationKey {
  before: Message | null;
  after: Message;
}

/** Returns null when the document was removed, which happens only when its workspace is purged. */
export function decodeMessageChange(
  { workspaceId, conversationId }: ConversationKey,
  change: Change<DocumentSnapshot> | undefined,
): MessageChange | null {
  const after = decodeSnapshot<Message>(change?.after);
  return after && { workspaceId, conversationId, before: decodeSnapshot<Message>(change?.before), after };
}

/** Whether the author created, edited or deleted the message, as opposed to a function annotating it. */
export function isAuthorChange({ before, after }: MessageChange): boolean {
  return before === null || before.editedAt !== after.editedAt || before.deletedAt !== after.deletedAt;
}
