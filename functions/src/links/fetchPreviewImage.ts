// ─── fetchPreviewImage ───────────────────────────────────────────────────────
// Downloads a page's image through the guarded client, and re-encodes it at the size of a card.

import { LINK_IMAGE_ASPECT_RATIO } from '@domain/messages/linkPreview';
import type { OutboundFetch } from '../common/outboundHttp';

export const PREVIEW_USER_AGENT = 'Mozilla/5.0 (compatible; HalyardBot/1.0)';

const MAX_SOURCE_BYTES = 5 * 1024 * 1024;
const MAX_SOURCE_PIXEL_COUNT = 16_000_000;
const ENCODING_TIMEOUT_SEC = 3;
/** Even incompressible pixels of this size fit into one Firestore document. */
const OUTPUT_WIDTH = 640;
const OUTPUT_HEIGHT = Math.round(OUTPUT_WIDTH / LINK_IMAGE_ASPECT_RATIO);

/** JPEG, PNG, GIF or WebP. sharp selects its decoder by content, so only the signature can exclude the others. */
const SIGNATURE_PATTERN = /^(?:\xff\xd8\xff|\x89PNG\r\n.\n|GIF8[79]a|RIFF.{4}WEBP)/s;
const SIGNATURE_LENGTH = 12;

export function hasWebImageSignature(content: Buffer): boolean {
  return SIGNATURE_PATTERN.test(content.toString('latin1', 0, SIGNATURE_LENGTH));
}

/** Resolves to a `data:` URL of a still WebP image. Rejects when the source is missing, too large or of another type. */
export async function fetchPreviewImage(
  fetchOutbound: OutboundFetch,
  imageUrl: string,
  fit: 'cover' | 'inside' = 'cover',
): Promise<string> {
  const response = await fetchOutbound(imageUrl, {
    headers: { 'user-agent': PREVIEW_USER_AGENT, accept: 'image/webp,image/jpeg,image/png,image/gif' },
    maxBodyBytes: MAX_SOURCE_BYTES,
  });
  if (!response.ok) throw new Error(`The request for imageUrl failed with status ${response.status}`);
  const source = Buffer.from(await response.arrayBuffer());
  if (!hasWebImageSignature(source)) throw new Error('The body of imageUrl has no JPEG, PNG, GIF or WebP signature');

  const { default: sharp } = await import('sharp');
  const output = await sharp(source, { autoOrient: true, limitInputPixels: MAX_SOURCE_PIXEL_COUNT })
    .timeout({ seconds: ENCODING_TIMEOUT_SEC })
    .resize(OUTPUT_WIDTH, OUTPUT_HEIGHT, { fit, withoutEnlargement: true })
    .webp()
    .toBuffer();
  return `data:image/webp;base64,${output.toString('base64')}`;
}
