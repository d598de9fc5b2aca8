// ─── prepareFile ─────────────────────────────────────────────────────────────
// Makes a chosen file ready to send: a photo loses its GPS position, and the preview is generated.

import type { LocalFile } from '@/types/localFile';
import { generatePreview } from '../previews/generatePreview';
import { hasGpsPosition } from './gpsDetection';
import { removePhotoMetadata } from './photoEncoding';
import type { PreparedFile } from './messageFiles';

/** A file without a GPS position keeps its bytes. */
export async function prepareFile(chosenFile: LocalFile): Promise<PreparedFile> {
  const { mime, sizeBytes } = chosenFile;
  // The whole file is scanned, since WebP, PNG and HEIC can store their metadata after the pixels.
  const needsEncoding = mime.startsWith('image/') && (await hasGpsPosition(chosenFile, { offset: 0, sizeBytes }));
  const file = needsEncoding ? await removePhotoMetadata(chosenFile) : chosenFile;
  return { file, preview: await generatePreview(file) };
}
