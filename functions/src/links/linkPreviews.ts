// ─── linkPreviews ────────────────────────────────────────────────────────────
// Keeps a message's previews equal to the links in its current text, and lets its author remove a card.

import { compact, difference, intersection, isEqual, union } from 'es-toolkit';
import { FieldValue, type CollectionReference, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { DomainError } from '@domain/common/errors';
import { extractLinks } from '@domain/messages/extractLinks';
import { listLinkCards } from '@domain/messages/linkCards';
import { getLinkImagesPath, type LinkImage, type LinkPreview } from '@domain/messages/linkPreview';
import type { Message, MessageKey } from '@domain/messages/message';
import { getMessagePolicy } from '@domain/messages/messageKinds';
import type { CallableHandler } from '../common/callable';
import { getCollection, requireData } from '../common/collections';
import { hashText } from '../common/crypto';
import type { Dependencies } from '../common/dependencies';
import { loadReadableConversation } from '../conversations/conversationStore';
import { getMessageReference } from '../messages/messageStore';
import { isAuthorChange, type MessageChange } from '../messages/messageChange';
import { loadPage, type FetchedPage } from './previewCache';

function listUrls({ text }: Message): string[] {
  return extractLinks(text).map(({ url }) => url);
}

function listPreviewUrls(message: Message): string[] {
  if (!getMessagePolicy(message).hasLinkPreviews) return [];
  return listLinkCards(listUrls(message), message.removedCardUrls)
    .filter(({ type }) => type === 'web')
    .map(({ url }) => url);
}

function buildPreview({ imageDataUrl, ...fields }: FetchedPage): LinkPreview {
  return { ...fields, imageId: imageDataUrl ? hashText(imageDataUrl) : null };
}

function listImageIds(previews: LinkPreview[]): string[] {
  return compact(previews.map(({ imageId }) => imageId));
}

function writeImages(
  transaction: Transaction,
  images: CollectionReference<LinkImage>,
  { previous, next, newPages }: { previous: LinkPreview[]; next: LinkPreview[]; newPages: FetchedPage[] },
): void {
  const nextIds = listImageIds(next);
  for (const id of difference(listImageIds(previous), nextIds)) transaction.delete(images.doc(id));
  for (const dataUrl of compact(newPages.map(({ imageDataUrl }) => imageDataUrl))) {
    const id = hashText(dataUrl);
    if (nextIds.includes(id)) transaction.set(images.doc(id), { id, dataUrl });
  }
}

/** Merges the additions into the message, and drops the data of each link that its current text no longer has. */
function writeLinkFields(
  firestore: Firestore,
  key: MessageKey,
  { newPages = [], newRemovedUrls = [] }: { newPages?: FetchedPage[]; newRemovedUrls?: string[] },
): Promise<void> {
  const reference = getMessageReference(firestore, key);
  const images = getCollection(firestore, getLinkImagesPath(key, key.messageId));
  const newPreviews = newPages.map(buildPreview);
  return firestore.runTransaction(async (transaction) => {
    const message = (await transaction.get(reference)).data();
    if (message?.deletedAt !== null) return;
    const storedFields = { linkPreviews: message.linkPreviews ?? [], removedCardUrls: message.removedCardUrls ?? [] };
    const removedCardUrls = intersection(union(storedFields.removedCardUrls, newRemovedUrls), listUrls(message));
    const linkPreviews = listPreviewUrls({ ...message, removedCardUrls }).flatMap(
      (url) => [...storedFields.linkPreviews, ...newPreviews].find((preview) => preview.url === url) ?? [],
    );
    if (isEqual({ linkPreviews, removedCardUrls }, storedFields)) return;
    transaction.update(reference, { linkPreviews, removedCardUrls, updatedAt: FieldValue.serverTimestamp() });
    writeImages(transaction, images, { previous: storedFields.linkPreviews, next: linkPreviews, newPages });
  });
}

export async function updateLinkPreviews(dependencies: Dependencies, change: MessageChange): Promise<void> {
  const { firestore } = dependencies;
  const { before, after, workspaceId, conversationId } = change;
  if (after.deletedAt !== null) {
    const images = getCollection(firestore, getLinkImagesPath(change, after.id));
    await Promise.all(listImageIds(before?.linkPreviews ?? []).map((id) => images.doc(id).delete()));
    return;
  }
  if (!isAuthorChange(change) || (after.linkPreviews === undefined && listUrls(after).length === 0)) return;

  const key = { workspaceId, conversationId, messageId: after.id };
  const message = (await getMessageReference(firestore, key).get()).data();
  if (!message) return;
  const missingUrls = listPreviewUrls(message).filter(
    (url) => !message.linkPreviews?.some((preview) => preview.url === url),
  );
  const newPages = compact(await Promise.all(missingUrls.map((url) => loadPage(dependencies, workspaceId, url))));
  await writeLinkFields(firestore, key, { newPages });
}

export const removeLinkCard: CallableHandler<'removeLinkCard'> = async ({ url, ...key }, context) => {
  const { firestore, caller } = context;
  await loadReadableConversation(context, key);
  if (requireData(await getMessageReference(firestore, key).get()).authorId !== caller.userId)
    throw new DomainError('access-denied', `userId ${caller.userId} is not the author of messageId ${key.messageId}`);
  await writeLinkFields(firestore, key, { newRemovedUrls: [url] });
};
