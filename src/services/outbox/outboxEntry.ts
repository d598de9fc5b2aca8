// ─── outboxEntry ─────────────────────────────────────────────────────────────
// An operation of the user that the server has not acknowledged, as the device stores it.

import { randomUUID } from 'expo-crypto';
import * as z from '@domain/common/zod';
import { receiptSchema } from '@domain/billing/receipt';
import { DomainError, isErrorCode, type ErrorCode } from '@domain/common/errors';
import type { FileVariant } from '@domain/media/mediaCallables';
import type { MessageContent, OutgoingMessage, TimelineKey } from '@domain/messages/message';
import type { SavedMessage } from '@domain/saved/savedMessage';
import type { LocalFile } from '@/types/localFile';
import { documentWriteSchema } from '../common/documentWrites';

const commonSchema = z.object({
  id: z.string(),
  workspaceId: z.string(),
  queuedAt: z.number(),
  /**
   * `draft`: the user has not sent it. `failed`: a new message that is still retried after three failures.
   * `rejected`: it was not applied and will not be. It stays until retried or discarded, and blocks no later entry.
   */
  status: z.enum(['draft', 'pending', 'failed', 'rejected']),
  /** The cause of the status `rejected`. */
  error: z
    .object({
      code: z.custom<ErrorCode>(isErrorCode).catch('internal'),
      values: z.record(z.string(), z.union([z.string(), z.number()])),
    })
    .nullable(),
});
const timelineEntrySchema = commonSchema.extend({ conversationId: z.string(), parentId: z.string().nullable() });
const fileSchema: z.ZodType<LocalFile> = z.object({
  name: z.string(),
  mime: z.string(),
  sizeBytes: z.number(),
  uri: z.string(),
});

export const outboxEntrySchema = z.discriminatedUnion('kind', [
  // `id` is the id of the message's document, so the rules refuse a repeated write.
  timelineEntrySchema.extend({
    kind: z.literal('message'),
    authorId: z.string(),
    content: z.custom<MessageContent>((content) => z.object({ text: z.string() }).safeParse(content).success),
    isBroadcast: z.boolean().optional(),
    /** Set for a message that the server is to send later. */
    sendAt: z.number().optional(),
    /** By `getFileKey`. */
    files: z.record(z.string(), fileSchema),
    /** The attachments whose preparation must be completed before the upload. */
    incompleteIds: z.array(z.string()),
    /** True for a message without files. */
    isUploaded: z.boolean(),
    /** Whether `content` has changed since it was queued, in which case the server may have the earlier text. */
    isCorrected: z.boolean(),
  }),
  // Replaces the entry of a message that the user has cancelled, and deletes its document and uploads, if any.
  timelineEntrySchema.extend({
    kind: z.literal('cancellation'),
    attachmentIds: z.array(z.string()),
    sendAt: z.number().optional(),
    isUploaded: z.boolean(),
  }),
  timelineEntrySchema.extend({
    kind: z.literal('edit'),
    messageId: z.string(),
    content: z.object({ text: z.string(), mentions: z.array(z.string()) }),
    /** The message's `editedAt` before this edit. */
    previousEditedAt: z.number().nullable(),
  }),
  timelineEntrySchema.extend({ kind: z.literal('deletion'), messageId: z.string() }),
  commonSchema.extend({ kind: z.literal('savedMessage'), saved: z.custom<SavedMessage>(), isRemoved: z.boolean() }),
  commonSchema.extend({
    kind: z.literal('write'),
    /** Sent together but not atomically, so that one deleted document does not fail the others. */
    writes: z.array(documentWriteSchema),
    /** Names the change in Unsent. Null for one that is not listed, and is dropped if the server refuses it. */
    subject: z
      .enum([
        'block',
        'favorite',
        'homeLayout',
        'markRead',
        'markUnread',
        'preferences',
        'profile',
        'schedule',
        'task',
        'vote',
      ])
      .nullable(),
    conversationId: z.string().optional(),
    /** Shown in Unsent, in the form of a message's stored text. */
    text: z.string().optional(),
    /** The uploads to delete once the writes are applied. */
    attachmentIds: z.array(z.string()).optional(),
  }),
  commonSchema.extend({ kind: z.literal('payment'), receipt: receiptSchema }),
]);

