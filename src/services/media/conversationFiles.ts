// ─── conversationFiles ───────────────────────────────────────────────────────
// The files that have been sent in a conversation.

import { DomainError } from '@domain/common/errors';
import type { ConversationKey } from '@domain/conversations/conversation';
import { getAttachmentsPath, type Attachment } from '@domain/media/attachment';
import { KINDS_BY_GROUP, type AttachmentGroup } from '@domain/media/attachmentGroups';
import { getMessagesPath, type MessageLocation } from '@domain/messages/message';
import type { FirebaseClient } from '@/config/firebaseClient';
import { getDocFromServer, limit, orderBy, query, where } from '@/config/firebaseSdk';
import { getCollection, getDocumentReference, subscribeToQuery } from '../common/collections';
import type { LiveSource } from '../common/liveQueries';
import { runRequest } from '../common/requests';

export type FileFilter = AttachmentGroup | 'all';

/** The newest `fileCount` files. */
export function getConversationFilesSource(
  { workspaceId, conversationId }: ConversationKey,
  filter: FileFilter,
  fileCount: number,
): LiveSource<Attachment[]> {
  return {
    key: [workspaceId, 'files', conversationId, filter, String(fileCount)],
    isPersistent: false,
    subscribe: (firebase, observer) =>
      subscribeToQuery(
        query(
          getCollection(firebase, getAttachmentsPath(workspaceId)),
          where('conversationId', '==', conversationId),
          where('status', '==', 'sent'),
          ...(filter === 'all' ? [] : [where('kind', 'in', KINDS_BY_GROUP[filter])]),
          orderBy('createdAt', 'desc'),
          limit(fileCount),
        ),
        observer,
      ),
  };
}

/** Reads the attachment's message, since only the message records whether it is in a thread. */
export async function locateAttachment(
  firebase: FirebaseClient,
  { workspaceId, conversationId, messageId }: Attachment,
): Promise<MessageLocation> {
  const reference = getDocumentReference(firebase, getMessagesPath({ workspaceId, conversationId }), messageId);
  const message = (await runRequest(() => getDocFromServer(reference))).data();
  if (!message) throw new DomainError('not-found', `Message ${messageId} does not exist`);
  return { workspaceId, conversationId, messageId, parentId: message.parentId };
}
