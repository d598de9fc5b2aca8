// ─── gestures ────────────────────────────────────────────────────────────────
// Touch and scroll input that Playwright has no single call for.

import type { Locator, Page } from '@playwright/test';

const LONG_PRESS_DURATION_MS = 900;

/** Needs a context with `hasTouch`. */
export async function performLongPress(locator: Locator): Promise<void> {
  await locator.tap({ trial: true });
  const box = await locator.boundingBox();
  if (!box) throw new Error('The long-press target is not visible');
  const session = await locator.page().context().newCDPSession(locator.page());
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: box.x + box.width / 2, y: box.y + box.height / 2 }],
  });
  await locator.page().waitForTimeout(LONG_PRESS_DURATION_MS);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export async function scrollMessageList(page: Page, distance: number): Promise<void> {
  await page.getByTestId('message-list').filter({ visible: true }).last().hover();
  await page.mouse.wheel(0, distance);
}