export type OutboxEntry = z.output<typeof outboxEntrySchema>;
export type EntryOfKind<Kind extends OutboxEntry['kind']> = Extract<OutboxEntry, { kind: Kind }>;
export type MessageEntry = EntryOfKind<'message'>;
export type DeliveryStatus = Exclude<OutboxEntry['status'], 'draft'>;
export type UnsentEntry = EntryOfKind<'message' | 'edit' | 'deletion' | 'savedMessage' | 'write'> & {
  status: DeliveryStatus;
};
export type MessageWithFiles = OutgoingMessage & Partial<Pick<MessageEntry, 'files' | 'incompleteIds' | 'sendAt'>>;
export type MessageWithStoredFiles = MessageWithFiles & Pick<MessageEntry, 'files' | 'incompleteIds'>;
/** An entry without the fields that the outbox assigns. */
export type Operation<Entry = OutboxEntry> = Entry extends unknown
  ? Omit<Entry, 'queuedAt' | 'status' | 'error'>
  : never;
export type WriteOperation = Operation<EntryOfKind<'write'>>;

/** Keeps files across a restart of the app, and locks each entry for one browser tab. */
export interface OutboxPlatform {
  retainFile: (fileKey: string, file: LocalFile) => Promise<void>;
  /** Resolves to null when the content of `file` no longer exists. */
  restoreFile: (fileKey: string, file: LocalFile) => Promise<LocalFile | null>;
  /** Deletes the retained copy. With `file`, also the copy that a picker made of it. */
  releaseFile: (fileKey: string, file?: LocalFile) => Promise<void>;
  /** Requests the lock, with preemption if `shouldSteal`. Calls `onChange` until the returned function is called. */
  lockEntry: (entryId: string, shouldSteal: boolean, onChange: (isHeld: boolean) => void) => () => void;
}

export function getFileKey(variant: FileVariant, attachmentId: string): string {
  return `${attachmentId}.${variant}`;
}

/** A message has at most one queued change: a later edit or a deletion replaces it. */
export function getChangeId(messageId: string): string {
  return `change:${messageId}`;
}

/** An operation with a `replacementKey` replaces the queued one with that key, so it must overwrite all its effects. */
export function buildWriteOperation(
  operation: Omit<WriteOperation, 'kind' | 'id'>,
  replacementKey: string = randomUUID(),
): WriteOperation {
  return { ...operation, kind: 'write', id: `write:${operation.workspaceId}:${replacementKey}` };
}

export function getEntryFiles(entry: OutboxEntry | undefined): MessageEntry['files'] {
  return entry?.kind === 'message' ? entry.files : {};
}

export function getEntryError({ error }: OutboxEntry): DomainError | null {
  return error && new DomainError(error.code, error.code, error.values);
}

export function isAwaitingUpload(entry: OutboxEntry): entry is MessageEntry & { isUploaded: false } {
  return entry.kind === 'message' && !entry.isUploaded;
}

/** Whether `entry` is hidden from the user, and therefore discarded if the server refuses it. */
export function isBackgroundEntry(entry: OutboxEntry): boolean {
  return entry.kind === 'cancellation' || (entry.kind === 'write' && entry.subject === null);
}

/** Whether the user expects the entry to take effect. A payment is excluded: the app store retains its receipt. */
export function isUnsentEntry(entry: OutboxEntry): entry is UnsentEntry {
  return entry.status !== 'draft' && entry.kind !== 'payment' && !isBackgroundEntry(entry);
}

export function listTimelineMessages(entries: OutboxEntry[], key: TimelineKey): MessageEntry[] {
  return entries
    .filter((entry) => entry.kind === 'message')
    .filter(
      ({ workspaceId, conversationId, parentId }) =>
        workspaceId === key.workspaceId && conversationId === key.conversationId && parentId === key.parentId,
    );
}

/** True for a pending message with `sendAt` and no remaining upload. Its timeline does not show it. */
export function isAwaitingSchedule({ sendAt, isUploaded, status }: MessageEntry): boolean {
  return sendAt !== undefined && isUploaded && status === 'pending';
}

export function isVoiceDraft(entry: OutboxEntry): boolean {
  return entry.kind === 'message' && entry.status === 'draft' && entry.content.attachments[0]?.kind === 'voice';
}

export function listPayments(entries: OutboxEntry[], workspaceId: string): EntryOfKind<'payment'>[] {
  return entries.filter((entry) => entry.kind === 'payment').filter((entry) => entry.workspaceId === workspaceId);
}

/** Whether `code` is the app store's result for the receipt. After any other error the user may have paid. */
export function isPaymentRefusal({ code }: DomainError): boolean {
  return code === 'receipt-invalid' || code === 'payment-pending';
}
