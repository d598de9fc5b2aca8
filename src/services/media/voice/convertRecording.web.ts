// ─── convertRecording.web ────────────────────────────────────────────────────
// Converts a recording from the browser's own format to VOICE_FORMAT.

import pTimeout from 'p-timeout';
import { MINUTE_MS } from '@domain/common/durations';
import { VOICE_FORMAT } from '@domain/media/voice';
import type { LocalFile } from '@/types/localFile';
import { createLocalFile } from '../localFiles';

const TIMEOUT_OPTIONS = { milliseconds: 2 * MINUTE_MS };

/** Rejects if the encoder cannot be downloaded. In a browser that cannot run it, the recording stays as it is. */
export async function convertRecording(file: LocalFile): Promise<LocalFile> {
  const { transcodeRecording } = await pTimeout(import('../audioCodecs.web'), TIMEOUT_OPTIONS);
  const blob = file.blob && (await pTimeout(transcodeRecording(file.blob), TIMEOUT_OPTIONS).catch(() => null));
  const { mime, extension } = VOICE_FORMAT;
  return blob ? createLocalFile(blob, { name: file.name.replace(/\.\w+$/, extension), mime }) : file;
}
