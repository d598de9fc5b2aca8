// ─── MediaHost ───────────────────────────────────────────────────────────────
// Renders the full-screen viewer, and ends playback whose controls are no longer on screen.

import { Suspense, useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { hideMediaViewer, mediaViewerStore } from '@/context/mediaViewerStore';
import { pauseAudio, stopAudio } from '@/services/media/audioPlayback';
import { createLazyComponent } from '@/utils/lazyComponents';

const MediaViewer = createLazyComponent(async () => (await import('./viewer/MediaViewer')).MediaViewer);

/** `routeKey` identifies the top screen. */
export function MediaHost({ routeKey }: { routeKey: string | undefined }): ReactElement {
  const { attachments, index } = useStore(mediaViewerStore);
  useEffect(
    () => () => {
      hideMediaViewer();
      pauseAudio();
    },
    [routeKey],
  );
  useEffect(() => stopAudio, []);
  const attachment = attachments[index];
  return <Suspense>{attachment && <MediaViewer attachment={attachment} siblings={attachments} />}</Suspense>;
}
