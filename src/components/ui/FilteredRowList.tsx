// ─── FilteredRowList ─────────────────────────────────────────────────────────
// The virtualized rows below a filter input.

import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import type { Identified } from '@domain/common/documents';
import { RowSeparator } from './ListRow';
import { readingOrderProps } from './readingOrderProps';

export function FilteredRowList<Item extends Identified>(props: FlashListProps<Item>): ReactElement {
  return (
    <FlashList
      {...readingOrderProps}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={RowSeparator}
      {...props}
    />
  );
}
