// ─── attachment ──────────────────────────────────────────────────────────────
// A stored file, the part of it that its message embeds, and their limits.

import * as z from '../common/zod';
import type { CollectionPath } from '../common/documents';
import { idSchema } from '../common/validation';
import type { ConversationKey } from '../conversations/conversation';
import { WORKSPACES_PATH } from '../workspaces/workspace';
import { ATTACHMENT_KINDS } from './fileSummary';

export const MAX_FILE_SIZE_BYTES = 2e9;
export const MAX_THUMBNAIL_SIZE_BYTES = 1e6;
export const MAX_ATTACHMENT_COUNT = 10;
export const MAX_FILE_NAME_LENGTH = 255;
export const MAX_WAVEFORM_LENGTH = 128;
export const GENERIC_MIME = 'application/octet-stream';

/** The metadata for a bubble's size and label. A value that is unknown or does not apply is null. */
export const mediaMetadataSchema = z.object({
  kind: z.enum(ATTACHMENT_KINDS),
  /** In pixels as displayed, after rotation. */
  width: z.number().positive().nullable(),
  height: z.number().positive().nullable(),
  durationSec: z.number().nonnegative().nullable(),
  pageCount: z.int().positive().nullable(),
  /** Amplitudes from 0 to 100. */
  waveform: z.array(z.number().min(0).max(100)).max(MAX_WAVEFORM_LENGTH).nullable(),
});

export const mimeSchema = z.string().regex(/^[\w.+-]{1,127}\/[\w.+-]{1,127}$/);

export const messageAttachmentSchema = mediaMetadataSchema.extend({
  id: idSchema,
  name: z.string().min(1).max(MAX_FILE_NAME_LENGTH),
  mime: mimeSchema,
  sizeBytes: z.int().nonnegative().max(MAX_FILE_SIZE_BYTES, 'file-too-large'),
  /** A thumbnail is a JPEG. */
  hasThumbnail: z.boolean(),
});

export type MediaMetadata = z.output<typeof mediaMetadataSchema>;
export type AttachmentKind = MediaMetadata['kind'];
/** The display metadata that a message embeds. */
export type MessageAttachment = z.output<typeof messageAttachmentSchema>;
export type MissingFile = Pick<MessageAttachment, 'id' | 'name'>;

/** Bound at reservation to its uploader, conversation and message. Only functions write it. */
export interface Attachment extends MessageAttachment, ConversationKey {
  messageId: string;
  uploaderId: string;
  /** Clients can read `sent` attachments only, so a query constrains `conversationId` and `status`. */
  status: 'uploading' | 'uploaded' | 'sent' | 'released';
  /** Relative to the object store's bucket, as is `thumbUrl`. A download needs a signed URL. */
  url: string;
  thumbUrl: string | null;
  createdAt: number;
}

/** The metadata of a file without a preview. */
export const PLAIN_FILE_METADATA: MediaMetadata = {
  kind: 'file',
  width: null,
  height: null,
  durationSec: null,
  pageCount: null,
  waveform: null,
};

export function getAttachmentsPath(workspaceId: string): CollectionPath<Attachment> {
  return `${WORKSPACES_PATH}/${workspaceId}/attachments`;
}
