// ─── LinkedMessageCard ───────────────────────────────────────────────────────
// The preview of a link to a message. Each reader loads it with their own access, so the linking message stores none
// of its text, and a reader without access sees only the link.

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { MessageLocation } from '@domain/messages/message';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory, type ConversationListItem } from '@/context/WorkspaceContext';
import { useConversation } from '@/hooks/conversations/useConversation';
import { useConversationTitle } from '@/hooks/conversations/useConversationTitle';
import { useLiveMessage } from '@/hooks/messages/useLiveMessage';
import { useOpenMessage } from '@/hooks/messages/useOpenMessage';
import { useExcerptFormatter } from '@/hooks/messages/usePreviewFormatter';
import { usePlainText } from '@/hooks/messages/useTextParser';
import { radii, spacing } from '@/theme/tokens';
import { getParagraphStyle, joinTexts } from '@/utils/bidiText';
import { formatListTime } from '@/utils/formatDate';
import { formatSenderName } from '@/utils/formatNames';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';
import { useBubbleColors } from './useBubbleColors';

interface LinkedMessageCardProps {
  /** In the open workspace. */
  location: MessageLocation;
  isOnAccent: boolean;
}

function ReadableMessageCard({
  conversation,
  location,
  isOnAccent,
}: LinkedMessageCardProps & { conversation: ConversationListItem }): ReactElement | null {
  const { t } = useTranslation();
  const { textTone, secondaryTone, linkTone, link, inset } = useBubbleColors(isOnAccent);
  const { membersById } = useMemberDirectory();
  const conversationTitle = useConversationTitle(conversation);
  const { message } = useLiveMessage(conversation.id, location.messageId);
  const plainText = usePlainText(message?.text ?? '');
  const formatExcerpt = useExcerptFormatter();
  const openMessage = useOpenMessage();
  if (message?.deletedAt !== null) return null;
  const title = formatSenderName(membersById.get(message.authorId));
  const text = formatExcerpt(message, plainText);
  return (
    <Touchable
      aria-label={t('messageActions.linkedMessageLabel', { title, text })}
      onPress={() => openMessage({ ...location, parentId: message.parentId })}
      style={[styles.card, { borderStartColor: link, backgroundColor: inset }]}
    >
      <ThemedText variant="secondaryStrong" tone={linkTone} numberOfLines={1}>
        {title}
      </ThemedText>
      <ThemedText variant="secondary" tone={textTone} numberOfLines={3} style={getParagraphStyle(text)}>
        {text}
      </ThemedText>
      <ThemedText variant="caption" tone={secondaryTone} numberOfLines={1}>
        {joinTexts([conversationTitle, formatListTime(message.createdAt)])}
      </ThemedText>
    </Touchable>
  );
}

export function LinkedMessageCard(props: LinkedMessageCardProps): ReactNode {
  const conversation = useConversation(props.location.conversationId);
  return conversation && <ReadableMessageCard {...props} conversation={conversation} />;
}

const styles = StyleSheet.create({
  card: { gap: 2, marginVertical: 2, padding: spacing.small, borderStartWidth: 3, borderRadius: radii.small },
});
