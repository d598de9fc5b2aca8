// ─── useIsAppLocked ──────────────────────────────────────────────────────────
// Whether the biometric lock hides the current session.

import { useStore } from 'zustand';
import { appLockStore } from '@/services/auth/appLock';
import { useSessionState } from './useSessionState';

export function useIsAppLocked(): boolean {
  const sessionId = useSessionState(({ session }) => session?.sessionId);
  return useStore(appLockStore, (state) => state.isLocked && state.sessionId === sessionId);
}
