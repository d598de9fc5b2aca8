// ─── readingOrderProps ───────────────────────────────────────────────────────
// Makes Tab follow a FlashList's rows by index, in browsers that have CSS `reading-flow`. Recycling leaves the rows'
// elements in an arbitrary order. Every FlashList needs these props, since the cell also corrects late layout events.

import { useEffect, type ReactElement, type RefObject } from 'react';
import { View, type LayoutChangeEvent, type ViewProps, type ViewStyle } from 'react-native';
import { useStableCallback } from '@/hooks/common/useStableCallback';
import type { ReadingOrderProps } from './readingOrderProps';

const CELL_PROPS: object = { dataSet: { listCell: '' } };

interface OrderedCellProps extends ViewProps {
  index: number;
  ref: RefObject<View | null>;
  onLayout: (event: LayoutChangeEvent) => void;
}

function OrderedCell({ index, style, ref, onLayout, ...props }: OrderedCellProps): ReactElement {
  // react-native-web reads the handler at a resize and calls it a task later. FlashList's handler is bound to `index`,
  // and throws if the data has shrunk below that index in between.
  const reportLayout = useStableCallback(onLayout);
  // FlashList has no prop for the style of the cells' parent.
  useEffect(() => {
    if (ref.current instanceof HTMLElement)
      ref.current.parentElement?.style.setProperty('reading-flow', 'source-order');
  }, [ref]);
  return (
    <View
      {...props}
      {...CELL_PROPS}
      ref={ref}
      onLayout={reportLayout}
      style={[style, { readingOrder: String(index) } as ViewStyle]}
    />
  );
}

export const readingOrderProps: ReadingOrderProps = { CellRendererComponent: OrderedCell };
