// ─── saveAsJpeg ──────────────────────────────────────────────────────────────
// Encodes a bitmap as a JPEG on white. The platforms' encoders turn transparent pixels black.

import { fromByteArray, toByteArray } from 'base64-js';
import {
  ImageManipulator,
  SaveFormat,
  type ImageRef,
  type ImageResult,
  type SaveOptions,
} from 'expo-image-manipulator';

/** Resolves to a data URI, or to null if `pngBase64` is opaque. */
async function flattenPng(pngBase64: string): Promise<string | null> {
  const { default: upng } = await import('@pdf-lib/upng');
  const png = upng.decode(toByteArray(pngBase64).buffer as ArrayBuffer);
  const pixels = new Uint8Array(upng.toRGBA8(png)[0] ?? new ArrayBuffer(0));
  let isOpaque = true;
  for (let offset = 0; offset < pixels.length; offset += 4) {
    const alpha = pixels[offset + 3] ?? 255;
    if (alpha === 255) continue;
    isOpaque = false;
    for (let index = offset; index < offset + 3; index += 1)
      pixels[index] = 255 - ((255 - (pixels[index] ?? 0)) * alpha) / 255;
    pixels[offset + 3] = 255;
  }
  if (isOpaque) return null;
  return `data:image/png;base64,${fromByteArray(new Uint8Array(upng.encode([pixels.buffer], png.width, png.height, 0)))}`;
}

/** `image` must be small, since its pixels can pass through JavaScript. `sourceMime` is that of the file it came from. */
export async function saveAsJpeg(image: ImageRef, sourceMime: string, options: SaveOptions): Promise<ImageResult> {
  const canBeTransparent = /^image\/(png|webp|gif|avif)$/.test(sourceMime);
  const png = canBeTransparent ? await image.saveAsync({ format: SaveFormat.PNG, base64: true }) : null;
  const flatUri = png?.base64 ? await flattenPng(png.base64) : null;
  const flatImage = flatUri === null ? null : await ImageManipulator.manipulate(flatUri).renderAsync();
  try {
    return await (flatImage ?? image).saveAsync({ ...options, format: SaveFormat.JPEG });
  } finally {
    flatImage?.release();
  }
}
