import { seedConversations } from '@dev/seed/seedConversations';
import { seedTasks } from '@dev/seed/seedTasks';
import { chooseMessageAction, confirmDialog, getButton } from '../support/browser';
import { defineScreenshotTest } from '../support/screenshots';
import { getTaskRow } from '../support/tasks';

defineScreenshotTest('tasks', async ({ backend, team, openDevice, captureScreen }) => {
  await seedTasks(backend, await seedConversations(backend, team));
  const page = await openDevice(team.ana, '/tasks');
  const captureFilter = async (filter, title, screenName) => {
    await page.getByRole('tab', { name: filter }).click();
    await getTaskRow(page, title).waitFor();
    await captureScreen(page, screenName);
  };
  await captureFilter('Done', 'Fix the typo', 'tasks-done');
  await captureFilter('Assigned by me', 'embargo note', 'tasks-assigned');
  await captureFilter('Mine', 'second interview', 'tasks-mine');
  await page.getByRole('tab', { name: 'Notifications' }).click();
  const notification = page.getByTestId('notification-row').filter({ hasText: 'second interview' });
  await notification.waitFor();
  await captureScreen(page, 'tasks-notifications');
  await notification.click();
  await getButton(page, 'Save').waitFor();
  await captureScreen(page, 'tasks-edit');
  await getButton(page, 'Show the message: #hiring').click();
  await page.getByTestId('task-chip').waitFor();
  await captureScreen(page, 'tasks-chip');

  await chooseMessageAction(page, /^The first interview/, 'Make task');
  await getButton(page, /^Owner: /).click();
  await captureScreen(page, 'tasks-owner-picker');
  await page.getByRole('dialog').getByText(team.cy.displayName).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await captureScreen(page, 'tasks-new');
  await getButton(page, /^(Back|Close)$/)
    .last()
    .click();
  await confirmDialog(page, 'Discard');
  await getButton(page, 'Create task').waitFor({ state: 'detached' });
});
