// ─── emojiCatalog ───────────────────────────────────────────────────────────
// Every emoji by category, and search by name and keyword. The data is large, so load it through useEmojiCatalog.

import type { Emoji, EmojiMartData } from '@emoji-mart/data';
import emojiData from '@emoji-mart/data/sets/15/native.json';
import { compact, sortBy } from 'es-toolkit';
import { foldText, matchesNameFilter } from '@domain/common/text';

export { convertShortName } from '@domain/emoji/shortNames';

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
  /** Without colons. */
  shortName?: string;
}

const { aliases, categories, emojis }: EmojiMartData = emojiData;
const entries = Object.values(emojis);
const namesByEmoji = new Map(entries.flatMap(({ name, skins }) => skins.map(({ native }) => [native, name] as const)));

function buildOptions(selectedEmojis: Emoji[], skinToneIndex: number): EmojiOption[] {
  return selectedEmojis.flatMap(({ id, name, skins }) => {
    const skin = skins[skinToneIndex] ?? skins[0];
    return skin ? [{ emoji: skin.native, name, shortName: id }] : [];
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
  const exactId = Object.hasOwn(aliases, term) ? aliases[term] : term;
  const matches = entries
    .map((entry) => ({ entry, words: [entry.id, ...entry.name.toLowerCase().split(' '), ...entry.keywords] }))
    .filter(({ entry, words }) => entry.id === exactId || matchesNameFilter(words.join(' '), term));
  const rankedMatches = sortBy(matches, [
    ({ entry }) => entry.id !== exactId,
    ({ words }) => !words.includes(term),
    ({ entry }) => !entry.id.startsWith(term),
  ]);
  return buildOptions(
    rankedMatches.map(({ entry }) => entry),
    skinToneIndex,
  );
}
