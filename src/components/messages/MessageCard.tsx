// ─── MessageCard ─────────────────────────────────────────────────────────────
// A message outside its timeline, kept current. Pressing the card opens the message in its conversation.

import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { getMessageLocation } from '@domain/messages/message';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory, useWorkspace } from '@/context/WorkspaceContext';
import { useLiveMessage } from '@/hooks/messages/useLiveMessage';
import { useOpenMessage } from '@/hooks/messages/useOpenMessage';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/tokens';
import { joinTexts } from '@/utils/bidiText';
import { formatListTime } from '@/utils/formatDate';
import { formatError } from '@/utils/formatError';
import { formatMemberName } from '@/utils/formatNames';
import { ProfileAvatarButton } from '../people/ProfileAvatarButton';
import { GlassCard } from '../ui/GlassCard';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';
import { getGuardedPressProps } from '../ui/secondTapGuard';
import { MessageBody } from './MessageBody';

interface MessageCardProps {
  /** A conversation that the user can read. */
  conversationId: string;
  messageId: string;
  /** Names the conversation, in a list that spans several. */
  conversationTitle?: string;
  /** Also shown when the message is deleted or cannot be loaded. */
  trailing: ReactNode;
  footer?: ReactNode;
}

export function MessageCard({
  conversationId,
  messageId,
  conversationTitle,
  trailing,
  footer,
}: MessageCardProps): ReactElement {
  const { t } = useTranslation();
  const workspaceId = useWorkspace().id;
  const { membersById } = useMemberDirectory();
  const { message, error, retryLoad } = useLiveMessage(conversationId, messageId);
  const openMessage = useOpenMessage();
  const handlePress = (): void => void (message && openMessage(getMessageLocation(workspaceId, message)));
  const pressProps = getGuardedPressProps(handlePress);

  if (error) {
    const retryButton = <IconButton icon="refresh" label={t('common.retry')} onPress={retryLoad} />;
    return (
      <ListRow
        leading={retryButton}
        title={t('common.loadFailed')}
        description={formatError(error)}
        trailing={trailing}
      />
    );
  }
  if (message === undefined) return <ListRow icon="chatbubble-outline" title={t('common.loading')} />;
  if (message?.deletedAt !== null)
    return <ListRow icon="trash-outline" title={t('errors.message-deleted')} trailing={trailing} />;

  const name = formatMemberName(membersById.get(message.authorId));
  const description = joinTexts([conversationTitle, formatListTime(message.createdAt)]);
  // The body has controls of its own, so keyboards and screen readers get the heading as the card's button.
  return (
    <Pressable testID="message-card" accessible={false} tabIndex={-1} {...pressProps}>
      {({ pressed }) => (
        <GlassCard fill={pressed ? 'card' : 'field'} style={styles.card}>
          <View style={styles.header}>
            <ProfileAvatarButton userId={message.authorId} size={36} />
            <Touchable
              aria-label={t('saved.viewMessage', { name, description })}
              onPress={handlePress}
              style={styles.heading}
            >
              <ThemedText variant="bodyStrong" numberOfLines={1}>
                {name}
              </ThemedText>
              <ThemedText variant="secondary" tone="secondaryText" numberOfLines={1}>
                {description}
              </ThemedText>
            </Touchable>
            {trailing}
          </View>
          <MessageBody message={message} isOnAccent={false} />
          {footer}
        </GlassCard>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.tiny, padding: spacing.medium, paddingTop: spacing.small },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  heading: { flex: 1, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, borderRadius: radii.small },
});
