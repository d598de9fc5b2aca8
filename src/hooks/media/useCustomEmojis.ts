// ─── useCustomEmojis ─────────────────────────────────────────────────────────
// The workspace's own emoji, their images, and the requests that add and remove one.

import { useQuery } from '@tanstack/react-query';
import type { CustomEmoji } from '@domain/emoji/customEmoji';
import { useSession } from '@/context/ServicesContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { createEmojiIndexSource, fetchEmojiImage } from '@/services/media/customEmojiStore';
import { useCallable, useRequest, type CallableMutation, type RequestFunction } from '../common/useAction';
import { useLiveQuery } from '../common/useLiveQuery';

const NO_EMOJIS: CustomEmoji[] = [];

/** `emojis` is undefined while loading. Reads nothing unless `isNeeded`. */
export function useCustomEmojis(isNeeded = true): { emojis: CustomEmoji[] | undefined; error?: Error } {
  const source = createEmojiIndexSource(useWorkspace().id);
  const { data, error } = useLiveQuery(isNeeded ? source : null);
  return { emojis: data === null ? NO_EMOJIS : data?.emojis, error };
}

/** A `data:` URL. Null while it loads, and for a name that the workspace lacks. */
export function useCustomEmojiImage(name: string): string | null {
  const { firebase } = useSession();
  const workspaceId = useWorkspace().id;
  const imageId = useCustomEmojis().emojis?.find((emoji) => emoji.name === name)?.imageId;
  const { data } = useQuery({
    queryKey: [workspaceId, 'emojiImage', imageId],
    queryFn: () => fetchEmojiImage(firebase, workspaceId, imageId ?? ''),
    enabled: imageId !== undefined,
    staleTime: Infinity,
  });
  return data ?? null;
}

export function useAddCustomEmoji(): RequestFunction<'addCustomEmoji'> {
  return useRequest('addCustomEmoji');
}

export function useRemoveCustomEmojiMutation(): CallableMutation<'removeCustomEmoji'> {
  return useCallable('removeCustomEmoji');
}
