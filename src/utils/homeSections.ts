// ─── homeSections ────────────────────────────────────────────────────────────
// The sections of Home, in their order.

import type { Conversation } from '@domain/conversations/conversation';

export const HOME_SECTIONS = ['favorite', 'channel', 'dm'] as const;

export type HomeSection = (typeof HOME_SECTIONS)[number];

export function getHomeSection({ type, isFavorite }: Conversation & { isFavorite: boolean }): HomeSection {
  return isFavorite ? 'favorite' : type;
}
