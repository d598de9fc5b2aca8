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

/** Copying a larger file for a possible restart would cost too much time and space. */
export const MAX_RETAINED_FILE_SIZE_BYTES = 200e6;

export interface PreparedFile {
  file: LocalFile;
  preview: FilePreview;
}

export interface UploadEntry extends OutgoingMessage {
  queuedAt: number;
  /** By `getFileKey`. */
  files: Record<string, LocalFile>;
}

/** Keeps an entry's files across a restart of the app. */
export interface UploadPersistence {
  retainFile: (fileKey: string, file: LocalFile) => Promise<void>;
  /** Resolves to null when the content of `file` is gone. */
  restoreFile: (fileKey: string, file: LocalFile) => Promise<LocalFile | null>;
  releaseFile: (fileKey: string) => Promise<void>;
  /** Resolves, to the function that unlocks it, once no other browser tab is uploading the message. */
  lockMessage: (messageId: string) => Promise<() => void>;
}

export const uploadEntrySchema = storedEntrySchema.omit({ isRejected: true }).extend({
  files: z.record(z.string(), z.object({ name: z.string(), mime: z.string(), sizeBytes: z.number(), uri: z.string() })),
});

export function getFileKey(variant: FileVariant, attachmentId: string): string {
  return `${attachmentId}.${variant}`;
}

export function buildUploadEntry(message: OutgoingMessage, preparedFiles: PreparedFile[]): UploadEntry {
  const files: UploadEntry['files'] = {};
  const attachments = preparedFiles.map(({ file, preview: { metadata, thumbnail } }) => {
    const id = randomUUID();
    files[getFileKey('original', id)] = file;
    if (thumbnail) files[getFileKey('thumbnail', id)] = thumbnail;
    return parseInput(messageAttachmentSchema, {
      ...file,
      ...metadata,
      id,
      // Without parameters such as `;codecs=opus`.
      mime: file.mime.split(';')[0],
      hasThumbnail: thumbnail !== null,
    });
  });
  const content = { ...message.content, attachments, attachmentIds: attachments.map(({ id }) => id) };
  return { ...message, content, files, queuedAt: Date.now() };
}
