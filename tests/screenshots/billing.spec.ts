import { seedBilling, seedPurchase } from '@dev/seed/seedBilling';
import { getButton, getVisibleText } from '../support/browser';
import { defineScreenshotTest } from '../support/screenshots';

defineScreenshotTest('plans and purchases', async ({ backend, team, openDevice, captureScreen }) => {
  await seedBilling(backend, team);
  const page = await openDevice(team.ana, '/settings/plans');
  const captureSection = async (title, name) => {
    await page.getByRole('heading', { name: title, exact: true }).evaluate((element) => element.scrollIntoView());
    await captureScreen(page, name);
  };
  await getButton(page, 'Restore purchases').waitFor();
  await captureScreen(page, 'plans-free');
  await captureSection('Upgrade to Plus', 'plans-offers');
  await seedPurchase(backend, team.bo, team.workspaceId, 'plus_yearly');
  await seedPurchase(backend, team.cy, team.workspaceId, 'storage_100gb_monthly', { willRenew: false });
  await getVisibleText(page, 'of 200 GB used').waitFor();
  await captureSection('Current plan', 'plans-plus');
  await captureSection('Purchase history', 'plans-history');
});
