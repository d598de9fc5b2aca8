// ─── messageChange ───────────────────────────────────────────────────────────
// One write to a message, as the trigger's handlers receive it.

import type { ConversationKey } from '@domain/conversations/conversation';
import type { Message } from '@domain/messages/message';

/**
 * Changes arrive at least once and in any order, so `after` may be stale: read the message again before deriving text
 * from it.
 */
export interface MessageChange extends ConversationKey {
  before: Message | null;
  /** For a removed document, its tombstone. A handler treats a missing message as a deleted one. */
  after: Message;
}

/** Whether the author created, edited or deleted the message, as opposed to a function annotating it. */
export function isAuthorChange({ before, after }: MessageChange): boolean {
  return before === null || before.editedAt !== after.editedAt || before.deletedAt !== after.deletedAt;
}
