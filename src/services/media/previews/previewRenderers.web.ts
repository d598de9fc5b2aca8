// ─── previewRenderers.web ────────────────────────────────────────────────────
// Previews in a browser, from its own decoders. The PDF and streaming audio libraries load on demand.

import type { LocalFile } from '@/types/localFile';
import { createLocalFile } from '../localFiles';
import {
  buildAudioPreview,
  buildPreview,
  getThumbnailSize,
  getThumbnailTimeSec,
  THUMBNAIL_FILE,
  THUMBNAIL_QUALITY,
  WAVEFORM_SAMPLE_RATE,
  type FilePreview,
  type PreviewRenderer,
  type RendererLoader,
} from './filePreview';

/** A larger file is sampled in windows instead. */
const MAX_FULLY_DECODED_SIZE_BYTES = 2e6;
/** Browsers give this type to every .webm file, also to one that has only sound. */
const WEBM_MIME = 'video/webm';

function requireBlob({ blob }: LocalFile): Blob {
  if (!blob) throw new Error('LocalFile.blob is undefined in a browser');
  return blob;
}

async function encodeThumbnail(source: CanvasImageSource, width: number, height: number): Promise<LocalFile> {
  const size = getThumbnailSize(width, height);
  const canvas = new OffscreenCanvas(size.width, size.height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  // JPEG has no alpha channel, and would show transparent pixels as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, size.width, size.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, size.width, size.height);
  const blob = await canvas.convertToBlob({ type: THUMBNAIL_FILE.mime, quality: THUMBNAIL_QUALITY });
  return createLocalFile(blob, THUMBNAIL_FILE);
}

function waitForVideoEvent(video: HTMLVideoElement, type: 'loadedmetadata' | 'seeked'): Promise<unknown> {
  return new Promise((resolve, reject) => {
    video.addEventListener(type, resolve, { once: true });
    video.onerror = () => reject(new Error(`Video failed before "${type}": ${video.error?.message}`));
  });
}

function seekVideo(video: HTMLVideoElement, timeSec: number): Promise<unknown> {
  video.currentTime = timeSec;
  return waitForVideoEvent(video, 'seeked');
}

async function renderImage(file: LocalFile, signal: AbortSignal): Promise<FilePreview> {
  const bitmap = await createImageBitmap(requireBlob(file));
  signal.addEventListener('abort', () => bitmap.close());
  const { width, height } = bitmap;
  return buildPreview({ kind: 'image', width, height }, await encodeThumbnail(bitmap, width, height));
}

async function renderAudio(file: LocalFile, signal: AbortSignal): Promise<FilePreview> {
  const blob = requireBlob(file);
  if (blob.size > MAX_FULLY_DECODED_SIZE_BYTES) {
    const { sampleAudio } = await import('../audioCodecs.web');
    return buildPreview({ kind: 'audio', ...(await sampleAudio(blob, signal)) });
  }
  const buffer = await new OfflineAudioContext(1, 1, WAVEFORM_SAMPLE_RATE).decodeAudioData(await blob.arrayBuffer());
  return buildAudioPreview(buffer.duration, buffer.getChannelData(0));
}

async function renderVideo(file: LocalFile, signal: AbortSignal): Promise<FilePreview> {
  const video = Object.assign(document.createElement('video'), {
    muted: true,
    playsInline: true,
    preload: 'metadata',
    src: file.uri,
  });
  signal.addEventListener('abort', () => {
    video.removeAttribute('src');
    video.load();
  });
  await waitForVideoEvent(video, 'loadedmetadata');
  if (video.videoWidth === 0) {
    // In another container, no picture means an unsupported codec.
    return file.mime === WEBM_MIME ? renderAudio(file, signal) : buildPreview({});
  }
  // A recorded stream has no duration in its header. Seeking past the end makes the browser find it.
  if (video.duration === Infinity) await seekVideo(video, Number.MAX_SAFE_INTEGER);
  await seekVideo(video, getThumbnailTimeSec(video.duration));
  const { videoWidth: width, videoHeight: height, duration: durationSec } = video;
  return buildPreview({ kind: 'video', width, height, durationSec }, await encodeThumbnail(video, width, height));
}

async function loadPdfRenderer(signal: AbortSignal): Promise<PreviewRenderer> {
  const { renderFirstPage, startPdfWorker } = await import('../openPdf.web');
  const worker = await startPdfWorker(signal);
  return async (file) => {
    const { canvas, pageCount } = await renderFirstPage(worker, requireBlob(file));
    const { width, height } = canvas;
    return buildPreview({ kind: 'pdf', width, height, pageCount }, await encodeThumbnail(canvas, width, height));
  };
}

const RENDERERS = { image: renderImage, video: renderVideo, audio: renderAudio };

export const loadRenderer: RendererLoader = async (name, { mime, sizeBytes }, signal) => {
  if (name === 'pdf') return loadPdfRenderer(signal);
  const canBeAudio = name === 'audio' || mime === WEBM_MIME;
  if (canBeAudio && sizeBytes > MAX_FULLY_DECODED_SIZE_BYTES) await import('../audioCodecs.web');
  return RENDERERS[name];
};
