// ─── connectivity ────────────────────────────────────────────────────────────
// Whether the device has a network connection.

import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { createStore } from 'zustand/vanilla';
import { DomainError } from '@domain/common/errors';

export const connectivityStore = createStore(() => ({ isOnline: true }));

function applyNetworkState({ isConnected }: NetworkState): void {
  connectivityStore.setState({ isOnline: isConnected !== false });
}

export async function startConnectivityMonitor(): Promise<void> {
  addNetworkStateListener(applyNetworkState);
  applyNetworkState(await getNetworkStateAsync());
}

export function assertOnline(): void {
  if (!connectivityStore.getState().isOnline) throw new DomainError('offline');
}

export function subscribeToReconnection(onReconnect: () => void): () => void {
  return connectivityStore.subscribe((state, previous) => {
    if (state.isOnline && !previous.isOnline) onReconnect();
  });
}
