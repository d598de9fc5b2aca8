// ─── SearchResultList ────────────────────────────────────────────────────────
// The results of a search, with its loading, empty, offline and error states.

import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type Ref } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { SearchScope } from '@domain/search/typedFilters';
import { useTranslation } from '@/context/TranslationContext';
import { useDeferredDrawDistance } from '@/hooks/common/useDeferredDrawDistance';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import {
  useSearchSections,
  type SearchOptions,
  type SearchRow,
  type SearchSections,
} from '@/hooks/search/useSearchSections';
import { spacing } from '@/theme/tokens';
import { ConversationIcon } from '../conversations/ConversationIcon';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { readingOrderProps } from '../ui/readingOrderProps';
import { SectionHeader } from '../ui/SectionHeader';
import { EmptyState, ErrorState, Spinner } from '../ui/StateViews';
import { ThemedText } from '../ui/ThemedText';
import { MemberAvatar } from '../workspaces/MemberAvatar';
import { SearchResultRow } from './SearchResultRow';

const AVATAR_SIZE = 36;

export type OpenableRow = Exclude<SearchRow, { kind: 'header' }>;

interface SearchResultListProps extends SearchOptions {
  onSelectScope: (scope: SearchScope) => void;
  onOpen: (row: OpenableRow) => void;
}

function NameRow({
  row,
  onPress,
}: {
  row: Exclude<OpenableRow, { kind: 'result' }>;
  onPress: () => void;
}): ReactElement {
  const content =
    row.kind === 'person'
      ? {
          title: row.member.displayName,
          description: row.member.email,
          leading: <MemberAvatar userId={row.member.id} size={AVATAR_SIZE} />,
        }
      : {
          title: row.channel.name ?? '',
          description: row.channel.topic,
          leading: <ConversationIcon conversation={row.channel} size={AVATAR_SIZE} />,
        };
  return <ListRow testID={`search-${row.kind}`} {...content} onPress={onPress} />;
}

/** Follows the results, or replaces them when there are none. */
function SearchStatus({ search }: { search: SearchSections }): ReactElement | null {
  const { t } = useTranslation();
  const { rows, isOffline, isFetching, hasNextPage, error, loadNextPage, retrySearch } = search;
  if (error && !isFetching) return <ErrorState error={error} onRetry={retrySearch} />;
  if (!rows || isFetching) return <Spinner />;
  const nextPageButton = hasNextPage ? (
    <Button
      isCompact
      variant="secondary"
      label={t('search.searchFurther')}
      onPress={loadNextPage}
      style={styles.footer}
    />
  ) : null;
  if (rows.length === 0) {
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

/** Mounts with the first results, and paints the rows inside the viewport before it renders the others. */
function SearchRowList(props: FlashListProps<SearchRow> & { ref: Ref<FlashListRef<SearchRow>> }): ReactElement {
  return <FlashList {...props} drawDistance={useDeferredDrawDistance()} />;
}

export function SearchResultList({ onSelectScope, onOpen, ...options }: SearchResultListProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const searchSections = useSearchSections(options);
  const { query, scope, filters } = options;
  const listRef = useRef<FlashListRef<SearchRow>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query, scope, filters]);
  const status = <SearchStatus search={searchSections} />;

  const renderRow = (row: SearchRow, index: number): ReactElement => {
    if (row.kind !== 'header')
      return (
        <View style={styles.row}>
          {row.kind === 'result' ? (
            <SearchResultRow
              result={row.result}
              conversation={row.conversation}
              query={query}
              onPress={() => onOpen(row)}
            />
          ) : (
            <NameRow row={row} onPress={() => onOpen(row)} />
          )}
        </View>
      );
    const title = t(`search.scopes.${row.scope}`);
    return (
      <SectionHeader title={title}>
        {index === 0 && searchSections.isFetching && (
          <ThemedText variant="caption" tone="secondaryText">
            {t('search.searching')}
          </ThemedText>
        )}
        {row.hasMore && (
          <Button
            isCompact
            variant="text"
            label={t('search.showAll')}
            accessibleLabel={t('search.showAllOf', { title })}
            onPress={() => onSelectScope(row.scope)}
          />
        )}
      </SectionHeader>
    );
  };

  return (
    <>
      {searchSections.isOffline && (
        <SectionHeader title={t('search.offlineResults')}>
          {isOnline && (
            <Button
              isCompact
              variant="text"
              label={t('common.retry')}
              isLoading={searchSections.isFetching}
              onPress={searchSections.retrySearch}
            />
          )}
        </SectionHeader>
      )}
      {searchSections.rows?.length ? (
        <SearchRowList
          {...readingOrderProps}
          ref={listRef}
          testID="search-result-list"
          data={searchSections.rows}
          keyExtractor={({ key }) => key}
          getItemType={({ kind }) => kind}
          renderItem={({ item, index }) => renderRow(item, index)}
          ListFooterComponent={status}
          // In a browser every scroll event would blur the input, including that of `scrollToOffset`.
          keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          showsVerticalScrollIndicator={false}
          onEndReached={searchSections.error ? undefined : searchSections.loadNextPage}
        />
      ) : (
        status
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.small },
  footer: { alignSelf: 'center', margin: spacing.medium },
  footerText: { textAlign: 'center' },
});
