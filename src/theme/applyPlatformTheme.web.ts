// ─── applyPlatformTheme.web ──────────────────────────────────────────────────
// Colours the browser's toolbar, scrollbars and controls, and draws the keyboard focus ring.

import type { Palette } from './palettes';
import { MIN_TOUCH_SIZE, radii } from './tokens';

const PRESSABLE_SELECTOR =
  ':is(button, div:is([role=tab], [role=radio], [role=checkbox], [role=switch], [role=menuitem], [role=option]))';

const styleElement = document.head.appendChild(document.createElement('style'));

export function applyPlatformTheme({ isDark, background, link, surface, hover }: Palette): void {
  document.querySelector('meta[name=theme-color]')?.setAttribute('content', background[0]);
  // A pressable's ring is inset, because a scroll view clips an outline, and has two colours, so that it shows on any
  // fill. Its transparent outline becomes visible in forced-colours mode.
  // A message's toolbar overlaps the previous row, which can be later in the DOM.
  // A switch's invisible input is its touch target, and is otherwise only 20 px high.
  styleElement.textContent = `
    :root { color-scheme: ${isDark ? 'dark' : 'light'}; background: ${background[0]}; }
    :where(:focus-visible) { outline: 2px solid ${link}; }
    @media (hover: hover) { :is([role=menuitem], [role=toolbar] button):hover { background-color: ${hover}; } }
    [data-list-cell]:has([role=toolbar]) { z-index: 1; }
    textarea::placeholder { overflow: hidden; text-overflow: ellipsis; white-space: inherit; }
    input[role=switch] { inset: -12px -8px; width: 56px; height: ${MIN_TOUCH_SIZE}px; border-radius: ${radii.medium}px; }
    ${PRESSABLE_SELECTOR}:focus-visible { outline-color: transparent; }
    ${PRESSABLE_SELECTOR}:focus-visible::after {
      content: ''; position: absolute; inset: 0; z-index: 1; border-radius: inherit; pointer-events: none;
      box-shadow: inset 0 0 0 2px ${link}, inset 0 0 0 3.5px ${surface};
    }`;
}
