// ─── useSheetBehavior.web ────────────────────────────────────────────────────
// Gives a bottom sheet's dialog element the accessible name that the library has no prop for.

import { useCallback, type RefCallback } from 'react';
import type { View } from 'react-native';

/** Returns the ref of the sheet's content. */
export function useSheetBehavior(label: string): RefCallback<View> | undefined {
  return useCallback(
    (content) => {
      if (content instanceof HTMLElement) content.closest('[aria-modal]')?.setAttribute('aria-label', label);
    },
    [label],
  );
}
