// ─── lazyComponents ──────────────────────────────────────────────────────────
// Components whose code is not in the start script.

import { delay, noop, once } from 'es-toolkit';
import { createElement, lazy, memo, useLayoutEffect, useState, type ComponentType, type ReactNode } from 'react';
import { withFirebaseSdk } from '@/config/firebaseSdk';
import type * as lazyViews from '@/lazyViews';
import { loadDeferredScript } from './deferredScripts';

/** React shows a fallback for at least 300 ms, so code that loads within this time does not suspend. */
const SUSPENSE_DELAY_MS = 100;

export type LazyViews = typeof lazyViews;

let loadedViews: LazyViews | undefined;

/** Also waits for the Firebase SDK, which the views can therefore call at any time. */
export const loadLazyViews = once(async (): Promise<LazyViews> => {
  [loadedViews] = await Promise.all([loadDeferredScript(() => import('@/lazyViews')), withFirebaseSdk(noop)]);
  return loadedViews;
});

/** For a component with a script of its own. `findComponent` returns it if another component has loaded its script. */
export function createLazyComponent<Props extends object>(
  loadComponent: () => Promise<ComponentType<Props>>,
  findComponent?: () => ComponentType<Props> | undefined,
): ComponentType<Props> {
  let loadedComponent: ComponentType<Props> | undefined;
  const loadModule = once(async (): Promise<{ default: ComponentType<Props> }> => {
    loadedComponent = await loadDeferredScript(loadComponent);
    return { default: loadedComponent };
  });
  const suspendingComponent = lazy(loadModule);

  // The root layout renders twice at each navigation, and its lazy hosts have few props or none.
  return memo(function LazyComponent(props: Props): ReactNode {
    const [component, setComponent] = useState(() => loadedComponent ?? findComponent?.());
    useLayoutEffect(() => {
      if (component) return;
      // `suspendingComponent` throws the error of a failed load.
      const selectComponent = (): void => setComponent(() => loadedComponent ?? suspendingComponent);
      Promise.race([loadModule(), delay(SUSPENSE_DELAY_MS)]).then(selectComponent, selectComponent);
    }, [component]);
    return component && createElement(component, props);
  });
}

/** For a component in src/lazyViews.ts. */
export function createLazyView<Props extends object>(
  selectView: (views: LazyViews) => ComponentType<Props>,
): ComponentType<Props> {
  return createLazyComponent(
    async () => selectView(await loadLazyViews()),
    () => loadedViews && selectView(loadedViews),
  );
}
