// ─── CardList ────────────────────────────────────────────────────────────────
// A virtualized list of cards with its loading, error and empty states.

import { FlashList } from '@shopify/flash-list';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/theme/tokens';
import { RowSeparator } from './ListRow';
import { readingOrderProps } from './readingOrderProps';
import { EmptyState, PendingState } from './StateViews';

interface CardListProps<Item> {
  /** Undefined while loading. */
  items: Item[] | undefined;
  error: unknown;
  emptyState: ComponentProps<typeof EmptyState>;
  getKey: (item: Item) => string;
  renderCard: (item: Item) => ReactElement;
  isLoadingMore?: boolean;
  onEndReached?: () => void;
}

export function CardList<Item>({
  items,
  error,
  emptyState,
  getKey,
  renderCard,
  isLoadingMore,
  onEndReached,
}: CardListProps<Item>): ReactElement {
  if (!items) return <PendingState error={error} />;
  if (items.length === 0) return <EmptyState {...emptyState} />;
  return (
    <FlashList
      {...readingOrderProps}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => renderCard(item)}
      ItemSeparatorComponent={RowSeparator}
      ListFooterComponent={isLoadingMore ? <PendingState error={error} /> : null}
      onEndReached={onEndReached}
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.small },
});
