// ─── deferredScripts.web ─────────────────────────────────────────────────────
// Holds back the scripts that the first screen does not need, so that they do not compete with it.

import { delay } from 'es-toolkit';
import { SECOND_MS } from '@domain/common/durations';

/** Bounds the wait of a page that paints no screen, such as a background tab. */
const MAX_DEFERRAL_MS = SECOND_MS;
const DOWNLOAD_RETRY_DELAY_MS = 2 * SECOND_MS;

let resolveRelease: () => void;
const release = new Promise<void>((resolve) => {
  resolveRelease = resolve;
  setTimeout(resolve, MAX_DEFERRAL_MS);
});

export function releaseDeferredScripts(): void {
  resolveRelease();
}

/** Repeats a failed download, since a browser can go offline before its service worker has cached the script. */
export async function loadDeferredScript<Module>(importModule: () => Promise<Module>): Promise<Module> {
  await release;
  try {
    return await importModule();
  } catch (error) {
    if (!(error instanceof Error) || error.name !== 'AsyncRequireError') throw error;
    await delay(DOWNLOAD_RETRY_DELAY_MS);
    return loadDeferredScript(importModule);
  }
}
