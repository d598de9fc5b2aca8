// ─── messageTrigger ──────────────────────────────────────────────────────────
// Runs everything that derives from a message. One trigger serves all handlers, so a write costs one invocation.

import type { Dependencies } from './common/dependencies';
import { updateLinkPreviews } from './links/linkPreviews';
import { settleMessageAttachments } from './media/attachmentLifecycle';
import { updateMessageNotifications } from './notifications/messageNotifications';
import { updateReminderNotifications } from './saved/updateReminderNotifications';
import { updateSearchEntries } from './search/searchIndex';
import { updateThread } from './threads/updateThread';
import type { MessageChange } from './messages/messageChange';
import { updateSummary } from './messages/updateSummary';

/** Each handler is idempotent, since a failure of one retries all. */
const messageChangeHandlers: ((dependencies: Dependencies, change: MessageChange) => Promise<void>)[] = [
  // Handlers run concurrently.
  updateLinkPreviews,
  settleMessageAttachments,
  updateMessageNotifications,
  updateReminderNotifications,
  updateSearchEntries,
  updateSummary,
  updateThread,
];

export async function handleMessageChange(dependencies: Dependencies, change: MessageChange): Promise<void> {
  const results = await Promise.allSettled(
    messageChangeHandlers.map((handleChange) => handleChange(dependencies, change)),
  );
  const errors = results.flatMap((result): unknown[] => (result.status === 'rejected' ? [result.reason] : []));
  if (errors.length > 0)
    throw new AggregateError(
      errors,
      `Handlers failed for messageId ${change.after.id}: ${errors.map(String).join('; ')}`,
    );
}
