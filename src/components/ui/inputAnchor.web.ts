// ─── inputAnchor.web ─────────────────────────────────────────────────────────
// The anchor of a popover: the button that was clicked or focused, otherwise the pointer position.

import type { InputAnchor } from './inputAnchor';

let latestAnchor: InputAnchor | null = null;

export function isInPopover(target: EventTarget | null): boolean {
  return target instanceof Element && target.closest('[data-popover]') !== null;
}

// Input inside a popover keeps the anchor, so a picker that a menu opens takes the menu's position.
function handlePointerDown({ target, pointerType, button, clientX, clientY }: PointerEvent): void {
  if (isInPopover(target)) return;
  const control = button === 0 && target instanceof Element ? target.closest('button') : null;
  if (pointerType !== 'mouse') latestAnchor = null;
  else latestAnchor = control?.getBoundingClientRect() ?? { x: clientX, y: clientY, width: 0, height: 0 };
}

function handleKeyDown({ target, key }: KeyboardEvent): void {
  // Only these keys open a panel. Measuring on every key would force a layout while the user types.
  if (['Enter', ' ', 'ContextMenu', 'F10'].includes(key) && target instanceof Element && !isInPopover(target))
    latestAnchor = target.getBoundingClientRect();
}

export function trackInputAnchor(): () => void {
  const abortController = new AbortController();
  const options = { capture: true, passive: true, signal: abortController.signal };
  document.addEventListener('pointerdown', handlePointerDown, options);
  document.addEventListener('keydown', handleKeyDown, options);
  return () => abortController.abort();
}

export function getInputAnchor(): InputAnchor | null {
  return latestAnchor;
}
