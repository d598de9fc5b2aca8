// ─── MessageList ─────────────────────────────────────────────────────────────
// The virtualized rows of a timeline. It stands at the timeline's anchor when mounted, and pages in both directions.

import { FlashList, type FlashListRef, type ListRenderItem, type ViewToken } from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { useStableCallback } from '@/hooks/common/useStableCallback';
import { getEndDistance, useEndPinning } from '@/hooks/messages/useEndPinning';
import type { OpenTimeline } from '@/hooks/messages/useTimeline';
import type { TimelineTarget } from '@/services/messages/messageRange';
import { isProvisional } from '@/services/messages/messageReplica';
import type { ListedMessage, TimelineRow } from '@/services/messages/timelineRows';
import { spacing } from '@/theme/tokens';
import { IconButton } from '../ui/IconButton';
import { readingOrderProps } from '../ui/readingOrderProps';
import { MessageRow } from './MessageRow';

const HIGHLIGHT_DURATION_MS = 3000;
const JUMP_BUTTON_MIN_DISTANCE = 300;
/** Leaves some of the preceding messages visible above the anchor. */
const ANCHOR_SCROLL_PARAMS = { viewOffset: -90 };
const VIEWABILITY_CONFIG = { minimumViewTime: 0 };
const LIVE_POSITIONING = { autoscrollToBottomThreshold: 0.2, animateAutoScrollToBottom: false };

export interface MessageListHandle {
  scrollToNewest: () => void;
}

interface MessageListProps extends OpenTimeline {
  rows: TimelineRow[];
  onOpenMenu: (listed: ListedMessage) => void;
  onViewPosition: (createdAt: number) => void;
  ref: Ref<MessageListHandle>;
}

function findAnchorIndex(rows: TimelineRow[], target: TimelineTarget): number | undefined {
  if (target.type === 'newest') return undefined;
  const index = rows.findIndex(({ message }) =>
    target.type === 'message' ? message.id === target.messageId : message.createdAt > target.readPosition,
  );
  return index < 0 ? undefined : index;
}

function getRowKey({ message }: TimelineRow): string {
  return message.id;
}

export function MessageList({
  timeline,
  state,
  rows,
  onOpenMenu,
  onViewPosition,
  ref,
}: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const { target } = state.anchor;
  const listRef = useRef<FlashListRef<TimelineRow>>(null);
  const [anchorIndex] = useState(() => findAnchorIndex(rows, target));
  const [highlightedId, setHighlightedId] = useState(target.type === 'message' ? target.messageId : null);
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);

  // A short conversation stands at the bottom, and a short thread at the top.
  const isThread = timeline.parentId !== null;
  const positioning = useMemo(
    () => ({ startRenderingFromBottom: !isThread, ...(!state.hasNewer && LIVE_POSITIONING) }),
    [isThread, state.hasNewer],
  );

  const scrollToNewest = (): void => {
    if (state.hasNewer || isFarFromEnd) void timeline.moveToTarget({ type: 'newest' });
    else listRef.current?.scrollToEnd({ animated: false });
  };
  useImperativeHandle(ref, () => ({ scrollToNewest }));
  useEffect(() => {
    const timer = setTimeout(() => setHighlightedId(null), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  const pinning = useEndPinning(listRef, { isLive: !state.hasNewer, hasAnchor: anchorIndex !== undefined });
  const handleScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void => {
    pinning.trackScroll(nativeEvent);
    setIsFarFromEnd(getEndDistance(nativeEvent) > JUMP_BUTTON_MIN_DISTANCE);
  };
  const handleViewableItems = useStableCallback(({ viewableItems }: { viewableItems: ViewToken<TimelineRow>[] }) =>
    setLastViewedId(viewableItems.at(-1)?.key),
  );
  // A pending row keeps its key when it is delivered, so the position is derived from the current rows.
  const [lastViewedId, setLastViewedId] = useState<string>();
  const viewedPosition = rows
    .slice(0, rows.findLastIndex((row) => getRowKey(row) === lastViewedId) + 1)
    .findLast(({ message, status, isThreadParent }) => status === 'sent' && !isThreadParent && !isProvisional(message))
    ?.message.createdAt;
  useEffect(() => {
    if (viewedPosition !== undefined) onViewPosition(viewedPosition);
  }, [onViewPosition, viewedPosition]);

  const renderRow = useCallback<ListRenderItem<TimelineRow>>(
    ({ item }) => <MessageRow {...item} isHighlighted={item.message.id === highlightedId} onOpenMenu={onOpenMenu} />,
    [highlightedId, onOpenMenu],
  );

  return (
    <View style={styles.container}>
      <FlashList
        {...readingOrderProps}
        {...pinning.listProps}
        ref={listRef}
        testID="message-list"
        data={rows}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        initialScrollIndex={anchorIndex ?? rows.length - 1}
        initialScrollIndexParams={anchorIndex === undefined ? undefined : ANCHOR_SCROLL_PARAMS}
        maintainVisibleContentPosition={positioning}
        onStartReached={() => void timeline.loadPage('older')}
        onStartReachedThreshold={0.5}
        onEndReached={() => void timeline.loadPage('newer')}
        onScroll={handleScroll}
        onViewableItemsChanged={handleViewableItems}
        viewabilityConfig={VIEWABILITY_CONFIG}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {(state.hasNewer || isFarFromEnd) && (
        <IconButton
          variant="opaque"
          icon="arrow-down"
          label={t('messages.jumpToLatest')}
          onPress={scrollToNewest}
          style={styles.jumpButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingBottom: spacing.tiny },
  jumpButton: { position: 'absolute', end: spacing.screenEdge, bottom: spacing.small },
});
