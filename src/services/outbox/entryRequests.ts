// ─── entryRequests ───────────────────────────────────────────────────────────
// The requests that apply each kind of outbox entry. All are idempotent.

import { isEqual, noop, pick } from 'es-toolkit';
import type { Receipt } from '@domain/billing/receipt';
import type { Message, MessageContent, MessageKey, OutgoingMessage } from '@domain/messages/message';
import type { SavedMessage } from '@domain/saved/savedMessage';
import { buildScheduledMessage, type ScheduledMessage } from '@domain/scheduled/scheduledMessage';
import type { DocumentWrite } from '../common/documentWrites';
import type { MediaStore } from '../media/mediaStore';
import type { EntryOfKind, MessageEntry, OutboxEntry } from './outboxEntry';

/** A write settles when the server responds. It cannot be cancelled, and stays pending while disconnected. */
export interface MessageWriter {
  writeMessage: (message: OutgoingMessage) => Promise<void>;
  editMessage: (key: MessageKey, changes: Pick<MessageContent, 'text' | 'mentions'>) => Promise<void>;
  deleteMessage: (key: MessageKey) => Promise<void>;
  writeScheduledMessage: (message: ScheduledMessage) => Promise<void>;
  /** Does nothing if the user has no such schedule. */
  cancelSchedule: (key: MessageKey) => Promise<void>;
  fetchStoredMessage: (key: MessageKey) => Promise<Message | null>;
  restartConnection: () => Promise<void>;
}

export interface OutboxServer {
  writer: MessageWriter;
  mediaStore: MediaStore;
  /** `commitWrite` and `writeSavedMessage` settle as the writes of `writer` do. */
  commitWrite: (write: DocumentWrite) => Promise<void>;
  writeSavedMessage: (saved: SavedMessage, isRemoved: boolean) => Promise<void>;
  submitReceipt: (workspaceId: string, receipt: Receipt) => Promise<unknown>;
  onAcknowledged: (message: OutgoingMessage) => void;
}

interface RequestContext extends OutboxServer {
  /** Settles as `write` does, and counts the timeouts until then. */
  waitForWrite: (write: Promise<unknown>) => Promise<void>;
}

async function sendChange(
  entry: EntryOfKind<'edit' | 'deletion'>,
  { writer, waitForWrite }: RequestContext,
): Promise<void> {
  try {
    await waitForWrite(entry.kind === 'edit' ? writer.editMessage(entry, entry.content) : writer.deleteMessage(entry));
  } catch (writeError) {
    // The rules refuse any change of a message that is already deleted.
    if ((await writer.fetchStoredMessage(entry))?.deletedAt === null) throw writeError;
  }
}

async function sendMessage(
  entry: MessageEntry,
  { writer, waitForWrite, onAcknowledged }: RequestContext,
): Promise<void> {
  if (entry.sendAt !== undefined)
    return waitForWrite(writer.writeScheduledMessage(buildScheduledMessage(entry, entry.sendAt)));
  try {
    await waitForWrite(writer.writeMessage(entry));
  } catch (writeError) {
    // After a lost acknowledgement the repeated write is refused although the message is stored.
    const key = { ...entry, messageId: entry.id };
    const storedMessage = await writer.fetchStoredMessage(key);
    if (!storedMessage) throw writeError;
    const changes = pick(entry.content, ['text', 'mentions']);
    if (
      entry.isCorrected &&
      storedMessage.deletedAt === null &&
      !isEqual(changes, pick(storedMessage, ['text', 'mentions']))
    )
      await waitForWrite(writer.editMessage(key, changes));
    return;
  }
  onAcknowledged(entry);
}

async function sendCancellation(
  entry: EntryOfKind<'cancellation'>,
  { writer, mediaStore, waitForWrite }: RequestContext,
): Promise<void> {
  const key = { ...entry, messageId: entry.id };
  if (entry.isUploaded && entry.sendAt !== undefined) await waitForWrite(writer.cancelSchedule(key));
  if (entry.isUploaded && (await writer.fetchStoredMessage(key))?.deletedAt === null)
    await waitForWrite(writer.deleteMessage(key));
  for (const attachmentId of entry.attachmentIds)
    await mediaStore.remove({ workspaceId: entry.workspaceId, attachmentId });
}

async function sendWrites(
  { writes, workspaceId, attachmentIds = [] }: EntryOfKind<'write'>,
  { commitWrite, mediaStore, waitForWrite }: RequestContext,
): Promise<void> {
  await waitForWrite(Promise.all(writes.map((write) => commitWrite(write))));
  // After a failure, the cleanup of abandoned uploads deletes the file within a day.
  for (const attachmentId of attachmentIds) await mediaStore.remove({ workspaceId, attachmentId }).catch(noop);
}

/** Resolves once the server has applied `entry`. The files of a message must be uploaded already. */
export async function sendEntry(entry: OutboxEntry, context: RequestContext): Promise<unknown> {
  switch (entry.kind) {
    case 'message':
      return sendMessage(entry, context);
    case 'cancellation':
      return sendCancellation(entry, context);
    case 'savedMessage':
      return context.waitForWrite(context.writeSavedMessage(entry.saved, entry.isRemoved));
    case 'write':
      return sendWrites(entry, context);
    case 'payment':
      return context.submitReceipt(entry.workspaceId, entry.receipt);
    default:
      return sendChange(entry, context);
  }
}
