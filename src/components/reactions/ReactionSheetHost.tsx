// ─── ReactionSheetHost ──────────────────────────────────────────────────────
// Renders the sheet of the reaction sheet store, and closes it when the workspace closes.

import { Suspense, useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { hideReactionSheet, reactionSheetStore } from '@/context/reactionSheetStore';
import { createLazyComponent } from '@/utils/lazyComponents';

const ReactionSheet = createLazyComponent(async () => (await import('./ReactionSheet')).ReactionSheet);

export function ReactionSheetHost(): ReactElement {
  const { sheet } = useStore(reactionSheetStore);
  useEffect(() => hideReactionSheet, []);
  return <Suspense>{sheet && <ReactionSheet options={sheet} />}</Suspense>;
}
