// ─── WaitingRow ──────────────────────────────────────────────────────────────
// A mention, a thread's reply or a DM that awaits the user's reply, with its actions.

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WaitingItem } from '@domain/catchUp/catchUp';
import { getConversationKey } from '@domain/conversations/conversation';
import { useTranslation } from '@/context/TranslationContext';
import { canPost, useMemberDirectory, type ConversationListItem } from '@/context/WorkspaceContext';
import { useConversationTitle } from '@/hooks/conversations/useConversationTitle';
import { useOpenConversation } from '@/hooks/conversations/useOpenConversation';
import { useMarkAnswered, useUnreadMessages } from '@/hooks/home/useCatchUp';
import { useOpenMessage } from '@/hooks/messages/useOpenMessage';
import { usePreviewFormatter } from '@/hooks/messages/usePreviewFormatter';
import { useTaskNavigation } from '@/hooks/tasks/useTaskNavigation';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/tokens';
import { joinTexts } from '@/utils/bidiText';
import { formatListTime } from '@/utils/formatDate';
import { formatSenderName } from '@/utils/formatNames';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { rowStyles } from '../ui/ListRow';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';
import { MemberAvatar } from '../workspaces/MemberAvatar';
import { InlineReply, ReplyToggle } from './InlineReply';

interface WaitingRowProps {
  item: WaitingItem<ConversationListItem>;
}

function MessageWaitingRow({ item, taskMessageId }: WaitingRowProps & { taskMessageId?: string }): ReactElement {
  const { t } = useTranslation();
  const { conversation, parentId, messageId, preview, createdAt, notifications } = item;
  const [isReplying, setIsReplying] = useState(false);
  const name = formatSenderName(useMemberDirectory().membersById.get(preview.authorId));
  const title = useConversationTitle(conversation);
  const text = usePreviewFormatter()(preview);
  const openMessage = useOpenMessage();
  const openConversation = useOpenConversation();
  const { openNewTask } = useTaskNavigation();
  const markAnswered = useMarkAnswered();
  const key = getConversationKey(conversation);
  // Answering a mention leaves the rest of its channel unread.
  const isChannelMention = messageId !== null && parentId === null;
  const markRead = (): void =>
    markAnswered(isChannelMention ? null : { ...key, parentId, position: createdAt }, notifications);
  const location = title === name ? parentId !== null && t('catchUp.threadLocation') : t('catchUp.location', { title });

  return (
    <View testID="waiting-row">
      <View style={styles.row}>
        <Touchable
          onPress={() =>
            messageId === null ? void openConversation(conversation) : openMessage({ ...key, parentId, messageId })
          }
          style={styles.message}
        >
          <MemberAvatar userId={preview.authorId} size={30} />
          <View style={rowStyles.texts}>
            <ThemedText variant="secondaryStrong" tone="secondaryText" numberOfLines={1}>
              <ThemedText variant="bodyStrong">{name}</ThemedText> {joinTexts([location, formatListTime(createdAt)])}
            </ThemedText>
            <ThemedText variant="secondary" tone="secondaryText" numberOfLines={3}>
              {text}
            </ThemedText>
          </View>
        </Touchable>
        <View style={styles.actions}>
          {canPost(conversation) && <ReplyToggle name={name} isReplying={isReplying} onChange={setIsReplying} />}
          <Button
            isCompact
            variant="secondary"
            label={t('tasks.makeTask')}
            accessibleLabel={t('catchUp.makeTaskLabel', { name })}
            isDisabled={taskMessageId === undefined}
            onPress={() => openNewTask({ conversationId: conversation.id, messageId: taskMessageId })}
          />
          <IconButton
            variant="plain"
            icon="checkmark"
            label={t('catchUp.markReadLabel', { name })}
            onPress={markRead}
          />
        </View>
      </View>
      {isReplying && <InlineReply conversation={conversation} parentId={parentId ?? messageId} onSend={markRead} />}
    </View>
  );
}

function DirectWaitingRow({ item }: WaitingRowProps): ReactElement {
  return <MessageWaitingRow item={item} taskMessageId={useUnreadMessages(item.conversation).data?.[0]?.id} />;
}

export function WaitingRow({ item }: WaitingRowProps): ReactElement {
  return item.messageId === null ? (
    <DirectWaitingRow item={item} />
  ) : (
    <MessageWaitingRow item={item} taskMessageId={item.messageId} />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingStart: spacing.medium,
  },
  // On a phone the actions wrap to a line of their own.
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 260,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.small,
    paddingEnd: spacing.small,
    borderRadius: radii.small,
  },
  actions: { flexDirection: 'row', alignItems: 'center', columnGap: 6 },
});
