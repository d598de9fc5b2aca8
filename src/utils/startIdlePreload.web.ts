// ─── startIdlePreload.web ────────────────────────────────────────────────────
// Downloads the lazy code so that every screen opens offline: one chunk per idle period, to keep input responsive.

import { limitAsync } from 'es-toolkit';
import { pendingPreloads } from './lazyComponents';

/** Leaves the network to the first screen's data. */
const START_DELAY_MS = 500;
/** Lets the preload advance on a page that is never idle. */
const IDLE_TIMEOUT_MS = 500;
/** The pause between chunks in Safari, which lacks `requestIdleCallback`. */
const FALLBACK_DELAY_MS = 50;

function waitUntilIdle(): Promise<unknown> {
  return new Promise((resolve) =>
    typeof requestIdleCallback === 'function'
      ? requestIdleCallback(resolve, { timeout: IDLE_TIMEOUT_MS })
      : setTimeout(resolve, FALLBACK_DELAY_MS),
  );
}

/** Returns the function that stops the preload. Failed downloads are repeated when the browser comes online. */
export function startIdlePreload(): (() => void) | undefined {
  let isStopped = false;
  const runPass = limitAsync(async (): Promise<void> => {
    for (const runPreload of pendingPreloads) {
      await waitUntilIdle();
      if (isStopped) return;
      await runPreload();
    }
  }, 1);
  const enqueuePass = (): void => void runPass();

  const timer = setTimeout(enqueuePass, START_DELAY_MS);
  window.addEventListener('online', enqueuePass);
  return () => {
    isStopped = true;
    clearTimeout(timer);
    window.removeEventListener('online', enqueuePass);
  };
}
