// ─── broadcastCopies ─────────────────────────────────────────────────────────
// Keeps the top-level copy of a reply that is also sent to the channel equal to the reply. Deleting either deletes both.

import { compact, pick } from 'es-toolkit';
import type { MessageContent } from '@domain/messages/message';
import type { Dependencies } from '../common/dependencies';
import { hashText } from '../common/crypto';
import { isAuthorChange, type MessageChange } from '../messages/messageChange';
import { getMessageReference } from '../messages/messageStore';
import { deleteMessage, editMessage, insertMessage, type NewMessage } from '../messages/messageWrites';

export function getBroadcastCopyId(replyId: string): string {
  return `broadcast-${hashText(replyId).slice(0, 32)}`;
}

/** The copy shows the reply's files, which stay bound to the reply. */
export function buildBroadcastCopy(
  replyId: string,
  parentId: string,
  content: MessageContent,
): Pick<NewMessage, 'id' | 'parentId' | 'kindFields' | 'content'> {
  return {
    id: getBroadcastCopyId(replyId),
    parentId: null,
    kindFields: { kind: 'broadcast', broadcastSource: { parentId, messageId: replyId } },
    content: { ...pick(content, ['text', 'mentions', 'attachmentIds', 'attachments']), quotedId: null },
  };
}

export async function updateBroadcastCopy({ firestore }: Dependencies, change: MessageChange): Promise<void> {
  const { workspaceId, conversationId, before, after } = change;
  const source = before ?? after;
  if (!isAuthorChange(change) || (source.kind !== 'broadcast' && !source.isBroadcast)) return;
  const replyId = source.kind === 'broadcast' ? source.broadcastSource.messageId : source.id;
  const copyKey = { workspaceId, conversationId, messageId: getBroadcastCopyId(replyId) };
  await firestore.runTransaction(async (transaction) => {
    const reply = (await transaction.get(getMessageReference(firestore, { ...copyKey, messageId: replyId }))).data();
    const copy = (await transaction.get(getMessageReference(firestore, copyKey))).data();
    // A client chooses its ids, so another person's message can have the copy's.
    if (copy && (copy.authorId !== source.authorId || (copy.kind !== 'broadcast' && copy.kind !== 'deleted'))) return;
    const isCopyDeleted = copy ? copy.deletedAt !== null : source.kind === 'broadcast';
    if (reply?.deletedAt !== null || isCopyDeleted) {
      for (const message of compact([reply, copy])) deleteMessage(firestore, transaction, workspaceId, message);
    } else if (!copy && reply.parentId !== null) {
      const { authorId, parentId } = reply;
      const fields = buildBroadcastCopy(replyId, parentId, reply);
      insertMessage(firestore, transaction, { workspaceId, conversationId, authorId, origin: reply.origin, ...fields });
    } else if (copy?.text !== reply.text) editMessage(firestore, transaction, copyKey, reply);
  });
}
