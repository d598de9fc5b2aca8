// ─── appUpdates ─────────────────────────────────────────────────────────────
// A phone's store installs new versions, so only the web implementation has an effect.

import { createStore } from 'zustand/vanilla';

export const appUpdateStore = createStore(() => ({ isUpdateReady: false }));

export function registerServiceWorker(): Promise<void> {
  return Promise.resolve();
}
