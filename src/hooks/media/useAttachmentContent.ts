// ─── useAttachmentContent ────────────────────────────────────────────────────
// Reads an attachment's content, to show it as text or to save it on the device.

import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { MessageAttachment } from '@domain/media/attachment';
import { decodeTextFile } from '@domain/media/textFiles';
import { useWorkspace } from '@/context/WorkspaceContext';
import { fetchFileStart } from '@/services/media/fetchFile';
import { saveAttachment, type SaveDestination } from '@/services/media/saveAttachment';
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

/** Saves an attachment on the device. */
export function useSaveAttachment(
  attachment: MessageAttachment,
  onError?: (error: Error) => void,
): UseMutationResult<SaveDestination, Error, void> {
  const { fetchUrl } = usePlaybackSource(attachment.id);
  return useMutation({ mutationFn: async () => saveAttachment(attachment, await fetchUrl()), onError });
}
