import {
  chooseMessageAction,
  confirmDialog,
  getButton,
  getComposer,
  getConversationRow,
  getConversationUrl,
  getMessageRow,
  getTextbox,
  getVisibleText,
  submitMessage,
} from '../support/browser';
import { expect, test } from '../support/fixtures';
import { writeCreation, writeDeletion } from '../support/messageChanges';
import { enablePushes } from '../support/push';

test('reports reach the admin, and a deleted target keeps what was typed', async ({ backend, team, openDevice }) => {
  await backend.insertMessage(team.general, { authorId: team.bo.userId, text: 'Buy my desk' });
  const abusiveMessage = await writeCreation(backend, team.general, { authorId: team.bo.userId, text: 'An insult' });
  const [page, adminPage] = await Promise.all([
    openDevice(team.cy, getConversationUrl(team.general)),
    openDevice(team.ana, '/admin'),
  ]);
  await chooseMessageAction(page, 'Buy my desk', 'Report');
  await getButton(page, 'Send report').click();
  await expect(page.getByRole('alert')).toHaveText('Choose a reason.');
  await page.getByRole('radio', { name: 'Spam' }).click();
  await getButton(page, 'Send report').click();
  await getButton(page, 'Done').click();

  await chooseMessageAction(page, 'An insult', 'Report');
  await page.getByRole('radio', { name: 'Harassment' }).click();
  await getTextbox(page, /What happened/).fill('Third time this week');
  await getButton(page, 'Back').click();
  await confirmDialog(page, 'Cancel');
  await writeDeletion(backend, abusiveMessage);
  await expect(getVisibleText(page, 'This message has been deleted. You can still report Bo Kim.')).toBeVisible();
  await getButton(page, 'Send report').click();
  await getButton(page, 'Done').click();

  await getButton(adminPage, 'Reports 2 open reports').click();
  const cards = adminPage.getByTestId('report-card');
  await getButton(cards.filter({ hasText: 'Third time this week' }), 'Mark resolved').click();
  await expect(cards).toHaveText([/Message from Bo Kim.*Spam.*Buy my desk/]);
  await getButton(cards, 'Delete message').click();
  await confirmDialog(adminPage, 'Delete');
  await expect(cards).toHaveCount(0);
  await expect(page.getByText('Buy my desk')).toHaveCount(0);
  await adminPage.getByRole('tab', { name: 'Closed' }).click();
  await expect(cards).toHaveText([/Message deleted by/, /Resolved by/]);
});

test('a blocked person cannot DM or notify the blocker until they are unblocked', async ({
  backend,
  team,
  openDevice,
}) => {
  const { workspaceId, ana, bo, cy } = team;
  const direct = await backend.callFunction(bo, 'openDirectConversation', { workspaceId, userIds: [ana.userId] });
  const group = await backend.callFunction(bo, 'openDirectConversation', {
    workspaceId,
    userIds: [ana.userId, cy.userId],
  });
  const [page, boPage] = await Promise.all([ana, bo].map((account) => openDevice(account, getConversationUrl(direct))));
  await enablePushes(page, backend, ana.userId);
  await getButton(page, 'View profile of Bo Kim').click();
  await getButton(page, 'Block Bo Kim').click();
  await confirmDialog(page, 'Block');
  await expect(page.getByRole('alert')).toHaveText('You’ve blocked Bo Kim.');
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Unblock')).toBeVisible();
  await expect(getComposer(page)).toHaveCount(0);

  await submitMessage(boPage, 'Are you there?');
  await expect(getVisibleText(boPage, `${ana.displayName} isn’t accepting messages or calls from you.`)).toBeVisible();
  expect(await backend.listMessages(direct)).toEqual([]);

  await getButton(page, 'Back').click();
  await backend.insertMessage(group, { authorId: bo.userId, text: 'Through the group' });
  const groupRow = getConversationRow(page, `Bo Kim, ${cy.displayName}`);
  await expect(groupRow).toContainText('Bo: Blocked message');
  await expect(groupRow.getByLabel(/unread/i)).toHaveCount(0);
  expect(await page.getByRole('alert').filter({ hasText: 'Through the group' }).count()).toBe(0);
  await backend.insertMessage(group, {
    authorId: cy.userId,
    text: 'Lunch?',
    reactions: { '👍': [bo.userId, cy.userId], '🎉': [bo.userId] },
  });
  await expect(page.getByRole('alert')).toContainText('Lunch?');
  await groupRow.getByLabel('1 unread').click();
  await expect(getMessageRow(page, 'Blocked message')).toBeVisible();
  await expect(page.getByText('Through the group')).toHaveCount(0);
  await expect(getMessageRow(page, 'Lunch?').getByRole('checkbox')).toHaveText([/👍\s*1$/]);
  await getButton(page, 'Blocked message Show').click();
  await expect(getMessageRow(page, 'Through the group')).toBeVisible();
  await getButton(page, 'Back').click();

  await getButton(page, 'Settings').click();
  await getButton(page, 'Blocked people').click();
  await getButton(page, 'Unblock Bo Kim').click();
  await expect(page.getByRole('alert')).toHaveText('You’ve unblocked Bo Kim.');
  await getButton(boPage, 'Not sent, tap to retry').click();
  await expect(getMessageRow(boPage, 'Are you there?')).not.toContainText(/Not sent|Pending/);
  expect(await backend.listMessages(direct)).toHaveLength(1);
});
