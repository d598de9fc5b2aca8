// ─── MessageAttachments ──────────────────────────────────────────────────────
// Arranges a message's attachments around its text: photos and videos above, everything else below.

import { partition } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import type { MessageAttachment } from '@domain/media/attachment';
import { isVisual } from '@domain/media/attachmentGroups';
import { AttachmentRow } from './AttachmentRow';
import { MediaGrid } from './MediaGrid';

interface MessageAttachmentsProps {
  attachments: MessageAttachment[];
  isOnAccent: boolean;
  /** The caption. */
  children: ReactNode;
}

export function MessageAttachments({ attachments, isOnAccent, children }: MessageAttachmentsProps): ReactElement {
  const [visualAttachments, otherAttachments] = partition(attachments, isVisual);
  return (
    <>
      <MediaGrid attachments={visualAttachments} />
      {children}
      {otherAttachments.map((attachment) => (
        <AttachmentRow key={attachment.id} attachment={attachment} isOnAccent={isOnAccent} />
      ))}
    </>
  );
}
