// ─── lazyComponents ──────────────────────────────────────────────────────────
// Components whose code loads after the first screen. All are preloaded, so that they also open offline.

import { delay } from 'es-toolkit';
import { createElement, lazy, useState, type ComponentType, type ReactElement } from 'react';

const DOWNLOAD_RETRY_DELAY_MS = 2000;

const loaders: (() => Promise<unknown>)[] = [];

/** Adds lazily loaded code other than a component to the preload. */
export function registerPreload(loadModule: () => Promise<unknown>): void {
  loaders.push(loadModule);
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
  loaders.push(loadModule);
  const suspendingComponent = lazy(() => retryUntilDownloaded(loadModule));

  return function LazyComponent(props: Props): ReactElement {
    // Suspending delays a screen by React's 300 ms fallback throttle, so a preloaded component bypasses it.
    const [component] = useState<ComponentType<Props>>(() => loadedComponent ?? suspendingComponent);
    return createElement(component, props);
  };
}

export async function preloadLazyComponents(): Promise<void> {
  // A failed preload is repeated when the component first renders.
  const { length } = await Promise.allSettled(loaders.map((loadModule) => loadModule()));
  // A loaded module can declare lazy components of its own.
  if (loaders.length > length) await preloadLazyComponents();
}
