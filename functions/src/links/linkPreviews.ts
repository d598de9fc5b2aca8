// ─── linkPreviews ────────────────────────────────────────────────────────────
// Keeps a message's previews equal to the links in its current text, and lets its author remove a card.

import { compact, intersection, isEqual, union } from 'es-toolkit';
import { FieldValue, type DocumentSnapshot, type Transaction } from 'firebase-admin/firestore';
import type { Stored } from '@domain/common/documents';
import { DomainError } from '@domain/common/errors';
import { extractLinks } from '@domain/messages/extractLinks';
import { listLinkCards } from '@domain/messages/linkCards';
import type { LinkPreview } from '@domain/messages/linkPreview';
import type { Message } from '@domain/messages/message';
import type { CallableHandler } from '../common/callable';
import { requireData } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { loadReadableConversation } from '../conversations/conversationStore';
import { getMessageReference } from '../messages/messageAccess';
import { isAuthorChange, type MessageChange } from '../messages/messageChange';
import { loadLinkPreview } from './previewCache';

function listUrls({ text }: Message): string[] {
  return extractLinks(text).map(({ url }) => url);
}

function listPreviewUrls(message: Message): string[] {
  return listLinkCards(listUrls(message), message.removedCardUrls)
    .filter(({ type }) => type === 'web')
    .map(({ url }) => url);
}

/** Merges the additions into the message, and drops everything about a link that its text no longer has. */
function writeLinkFields(
  transaction: Transaction,
  snapshot: DocumentSnapshot<Message, Stored<Message>>,
  { newPreviews = [], newRemovedUrls = [] }: { newPreviews?: LinkPreview[]; newRemovedUrls?: string[] },
): void {
  const message = snapshot.data();
  if (!message) return;
  const stored = { linkPreviews: message.linkPreviews ?? [], removedCardUrls: message.removedCardUrls ?? [] };
  const removedCardUrls = intersection(union(stored.removedCardUrls, newRemovedUrls), listUrls(message));
  const linkPreviews = listPreviewUrls({ ...message, removedCardUrls }).flatMap(
    (url) => [...stored.linkPreviews, ...newPreviews].find((preview) => preview.url === url) ?? [],
  );
  if (!isEqual({ linkPreviews, removedCardUrls }, stored))
    transaction.update(snapshot.ref, { linkPreviews, removedCardUrls, updatedAt: FieldValue.serverTimestamp() });
}

export async function updateLinkPreviews(dependencies: Dependencies, change: MessageChange): Promise<void> {
  const { after, workspaceId } = change;
  const hasLinkFields = after.linkPreviews !== undefined;
  if (!isAuthorChange(change) || (!hasLinkFields && listPreviewUrls(after).length === 0)) return;

  const { firestore } = dependencies;
  const reference = getMessageReference(firestore, { ...change, messageId: after.id });
  const message = (await reference.get()).data();
  if (!message) return;
  const missingUrls = listPreviewUrls(message).filter(
    (url) => !message.linkPreviews?.some((preview) => preview.url === url),
  );
  const newPreviews = compact(
    await Promise.all(missingUrls.map((url) => loadLinkPreview(dependencies, workspaceId, url))),
  );
  // The author may have edited or deleted the message during the fetch.
  await firestore.runTransaction(async (transaction) =>
    writeLinkFields(transaction, await transaction.get(reference), { newPreviews }),
  );
}

export const removeLinkCard: CallableHandler<'removeLinkCard'> = async ({ url, ...key }, context) => {
  const { firestore, caller } = context;
  await loadReadableConversation(context, key);
  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getMessageReference(firestore, key));
    if (requireData(snapshot).authorId !== caller.userId)
      throw new DomainError('access-denied', `userId ${caller.userId} is not the author of messageId ${key.messageId}`);
    writeLinkFields(transaction, snapshot, { newRemovedUrls: [url] });
  });
};
