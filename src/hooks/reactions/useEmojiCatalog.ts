// ─── useEmojiCatalog ─────────────────────────────────────────────────────────
// Access to the emoji catalog, which loads on first use. A static import of it would put it in the initial script.

import { useEffect } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { showErrorToast } from '@/context/overlayStore';
import type * as catalogModule from '@/services/reactions/emojiCatalog';

export type EmojiCatalog = typeof catalogModule;

const catalogStore = createStore<{ catalog: EmojiCatalog | null }>(() => ({ catalog: null }));

export async function loadEmojiCatalog(): Promise<EmojiCatalog> {
  const catalog = catalogStore.getState().catalog ?? (await import('@/services/reactions/emojiCatalog'));
  catalogStore.setState({ catalog });
  return catalog;
}

/** Null while it loads. */
export function useEmojiCatalog(isNeeded = true): EmojiCatalog | null {
  useEffect(() => {
    if (isNeeded) loadEmojiCatalog().catch(showErrorToast);
  }, [isNeeded]);
  return useStore(catalogStore, ({ catalog }) => catalog);
}
