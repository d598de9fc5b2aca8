// ─── filePreview ─────────────────────────────────────────────────────────────
// The result of previewing a local file, and the settings that all platforms share.

import { PLAIN_FILE_METADATA, type MediaMetadata } from '@domain/media/attachment';
import { computeWaveform } from '@domain/media/waveform';
import type { LocalFile } from '@/types/localFile';

/** In pixels, along the longer edge. */
export const THUMBNAIL_MAX_LENGTH = 720;
export const PDF_THUMBNAIL_MAX_LENGTH = 360;
export const THUMBNAIL_QUALITY = 0.75;
export const THUMBNAIL_FILE = { name: 'thumbnail.jpg', mime: 'image/jpeg' } as const;
export const WAVEFORM_SAMPLE_RATE = 8000;

export interface FilePreview {
  metadata: MediaMetadata;
  thumbnail: LocalFile | null;
  /** Work remains that needs a connection. It is done before the upload. */
  isIncomplete?: boolean;
}

/** Rejects for a file that it cannot read. It releases its resources when `signal` aborts. */
export type PreviewRenderer = (file: LocalFile, signal: AbortSignal) => Promise<FilePreview>;
export type RendererName = 'image' | 'video' | 'audio' | 'pdf';
/** Resolves once all the code that the renderer needs for `file` is on the device. */
export type RendererLoader = (name: RendererName, file: LocalFile, signal: AbortSignal) => Promise<PreviewRenderer>;

export function buildPreview(metadata: Partial<MediaMetadata>, thumbnail: LocalFile | null = null): FilePreview {
  return { metadata: { ...PLAIN_FILE_METADATA, ...metadata }, thumbnail };
}

export function buildAudioPreview(durationSec: number, samples: Float32Array): FilePreview {
  return buildPreview({ kind: 'audio', durationSec, waveform: computeWaveform(samples) });
}

export function getThumbnailSize(width: number, height: number): { width: number; height: number } {
  const scale = Math.min(1, THUMBNAIL_MAX_LENGTH / Math.max(width, height));
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}

/** Many videos start with a black frame. */
export function getThumbnailTimeSec(durationSec: number): number {
  return Math.min(1, durationSec / 2);
}
