// ─── AppContent ──────────────────────────────────────────────────────────────
// An app's message: its label, its text, its cards and its images.

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { listCardRows, splitAppText } from '@domain/messages/appCards';
import type { Message } from '@domain/messages/message';
import { useTranslation } from '@/context/TranslationContext';
import { radii, spacing } from '@/theme/tokens';
import { joinTexts } from '@/utils/bidiText';
import { MessageAttachments } from '../media/MessageAttachments';
import { ThemedText } from '../ui/ThemedText';
import { LinkPreviewImage } from './LinkPreviewImage';
import { MessageText } from './MessageText';
import { useBubbleColors } from './useBubbleColors';

interface AppMessageTextProps {
  content: Pick<Message<'app'>, 'text' | 'mentions' | 'cards'>;
  isOnAccent: boolean;
  /** Returns what follows the lines from `startIndex` up to `endIndex`, which are the leading text or one card. */
  renderImages?: (startIndex: number, endIndex?: number) => ReactNode;
}

export function AppMessageText({
  content: { text, mentions, cards },
  isOnAccent,
  renderImages,
}: AppMessageTextProps): ReactElement {
  const { inset, link } = useBubbleColors(isOnAccent);
  const { leadingText, cardTexts } = splitAppText(text, cards);
  const textProps = { mentions, isOnAccent };
  return (
    <>
      {leadingText !== '' && <MessageText text={leadingText} {...textProps} />}
      {renderImages?.(0, cards[0]?.lineIndex)}
      {cardTexts.map((card, index) => (
        <View
          key={card.lineIndex}
          style={[styles.card, { backgroundColor: inset, borderStartColor: card.color ?? link }]}
        >
          {listCardRows(card).map((cellTexts, rowIndex) => (
            <View key={rowIndex} style={cellTexts.length > 1 && styles.fields}>
              {cellTexts.map((cellText, cellIndex) => (
                <View key={cellIndex} style={cellTexts.length > 1 && styles.field}>
                  <MessageText text={cellText} {...textProps} />
                </View>
              ))}
            </View>
          ))}
          {renderImages?.(card.lineIndex, cards[index + 1]?.lineIndex)}
        </View>
      ))}
    </>
  );
}

export function AppContent({ message, isOnAccent }: { message: Message<'app'>; isOnAccent: boolean }): ReactElement {
  const { t } = useTranslation();
  const { inset, secondaryTone } = useBubbleColors(isOnAccent);
  const renderImages = (startIndex: number, endIndex = Infinity): ReactNode =>
    message.images?.map(
      ({ imageId, altText, lineIndex }, index) =>
        imageId !== null &&
        lineIndex >= startIndex &&
        lineIndex < endIndex && (
          <View key={index} style={styles.image}>
            <LinkPreviewImage message={message} imageId={imageId} altText={altText} contentFit="contain" />
          </View>
        ),
    );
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
        <AppMessageText content={message} isOnAccent={isOnAccent} renderImages={renderImages} />
      </MessageAttachments>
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
  fields: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.extraLarge, rowGap: spacing.tiny },
  field: { maxWidth: '100%' },
  image: { width: 360, maxWidth: '100%', overflow: 'hidden', borderRadius: radii.small },
  card: {
    gap: spacing.tiny,
    marginVertical: 2,
    padding: spacing.small,
    borderRadius: radii.small,
    borderStartWidth: 4,
  },
});
