// ─── voicePreview ────────────────────────────────────────────────────────────
// The length and waveform of a voice recording.

import { SECOND_MS } from '@domain/common/durations';
import type { MediaMetadata } from '@domain/media/attachment';
import { MAX_VOICE_DURATION_MS } from '@domain/media/voice';
import type { LocalFile } from '@/types/localFile';
import { buildPreview, type FilePreview } from '../previews/filePreview';
import { generatePreview } from '../previews/generatePreview';

/** Decodes `file` unless `knownMetadata` has its waveform. The known duration stays if decoding fails. */
export async function measureRecording(
  file: LocalFile,
  knownMetadata: MediaMetadata,
  downloadTimeoutMs?: number,
): Promise<FilePreview> {
  if (knownMetadata.waveform) return buildPreview(knownMetadata);
  const { metadata, isIncomplete } = await generatePreview(file, downloadTimeoutMs);
  const measuredSec = metadata.durationSec ?? knownMetadata.durationSec ?? 0;
  const durationSec = Math.min(measuredSec, MAX_VOICE_DURATION_MS / SECOND_MS);
  return { ...buildPreview({ ...metadata, kind: 'voice', durationSec }), isIncomplete };
}
