// ─── useLiveQuery ────────────────────────────────────────────────────────────
// Subscribes a component to a live source, or to a live list whose limit grows on request.

import { skipToken, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useSession } from '@/context/ServicesContext';
import type { DocumentWrite } from '@/services/common/documentWrites';
import { ACCOUNT_SCOPE, applyOverlay, type LiveResult, type LiveSource } from '@/services/common/liveQueries';
import { useQueuedWrites } from '../outbox/useOutboxEntries';

export interface PagedLiveResult<Item> extends LiveResult<Item[]> {
  /** Whether the limit is reached, so that further items may exist. */
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
}

/** Reads the source's result with the queued `writes` applied. react-query keeps the identity of an equal result. */
export function getLiveQueryOptions<Data>(
  source: LiveSource<Data> | null,
  writes: DocumentWrite[],
): UseQueryOptions<LiveResult<Data>> {
  const overlay = writes.length > 0 ? source?.overlay : undefined;
  return {
    queryKey: source?.key ?? [ACCOUNT_SCOPE],
    queryFn: skipToken,
    select: overlay && ((result) => applyOverlay(result, overlay, writes)),
  };
}

/** A source is identified by its key, so it need not be memoized. Null subscribes to nothing. */
export function useLiveQuery<Data>(source: LiveSource<Data> | null): LiveResult<Data> {
  const { liveQueries } = useSession();
  const sourceId = source?.key.join(':');
  const retainSource = useEffectEvent(() => (source ? liveQueries.retainSource(source) : undefined));
  useEffect(() => retainSource(), [sourceId]);
  const writes = useQueuedWrites(source?.overlay?.path);
  return useQuery(getLiveQueryOptions(source, writes)).data ?? {};
}

/** The key of `createSource`'s result must contain `itemLimit`. The limit resets when the rest of it changes. */
export function usePagedLiveQuery<Item>(
  createSource: (itemLimit: number) => LiveSource<Item[]>,
  initialLimit: number,
  isListed: (item: Item) => boolean = () => true,
): PagedLiveResult<Item> {
  const { queryClient } = useSession();
  const initialSource = createSource(initialLimit);
  const listId = initialSource.key.join(':');
  const [extension, setExtension] = useState({ listId, itemLimit: initialLimit });
  const itemLimit = extension.listId === listId ? extension.itemLimit : initialLimit;
  const isExtended = itemLimit > initialLimit;
  // Only the first page is cached on the device, so it stays subscribed at any limit.
  useLiveQuery(isExtended && initialSource.isPersistent ? initialSource : null);
  const result = useLiveQuery(isExtended ? { ...createSource(itemLimit), isPersistent: false } : initialSource);
  const hasMore = (result.data?.length ?? 0) >= itemLimit;

  const loadMore = (): void => {
    if (!hasMore) return;
    // Each listener reads from the start again, so doubling keeps the total reads below twice the loaded items.
    const nextLimit = itemLimit * 2;
    queryClient.setQueryData<LiveResult<Item[]>>(
      createSource(nextLimit).key,
      (cachedResult) => cachedResult ?? { data: result.data },
    );
    setExtension({ listId, itemLimit: nextLimit });
  };
  const data = result.data?.filter(isListed);
  // A page without a listed item has no end to scroll to, and must not be shown as an empty list.
  const isPageUnlisted = hasMore && data?.length === 0;
  useEffect(() => {
    if (isPageUnlisted) loadMore();
  });
  return {
    ...result,
    data: isPageUnlisted ? undefined : data,
    hasMore,
    isLoadingMore: isExtended && !result.isSynchronized,
    loadMore,
  };
}
