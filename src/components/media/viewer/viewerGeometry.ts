// ─── viewerGeometry ──────────────────────────────────────────────────────────
// The sizes at which the viewer lays out and decodes a photo or a page.

export interface Size {
  width: number;
  height: number;
}

/** 64 MB decoded. Android crashes when it draws a bitmap of more than 100 MB. */
const MAX_DECODED_PIXEL_COUNT = 16e6;
/** A phone's largest texture. */
const MAX_DECODED_LENGTH = 8192;

/** The largest size of `aspectRatio`, which is width divided by height, inside `bounds`. */
export function fitInside(aspectRatio: number, bounds: Size): Size {
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** `size` in pixels, reduced to what a phone can decode and draw. */
export function limitDecodedSize({ width, height }: Size): Size {
  const scale = Math.min(
    1,
    Math.sqrt(MAX_DECODED_PIXEL_COUNT / (width * height)),
    MAX_DECODED_LENGTH / Math.max(width, height),
  );
  return { width: width * scale, height: height * scale };
}
