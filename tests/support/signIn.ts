// ─── signIn ──────────────────────────────────────────────────────────────────
// Signs in and out through the screens.

import type { Page } from '@playwright/test';
import { TEST_PASSWORD } from '@dev/testLogins';
import { confirmDialog, getButton, getTextbox } from './browser';

export async function submitSignIn(page: Page, email: string, password = TEST_PASSWORD): Promise<void> {
  await getButton(page, 'Email sign-in').click();
  await getTextbox(page, 'Email').fill(email);
  await getTextbox(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

export async function submitSignUp(page: Page, displayName: string, email: string): Promise<void> {
  await getButton(page, 'Create account').click();
  await getTextbox(page, 'Your name').fill(displayName);
  await getTextbox(page, 'Email').fill(email);
  await getTextbox(page, 'Password').fill(TEST_PASSWORD);
  await getButton(page, 'Create account').click();
}

/** Starts on Home. */
export async function submitSignOut(page: Page): Promise<void> {
  await getButton(page, 'Settings').click();
  await getButton(page, 'Sign out').click();
  await confirmDialog(page, 'Sign out');
  await getButton(page, 'Email sign-in').waitFor();
}
