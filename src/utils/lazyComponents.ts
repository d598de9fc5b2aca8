// ─── lazyComponents ──────────────────────────────────────────────────────────
// Components whose code loads on first use, and the list of lazy code that a browser preloads for offline use.

import { delay, noop } from 'es-toolkit';
import { createElement, lazy, useLayoutEffect, useState, type ComponentType, type ReactNode } from 'react';

const DOWNLOAD_RETRY_DELAY_MS = 2000;
/** React shows a fallback for at least 300 ms, so code that loads within this time does not suspend. */
const SUSPENSE_DELAY_MS = 100;

/** Each entry loads one module, and removes itself on success. A loaded module can add entries. */
export const pendingPreloads = new Set<() => Promise<unknown>>();

/** Adds lazily loaded code other than a component to the preload. */
export function registerPreload(loadModule: () => Promise<unknown>): void {
  const runPreload = (): Promise<unknown> => loadModule().then(() => pendingPreloads.delete(runPreload), noop);
  pendingPreloads.add(runPreload);
}

/** A browser can go offline before the preload ends. The component then keeps its fallback instead of crashing the app. */
async function retryUntilDownloaded<Module>(loadModule: () => Promise<Module>): Promise<Module> {
  try {
    return await loadModule();
  } catch (error) {
    if (!(error instanceof Error) || error.name !== 'AsyncRequireError') throw error;
    await delay(DOWNLOAD_RETRY_DELAY_MS);
    return retryUntilDownloaded(loadModule);
  }
}

export function createLazyComponent<Props extends object>(
  loadComponent: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  let loadedComponent: ComponentType<Props> | undefined;
  const loadModule = async (): Promise<{ default: ComponentType<Props> }> => {
    loadedComponent = await loadComponent();
    return { default: loadedComponent };
  };
  registerPreload(loadModule);
  const suspendingComponent = lazy(() => retryUntilDownloaded(loadModule));

  return function LazyComponent(props: Props): ReactNode {
    const [component, setComponent] = useState(() => loadedComponent);
    useLayoutEffect(() => {
      if (component) return;
      // `suspendingComponent` repeats a failed load and throws its error.
      const selectComponent = (): void => setComponent(() => loadedComponent ?? suspendingComponent);
      Promise.race([loadModule(), delay(SUSPENSE_DELAY_MS)]).then(selectComponent, selectComponent);
    }, [component]);
    return component && createElement(component, props);
  };
}
