// ─── lazyComponents ──────────────────────────────────────────────────────────
// Components whose code loads after the first screen. All are preloaded, so that they also open offline.

import { createElement, lazy, useState, type ComponentType, type ReactElement } from 'react';

const loaders: (() => Promise<unknown>)[] = [];

/** Adds lazily loaded code other than a component to the preload. */
export function registerPreload(loadModule: () => Promise<unknown>): void {
  loaders.push(loadModule);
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
  const suspendingComponent = lazy(loadModule);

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
