// ─── useNameSearch ───────────────────────────────────────────────────────────
// Pages through the documents that have one key of the name index, until enough of them match.

import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { SECOND_MS } from '@domain/common/durations';
import { getFilterKey } from '@domain/search/nameIndex';
import { useIsOnline } from './useIsOnline';

const TYPING_DELAY_MS = 120;
const FIRST_PAGE_SIZE = 30;
const MAX_PAGE_SIZE = 500;
const STALE_TIME_MS = 10 * SECOND_MS;

export interface NameSearchState {
  /** Whether the server's first matches for the current filter are pending. False offline. */
  isSearching: boolean;
  hasMore: boolean;
  isLoadingMore: boolean;
  error: Error | null;
  loadMore: () => void;
  retrySearch: () => void;
}

export interface NameSearchLimits {
  /** Pages are read without `loadMore` until this many items match. */
  minMatchCount?: number;
  /** Stops that automatic paging early. */
  maxPageCount?: number;
}

interface NameSearchOptions<Item> extends NameSearchLimits {
  queryKey: readonly unknown[];
  /** Null reads nothing. */
  filter: string | null;
  fetchPage: (nameKey: string, pageSize: number, after: Item | null) => Promise<Item[]>;
  isMatch: (item: Item) => boolean;
}

export function useNameSearch<Item>({
  queryKey,
  filter,
  fetchPage,
  isMatch,
  minMatchCount = FIRST_PAGE_SIZE / 2,
  maxPageCount = Infinity,
}: NameSearchOptions<Item>): NameSearchState & { items: Item[] } {
  const isOnline = useIsOnline();
  const typedKey = filter === null ? null : getFilterKey(filter);
  const [nameKey, setNameKey] = useState(typedKey);
  useEffect(() => {
    const timer = setTimeout(() => setNameKey(typedKey), TYPING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [typedKey]);

  const isEnabled = isOnline && typedKey !== null;
  const { data, error, isFetching, isPending, isPlaceholderData, hasNextPage, fetchNextPage, refetch } =
    useInfiniteQuery({
      queryKey: [...queryKey, nameKey],
      queryFn: ({ pageParam }) => fetchPage(nameKey ?? '', pageParam.pageSize, pageParam.after),
      initialPageParam: { pageSize: FIRST_PAGE_SIZE, after: null as Item | null },
      getNextPageParam: (page, _pages, { pageSize }) =>
        page.length < pageSize ? null : { pageSize: Math.min(pageSize * 2, MAX_PAGE_SIZE), after: page.at(-1) ?? null },
      enabled: isEnabled && nameKey === typedKey,
      placeholderData: keepPreviousData,
      // A stale result would be read again with all of its pages, so it is dropped instead.
      staleTime: Infinity,
      gcTime: STALE_TIME_MS,
    });
  const items = useMemo(() => data?.pages.flat() ?? [], [data]);
  const canLoadMore = isEnabled && nameKey === typedKey && hasNextPage && !isFetching && !isPlaceholderData;
  const needsMore =
    hasNextPage && (data?.pages.length ?? 0) < maxPageCount && items.filter(isMatch).length < minMatchCount;
  useEffect(() => {
    if (needsMore && canLoadMore && !error) void fetchNextPage();
  }, [canLoadMore, error, fetchNextPage, items, needsMore]);

  return {
    items,
    isSearching: isEnabled && (nameKey !== typedKey || (!error && (isPending || isPlaceholderData || needsMore))),
    hasMore: isEnabled && hasNextPage,
    isLoadingMore: isEnabled && hasNextPage && isFetching,
    error,
    loadMore: () => void (canLoadMore && fetchNextPage()),
    retrySearch: () => void (hasNextPage ? fetchNextPage() : refetch()),
  };
}
