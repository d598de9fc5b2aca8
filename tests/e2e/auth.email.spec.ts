import { randomUUID } from 'node:crypto';
import { DEMO_PROJECT_ID } from '@dev/stackAddresses';
import {
  getButton,
  getConversationRow,
  getConversationUrl,
  getMessageRow,
  getTextbox,
  getVisibleText,
  restartApp,
} from '../support/browser';
import { readLocalStorage, typeDraft } from '../support/deviceStorage';
import { expect, REFUSAL_PATTERN, test } from '../support/fixtures';
import { submitSignIn, submitSignOut, submitSignUp } from '../support/signIn';

async function findEmailLink(email, requestType) {
  const { oobCodes } = await (
    await fetch(`http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/emulator/v1/projects/${DEMO_PROJECT_ID}/oobCodes`)
  ).json();
  return oobCodes.findLast((code) => code.email === email && code.requestType === requestType).oobLink;
}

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
  await fetch(await findEmailLink(email, 'VERIFY_EMAIL'));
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

test('a revoked device returns to Welcome and loses its cache and drafts', async ({ backend, team, openDevice }) => {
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
