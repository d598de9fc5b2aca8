// ─── tasks ───────────────────────────────────────────────────────────────────
// Page operations for the Tasks tab and Task Edit.

import type { Page } from '@playwright/test';
import { getButton } from './browser';

export function getTaskRow(page: Page, title: string) {
  return page.getByTestId('task-row').filter({ hasText: title, visible: true });
}

export async function chooseTaskOwner(page: Page, { displayName }: { displayName: string }) {
  await getButton(page, /^Owner: /).click();
  await page.getByRole('dialog').getByText(displayName).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}
