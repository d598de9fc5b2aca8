import { randomUUID } from 'node:crypto';
import {
  chooseMenuItem,
  confirmDialog,
  getButton,
  getComposer,
  getConversationRow,
  getConversationUrl,
  getTextbox,
  getVisibleText,
  restartApp,
} from '../support/browser';
import { expect, REFUSAL_PATTERN, test } from '../support/fixtures';
import { pressControl } from '../support/keyboardNavigation';
import { submitSignUp } from '../support/signIn';

test('an invite link survives a restart and sign-up, and stops working once revoked', async ({
  backend,
  team,
  openDevice,
  expectedErrors,
}) => {
  const adminPage = await openDevice(team.ana, '/admin/invites');
  await getButton(adminPage, 'Create invite').click();
  await getButton(adminPage, 'Copy link').click();
  await expect(adminPage.getByText('Copied')).toBeVisible();
  const link = await adminPage.evaluate(() => navigator.clipboard.readText());

  const page = await openDevice(null, link);
  await expect(page.getByRole('heading', { name: /^Join .?Northwind/ })).toBeVisible();
  await expect(page.getByText(/Ana Lee.? invited you/)).toBeVisible();
  await restartApp(page, '/');
  await submitSignUp(page, 'Eli Novak', `${randomUUID()}@example.test`);
  await getButton(page, 'Join workspace').waitFor();
  await pressControl(getButton(page, 'Join workspace'));
  await expect(page.getByRole('heading', { name: 'Northwind', exact: true })).toBeVisible();

  expectedErrors.push(REFUSAL_PATTERN);
  await getButton(adminPage, 'Revoke').click();
  await confirmDialog(adminPage, 'Revoke');
  await expect(adminPage.getByText('No active invites')).toBeVisible();
  await expect((await openDevice(null, link)).getByText('This invite was withdrawn')).toBeVisible();
  const latePage = await openDevice(await backend.createAccount('Fay'), link);
  await expect(latePage.getByText('This invite was withdrawn')).toBeVisible();
  await expect(getTextbox(latePage, 'Invite code')).toHaveValue(link.slice(-11));
});

test('an account joins a second workspace and switches by menu and by link', async ({ backend, team, openDevice }) => {
  const workspaceId = await backend.createWorkspace('Harbour Lights', team.cy);
  const { code } = await backend.callFunction(team.cy, 'createInvite', { workspaceId, lifetimeDays: 1 });
  const launch = await backend.createChannel(workspaceId, 'launch', team.cy);
  const page = await openDevice(team.bo, getConversationUrl(launch));
  await expect(getVisibleText(page, 'Workspace unavailable')).toBeVisible();
  await getButton(page, 'Back').click();

  await getButton(page, 'Northwind, switch workspace').click();
  await chooseMenuItem(page, 'Create or join a workspace');
  await getTextbox(page, 'Invite code').fill(` ${code.toLowerCase()} `);
  await getButton(page, 'Join workspace').click();
  await getButton(page, 'Harbour Lights, switch workspace').click();
  await chooseMenuItem(page, 'Northwind');
  await expect(getButton(page, 'Northwind, switch workspace')).toBeVisible();

  await restartApp(page, getConversationUrl(launch));
  await getButton(page, 'Join channel').click();
  await expect(getComposer(page)).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getConversationRow(page, 'launch')).toBeVisible();
});
