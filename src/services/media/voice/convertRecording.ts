// ─── convertRecording ────────────────────────────────────────────────────────
// Converts a recording from a phone's own format to VOICE_FORMAT.

import { VOICE_FORMAT } from '@domain/media/voice';
import type { LocalFile } from '@/types/localFile';
import { readFileRange, writeTemporaryFile } from '../localFiles';

/** Unlike MP4, whose index is written last, an ADTS stream is readable after a crash. It cannot be seeked on Android. */
export const CAPTURE_FORMAT = { mime: 'audio/aac', extension: '.aac' } as const;

/** A recording that cannot be converted stays as it is, and still plays on every platform. */
export async function convertRecording(file: LocalFile): Promise<LocalFile> {
  if (file.mime !== CAPTURE_FORMAT.mime) return file;
  const { mime, extension } = VOICE_FORMAT;
  const name = file.name.replace(/\.\w+$/, extension);
  try {
    const { remuxAdts } = await import('./remuxAdts');
    const bytes = await remuxAdts(await readFileRange(file, 0, file.sizeBytes));
    return await writeTemporaryFile(bytes, extension, { name, mime });
  } catch {
    return file;
  }
}
