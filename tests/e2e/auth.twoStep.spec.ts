import { readFile } from 'node:fs/promises';
import { range } from 'es-toolkit';
import { formatCallablePath } from '@domain/callableRoutes';
import { callableContracts } from '@domain/callables';
import { getMessagesPath } from '@domain/messages/message';
import { getStackAddress } from '@dev/stack/stackEnvironment';
import { DEMO_PROJECT_ID, getServiceUrl } from '@dev/stackAddresses';
import { TEST_PASSWORD } from '@dev/testLogins';
import {
  confirmDialog,
  getButton,
  getConversationRow,
  getConversationUrl,
  getTextbox,
  getVisibleText,
  restartApp,
} from '../support/browser';
import { typeDraft } from '../support/deviceStorage';
import { expect, REFUSAL_PATTERN, test } from '../support/fixtures';
import { pressControl } from '../support/keyboardNavigation';
import { submitSignIn, submitSignOut } from '../support/signIn';
import { enableTwoStep, generateTotpCode, TOTP_STEP_MS } from '../support/twoStep';

const REJECTION_TEXT = 'That code is incorrect or has already been used.';

test.beforeEach(({ expectedErrors }) => void expectedErrors.push(REFUSAL_PATTERN));

async function signInWithRecoveryCode(page, email, code) {
  await submitSignIn(page, email);
  await pressControl(getButton(page, 'Use a recovery code'));
  await expect(getTextbox(page, 'Recovery code')).toBeFocused();
  await page.keyboard.insertText(code);
  await page.keyboard.press('Enter');
}

test('a recovery code from the setup signs in once @acceptance-02', async ({ openDevice, team }) => {
  const page = await openDevice(team.ana, '/settings/security');
  const otherPage = await openDevice(team.ana);
  await getButton(page, /^Two-step verification/).click();
  await getTextbox(page, 'Current password').fill(TEST_PASSWORD);
  await getButton(page, 'Continue').click();
  const secret = await page.getByTestId('totp-secret').innerText();
  await restartApp(page, '/settings/security');
  await getButton(page, /^Two-step verification/).click();
  await expect(page.getByTestId('totp-secret')).toHaveText(secret);
  await getTextbox(page, '6-digit code').pressSequentially(generateTotpCode(secret));
  await expect(page.getByTestId('recovery-code')).toHaveCount(10);
  await getButton(page, 'Back').click();
  await confirmDialog(page, 'Leave');
  await getButton(page, /^Recovery codes.*Not saved yet/).click();
  await getButton(page, 'Get new codes').click();
  await expect(page.getByTestId('recovery-code')).toHaveCount(10);
  const codes = await page.getByTestId('recovery-code').allInnerTexts();
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Save').click()]);
  expect(await readFile(await download.path(), 'utf8')).toContain(codes.join('\n'));
  await getButton(page, 'Copy').click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(codes.join('\n'));

  await signInWithRecoveryCode(otherPage, team.ana.email, codes[0].replace('-', '').toLowerCase());
  await expect(getConversationRow(otherPage, 'general')).toBeVisible();
  await submitSignOut(otherPage);
  await signInWithRecoveryCode(otherPage, team.ana.email, codes[0]);
  await expect(otherPage.getByText(REJECTION_TEXT)).toBeVisible();
  await getButton(otherPage, 'Use your authenticator app').click();
  await getTextbox(otherPage, '6-digit code').fill(
    generateTotpCode(secret, Date.now() + TOTP_STEP_MS).replace(/.../, '$& '),
  );
  await expect(getConversationRow(otherPage, 'general')).toBeVisible();

  await getButton(page, 'I’ve saved my codes').click();
  await expect(page.getByText('9 of 10 left')).toBeVisible();
  await getButton(page, /^Two-step verification/).click();
  await getTextbox(page, 'Current password').fill('incorrect password');
  await getTextbox(page, 'Authenticator or recovery code').fill(codes[1]);
  await getButton(page, 'Turn off').click();
  await expect(page.getByText('That password is incorrect.')).toBeVisible();
  await getTextbox(page, 'Current password').fill(TEST_PASSWORD);
  await getButton(page, 'Turn off').click();
  await expect(getVisibleText(page, /^Off ·/)).toBeVisible();
});

test('a password alone reads nothing and calls nothing, and five failures lock the prompt', async ({
  openDevice,
  backend,
  team,
  request,
}) => {
  const { setupCode } = await enableTwoStep(backend, team.ana);
  const page = await openDevice(null);
  const [response] = await Promise.all([
    page.waitForResponse(
      (candidate) => candidate.url().includes('signInWithPassword') && candidate.request().method() === 'POST',
    ),
    submitSignIn(page, team.ana.email),
  ]);
  const { idToken, localId } = await response.json();
  const headers = { Authorization: `Bearer ${idToken}` };
  const documentsUrl = `${getServiceUrl(getStackAddress(), 'firestore')}/v1/projects/${DEMO_PROJECT_ID}/databases/(default)/documents`;
  const accountPaths = ['users', 'sessionGrants', 'twoStepSecrets'].map((name) => `${name}/${team.ana.userId}`);
  for (const path of [...accountPaths, `workspaces/${team.general.workspaceId}`, getMessagesPath(team.general)]) {
    expect((await request.get(`${documentsUrl}/${path}`, { headers })).status(), path).toBe(403);
  }
  const callUrl = `${getServiceUrl(getStackAddress(), 'functions')}/${DEMO_PROJECT_ID}/us-central1/${formatCallablePath('createLoginCode')}`;
  expect((await request.post(callUrl, { headers, data: { data: {} } })).status()).toBe(401);
  for (const [name] of Object.entries(callableContracts).filter(([, { access }]) => access !== 'public')) {
    await expect(backend.callFunction({ userId: localId }, name, {}), name).rejects.toMatchObject({
      code: 'session-expired',
    });
  }

  for (const _attempt of range(4)) {
    await Promise.all([
      page.waitForResponse(/completeSecondStep/),
      getTextbox(page, '6-digit code').pressSequentially(setupCode),
    ]);
    await expect(page.getByText(REJECTION_TEXT)).toBeVisible();
    await expect(getButton(page, 'Verify')).toBeEnabled();
  }
  await getButton(page, 'Verify').click();
  await expect(page.getByText(/Try again in 14:\d\d/)).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Sign in').click();
  await expect(page.getByText('Sign-in is locked')).toBeVisible();
});

test('a password change and a remote sign-out each end another device’s session', async ({ openDevice, team }) => {
  const page = await openDevice(team.ana, '/settings/security');
  const otherPage = await openDevice(team.ana, getConversationUrl(team.general));
  await typeDraft(otherPage, 'Half a thought');

  await getButton(page, 'Change password').click();
  await getTextbox(page, 'Current password').fill(TEST_PASSWORD);
  await getTextbox(page, 'New password').fill('a new password');
  await getButton(page, 'Change password').click();
  await expect(otherPage.getByText('because your password was changed')).toBeVisible();
  await submitSignIn(otherPage, team.ana.email, 'a new password');
  await expect(getConversationRow(otherPage, 'general')).toContainText('Half a thought');
  await getButton(page, /^Sign out Browser on/).click();
  await confirmDialog(page, 'Sign out');
  await expect(otherPage.getByText('signed out from another of your devices')).toBeVisible();
});
