// ─── HomeThreadList ──────────────────────────────────────────────────────────
// The threads that the user follows, latest reply first.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/context/TranslationContext';
import { useConversationTitle } from '@/hooks/conversations/useConversationTitle';
import { useFollowedThreads, type ThreadListItem } from '@/hooks/messages/useFollowedThreads';
import { useOpenThread } from '@/hooks/messages/useOpenThread';
import { usePreviewFormatter } from '@/hooks/messages/usePreviewFormatter';
import { useUnreadReplyCount } from '@/hooks/messages/useUnreadReplies';
import { spacing } from '@/theme/tokens';
import { joinTexts } from '@/utils/bidiText';
import { formatListTime } from '@/utils/formatDate';
import { ConversationIcon } from '../conversations/ConversationIcon';
import { MessagePreviewLine } from '../conversations/PreviewLine';
import { UnreadCountBadge } from '../conversations/UnreadCountBadge';
import { CardList } from '../ui/CardList';
import { GlassCard } from '../ui/GlassCard';
import { rowStyles } from '../ui/ListRow';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';

/** One followed thread on Home: its conversation, parent, latest reply and unread count. */
function ThreadRow({ thread }: { thread: ThreadListItem }): ReactElement {
  const { t } = useTranslation();
  const formatPreview = usePreviewFormatter();
  const openThread = useOpenThread();
  const { workspaceId, conversationId, parentId, conversation, parentPreview, lastReply, lastReplyAt } = thread;
  const conversationTitle = useConversationTitle(conversation);
  const unreadCount = useUnreadReplyCount(thread);
  return (
    <Touchable
      testID="thread-row"
      onPress={() => openThread({ workspaceId, conversationId, parentId })}
      style={rowStyles.target}
    >
      <GlassCard style={rowStyles.card}>
        <ConversationIcon conversation={conversation} />
        <View style={rowStyles.texts}>
          <View style={styles.line}>
            <ThemedText variant="caption" tone="secondaryText" numberOfLines={1} style={rowStyles.texts}>
              {joinTexts([conversationTitle, t('threads.replyCount', { count: thread.replyCount })])}
            </ThemedText>
            <ThemedText variant="caption" tone="secondaryText">
              {lastReplyAt !== null && formatListTime(lastReplyAt)}
            </ThemedText>
          </View>
          <ThemedText variant="bodyStrong" numberOfLines={1}>
            {parentPreview ? formatPreview(parentPreview) : t('messages.deleted')}
          </ThemedText>
          <View style={styles.line}>
            {lastReply && <MessagePreviewLine preview={lastReply} />}
            {thread.hasUnread && <UnreadCountBadge count={unreadCount} />}
          </View>
        </View>
      </GlassCard>
    </Touchable>
  );
}

export function HomeThreadList(): ReactElement {
  const { t } = useTranslation();
  const { threads, error, isLoadingMore, loadMore } = useFollowedThreads();
  return (
    <CardList
      items={threads}
      error={error}
      emptyState={{
        icon: 'chatbubbles-outline',
        title: t('threads.emptyTitle'),
        description: t('threads.emptyDescription'),
      }}
      isLoadingMore={isLoadingMore}
      onEndReached={loadMore}
      getKey={({ id }) => id}
      renderCard={(thread) => <ThreadRow thread={thread} />}
    />
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny, minHeight: 20 },
});
