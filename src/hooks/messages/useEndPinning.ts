// ─── useEndPinning ───────────────────────────────────────────────────────────
// Keeps a list at its end while its viewport shrinks or a row grows, as for the keyboard or a link preview.
// FlashList's own autoscroll stops once such a change exceeds its threshold.

import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useRef, type RefObject } from 'react';
import type { NativeScrollEvent } from 'react-native';

const END_TOLERANCE = 8;

type PinningProps = Pick<FlashListProps<unknown>, 'onLoad' | 'onLayout' | 'onContentSizeChange'>;

interface PinningState {
  isLoaded: boolean;
  isPinned: boolean;
  offset?: number;
  contentHeight?: number;
  viewportHeight?: number;
}

interface EndPinning {
  listProps: PinningProps;
  /** Call it at each scroll event. */
  trackScroll: (event: NativeScrollEvent) => void;
}

export function getEndDistance({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): number {
  return contentSize.height - layoutMeasurement.height - contentOffset.y;
}

/** `isLive` is false while rows after the list's end remain to be loaded. */
export function useEndPinning<Row>(
  listRef: RefObject<FlashListRef<Row> | null>,
  { isLive, hasAnchor }: { isLive: boolean; hasAnchor: boolean },
): EndPinning {
  const state = useRef<PinningState>({ isLoaded: false, isPinned: isLive && !hasAnchor }).current;
  const restoreEnd = (): void => {
    if (state.isLoaded && state.isPinned) listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  };
  const trackScroll = (event: NativeScrollEvent): void => {
    // Before the load, the offsets are estimates. After it, only a scroll towards the start unpins the list.
    if (state.isLoaded && event.layoutMeasurement.height > 0) {
      if (getEndDistance(event) <= END_TOLERANCE) state.isPinned = isLive;
      else if (event.contentOffset.y < (state.offset ?? Infinity)) state.isPinned = false;
    }
    state.offset = event.contentOffset.y;
  };
  const listProps: PinningProps = {
    onLoad: () => void (state.isLoaded = true),
    onLayout: ({ nativeEvent }) => {
      // A list that opened at an anchor can stand at its end without a later scroll event.
      const { contentHeight = 0, viewportHeight = 0, offset = 0 } = state;
      // A screen below the top of the stack has no height.
      const isMeasured = state.isLoaded && Math.min(contentHeight, viewportHeight, nativeEvent.layout.height) > 0;
      state.isPinned ||= isMeasured && isLive && contentHeight - viewportHeight - offset <= END_TOLERANCE;
      state.viewportHeight = nativeEvent.layout.height;
      restoreEnd();
    },
    onContentSizeChange: (_width, height) => {
      state.contentHeight = height;
      restoreEnd();
    },
  };
  return { listProps, trackScroll };
}
