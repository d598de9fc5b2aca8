// ─── useSecondTapGuard.web ───────────────────────────────────────────────────
// After a click on any control, a transparent disc briefly covers that spot and absorbs the second half of a
// double click. So it also protects links, backdrops and the controls of libraries.

import { SECOND_TAP_INTERVAL_MS, SECOND_TAP_RADIUS } from '@/theme/tokens';
import type { PressHandler } from './useSecondTapGuard';

const CONTROL_SELECTOR = '[data-tap], button';
const REPEATABLE_CONTROL_SELECTOR = '[data-tap="repeatable"]';

function coverClickPosition({ target, detail: clickCount, clientX, clientY }: MouseEvent): void {
  const control = target instanceof Element ? target.closest<HTMLElement>(CONTROL_SELECTOR) : null;
  // A click by a keyboard or a script has no count.
  if (!control || clickCount === 0) return;
  const cover = document.body.appendChild(document.createElement('div'));
  Object.assign(cover.style, {
    position: 'fixed',
    zIndex: 2 ** 31 - 1,
    left: `${clientX - SECOND_TAP_RADIUS}px`,
    top: `${clientY - SECOND_TAP_RADIUS}px`,
    padding: `${SECOND_TAP_RADIUS}px`,
    borderRadius: '50%',
    cursor: 'pointer',
    touchAction: 'manipulation',
    webkitTapHighlightColor: 'transparent',
  });
  const removeCover = (): void => cover.remove();
  // An animation starts with the next frame, so a slow render does not use up the interval.
  cover.animate([], SECOND_TAP_INTERVAL_MS).onfinish = removeCover;
  cover.onwheel = removeCover;
  // Keeps the focus where it is.
  cover.onmousedown = (event) => event.preventDefault();
  cover.onclick = (event) => {
    const coveredElement = document.elementsFromPoint(event.clientX, event.clientY).find((next) => next !== cover);
    if (coveredElement?.closest(REPEATABLE_CONTROL_SELECTOR) === control) control.click();
  };
}

document.addEventListener('click', coverClickPosition, { capture: true });

export function useSecondTapGuard(onPress: PressHandler | null | undefined, isRepeatable: boolean): object {
  return { onPress, dataSet: { tap: isRepeatable ? 'repeatable' : 'single' } };
}
