// ─── keyboardNavigation ──────────────────────────────────────────────────────
// Reaches and presses a control without a pointer.

import type { Locator } from '@playwright/test';

const MAX_TAB_COUNT = 40;

export async function tabToControl(control: Locator): Promise<void> {
  for (let tabCount = 0; tabCount <= MAX_TAB_COUNT; tabCount += 1) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await control.page().keyboard.press('Tab');
  }
  throw new Error(`${control.toString()} has no focus after ${MAX_TAB_COUNT} presses of Tab`);
}

export async function pressControl(control: Locator): Promise<void> {
  await tabToControl(control);
  await control.page().keyboard.press('Enter');
}
