import { randomUUID } from 'node:crypto';
import { SESSION_GRANTS_PATH } from '@domain/auth/sessionGrants';
import { USERS_PATH } from '@domain/auth/user';
import { TEST_PASSWORD } from '@dev/testLogins';
import { findEmailLink } from '../support/authEmulator';
import {
  confirmDialog,
  getButton,
  getConversationRow,
  getConversationUrl,
  getMessageRow,
  getTextbox,
  getVisibleText,
  restartApp,
} from '../support/browser';
import { readLocalStorage, typeDraft } from '../support/deviceStorage';
import { CONNECTION_ERROR_PATTERN, expect, REFUSAL_PATTERN, test } from '../support/fixtures';
import { submitSignIn, submitSignOut, submitSignUp } from '../support/signIn';

test('a new account creates a workspace, and verifies its email later @acceptance-03', async ({ openDevice }) => {
  const email = `${randomUUID()}@example.test`;
  const page = await openDevice(null);
  await submitSignUp(page, 'Eli Novak', ` ${email.toUpperCase()} `);
  await getTextbox(page, 'Workspace name').fill('H');
  await getButton(page, 'Create workspace').click();
  await expect(page.getByText('Use 2 to 50 characters.')).toBeVisible();
  await getTextbox(page, 'Workspace name').fill('Harbour Lights');
  await getButton(page, 'Create workspace').click();
  await expect(page.getByText('Start a conversation')).toBeVisible();
  await expect(page.getByTestId('conversation-row')).toHaveText([/general/]);

  await getButton(page, 'Settings').click();
  await expect(getButton(page, 'Verify your email')).toBeVisible();
  await restartApp(page, `/email-link${new URL(await findEmailLink(email, 'VERIFY_EMAIL')).search}`);
  await expect(page.getByText('Your email is verified')).toBeVisible();
  await restartApp(page, '/settings/email');
  await expect(page.getByText('Your email is verified')).toBeVisible();
});

test('a wrong password keeps what was typed, and a reset link sets a new one', async ({
  team,
  openDevice,
  expectedErrors,
}) => {
  expectedErrors.push(REFUSAL_PATTERN);
  const page = await openDevice(null);
  await submitSignIn(page, team.bo.email, 'a new password');
  await expect(page.getByText('The email or password is incorrect.')).toBeVisible();
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send reset link').waitFor();
  await getTextbox(page, 'Email').fill(team.bo.email);
  await getButton(page, 'Send reset link').click();
  await getButton(page, 'Back to sign-in').click();
  await fetch(
    (await findEmailLink(team.bo.email, 'PASSWORD_RESET')).replace(
      /&newPassword=[^&]*|$/,
      '&newPassword=a%20new%20password',
    ),
  );
  await getButton(page, 'Sign in').click();
  await expect(getConversationRow(page, 'general')).toBeVisible();
});

