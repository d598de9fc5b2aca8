// ─── secondTapGuard.web ──────────────────────────────────────────────────────
// After a click on any control, a transparent overlay briefly covers that position and absorbs the second half of a
// double click. So it also protects links, backdrops and the controls of libraries.

import { SECOND_CLICK_RADIUS, SECOND_TAP_INTERVAL_MS, SECOND_TAP_RADIUS } from '@/theme/tokens';
import type { PressHandler } from './secondTapGuard';

const CONTROL_SELECTOR = '[data-repeat-group], button';

let activeOverlay: HTMLElement | undefined;

function findControl(target: EventTarget | null | undefined): HTMLElement | null {
  return target instanceof Element ? target.closest<HTMLElement>(CONTROL_SELECTOR) : null;
}

function removeOverlay(): void {
  activeOverlay?.remove();
}

function addOverlay({ target, detail: clickCount, clientX, clientY }: MouseEvent, radius: number): void {
  const control = findControl(target);
  // A click by a keyboard or a script has no count.
  if (!control || clickCount === 0) return;
  const { repeatGroup } = control.dataset;
  const overlay = document.body.appendChild(document.createElement('div'));
  activeOverlay = overlay;
  overlay.dataset.testid = 'second-tap-overlay';
  Object.assign(overlay.style, {
    position: 'fixed',
    zIndex: 2 ** 31 - 1,
    left: `${clientX - radius}px`,
    top: `${clientY - radius}px`,
    padding: `${radius}px`,
    borderRadius: '50%',
    cursor: 'pointer',
    touchAction: 'manipulation',
    webkitTapHighlightColor: 'transparent',
  });
  // An animation starts with the next frame, so a slow render does not consume the interval.
  overlay.animate([], SECOND_TAP_INTERVAL_MS).onfinish = () => overlay.remove();
  // Keeps the focus where it is.
  overlay.onmousedown = (event) => event.preventDefault();
  overlay.onclick = (event) => {
    const elements = document.elementsFromPoint(event.clientX, event.clientY);
    const coveredControl = findControl(elements.find((element) => element !== overlay));
    if (repeatGroup && coveredControl?.dataset.repeatGroup === repeatGroup) coveredControl.click();
  };
}

// Safari reports the pointer type of every click as "mouse", so it is read from `pointerdown`.
let overlayRadius = SECOND_TAP_RADIUS;
const listenerOptions = { capture: true, passive: true };
document.addEventListener('click', (event) => addOverlay(event, overlayRadius), listenerOptions);
document.addEventListener(
  'pointerdown',
  ({ target, pointerType }) => {
    overlayRadius = pointerType === 'mouse' ? SECOND_CLICK_RADIUS : SECOND_TAP_RADIUS;
    if (target !== activeOverlay) removeOverlay();
  },
  listenerOptions,
);
// Two taps with other input between them are not a double tap.
for (const eventType of ['keydown', 'wheel']) document.addEventListener(eventType, removeOverlay, listenerOptions);

export function getGuardedPressProps(
  onPress: PressHandler | null | undefined,
  repeatGroup = '',
  dataSet?: object,
): object {
  return { onPress, dataSet: { ...dataSet, repeatGroup } };
}
