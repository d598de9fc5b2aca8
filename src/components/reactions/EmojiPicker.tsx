// ─── EmojiPicker ────────────────────────────────────────────────────────────
// Emoji by category, with search, recent choices and a skin tone.

import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { showErrorToast } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import {
  describeEmoji,
  EMOJI_CATEGORIES,
  listCategoryEmojis,
  searchEmojis,
  type EmojiCategory,
} from '@/services/reactions/emojiCatalog';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';
import { EmojiButton } from '../ui/EmojiButton';
import { FilterInput } from '../ui/FilterInput';
import { FilterPills } from '../ui/FilterPills';
import { readingOrderProps } from '../ui/readingOrderProps';
import { EmptyState } from '../ui/StateViews';

/** Fits a popover and most phones. */
const INITIAL_COLUMN_COUNT = 8;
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
  const [columnCount, setColumnCount] = useState(INITIAL_COLUMN_COUNT);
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
      <View
        style={styles.grid}
        onLayout={({ nativeEvent }) =>
          setColumnCount(Math.max(1, Math.floor(nativeEvent.layout.width / MIN_TOUCH_SIZE)))
        }
      >
        <FlashList
          {...readingOrderProps}
          key={isSearching ? `query:${query}` : tab}
          data={options}
          numColumns={columnCount}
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
