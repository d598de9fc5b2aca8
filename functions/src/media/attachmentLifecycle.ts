// ─── attachmentLifecycle ─────────────────────────────────────────────────────
// Keeps an attachment while its message embeds it or is scheduled, and otherwise frees its bytes, exactly once.

import { sumBy, xor } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { getDocumentConverter } from '@domain/common/documents';
import type { AttachmentKey } from '@domain/media/mediaCallables';
import { getMessagesPath } from '@domain/messages/message';
import { getScheduledMessagesPath } from '@domain/scheduled/scheduledMessage';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import type { MessageChange } from '../messages/messageChange';
import {
  buildManifest,
  deleteObjects,
  getAttachmentReference,
  getManifestReference,
  isEmbedded,
  RESERVATION_LIFETIME_MS,
  type StoredAttachment,
} from './attachmentStore';
import { releaseStorage } from './storageQuota';

const CLEANUP_BATCH_SIZE = 500;

/** Resolves to the attachment if it is now `released`, which means that only its objects remain to be deleted. */
async function updateStatus(
  dependencies: Dependencies,
  transaction: Transaction,
  key: AttachmentKey,
): Promise<StoredAttachment | undefined> {
  const { firestore, clock } = dependencies;
  const reference = getAttachmentReference(firestore, key);
  const attachment = (await transaction.get(reference)).data();
  if (!attachment || attachment.status === 'released') return attachment;
  const [message, manifest, objectUsers] = await Promise.all([
    transaction.get(getCollection(firestore, getMessagesPath(attachment)).doc(attachment.messageId)),
    transaction.get(getManifestReference(firestore, attachment)),
    transaction.get(reference.parent.where('url', '==', attachment.url).limit(2)),
  ]);

  if (!message.exists && attachment.status === 'uploaded') {
    const schedules = getCollection(firestore, getScheduledMessagesPath(key.workspaceId, attachment.uploaderId));
    if ((await transaction.get(schedules.doc(attachment.messageId))).data()?.attachmentIds.includes(attachment.id)) {
      transaction.update(reference, { expiresAt: new Date(clock.getTime() + RESERVATION_LIFETIME_MS) });
      return undefined;
    }
  }

  const manifestData = manifest.data();
  if (manifestData?.attachmentIds.includes(attachment.id)) {
    const otherAttachments = manifestData.attachments.filter(({ id }) => id !== attachment.id);
    if (otherAttachments.length === 0) transaction.delete(manifest.ref);
    else transaction.set(manifest.ref, buildManifest(attachment, otherAttachments));
  }

  if (isEmbedded(attachment, message.data())) {
    if (attachment.status !== 'sent') transaction.update(reference, { status: 'sent', expiresAt: null });
    return undefined;
  }
  if (objectUsers.size > 1) {
    transaction.delete(reference);
    return undefined;
  }
  transaction.update(reference, { status: 'released', expiresAt: new Date(clock.getTime()) });
  releaseStorage(
    dependencies,
    transaction,
    key.workspaceId,
    sumBy(attachment.objects, ({ sizeBytes }) => sizeBytes),
  );
  return attachment;
}

/** Marks the attachment `sent` if its message embeds it, and removes it otherwise. */
export async function reconcileAttachment(dependencies: Dependencies, key: AttachmentKey): Promise<void> {
  const { firestore, objectStore } = dependencies;
  const releasedAttachment = await firestore.runTransaction((transaction) =>
    updateStatus(dependencies, transaction, key),
  );
  if (!releasedAttachment) return;
  // If this fails, the document stays `released` and expired, and the cleanup repeats it.
  await deleteObjects(objectStore, releasedAttachment.objects);
  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getAttachmentReference(firestore, key));
    // A different `url` is a new reservation of the same id.
    if (snapshot.data()?.url === releasedAttachment.url) transaction.delete(snapshot.ref);
  });
}

export async function reconcileMessageAttachments(
  dependencies: Dependencies,
  { workspaceId, before, after }: MessageChange,
): Promise<void> {
  // In sequence, since the transactions share the manifest and the workspace.
  for (const attachmentId of xor(before?.attachmentIds ?? [], after.attachmentIds))
    await reconcileAttachment(dependencies, { workspaceId, attachmentId });
}

export async function releaseAbandonedUploads(dependencies: Dependencies): Promise<void> {
  const expiredAttachments = await dependencies.firestore
    .collectionGroup('attachments')
    .withConverter<StoredAttachment>(getDocumentConverter<StoredAttachment>())
    .where('expiresAt', '<=', new Date(dependencies.clock.getTime()))
    .limit(CLEANUP_BATCH_SIZE)
    .get();
  const errors: unknown[] = [];
  for (const document of expiredAttachments.docs) {
    const key = { workspaceId: document.data().workspaceId, attachmentId: document.id };
    await reconcileAttachment(dependencies, key).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0)
    throw new AggregateError(errors, `Cannot release ${errors.length} attachments: ${String(errors[0])}`);
}
