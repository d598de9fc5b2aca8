// ─── useMediaSource ──────────────────────────────────────────────────────────
// The short-lived URL of a stored file. That of an original is renewed before it expires, and that of
// an image when it is shown again, since a loaded image needs none.

import { skipToken, useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useMemo } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { MINUTE_MS } from '@domain/common/durations';
import type { FileVariant, MediaReference } from '@domain/media/mediaCallables';
import { useSession } from '@/context/ServicesContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { isConnectionError } from '@/services/common/normalizeError';
import type { SignedUrl } from '@/services/media/mediaStore';
import { getFileKey } from '@/services/outbox/outboxEntry';

/** Also the time for which an original's unused URL stays in the query cache, so that one from there still works. */
const RENEWAL_MARGIN_MS = MINUTE_MS;

export interface MediaSourceState {
  /** `uri` changes at each renewal; `cacheKey` never does. */
  source: { uri: string; cacheKey: string } | undefined;
  error: Error | null;
  reload: () => void;
}

function getRenewalDelayMs(signedUrl: SignedUrl | undefined): number {
  return Math.max((signedUrl?.lifetimeMs ?? 0) - RENEWAL_MARGIN_MS, MINUTE_MS);
}

/** Without a connection, a phone can still show an image from its disk cache. */
async function findCachedImage(cacheKey: string, error: unknown): Promise<SignedUrl> {
  const path = Platform.OS !== 'web' && isConnectionError(error) ? await Image.getCachePathAsync(cacheKey) : null;
  if (!path) throw error;
  return { url: `file://${path}`, lifetimeMs: 0 };
}

function useSignedSource(reference: MediaReference | null, cacheKey: string, localUri?: string): MediaSourceState {
  const { mediaStore } = useSession();
  const { workspaceId } = useMemberDirectory().currentMember;
  const isRemote = reference !== null && localUri === undefined;
  const isOriginal = reference?.variant === 'original';
  const { data, error, refetch } = useQuery({
    queryKey: [workspaceId, 'mediaUrl', cacheKey],
    queryFn: isRemote
      ? () =>
          mediaStore.urlFor({ ...reference, workspaceId }).catch((cause: unknown) => findCachedImage(cacheKey, cause))
      : skipToken,
    staleTime: ({ state }) => getRenewalDelayMs(state.data),
    ...(isOriginal && { gcTime: RENEWAL_MARGIN_MS }),
    // A phone's cached image has no lifetime, and a failed request no URL.
    refetchInterval: ({ state }) => (isOriginal || !state.data?.lifetimeMs) && getRenewalDelayMs(state.data),
    refetchIntervalInBackground: true,
  });
  const uri = localUri ?? data?.url;
  const source = useMemo(() => (uri === undefined ? undefined : { uri, cacheKey }), [cacheKey, uri]);
  return { source, error: source ? null : error, reload: () => void (isRemote && refetch()) };
}

/** A null `attachmentId` loads nothing. An attachment that this device is uploading resolves to its local file. */
export function useMediaSource(variant: FileVariant, attachmentId: string | null): MediaSourceState {
  const fileKey = getFileKey(variant, attachmentId ?? '');
  const localUri = useStore(useSession().outbox.store, ({ localFiles }) => localFiles[fileKey]?.uri);
  return useSignedSource(attachmentId === null ? null : { variant, id: attachmentId }, fileKey, localUri);
}

export function useProfilePhotoSource(userId: string, avatarUrl: string): MediaSourceState {
  return useSignedSource({ variant: 'avatar', id: userId }, avatarUrl);
}
