// ─── multipartUploads ────────────────────────────────────────────────────────
// Splits an attachment's object into parts, signs the missing ones and joins them.

import { differenceBy, range } from 'es-toolkit';
import { HOUR_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import type { SignedPart } from '@domain/media/mediaCallables';
import type { AttachmentObject } from './attachmentStore';
import type { MultipartUpload, ObjectStore, StoredPart } from '../ports/objectStore';

/** S3 requires at least 5 MiB in every part but the last. */
export const PART_SIZE_BYTES = 8 * 2 ** 20;
const PART_URL_LIFETIME_MS = 6 * HOUR_MS;

interface PartRange {
  partNumber: number;
  offset: number;
  sizeBytes: number;
}

function listMissingParts(objectSizeBytes: number, storedParts: StoredPart[]): PartRange[] {
  const expectedParts = range(0, objectSizeBytes, PART_SIZE_BYTES).map((offset, index) => ({
    partNumber: index + 1,
    offset,
    sizeBytes: Math.min(PART_SIZE_BYTES, objectSizeBytes - offset),
  }));
  return differenceBy(expectedParts, storedParts, ({ partNumber }) => partNumber);
}

export async function createObjectUpload(
  objectStore: ObjectStore,
  object: Omit<AttachmentObject, 'uploadId'>,
): Promise<AttachmentObject> {
  if (object.sizeBytes > 0) return { ...object, uploadId: await objectStore.createUpload(object.key) };
  await objectStore.putObject(object.key, new Uint8Array());
  return { ...object, uploadId: null };
}

/** Resolves to null once the object exists, or when the store has dropped its upload. */
async function loadOpenUpload(
  objectStore: ObjectStore,
  { key, uploadId }: AttachmentObject,
): Promise<(MultipartUpload & { storedParts: StoredPart[] }) | null> {
  if (uploadId === null || (await objectStore.getObjectSize(key)) !== null) return null;
  const storedParts = await objectStore.listParts({ key, uploadId });
  return storedParts && { key, uploadId, storedParts };
}

export async function signMissingParts(objectStore: ObjectStore, object: AttachmentObject): Promise<SignedPart[]> {
  const upload = await loadOpenUpload(objectStore, object);
  if (!upload) return [];
  return Promise.all(
    listMissingParts(object.sizeBytes, upload.storedParts).map(async (part) => ({
      variant: object.variant,
      offset: part.offset,
      sizeBytes: part.sizeBytes,
      url: await objectStore.signPartUrl(upload, part, PART_URL_LIFETIME_MS),
    })),
  );
}

/** Throws `upload-failed` while a part is missing. Resolves to whether the stored size equals the reserved size. */
export async function joinParts(objectStore: ObjectStore, object: AttachmentObject): Promise<boolean> {
  const upload = await loadOpenUpload(objectStore, object);
  if (upload) {
    const missingCount = listMissingParts(object.sizeBytes, upload.storedParts).length;
    if (missingCount > 0) throw new DomainError('upload-failed', `Object ${object.key} lacks ${missingCount} parts`);
    await objectStore.completeUpload(upload, upload.storedParts);
  }
  return (await objectStore.getObjectSize(object.key)) === object.sizeBytes;
}
