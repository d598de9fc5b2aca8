// ─── ReactionSheet ──────────────────────────────────────────────────────────
// The sheet around the emoji picker or the list of who reacted.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { hideReactionSheet, type ReactionSheetOptions } from '@/context/reactionSheetStore';
import { spacing } from '@/theme/tokens';
import { IconButton } from '../ui/IconButton';
import { LazyBottomSheet } from '../ui/LazyBottomSheet';
import { ThemedText } from '../ui/ThemedText';
import { EmojiPicker } from './EmojiPicker';
import { ReactionDetails } from './ReactionDetails';

const MAX_SHEET_HEIGHT = 440;
const MAX_WINDOW_FRACTION = 0.75;

export function ReactionSheet({ options }: { options: ReactionSheetOptions }): ReactElement {
  const { t } = useTranslation();
  const height = Math.min(MAX_SHEET_HEIGHT, useWindowDimensions().height * MAX_WINDOW_FRACTION);
  const title = t(`reactions.${options.type}Title`);
  return (
    <LazyBottomSheet label={title} isScrollable={false} onClose={hideReactionSheet}>
      {(closeSheet) => (
        <View style={[styles.content, { height }]}>
          <View style={styles.header}>
            <ThemedText role="heading" variant="heading">
              {title}
            </ThemedText>
            <IconButton variant="plain" icon="close" label={t('common.close')} onPress={() => closeSheet()} />
          </View>
          {options.type === 'picker' ? (
            <EmojiPicker
              onSelect={(emoji) => {
                options.onSelect(emoji);
                closeSheet();
              }}
            />
          ) : (
            <ReactionDetails reactions={options.reactions} initialEmoji={options.initialEmoji} />
          )}
        </View>
      )}
    </LazyBottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { flexShrink: 1, gap: spacing.tiny, paddingTop: spacing.small, paddingHorizontal: spacing.medium },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', paddingStart: spacing.small },
});
