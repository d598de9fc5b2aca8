// ─── previewRenderers ────────────────────────────────────────────────────────
// Previews on phones. Native decoders read each file from its URI.

import { PdfPageImage } from '@dariyd/react-native-pdf-page-image';
import { ImageManipulator, type ImageRef } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoThumbnail } from 'expo-video';
import { AudioManager, decodeAudioData, getAudioDuration } from 'react-native-audio-api';
import type { MediaMetadata } from '@domain/media/attachment';
import type { LocalFile } from '@/types/localFile';
import { createLocalFile } from '../localFiles';
import { saveAsJpeg } from '../saveAsJpeg';
import {
  buildAudioPreview,
  buildPreview,
  getThumbnailSize,
  getThumbnailTimeSec,
  PDF_THUMBNAIL_MAX_LENGTH,
  THUMBNAIL_FILE,
  THUMBNAIL_QUALITY,
  WAVEFORM_SAMPLE_RATE,
  type FilePreview,
  type RendererLoader,
} from './filePreview';

/** The decoder returns all samples at once: 58 MB a channel at this length. */
const MAX_WAVEFORM_DURATION_SEC = 30 * 60;
/** The same bound for a file whose header has no duration. */
const MAX_UNMEASURED_SIZE_BYTES = 8e6;

// Decoding needs no iOS audio session, which expo-audio or a call owns.
AudioManager.disableSessionManagement();

function loadBitmap(uri: string): Promise<ImageRef> {
  return ImageManipulator.manipulate(uri).renderAsync();
}

async function renderBitmap(
  bitmap: ImageRef | VideoThumbnail,
  metadata: Partial<MediaMetadata>,
  sourceMime: string = THUMBNAIL_FILE.mime,
): Promise<FilePreview> {
  const { width, height } = bitmap;
  try {
    const thumbnail = await ImageManipulator.manipulate(bitmap).resize(getThumbnailSize(width, height)).renderAsync();
    const { uri } = await saveAsJpeg(thumbnail, sourceMime, { compress: THUMBNAIL_QUALITY });
    return buildPreview({ ...metadata, width, height }, await createLocalFile(uri, THUMBNAIL_FILE));
  } finally {
    bitmap.release();
  }
}

async function renderImage({ uri, mime }: LocalFile): Promise<FilePreview> {
  return renderBitmap(await loadBitmap(uri), { kind: 'image' }, mime);
}

async function renderAudio({ uri, sizeBytes }: LocalFile): Promise<FilePreview> {
  const durationSec = await getAudioDuration(uri).catch(() => 0);
  if (durationSec > MAX_WAVEFORM_DURATION_SEC) return buildPreview({ kind: 'audio', durationSec });
  if (durationSec === 0 && sizeBytes > MAX_UNMEASURED_SIZE_BYTES) return buildPreview({});
  const buffer = await decodeAudioData(uri, WAVEFORM_SAMPLE_RATE);
  return buildAudioPreview(buffer.duration, buffer.getChannelData(0));
}

async function renderVideo(file: LocalFile, signal: AbortSignal): Promise<FilePreview> {
  const player = createVideoPlayer(file.uri);
  signal.addEventListener('abort', () => player.release());
  const { durationSec, hasVideo } = await new Promise<{ durationSec: number; hasVideo: boolean }>((resolve, reject) => {
    player.addListener('sourceLoad', ({ duration, availableVideoTracks }) =>
      resolve({ durationSec: duration, hasVideo: availableVideoTracks.length > 0 }),
    );
    player.addListener('statusChange', ({ error }) => error && reject(new Error(error.message)));
  });
  if (!hasVideo) return renderAudio(file);
  const [frame] = await player.generateThumbnailsAsync([getThumbnailTimeSec(durationSec)]);
  if (!frame) throw new Error(`generateThumbnailsAsync returned no frame for a ${file.mime} file`);
  return renderBitmap(frame, { kind: 'video', durationSec });
}

async function renderPdf({ uri }: LocalFile): Promise<FilePreview> {
  const { pageCount } = await PdfPageImage.open(uri);
  try {
    const page = await PdfPageImage.generate(uri, 0, 1, { maxDimension: PDF_THUMBNAIL_MAX_LENGTH });
    // `close` deletes the page's file, so the thumbnail is a copy.
    return await renderBitmap(await loadBitmap(page.uri), { kind: 'pdf', pageCount });
  } finally {
    await PdfPageImage.close(uri);
  }
}

const RENDERERS = { image: renderImage, video: renderVideo, audio: renderAudio, pdf: renderPdf };

export const loadRenderer: RendererLoader = (name) => Promise.resolve(RENDERERS[name]);
