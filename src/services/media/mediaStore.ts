// ─── mediaStore ──────────────────────────────────────────────────────────────
// What the app needs from media storage.

import type { ConversationKey } from '@domain/conversations/conversation';
import type { MessageAttachment } from '@domain/media/attachment';
import type { LocalFile } from '@/types/localFile';

export interface AttachmentKey {
  workspaceId: string;
  attachmentId: string;
}

/** `id` is an attachment id, or a user id for the `avatar` variant. */
export interface MediaId {
  workspaceId: string;
  variant: 'original' | 'thumbnail' | 'avatar';
  id: string;
}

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
  upload: (file: MediaUpload, onProgress: (sentBytes: number) => void, signal?: AbortSignal) => Promise<void>;
  urlFor: (id: MediaId) => Promise<SignedUrl>;
  /** Removes an attachment whose message has not been sent, and frees its bytes. */
  remove: (id: AttachmentKey) => Promise<void>;
}
