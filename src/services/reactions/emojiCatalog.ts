// ─── emojiCatalog ───────────────────────────────────────────────────────────
// Every emoji by category, and search by name and keyword. The data is large, so import this only from lazy code.

import type { Emoji, EmojiMartData } from '@emoji-mart/data';
import emojiData from '@emoji-mart/data/sets/15/native.json';
import { compact, sortBy } from 'es-toolkit';
import { foldText, matchesNameFilter } from '@domain/common/text';

export const EMOJI_CATEGORIES = [
  'people',
  'nature',
  'foods',
  'activity',
  'places',
  'objects',
  'symbols',
  'flags',
] as const;

export type EmojiCategory = (typeof EMOJI_CATEGORIES)[number];

export interface EmojiOption {
  emoji: string;
  name: string;
}

const { categories, emojis }: EmojiMartData = emojiData;
const entries = Object.values(emojis);
const namesByEmoji = new Map(entries.flatMap(({ name, skins }) => skins.map(({ native }) => [native, name] as const)));

function buildOptions(selected: Emoji[], skinToneIndex: number): EmojiOption[] {
  return selected.flatMap(({ name, skins }) => {
    const skin = skins[skinToneIndex] ?? skins[0];
    return skin ? [{ emoji: skin.native, name }] : [];
  });
}

export function describeEmoji(emoji: string): EmojiOption {
  return { emoji, name: namesByEmoji.get(emoji) ?? emoji };
}

export function listCategoryEmojis(category: EmojiCategory, skinToneIndex: number): EmojiOption[] {
  const emojiIds = categories.find(({ id }) => id === category)?.emojis ?? [];
  return buildOptions(compact(emojiIds.map((id) => emojis[id])), skinToneIndex);
}

/** Takes words, a `:shortcode:` or an emoji. An exact shortcode ranks first, then whole words, then parts of words. */
export function searchEmojis(query: string, skinToneIndex: number): EmojiOption[] {
  if (namesByEmoji.has(query.trim())) return [describeEmoji(query.trim())];
  const term = foldText(query).replaceAll(':', '').trim();
  const matches = entries
    .map((entry) => ({ entry, words: [entry.id, ...entry.name.toLowerCase().split(' '), ...entry.keywords] }))
    .filter(({ words }) => matchesNameFilter(words.join(' '), term));
  const ranked = sortBy(matches, [({ entry }) => entry.id !== term, ({ words }) => !words.includes(term)]);
  return buildOptions(
    ranked.map(({ entry }) => entry),
    skinToneIndex,
  );
}
