// ─── ConversationRow ─────────────────────────────────────────────────────────
// One row of Home: icon, name, time, preview and unread count.

import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';
import { getDirectPeerId } from '@domain/conversations/conversation';
import { useMemberDirectory, type ConversationListItem } from '@/context/WorkspaceContext';
import { useOpenConversation } from '@/hooks/conversations/useOpenConversation';
import { spacing } from '@/theme/tokens';
import { formatListTime } from '@/utils/formatDate';
import { formatConversationName } from '@/utils/formatNames';
import { ConversationBadges } from '../notifications/ConversationBadges';
import { StatusEmoji } from '../people/StatusEmoji';
import { GlassCard } from '../ui/GlassCard';
import { rowStyles } from '../ui/ListRow';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';
import { ConversationIcon } from './ConversationIcon';
import { ConversationPreview } from './ConversationPreview';
import { UnreadCountBadge } from './UnreadCountBadge';

interface ConversationRowProps {
  conversation: ConversationListItem;
  /** Whether it is open in the pane beside the list. */
  isOpen: boolean;
}

function ConversationRowView({ conversation, isOpen }: ConversationRowProps): ReactElement {
  const openConversation = useOpenConversation();
  const { membersById, currentMember } = useMemberDirectory();
  const { hasUnread, unreadCount, lastMessageAt } = conversation;
  return (
    <Touchable
      testID="conversation-row"
      onPress={() => void openConversation(conversation)}
      style={[rowStyles.target, styles.row]}
    >
      <GlassCard fill={isOpen ? 'field' : 'card'} style={rowStyles.card}>
        <ConversationIcon conversation={conversation} />
        <View style={rowStyles.texts}>
          <View style={styles.line}>
            <View style={[rowStyles.texts, styles.line]}>
              <ThemedText variant="bodyStrong" numberOfLines={1} style={[styles.name, hasUnread && styles.unreadName]}>
                {formatConversationName(conversation, membersById, currentMember.userId)}
              </ThemedText>
              <StatusEmoji userId={getDirectPeerId(conversation, currentMember.userId)} />
            </View>
            {lastMessageAt !== null && (
              <ThemedText variant="caption" tone="secondaryText">
                {formatListTime(lastMessageAt)}
              </ThemedText>
            )}
          </View>
          <View style={styles.line}>
            <ConversationPreview conversation={conversation} />
            <ConversationBadges conversationId={conversation.id} />
            {hasUnread && <UnreadCountBadge count={unreadCount} />}
          </View>
        </View>
      </GlassCard>
    </Touchable>
  );
}

// The list items are rebuilt at every change of any conversation, so they are compared by field.
export const ConversationRow = memo(
  ConversationRowView,
  (previous, next) => previous.isOpen === next.isOpen && shallow(previous.conversation, next.conversation),
);

const styles = StyleSheet.create({
  row: { marginBottom: spacing.small },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny, minHeight: 21 },
  name: { flexShrink: 1 },
  unreadName: { fontWeight: '800' },
});
