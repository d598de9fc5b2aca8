// ─── useWakeLock ────────────────────────────────────────────────────────────
// Keeps the screen from locking, which would suspend the app.

import { noop } from 'es-toolkit';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';
import { useIsAppActive } from './useLayout';

export function useWakeLock(isEnabled: boolean): void {
  const tag = useId();
  // A browser releases the lock of a hidden page, so it is requested again at each return.
  const isHeld = useIsAppActive() && isEnabled;
  useEffect(() => {
    if (!isHeld) return;
    const activationPromise = activateKeepAwakeAsync(tag).catch(noop);
    return () => void activationPromise.then(() => deactivateKeepAwake(tag)).catch(noop);
  }, [isHeld, tag]);
}
