// ─── useViewerControls.web ───────────────────────────────────────────────────
// Closes the viewer on the browser's Back, and steps through its files with the arrow keys.

import { useEffect, useEffectEvent } from 'react';

const OFFSETS_BY_KEY: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

function isViewerEntry(): boolean {
  return (window.history.state as { isViewer?: boolean } | null)?.isViewer === true;
}

export function useViewerControls(onClose: () => void, onStep: (offset: number) => void): void {
  const handlePopState = useEffectEvent(() => isViewerEntry() || onClose());
  const handleKeyDown = useEffectEvent(({ key, target, altKey, metaKey }: KeyboardEvent) => {
    const offset = OFFSETS_BY_KEY[key];
    // A focused video seeks with these keys, and a modifier makes them the browser's Back and Forward.
    if (offset && !altKey && !metaKey && !(target instanceof HTMLVideoElement)) onStep(offset);
  });
  useEffect(() => {
    const abortController = new AbortController();
    const { signal } = abortController;
    // The entry keeps React Navigation's id and the URL, so leaving it changes no screen.
    if (!isViewerEntry()) window.history.pushState({ ...window.history.state, isViewer: true }, '');
    window.addEventListener('popstate', () => handlePopState(), { signal });
    window.addEventListener('keydown', (event) => handleKeyDown(event), { signal, capture: true });
    return () => {
      abortController.abort();
      if (isViewerEntry()) window.history.back();
    };
  }, []);
}
