// ─── attachmentCopies ────────────────────────────────────────────────────────
// Binds a message's files to its forwarded copy. The copy shares their objects, so it needs no quota.

import { randomUUID } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import { DomainError } from '@domain/common/errors';
import { messageAttachmentSchema, type Attachment } from '@domain/media/attachment';
import type { MessageContent } from '@domain/messages/message';
import { requireData } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { getAttachmentReference, type StoredAttachment } from './attachmentStore';

/** The caller must have checked that the user can read the message that embeds `sourceIds`. */
export async function copyAttachments(
  { firestore, clock }: Dependencies,
  transaction: Transaction,
  sourceIds: string[],
  binding: Pick<Attachment, 'workspaceId' | 'conversationId' | 'messageId' | 'uploaderId'>,
): Promise<Pick<MessageContent, 'attachmentIds' | 'attachments'>> {
  const copies = await Promise.all(
    sourceIds.map(async (attachmentId): Promise<StoredAttachment> => {
      const source = requireData(
        await transaction.get(getAttachmentReference(firestore, { ...binding, attachmentId })),
      );
      if (source.status === 'released') throw new DomainError('not-found', `attachmentId ${attachmentId} is released`);
      return { ...source, ...binding, id: randomUUID(), status: 'sent', createdAt: clock.getTime(), expiresAt: null };
    }),
  );
  for (const copy of copies)
    transaction.create(getAttachmentReference(firestore, { ...binding, attachmentId: copy.id }), copy);
  return {
    attachmentIds: copies.map(({ id }) => id),
    attachments: copies.map((copy) => messageAttachmentSchema.parse(copy)),
  };
}
