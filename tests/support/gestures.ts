// ─── gestures ────────────────────────────────────────────────────────────────
// Touch and scroll input that Playwright has no single call for.

import type { BrowserContext, Locator, Page } from '@playwright/test';

const LONG_PRESS_DURATION_MS = 900;

/** Starts a touch at the centre of `locator`. Needs a context with `hasTouch`. */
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

/**
 * Playwright clicks faster than a person, and scrolls a covered element while it retries. So the overlay that absorbs
 * a second tap would make results depend on the machine's speed. Only `performDoubleTap` displays it.
 */
export async function hideSecondTapOverlay(context: BrowserContext): Promise<void> {
  await context.addInitScript(() => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync('html:not([data-double-tap]) [data-testid="second-tap-overlay"] { display: none }');
    document.adoptedStyleSheets.push(styleSheet);
  });
}

/** Taps `control`, awaits `waitForEffect`, and taps the same position within the double-tap interval. */
export async function performDoubleTap(control: Locator, waitForEffect?: () => Promise<unknown>): Promise<void> {
  const page = control.page();
  const session = await page.context().newCDPSession(page);
  const hasTouch = await page.evaluate(() => navigator.maxTouchPoints > 0);
  await control.click({ trial: true });
  const box = await control.boundingBox();
  if (!box) throw new Error('The tap target is not visible');
  const tapCenter = (offset: number) => {
    const [x, y] = [box.x + box.width / 2 + offset, box.y + box.height / 2 + offset];
    return hasTouch ? page.touchscreen.tap(x, y) : page.mouse.click(x, y);
  };
  // The interval is an animation, so it does not elapse while animations are paused.
  const setIntervalPaused = async (isPaused: boolean) => {
    await session.send('Animation.setPlaybackRate', { playbackRate: isPaused ? 0 : 1 });
    await page.evaluate((isDisplayed) => {
      document.querySelector('[data-testid="second-tap-overlay"]')?.remove();
      document.documentElement.toggleAttribute('data-double-tap', isDisplayed);
    }, isPaused);
  };
  await setIntervalPaused(true);
  await tapCenter(0);
  await waitForEffect?.();
  await tapCenter(2);
  await setIntervalPaused(false);
}
