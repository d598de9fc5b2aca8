import { getButton, getContextOptions } from '../support/browser';
import { measureStartScriptKb } from '../support/startScript';
import { expect, test } from '../support/fixtures';

test('the start script includes no library that the first screen does not need', async () => {
  // A little above the benchmark's target, so that a misplaced library fails this and a new feature does not.
  expect(await measureStartScriptKb()).toBeLessThan(515);
});

test('the text parser loads without a text that needs it, so that offline search has it', async ({ browser }) => {
  // `openDevice` preloads every script.
  const page = await browser.newPage(getContextOptions());
  await page.goto('/');
  const listScripts = () => page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name));
  await expect.poll(listScripts).toContainEqual(expect.stringContaining('/textParser-'));
  await page.close();
});

test('only a returning visitor downloads the Firebase SDK together with the start script', async ({ browser }) => {
  const page = await browser.newPage(getContextOptions());
  const preloadLink = page.locator('link[rel=preload][href*="/firebaseExports-"]');
  await page.goto('/');
  await expect(getButton(page, 'Email sign-in')).toBeVisible();
  await expect(preloadLink).toHaveCount(0);
  await page.evaluate(() => localStorage.setItem('visit', 'earlier'));
  await page.reload();
  await expect(preloadLink).toHaveCount(1);
  await page.close();
});
