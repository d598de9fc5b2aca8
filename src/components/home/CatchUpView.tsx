// ─── CatchUpView ─────────────────────────────────────────────────────────────
// One page with the messages that await the user's reply, the new decisions, their due tasks, and each conversation's
// unread messages.

import { useNavigationState } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useEffect, useRef, useState, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, View, Platform } from 'react-native';
import { tinykeys } from 'tinykeys';
import { KEY_BINDINGS } from '@/config/keyBindings';
import { useTranslation } from '@/context/TranslationContext';
import { useConversationList, type ConversationListItem } from '@/context/WorkspaceContext';
import { useAction } from '@/hooks/common/useAction';
import { useDeferredDrawDistance } from '@/hooks/common/useDeferredDrawDistance';
import { useHasFinePointer, useIsScreenVisible, useIsWideLayout } from '@/hooks/common/useLayout';
import {
  useCatchUp,
  useDecisionStartTime,
  useNewDecisions,
  useUnreadMessages,
  type CatchUpLists,
} from '@/hooks/home/useCatchUp';
import { useMarkRead } from '@/hooks/home/useMarkRead';
import { spacing } from '@/theme/tokens';
import { formatListDay } from '@/utils/formatDate';
import { DecisionRow } from '../tasks/DecisionRow';
import { TaskRow } from '../tasks/TaskRow';
import { Button } from '../ui/Button';
import { RowGroupCard } from '../ui/GroupedList';
import { NoticeBanner } from '../ui/NoticeBanner';
import { readingOrderProps } from '../ui/readingOrderProps';
import { SectionHeader } from '../ui/SectionHeader';
import { EmptyState, PendingState } from '../ui/StateViews';
import { ThemedText } from '../ui/ThemedText';
import { MarkAllReadButton } from './MarkAllReadButton';
import { UnreadCard } from './UnreadCard';
import { WaitingRow } from './WaitingRow';

const INITIAL_ROW_LIMIT = 5;

/** Binds the browser's key that moves through Catch up, except while the user types or a dialog is open. */
function useNextUnreadKey(isEnabled: boolean, onPress: () => void): void {
  const handleKey = useEffectEvent((event: KeyboardEvent): void => {
    const isTyping = event.target instanceof HTMLTextAreaElement || event.target instanceof HTMLInputElement;
    if (!isTyping && !event.repeat && document.querySelector('[aria-modal=true]') === null) onPress();
  });
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'web') return;
    return tinykeys(window, { [KEY_BINDINGS.catchUp.markReadAndContinue]: (event) => handleKey(event) });
  }, [isEnabled]);
}

interface RowSectionProps {
  title: string;
  rows: ReactElement[];
  /** Loads the rows that exist beyond `rows`. */
  onLoadMore?: () => void;
}

function RowSection({ title, rows, onLoadMore }: RowSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_LIMIT);
  if (rows.length === 0) return null;
  const showMore = (): void => {
    setRowLimit(2 * rowLimit);
    onLoadMore?.();
  };
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <SectionHeader title={title} />
      <RowGroupCard>{rows.slice(0, rowLimit)}</RowGroupCard>
      {(rows.length > rowLimit || onLoadMore) && (
        <Button isCompact variant="text" label={t('catchUp.showMore')} onPress={showMore} />
      )}
    </View>
  );
}

