// ─── spaceKeyProps.web ───────────────────────────────────────────────────────
// Makes Space press a checkbox, radio, switch, tab or menu item. react-native-web does so only for a button.

import type { KeyboardEvent } from 'react';

function handleKeyDown(event: KeyboardEvent<HTMLElement>): void {
  const { key, repeat, target, currentTarget } = event;
  if (key !== ' ' || target !== currentTarget || currentTarget instanceof HTMLButtonElement) return;
  event.preventDefault();
  if (!repeat) currentTarget.click();
}

export const spaceKeyProps: object = { onKeyDown: handleKeyDown };
