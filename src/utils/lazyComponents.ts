// ─── lazyComponents ──────────────────────────────────────────────────────────
// Components whose code loads on first use.

import { delay } from 'es-toolkit';
import { createElement, lazy, useLayoutEffect, useState, type ComponentType, type ReactNode } from 'react';

const DOWNLOAD_RETRY_DELAY_MS = 2000;
/** React shows a fallback for at least 300 ms, so code that loads within this time does not suspend. */
const SUSPENSE_DELAY_MS = 100;

/** A browser can go offline before its service worker has cached the code. The component then keeps its fallback instead of crashing the app. */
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
