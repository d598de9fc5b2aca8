// ─── shortNames ──────────────────────────────────────────────────────────────
// Converts between emoji and the short names that Slack uses too, such as `+1` and `clap::skin-tone-2`.

import type { EmojiMartData } from '@emoji-mart/data';
import emojiData from '@emoji-mart/data/sets/15/native.json';
import { once } from 'es-toolkit';

const { emojis, aliases }: EmojiMartData = emojiData;

const getNamesByEmoji = once(
  () =>
    new Map(
      Object.values(emojis).flatMap(({ id, skins }) =>
        skins.map(({ native }, index) => [native, index === 0 ? id : `${id}::skin-tone-${index + 1}`] as const),
      ),
    ),
);

/** A custom emoji stays `:name:`. */
export function convertShortName(shortName: string): string {
  const [name = '', toneNumber = '1'] = shortName.split('::skin-tone-');
  const id = Object.hasOwn(aliases, name) ? (aliases[name] ?? name) : name;
  const skins = Object.hasOwn(emojis, id) ? emojis[id]?.skins : undefined;
  return (skins?.[parseInt(toneNumber, 10) - 1] ?? skins?.[0])?.native ?? `:${name}:`;
}

export function getShortName(emoji: string): string {
  return getNamesByEmoji().get(emoji) ?? emoji.replace(/^:|:$/g, '');
}
