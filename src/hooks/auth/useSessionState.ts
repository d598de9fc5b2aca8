// ─── useSessionState ─────────────────────────────────────────────────────────
// Selects a value from the session controller's state.

import { useStore } from 'zustand';
import { useServices } from '@/context/ServicesContext';
import type { SessionState } from '@/services/auth/sessionController';

export function useSessionState<Selection>(selectState: (state: SessionState) => Selection): Selection {
  return useStore(useServices().sessionController.store, selectState);
}
