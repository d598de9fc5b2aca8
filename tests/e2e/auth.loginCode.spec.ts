import { TEST_PASSWORD } from '@dev/testLogins';
import { getButton, getConversationRow, getTextbox, getVisibleText } from '../support/browser';
import { getCameraLaunchOptions, setCameraImage } from '../support/fakeCamera';
import { expect, REFUSAL_PATTERN, test } from '../support/fixtures';

test.use({ launchOptions: getCameraLaunchOptions() });

test('a scanned code signs in once, and its issuer revokes the device @acceptance-01', async ({
  openDevice,
  team,
  expectedErrors,
}) => {
  expectedErrors.push(REFUSAL_PATTERN);
  const issuer = await openDevice(team.ana, '/settings/security');
  const scanner = await openDevice(null, '/', { permissions: ['camera'] });

  await getButton(issuer, /^Two-step verification/).click();
  await getTextbox(issuer, 'Current password').fill(TEST_PASSWORD);
  await getButton(issuer, 'Continue').click();
  await setCameraImage(await issuer.getByRole('img', { name: 'QR code for your authenticator app' }).screenshot());
  await getButton(scanner, 'Scan code').click();
  await expect(scanner.getByText('That isn’t a Halyard sign-in code.')).toBeVisible();
  await getButton(scanner, 'Back').click();
  await getButton(issuer, 'Back').click();

  await getButton(issuer, /^Show sign-in code/).click();
  await expect(issuer.getByRole('timer')).toHaveText(/New code in 5\d seconds/);
  await setCameraImage(await issuer.getByRole('img', { name: 'Sign-in code' }).screenshot());
  await getButton(scanner, 'Scan code').click();
  await expect(getConversationRow(scanner, 'general')).toBeVisible();
  await getButton(scanner, 'Settings').click();
  await expect(scanner.getByText(team.ana.email)).toBeVisible();

  await expect(getVisibleText(issuer, 'A device signed in')).toBeVisible();
  await getButton(issuer, /^Sign out Browser on/).click();
  await getButton(scanner, 'Scan code').click();
  await expect(scanner.getByText('Code expired, show a new one on your other device')).toBeVisible();
});

test('the code is replaced before it expires', async ({ openDevice, team }) => {
  const page = await openDevice(team.ana, '/settings/security');
  await getButton(page, /^Show sign-in code/).waitFor();
  await page.clock.install();
  await getButton(page, /^Show sign-in code/).click();
  const readImage = () => page.getByRole('img', { name: 'Sign-in code' }).innerHTML();
  const firstImage = await readImage();
  await page.clock.fastForward(59_000);
  await expect.poll(readImage).not.toBe(firstImage);
});
