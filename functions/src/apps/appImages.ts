// ─── appImages ───────────────────────────────────────────────────────────────
// Finds the images of a Slack payload, and copies them after the message is posted, so that no reader's device
// contacts their host. Each is also a link in the text, which remains if the copy fails.

import { compact, difference, uniqBy } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import type { AppImage } from '@domain/messages/appCards';
import { getLinkImagesPath } from '@domain/messages/linkPreview';
import type { Message } from '@domain/messages/message';
import { getCollection } from '../common/collections';
import { hashText } from '../common/crypto';
import type { Dependencies } from '../common/dependencies';
import { fetchPreviewImage } from '../links/fetchPreviewImage';
import { isAuthorChange, type MessageChange } from '../messages/messageChange';
import { getMessageReference } from '../messages/messageStore';
import { getObject, getText, listObjects, type JsonObject } from '../slack/slackJson';

const MAX_IMAGE_COUNT = 4;

type ImageSource = Omit<AppImage, 'lineIndex'>;

export function listImageSources(payload: JsonObject): ImageSource[] {
  const attachments = listObjects(payload.attachments);
  const blocks = [payload, ...attachments].flatMap((owner) => listObjects(owner.blocks));
  return [...blocks.flatMap((block) => [block, getObject(block.accessory)]), ...attachments]
    .map(({ image_url, alt_text }) => ({ url: getText(image_url), altText: getText(alt_text), imageId: null }))
    .filter(({ url }) => /^https?:\/\//i.test(url));
}

/** Returns those of `sources` to which `text` links. */
export function locateImages(sources: ImageSource[], text: string): AppImage[] {
  const lines = text.split('\n');
  return uniqBy(sources, ({ url }) => url)
    .map((source) => {
      // A link's address is percent-encoded from the first of these characters.
      const urlPrefix = source.url.replace(/[\s()<>\\`][^]*/, '');
      const lineIndex = lines.findIndex((line) => line.includes(urlPrefix));
      return { ...source, altText: source.altText.slice(0, 200), lineIndex };
    })
    .filter(({ lineIndex }) => lineIndex >= 0)
    .slice(0, MAX_IMAGE_COUNT);
}

function listImages(message: Message | null | undefined): AppImage[] {
  return (message?.kind === 'app' && message.images) || [];
}

function listImageIds(images: AppImage[]): string[] {
  return compact(images.map(({ imageId }) => imageId));
}

export async function updateAppImages(dependencies: Dependencies, change: MessageChange): Promise<void> {
  const { firestore, fetchOutbound } = dependencies;
  const { before, after } = change;
  if (!isAuthorChange(change) || listImages(before).length + listImages(after).length === 0) return;
  const dataUrls = new Map<string, string | null>();
  await Promise.all(
    listImages(after)
      .filter(({ imageId }) => imageId === null)
      .map(async ({ url }) =>
        dataUrls.set(url, await fetchPreviewImage(fetchOutbound, url, 'inside').catch(() => null)),
      ),
  );

  const reference = getMessageReference(firestore, { ...change, messageId: after.id });
  const copies = getCollection(firestore, getLinkImagesPath(change, after.id));
  await firestore.runTransaction(async (transaction) => {
    const storedImages = listImages((await transaction.get(reference)).data());
    const images = storedImages.map((image) => {
      const dataUrl = dataUrls.get(image.url);
      if (!dataUrl || image.imageId !== null) return image;
      const imageId = hashText(dataUrl);
      transaction.set(copies.doc(imageId), { id: imageId, dataUrl });
      return { ...image, imageId };
    });
    if (images.some((image, index) => image !== storedImages[index]))
      transaction.update(reference, 'images', images, 'updatedAt', FieldValue.serverTimestamp());
    for (const imageId of difference(listImageIds(listImages(before)), listImageIds(images)))
      transaction.delete(copies.doc(imageId));
  });
}
