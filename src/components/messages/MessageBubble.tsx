// ─── MessageBubble ───────────────────────────────────────────────────────────
// A message's bubble: author, content, time and delivery state.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import type { ListedMessage } from '@/services/messages/timelineRows';
import { spacing } from '@/theme/tokens';
import { joinTexts } from '@/utils/bidiText';
import { formatTime } from '@/utils/formatDate';
import { formatMemberName } from '@/utils/formatNames';
import { StatusEmoji } from '../people/StatusEmoji';
import { AccentSurface } from '../ui/AccentSurface';
import { GlassCard } from '../ui/GlassCard';
import { Icon } from '../ui/Icon';
import { ThemedText } from '../ui/ThemedText';
import { MessageBody } from './MessageBody';

const STATUS_ICONS = {
  sent: 'checkmark',
  pending: 'time-outline',
  failed: 'alert-circle',
  rejected: 'alert-circle',
} as const;

interface MessageBubbleProps extends ListedMessage {
  isOwn: boolean;
  isGroupStart: boolean;
}

export function MessageBubble({ message, status, isOwn, isGroupStart }: MessageBubbleProps): ReactElement {
  const { t } = useTranslation();
  const author = useMemberDirectory().membersById.get(message.authorId);
  const isDeleted = message.deletedAt !== null;
  const editedLabel = message.editedAt !== null && !isDeleted && t('messages.edited');

  if (isOwn && !isDeleted) {
    return (
      <AccentSurface style={[styles.bubble, styles.own]}>
        <MessageBody message={message} isOnAccent />
        <View style={styles.footer}>
          <ThemedText variant="caption" tone="onAccent">
            {joinTexts([editedLabel, status === 'pending' ? t('messages.pending') : formatTime(message.createdAt)])}
          </ThemedText>
          <Icon name={STATUS_ICONS[status]} size={13} tone="onAccent" />
        </View>
      </AccentSurface>
    );
  }
  const hasHeader = isGroupStart && !isOwn;
  return (
    <GlassCard
      fill={isDeleted ? 'card' : 'field'}
      style={[styles.bubble, isOwn && styles.own, hasHeader && styles.groupStart]}
    >
      {hasHeader && (
        <View style={styles.header}>
          <ThemedText variant="secondaryStrong" numberOfLines={1} style={styles.author}>
            {formatMemberName(author)}
          </ThemedText>
          <StatusEmoji userId={message.authorId} />
          <ThemedText variant="caption" tone="secondaryText">
            {formatTime(message.createdAt)}
          </ThemedText>
        </View>
      )}
      <MessageBody message={message} isOnAccent={false} />
      {editedLabel && (
        <ThemedText variant="caption" tone="secondaryText">
          {editedLabel}
        </ThemedText>
      )}
    </GlassCard>
  );
}

const styles = StyleSheet.create({
  bubble: { gap: 2, paddingHorizontal: spacing.medium, paddingVertical: spacing.small },
  own: { borderBottomEndRadius: 4 },
  groupStart: { borderTopStartRadius: 4 },
  header: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  author: { flexShrink: 1, fontWeight: '700' },
  footer: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: spacing.tiny, minHeight: 15 },
});