function CatchUpList({ waitingItems, unreadConversations, dueTasks }: CatchUpLists): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const hasFinePointer = useHasFinePointer();
  const isSelectedTab = useNavigationState(({ routes, index }) => routes[index]?.name === 'Home');
  const isVisible = useIsScreenVisible() && isSelectedTab;
  const { isSynchronized } = useConversationList();
  const startTime = useDecisionStartTime();
  const decisions = useNewDecisions(startTime, isVisible);
  const { markRead } = useMarkRead();
  const markReadMutation = useAction((conversationId: string) => markRead(new Set([conversationId])));

  const listRef = useRef<FlashListRef<ConversationListItem>>(null);
  // Each mounted card reads its messages.
  const drawDistance = useDeferredDrawDistance();
  const [currentId, setCurrentId] = useState<string>();
  const currentIndex = unreadConversations.findIndex(({ id }) => id === currentId);
  // The first press only shows a conversation, so that the key never marks one read that the user has not been shown.
  useNextUnreadKey(isVisible, () => {
    if (currentId !== undefined && currentIndex >= 0) markReadMutation.mutate(currentId);
    setCurrentId((unreadConversations[currentIndex + 1] ?? unreadConversations.find(({ id }) => id !== currentId))?.id);
  });
  useEffect(() => {
    if (currentIndex >= 0) void listRef.current?.scrollToIndex({ index: currentIndex, animated: false });
  }, [currentId, currentIndex]);

  if (![waitingItems, unreadConversations, dueTasks, decisions.data ?? []].some(({ length }) => length > 0))
    return isSynchronized && decisions.data ? (
      <EmptyState icon="sunny-outline" title={t('catchUp.emptyTitle')} description={t('catchUp.emptyDescription')} />
    ) : (
      <PendingState error={decisions.error} onRetry={decisions.retryLoad} />
    );

  const header = (
    <>
      <View style={styles.columns}>
        <RowSection
          title={t('catchUp.waiting')}
          rows={waitingItems.map((item) => (
            <WaitingRow key={item.id} item={item} />
          ))}
        />
      </View>
      {Boolean(decisions.error) && (
        <NoticeBanner icon="alert-circle-outline" text={t('catchUp.decisionsFailed')}>
          <Button isCompact variant="text" label={t('common.retry')} onPress={() => decisions.retryLoad?.()} />
        </NoticeBanner>
      )}
      <View style={styles.columns}>
        <RowSection
          title={t('catchUp.decidedSince', { day: formatListDay(startTime ?? 0) })}
          rows={(decisions.data ?? []).map((decision) => (
            <DecisionRow key={decision.id} decision={decision} showsConversation />
          ))}
          onLoadMore={decisions.hasMore ? decisions.loadMore : undefined}
        />
        <RowSection
          title={t('catchUp.dueTasks')}
          rows={dueTasks.map((task) => (
            <TaskRow key={task.id} task={task} />
          ))}
        />
      </View>
      {unreadConversations.length > 0 && (
        <SectionHeader title={t('catchUp.unread')}>
          {isWide && hasFinePointer && (
            <ThemedText variant="caption" tone="secondaryText">
              {t(`catchUp.keyHints.${currentIndex < 0 ? 'start' : 'next'}`, {
                key: KEY_BINDINGS.catchUp.markReadAndContinue,
              })}
            </ThemedText>
          )}
          {!isWide && <MarkAllReadButton variant="text" />}
        </SectionHeader>
      )}
    </>
  );
  return (
    <FlashList
      {...readingOrderProps}
      ref={listRef}
      testID="catch-up-list"
      data={unreadConversations}
      keyExtractor={({ id }) => id}
      drawDistance={drawDistance}
      ListHeaderComponent={header}
      renderItem={({ item }) => (
        // The list recycles its cells, and an open reply must not pass to another conversation.
        <UnreadCard
          key={item.id}
          conversation={item}
          isCurrent={item.id === currentId}
          onMarkRead={markReadMutation.mutate}
        />
      )}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
    />
  );
}

function UnreadMessagesPrefetch({ conversation }: { conversation: ConversationListItem }): null {
  useUnreadMessages(conversation);
  return null;
}

/** The first card's query leaves before the list renders, so that the server works meanwhile. The card takes over its listener. */
export function CatchUpView(): ReactElement | undefined {
  const lists = useCatchUp();
  const isListRendered = useDeferredValue(true, false);
  if (isListRendered) return <CatchUpList {...lists} />;
  const [firstConversation] = lists.unreadConversations;
  return firstConversation && <UnreadMessagesPrefetch conversation={firstConversation} />;
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.small },
  section: { flexGrow: 1, flexShrink: 1, flexBasis: 320, minWidth: 0 },
});
