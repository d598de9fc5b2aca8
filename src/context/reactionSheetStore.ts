// ─── reactionSheetStore ─────────────────────────────────────────────────────
// Opens the emoji picker and the list of reacting users. ReactionSheetHost renders them.

import { createStore } from 'zustand/vanilla';
import type { Reaction } from '@domain/reactions/reactions';

export type ReactionSheetOptions =
  | { type: 'picker'; onSelect: (emoji: string) => void }
  | { type: 'details'; reactions: Reaction[]; initialEmoji?: string };

export const reactionSheetStore = createStore<{ sheet: ReactionSheetOptions | null }>(() => ({ sheet: null }));

export function showEmojiPicker(onSelect: (emoji: string) => void): void {
  reactionSheetStore.setState({ sheet: { type: 'picker', onSelect } });
}

export function showReactionDetails(reactions: Reaction[], initialEmoji?: string): void {
  reactionSheetStore.setState({ sheet: { type: 'details', reactions, initialEmoji } });
}

export function hideReactionSheet(): void {
  reactionSheetStore.setState({ sheet: null });
}
