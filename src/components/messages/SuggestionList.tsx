// ─── SuggestionList ──────────────────────────────────────────────────────────
// The people, channels, emoji or commands that match the typed prefix, above the composer's input.

import { useEffect, useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Conversation } from '@domain/conversations/conversation';
import { getCustomEmojiName } from '@domain/emoji/customEmoji';
import type { SuggestionQuery } from '@domain/messages/mentionSuggestions';
import { usePalette } from '@/context/PaletteContext';
import { useTranslation } from '@/context/TranslationContext';
import type { CommandTable } from '@/hooks/apps/useCommands';
import { useSuggestionMatches, type Suggestion, type Suggestions } from '@/hooks/messages/useSuggestions';
import { spacing } from '@/theme/tokens';
import { CustomEmojiImage } from '../media/CustomEmojiImage';
import { GlassCard } from '../ui/GlassCard';
import { Icon } from '../ui/Icon';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';
import { MemberAvatar } from '../workspaces/MemberAvatar';

const AVATAR_SIZE = 32;
const EMOJI_SIZE = 24;
const ROW_HEIGHT = 48;
/** Leaves room for the header, the input and an open keyboard on a small phone. */
const MAX_WINDOW_HEIGHT_RATIO = 0.26;

function renderPicture(picture: Suggestion['picture']): ReactElement {
  if ('userId' in picture) return <MemberAvatar userId={picture.userId} size={AVATAR_SIZE} />;
  if ('icon' in picture) return <Icon name={picture.icon} tone="link" />;
  const name = getCustomEmojiName(picture.emoji);
  if (name !== null) return <CustomEmojiImage name={name} size={EMOJI_SIZE} fallback={null} />;
  return (
    <ThemedText allowFontScaling={false} style={styles.emoji}>
      {picture.emoji}
    </ThemedText>
  );
}

interface SuggestionListProps extends Suggestions {
  query: SuggestionQuery;
  conversation: Conversation;
  commands: CommandTable | null;
}

/** It is mounted only while there is a query, so that the searches cost an ordinary key nothing. */
export function SuggestionList({
  conversation,
  commands,
  query,
  items,
  setMatches,
  activeIndex,
  getElementId,
  pickSuggestion,
}: SuggestionListProps): ReactNode {
  const matches = useSuggestionMatches(conversation, commands, query);
  // The composer's key handlers need them before the next key.
  useLayoutEffect(() => setMatches(matches));
  const { t } = useTranslation();
  const palette = usePalette();
  const scrollViewRef = useRef<ScrollView>(null);
  const { height, fontScale } = useWindowDimensions();
  const rowHeight = ROW_HEIGHT * Math.max(1, fontScale);
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: Math.max(0, activeIndex - 1) * rowHeight, animated: false });
  }, [activeIndex, rowHeight]);

  if (items.length === 0) return null;
  return (
    <GlassCard fill="surface" style={[styles.card, { maxHeight: height * MAX_WINDOW_HEIGHT_RATIO }]}>
      <ScrollView
        ref={scrollViewRef}
        role="menu"
        aria-label={t(`composer.suggestions.${query.type}`)}
        keyboardShouldPersistTaps="always"
      >
        {items.map((item, index) => (
          <Touchable
            key={item.id}
            id={getElementId(index)}
            role="menuitem"
            onPress={() => pickSuggestion(item)}
            style={[styles.row, { height: rowHeight }, index === activeIndex && { backgroundColor: palette.divider }]}
          >
            <View style={styles.leading}>{renderPicture(item.picture)}</View>
            <View style={styles.texts}>
              <ThemedText variant="bodyStrong" numberOfLines={1}>
                {item.title}
              </ThemedText>
              {item.description ? (
                <ThemedText variant="secondary" tone="secondaryText" numberOfLines={1}>
                  {item.description}
                </ThemedText>
              ) : null}
            </View>
          </Touchable>
        ))}
      </ScrollView>
    </GlassCard>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: spacing.medium },
  leading: { width: AVATAR_SIZE, alignItems: 'center' },
  emoji: { fontSize: EMOJI_SIZE, lineHeight: AVATAR_SIZE },
  texts: { flex: 1, minWidth: 0 },
});
