// ─── MediaHost ───────────────────────────────────────────────────────────────
// Renders the full-screen viewer, and ends it or playback when the screen changes or the message is deleted.
// It also keeps the screen on during an upload.

import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { hideMediaViewer, mediaViewerStore } from '@/context/mediaViewerStore';
import { useSession } from '@/context/ServicesContext';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { useWakeLock } from '@/hooks/common/useWakeLock';
import { useLiveMessage } from '@/hooks/messages/useLiveMessage';
import { audioPlaybackStore, pauseAudio, stopAudio, unloadAudio } from '@/services/media/audioPlayback';
import type { AttachmentOwner } from '@/services/media/playbackSource';
import { isAwaitingUpload } from '@/services/outbox/outboxEntry';
import { MediaViewer } from './viewer/MediaViewer';

/** Watches the message itself, since its row may have been recycled. */
function DeletionWatcher({ owner, onDeleted }: { owner: AttachmentOwner; onDeleted: () => void }): null {
  const isDeleted = useLiveMessage(owner.conversationId, owner.messageId).message?.kind === 'deleted';
  useEffect(() => {
    if (isDeleted) onDeleted();
  }, [isDeleted, onDeleted]);
  return null;
}

/** `routeKey` identifies the top screen. */
export function MediaHost({ routeKey }: { routeKey: string | undefined }): ReactElement {
  const { attachments, index, owner } = useStore(mediaViewerStore);
  const clipOwner = useStore(audioPlaybackStore, (state) => state.owner);
  useEffect(
    () => () => {
      hideMediaViewer();
      pauseAudio();
      unloadAudio();
    },
    [routeKey],
  );
  useEffect(() => stopAudio, []);
  const hasUpload = useStore(useSession().outbox.store, ({ entries }) =>
    entries.some((entry) => entry.status === 'pending' && isAwaitingUpload(entry)),
  );
  useWakeLock(useIsOnline() && hasUpload);
  const attachment = attachments[index];
  return (
    <>
      {owner && <DeletionWatcher owner={owner} onDeleted={hideMediaViewer} />}
      {clipOwner && <DeletionWatcher owner={clipOwner} onDeleted={stopAudio} />}
      {attachment && <MediaViewer attachment={attachment} siblings={attachments} />}
    </>
  );
}
