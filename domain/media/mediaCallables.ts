// ─── mediaCallables ──────────────────────────────────────────────────────────
// Contracts for uploading files, downloading them and setting the profile photo.

import * as z from '../common/zod';
import type { CallableContracts } from '../common/contract';
import { idSchema } from '../common/validation';
import { conversationKeySchema } from '../conversations/conversationCallables';
import { workspaceKeySchema } from '../workspaces/workspaceCallables';
import { MAX_THUMBNAIL_SIZE_BYTES, messageAttachmentSchema } from './attachment';

export const MAX_SIGNED_URL_COUNT = 100;
const MAX_PROFILE_PHOTO_BASE64_LENGTH = 400_000;

const fileVariantSchema = z.enum(['original', 'thumbnail']);
const attachmentKeySchema = workspaceKeySchema.extend({ attachmentId: idSchema });

/** `id` is an attachment id, or a user id for the `avatar` variant. */
const mediaReferenceSchema = z.object({ variant: z.enum([...fileVariantSchema.options, 'avatar']), id: idSchema });

/** A byte range of a file, and the URL that accepts exactly `sizeBytes` for it in a PUT request. */
export const signedPartSchema = z.object({
  variant: fileVariantSchema,
  offset: z.int(),
  sizeBytes: z.int(),
  url: z.string(),
});

export type FileVariant = z.output<typeof fileVariantSchema>;
export type AttachmentKey = z.output<typeof attachmentKeySchema>;
export type MediaReference = z.output<typeof mediaReferenceSchema>;
export type SignedPart = z.output<typeof signedPartSchema>;

export const mediaCallables = {
  /** Reserves the quota. A repeated call returns only the parts that the store does not have. */
  startUpload: {
    access: 'postMessages',
    request: conversationKeySchema.extend({
      messageId: idSchema,
      attachment: messageAttachmentSchema,
      thumbnailSizeBytes: z.int().nonnegative().max(MAX_THUMBNAIL_SIZE_BYTES),
    }),
    response: z.object({ missingParts: z.array(signedPartSchema) }),
  },
  completeUpload: { access: 'postMessages', request: attachmentKeySchema, response: z.void() },
  cancelUpload: { access: 'postMessages', request: attachmentKeySchema, response: z.void() },
  /** A URL is null when the caller cannot read its file. */
  signMediaUrls: {
    access: 'openWorkspace',
    request: workspaceKeySchema.extend({ references: z.array(mediaReferenceSchema).max(MAX_SIGNED_URL_COUNT) }),
    response: z.object({ urls: z.array(z.string().nullable()), lifetimeMs: z.number() }),
  },
  /** Null removes the photo. */
  setProfilePhoto: {
    access: 'account',
    // `/9j/` encodes the JPEG signature.
    request: z.object({ jpegBase64: z.base64().startsWith('/9j/').max(MAX_PROFILE_PHOTO_BASE64_LENGTH).nullable() }),
    response: z.void(),
  },
} as const satisfies CallableContracts;
