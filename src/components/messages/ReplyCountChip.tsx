// ─── ReplyCountChip ─────────────────────────────────────────────────────────
// The chip that opens a message's thread: the latest reply authors, the reply count, the last reply's time and an
// unread mark.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Message } from '@domain/messages/message';
import { useTranslation } from '@/context/TranslationContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useOpenThread } from '@/hooks/messages/useOpenThread';
import { useHasUnreadReplies } from '@/hooks/messages/useUnreadReplies';
import { brandColors, radii } from '@/theme/tokens';
import { formatListTime } from '@/utils/formatDate';
import { ThemedText } from '../ui/ThemedText';
import { MemberAvatar } from '../workspaces/MemberAvatar';
import { MessageChip } from './MessageChip';

const AVATAR_SIZE = 20;

export function ReplyCountChip({ parent }: { parent: Message }): ReactElement {
  const { t } = useTranslation();
  const { id, conversationId, replyCount = 0, replySummary } = parent;
  const threadKey = { workspaceId: useWorkspace().id, conversationId, parentId: id };
  const openThread = useOpenThread();
  const hasUnread = useHasUnreadReplies(threadKey);
  const text = t('threads.replyCount', { count: replyCount });
  const time = replySummary && formatListTime(replySummary.lastReplyAt);
  const labelParts = [text, hasUnread && t('threads.unreadMark'), time && t('threads.lastReply', { time })];
  return (
    <MessageChip
      tone="link"
      text={text}
      aria-label={labelParts.filter(Boolean).join(', ')}
      leading={
        <View style={styles.faces}>
          {replySummary?.authorIds.map((userId) => (
            <MemberAvatar key={userId} userId={userId} size={AVATAR_SIZE} />
          ))}
        </View>
      }
      trailing={
        <>
          <ThemedText variant="caption" tone="secondaryText" selectable={false}>
            {time}
          </ThemedText>
          {hasUnread && <View style={styles.unreadMark} />}
        </>
      }
      onPress={() => openThread(threadKey)}
    />
  );
}

const styles = StyleSheet.create({
  faces: { flexDirection: 'row', gap: 1, marginStart: -4 },
  unreadMark: { width: 8, height: 8, borderRadius: radii.full, backgroundColor: brandColors.danger },
});
