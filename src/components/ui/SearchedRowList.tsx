// ─── SearchedRowList ─────────────────────────────────────────────────────────
// A FilteredRowList whose rows come from the server a page at a time.

import type { FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import type { Identified } from '@domain/common/documents';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import type { NameSearchState } from '@/hooks/common/useNameSearch';
import { FilteredRowList } from './FilteredRowList';
import { PendingState } from './StateViews';

interface SearchedRowListProps<Item> extends Pick<FlashListProps<Item>, 'renderItem'> {
  data: Item[];
  search: NameSearchState;
  /** Shown only once the server has returned no matches. */
  emptyState: ReactElement | null;
  footer?: ReactNode;
}

export function SearchedRowList<Item extends Identified>({
  search: { isSearching, isLoadingMore, error, loadMore, retrySearch },
  emptyState,
  footer,
  ...listProps
}: SearchedRowListProps<Item>): ReactElement {
  const isOnline = useIsOnline();
  const pendingState = <PendingState error={error} onRetry={retrySearch} />;
  const hasPendingRows = listProps.data.length > 0 && isOnline && (isLoadingMore || error !== null);
  return (
    <FilteredRowList
      {...listProps}
      onEndReached={loadMore}
      ListEmptyComponent={isSearching || error || !isOnline ? pendingState : emptyState}
      ListFooterComponent={
        <>
          {hasPendingRows && pendingState}
          {footer}
        </>
      }
    />
  );
}
