// ─── rowNavigationProps.web ──────────────────────────────────────────────────
// Moves the focus between Home's rows with the Up and Down keys.

import { sortBy } from 'es-toolkit';
import type { KeyboardEvent } from 'react';

const INDEX_OFFSETS_BY_KEY: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

function moveRowFocus(event: KeyboardEvent<HTMLElement>): void {
  const offset = INDEX_OFFSETS_BY_KEY[event.key];
  if (offset === undefined || event.altKey) return;
  // The list recycles its rows, so their order in the document is arbitrary.
  const rows = sortBy(
    [...event.currentTarget.querySelectorAll<HTMLElement>('[data-home-row]')],
    [(row) => row.getBoundingClientRect().top],
  );
  const index = rows.findIndex((row) => row === event.target);
  if (index === -1) return;
  event.preventDefault();
  rows[index + offset]?.focus();
}

export const rowNavigationProps: object = { onKeyDown: moveRowFocus };
export const navigableRowProps: object = { dataSet: { homeRow: true } };
