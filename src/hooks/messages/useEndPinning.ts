// ─── useEndPinning ───────────────────────────────────────────────────────────
// Keeps a list at its end while its viewport shrinks or a row grows, as for the keyboard or a link preview.
// FlashList's own autoscroll stops once such a change exceeds its threshold.

import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useRef, type RefObject } from 'react';
import type { NativeScrollEvent } from 'react-native';

const END_TOLERANCE = 8;

type PinningProps = Pick<FlashListProps<unknown>, 'onLoad' | 'onLayout' | 'onContentSizeChange'>;

interface EndPinning {
  listProps: PinningProps;
  /** Call it at each scroll event. `isLive` is false while rows after the list's end remain to be loaded. */
  trackScroll: (event: NativeScrollEvent, isLive: boolean) => void;
}

export function getEndDistance({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): number {
  return contentSize.height - layoutMeasurement.height - contentOffset.y;
}

export function useEndPinning<Row>(listRef: RefObject<FlashListRef<Row> | null>, startsAtEnd: boolean): EndPinning {
  const state = useRef({ isLoaded: false, isPinned: startsAtEnd, offset: Infinity }).current;
  const restoreEnd = (): void => {
    if (state.isLoaded && state.isPinned) listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  };
  const trackScroll = (event: NativeScrollEvent, isLive: boolean): void => {
    // Before the load, the offsets are estimates. After it, only a scroll towards the start unpins the list.
    if (state.isLoaded) {
      if (getEndDistance(event) <= END_TOLERANCE) state.isPinned = isLive;
      else if (event.contentOffset.y < state.offset) state.isPinned = false;
    }
    state.offset = event.contentOffset.y;
  };
  return {
    listProps: { onLoad: () => void (state.isLoaded = true), onLayout: restoreEnd, onContentSizeChange: restoreEnd },
    trackScroll,
  };
}
