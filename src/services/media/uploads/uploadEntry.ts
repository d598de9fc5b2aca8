// ─── uploadEntry ─────────────────────────────────────────────────────────────
// A message whose files are not uploaded yet, and what the upload queue needs from the platform.

import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { parseInput } from '@domain/common/validation';
import { messageAttachmentSchema } from '@domain/media/attachment';
import type { FileVariant } from '@domain/media/mediaCallables';
import type { OutgoingMessage } from '@domain/messages/message';
import type { LocalFile } from '@/types/localFile';
import { storedEntrySchema } from '../../messages/sendQueue';
import type { FilePreview } from '../previews/filePreview';

export interface PreparedFile {
  file: LocalFile;
  preview: FilePreview;
}

export interface UploadEntry extends OutgoingMessage {
  queuedAt: number;
  /** By `getFileKey`. */
  files: Record<string, LocalFile>;
  /** The attachments whose preparation must be completed before the upload. */
  incompleteIds: string[];
  /** A draft is stored like any entry, but the user has not sent it. */
  isDraft: boolean;
}

/** Keeps an entry's files across a restart of the app. */
export interface UploadPersistence {
  retainFile: (fileKey: string, file: LocalFile) => Promise<void>;
  /** Resolves to null when the content of `file` is gone. */
  restoreFile: (fileKey: string, file: LocalFile) => Promise<LocalFile | null>;
  releaseFile: (fileKey: string) => Promise<void>;
  /** Resolves, to the function that unlocks it, once no other browser tab holds the message. */
  lockMessage: (messageId: string) => Promise<() => void>;
}

export const uploadEntrySchema = storedEntrySchema.omit({ isRejected: true }).extend({
  files: z.record(z.string(), z.object({ name: z.string(), mime: z.string(), sizeBytes: z.number(), uri: z.string() })),
  incompleteIds: z.array(z.string()).default([]),
  isDraft: z.boolean().default(false),
});

export function getFileKey(variant: FileVariant, attachmentId: string): string {
  return `${attachmentId}.${variant}`;
}

/** A file keeps the id of the attachment at its index in `message`, if there is one. */
export function buildUploadEntry(message: OutgoingMessage, preparedFiles: PreparedFile[]): UploadEntry {
  const files: UploadEntry['files'] = {};
  const incompleteIds: string[] = [];
  const attachments = preparedFiles.map(({ file, preview: { metadata, thumbnail, isIncomplete } }, index) => {
    const id = message.content.attachmentIds[index] ?? randomUUID();
    files[getFileKey('original', id)] = file;
    if (thumbnail) files[getFileKey('thumbnail', id)] = thumbnail;
    if (isIncomplete) incompleteIds.push(id);
    return parseInput(messageAttachmentSchema, { ...metadata, ...file, id, hasThumbnail: thumbnail !== null });
  });
  const content = { ...message.content, attachments, attachmentIds: attachments.map(({ id }) => id) };
  return { ...message, content, files, incompleteIds, isDraft: false, queuedAt: Date.now() };
}
