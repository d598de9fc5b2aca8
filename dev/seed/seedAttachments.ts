// ─── seedAttachments ─────────────────────────────────────────────────────────
// Uploads files through the real callables, and posts messages that embed them.

import { randomUUID } from 'node:crypto';
import type { ConversationKey } from '@domain/conversations/conversation';
import {
  GENERIC_MIME,
  PLAIN_FILE_METADATA,
  type MediaMetadata,
  type MessageAttachment,
} from '@domain/media/attachment';
import type { Message } from '@domain/messages/message';
import type { TokenClaims } from '@functions/common/callable';
import { reconcileMessageAttachments } from '@functions/media/attachmentLifecycle';
import type { LocalBackend } from './localBackend';

export interface FileSeed {
  name: string;
  content: Uint8Array;
  mime?: string;
  metadata?: Partial<MediaMetadata>;
  /** A JPEG. */
  thumbnail?: Uint8Array;
}

export async function uploadFileSeed(
  backend: LocalBackend,
  uploader: TokenClaims,
  binding: ConversationKey & { messageId: string },
  { name, content, mime = GENERIC_MIME, metadata, thumbnail = new Uint8Array() }: FileSeed,
): Promise<MessageAttachment> {
  const attachment = {
    ...PLAIN_FILE_METADATA,
    ...metadata,
    id: randomUUID(),
    name,
    mime,
    sizeBytes: content.length,
    hasThumbnail: thumbnail.length > 0,
  };
  const { missingParts } = await backend.callFunction(uploader, 'startUpload', {
    ...binding,
    attachment,
    thumbnailSizeBytes: thumbnail.length,
  });
  for (const { variant, offset, sizeBytes, url } of missingParts) {
    const body = (variant === 'original' ? content : thumbnail).slice(offset, offset + sizeBytes);
    await fetch(url, { method: 'PUT', body });
  }
  await backend.callFunction(uploader, 'completeUpload', {
    workspaceId: binding.workspaceId,
    attachmentId: attachment.id,
  });
  return attachment;
}

/** `fields` sets the caption, the time or any other field of the message. */
export async function postFiles(
  backend: LocalBackend,
  author: TokenClaims,
  key: ConversationKey,
  files: FileSeed[],
  fields: Partial<Message> = {},
): Promise<Message> {
  const messageId = fields.id ?? randomUUID();
  const attachments: MessageAttachment[] = [];
  for (const file of files) attachments.push(await uploadFileSeed(backend, author, { ...key, messageId }, file));
  const message = await backend.insertMessage(key, {
    text: '',
    ...fields,
    id: messageId,
    authorId: author.userId,
    attachmentIds: attachments.map(({ id }) => id),
    attachments,
  });
  await reconcileMessageAttachments(backend.dependencies, { ...key, before: null, after: message });
  return message;
}
