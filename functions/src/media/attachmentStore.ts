// ─── attachmentStore ─────────────────────────────────────────────────────────
// The server's form of an attachment, its objects, and the manifest that lets a message embed it.

import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { CollectionPath, Stored } from '@domain/common/documents';
import { DAY_MS } from '@domain/common/durations';
import { getConversationsPath, type ConversationKey } from '@domain/conversations/conversation';
import { getAttachmentsPath, type Attachment, type MessageAttachment } from '@domain/media/attachment';
import type { AttachmentKey, FileVariant } from '@domain/media/mediaCallables';
import type { Message } from '@domain/messages/message';
import { getCollection } from '../common/collections';
import type { ObjectStore } from '../ports/objectStore';

/** The lifetime of an attachment without a message after the uploader's last request. */
export const RESERVATION_LIFETIME_MS = DAY_MS;

export interface AttachmentObject {
  variant: FileVariant;
  key: string;
  sizeBytes: number;
  /** Null for an empty object, which has no parts. */
  uploadId: string | null;
}

export interface StoredAttachment extends Attachment {
  /** Their sizes count towards the quota, once for an attachment and all its forwarded copies. */
  objects: AttachmentObject[];
  /** The time at which the cleanup releases it. Null once it is sent. */
  expiresAt: number | null;
}

/** The rules accept a new message only with exactly these attachments. */
interface AttachmentManifest {
  /** The message id. */
  id: string;
  uploaderId: string;
  attachmentIds: string[];
  attachments: MessageAttachment[];
}

export function getAttachmentReference(
  firestore: Firestore,
  { workspaceId, attachmentId }: AttachmentKey,
): DocumentReference<StoredAttachment, Stored<StoredAttachment>> {
  return getCollection<StoredAttachment>(firestore, String(getAttachmentsPath(workspaceId))).doc(attachmentId);
}

export function getManifestReference(
  firestore: Firestore,
  { workspaceId, conversationId, messageId }: ConversationKey & { messageId: string },
): DocumentReference<AttachmentManifest, Stored<AttachmentManifest>> {
  const path: CollectionPath<AttachmentManifest> = `${getConversationsPath(workspaceId)}/${conversationId}/attachmentManifests`;
  return getCollection(firestore, path).doc(messageId);
}

export function buildManifest(
  { messageId, uploaderId }: Pick<Attachment, 'messageId' | 'uploaderId'>,
  attachments: MessageAttachment[],
): AttachmentManifest {
  return { id: messageId, uploaderId, attachmentIds: attachments.map(({ id }) => id), attachments };
}

/** `message` must be the one that `attachment` is bound to. A deleted message has no attachment ids. */
export function isEmbedded(attachment: Attachment, message: Message | undefined): boolean {
  return message?.authorId === attachment.uploaderId && message.attachmentIds.includes(attachment.id);
}

export async function deleteObjects(objectStore: ObjectStore, objects: AttachmentObject[]): Promise<void> {
  for (const { key, uploadId } of objects) {
    // In this order, a concurrent completion cannot leave an orphaned object.
    if (uploadId !== null) await objectStore.abortUpload({ key, uploadId });
    await objectStore.deleteObject(key);
  }
}
