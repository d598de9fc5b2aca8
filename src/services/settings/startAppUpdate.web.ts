// ─── startAppUpdate.web ─────────────────────────────────────────────────────
// Loads the latest version in a browser. A plain reload would start the service worker's cached one again.

import { noop } from 'es-toolkit';

export async function startAppUpdate(): Promise<void> {
  const registration = await navigator.serviceWorker?.getRegistration();
  await registration?.update().catch(noop);
  const worker = registration?.installing ?? registration?.waiting;
  if (worker)
    await new Promise<void>((resolve) => {
      worker.addEventListener('statechange', () => ['activated', 'redundant'].includes(worker.state) && resolve());
      worker.postMessage('activate');
    });
  location.reload();
}
