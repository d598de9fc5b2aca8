// ─── ReactionSheetHost ──────────────────────────────────────────────────────
// Renders the sheet of the reaction sheet store, and closes it when the workspace closes.

import { Suspense, useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { hideReactionSheet, reactionSheetStore } from '@/context/reactionSheetStore';
import { loadEmojiCatalog } from '@/hooks/reactions/useEmojiCatalog';
import { createLazyComponent } from '@/utils/lazyComponents';
import { ReactionSheet } from './ReactionSheet';

// A popover focuses the search field only if it is there when the popover opens, so the catalog loads first.
const LazyReactionSheet = createLazyComponent(async () => {
  await loadEmojiCatalog();
  return ReactionSheet;
});

export function ReactionSheetHost(): ReactElement {
  const { sheet } = useStore(reactionSheetStore);
  useEffect(() => hideReactionSheet, []);
  return <Suspense>{sheet && <LazyReactionSheet options={sheet} />}</Suspense>;
}
