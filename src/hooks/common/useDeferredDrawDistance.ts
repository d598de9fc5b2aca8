// ─── useDeferredDrawDistance ─────────────────────────────────────────────────
// Keeps a FlashList from rendering rows outside its viewport while those inside it are still to be painted.

import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

/** FlashList's default. It keeps the previous value when the prop is removed. */
const DRAW_DISTANCE = Platform.OS === 'web' ? 500 : 250;
const DELAY_MS = 300;

/** Returns the list's `drawDistance`, which is 0 for DELAY_MS after the mount if `isDeferred`. */
export function useDeferredDrawDistance(isDeferred = true): number {
  const [drawDistance, setDrawDistance] = useState(isDeferred ? 0 : DRAW_DISTANCE);
  useEffect(() => {
    const timer = setTimeout(() => setDrawDistance(DRAW_DISTANCE), DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return drawDistance;
}
