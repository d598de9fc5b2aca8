// ─── prepareFile ─────────────────────────────────────────────────────────────
// Makes a chosen file ready to send: a photo loses its GPS position, and the preview is generated.

import type { LocalFile } from '@/types/localFile';
import { generatePreview } from '../previews/generatePreview';
import { hasGpsPosition } from './gpsDetection';
import { removePhotoMetadata } from './photoEncoding';
import type { PreparedFile } from './uploadEntry';

/** A file without a GPS position keeps its bytes. */
export async function prepareFile(chosenFile: LocalFile): Promise<PreparedFile> {
  const needsEncoding = chosenFile.mime.startsWith('image/') && (await hasGpsPosition(chosenFile));
  const file = needsEncoding ? await removePhotoMetadata(chosenFile) : chosenFile;
  return { file, preview: await generatePreview(file) };
}
