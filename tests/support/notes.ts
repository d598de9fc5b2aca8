// ─── notes ───────────────────────────────────────────────────────────────────
// Page operations for Meeting Notes.

import type { Locator, Page } from '@playwright/test';
import { getButton, getTextbox } from './browser';
import { joinOngoingCall } from './calls';

export function getNoteEditor(page: Page): Locator {
  return getTextbox(page, 'Your notes');
}

export function getNotesPanel(page: Page, name: string): Locator {
  return page.getByRole('group', { name, exact: true });
}

/** Enters a call from its conversation, and opens the notes. */
export async function openCallNotes(page: Page, buttonName: string): Promise<void> {
  await (buttonName === 'Join call' ? joinOngoingCall(page) : getButton(page, buttonName).first().click());
  await getButton(page, 'Hang up').waitFor();
  await getButton(page, 'Notes').last().click();
  await getNoteEditor(page).waitFor();
}
