// ─── useFileText ─────────────────────────────────────────────────────────────
// The start of a text attachment.

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { decodeTextFile } from '@domain/media/textFiles';
import { useWorkspace } from '@/context/WorkspaceContext';
import { fetchFileStart } from '@/services/media/fetchFile';
import { usePlaybackSource } from './usePlaybackSource';

/** With `isOnDemand`, a missing or expired URL is requested. Otherwise the query waits for the batched one. */
export function useFileText(attachmentId: string, maxSizeBytes: number, isOnDemand: boolean): UseQueryResult<string> {
  const workspaceId = useWorkspace().id;
  const { cachedUrl, fetchUrl } = usePlaybackSource(attachmentId);
  return useQuery({
    queryKey: [workspaceId, 'fileText', attachmentId, maxSizeBytes],
    queryFn: async ({ signal }) => {
      const url = isOnDemand || cachedUrl === undefined ? await fetchUrl() : cachedUrl;
      return decodeTextFile(await fetchFileStart(url, maxSizeBytes, signal));
    },
    enabled: isOnDemand || cachedUrl !== undefined,
    staleTime: Infinity,
    retry: false,
  });
}
