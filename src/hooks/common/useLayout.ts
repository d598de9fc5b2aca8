// ─── useLayout ───────────────────────────────────────────────────────────────
// The layout that the window's width selects, and whether a screen is visible in it.

import { useIsFocused } from '@react-navigation/native';
import { use, useSyncExternalStore } from 'react';
import { AppState, Dimensions, Platform, useWindowDimensions } from 'react-native';
import { PaneContext } from '@/context/PaneContext';
import { TABLET_MIN_SCREEN_SIZE, WIDE_LAYOUT_MIN_WIDTH } from '@/theme/tokens';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

const POINTER_QUERY = Platform.OS === 'web' ? window.matchMedia('(hover: hover) and (pointer: fine)') : null;

function subscribeToPointer(onChange: () => void): () => void {
  POINTER_QUERY?.addEventListener('change', onChange);
  return () => POINTER_QUERY?.removeEventListener('change', onChange);
}

/** Rotation does not change the result. */
export function isPhoneScreen(): boolean {
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) < TABLET_MIN_SCREEN_SIZE;
}

/** Whether the primary input is a mouse or trackpad, so that focusing a field opens no on-screen keyboard. */
export function useHasFinePointer(): boolean {
  return useSyncExternalStore(subscribeToPointer, () => POINTER_QUERY?.matches ?? false);
}

/** A large phone in landscape is wide enough, but too low for the rail and the sidebar. */
export function useIsWideLayout(): boolean {
  const hasFinePointer = useHasFinePointer();
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH && (hasFinePointer || !isPhoneScreen());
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
