// ─── useIsOnline ─────────────────────────────────────────────────────────────
// Whether requests can be made, and why not.

import { useStore } from 'zustand';
import { connectivityStore, getOfflineReason, type OfflineReason } from '@/services/common/connectivity';

export function useIsOnline(): boolean {
  return useStore(connectivityStore, ({ isOnline }) => isOnline);
}

export function useOfflineReason(): OfflineReason | null {
  return useStore(connectivityStore, getOfflineReason);
}
