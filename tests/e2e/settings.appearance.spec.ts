import { getButton, restartApp } from '../support/browser';
import { expect, test } from '../support/fixtures';

const LIGHT_MODE_TEXT = 'rgb(26, 40, 64)';
const DARK_MODE_TEXT = 'rgb(255, 255, 255)';

test('the colour mode and background apply at once and survive a restart', async ({ team, openDevice }) => {
  const page = await openDevice(team.ana, '/settings', { colorScheme: 'light' });
  const heading = page.getByRole('heading', { name: 'Appearance' });
  const getRadio = (name) => page.getByRole('radio', { name });
  await getButton(page, 'Appearance').click();
  await expect(getRadio('System')).toBeChecked();
  await getRadio('Dark').click();
  await getRadio('Mint').click();
  await expect(heading).toHaveCSS('color', DARK_MODE_TEXT);

  await restartApp(page);
  await expect(getRadio('Mint')).toBeChecked();
  await expect(heading).toHaveCSS('color', DARK_MODE_TEXT);
  const backgroundImages = await page
    .locator('div', { has: heading })
    .evaluateAll((ancestors) => ancestors.map((ancestor) => getComputedStyle(ancestor).backgroundImage));
  expect(backgroundImages.findLast((image) => image !== 'none')).toContain('rgb(11, 33, 28)');

  await getRadio('System').click();
  await expect(heading).toHaveCSS('color', LIGHT_MODE_TEXT);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(heading).toHaveCSS('color', DARK_MODE_TEXT);
  await getRadio('Light').click();
  await expect(heading).toHaveCSS('color', LIGHT_MODE_TEXT);
});
