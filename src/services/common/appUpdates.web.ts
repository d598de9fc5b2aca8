// ─── appUpdates.web ─────────────────────────────────────────────────────────
// Registers the service worker, and reports a new version once it is downloaded.

import { noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { HOUR_MS } from '@domain/common/durations';

export const appUpdateStore = createStore(() => ({ isUpdateReady: false }));

export async function registerServiceWorker(): Promise<void> {
  if (!('serviceWorker' in navigator)) return;
  const { Workbox } = await import('workbox-window');
  const workbox = new Workbox('/service-worker.js');
  const reportUpdate = (): void => appUpdateStore.setState({ isUpdateReady: true });
  workbox.addEventListener('waiting', reportUpdate);
  // Another tab has accepted the update.
  workbox.addEventListener('controlling', ({ isUpdate }) => isUpdate && reportUpdate());
  await workbox.register();
  setInterval(() => void workbox.update().catch(noop), HOUR_MS);
}
