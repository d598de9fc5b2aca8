import { range } from 'es-toolkit';
import { DAY_MS } from '@domain/common/durations';
import { postFiles } from '@dev/seed/seedAttachments';
import { insertTask } from '@dev/seed/seedTasks';
import {
  chooseMenuItem,
  chooseMessageAction,
  confirmDialog,
  getButton,
  getConversationUrl,
  getMessageRow,
  getTextbox,
  getVisibleText,
  WIDE_VIEWPORT,
} from '../support/browser';
import { CONNECTION_ERROR_PATTERN, expect, test } from '../support/fixtures';
import { performLongPress } from '../support/gestures';
import { scrollToRow } from '../support/scrolling';
import { chooseTaskOwner, getTaskRow } from '../support/tasks';

const openTab = (page, name) => page.getByRole('tab', { name }).click();

test('a task made from a message reaches its owner and links back @acceptance-08', async ({
  backend,
  team,
  openDevice,
}) => {
  const { ana, bo, general } = team;
  const text = 'Send the press list';
  await backend.insertMessage(general, { authorId: ana.userId, text });
  const creator = await openDevice(ana, getConversationUrl(general), {
    hasTouch: true,
    timezoneId: 'Pacific/Auckland',
  });
  const owner = await openDevice(bo, '/tasks', { timezoneId: 'America/Los_Angeles' });
  await expect(getVisibleText(owner, 'Nothing to do')).toBeVisible();

  await performLongPress(getMessageRow(creator, text).getByText(text));
  await chooseMenuItem(creator, 'Make task');
  await expect(getTextbox(creator, 'Title')).toHaveValue(text);
  await getButton(creator, 'Create task').click();
  await expect(getVisibleText(creator, 'Choose who owns this task.')).toBeVisible();
  await chooseTaskOwner(creator, bo);
  await creator.getByLabel('Due date', { exact: true }).fill('2099-03-15');
  await getButton(creator, 'Create task').click();
  const chip = getMessageRow(creator, text).getByTestId('task-chip');
  await expect(chip).toContainText('Bo · due 15 Mar 2099');

  await expect(getTaskRow(owner, text)).toContainText('15 Mar 2099');
  await getTaskRow(owner, text).getByText('#general').click();
  await expect(getMessageRow(owner, text)).toBeInViewport();
  await getButton(owner, 'Back').click();
  await owner.getByRole('checkbox', { name: text }).click();
  await getButton(owner, 'Hide notice').click();
  await expect(chip).toContainText('Bo · done');
  await openTab(owner, 'Done');
  await expect(owner.getByRole('checkbox', { name: text })).toBeChecked();

  await getButton(creator, 'Back').click();
  await openTab(creator, 'Notifications');
  await creator.getByTestId('notification-row').getByText('Completed a task').click();
  await creator.getByRole('radio', { name: 'Open' }).click();
  await getButton(creator, 'Save').click();
  await expect(getVisibleText(owner, 'Nothing done yet')).toBeVisible();
});

test('a task from a private channel warns its creator and shows its owner only the title', async ({
  backend,
  team,
  openDevice,
}) => {
  const { ana, bo, cy, workspaceId } = team;
  const hiring = await backend.createChannel(workspaceId, 'hiring', ana, [bo], { isPublic: false });
  const title = `Salary ${'x'.repeat(192)}👨‍👩‍👧`;
  await backend.insertMessage(hiring, { authorId: bo.userId, text: `${title} and the remainder` });
  const creator = await openDevice(ana, getConversationUrl(hiring));
  await chooseMessageAction(creator, /^Salary/, 'Make task');
  await expect(getTextbox(creator, 'Title')).toHaveValue(title);
  expect(creator.url()).not.toContain('Salary');
  await chooseTaskOwner(creator, bo);
  await expect(getVisibleText(creator, /isn’t in this conversation/)).toBeHidden();
  await chooseTaskOwner(creator, cy);
  await expect(getVisibleText(creator, /^Cy Okafor isn’t in this conversation/)).toBeVisible();
  await getButton(creator, 'Create task').click();

  const owner = await openDevice(cy, '/tasks');
  await expect(getTaskRow(owner, title)).toContainText('Private conversation');
  await owner.getByRole('checkbox').click();
  await expect(creator.getByTestId('task-chip')).toContainText('Cy · done');
});

