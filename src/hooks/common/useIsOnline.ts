// ─── useIsOnline ─────────────────────────────────────────────────────────────
// Whether the device has a network connection.

import { useStore } from 'zustand';
import { connectivityStore } from '@/services/common/connectivity';

export function useIsOnline(): boolean {
  return useStore(connectivityStore, ({ isOnline }) => isOnline);
}
