// ─── downloads ───────────────────────────────────────────────────────────────
// Signs short-lived download URLs for the files that the caller can read.

import { memoize, once } from 'es-toolkit';
import { canReadConversation } from '@domain/access/conversationAccess';
import { MINUTE_MS } from '@domain/common/durations';
import type { Attachment } from '@domain/media/attachment';
import type { MediaReference } from '@domain/media/mediaCallables';
import { getMessagesPath } from '@domain/messages/message';
import { getMembersPath } from '@domain/workspaces/workspace';
import { loadVisibilityCheck } from '../access/visibleMembers';
import type { CallableHandler, CallContext, MemberCaller } from '../common/callable';
import { getCollection } from '../common/collections';
import { getConversationReference } from '../conversations/conversationStore';
import { getAttachmentReference, isEmbedded } from './attachmentStore';

/** A file has one URL throughout a window, so that an open page can reuse its image. */
const SIGNING_WINDOW_MS = MINUTE_MS;
/** A signed URL cannot be revoked, so it is short-lived. A download that has started continues, and a player renews it. */
const URL_LIFETIME_MS = 5 * MINUTE_MS;
const JPEG_DESCRIPTION = { fileName: 'image.jpg', mime: 'image/jpeg' };

interface Download {
  /** Absent when the caller cannot read the file. */
  key: string | null | undefined;
  fileName: string;
  mime: string;
}

async function isAvailable({ firestore, caller }: CallContext<MemberCaller>, attachment: Attachment): Promise<boolean> {
  if (attachment.status !== 'uploaded') return attachment.status === 'sent';
  if (attachment.uploaderId === caller.userId) return true;
  // A recipient can see the message before its trigger has marked the attachment `sent`.
  const message = await getCollection(firestore, getMessagesPath(attachment)).doc(attachment.messageId).get();
  return isEmbedded(attachment, message.data());
}

export const signMediaUrls: CallableHandler<'signMediaUrls'> = async ({ workspaceId, references }, context) => {
  const { firestore, objectStore, clock, caller } = context;
  const canRead = memoize(async (conversationId: string) => {
    const conversation = (await getConversationReference(firestore, { workspaceId, conversationId }).get()).data();
    return conversation !== undefined && canReadConversation(caller.member, conversation);
  });
  const loadReadableAttachment = memoize(async (attachmentId: string) => {
    const attachment = (await getAttachmentReference(firestore, { workspaceId, attachmentId }).get()).data();
    const isReadable =
      attachment && (await canRead(attachment.conversationId)) && (await isAvailable(context, attachment));
    return isReadable ? attachment : undefined;
  });
  const loadVisibility = once(() => loadVisibilityCheck(context));
  const resolveDownload = async ({ variant, id }: MediaReference): Promise<Download> => {
    if (variant === 'avatar') {
      const isVisible = await loadVisibility();
      if (!isVisible(id)) return { ...JPEG_DESCRIPTION, key: null };
      const member = await getCollection(firestore, getMembersPath(workspaceId)).doc(id).get();
      return { ...JPEG_DESCRIPTION, key: member.data()?.avatarUrl };
    }
    const attachment = await loadReadableAttachment(id);
    return attachment && variant === 'original'
      ? { key: attachment.url, fileName: attachment.name, mime: attachment.mime }
      : { ...JPEG_DESCRIPTION, key: attachment?.thumbUrl };
  };

  const now = clock.getTime();
  const signedAt = now - (now % SIGNING_WINDOW_MS);
  const urls = await Promise.all(
    references.map(async (reference) => {
      const { key, ...description } = await resolveDownload(reference);
      return key ? objectStore.signDownloadUrl(key, { ...description, signedAt, lifetimeMs: URL_LIFETIME_MS }) : null;
    }),
  );
  return { urls, lifetimeMs: signedAt + URL_LIFETIME_MS - now };
};
