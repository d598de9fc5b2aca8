// ─── EmojiPicker ────────────────────────────────────────────────────────────
// Emoji by category, with search, recent choices and a skin tone.

import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { showErrorToast } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { useIsWideLayout } from '@/hooks/common/useLayout';
import {
  describeEmoji,
  EMOJI_CATEGORIES,
  listCategoryEmojis,
  searchEmojis,
  type EmojiCategory,
} from '@/services/reactions/emojiCatalog';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';
import { EmojiButton } from '../ui/EmojiButton';
import { FilterInput } from '../ui/FilterInput';
import { FilterPills } from '../ui/FilterPills';
import { readingOrderProps } from '../ui/readingOrderProps';
import { EmptyState } from '../ui/StateViews';

const SKIN_TONE_SAMPLES = ['✋', '✋🏻', '✋🏼', '✋🏽', '✋🏾', '✋🏿'] as const;

type PickerTab = EmojiCategory | 'recent';

export function EmojiPicker({ onSelect }: { onSelect: (emoji: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { emojiPreferences } = useSession();
  const { recentEmojis, skinToneIndex } = useStore(emojiPreferences.store);
  // The list must not reorder while the sheet closes.
  const [recentOptions] = useState(() => recentEmojis.map(describeEmoji));
  const [tab, setTab] = useState<PickerTab>('people');
  const [query, setQuery] = useState('');
  const isWide = useIsWideLayout();
  const gridWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * spacing.medium;
  const isSearching = query.trim() !== '';
  const options = useMemo(() => {
    if (isSearching) return searchEmojis(query, skinToneIndex);
    return tab === 'recent' ? recentOptions : listCategoryEmojis(tab, skinToneIndex);
  }, [isSearching, query, recentOptions, skinToneIndex, tab]);

  const selectEmoji = (emoji: string): void => {
    emojiPreferences.addRecentEmoji(emoji).catch(showErrorToast);
    onSelect(emoji);
  };
  const selectNextSkinTone = (): void => {
    emojiPreferences
      .savePreferences({ skinToneIndex: (skinToneIndex + 1) % SKIN_TONE_SAMPLES.length })
      .catch(showErrorToast);
  };

  return (
    <>
      <FilterInput
        label={t('reactions.search')}
        autoFocus={isWide}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => isSearching && options[0] && selectEmoji(options[0].emoji)}
        trailing={
          <EmojiButton
            emoji={SKIN_TONE_SAMPLES[skinToneIndex] ?? SKIN_TONE_SAMPLES[0]}
            label={t('reactions.changeSkinTone')}
            onPress={selectNextSkinTone}
          />
        }
      />
      {!isSearching && (
        <FilterPills<PickerTab>
          values={recentOptions.length > 0 ? ['recent', ...EMOJI_CATEGORIES] : EMOJI_CATEGORIES}
          selectedValue={tab}
          getLabel={(value) => t(`reactions.categories.${value}`)}
          onSelect={setTab}
        />
      )}
      <View style={styles.grid}>
        <FlashList
          {...readingOrderProps}
          key={isSearching ? `query:${query}` : tab}
          data={options}
          numColumns={Math.floor(gridWidth / MIN_TOUCH_SIZE)}
          keyExtractor={({ emoji }) => emoji}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ListEmptyComponent={
            <EmptyState
              icon="happy-outline"
              title={t('reactions.noResultsTitle')}
              description={t('reactions.noResultsDescription')}
            />
          }
          renderItem={({ item }) => (
            <EmojiButton emoji={item.emoji} label={item.name} onPress={() => selectEmoji(item.emoji)} />
          )}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
});
