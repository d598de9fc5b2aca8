// ─── prepareFile ─────────────────────────────────────────────────────────────
// Makes a chosen file ready to send: a photo loses its GPS position, HEIC becomes JPEG, and the preview is generated.

import { DomainError } from '@domain/common/errors';
import type { LocalFile } from '@/types/localFile';
import { generatePreview } from '../previews/generatePreview';
import { hasGpsPosition } from './gpsDetection';
import { removePhotoMetadata } from './photoEncoding';
import type { PreparedFile } from './messageFiles';
import { hasUnremovableLocation } from './videoLocation';

/** Most browsers cannot show these, and only the iOS photo picker converts them. */
const HEIF_MIME_PATTERN = /^image\/hei[cf]$/i;

async function encodeIfNeeded(file: LocalFile): Promise<LocalFile> {
  const { mime, sizeBytes } = file;
  // The whole file is scanned, since WebP, PNG and HEIC can store their metadata after the pixels.
  if (mime.startsWith('image/') && (await hasGpsPosition(file, { offset: 0, sizeBytes })))
    return removePhotoMetadata(file);
  // A device without a decoder sends the original, which has no position to leak.
  return HEIF_MIME_PATTERN.test(mime) ? removePhotoMetadata(file).catch(() => file) : file;
}

export async function prepareFile(chosenFile: LocalFile): Promise<PreparedFile> {
  const { name } = chosenFile;
  if (await hasUnremovableLocation(chosenFile))
    throw new DomainError('video-location-kept', `The position in ${name} cannot be erased`, { name });
  const file = await encodeIfNeeded(chosenFile);
  return { file, preview: await generatePreview(file) };
}
