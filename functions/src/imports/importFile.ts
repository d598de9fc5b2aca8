// ─── importFile ──────────────────────────────────────────────────────────────
// Stores the queued files of imported messages, from the archive or from their export links, and attaches them.

import { groupBy, limitAsync, sum, takeWhile } from 'es-toolkit';
import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import { MINUTE_MS, SECOND_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import {
  getImportKey,
  getSkippedItemsPath,
  type ImportKey,
  type SkipReason,
  type SlackImport,
} from '@domain/imports/slackImport';
import {
  MAX_FILE_SIZE_BYTES,
  PLAIN_FILE_METADATA,
  type MediaMetadata,
  type MessageAttachment,
} from '@domain/media/attachment';
import type { Message, MessageKey } from '@domain/messages/message';
import { getCollection, requireData } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { hasWebImageSignature } from '../links/fetchPreviewImage';
import { deleteObjects, getAttachmentReference, type AttachmentObject } from '../media/attachmentStore';
import { PART_SIZE_BYTES } from '../media/multipartUploads';
import { storeObjectChunks } from '../media/objectStreams';
import { assertStorageAvailable, reserveStorage } from '../media/storageQuota';
import { getMessageReference } from '../messages/messageStore';
import { getBroadcastCopyId } from '../threads/broadcastCopies';
import { getImportedConversationsPath } from './importedConversations';
import { getQueuedFilesPath, openArchive, recordSkips, type QueuedFile } from './importStore';
import { readZipEntry, type ZipSource } from './zipReader';

/** The limit for a server that ignores `Range`, and for an image that gets a thumbnail. */
const MAX_BUFFERED_BYTES = 32e6;
const MAX_IMAGE_PIXEL_COUNT = 64e6;
const THUMBNAIL = { maxLength: 720, quality: 75, timeoutSec: 20 };
/** Within a job's lease. */
const DOWNLOAD_TIMEOUT_MS = 3.5 * MINUTE_MS;
const REQUEST_TIMEOUT_MS = MINUTE_MS;
const FILE_STEP_DURATION_MS = 10 * SECOND_MS;
const FILE_PAGE_SIZE = 50;
const CONCURRENT_FILE_COUNT = 3;

const REASONS_BY_CODE: Partial<Record<DomainError['code'], SkipReason>> = {
  'file-too-large': 'fileTooLarge',
  'file-unavailable': 'fileDownloadFailed',
  'import-damaged': 'fileNotExported',
  'storage-quota-exceeded': 'fileQuotaExceeded',
};

/** The guarded client buffers a body, so a file is requested in ranges. */
async function* downloadChunks(
  { fetchOutbound, clock }: Dependencies,
  { id, url, mime }: QueuedFile,
): AsyncGenerator<Buffer> {
  const deadline = clock.getTime() + DOWNLOAD_TIMEOUT_MS;
  // The message omits `url`, which has a token.
  const createError = (cause: string): DomainError => new DomainError('file-unavailable', `File ${id}: ${cause}`);
  for (let offset = 0; ;) {
    const response = await fetchOutbound(url ?? '', {
      headers: { range: `bytes=${offset}-${offset + PART_SIZE_BYTES - 1}` },
      maxBodyBytes: MAX_BUFFERED_BYTES,
      timeoutMs: REQUEST_TIMEOUT_MS,
    }).catch(() => Promise.reject(createError('the request failed')));
    if (response.status === 416 && offset === 0) return;
    // For a revoked token, Slack responds with its sign-in page.
    const isSignInPage = response.headers.get('content-type')?.startsWith('text/html') && mime !== 'text/html';
    if (!response.ok || isSignInPage) throw createError(`status ${response.status} or an HTML page`);
    const content = Buffer.from(await response.arrayBuffer());
    if (response.status === 200 && offset === 0) {
      yield content;
      return;
    }
    const [, start, total] = /^bytes (\d+)-\d+\/(\d+)$/.exec(response.headers.get('content-range') ?? '') ?? [];
    if (Number(start) !== offset || content.length === 0) throw createError(`no range at offset ${offset}`);
    offset += content.length;
    if (Math.max(offset, Number(total)) > MAX_FILE_SIZE_BYTES) throw new DomainError('file-too-large');
    yield content;
    if (offset >= Number(total)) return;
    if (clock.getTime() > deadline) throw createError('the download timed out');
  }
}

/** Resolves to null for content that is not a web image. One image is decoded at a time. */
const createThumbnail = limitAsync(
  async (content: Buffer): Promise<{ jpeg: Buffer; width: number; height: number } | null> => {
    if (!hasWebImageSignature(content)) return null;
    const { default: sharp } = await import('sharp');
    const image = sharp(content, { autoOrient: true, limitInputPixels: MAX_IMAGE_PIXEL_COUNT });
    try {
      const { width, height } = (await image.metadata()).autoOrient;
      const jpeg = await image
        .timeout({ seconds: THUMBNAIL.timeoutSec })
        .resize(THUMBNAIL.maxLength, THUMBNAIL.maxLength, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .jpeg({ quality: THUMBNAIL.quality })
        .toBuffer();
      return { jpeg, width, height };
    } catch {
      return null;
    }
  },
  1,
);

function getKind(mime: string): MediaMetadata['kind'] {
  if (mime === 'application/pdf') return 'pdf';
  return (['video', 'audio'] as const).find((kind) => mime.startsWith(`${kind}/`)) ?? 'file';
}

/** Appends each object to `objects` as it is stored. */
async function storeFile(
  dependencies: Dependencies,
  source: ZipSource,
  file: QueuedFile,
  key: string,
  objects: AttachmentObject[],
): Promise<MessageAttachment> {
  const { objectStore } = dependencies;
  const { id, name, mime, entry } = file;
  if (entry && entry.sizeBytes > MAX_FILE_SIZE_BYTES) throw new DomainError('file-too-large');
  const chunks = entry ? readZipEntry(source, entry) : downloadChunks(dependencies, file);
  const sizeBytes = await storeObjectChunks(objectStore, key, chunks);
  objects.push({ variant: 'original', key, sizeBytes, uploadId: null });
  const attachment = { ...PLAIN_FILE_METADATA, kind: getKind(mime), id, name, mime, sizeBytes, hasThumbnail: false };
  const isImage = mime.startsWith('image/') && sizeBytes <= MAX_BUFFERED_BYTES;
  const thumbnail = isImage ? await createThumbnail(await objectStore.readObject(key)) : null;
  if (!thumbnail) return attachment;
  const { jpeg, width, height } = thumbnail;
  await objectStore.putObject(`${key}-thumbnail`, new Uint8Array(jpeg));
  objects.push({ variant: 'thumbnail', key: `${key}-thumbnail`, sizeBytes: jpeg.length, uploadId: null });
  return { ...attachment, kind: 'image', width, height, hasThumbnail: true };
}

function isMissing(message: Message | undefined, fileId: string): message is Message {
  return message?.missingFiles?.some(({ id }) => id === fileId) ?? false;
}

/** Resolves to false if the message has been deleted or has the file. */
function attachFile(
  dependencies: Dependencies,
  key: MessageKey,
  attachment: MessageAttachment,
  objects: AttachmentObject[],
): Promise<boolean> {
  const { firestore } = dependencies;
  const reference = getMessageReference(firestore, key);
  return firestore.runTransaction(async (transaction) => {
    const message = (await transaction.get(reference)).data();
    if (!isMissing(message, attachment.id)) return false;
    const copyReference = getMessageReference(firestore, { ...key, messageId: getBroadcastCopyId(message.id) });
    const copy = message.isBroadcast && (await transaction.get(copyReference)).data();
    const [original, thumbnail] = objects;
    await reserveStorage(
      dependencies,
      transaction,
      key.workspaceId,
      attachment.sizeBytes + (thumbnail?.sizeBytes ?? 0),
    );
    transaction.set(getAttachmentReference(firestore, { ...key, attachmentId: attachment.id }), {
      ...attachment,
      ...key,
      uploaderId: message.authorId,
      status: 'sent',
      url: original?.key ?? '',
      thumbUrl: thumbnail?.key ?? null,
      objects,
      createdAt: message.createdAt,
      expiresAt: null,
    });
    const missingFiles = message.missingFiles?.filter(({ id }) => id !== attachment.id) ?? [];
    const changes = {
      attachmentIds: [...message.attachmentIds, attachment.id],
      attachments: [...message.attachments, attachment],
      missingFiles: missingFiles.length > 0 ? missingFiles : FieldValue.delete(),
      updatedAt: FieldValue.serverTimestamp(),
    };
    transaction.update(reference, changes);
    if (isMissing(copy, attachment.id)) transaction.update(copyReference, changes);
    return true;
  });
}

/** Resolves to whether the file was added. One that fails stays queued, and is reported. */
async function importFile(
  dependencies: Dependencies,
  importKey: ImportKey,
  source: ZipSource,
  file: QueuedFile,
): Promise<boolean> {
  const { firestore, objectStore } = dependencies;
  const { workspaceId, importId } = importKey;
  const record = getCollection(firestore, getImportedConversationsPath(workspaceId)).doc(file.recordId);
  const key = {
    workspaceId,
    conversationId: requireData(await record.get()).conversationId,
    messageId: file.messageId,
  };
  let isAdded = false;
  if (isMissing((await getMessageReference(firestore, key).get()).data(), file.id)) {
    const objects: AttachmentObject[] = [];
    try {
      await assertStorageAvailable(dependencies, workspaceId, file.entry?.sizeBytes ?? file.sizeBytes);
      const attachment = await storeFile(
        dependencies,
        source,
        file,
        `attachments/${workspaceId}/${importId}-${file.id}`,
        objects,
      );
      isAdded = await attachFile(dependencies, key, attachment, objects);
      if (!isAdded) await deleteObjects(objectStore, objects);
    } catch (error) {
      const reason = error instanceof DomainError ? REASONS_BY_CODE[error.code] : undefined;
      if (!reason) throw error;
      await deleteObjects(objectStore, objects);
      await recordSkips(firestore, importKey, [{ id: file.id, reason, description: file.description }]);
      return false;
    }
  }
  await firestore
    .batch()
    .delete(firestore.collection(getQueuedFilesPath(importKey)).doc(file.id))
    .delete(firestore.collection(getSkippedItemsPath(importKey)).doc(file.id))
    .commit();
  return isAdded;
}

/** Imports queued files after `lastFileId` for the duration of one step. Resolves to null if none remains. */
export async function importFilePage(
  dependencies: Dependencies,
  slackImport: SlackImport,
  lastFileId: string | null,
): Promise<{ lastFileId: string | null; processedCount: number; addedCount: number } | null> {
  const { firestore, clock } = dependencies;
  const key = getImportKey(slackImport);
  const query = getCollection(firestore, getQueuedFilesPath(key)).orderBy(FieldPath.documentId()).limit(FILE_PAGE_SIZE);
  const files = (await (lastFileId === null ? query : query.startAfter(lastFileId)).get()).docs.map((file) =>
    file.data(),
  );
  if (files.length === 0) return null;
  const source = openArchive(dependencies, slackImport);
  const deadline = clock.getTime() + FILE_STEP_DURATION_MS;
  const results = new Map<string, boolean>();
  // The files of one message are attached in their order.
  const importMessageFiles = limitAsync(async (messageFiles: QueuedFile[]) => {
    for (const file of messageFiles) {
      if (file !== files[0] && clock.getTime() > deadline) return;
      results.set(file.id, await importFile(dependencies, key, source, file));
    }
  }, CONCURRENT_FILE_COUNT);
  await Promise.all(
    Object.values(groupBy(files, ({ recordId, messageId }) => `${recordId}/${messageId}`)).map((group) =>
      importMessageFiles(group),
    ),
  );
  const passedFiles = takeWhile(files, ({ id }) => results.has(id));
  return {
    lastFileId: passedFiles.at(-1)?.id ?? null,
    processedCount: results.size,
    addedCount: sum([...results.values()].map(Number)),
  };
}
