// ─── UnreadCard ──────────────────────────────────────────────────────────────
// The newest unread messages of one conversation, which the user can answer or mark read without opening it.

import { isToday } from 'date-fns/isToday';
import { noop } from 'es-toolkit';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { canPostTopLevel } from '@domain/access/conversationAccess';
import { MAX_UNREAD_COUNT } from '@domain/conversations/conversation';
import type { TimelineKey } from '@domain/messages/message';
import { usePalette } from '@/context/PaletteContext';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory, type ConversationListItem } from '@/context/WorkspaceContext';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { useConversationTitle } from '@/hooks/conversations/useConversationTitle';
import { useOpenConversation } from '@/hooks/conversations/useOpenConversation';
import { INITIAL_MESSAGE_LIMIT, useMarkAnswered, useUnreadMessages } from '@/hooks/home/useCatchUp';
import { useDraftQuotedId } from '@/hooks/messages/useDraft';
import { useMessageActions } from '@/hooks/messages/useMessageActions';
import { useUnreadNotifications } from '@/hooks/notifications/useUnreadNotifications';
import { buildTimelineRows } from '@/services/messages/timelineRows';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/tokens';
import { formatError } from '@/utils/formatError';
import { MessagePreviewLine } from '../conversations/PreviewLine';
import { MessageRow } from '../messages/MessageRow';
import { Button } from '../ui/Button';
import { GlassCard } from '../ui/GlassCard';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';
import { InlineReply, ReplyToggle } from './InlineReply';

const EXPECTED_MESSAGE_HEIGHT = 80;

interface UnreadCardProps {
  conversation: ConversationListItem;
  /** Whether the key of Catch up would mark it read. */
  isCurrent: boolean;
  onMarkRead: (conversationId: string) => void;
}

function UnreadMessages({
  conversation,
  timelineKey,
}: {
  conversation: ConversationListItem;
  timelineKey: TimelineKey;
}): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: messages, error, hasMore, isLoadingMore, loadMore } = useUnreadMessages(conversation);
  // The user's own messages are not listed, so none can be edited.
  const actions = useMessageActions({ conversation, timelineKey, onEdit: noop, onMarkUnread: null });
  if (!messages) {
    // Reserving the height prevents the list from mounting, and reading, the cards that will be off the screen.
    const expectedHeight = Math.min(conversation.unreadCount ?? 1, INITIAL_MESSAGE_LIMIT) * EXPECTED_MESSAGE_HEIGHT;
    const status = error ? formatError(error) : t('common.loading');
    return (
      <View style={[styles.placeholder, isOnline && !error && { minHeight: expectedHeight }]}>
        <View style={styles.preview}>
          {conversation.lastMessage && <MessagePreviewLine preview={conversation.lastMessage} />}
        </View>
        <ThemedText variant="caption" tone="secondaryText">
          {isOnline ? status : t('catchUp.offline')}
        </ThemedText>
      </View>
    );
  }
  const rows = buildTimelineRows([...messages].reverse(), [], undefined, null);
  return (
    <View style={styles.messages}>
      {hasMore && messages.length !== conversation.unreadCount && (
        <Button
          isCompact
          variant="text"
          label={t('catchUp.showEarlier')}
          isLoading={isLoadingMore}
          onPress={loadMore}
        />
      )}
      {rows.map((row, index) => (
        <MessageRow
          key={row.message.id}
          {...row}
          isDayStart={row.isDayStart && (index > 0 || !isToday(row.message.createdAt))}
          isHighlighted={false}
          actions={actions}
        />
      ))}
    </View>
  );
}

export const UnreadCard = memo(function UnreadCard({
  conversation,
  isCurrent,
  onMarkRead,
}: UnreadCardProps): ReactElement {
  const { t } = useTranslation();
  const { divider, link } = usePalette();
  const { currentMember } = useMemberDirectory();
  const { workspaceId, id: conversationId, unreadCount, lastMessageAt } = conversation;
  const timelineKey = useMemo(() => ({ workspaceId, conversationId, parentId: null }), [conversationId, workspaceId]);
  const name = useConversationTitle(conversation);
  const openConversation = useOpenConversation();
  const markAnswered = useMarkAnswered();
  const notifications = useUnreadNotifications().filter(
    (notification) =>
      (notification.type === 'mention' || notification.type === 'keyword') &&
      notification.conversationId === conversationId &&
      notification.parentId === null,
  );
  const [isReplying, setIsReplying] = useState(false);
  const isQuoting = useDraftQuotedId(timelineKey) !== undefined;
  const canReply = conversation.postingError === null && canPostTopLevel(currentMember, conversation);

  return (
    <GlassCard testID="unread-card" aria-current={isCurrent} style={styles.card}>
      {isCurrent && <View style={[StyleSheet.absoluteFill, styles.outline, { borderColor: link }]} />}
      <View style={[styles.header, { borderColor: divider }]}>
        <Touchable
          aria-label={t('catchUp.open', { name })}
          onPress={() => void openConversation(conversation)}
          style={styles.title}
        >
          <ThemedText variant="bodyStrong" numberOfLines={1} style={styles.name}>
            {name}
          </ThemedText>
          {unreadCount !== null && (
            <ThemedText variant="secondary" tone="secondaryText">
              {t(unreadCount < MAX_UNREAD_COUNT ? 'catchUp.messageCount' : 'catchUp.messageCountLimit', {
                count: unreadCount,
              })}
            </ThemedText>
          )}
        </Touchable>
        {canReply && !isQuoting && <ReplyToggle name={name} isReplying={isReplying} onChange={setIsReplying} />}
        <Button
          isCompact
          variant="secondary"
          label={t('messages.markRead')}
          accessibleLabel={t('catchUp.markReadLabel', { name })}
          onPress={() => onMarkRead(conversationId)}
        />
      </View>
      <UnreadMessages conversation={conversation} timelineKey={timelineKey} />
      {canReply && (isReplying || isQuoting) && (
        <InlineReply
          conversation={conversation}
          parentId={null}
          onSend={() => markAnswered({ ...timelineKey, position: lastMessageAt ?? 0 }, notifications)}
        />
      )}
    </GlassCard>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: spacing.small },
  outline: { borderWidth: 2, borderRadius: radii.large, pointerEvents: 'none' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.medium,
    borderBottomWidth: 1,
  },
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.small,
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: radii.small,
  },
  name: { maxWidth: '100%' },
  // The top padding keeps the first message's hover bar off the buttons above it.
  messages: { paddingTop: spacing.medium, paddingBottom: spacing.small },
  placeholder: { gap: spacing.tiny, padding: spacing.medium },
  preview: { flexDirection: 'row' },
});
