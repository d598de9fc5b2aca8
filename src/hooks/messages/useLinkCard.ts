// ─── useLinkCard ─────────────────────────────────────────────────────────────
// A link preview's image, and the request that removes the preview.

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getMessageLocation, type Message } from '@domain/messages/message';
import { useSession } from '@/context/ServicesContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { fetchLinkImage } from '@/services/media/fetchLinkImage';
import { useCallable, type CallableMutation } from '../common/useAction';

/** The image as a `data:` URL, or null when it has been deleted. */
export function useLinkImage(message: Message, imageId: string): UseQueryResult<string | null> {
  const { firebase } = useSession();
  const workspaceId = useWorkspace().id;
  return useQuery({
    queryKey: [workspaceId, 'linkImage', message.id, imageId],
    queryFn: () => fetchLinkImage(firebase, getMessageLocation(workspaceId, message), imageId),
    staleTime: Infinity,
  });
}

export function useRemoveLinkCardMutation(): CallableMutation<'removeLinkCard'> {
  return useCallable('removeLinkCard');
}
