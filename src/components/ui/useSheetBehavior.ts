// ─── useSheetBehavior ────────────────────────────────────────────────────────
// Prepares a phone for a bottom sheet by closing the keyboard.

import { useEffect, type RefCallback } from 'react';
import { Keyboard, type View } from 'react-native';

export function useSheetBehavior(_label: string): RefCallback<View> | undefined {
  useEffect(() => Keyboard.dismiss(), []);
  return undefined;
}
