import { seedCompany } from '@dev/seed/company/seedCompany';
import { getButton, getConversationRow, openHomeView } from '../support/browser';
import { defineScreenshotTest } from '../support/screenshots';

defineScreenshotTest('Home in a company', async ({ backend, openDevice, captureScreen }) => {
  const page = await openDevice((await seedCompany(backend)).maya);
  await getConversationRow(page, 'launch').waitFor({ timeout: 60_000 });
  await captureScreen(page, 'company-home');
  await page.getByRole('combobox').fill('de');
  await captureScreen(page, 'company-jump');
  await page.getByRole('combobox').clear();
  await openHomeView(page, 'Threads');
  await captureScreen(page, 'company-threads');
  await getButton(page, 'Home options').click();
  await captureScreen(page, 'company-home-options');
});
