// ─── useSaveAttachment ───────────────────────────────────────────────────────
// Saves an attachment on the device.

import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { MessageAttachment } from '@domain/media/attachment';
import { saveAttachment, type SaveDestination } from '@/services/media/saveAttachment';
import { usePlaybackSource } from './usePlaybackSource';

export function useSaveAttachment(
  attachment: MessageAttachment,
  onError?: (error: Error) => void,
): UseMutationResult<SaveDestination, Error, void> {
  const { fetchUrl } = usePlaybackSource(attachment.id);
  return useMutation({ mutationFn: async () => saveAttachment(attachment, await fetchUrl()), onError });
}
