// ─── EmojiPicker ────────────────────────────────────────────────────────────
// Emoji by category, with search, recent choices and a skin tone.

import { FlashList } from '@shopify/flash-list';
import { compact } from 'es-toolkit';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { matchesNameFilter } from '@domain/common/text';
import { getCustomEmojiName } from '@domain/emoji/customEmoji';
import { showErrorToast } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { useCustomEmojis } from '@/hooks/media/useCustomEmojis';
import { useEmojiCatalog, type EmojiCatalog } from '@/hooks/reactions/useEmojiCatalog';
import type { EmojiCategory } from '@/services/reactions/emojiCatalog';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';
import { CustomEmojiImage } from '../media/CustomEmojiImage';
import { EmojiButton } from '../ui/EmojiButton';
import { FilterInput } from '../ui/FilterInput';
import { FilterPills } from '../ui/FilterPills';
import { readingOrderProps } from '../ui/readingOrderProps';
import { EmptyState, Spinner } from '../ui/StateViews';

/** Fits a popover and most phones. */
const INITIAL_COLUMN_COUNT = 8;
const IMAGE_SIZE = 30;
const SKIN_TONE_SAMPLES = ['✋', '✋🏻', '✋🏼', '✋🏽', '✋🏾', '✋🏿'] as const;

type PickerTab = EmojiCategory | 'recent' | 'custom';

interface EmojiPickerProps {
  onSelect: (emoji: string) => void;
}

function LoadedEmojiPicker({ catalog, onSelect }: EmojiPickerProps & { catalog: EmojiCatalog }): ReactElement {
  const { t } = useTranslation();
  const { emojiPreferences } = useSession();
  const { recentEmojis, skinToneIndex } = useStore(emojiPreferences.store);
  // The list must not reorder while the sheet closes.
  const [initialRecentEmojis] = useState(recentEmojis);
  const customEmojis = useCustomEmojis().emojis;
  const customOptions = useMemo(
    () => (customEmojis ?? []).map(({ name }) => ({ emoji: `:${name}:`, name })),
    [customEmojis],
  );
  // A recent custom emoji can be from another workspace.
  const recentOptions = useMemo(
    () =>
      initialRecentEmojis.flatMap((recentEmoji) =>
        getCustomEmojiName(recentEmoji) === null
          ? catalog.describeEmoji(recentEmoji)
          : customOptions.filter(({ emoji }) => emoji === recentEmoji),
      ),
    [catalog, customOptions, initialRecentEmojis],
  );
  const [tab, setTab] = useState<PickerTab>('people');
  const [query, setQuery] = useState('');
  const [columnCount, setColumnCount] = useState(INITIAL_COLUMN_COUNT);
  const isSearching = query.trim() !== '';
  const options = useMemo(() => {
    if (isSearching)
      return [
        ...customOptions.filter(({ emoji }) => matchesNameFilter(emoji, query)),
        ...catalog.searchEmojis(query, skinToneIndex),
      ];
    if (tab === 'custom') return customOptions;
    return tab === 'recent' ? recentOptions : catalog.listCategoryEmojis(tab, skinToneIndex);
  }, [catalog, customOptions, isSearching, query, recentOptions, skinToneIndex, tab]);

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
          values={[
            ...compact<PickerTab | false>([recentOptions.length > 0 && 'recent', customOptions.length > 0 && 'custom']),
            ...catalog.EMOJI_CATEGORIES,
          ]}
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
            <EmojiButton
              emoji={item.emoji}
              image={
                getCustomEmojiName(item.emoji) === null ? undefined : (
                  <CustomEmojiImage name={item.name} size={IMAGE_SIZE} fallback={null} />
                )
              }
              label={item.name}
              onPress={() => selectEmoji(item.emoji)}
            />
          )}
        />
      </View>
    </>
  );
}

export function EmojiPicker(props: EmojiPickerProps): ReactElement {
  const catalog = useEmojiCatalog();
  return catalog ? <LoadedEmojiPicker {...props} catalog={catalog} /> : <Spinner />;
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
});
