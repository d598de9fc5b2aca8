// ─── TimelinePane ────────────────────────────────────────────────────────────
// A timeline with its composer. A conversation and a thread both consist of one.

import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDirectPeerId } from '@domain/conversations/conversation';
import { TimelineContext } from '@/context/TimelineContext';
import { useTranslation } from '@/context/TranslationContext';
import { canPostIn, useMemberDirectory, type ConversationListItem } from '@/context/WorkspaceContext';
import { useIsScreenVisible } from '@/hooks/common/useLayout';
import { useStableCallback } from '@/hooks/common/useStableCallback';
import { useLiveMessage } from '@/hooks/messages/useLiveMessage';
import { useMessageEditing } from '@/hooks/messages/useMessageEditing';
import { useMessageActions } from '@/hooks/messages/useMessageActions';
import { useTimeline, type TimelineOptions } from '@/hooks/messages/useTimeline';
import { useTimelineRows } from '@/hooks/messages/useTimelineRows';
import { isFarFromEnd } from '@/services/messages/listViewport';
import { registerVisibleTimeline } from '@/services/notifications/visibleTimelines';
import { spacing } from '@/theme/tokens';
import { formatError } from '@/utils/formatError';
import { PrivateAppReplies } from '../apps/PrivateAppReplies';
import { ReadOnlyBar } from '../conversations/ReadOnlyBar';
import { FileDropTarget } from '../media/uploads/FileDropTarget';
import { ComposerBlockGate } from '../moderation/ComposerBlockGate';
import { Button } from '../ui/Button';
import { ConnectionNotice } from '../ui/ConnectionNotice';
import { NoticeBanner } from '../ui/NoticeBanner';
import { EmptyState, PendingState } from '../ui/StateViews';
import { MessageComposer } from './MessageComposer';
import { MessageList, type MessageListHandle } from './MessageList';
import { TimelineControls } from './TimelineControls';
import { TypingStatusLabel } from './TypingStatusLabel';

interface TimelinePaneProps extends TimelineOptions {
  conversation: ConversationListItem;
  parentId: string | null;
  /** The `createdAt` of this timeline's newest message, loaded or not. */
  lastMessageAt: number | null;
  composerPlaceholder: string;
}

function EmptyTimeline({
  conversation,
  parentId,
}: {
  conversation: ConversationListItem;
  parentId: string | null;
}): ReactElement {
  const { t } = useTranslation();
  const { currentMember, blockedUserIds } = useMemberDirectory();
  const peerId = getDirectPeerId(conversation, currentMember.userId);
  const hasComposer = canPostIn(conversation, parentId) && (peerId === null || !blockedUserIds.includes(peerId));
  return (
    <EmptyState
      icon="chatbubble-ellipses-outline"
      title={t('messages.emptyTitle')}
      description={hasComposer ? t('messages.emptyDescription') : undefined}
    />
  );
}

export function TimelinePane({
  conversation,
  parentId,
  params,
  readState,
  lastMessageAt,
  composerPlaceholder,
}: TimelinePaneProps): ReactElement {
  const { t } = useTranslation();
  const { workspaceId, id: conversationId } = conversation;
  const timelineKey = useMemo(
    () => ({ workspaceId, conversationId, parentId }),
    [conversationId, parentId, workspaceId],
  );
  const { timeline, state, tracker, dividerPosition, markUnread } = useTimeline(timelineKey, {
    conversation,
    params,
    readState,
  });
  const parent = useLiveMessage(conversationId, parentId);
  const isVisible = useIsScreenVisible();
  useEffect(() => (isVisible ? registerVisibleTimeline(timelineKey) : undefined), [isVisible, timelineKey]);
  const rows = useTimelineRows(timelineKey, state, dividerPosition, parent.message);
  const listRef = useRef<MessageListHandle>(null);
  const { editedMessage, hasEdited, setEditedMessage, editLastMessage } = useMessageEditing(
    timelineKey,
    rows,
    state.hasNewer,
  );
  const actions = useMessageActions({
    conversation,
    timelineKey,
    onEdit: setEditedMessage,
    onMarkUnread: readState.readPosition === null ? null : markUnread,
  });
  const retryLoad = (): void => {
    parent.retryLoad();
    void timeline.retryLoad();
  };
  const jumpToLatest = async (): Promise<void> => {
    if (!state.hasNewer && !isFarFromEnd(tracker.store.getState().viewport)) listRef.current?.scrollToEnd();
    else if (await timeline.moveToTarget({ type: 'newest' })) return;
    tracker.markRead();
  };
  // Stable handlers keep the composer from rendering with each message.
  const composerHandlers = {
    onEditLast: useStableCallback(editLastMessage),
    onEditEnd: useStableCallback(() => setEditedMessage(null)),
    onSend: useStableCallback(() => void jumpToLatest()),
  };
  const error = state.error ?? state.listenerError;
  const isParentLoading = parent.message === undefined && parent.error === null;
  // Queued messages are listed without a history only when it cannot be loaded.
  const hasList = rows.length > 0 && !isParentLoading && (state.messages !== null || state.error !== null);
  const isLoaded = state.messages !== null && parent.message !== undefined;

  return (
    <TimelineContext value={timeline}>
      <ConnectionNotice style={styles.notice} />
      {(hasList || isLoaded) && error && error.code !== 'offline' && (
        <NoticeBanner
          icon="alert-circle-outline"
          text={state.error ? formatError(error) : t('messages.listenerFailed')}
          style={styles.notice}
        >
          <Button isCompact variant="text" label={t('common.retry')} onPress={retryLoad} />
        </NoticeBanner>
      )}
      {hasList && (
        <View style={styles.list}>
          <MessageList
            key={state.anchor.revision}
            ref={listRef}
            timeline={timeline}
            state={state}
            rows={rows}
            tracker={tracker}
            actions={actions}
          />
          <TimelineControls
            timelineKey={timelineKey}
            timeline={timeline}
            state={state}
            tracker={tracker}
            parent={parent.message}
            lastMessageAt={lastMessageAt}
            onJumpToLatest={() => void jumpToLatest()}
          />
        </View>
      )}
      {!hasList && !isLoaded && <PendingState error={state.error ?? parent.error} onRetry={retryLoad} />}
      {!hasList && isLoaded && <EmptyTimeline conversation={conversation} parentId={parentId} />}
      <TypingStatusLabel
        timelineKey={timelineKey}
        lastMessageAt={conversation.lastMessageAt}
        messages={state.messages}
      />
      <PrivateAppReplies timelineKey={timelineKey} />
      {canPostIn(conversation, parentId) ? (
        <ComposerBlockGate
          conversation={conversation}
          hasRejectedMessage={rows.some(({ status }) => status === 'rejected')}
        >
          <MessageComposer
            key={editedMessage?.id}
            conversation={conversation}
            timelineKey={timelineKey}
            placeholder={composerPlaceholder}
            editedMessage={editedMessage}
            isAutoFocused={hasEdited}
            {...composerHandlers}
          />
          {editedMessage === null && <FileDropTarget timelineKey={timelineKey} />}
        </ComposerBlockGate>
      ) : (
        <ReadOnlyBar channel={conversation} />
      )}
    </TimelineContext>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  notice: { marginHorizontal: spacing.screenEdge, marginTop: spacing.small },
});
