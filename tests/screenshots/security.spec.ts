import { TEST_PASSWORD } from '@dev/testLogins';
import { seedDevices } from '@dev/seed/seedDevices';
import { getButton, getTextbox } from '../support/browser';
import { defineScreenshotTest } from '../support/screenshots';
import { submitSignIn } from '../support/signIn';
import { generateTotpCode } from '../support/twoStep';

defineScreenshotTest('account security', async ({ backend, team, openDevice, captureScreen }) => {
  await seedDevices(backend, team);
  const page = await openDevice(team.ana, '/settings/security');
  await getButton(page, 'Sign out iPad Air').waitFor();
  await captureScreen(page, 'security');
  const [response] = await Promise.all([
    page.waitForResponse(/createLoginCode/),
    getButton(page, /^Show sign-in code/).click(),
  ]);
  await captureScreen(page, 'security-login-code');
  const { code } = (await response.json()).result;
  await backend.callFunction(null, 'exchangeLoginCode', { code, device: { name: 'iPhone 17', platform: 'ios' } });
  await getButton(page, 'Done').waitFor();
  await captureScreen(page, 'security-login-code-used');
  await getButton(page, 'Done').click();
  await getButton(page, /^Two-step verification/).click();
  await getTextbox(page, 'Current password').fill(TEST_PASSWORD);
  await captureScreen(page, 'security-setup-password');
  await getButton(page, 'Continue').click();
  const secret = await page.getByTestId('totp-secret').innerText();
  await captureScreen(page, 'security-setup');
  await getTextbox(page, '6-digit code').fill(generateTotpCode(secret));
  await getButton(page, 'Copy').waitFor();
  await captureScreen(page, 'security-recovery-codes');
  await getButton(page, 'I’ve saved my codes').click();
  await getButton(page, 'Change password').click();
  await captureScreen(page, 'security-password');

  const signedOutPage = await openDevice(null, '/scan');
  await signedOutPage.getByText('Camera access is needed').waitFor();
  await captureScreen(signedOutPage, 'security-scanner-denied');
  await signedOutPage.context().grantPermissions(['camera']);
  await getButton(signedOutPage, 'Try again').click();
  await signedOutPage.getByRole('img', { name: 'Camera view' }).waitFor();
  await captureScreen(signedOutPage, 'security-scanner');
  await getButton(signedOutPage, 'Back').click();
  await submitSignIn(signedOutPage, team.ana.email);
  await getTextbox(signedOutPage, '6-digit code').fill('287');
  await captureScreen(signedOutPage, 'security-prompt');
});
