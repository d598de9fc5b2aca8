// ─── messageTrigger ──────────────────────────────────────────────────────────
// Runs everything that derives from a message. One trigger serves all handlers, so a write costs one invocation.

import type { ConversationKey } from '@domain/conversations/conversation';
import { EMPTY_MESSAGE_CONTENT, type Message } from '@domain/messages/message';
import { enqueueAppEvents } from '../apps/appEvents';
import { updateAppImages } from '../apps/appImages';
import type { Dependencies } from '../common/dependencies';
import { getSummaryReference } from '../conversations/conversationStore';
import { detachMessageDecision } from '../decisions/deletedSources';
import { updateLinkPreviews } from '../links/linkPreviews';
import { reconcileMessageAttachments } from '../media/attachmentLifecycle';
import { eraseMeetingTitle } from '../meetings/meetings';
import { eraseDeletedNotes } from '../notes/notesCards';
import { updateMessageNotifications } from '../notifications/messageNotifications';
import { deletePollVotes } from '../polls/polls';
import { updateReminderNotifications } from '../saved/updateReminderNotifications';
import { updateSearchEntries } from '../search/searchIndex';
import { updateBroadcastCopy } from '../threads/broadcastCopies';
import { updateThread } from '../threads/updateThread';
import type { MessageChange } from '../messages/messageChange';
import { updateSummary } from '../messages/updateSummary';

/** Each handler also deletes its derived data. It is idempotent, since a failure of one retries all. */
const messageChangeHandlers: ((dependencies: Dependencies, change: MessageChange) => Promise<void>)[] = [
  // Handlers run concurrently.
  enqueueAppEvents,
  updateAppImages,
  updateLinkPreviews,
  reconcileMessageAttachments,
  detachMessageDecision,
  eraseDeletedNotes,
  eraseMeetingTitle,
  deletePollVotes,
  updateBroadcastCopy,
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

/** Removes all data that was derived from `message`, the last state of a document that is a tombstone or missing. */
function deleteDerivedData(
  dependencies: Dependencies,
  key: ConversationKey,
  message: Message,
  deletedAt: number,
): Promise<void> {
  return handleMessageChange(dependencies, {
    ...key,
    before: { ...message, deletedAt: null },
    after: { ...message, ...EMPTY_MESSAGE_CONTENT, kind: 'deleted', deletedAt },
  });
}

/** `before` is null for a new document, and `after` for a removed one. */
export async function handleMessageWrite(
  dependencies: Dependencies,
  { workspaceId, conversationId }: ConversationKey,
  before: Message | null,
  after: Message | null,
): Promise<void> {
  const key = { workspaceId, conversationId };
  if (!before) {
    // insertImportedMessages derives the data of its messages.
    if (after && after.origin !== 'import') await handleMessageChange(dependencies, { ...key, before, after });
  } else if (!after) {
    // A workspace's purge removes the summary before the messages, and all derived data itself.
    if ((await getSummaryReference(dependencies.firestore, key).get()).exists)
      await deleteDerivedData(dependencies, key, before, before.updatedAt);
  } else if (before.deletedAt === null && after.deletedAt !== null) {
    await deleteDerivedData(dependencies, key, before, after.deletedAt);
  } else {
    await handleMessageChange(dependencies, { ...key, before, after });
  }
}
