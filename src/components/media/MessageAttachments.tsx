// ─── MessageAttachments ──────────────────────────────────────────────────────
// Arranges a message's attachments around its text: photos and videos above, everything else below.

import { partition } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { isVisual } from '@domain/media/attachmentGroups';
import type { Message } from '@domain/messages/message';
import { AttachmentOwnerContext } from '@/context/mediaViewerStore';
import { AttachmentRow } from './AttachmentRow';
import { MediaGrid } from './MediaGrid';

interface MessageAttachmentsProps {
  message: Message;
  isOnAccent: boolean;
  /** The caption. */
  children: ReactNode;
}

export function MessageAttachments({ message, isOnAccent, children }: MessageAttachmentsProps): ReactElement {
  const [visualAttachments, otherAttachments] = partition(message.attachments, isVisual);
  return (
    <AttachmentOwnerContext value={{ conversationId: message.conversationId, messageId: message.id }}>
      {visualAttachments.length > 0 && <MediaGrid attachments={visualAttachments} />}
      {children}
      {otherAttachments.map((attachment) => (
        <AttachmentRow key={attachment.id} attachment={attachment} isOnAccent={isOnAccent} />
      ))}
    </AttachmentOwnerContext>
  );
}
