import { randomUUID } from 'node:crypto';
import { TEST_PASSWORD } from '@dev/testLogins';
import { getButton, getConversationRow, getTextbox } from '../support/browser';
import { expect, test } from '../support/fixtures';
import { pressControl, tabToControl } from '../support/keyboardNavigation';

async function submitFocusedField(page, label, text) {
  await expect(getTextbox(page, label)).toBeFocused();
  await page.keyboard.insertText(text);
  await page.keyboard.press('Enter');
}

test('a new account goes from Welcome to Home, signs out and signs in again without a pointer', async ({
  openDevice,
}) => {
  const email = `${randomUUID()}@example.test`;
  const page = await openDevice(null);
  await pressControl(getButton(page, 'Create account'));
  await submitFocusedField(page, 'Your name', 'Eli Novak');
  await submitFocusedField(page, 'Email', email);
  await submitFocusedField(page, 'Password', TEST_PASSWORD);
  await tabToControl(getTextbox(page, 'Workspace name'));
  await submitFocusedField(page, 'Workspace name', 'Harbour Lights');
  await expect(getConversationRow(page, 'general')).toBeVisible();

  await pressControl(getButton(page, 'Settings'));
  await pressControl(getButton(page, 'Sign out'));
  await pressControl(getButton(page.getByRole('dialog'), 'Sign out'));
  await pressControl(getButton(page, 'Email sign-in'));
  await submitFocusedField(page, 'Email', email);
  await submitFocusedField(page, 'Password', TEST_PASSWORD);
  await expect(getConversationRow(page, 'general')).toBeVisible();
});