test('an edit survives a remote change, a lost connection and an attempt to leave', async ({
  backend,
  team,
  openDevice,
  expectedErrors,
}) => {
  expectedErrors.push(CONNECTION_ERROR_PATTERN);
  const { ana, bo, workspaceId } = team;
  const key = await insertTask(backend, ana, { workspaceId, title: 'Draft', ownerId: bo.userId });
  const page = await openDevice(ana, '/tasks', { viewport: WIDE_VIEWPORT });
  await getButton(page, 'New task').click();
  await getTextbox(page, 'Title').fill('x'.repeat(201));
  await getButton(page, 'Create task').click();
  await expect(getVisibleText(page, /up to 200 characters/)).toBeVisible();
  await getTextbox(page, 'Title').fill('Book a room');
  await getButton(page, 'Create task').click();
  await expect(getTextbox(page, 'Title')).toBeHidden();
  await page.getByRole('checkbox', { name: 'Book a room' }).click();
  await getButton(page, 'Undo').click();
  await openTab(page, 'Assigned by me');

  await getTaskRow(page, 'Draft').click();
  await getTextbox(page, 'Title').fill('Final');
  await backend.callFunction(bo, 'updateTask', { ...key, changes: { dueAt: Date.parse('2099-03-15') } });
  await expect(page.getByLabel('Due date', { exact: true })).toHaveValue('2099-03-15');
  await getTaskRow(page, 'Book a room').click();
  await confirmDialog(page, 'Cancel');
  await page.context().setOffline(true);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert').filter({ hasText: /offline/ })).toBeVisible();
  await page.context().setOffline(false);
  await expect(getVisibleText(page, /when you reconnect/)).toBeHidden();
  await getButton(page, 'Save').click();
  await expect(getTaskRow(page, 'Final')).toContainText('15 Mar 2099');
  await expect(getTextbox(page, 'Title')).toBeHidden();

  await getTaskRow(page, 'Final').click();
  await getButton(page, 'Delete task').click();
  await confirmDialog(page, 'Delete');
  await expect(getTaskRow(page, 'Final')).toBeHidden();
  await expect(page).toHaveURL('/tasks');
});

test('a task is overdue after local midnight, and the list pages to its undated tasks', async ({
  backend,
  team,
  openDevice,
}) => {
  const { ana, workspaceId } = team;
  const dueAt = Date.parse('2021-03-15');
  await insertTask(backend, ana, { workspaceId, title: 'Undated' });
  for (const index of range(42))
    await insertTask(backend, ana, { workspaceId, title: `Step ${index}`, dueAt: dueAt + index * DAY_MS });
  const page = await openDevice(ana, '/', { timezoneId: 'America/Los_Angeles' });
  await page.clock.install({ time: new Date('2021-03-15T23:58-07:00') });
  await openTab(page, 'Tasks');
  const list = page.getByTestId('task-list');
  await expect(getTaskRow(page, 'Step 0')).toContainText('Today');
  await expect(list.getByRole('heading')).toHaveText(['Today', 'Upcoming']);
  await page.clock.fastForward('02:00');
  await expect(getTaskRow(page, 'Step 0')).toContainText('Yesterday');
  await expect(list.getByRole('heading', { name: 'Overdue' })).toBeVisible();

  await list.hover();
  await scrollToRow(getTaskRow(page, 'Undated'));
});

test('a message without text prefills the title with its file name', async ({ backend, team, openDevice }) => {
  await postFiles(backend, team.bo, team.general, [{ name: 'Budget 2027.xlsx', content: Buffer.from('cells') }]);
  const page = await openDevice(team.ana, getConversationUrl(team.general));
  await chooseMessageAction(page, 'Budget 2027.xlsx', 'Make task');
  await expect(getTextbox(page, 'Title')).toHaveValue('Budget 2027.xlsx');
});

test('a task is created and completed by keyboard, and the focus returns from sheets, dialogs and screens', async ({
  team,
  openDevice,
}) => {
  const page = await openDevice(team.ana, '/tasks');
  const dialog = page.getByRole('dialog');
  await getButton(page, 'New task').press('Enter');
  await expect(getTextbox(page, 'Title')).toBeFocused();
  await page.keyboard.insertText('Book a room');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Space');
  await expect(dialog.getByText('Bo Kim')).toBeInViewport();
  await page.keyboard.press('Escape');
  await expect(getButton(page, 'Owner: Ana Lee')).toBeFocused();

  await getButton(page, 'Back').press('Enter');
  await expect(dialog).toBeVisible();
  await page.keyboard.press('Space');
  await page.keyboard.press('Tab');
  await expect(getButton(dialog, 'Cancel')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(getButton(page, 'Back')).toBeFocused();
  await getButton(page, 'Create task').press('Enter');
  await expect(getButton(page, 'New task')).toBeFocused();
  await page.getByRole('checkbox', { name: 'Book a room' }).press('Space');
  await expect(getVisibleText(page, 'Nothing to do')).toBeVisible();
});
