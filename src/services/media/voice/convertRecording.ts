// ─── convertRecording ────────────────────────────────────────────────────────
// A phone records in VOICE_FORMAT, so there is nothing to convert.

import type { LocalFile } from '@/types/localFile';

export function convertRecording(file: LocalFile): Promise<LocalFile> {
  return Promise.resolve(file);
}
