// ─── messageFiles ────────────────────────────────────────────────────────────
// Adds local files to an outgoing message, and removes them.

import { omit, union, without } from 'es-toolkit';
import { parseInput } from '@domain/common/validation';
import { messageAttachmentSchema, type MessageAttachment } from '@domain/media/attachment';
import type { LocalFile } from '@/types/localFile';
import { getFileKey, type MessageWithFiles, type MessageWithStoredFiles } from '../../outbox/outboxEntry';
import type { FilePreview } from '../previews/filePreview';

export interface PreparedFile {
  file: LocalFile;
  preview: FilePreview;
}

function setAttachments(message: MessageWithFiles, attachments: MessageAttachment[]): MessageWithFiles {
  return { ...message, content: { ...message.content, attachments, attachmentIds: attachments.map(({ id }) => id) } };
}

export function detachFile(message: MessageWithFiles, attachmentId: string): MessageWithStoredFiles {
  const attachments = message.content.attachments.filter(({ id }) => id !== attachmentId);
  return {
    ...setAttachments(message, attachments),
    files: omit(message.files ?? {}, [getFileKey('original', attachmentId), getFileKey('thumbnail', attachmentId)]),
    incompleteIds: without(message.incompleteIds ?? [], attachmentId),
  };
}

/** Appends the attachment `id`, or replaces it at its index. */
export function attachFile(
  message: MessageWithFiles,
  id: string,
  { file, preview: { metadata, thumbnail, isIncomplete } }: PreparedFile,
): MessageWithStoredFiles {
  const { files, incompleteIds } = detachFile(message, id);
  const attachment = parseInput(messageAttachmentSchema, {
    ...metadata,
    ...file,
    id,
    hasThumbnail: thumbnail !== null,
  });
  const attachmentsById = new Map([...message.content.attachments, attachment].map((item) => [item.id, item]));
  files[getFileKey('original', id)] = file;
  if (thumbnail) files[getFileKey('thumbnail', id)] = thumbnail;
  return {
    ...setAttachments(message, [...attachmentsById.values()]),
    files,
    incompleteIds: union(incompleteIds, isIncomplete ? [id] : []),
  };
}
