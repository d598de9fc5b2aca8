// ─── pendingLinkStore ────────────────────────────────────────────────────────
// The link that a signed-out user opened. It persists across sign-up and a restart, and opens after sign-in.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand/vanilla';
import { STORAGE_PREFIX } from '../common/userStorage';

const PENDING_LINK_KEY = `${STORAGE_PREFIX}pendingLink`;

export const pendingLinkStore = createStore<{ path: string | null }>(() => ({ path: null }));

export async function restorePendingLink(): Promise<void> {
  pendingLinkStore.setState({ path: await AsyncStorage.getItem(PENDING_LINK_KEY) });
}

export async function savePendingLink(path: string | null): Promise<void> {
  await (path === null ? AsyncStorage.removeItem(PENDING_LINK_KEY) : AsyncStorage.setItem(PENDING_LINK_KEY, path));
  pendingLinkStore.setState({ path });
}
