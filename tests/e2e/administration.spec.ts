import { getConversationMembershipsPath, getReadStatesPath } from '@domain/conversations/conversation';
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
import { readLocalStorage, typeDraft } from '../support/deviceStorage';
import { expect, REFUSAL_PATTERN, test } from '../support/fixtures';

async function submitDeletion(page, confirmation = 'DELETE', password = TEST_PASSWORD) {
  await getTextbox(page, 'Type DELETE to confirm').fill(confirmation);
  await getTextbox(page, 'Current password').fill(password);
  await getButton(page, 'Delete my account').click();
}

test('the last admin transfers the role and deletes the account, and their messages show "Deleted user" @acceptance-12', async ({
  backend,
  team: { ana, bo, workspaceId, general },
  openDevice,
  expectedErrors,
}) => {
  expectedErrors.push(REFUSAL_PATTERN);
  const direct = await backend.callFunction(ana, 'openDirectConversation', { workspaceId, userIds: [bo.userId] });
  await backend.insertMessage(general, { authorId: ana.userId, text: 'Goodbye, everyone' });
  await backend.insertMessage(direct, { authorId: ana.userId, text: 'The keys are on my desk' });
  const [page, otherDevicePage, boPage] = await Promise.all([
    openDevice(ana),
    openDevice(ana, getConversationUrl(general)),
    openDevice(bo),
  ]);
  await typeDraft(otherDevicePage, 'One last thing');

  await getButton(page, 'Settings').click();
  await getButton(page, 'Delete account').click();
  await expect(page.getByText('You’re the only admin of Northwind')).toBeVisible();
  await expect(getButton(page, 'Delete my account')).toBeHidden();
  await getButton(page, 'Choose a new admin').click();
  await getButton(page, /Bo Kim/).click();
  await chooseMenuItem(page, 'Make admin');
  await confirmDialog(page, 'Make admin');
  await expect(page.getByText('Bo Kim is now an admin')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(page.getByText('Cancel them in the App Store or Google Play')).toBeVisible();
  await submitDeletion(page, 'delete');
  await expect(page.getByText('Type DELETE in capital letters.')).toBeVisible();
  await submitDeletion(page, 'DELETE', 'incorrect-password');
  await expect(page.getByRole('alert').filter({ hasText: /password/i })).toBeVisible();
  await submitDeletion(page);
  await expect(page.getByText('Your account was deleted', { exact: true })).toBeVisible();
  await expect(getButton(page, 'Email sign-in')).toBeVisible();
  await expect(getButton(otherDevicePage, 'Email sign-in')).toBeVisible();
  for (const devicePage of [page, otherDevicePage])
    await expect.poll(() => readLocalStorage(devicePage)).not.toContain(ana.userId);

  const directRow = getConversationRow(boPage, 'Deleted user');
  await expect(directRow.getByLabel('1 unread')).toBeVisible();
  await directRow.click();
  await expect(getMessageRow(boPage, 'The keys are on my desk')).toBeVisible();
  await expect(boPage.getByText('That person is no longer in this workspace.')).toBeVisible();
  await expect(getComposer(boPage)).toBeHidden();
  // A message counts as read once the list has measured it on screen.
  const readStates = backend.dependencies.firestore.collection(getReadStatesPath(workspaceId, bo.userId));
  const [{ createdAt }] = await backend.listMessages(direct);
  await expect
    .poll(async () => (await readStates.doc(direct.conversationId).get()).get('readPosition'))
    .toBe(createdAt);
  await getButton(boPage, 'Back').click();
  await expect(directRow).toBeVisible();
  await expect(directRow.getByLabel('1 unread')).toBeHidden();
  await getConversationRow(boPage, 'general').click();
  await expect(getMessageRow(boPage, 'Goodbye, everyone')).toContainText('Deleted user');
  await expect(boPage.getByText('Ana Lee')).toHaveCount(0);
});

test('an admin renames the workspace and removes a member; another member leaves and deletes the account', async ({
  backend,
  team: { ana, bo, cy, workspaceId },
  openDevice,
}) => {
  const channel = await backend.createChannel(workspaceId, 'hiring', ana, [bo], { isPublic: false });
  const [page, boPage, cyPage] = await Promise.all([
    openDevice(ana, '/admin'),
    openDevice(bo, getConversationUrl(channel)),
    openDevice(cy, '/settings'),
  ]);
  await typeDraft(boPage, 'Salary bands');
  await expect(getVisibleText(cyPage, 'Northwind')).toBeVisible();
  await expect(page.getByText(/of 10 GB used/)).toBeVisible();
  await getButton(page, /^Rename workspace/).click();
  await getTextbox(page, 'Workspace name').fill('Southwind');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(cyPage, 'Southwind')).toBeVisible();

  await getButton(page, /^Members\s*4 people/).click();
  await getButton(page, /Bo Kim/).click();
  await chooseMenuItem(page, 'Remove from workspace');
  await confirmDialog(page, 'Remove');
  await expect(getButton(boPage, 'Create workspace')).toBeVisible();
  await expect.poll(() => readLocalStorage(boPage)).not.toContain('Salary bands');
  const memberships = backend.dependencies.firestore.collection(getConversationMembershipsPath(workspaceId, bo.userId));
  await expect.poll(async () => (await memberships.get()).size).toBe(0);

  await getButton(cyPage, 'Leave workspace').click();
  await confirmDialog(cyPage, 'Leave');
  await expect(getButton(cyPage, 'Create workspace')).toBeVisible();
  await expect(getButton(page, /Bo Kim|Cy Okafor/)).toHaveCount(0);
  await getButton(cyPage, 'Delete account').click();
  await submitDeletion(cyPage);
  await expect(getButton(cyPage, 'Email sign-in')).toBeVisible();
});
