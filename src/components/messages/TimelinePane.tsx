// ─── TimelinePane ────────────────────────────────────────────────────────────
// A timeline with its composer. A conversation and a thread both consist of one.

import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TimelineContext } from '@/context/TimelineContext';
import { canPost, type ConversationListItem } from '@/context/WorkspaceContext';
import { useReadTracker } from '@/hooks/conversations/useReadTracker';
import { useLiveMessage } from '@/hooks/messages/useLiveMessage';
import { useMessageEditing } from '@/hooks/messages/useMessageEditing';
import { useMessageMenu } from '@/hooks/messages/useMessageMenu';
import { useTimeline } from '@/hooks/messages/useTimeline';
import { useTimelineRows } from '@/hooks/messages/useTimelineRows';
import { useNotificationReadTracker } from '@/hooks/notifications/useNotificationReadTracker';
import type { TimelineTarget } from '@/services/messages/messageRange';
import { spacing } from '@/theme/tokens';
import { formatError } from '@/utils/formatError';
import { ReadOnlyBar } from '../conversations/ReadOnlyBar';
import { FileDropTarget } from '../media/uploads/lazyUploadControls';
import { ComposerBlockGate } from '../moderation/ComposerBlockGate';
import { Button } from '../ui/Button';
import { ConnectionNotice } from '../ui/ConnectionNotice';
import { NoticeBanner } from '../ui/NoticeBanner';
import { EmptyState, PendingState } from '../ui/StateViews';
import { MessageComposer } from './MessageComposer';
import { MessageList, type MessageListHandle } from './MessageList';
import { TypingStatusLabel } from './TypingStatusLabel';

interface TimelinePaneProps {
  conversation: ConversationListItem;
  parentId: string | null;
  /** The list moves whenever the identity of this changes. */
  target: TimelineTarget;
  /** Null where the user keeps none: in a channel that they have not joined, or a thread that they do not follow. */
  readPosition: number | null;
  dividerPosition: number | null;
  composerPlaceholder: string;
}

export function TimelinePane({
  conversation,
  parentId,
  target,
  readPosition,
  dividerPosition,
  composerPlaceholder,
}: TimelinePaneProps): ReactElement {
  const { t } = useTranslation();
  const { workspaceId, id: conversationId } = conversation;
  const timelineKey = useMemo(
    () => ({ workspaceId, conversationId, parentId }),
    [conversationId, parentId, workspaceId],
  );
  const { timeline, state } = useTimeline(conversation, parentId, target);
  const parent = useLiveMessage(conversationId, parentId);
  const { onViewPosition, markedPosition, markUnread, resumeTracking } = useReadTracker(timelineKey, readPosition);
  const trackViewPosition = useNotificationReadTracker(timelineKey, onViewPosition);
  const rows = useTimelineRows(timelineKey, state, markedPosition ?? dividerPosition, parent.message);
  const listRef = useRef<MessageListHandle>(null);
  const { editedMessage, hasEdited, setEditedMessage, editLastMessage } = useMessageEditing(rows, state.hasNewer);
  const openMenu = useMessageMenu({
    conversation,
    timelineKey,
    onEdit: setEditedMessage,
    onMarkUnread: readPosition === null ? null : markUnread,
  });
  const retryLoad = (): void => {
    parent.retryLoad();
    void timeline.retryLoad();
  };
  const handleSend = (): void => {
    resumeTracking();
    listRef.current?.scrollToNewest();
  };
  const isParentLoading = parent.message === undefined && parent.error === null;
  // Queued messages are listed without a history only when it cannot be loaded.
  const hasList = rows.length > 0 && !isParentLoading && (state.messages !== null || state.error !== null);
  const isLoaded = state.messages !== null && parent.message !== undefined;

  return (
    <TimelineContext value={timeline}>
      <ConnectionNotice style={styles.notice} />
      {hasList && state.error && state.error.code !== 'offline' && (
        <NoticeBanner icon="alert-circle-outline" text={formatError(state.error)} style={styles.notice}>
          <Button isCompact variant="text" label={t('common.retry')} onPress={retryLoad} />
        </NoticeBanner>
      )}
      {hasList && (
        <MessageList
          key={state.anchor.revision}
          ref={listRef}
          timeline={timeline}
          state={state}
          rows={rows}
          onOpenMenu={openMenu}
          onViewPosition={trackViewPosition}
        />
      )}
      {!hasList && !isLoaded && <PendingState error={state.error ?? parent.error} onRetry={retryLoad} />}
      {!hasList && isLoaded && (
        <EmptyState
          icon="chatbubble-ellipses-outline"
          title={t('messages.emptyTitle')}
          description={canPost(conversation) ? t('messages.emptyDescription') : undefined}
        />
      )}
      <TypingStatusLabel
        timelineKey={timelineKey}
        lastMessageAt={conversation.lastMessageAt}
        messages={state.messages}
      />
      {canPost(conversation) ? (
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
            onEditLast={editLastMessage}
            onEditEnd={() => setEditedMessage(null)}
            onSend={handleSend}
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
  notice: { marginHorizontal: spacing.screenEdge, marginTop: spacing.small },
});
