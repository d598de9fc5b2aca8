// ─── FilteredRowList ─────────────────────────────────────────────────────────
// The virtualized rows below a filter input, in one card.

import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import type { Identified } from '@domain/common/documents';
import { GroupedRow } from './GroupedList';
import { readingOrderProps } from './readingOrderProps';

export function FilteredRowList<Item extends Identified>({ renderItem, ...props }: FlashListProps<Item>): ReactElement {
  return (
    <FlashList
      {...readingOrderProps}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={(info) => (
        <GroupedRow isFirst={info.index === 0} isLast={info.index + 1 === props.data?.length}>
          {renderItem?.(info)}
        </GroupedRow>
      )}
      {...props}
    />
  );
}
