// ─── uploads ─────────────────────────────────────────────────────────────────
// Starts, completes and cancels the upload of an attachment. The bytes are sent directly to the object store.

import { randomUUID } from 'node:crypto';
import { sumBy } from 'es-toolkit';
import type { CallableRequest } from '@domain/callables';
import { DomainError } from '@domain/common/errors';
import { MAX_ATTACHMENT_COUNT, messageAttachmentSchema } from '@domain/media/attachment';
import type { AttachmentKey } from '@domain/media/mediaCallables';
import type { CallableHandler, CallContext, MemberCaller } from '../common/callable';
import { loadWritableConversation } from '../conversations/conversationStore';
import { reconcileAttachment } from './attachmentLifecycle';
import {
  buildManifest,
  deleteObjects,
  getAttachmentReference,
  getManifestReference,
  RESERVATION_LIFETIME_MS,
  type StoredAttachment,
} from './attachmentStore';
import { createObjectUpload, joinParts, signMissingParts } from './multipartUploads';
import { reserveStorage } from './storageQuota';

async function loadOwnAttachment(
  { firestore, caller }: CallContext<MemberCaller>,
  key: AttachmentKey,
): Promise<StoredAttachment | undefined> {
  const attachment = (await getAttachmentReference(firestore, key).get()).data();
  if (attachment && attachment.uploaderId !== caller.userId)
    throw new DomainError('access-denied', `attachmentId ${key.attachmentId} has another uploader`);
  return attachment;
}

async function reserveAttachment(
  context: CallContext<MemberCaller>,
  { attachment: metadata, thumbnailSizeBytes, ...binding }: CallableRequest<'startUpload'>,
): Promise<StoredAttachment> {
  const { firestore, objectStore, clock, caller } = context;
  const { workspaceId } = binding;
  const url = `attachments/${workspaceId}/${randomUUID()}`;
  const thumbUrl = metadata.hasThumbnail ? `${url}-thumbnail` : null;
  const objects = [
    await createObjectUpload(objectStore, { variant: 'original', key: url, sizeBytes: metadata.sizeBytes }),
  ];
  if (thumbUrl !== null)
    objects.push(
      await createObjectUpload(objectStore, { variant: 'thumbnail', key: thumbUrl, sizeBytes: thumbnailSizeBytes }),
    );
  const attachment: StoredAttachment = {
    ...metadata,
    ...binding,
    uploaderId: caller.userId,
    status: 'uploading',
    url,
    thumbUrl,
    objects,
    createdAt: clock.getTime(),
    expiresAt: clock.getTime() + RESERVATION_LIFETIME_MS,
  };
  try {
    await firestore.runTransaction(async (transaction) => {
      await reserveStorage(
        context,
        transaction,
        workspaceId,
        sumBy(objects, ({ sizeBytes }) => sizeBytes),
      );
      transaction.create(getAttachmentReference(firestore, { workspaceId, attachmentId: attachment.id }), attachment);
    });
  } catch (error) {
    await deleteObjects(objectStore, objects);
    throw error;
  }
  return attachment;
}

export const startUpload: CallableHandler<'startUpload'> = async (request, context) => {
  const { firestore, objectStore, clock } = context;
  const key = { workspaceId: request.workspaceId, attachmentId: request.attachment.id };
  const [previousAttachment] = await Promise.all([
    loadOwnAttachment(context, key),
    loadWritableConversation(context, request),
  ]);
  if (
    previousAttachment &&
    (previousAttachment.conversationId !== request.conversationId || previousAttachment.messageId !== request.messageId)
  )
    throw new DomainError('invalid-request', `attachmentId ${key.attachmentId} is bound to another message`);

  if (previousAttachment?.status === 'released') await reconcileAttachment(context, key);
  else if (previousAttachment && previousAttachment.status !== 'sent')
    await getAttachmentReference(firestore, key).update({
      expiresAt: new Date(clock.getTime() + RESERVATION_LIFETIME_MS),
    });
  const attachment =
    previousAttachment && previousAttachment.status !== 'released'
      ? previousAttachment
      : await reserveAttachment(context, request);
  const objects = attachment.status === 'uploading' ? attachment.objects : [];
  return { missingParts: (await Promise.all(objects.map((object) => signMissingParts(objectStore, object)))).flat() };
};

export const completeUpload: CallableHandler<'completeUpload'> = async (key, context) => {
  const { firestore, objectStore } = context;
  const attachment = await loadOwnAttachment(context, key);
  const createReleasedError = (): DomainError =>
    new DomainError('upload-failed', `attachmentId ${key.attachmentId} has no reservation`);
  if (!attachment || attachment.status === 'released') throw createReleasedError();
  if (attachment.status !== 'uploading') return;

  const sizeMatches = await Promise.all(attachment.objects.map((object) => joinParts(objectStore, object)));
  if (sizeMatches.includes(false)) {
    await reconcileAttachment(context, key);
    throw new DomainError(
      'upload-failed',
      `The stored size of attachmentId ${key.attachmentId} is not the reserved size`,
    );
  }
  await firestore.runTransaction(async (transaction) => {
    const reference = getAttachmentReference(firestore, key);
    const currentAttachment = (await transaction.get(reference)).data();
    if (currentAttachment?.url !== attachment.url || currentAttachment.status === 'released')
      throw createReleasedError();
    if (currentAttachment.status !== 'uploading') return;
    const manifestReference = getManifestReference(firestore, attachment);
    const { uploaderId, attachments } =
      (await transaction.get(manifestReference)).data() ?? buildManifest(attachment, []);
    if (uploaderId !== attachment.uploaderId)
      throw new DomainError('access-denied', `messageId ${attachment.messageId} has another uploader`);
    if (attachments.length >= MAX_ATTACHMENT_COUNT) throw new DomainError('attachment-limit');
    transaction.update(reference, { status: 'uploaded' });
    transaction.set(
      manifestReference,
      buildManifest(attachment, [...attachments, messageAttachmentSchema.parse(attachment)]),
    );
  });
};

export const cancelUpload: CallableHandler<'cancelUpload'> = async (key, context) => {
  if (await loadOwnAttachment(context, key)) await reconcileAttachment(context, key);
};
