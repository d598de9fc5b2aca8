import { sendDueReminders } from '@functions/saved/sendDueReminders';
import {
  chooseMessageAction,
  getButton,
  getConversationRow,
  getConversationUrl,
  getMessageRow,
  getVisibleText,
  WIDE_VIEWPORT,
} from '../support/browser';
import { expect, test } from '../support/fixtures';
import { writeCreation, writeDeletion, writeEdit } from '../support/messageChanges';
import { enablePushes } from '../support/push';

test('pinned and saved messages open their message, and follow edits, deletions and lost access', async ({
  backend,
  team,
  openDevice,
}) => {
  const { workspaceId, ana, bo } = team;
  const hiring = await backend.createChannel(workspaceId, 'hiring', ana, [bo], { isPublic: false });
  const agenda = await writeCreation(backend, team.general, { authorId: bo.userId, text: 'Agenda v1' });
  await backend.insertMessage(hiring, { authorId: bo.userId, text: 'Offer details' });
  const page = await openDevice(ana, getConversationUrl(hiring), { viewport: WIDE_VIEWPORT });
  const cards = page.getByTestId('message-card').filter({ visible: true });
  await chooseMessageAction(page, 'Offer details', 'Save');
  await getConversationRow(page, 'general').click();
  await chooseMessageAction(page, 'Agenda v1', 'Save');
  await chooseMessageAction(page, 'Agenda v1', 'Pin');
  await expect(getMessageRow(page, 'Agenda v1')).toContainText(`Pinned by ${ana.displayName}`);

  await getButton(page, 'Saved').click();
  await getButton(cards.filter({ hasText: 'Offer details' }), 'Remove from Saved').click();
  await expect(cards).toHaveCount(1);
  await getButton(page, 'Undo').click();
  await expect(cards).toHaveCount(2);
  await cards.getByText('Agenda v1').click();
  await expect(page.getByTestId('message-highlight')).toBeVisible();

  await getButton(page, 'Conversation details').click();
  await getButton(page, /Pinned messages/).click();
  await writeEdit(backend, agenda, { text: 'Agenda v2' });
  await expect(cards.filter({ hasText: 'Agenda v2' })).toHaveCount(1);
  await getButton(cards, 'Unpin').click();
  await expect(getVisibleText(page, 'Nothing pinned yet')).toBeVisible();
  await chooseMessageAction(page, 'Agenda v2', 'Pin');
  await expect(getButton(cards, 'Unpin')).toBeVisible();

  await writeDeletion(backend, agenda);
  await backend.callFunction(ana, 'leaveChannel', hiring);
  await expect(getVisibleText(page, 'Nothing pinned yet')).toBeVisible();
  await getButton(page, 'Saved').click();
  for (const text of ['This message has been deleted.', 'You no longer have access to this message.'])
    await expect(getVisibleText(page, text)).toBeVisible();
  await expect(page.getByText(/Agenda|Offer details/)).toHaveCount(0);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Agenda|Offer details/);
});

test('a reminder refuses a past time, and arrives at 9:00 across a daylight-saving change', async ({
  backend,
  team,
  openDevice,
}) => {
  const change = await writeCreation(backend, team.general, { authorId: team.ana.userId, text: 'Renew the domain' });
  const page = await openDevice(team.ana, getConversationUrl(team.general), {
    timezoneId: 'America/New_York',
  });
  await enablePushes(page, backend, team.ana.userId);
  const runScheduler = (time) =>
    sendDueReminders({ ...backend.dependencies, clock: { getTime: () => Date.parse(time) } });
  await chooseMessageAction(page, 'Renew the domain', 'Remind me');
  const timeInput = page.getByLabel('Or choose a time');
  await timeInput.fill('2020-01-01T09:00');
  await getButton(page, 'Set reminder').click();
  await expect(page.getByRole('alert')).toHaveText('That time has already passed. Choose a later one.');
  await expect(timeInput).toHaveValue('2020-01-01T09:00');
  await timeInput.fill('2046-06-01T14:30');
  await getButton(page, 'Set reminder').click();
  await timeInput.waitFor({ state: 'detached' });
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Saved' }).click();
  await getButton(page, 'Reminder set for 1 Jun 2046, 14:30').click();

  // New York moves from UTC-5 to UTC-4 in the night after this time.
  await page.clock.setSystemTime('2046-03-10T12:00:00-05:00');
  await getButton(page, /Tomorrow morning/).click();
  await expect(getButton(page, 'Reminder set for 11 Mar 2046, 09:00')).toBeVisible();
  await getButton(page, /^Go to message/).click();
  await runScheduler('2046-03-11T13:00:00Z');
  await expect(page.getByRole('alert')).toHaveText(/⏰ .*#general\s+Renew the domain/);

  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Remind me')).toBeVisible();
  await page.getByRole('tab', { name: /Notifications/ }).click();
  const row = page.getByTestId('notification-row');
  await expect(row).toHaveText(/Your reminder from #general.*Renew the domain/);
  await expect(row.getByLabel('Unread')).toBeVisible();
  await writeDeletion(backend, change);
  await expect(row).toHaveCount(0);
});
