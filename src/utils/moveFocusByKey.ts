// ─── moveFocusByKey ──────────────────────────────────────────────────────────
// Arrow, Home and End keys within a browser's menu or toolbar.

import type { KeyboardEvent } from 'react';

const ARROW_KEYS = { horizontal: ['ArrowLeft', 'ArrowRight'], vertical: ['ArrowUp', 'ArrowDown'] } as const;

/** Returns whether the key of `event` moved the focus to one of `items`. The arrows wrap around. */
export function moveFocusByKey(
  event: KeyboardEvent,
  items: HTMLElement[],
  orientation: keyof typeof ARROW_KEYS,
): boolean {
  const [previousKey, nextKey] = ARROW_KEYS[orientation];
  const index = items.findIndex((item) => item === event.target);
  const indexesByKey: Record<string, number> = {
    [previousKey]: Math.max(index, 0) - 1,
    [nextKey]: (index + 1) % items.length,
    Home: 0,
    End: -1,
  };
  const targetIndex = indexesByKey[event.key];
  if (targetIndex === undefined) return false;
  event.preventDefault();
  items.at(targetIndex)?.focus();
  return true;
}
