// ─── searchScreen ────────────────────────────────────────────────────────────
// Operates the search screens in a browser.

import type { Locator, Page } from '@playwright/test';
import { getButton, getTextbox } from './browser';

export async function openSearchTab(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Search' }).click();
}

export function getSearchInput(page: Page): Locator {
  return getTextbox(page, 'Search messages and files').last();
}

export function getSearchResults(page: Page): Locator {
  return page.getByTestId('search-result').filter({ visible: true });
}

/** Opens the sheet of a filter, fills its `fields` by label, and presses `buttonName`. */
export async function chooseSearchFilter(
  page: Page,
  filterName: string,
  buttonName: string | RegExp,
  fields: Record<string, string> = {},
): Promise<void> {
  await getButton(page, new RegExp(`^${filterName}(:|$)`)).click();
  const sheet = page.getByRole('dialog');
  for (const [label, value] of Object.entries(fields)) await sheet.getByLabel(label, { exact: true }).fill(value);
  await getButton(sheet, buttonName).click();
  await sheet.waitFor({ state: 'detached' });
}
