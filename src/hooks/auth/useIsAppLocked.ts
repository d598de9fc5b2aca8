// ─── useIsAppLocked ──────────────────────────────────────────────────────────
// Whether the biometric lock hides the current session.

import { useStore } from 'zustand';
import { appLockStore } from '@/services/auth/appLock';
import { useSessionState } from './useSessionState';

export function useIsAppLockEnabled(): boolean {
  const sessionId = useSessionState(({ session }) => session?.sessionId);
  return useStore(appLockStore, (state) => state.sessionId === sessionId);
}

export function useIsAppLocked(): boolean {
  const isEnabled = useIsAppLockEnabled();
  return useStore(appLockStore, (state) => isEnabled && state.isLocked);
}
