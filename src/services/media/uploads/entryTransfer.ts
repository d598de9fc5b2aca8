// ─── entryTransfer ───────────────────────────────────────────────────────────
// The steps of an upload that need a connection, and so load on demand: the rest of the preparation, and the transfer.

import { sumBy } from 'es-toolkit';
import { MINUTE_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import type { MessageAttachment } from '@domain/media/attachment';
import type { FileVariant } from '@domain/media/mediaCallables';
import type { LocalFile } from '@/types/localFile';
import { getFileKey, type MessageWithFiles, type MessageWithStoredFiles } from '../../outbox/outboxEntry';
import type { MediaStore } from '../mediaStore';
import { generatePreview } from '../previews/generatePreview';
import { convertRecording } from '../voice/convertRecording';
import { measureRecording } from '../voice/voicePreview';
import { attachFile, type PreparedFile } from './messageFiles';
import { removeVideoLocation } from './videoLocation';

const DOWNLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

type FilesByKey = Record<string, LocalFile>;

function requireFile(variant: FileVariant, { id }: MessageAttachment, localFiles: FilesByKey): LocalFile {
  const file = localFiles[getFileKey(variant, id)];
  if (!file) throw new DomainError('file-unavailable', `The ${variant} of attachmentId ${id} was not retained`);
  return file;
}

async function completeFile(file: LocalFile, attachment: MessageAttachment): Promise<PreparedFile> {
  const isVoice = attachment.kind === 'voice';
  const preview = await (isVoice
    ? measureRecording(file, attachment, DOWNLOAD_TIMEOUT_MS)
    : generatePreview(file, DOWNLOAD_TIMEOUT_MS));
  if (preview.isIncomplete) throw new DomainError('unreachable', `Cannot download the renderer for mime ${file.mime}`);
  return { file: isVoice ? await convertRecording(file) : file, preview };
}

/** Rejects with a connection error while code is missing, so that no file is sent without its full preparation. */
export async function completeEntry(
  entry: MessageWithStoredFiles,
  localFiles: FilesByKey,
): Promise<MessageWithStoredFiles> {
  let completedEntry = entry;
  for (const attachment of entry.content.attachments.filter(({ id }) => entry.incompleteIds.includes(id))) {
    const preparedFile = await completeFile(requireFile('original', attachment, localFiles), attachment);
    completedEntry = attachFile(completedEntry, attachment.id, preparedFile);
  }
  return completedEntry;
}

export async function uploadEntryFiles(
  mediaStore: MediaStore,
  { id: messageId, workspaceId, conversationId, content }: MessageWithFiles,
  localFiles: FilesByKey,
  onProgress: (percentage: number, acceptedBytes: number) => void,
  signal: AbortSignal,
): Promise<void> {
  const uploads = content.attachments.map((attachment) => ({
    attachment,
    original: requireFile('original', attachment, localFiles),
    thumbnail: attachment.hasThumbnail ? requireFile('thumbnail', attachment, localFiles) : null,
  }));
  const totalBytes = sumBy(uploads, ({ original }) => original.sizeBytes);
  let completedBytes = 0;
  const reportProgress = (sentBytes: number, acceptedBytes: number): void =>
    onProgress(
      Math.floor((100 * (completedBytes + sentBytes)) / Math.max(totalBytes, 1)),
      completedBytes + acceptedBytes,
    );
  for (const upload of uploads) {
    // At each attempt, so that it also covers a file that was restored or chosen again.
    const original = await removeVideoLocation(upload.original);
    if (signal.aborted) return;
    await mediaStore.upload({ ...upload, original, workspaceId, conversationId, messageId }, reportProgress, signal);
    completedBytes += original.sizeBytes;
  }
}
