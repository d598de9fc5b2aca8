// ─── SearchResultList ────────────────────────────────────────────────────────
// The results of a search, with its loading, empty, offline and error states.

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import type { SearchCriteria, SearchResult } from '@domain/search/searchCallables';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { useSearchResults, type SearchResultItem, type SearchResultsState } from '@/hooks/search/useSearchResults';
import type { OfflineSearch } from '@/services/search/offlineSearch';
import { spacing } from '@/theme/tokens';
import { Button } from '../ui/Button';
import { RowSeparator } from '../ui/ListRow';
import { readingOrderProps } from '../ui/readingOrderProps';
import { SectionHeader } from '../ui/SectionHeader';
import { EmptyState, ErrorState, Spinner } from '../ui/StateViews';
import { ThemedText } from '../ui/ThemedText';
import { SearchResultRow } from './SearchResultRow';

interface SearchResultListProps {
  /** Must be memoized: a new value scrolls the list to its start. */
  criteria: SearchCriteria;
  offlineSearch: OfflineSearch;
  isActive: boolean;
  onOpen: (result: SearchResult) => void;
}

function getItemKey({ result }: SearchResultItem): string {
  return [result.conversationId, result.messageId, result.sourceType, result.partIndex].join('/');
}

/** Follows the results, or replaces them when there are none. */
function SearchStatus({ search }: { search: SearchResultsState }): ReactElement | null {
  const { t } = useTranslation();
  const { items, isOffline, isFetching, hasNextPage, error, loadNextPage, retrySearch } = search;
  if (error && !isFetching) return <ErrorState error={error} onRetry={retrySearch} />;
  if (!items || isFetching) return <Spinner />;
  const nextPageButton = hasNextPage ? (
    <Button
      isCompact
      variant="secondary"
      label={t('search.searchOlder')}
      onPress={loadNextPage}
      style={styles.footer}
    />
  ) : null;
  if (items.length === 0) {
    const reason = hasNextPage ? 'partial' : isOffline ? 'offline' : 'complete';
    return (
      <EmptyState
        icon="search-outline"
        title={t(`search.noResults.${reason}.title`)}
        description={t(`search.noResults.${reason}.description`)}
      >
        {nextPageButton}
      </EmptyState>
    );
  }
  if (!isOffline) return nextPageButton;
  return (
    <ThemedText variant="secondary" tone="secondaryText" style={[styles.footer, styles.footerText]}>
      {t('search.noResults.offline.description')}
    </ThemedText>
  );
}

export function SearchResultList({ criteria, offlineSearch, isActive, onOpen }: SearchResultListProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const search = useSearchResults(criteria, offlineSearch, isActive);
  const listRef = useRef<FlashListRef<SearchResultItem>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [criteria]);
  const status = <SearchStatus search={search} />;
  const resultsTitle = search.isFetching ? 'search.searching' : 'search.newestFirst';

  return (
    <>
      {(search.isOffline || Boolean(search.items?.length)) && (
        <SectionHeader title={t(search.isOffline ? 'search.offlineResults' : resultsTitle)}>
          {search.isOffline && isOnline && (
            <Button
              isCompact
              variant="text"
              label={t('common.retry')}
              isLoading={search.isFetching}
              onPress={search.retrySearch}
            />
          )}
        </SectionHeader>
      )}
      {search.items?.length ? (
        <FlashList
          {...readingOrderProps}
          ref={listRef}
          testID="search-result-list"
          data={search.items}
          keyExtractor={getItemKey}
          renderItem={({ item }) => <SearchResultRow {...item} query={criteria.query} onOpen={onOpen} />}
          ItemSeparatorComponent={RowSeparator}
          ListFooterComponent={status}
          // In a browser every scroll event would blur the input, including that of `scrollToOffset`.
          keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          showsVerticalScrollIndicator={false}
          onEndReached={search.error ? undefined : search.loadNextPage}
        />
      ) : (
        status
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { alignSelf: 'center', margin: spacing.medium },
  footerText: { textAlign: 'center' },
});
