// ─── GroupedList ─────────────────────────────────────────────────────────────
// Related rows that share one glass card, divided by hairlines, and a virtualized list of such titled groups.

import { FlashList } from '@shopify/flash-list';
import { uniq } from 'es-toolkit';
import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/context/PaletteContext';
import { spacing } from '@/theme/tokens';
import { GlassCard } from './GlassCard';
import { RowGroupContext } from './ListRow';
import { readingOrderProps } from './readingOrderProps';
import { SectionHeader } from './SectionHeader';
import { PendingState } from './StateViews';

export interface RowGroup<Item> {
  id: string;
  title: string;
  items: Item[];
}

interface RowPosition {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's part of its group's card. */
export function GroupedRow({ isFirst, isLast, children }: PropsWithChildren<RowPosition>): ReactElement {
  const { divider } = usePalette();
  return (
    <GlassCard
      style={[
        !isFirst && styles.joinedTop,
        isLast ? styles.lastRow : [styles.joinedBottom, { borderBottomColor: divider }],
      ]}
    >
      <RowGroupContext value>{children}</RowGroupContext>
    </GlassCard>
  );
}

/** A short group, which is not virtualized. Each child must render exactly one row. */
export function RowGroupCard({ children }: PropsWithChildren): ReactElement | null {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <View>
      {rows.map((row, index) => (
        <GroupedRow key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </GroupedRow>
      ))}
    </View>
  );
}

/** Keeps the order in which the titles first occur. */
export function groupByTitle<Item>(items: Item[], getTitle: (item: Item) => string): RowGroup<Item>[] {
  return uniq(items.map(getTitle)).map((title) => ({
    id: title,
    title,
    items: items.filter((item) => getTitle(item) === title),
  }));
}

interface GroupedListProps<Item> {
  /** Undefined while loading. */
  groups: RowGroup<Item>[] | undefined;
  paging: { error?: unknown; isLoadingMore: boolean; loadMore: () => void; retryLoad?: () => void };
  emptyState: ReactElement;
  renderRow: (item: Item) => ReactElement;
  /** Gives each row a card of its own. */
  hasSeparateCards?: boolean;
  testID: string;
}

export function GroupedList<Item extends { id: string }>({
  groups,
  paging: { error, isLoadingMore, loadMore, retryLoad },
  emptyState,
  renderRow,
  hasSeparateCards = false,
  testID,
}: GroupedListProps<Item>): ReactElement {
  const pendingState = <PendingState error={error} onRetry={retryLoad} />;
  if (!groups) return pendingState;
  if (groups.length === 0) return emptyState;
  const entries = groups.flatMap(({ id, title, items }) => [
    { key: `group:${id}`, title },
    ...items.map((item, index) => ({
      key: item.id,
      item,
      isFirst: hasSeparateCards || index === 0,
      isLast: hasSeparateCards || index === items.length - 1,
    })),
  ]);
  return (
    <FlashList
      {...readingOrderProps}
      testID={testID}
      data={entries}
      renderItem={({ item: entry }) =>
        'item' in entry ? (
          <GroupedRow isFirst={entry.isFirst} isLast={entry.isLast}>
            {renderRow(entry.item)}
          </GroupedRow>
        ) : (
          <SectionHeader title={entry.title} />
        )
      }
      keyExtractor={({ key }) => key}
      getItemType={(entry) => ('item' in entry ? 'row' : 'title')}
      ListFooterComponent={isLoadingMore ? pendingState : null}
      onEndReached={loadMore}
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
    />
  );
}

const styles = StyleSheet.create({
  joinedTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBottom: { borderBottomWidth: 1, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  lastRow: { marginBottom: spacing.small },
});