test('a link opens after sign-in, and sign-out leaves nothing on the device', async ({ backend, team, openDevice }) => {
  await backend.insertMessage(team.general, { authorId: team.ana.userId, text: 'Quarterly numbers' });
  const page = await openDevice(null, getConversationUrl(team.general));
  await submitSignIn(page, team.bo.email);
  await expect(getMessageRow(page, 'Quarterly numbers')).toBeVisible();
  await getButton(page, 'Back').click();
  await submitSignOut(page);
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

test('a revoked device returns to Welcome and loses its cache and drafts', async ({
  backend,
  team,
  openDevice,
  expectedErrors,
}) => {
  expectedErrors.push(REFUSAL_PATTERN);
  const page = await openDevice(team.bo, getConversationUrl(team.general));
  await typeDraft(page, 'Half a thought');
  const { sessionId } = await page.evaluate(() => JSON.parse(localStorage['halyard:v2:session']));
  await backend.callFunction(team.bo, 'revokeAccountSessions', { sessionIds: [sessionId] });
  await expect(getButton(page, 'Email sign-in')).toBeVisible();
  await expect.poll(() => readLocalStorage(page)).toBe('{}');
});

test('a new display name reaches teammates', async ({ backend, team, openDevice }) => {
  await backend.insertMessage(team.general, { authorId: team.bo.userId, text: 'Hello' });
  const anaPage = await openDevice(team.ana, getConversationUrl(team.general));
  const boPage = await openDevice(team.bo, '/settings/profile');
  await getTextbox(boPage, 'Your name').fill('Bo Kim-Larsen');
  await getButton(boPage, 'Save').click();
  await expect(getVisibleText(anaPage, 'Bo Kim-Larsen')).toBeVisible();
});

test('the app’s reset page refuses a common password, signs out the old device and works once', async ({
  backend,
  team,
  openDevice,
  expectedErrors,
}) => {
  expectedErrors.push(REFUSAL_PATTERN);
  const oldPage = await openDevice(team.bo);
  const linkUrl = `/email-link${new URL(await backend.dependencies.auth.generatePasswordResetLink(team.bo.email)).search}`;
  const page = await openDevice(null, linkUrl);
  await getTextbox(page, 'New password').fill('password');
  await getButton(page, 'Change password').click();
  await expect(page.getByText('That password is too common')).toBeVisible();
  await getTextbox(page, 'New password').fill('a new password');
  await getTextbox(page, 'New password').press('Enter');
  await expect(page.getByText('Your password has been changed')).toBeVisible();
  await expect(oldPage.getByText('because your password was changed')).toBeVisible();
  await restartApp(page, linkUrl);
  await getButton(page, 'Get a new link').click();
  await expect(getButton(page, 'Send reset link')).toBeVisible();
});

test('a sign-out without a connection ends the session once there is one', async ({
  backend,
  team,
  openDevice,
  expectedErrors,
}) => {
  expectedErrors.push(CONNECTION_ERROR_PATTERN);
  const countSessions = async () =>
    Object.keys((await backend.dependencies.firestore.doc(`sessionGrants/${team.bo.userId}`).get()).get('sessions'))
      .length;
  const page = await openDevice(team.bo, '/settings');
  await getButton(page, 'Sign out').click();
  await page.context().setOffline(true);
  await confirmDialog(page, 'Sign out');
  await expect(getButton(page, 'Email sign-in')).toBeVisible();
  expect(await countSessions()).toBe(2);
  await page.context().setOffline(false);
  await expect.poll(countSessions).toBe(1);
  await expect.poll(() => readLocalStorage(page)).not.toContain(team.bo.userId);
});

test('sign-up, creating a workspace and a password change are safe to repeat after a lost response', async ({
  backend,
  openDevice,
  expectedErrors,
}) => {
  expectedErrors.push(CONNECTION_ERROR_PATTERN, REFUSAL_PATTERN);
  const email = `${randomUUID()}@example.test`;
  const page = await openDevice(null);
  const dropNextResponse = (urlPattern) =>
    page.route(urlPattern, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  const repeatSubmission = async (label) => {
    await expect(page.getByRole('alert')).toBeVisible();
    await getButton(page, label).click();
  };
  await dropNextResponse(/accounts:signUp/);
  await submitSignUp(page, 'Eli Novak', email);
  await dropNextResponse(/exchangePasswordToken$/);
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request.url().endsWith('exchangePasswordToken')),
    repeatSubmission('Create account'),
  ]);
  await repeatSubmission('Create account');

  await getTextbox(page, 'Workspace name').fill('Acme');
  await getButton(page, 'Create workspace').click();
  await expect(getConversationRow(page, 'general')).toBeVisible();
  // An unverified account may create only one workspace.
  await fetch(await findEmailLink(email, 'VERIFY_EMAIL'));
  await restartApp(page, '/join');
  await getTextbox(page, 'Workspace name').fill('Acme Labs');
  await dropNextResponse(/createWorkspace$/);
  await getButton(page, 'Create workspace').click();
  await repeatSubmission('Create workspace');
  await expect(getConversationRow(page, 'general')).toBeVisible();
  const users = await backend.dependencies.firestore.collection(USERS_PATH).where('email', '==', email).get();
  expect(users.docs.map((user) => user.get('workspaceIds').length)).toEqual([2]);
  const grants = await backend.dependencies.firestore.collection(SESSION_GRANTS_PATH).doc(users.docs[0].id).get();
  expect(Object.keys(grants.get('sessions'))).toHaveLength(1);

  await restartApp(page, '/settings/security/password');
  await getTextbox(page, 'Current password').fill(TEST_PASSWORD);
  await getTextbox(page, 'New password').fill('seven herons at dusk');
  await dropNextResponse(/changePassword$/);
  await getButton(page, 'Change password').click();
  await repeatSubmission('Change password');
  await expect(page.getByText('Your password has been changed')).toBeVisible();
});
