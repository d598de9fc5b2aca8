// ─── connectivity ────────────────────────────────────────────────────────────
// Whether requests can be made: the device has a network connection, and the server can serve this app.

import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { createStore } from 'zustand/vanilla';
import { DomainError } from '@domain/common/errors';
import type { CompatibilityError } from '@domain/common/serverStatus';

interface ConnectivityState {
  isOnline: boolean;
  hasNetwork: boolean;
  compatibilityError: CompatibilityError | null;
}

export type OfflineReason = CompatibilityError | 'offline';

export const connectivityStore = createStore<ConnectivityState>(() => ({
  isOnline: true,
  hasNetwork: true,
  compatibilityError: null,
}));

function updateConnectivity(changes: Partial<Omit<ConnectivityState, 'isOnline'>>): void {
  const state = { ...connectivityStore.getState(), ...changes };
  connectivityStore.setState({ ...state, isOnline: state.hasNetwork && state.compatibilityError === null });
}

export function isClientOutdated({ compatibilityError }: ConnectivityState): boolean {
  return compatibilityError === 'client-outdated';
}

/** `client-outdated` is final: only an updated app starts without it. */
export function setCompatibilityError(compatibilityError: CompatibilityError | null): void {
  if (!isClientOutdated(connectivityStore.getState())) updateConnectivity({ compatibilityError });
}

export function getOfflineReason({
  isOnline,
  hasNetwork,
  compatibilityError,
}: ConnectivityState): OfflineReason | null {
  if (isOnline) return null;
  return hasNetwork && compatibilityError ? compatibilityError : 'offline';
}

function applyNetworkState({ isConnected }: NetworkState): void {
  updateConnectivity({ hasNetwork: isConnected !== false });
}

export async function refreshNetworkState(): Promise<void> {
  applyNetworkState(await getNetworkStateAsync());
}

export async function startConnectivityMonitor(): Promise<void> {
  addNetworkStateListener(applyNetworkState);
  await refreshNetworkState();
}

export function assertOnline(): void {
  const reason = getOfflineReason(connectivityStore.getState());
  if (reason) throw new DomainError(reason);
}

export function subscribeToReconnection(onReconnect: () => void): () => void {
  return connectivityStore.subscribe((state, previous) => {
    if (state.isOnline && !previous.isOnline) onReconnect();
  });
}
