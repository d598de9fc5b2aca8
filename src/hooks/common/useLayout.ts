// ─── useLayout ───────────────────────────────────────────────────────────────
// The layout that the window's width selects, and whether a screen can be seen in it.

import { useIsFocused } from '@react-navigation/native';
import { use, useSyncExternalStore } from 'react';
import { AppState, useWindowDimensions } from 'react-native';
import { PaneContext } from '@/context/PaneContext';
import { WIDE_LAYOUT_MIN_WIDTH } from '@/theme/tokens';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}

export function useIsAppActive(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState === 'active');
}

/** Whether no other screen covers this one. */
export function useIsScreenInLayout(): boolean {
  const pane = use(PaneContext);
  const isFocused = useIsFocused();
  return pane === 'stack' ? isFocused : pane !== 'hidden';
}

export function useIsScreenVisible(): boolean {
  const isInLayout = useIsScreenInLayout();
  return useIsAppActive() && isInLayout;
}
