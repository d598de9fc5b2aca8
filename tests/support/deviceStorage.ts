// ─── deviceStorage ───────────────────────────────────────────────────────────
// Writes to and inspects a browser device's storage.

import { expect, type Page } from '@playwright/test';
import { getComposer } from './browser';

export function readLocalStorage(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify(localStorage));
}

/** Starts in a conversation. Resolves once the draft is stored. */
export async function typeDraft(page: Page, text: string): Promise<void> {
  await getComposer(page).fill(text);
  await expect.poll(() => readLocalStorage(page)).toContain(text);
}
