// ─── emojiPreferences ───────────────────────────────────────────────────────
// The user's recent emoji and skin tone on this device.

import { uniq } from 'es-toolkit';
import * as z from '@domain/common/zod';
import { createStore } from 'zustand/vanilla';
import type { UserStorage } from '../common/userStorage';
import type { SessionPart } from '../session/sessionPart';

const KEY_PREFIX = 'emoji:';
const MAX_RECENT_EMOJI_COUNT = 14;

const preferencesSchema = z.object({ recentEmojis: z.array(z.string()), skinToneIndex: z.number() });

type Preferences = z.output<typeof preferencesSchema>;

export class EmojiPreferences implements SessionPart {
  readonly store = createStore<Preferences>(() => ({ recentEmojis: [], skinToneIndex: 0 }));

  constructor(private readonly storage: UserStorage) {}

  async restoreState(): Promise<void> {
    const { preferences } = await this.storage.listDurable(KEY_PREFIX, preferencesSchema);
    if (preferences) this.store.setState(preferences);
  }

  savePreferences(changes: Partial<Preferences>): Promise<void> {
    this.store.setState(changes);
    return this.storage.writeDurable(`${KEY_PREFIX}preferences`, this.store.getState());
  }

  addRecentEmoji(emoji: string): Promise<void> {
    const recentEmojis = uniq([emoji, ...this.store.getState().recentEmojis]).slice(0, MAX_RECENT_EMOJI_COUNT);
    return this.savePreferences({ recentEmojis });
  }
}
