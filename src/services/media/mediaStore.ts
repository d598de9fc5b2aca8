// ─── mediaStore ──────────────────────────────────────────────────────────────
// The interface to media storage.

import type { ConversationKey } from '@domain/conversations/conversation';
import type { MessageAttachment } from '@domain/media/attachment';
import type { AttachmentKey, MediaReference, SignedPart } from '@domain/media/mediaCallables';
import type { LocalFile } from '@/types/localFile';

export type MediaId = MediaReference & { workspaceId: string };

export interface SignedUrl {
  url: string;
  /** The remaining lifetime. A duration, since the device's clock may be wrong. */
  lifetimeMs: number;
}

export interface MediaUpload extends ConversationKey {
  messageId: string;
  attachment: MessageAttachment;
  original: LocalFile;
  thumbnail: LocalFile | null;
}

export interface MediaStore {
  /** Calling it again with the same attachment id resumes after the parts that are already stored. */
  upload: (file: MediaUpload, onProgress: UploadProgressListener, signal?: AbortSignal) => Promise<void>;
  urlFor: (id: MediaId) => Promise<SignedUrl>;
  /** Removes an attachment whose message has not been sent, and frees its bytes. */
  remove: (id: AttachmentKey) => Promise<void>;
}

export interface PartRequest extends Omit<SignedPart, 'variant'> {
  file: LocalFile;
  signal: AbortSignal;
  onProgress: (sentBytes: number) => void;
}

/** Sends a byte range of a file in a PUT request, and resolves to the HTTP status. */
export type PartSender = (request: PartRequest) => Promise<number>;

/** `acceptedBytes` is the part of `sentBytes` that the store has confirmed, which no later attempt repeats. */
export type UploadProgressListener = (sentBytes: number, acceptedBytes: number) => void;
