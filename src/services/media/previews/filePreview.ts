// ─── filePreview ─────────────────────────────────────────────────────────────
// The result of previewing a local file, and the settings that all platforms share.

import { PLAIN_FILE_METADATA, type MediaMetadata } from '@domain/media/attachment';
import type { LocalFile } from '@/types/localFile';

/** In pixels, along the longer edge. */
export const THUMBNAIL_MAX_LENGTH = 720;
export const PDF_THUMBNAIL_MAX_LENGTH = 360;
export const THUMBNAIL_QUALITY = 0.75;
export const THUMBNAIL_FILE = { name: 'thumbnail.jpg', mime: 'image/jpeg' } as const;

export interface FilePreview {
  metadata: MediaMetadata;
  thumbnail: LocalFile | null;
}

/** Rejects for a file that it cannot read. It releases its resources when `signal` aborts. */
export type PreviewRenderer = (file: LocalFile, signal: AbortSignal) => Promise<FilePreview>;
export type PreviewRenderers = Record<'image' | 'video' | 'audio' | 'pdf', PreviewRenderer>;

export function buildPreview(metadata: Partial<MediaMetadata>, thumbnail: LocalFile | null = null): FilePreview {
  return { metadata: { ...PLAIN_FILE_METADATA, ...metadata }, thumbnail };
}

export function getThumbnailSize(width: number, height: number): { width: number; height: number } {
  const scale = Math.min(1, THUMBNAIL_MAX_LENGTH / Math.max(width, height));
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}

/** Many videos start with a black frame. */
export function getThumbnailTimeSec(durationSec: number): number {
  return Math.min(1, durationSec / 2);
}
