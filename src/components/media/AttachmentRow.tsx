// ─── AttachmentRow ───────────────────────────────────────────────────────────
// An attachment as a row of a bubble or of the file list: its card, its audio controls, or both.

import { t } from 'i18next';
import { use, type ReactElement } from 'react';
import { isAudible } from '@domain/media/attachmentGroups';
import { AttachmentOwnerContext } from '@/context/mediaViewerStore';
import { usePlaybackSource } from '@/hooks/media/usePlaybackSource';
import { AudioControls } from './AudioControls';
import { FileCard, type AttachmentViewProps } from './FileCard';

function AttachedAudio({ attachment, isOnAccent }: AttachmentViewProps): ReactElement {
  const { id, kind, name } = attachment;
  const clip = {
    id,
    title: kind === 'voice' ? t('voice.message') : name,
    owner: use(AttachmentOwnerContext),
    ...usePlaybackSource(id),
  };
  return (
    <AudioControls
      clip={clip}
      metadata={attachment}
      fileName={kind === 'voice' ? undefined : name}
      isOnAccent={isOnAccent}
    />
  );
}

export function AttachmentRow(props: AttachmentViewProps): ReactElement {
  return (
    <>
      {props.attachment.kind !== 'voice' && <FileCard {...props} />}
      {isAudible(props.attachment) && <AttachedAudio {...props} />}
    </>
  );
}
