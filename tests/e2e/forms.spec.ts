import { HOUR_MS, MINUTE_MS } from '@domain/common/durations';
import { getNotificationPreferencesPath } from '@domain/notifications/preferences';
import { getSavedMessagesPath } from '@domain/saved/savedMessage';
import {
  chooseMessageAction,
  confirmDialog,
  getButton,
  getConversationUrl,
  getTextbox,
  getVisibleText,
  restartApp,
} from '../support/browser';
import { expect, test } from '../support/fixtures';
import { getTaskRow } from '../support/tasks';

test('a form follows changes by others, and saves only the fields that were edited', async ({
  backend,
  team,
  openDevice,
}) => {
  const { ana, bo, workspaceId } = team;
  const launch = await backend.createChannel(workspaceId, 'launch', ana, [bo], { topic: 'Old' });
  const page = await openDevice(ana, `${getConversationUrl(launch)}/details`);
  const saveForm = async (callableName) => {
    const [request] = await Promise.all([page.waitForRequest(`**/${callableName}`), getButton(page, 'Save').click()]);
    await request.response();
    await expect(getButton(page, 'Save')).toBeEnabled();
    return request.postDataJSON().data;
  };
  const [topic, name] = [getTextbox(page, /^Topic/), getTextbox(page, /name/i)];
  await getButton(page, 'Edit name and topic').click();
  await topic.fill('Ana’s');
  expect(await saveForm('updateChannel')).toEqual({ ...launch, topic: 'Ana’s' });
  await name.fill('release');
  await backend.callFunction(bo, 'updateChannel', { ...launch, topic: 'Bo’s' });
  await expect(topic).toHaveValue('Bo’s');
  expect(await saveForm('updateChannel')).toEqual({ ...launch, name: 'release' });

  await restartApp(page, '/settings/profile');
  await getTextbox(page, 'Title').fill('Engineer');
  const userReference = backend.dependencies.firestore.doc(`users/${ana.userId}`);
  await userReference.update({ displayName: 'Ana Roy' });
  await expect(name).toHaveValue('Ana Roy');
  expect(await saveForm('updateMemberProfile')).toEqual({ workspaceId, jobTitle: 'Engineer' });
  expect((await userReference.get()).get('displayName')).toBe('Ana Roy');
});

test('a due date that does not exist is refused, and can be cleared', async ({ team, openDevice }) => {
  const page = await openDevice(team.ana, '/tasks');
  await getButton(page, 'New task').click();
  await getTextbox(page, 'Title').fill('File the report');
  // Whether the day or the month comes first depends on the browser's own language.
  const dueDate = page.getByLabel('Due date', { exact: true });
  await dueDate.pressSequentially('04312027');
  if ((await dueDate.inputValue()) !== '') {
    await dueDate.blur();
    await dueDate.pressSequentially('31042027');
  }
  await getButton(page, 'Create task').click();
  await expect(page.getByRole('alert')).toHaveText('That date is incomplete or doesn’t exist.');
  await getButton(page, /^Clear/).click();
  await expect.poll(() => dueDate.evaluate((input) => input.validity.badInput)).toBe(false);
  await getButton(page, 'Create task').click();
  await expect(getTaskRow(page, 'File the report')).toBeVisible();
});

test('a reminder asks to be switched on, and counts from the server’s time', async ({ backend, team, openDevice }) => {
  const { ana, workspaceId } = team;
  const { firestore } = backend.dependencies;
  const preferencesReference = firestore.doc(`${getNotificationPreferencesPath(workspaceId)}/${ana.userId}`);
  await preferencesReference.set({ enabledTypes: { reminder: false } });
  await backend.insertMessage(team.general, { authorId: ana.userId, text: 'Renew the domain' });
  const page = await openDevice(ana, getConversationUrl(team.general));
  const startTime = Date.now();
  await page.clock.setSystemTime(startTime - HOUR_MS);
  await chooseMessageAction(page, 'Renew the domain', 'Remind me');
  await getButton(page, /In 20 minutes/).click();
  await confirmDialog(page, 'Turn on');
  await expect(getVisibleText(page, /^Reminder set/).last()).toBeVisible();
  const loadReminderTime = async () =>
    (await firestore.collection(getSavedMessagesPath(workspaceId, ana.userId)).get()).docs[0]
      ?.get('remindAt')
      .toMillis() ?? 0;
  await expect.poll(loadReminderTime).toBeGreaterThan(startTime + 18 * MINUTE_MS);
  expect(await loadReminderTime()).toBeLessThanOrEqual(Date.now() + 20 * MINUTE_MS);
  expect((await preferencesReference.get()).get('enabledTypes.reminder')).toBe(true);
});
