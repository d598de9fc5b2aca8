import { seedDemoWorkspace } from '@dev/seed/seedDemoWorkspace';
import { getButton, getConversationRow, restartApp } from '../support/browser';
import { defineScreenshotTest } from '../support/screenshots';

defineScreenshotTest('people, keyboard and appearance', async ({ backend, team, openDevice, captureScreen }) => {
  await seedDemoWorkspace(backend, team);
  await openDevice(team.bo);
  const page = await openDevice(team.ana);
  await getConversationRow(page, 'launch').waitFor();
  await page.keyboard.press('ControlOrMeta+k');
  await captureScreen(page, 'quick-switcher');
  await page.getByRole('option', { name: /Bo Kim/ }).click();
  await page.getByTestId('message-row').first().waitFor();
  await captureScreen(page, 'direct-conversation');
  await getButton(page, 'View profile of Bo Kim').first().click();
  await captureScreen(page, 'member-profile');
  await page.keyboard.press('ControlOrMeta+/');
  await captureScreen(page, 'keyboard-shortcuts');

  await restartApp(page, '/settings');
  await getButton(page, 'Set a status').click();
  await getButton(page, /On holiday/).click();
  await page.getByRole('radio', { name: 'Choose a time' }).click();
  await page.getByLabel('Clear at').fill('2035-08-20T09:00');
  await captureScreen(page, 'status');
  await getButton(page, 'Back').click();
  await getButton(page, 'Appearance').click();
  await page.getByRole('radio', { name: 'Lavender' }).click();
  await page.keyboard.press('Tab');
  await captureScreen(page, 'appearance');
});
