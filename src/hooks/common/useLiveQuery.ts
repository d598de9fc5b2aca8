// ─── useLiveQuery ────────────────────────────────────────────────────────────
// Subscribes a component to live sources, or to a live list whose limit grows on request.

import { compact } from 'es-toolkit';
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useSession } from '@/context/ServicesContext';
import { applyOverlay, type LiveSource } from '@/services/common/liveQueries';
import { getSourceId, type LiveResult } from '@/services/common/liveResultStore';
import { useQueuedWrites } from '../outbox/useOutboxEntries';

export interface PagedLiveResult<Item> extends LiveResult<Item[]> {
  /** Whether the limit is reached, so that further items may exist. */
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
}

/** Keeps the listeners of `sources` open. The returned function applies the queued writes to the result of one. */
function useRetainedSources<Data>(
  sources: LiveSource<Data>[],
): (source: LiveSource<Data>, result: LiveResult<Data>) => LiveResult<Data> {
  const { liveQueries } = useSession();
  const sourceIds = sources.map(({ key }) => getSourceId(key)).join();
  const retainSources = useEffectEvent(() => sources.map((source) => liveQueries.retainSource(source)));
  useEffect(() => {
    const releases = retainSources();
    return () => releases.forEach((releaseSource) => releaseSource());
  }, [sourceIds]);
  const queuedWrites = useQueuedWrites(sources.flatMap(({ overlay }) => overlay?.path ?? []));
  return ({ key, overlay }, result) => {
    const writes = queuedWrites.filter(({ path }) => path === overlay?.path);
    if (!overlay || writes.length === 0) return result;
    return liveQueries.results.shareDerivedResult(key, applyOverlay(result, overlay, writes));
  };
}

/** A source is identified by its key, so it need not be memoized. Null subscribes to nothing. */
export function useLiveQuery<Data>(source: LiveSource<Data> | null): LiveResult<Data> {
  const { results } = useSession().liveQueries;
  const applyQueuedWrites = useRetainedSources(compact([source]));
  const result = useSyncExternalStore(results.subscribe, () => results.getResult<Data>(source?.key));
  return source ? applyQueuedWrites(source, result) : result;
}

/** As `useLiveQuery`, for any number of sources of one kind. The array keeps its identity while its results do. */
export function useLiveQueries<Data>(sources: LiveSource<Data>[]): LiveResult<Data>[] {
  const { results } = useSession().liveQueries;
  const applyQueuedWrites = useRetainedSources(sources);
  const selectResults = useShallow((selectedSources: LiveSource<Data>[]) =>
    selectedSources.map((source) => applyQueuedWrites(source, results.getResult(source.key))),
  );
  return useSyncExternalStore(results.subscribe, () => selectResults(sources));
}

/** The key of `createSource`'s result must contain `itemLimit`. The limit resets when the rest of it changes. */
export function usePagedLiveQuery<Item>(
  createSource: (itemLimit: number) => LiveSource<Item[]>,
  initialLimit: number,
  isListed: (item: Item) => boolean = () => true,
): PagedLiveResult<Item> {
  const { liveQueries } = useSession();
  const initialSource = createSource(initialLimit);
  const listId = getSourceId(initialSource.key);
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
    liveQueries.seedResult(createSource(nextLimit).key, result.data);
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
