import { TEST_PASSWORD } from '@dev/testLogins';
import {
  chooseMenuItem,
  confirmDialog,
  getButton,
  getComposer,
  getConversationRow,
  getConversationUrl,
  getMessageRow,
  getTextbox,
  getVisibleText,
} from '../support/browser';
import { expect, REFUSAL_PATTERN, test } from '../support/fixtures';

test('a manager empties a private channel, leaves it and restores it', async ({
  backend,
  team: { ana, bo, workspaceId },
  openDevice,
}) => {
  const channel = await backend.createChannel(workspaceId, 'plans', ana, [bo], { isPublic: false });
  await backend.insertMessage(channel, { authorId: bo.userId, text: 'The draft budget' });
  const page = await openDevice(ana, getConversationUrl(channel));
  await getButton(page, 'Conversation details').click();
  await getButton(page, /^Members/).click();
  await getButton(page, /Bo Kim/).click();
  await chooseMenuItem(page, 'Remove from channel');
  await confirmDialog(page, 'Remove');
  await expect(page.getByText('Bo Kim was removed')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Members/)).toContainText('1 member');

  await getButton(page, 'Leave channel').click();
  await expect(page.getByText('You’re the last member')).toBeVisible();
  await confirmDialog(page, 'Leave channel');
  await expect(getConversationRow(page, 'general')).toBeVisible();
  await getButton(page, 'Home options').click();
  await chooseMenuItem(page, 'Browse channels');
  await getButton(page, /^plans/).click();
  await expect(getMessageRow(page, 'The draft budget')).toBeVisible();
  await expect(getComposer(page)).toBeVisible();
});

test('an admin deletes a workspace, and a removed and a remaining member read why it is gone', async ({
  backend,
  team: { ana, bo, cy, workspaceId },
  openDevice,
  expectedErrors,
}) => {
  expectedErrors.push(REFUSAL_PATTERN);
  await backend.createWorkspace('Other', cy);
  const [page, boPage, cyPage] = await Promise.all([openDevice(ana, '/admin'), openDevice(bo), openDevice(cy)]);
  for (const memberPage of [boPage, cyPage]) await expect(getConversationRow(memberPage, 'general')).toBeVisible();
  await backend.callFunction(ana, 'removeWorkspaceMember', { workspaceId, userId: bo.userId });
  await expect(getVisibleText(boPage, /You’re no longer a member of Northwind/)).toBeVisible();

  await getButton(page, 'Delete workspace').click();
  await getTextbox(page, /to confirm/).fill('north');
  await getTextbox(page, 'Current password').fill(TEST_PASSWORD);
  await getButton(page, 'Delete for everyone').click();
  await expect(page.getByText('That isn’t this workspace’s name.')).toBeVisible();
  await getTextbox(page, /to confirm/).fill('northwind ');
  await getButton(page, 'Delete for everyone').click();
  await expect(page.getByText('Northwind was deleted')).toBeVisible();
  await expect(getButton(page, 'Create workspace')).toBeVisible();

  await expect(getVisibleText(cyPage, /was deleted by one of its admins/)).toBeVisible();
  await getButton(cyPage, 'OK').click();
  for (const devicePage of [page, cyPage]) await expect(getVisibleText(devicePage, /was deleted by/)).toBeHidden();
});
