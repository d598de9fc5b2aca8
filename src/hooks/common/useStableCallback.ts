// ─── useStableCallback ───────────────────────────────────────────────────────
// A function of constant identity that calls the latest `callback`, so that memoized rows do not re-render.

import { useCallback, useLayoutEffect, useRef } from 'react';

export function useStableCallback<Arguments extends unknown[], Result>(
  callback: (...args: Arguments) => Result,
): (...args: Arguments) => Result {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args: Arguments) => callbackRef.current(...args), []);
}
