// ─── useCloseOnBrowserBack.web ───────────────────────────────────────────────
// Closes an overlay when the browser's Back or Forward replaces the screen under it.

import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';

export function useCloseOnBrowserBack(onClose: (() => void) | undefined): void {
  const container = use(NavigationContainerRefContext);
  const closeOverlay = useEffectEvent(() => onClose?.());
  useEffect(() => {
    const initialUrl = location.href;
    let routeKey = container?.getCurrentRoute()?.key;
    // The browser changes the URL before the route, and the app after it. An overlay must outlive the app's own
    // navigation, as an upgrade prompt outlives the screen of a refused call.
    return container?.addListener('state', () => {
      const previousKey = routeKey;
      routeKey = container.getCurrentRoute()?.key;
      if (routeKey !== previousKey && location.href !== initialUrl) closeOverlay();
    });
  }, [container]);
}
