// ─── gestures ────────────────────────────────────────────────────────────────
// Touch and scroll input that Playwright has no single call for.

import type { Locator, Page } from '@playwright/test';

const LONG_PRESS_DURATION_MS = 900;

/** Puts a finger on the centre of `locator`. Needs a context with `hasTouch`. */
export async function startTouch(locator: Locator) {
  await locator.tap({ trial: true });
  const box = await locator.boundingBox();
  if (!box) throw new Error('The touch target is not visible');
  const session = await locator.page().context().newCDPSession(locator.page());
  const getTouchPoints = (deltaX: number, deltaY: number) => [
    { x: box.x + box.width / 2 + deltaX, y: box.y + box.height / 2 + deltaY },
  ];
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(0, 0) });
  return {
    moveBy: (deltaX: number, deltaY: number) =>
      session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: getTouchPoints(deltaX, deltaY) }),
    release: () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
  };
}

export async function performLongPress(locator: Locator): Promise<void> {
  const touch = await startTouch(locator);
  await locator.page().waitForTimeout(LONG_PRESS_DURATION_MS);
  await touch.release();
}

export async function scrollMessageList(page: Page, distance: number): Promise<void> {
  await page.getByTestId('message-list').filter({ visible: true }).last().hover();
  await page.mouse.wheel(0, distance);
}
