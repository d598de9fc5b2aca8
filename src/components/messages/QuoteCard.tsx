// ─── QuoteCard ──────────────────────────────────────────────────────────────
// The author and first line of another message. It has two lines in every state, so rows do not move when it loads.

import { use, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { getMessageLocation, type Message } from '@domain/messages/message';
import { showErrorToast } from '@/context/overlayStore';
import { TimelineContext } from '@/context/TimelineContext';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory, useWorkspace } from '@/context/WorkspaceContext';
import { useLiveMessage } from '@/hooks/messages/useLiveMessage';
import { useOpenMessage } from '@/hooks/messages/useOpenMessage';
import { useExcerptFormatter } from '@/hooks/messages/usePreviewFormatter';
import { usePlainText } from '@/hooks/messages/useTextParser';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/tokens';
import { getParagraphStyle } from '@/utils/bidiText';
import { formatError } from '@/utils/formatError';
import { formatSenderName } from '@/utils/formatNames';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';
import { useBubbleColors } from './useBubbleColors';

interface QuoteCardProps {
  conversationId: string;
  quotedId: string;
  isOnAccent?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Navigates to a quote's original: within the enclosing timeline where possible, which leaves the other panes open. */
function useQuoteJump(): (original: Message) => void {
  const timeline = use(TimelineContext);
  const workspaceId = useWorkspace().id;
  const openMessage = useOpenMessage();
  return (original) => {
    if (timeline && [original.parentId, original.id].includes(timeline.parentId))
      timeline.jumpToMessage(original.id).catch(showErrorToast);
    else openMessage(getMessageLocation(workspaceId, original));
  };
}

interface QuoteContent {
  title: string;
  text: string;
  onPress?: () => void;
}

function useQuoteContent(conversationId: string, quotedId: string): QuoteContent {
  const { t } = useTranslation();
  const { membersById } = useMemberDirectory();
  const { message, error, retryLoad } = useLiveMessage(conversationId, quotedId);
  const plainText = usePlainText(message?.text ?? '');
  const formatExcerpt = useExcerptFormatter();
  const jumpToOriginal = useQuoteJump();
  const title = t('messageActions.quotedMessage');
  if (error) return { title, text: formatError(error), onPress: retryLoad };
  if (message === undefined) return { title, text: t('common.loading') };
  if (message?.deletedAt !== null) return { title, text: t('messageActions.originalUnavailable') };
  return {
    title: formatSenderName(membersById.get(message.authorId)),
    text: formatExcerpt(message, plainText),
    onPress: () => jumpToOriginal(message),
  };
}

export function QuoteCard({ conversationId, quotedId, isOnAccent = false, style }: QuoteCardProps): ReactElement {
  const { t } = useTranslation();
  const { textTone, linkTone, link, inset } = useBubbleColors(isOnAccent);
  const { title, text, onPress } = useQuoteContent(conversationId, quotedId);
  const colors = { borderStartColor: link, backgroundColor: inset };
  const lines = (
    <>
      <ThemedText variant="secondaryStrong" tone={linkTone} numberOfLines={1}>
        {title}
      </ThemedText>
      <ThemedText
        variant="secondary"
        tone={textTone}
        numberOfLines={1}
        style={[getParagraphStyle(text), !onPress && styles.placeholder]}
      >
        {text}
      </ThemedText>
    </>
  );
  if (!onPress) return <View style={[styles.card, colors, style]}>{lines}</View>;
  return (
    <Touchable
      aria-label={t('messageActions.quoteLabel', { title, text })}
      onPress={onPress}
      style={[styles.card, colors, style]}
    >
      {lines}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: 2,
    paddingHorizontal: spacing.small,
    paddingVertical: spacing.tiny,
    borderStartWidth: 3,
    borderRadius: radii.small,
  },
  placeholder: { fontStyle: 'italic' },
});
