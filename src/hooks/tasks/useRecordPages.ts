// ─── useRecordPages ──────────────────────────────────────────────────────────
// The tasks or decisions of all conversations. A function lists them, so the pages are fetched again when their screen
// is shown, after this device's changes, and periodically.

import { useInfiniteQuery } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import type { CallableInput, CallableResponse } from '@domain/callables';
import { MINUTE_MS } from '@domain/common/durations';
import type { Page } from '@domain/common/pages';
import { useSession } from '@/context/ServicesContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { callFunction } from '@/services/common/requests';
import { useIsScreenVisible } from '../common/useLayout';

const REFRESH_INTERVAL_MS = MINUTE_MS;

type ListName = 'listTasks' | 'listDecisions';

export interface RecordPages<Item> {
  /** Undefined until the first page has arrived. */
  data?: Item[];
  error?: unknown;
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
  retryLoad?: () => void;
}

/** Null `filters` read nothing. */
export function useRecordPages<Name extends ListName>(
  name: Name,
  filters: Omit<CallableInput<Name>, 'workspaceId' | 'cursor'> | null,
): RecordPages<CallableResponse<Name>['items'][number]> {
  const { firebase } = useSession();
  const workspaceId = useWorkspace().id;
  const { data, error, hasNextPage, isFetching, isFetchingNextPage, isFetchNextPageError, fetchNextPage, refetch } =
    useInfiniteQuery({
      queryKey: [workspaceId, 'recordPages', name, filters],
      queryFn: ({ pageParam: cursor }): Promise<Page<CallableResponse<Name>['items'][number]>> =>
        callFunction<ListName>(firebase, name, { ...filters, workspaceId, cursor }),
      initialPageParam: null as string | null,
      getNextPageParam: ({ nextCursor }) => nextCursor,
      enabled: useIsScreenVisible() && filters !== null,
      refetchInterval: REFRESH_INTERVAL_MS,
    });
  return {
    data:
      data &&
      uniqBy(
        data.pages.flatMap(({ items }) => items),
        ({ id }) => id,
      ),
    error,
    hasMore: hasNextPage,
    isLoadingMore: isFetchingNextPage || isFetchNextPageError,
    loadMore: () => void (hasNextPage && !isFetching && fetchNextPage()),
    retryLoad: () => void (isFetchNextPageError ? fetchNextPage() : refetch()),
  };
}

/** The returned function is for use after a task or a decision has been written. */
export function useRefreshRecordPages(): () => Promise<void> {
  const { queryClient } = useSession();
  const workspaceId = useWorkspace().id;
  return () => queryClient.invalidateQueries({ queryKey: [workspaceId, 'recordPages'] });
}
