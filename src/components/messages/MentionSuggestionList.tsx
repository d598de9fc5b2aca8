// ─── MentionSuggestionList ───────────────────────────────────────────────────
// The people who match the `@name` being typed, above the composer's input.

import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { CHANNEL_MENTION_ID } from '@domain/messages/mentions';
import { usePalette } from '@/context/PaletteContext';
import type { MentionSuggestions } from '@/hooks/messages/useMentionSuggestions';
import { spacing } from '@/theme/tokens';
import { GlassCard } from '../ui/GlassCard';
import { Icon } from '../ui/Icon';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';
import { MemberAvatar } from '../workspaces/MemberAvatar';

const AVATAR_SIZE = 32;
const ROW_HEIGHT = 48;
/** Leaves room for the header, the input and an open keyboard on a small phone. */
const MAX_WINDOW_HEIGHT_RATIO = 0.26;

export function MentionSuggestionList({ items, activeIndex, pickSuggestion }: MentionSuggestions): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const scrollViewRef = useRef<ScrollView>(null);
  const { height, fontScale } = useWindowDimensions();
  const rowHeight = ROW_HEIGHT * Math.max(1, fontScale);
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: Math.max(0, activeIndex - 1) * rowHeight, animated: false });
  }, [activeIndex, rowHeight]);

  return (
    <GlassCard fill="surface" style={[styles.card, { maxHeight: height * MAX_WINDOW_HEIGHT_RATIO }]}>
      <ScrollView
        ref={scrollViewRef}
        role="menu"
        aria-label={t('mentions.suggestions')}
        keyboardShouldPersistTaps="always"
      >
        {items.map((item, index) => (
          <Touchable
            key={item.userId}
            id={item.elementId}
            role="menuitem"
            onPress={() => pickSuggestion(item)}
            style={[styles.row, { height: rowHeight }, index === activeIndex && { backgroundColor: palette.divider }]}
          >
            <View style={styles.leading}>
              {item.userId === CHANNEL_MENTION_ID ? (
                <Icon name="megaphone-outline" tone="link" />
              ) : (
                <MemberAvatar userId={item.userId} size={AVATAR_SIZE} />
              )}
            </View>
            <View style={styles.texts}>
              <ThemedText variant="bodyStrong" numberOfLines={1}>
                {item.userId === CHANNEL_MENTION_ID ? `@${item.displayName}` : item.displayName}
              </ThemedText>
              <ThemedText variant="secondary" tone="secondaryText" numberOfLines={1}>
                {item.description}
              </ThemedText>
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
  texts: { flex: 1, minWidth: 0 },
});
