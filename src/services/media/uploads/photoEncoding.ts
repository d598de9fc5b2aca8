// ─── photoEncoding ───────────────────────────────────────────────────────────
// Re-encodes photos. The result is upright and has no metadata.

import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
  type ImageResult,
} from 'expo-image-manipulator';
import { DomainError } from '@domain/common/errors';
import type { LocalFile } from '@/types/localFile';
import { createLocalFile } from '../localFiles';
import { saveAsJpeg } from '../saveAsJpeg';

const PHOTO_QUALITY = 0.92;
const PROFILE_PHOTO_QUALITY = 0.8;
const PROFILE_PHOTO_SIZE = { width: 384, height: 384 };

async function saveImage(
  context: ImageManipulatorContext,
  encodeImage: (image: ImageRef) => Promise<ImageResult>,
): Promise<ImageResult> {
  const image = await context.renderAsync();
  try {
    return await encodeImage(image);
  } finally {
    image.release();
    context.release();
  }
}

/** A PNG remains a PNG. Any other format becomes a JPEG. */
export async function removePhotoMetadata(file: LocalFile): Promise<LocalFile> {
  const format = file.mime === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const mime = `image/${format}`;
  const { uri } = await saveImage(ImageManipulator.manipulate(file.uri), (image) =>
    image.saveAsync({ format, compress: PHOTO_QUALITY }),
  ).catch((error: unknown) => {
    throw new DomainError('photo-location-kept', String(error), { name: file.name });
  });
  return createLocalFile(uri, {
    mime,
    name: mime === file.mime ? file.name : `${file.name.replace(/\.\w+$/, '')}.jpg`,
  });
}

/** Resolves to the centred square of `file`, as a JPEG in base64. */
export async function encodeProfilePhoto(file: LocalFile): Promise<string> {
  try {
    const context = ImageManipulator.manipulate(file.uri);
    const { width, height } = await context.renderAsync();
    const side = Math.min(width, height);
    context
      .crop({
        originX: Math.floor((width - side) / 2),
        originY: Math.floor((height - side) / 2),
        width: side,
        height: side,
      })
      .resize(PROFILE_PHOTO_SIZE);
    const { base64 = '' } = await saveImage(context, (image) =>
      saveAsJpeg(image, file.mime, { compress: PROFILE_PHOTO_QUALITY, base64: true }),
    );
    return base64;
  } catch (error) {
    throw new DomainError('photo-unreadable', String(error));
  }
}
