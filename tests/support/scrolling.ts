// ─── scrolling ───────────────────────────────────────────────────────────────
// Scrolls a virtualized list, whose rows exist only near the viewport.

import { expect, type Locator } from '@playwright/test';

const WHEEL_DELTAS = { up: -5000, down: 5000 };

/** Scrolls the list under the pointer until `row` is in the viewport. */
export async function scrollToRow(row: Locator, direction: keyof typeof WHEEL_DELTAS = 'down'): Promise<void> {
  await expect(async () => {
    await row.page().mouse.wheel(0, WHEEL_DELTAS[direction]);
    await expect(row).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 30_000 });
}
