// ─── readingOrderProps ───────────────────────────────────────────────────────
// Makes Tab follow a FlashList's rows by index, in browsers that have CSS `reading-flow`. Recycling leaves the rows'
// elements in an arbitrary order.

import { useEffect, type ReactElement, type RefObject } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import type { ReadingOrderProps } from './readingOrderProps';

const CELL_PROPS: object = { dataSet: { listCell: '' } };

interface OrderedCellProps extends ViewProps {
  index: number;
  ref: RefObject<View | null>;
}

function OrderedCell({ index, style, ref, ...props }: OrderedCellProps): ReactElement {
  // FlashList has no prop for the style of the cells' parent.
  useEffect(() => {
    if (ref.current instanceof HTMLElement)
      ref.current.parentElement?.style.setProperty('reading-flow', 'source-order');
  }, [ref]);
  return <View {...props} {...CELL_PROPS} ref={ref} style={[style, { readingOrder: String(index) } as ViewStyle]} />;
}

export const readingOrderProps: ReadingOrderProps = { CellRendererComponent: OrderedCell };
