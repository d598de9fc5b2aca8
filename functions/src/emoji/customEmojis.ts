// ─── customEmojis ────────────────────────────────────────────────────────────
// Adds and removes a workspace's own emoji. An image is small enough to be a document, so it needs no object store.

import { randomUUID } from 'node:crypto';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { Stored } from '@domain/common/documents';
import { DomainError } from '@domain/common/errors';
import {
  EMOJI_INDEX_ID,
  getEmojiImagesPath,
  getEmojiIndexPath,
  MAX_CUSTOM_EMOJI_COUNT,
  type EmojiIndex,
} from '@domain/emoji/customEmoji';
import { convertShortName } from '@domain/emoji/shortNames';
import type { CallableHandler } from '../common/callable';
import { getCollection } from '../common/collections';
import { hasWebImageSignature } from '../links/fetchPreviewImage';

const IMAGE_SIZE = 96;
const MAX_SOURCE_PIXEL_COUNT = 50_000_000;
const MAX_ANIMATION_BYTES = 200_000;
const ENCODING_TIMEOUT_SEC = 10;

function getIndexReference(
  firestore: Firestore,
  workspaceId: string,
): DocumentReference<EmojiIndex, Stored<EmojiIndex>> {
  return getCollection(firestore, getEmojiIndexPath(workspaceId)).doc(EMOJI_INDEX_ID);
}

export async function hasCustomEmoji(firestore: Firestore, workspaceId: string, name: string): Promise<boolean> {
  const index = (await getIndexReference(firestore, workspaceId).get()).data();
  return index?.emojis.some((emoji) => emoji.name === name) ?? false;
}

/** Resolves to a `data:` URL of a WebP image. An animation that would exceed MAX_ANIMATION_BYTES keeps its first frame. */
async function encodeImage(source: Buffer): Promise<string> {
  if (!hasWebImageSignature(source)) throw new DomainError('emoji-image-invalid', 'imageBase64 has no image signature');
  const { default: sharp } = await import('sharp');
  const encodeFrames = (isAnimated: boolean): Promise<Buffer> =>
    sharp(source, { animated: isAnimated, autoOrient: true, limitInputPixels: MAX_SOURCE_PIXEL_COUNT })
      .timeout({ seconds: ENCODING_TIMEOUT_SEC })
      .resize(IMAGE_SIZE, IMAGE_SIZE, { fit: 'inside' })
      .webp()
      .toBuffer()
      .catch((error: unknown) => {
        throw new DomainError('emoji-image-invalid', `Cannot decode imageBase64: ${String(error)}`);
      });
  const animation = await encodeFrames(true);
  const output = animation.length > MAX_ANIMATION_BYTES ? await encodeFrames(false) : animation;
  return `data:image/webp;base64,${output.toString('base64')}`;
}

export const addCustomEmoji: CallableHandler<'addCustomEmoji'> = async (
  { workspaceId, name, imageBase64 },
  { firestore },
) => {
  if (convertShortName(name) !== `:${name}:`)
    throw new DomainError('emoji-name-taken', `name ${name} is a standard emoji`);
  const dataUrl = await encodeImage(Buffer.from(imageBase64, 'base64'));
  const images = getCollection(firestore, getEmojiImagesPath(workspaceId));
  await firestore.runTransaction(async (transaction) => {
    const index = await transaction.get(getIndexReference(firestore, workspaceId));
    const emojis = index.data()?.emojis ?? [];
    const existingEmoji = emojis.find((emoji) => emoji.name === name);
    if (existingEmoji) {
      // An equal image is a repeated request.
      if ((await transaction.get(images.doc(existingEmoji.imageId))).data()?.dataUrl === dataUrl) return;
      throw new DomainError('emoji-name-taken', `name ${name} has another image`);
    }
    if (emojis.length >= MAX_CUSTOM_EMOJI_COUNT) throw new DomainError('emoji-limit');
    const imageId = randomUUID();
    transaction.create(images.doc(imageId), { id: imageId, dataUrl });
    transaction.set(index.ref, { id: EMOJI_INDEX_ID, emojis: [...emojis, { name, imageId }] });
  });
};

export const removeCustomEmoji: CallableHandler<'removeCustomEmoji'> = ({ workspaceId, name }, { firestore }) =>
  firestore.runTransaction(async (transaction) => {
    const index = await transaction.get(getIndexReference(firestore, workspaceId));
    const emojis = index.data()?.emojis ?? [];
    const removedEmoji = emojis.find((emoji) => emoji.name === name);
    if (!removedEmoji) return;
    transaction.delete(getCollection(firestore, getEmojiImagesPath(workspaceId)).doc(removedEmoji.imageId));
    transaction.update(index.ref, { emojis: emojis.filter((emoji) => emoji !== removedEmoji) });
  });
