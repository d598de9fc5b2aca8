// ─── usePlaybackSource ───────────────────────────────────────────────────────
// The URL of an attachment's original. It is requested on mount, so that a tap need not wait for a function.

import { useSession } from '@/context/ServicesContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { fetchFileStart } from '@/services/media/fetchFile';
import { isRemoteUrl, type PlaybackSource } from '@/services/media/playbackSource';
import { useStableCallback } from '../common/useStableCallback';
import { useMediaSource } from './useMediaSource';

export function usePlaybackSource(attachmentId: string): PlaybackSource {
  const { mediaStore } = useSession();
  const workspaceId = useWorkspace().id;
  const cachedUrl = useMediaSource('original', attachmentId).source?.uri;
  const fetchUrl = useStableCallback(async () => {
    // An attachment that is still uploading is read from the device.
    if (cachedUrl !== undefined && !isRemoteUrl(cachedUrl)) return cachedUrl;
    const { url } = await mediaStore.urlFor({ workspaceId, variant: 'original', id: attachmentId });
    // Players and a browser's download manager do not report that the file server has failed.
    await fetchFileStart(url, 1);
    return url;
  });
  return { cachedUrl, fetchUrl };
}
