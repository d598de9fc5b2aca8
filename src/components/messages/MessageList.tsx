// ─── MessageList ─────────────────────────────────────────────────────────────
// The virtualized rows of a timeline. It scrolls to the timeline's anchor when mounted, and pages in both directions.

import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { throttle } from 'es-toolkit';
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useSession } from '@/context/ServicesContext';
import { RowExpansionContext } from '@/context/TimelineContext';
import { useDeferredDrawDistance } from '@/hooks/common/useDeferredDrawDistance';
import { useIsScreenVisible } from '@/hooks/common/useLayout';
import { useStableCallback } from '@/hooks/common/useStableCallback';
import type { MessageActions } from '@/hooks/messages/useMessageActions';
import type { ReadTracker } from '@/services/conversations/readTracker';
import { ANCHOR_MARGIN, findAnchorIndex, ListViewport, type ListLayout } from '@/services/messages/listViewport';
import type { MessageTimeline, TimelineState } from '@/services/messages/messageTimeline';
import type { TimelineRow } from '@/services/messages/timelineRows';
import { spacing } from '@/theme/tokens';
import { readingOrderProps } from '../ui/readingOrderProps';
import { MessageRow } from './MessageRow';

const HIGHLIGHT_DURATION_MS = 3000;
/** Rows have estimated heights until they have rendered, so the viewport is measured after a delay. */
const MEASURE_INTERVAL_MS = 100;
/** When the first row changes, FlashList corrects its offset and ignores scroll events for 100 ms. */
const OFFSET_CORRECTION_DURATION_MS = 200;
const ANCHOR_SCROLL_PARAMS = { viewOffset: -ANCHOR_MARGIN };

export interface MessageListHandle {
  scrollToEnd: () => void;
}

interface MessageListProps {
  timeline: MessageTimeline;
  state: TimelineState;
  rows: TimelineRow[];
  tracker: ReadTracker;
  actions: MessageActions;
  ref: Ref<MessageListHandle>;
}

function getRowKey({ message }: TimelineRow): string {
  return message.id;
}

function readLayout(list: FlashListRef<TimelineRow>): ListLayout {
  return {
    rows: list.props.data ?? [],
    offset: list.getAbsoluteLastScrollOffset(),
    viewportHeight: list.getWindowSize().height,
    getRowOffset: (index) => list.getLayout(index)?.y ?? list.getChildContainerDimensions().height,
  };
}

export function MessageList({ timeline, state, rows, tracker, actions, ref }: MessageListProps): ReactElement {
  const { userId } = useSession();
  const isVisible = useIsScreenVisible();
  const { target } = state.anchor;
  const anchorIndex = findAnchorIndex(rows, userId, target);
  // At an anchor, FlashList needs the heights of the rows above it before its initial scroll ends.
  const drawDistance = useDeferredDrawDistance(anchorIndex < 0);
  const listRef = useRef<FlashListRef<TimelineRow>>(null);
  const isLoadedRef = useRef(false);
  const [highlightedId, setHighlightedId] = useState(target.type === 'message' ? target.messageId : null);
  useEffect(() => {
    const timer = setTimeout(() => setHighlightedId(null), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  const scrollTo = useStableCallback((offset: number | 'end') => {
    if (offset === 'end') listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    else listRef.current?.scrollToOffset({ offset, animated: false });
  });
  const [viewport] = useState(
    () => new ListViewport({ userId, scrollTo, onOverflow: (position) => tracker.moveDivider(position) }, state, rows),
  );
  // Before the load, the offsets are estimates.
  const getLayout = (): ListLayout | null =>
    isLoadedRef.current && listRef.current?.getWindowSize().height ? readLayout(listRef.current) : null;
  const reportViewport = useStableCallback(() => {
    const layout = isVisible ? getLayout() : null;
    tracker.setViewport(layout && viewport.measureViewport(layout, state));
  });
  const scheduleReport = useMemo(
    () => throttle(reportViewport, MEASURE_INTERVAL_MS, { edges: ['trailing'] }),
    [reportViewport],
  );
  useEffect(() => {
    scheduleReport();
    return scheduleReport.cancel;
  }, [isVisible, scheduleReport, state.isSynchronized]);

  const updateViewport = (action: 'followEnd' | 'scrollToEnd' | 'trackScroll'): void => {
    const layout = getLayout();
    if (layout) viewport[action](layout, state);
    scheduleReport();
  };
  const isCorrectingOffsetRef = useRef(false);
  const followEnd = useStableCallback(() => {
    if (!isCorrectingOffsetRef.current) updateViewport('followEnd');
  });
  const stopFollowing = useCallback(() => viewport.stopFollowing(), [viewport]);
  const firstRowId = rows[0]?.message.id;
  useLayoutEffect(() => {
    if (!isLoadedRef.current) return undefined;
    isCorrectingOffsetRef.current = true;
    const timer = setTimeout(() => {
      isCorrectingOffsetRef.current = false;
      followEnd();
    }, OFFSET_CORRECTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [firstRowId, followEnd]);
  useImperativeHandle(ref, () => ({ scrollToEnd: () => updateViewport('scrollToEnd') }));

  // A short conversation is aligned to the bottom, and a short thread at the top.
  const positioning = useMemo(() => ({ startRenderingFromBottom: timeline.parentId === null }), [timeline]);
  const renderRow = useCallback<ListRenderItem<TimelineRow>>(
    ({ item }) => <MessageRow {...item} isHighlighted={item.message.id === highlightedId} actions={actions} />,
    [highlightedId, actions],
  );

  return (
    <RowExpansionContext value={stopFollowing}>
      <FlashList
        {...readingOrderProps}
        ref={listRef}
        testID="message-list"
        data={rows}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        drawDistance={drawDistance}
        initialScrollIndex={anchorIndex < 0 ? rows.length - 1 : anchorIndex}
        initialScrollIndexParams={anchorIndex < 0 ? undefined : ANCHOR_SCROLL_PARAMS}
        maintainVisibleContentPosition={positioning}
        onStartReached={() => void timeline.loadPage('older')}
        onStartReachedThreshold={0.5}
        onEndReached={() => void timeline.loadPage('newer')}
        onLoad={() => {
          isLoadedRef.current = true;
          followEnd();
        }}
        onLayout={followEnd}
        onContentSizeChange={followEnd}
        onCommitLayoutEffect={scheduleReport}
        onScroll={() => updateViewport('trackScroll')}
        // In a browser, `on-drag` removes the composer's focus at every scroll.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </RowExpansionContext>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.tiny },
});
