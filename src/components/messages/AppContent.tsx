// ─── AppContent ──────────────────────────────────────────────────────────────
// An app's message: its label, its text and its cards.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { splitAppText } from '@domain/messages/appCards';
import type { Message } from '@domain/messages/message';
import { radii, spacing } from '@/theme/tokens';
import { joinTexts } from '@/utils/bidiText';
import { MessageAttachments } from '../media/MessageAttachments';
import { ThemedText } from '../ui/ThemedText';
import { MessageText } from './MessageText';
import { useBubbleColors } from './useBubbleColors';

export function AppContent({ message, isOnAccent }: { message: Message<'app'>; isOnAccent: boolean }): ReactElement {
  const { t } = useTranslation();
  const { inset, link, secondaryTone } = useBubbleColors(isOnAccent);
  const { leadingText, cardTexts } = splitAppText(message.text, message.cards);
  const textProps = { mentions: message.mentions, isOnAccent };
  return (
    <>
      <ThemedText
        variant="captionStrong"
        tone={secondaryTone}
        numberOfLines={1}
        style={[styles.label, { backgroundColor: inset }]}
      >
        {joinTexts([t('messages.app'), message.senderName ?? false])}
      </ThemedText>
      <MessageAttachments message={message} isOnAccent={isOnAccent}>
        {leadingText !== '' && <MessageText text={leadingText} {...textProps} />}
      </MessageAttachments>
      {cardTexts.map(({ lineIndex, color, text }) => (
        <View key={lineIndex} style={[styles.card, { backgroundColor: inset, borderStartColor: color ?? link }]}>
          <MessageText text={text} {...textProps} />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  label: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    overflow: 'hidden',
    borderRadius: 4,
    paddingHorizontal: spacing.tiny,
  },
  card: { marginVertical: 2, padding: spacing.small, borderRadius: radii.small, borderStartWidth: 4 },
});
