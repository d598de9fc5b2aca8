import { seedDemoWorkspace } from '@dev/seed/seedDemoWorkspace';
import { chooseMenuItem, getButton, getConversationRow, getVisibleText } from '../support/browser';
import { defineScreenshotTest } from '../support/screenshots';

defineScreenshotTest('notifications', async ({ backend, team, openDevice, captureScreen }) => {
  const page = await openDevice(team.ana, '/notifications');
  await getVisibleText(page, 'No notifications yet').waitFor();
  await captureScreen(page, 'notifications-empty');

  const { launch, anaAndBo } = await seedDemoWorkspace(backend, team);
  const parent = await backend.insertMessage(launch, { authorId: team.ana.userId, text: 'Who writes the changelog?' });
  await backend.insertMessage(launch, { authorId: team.bo.userId, parentId: parent.id, text: 'I’ll take it.' });
  await getVisibleText(page, 'I’ll take it.').waitFor();
  await captureScreen(page, 'notifications');

  await getButton(page, 'Turn on').click();
  await getButton(page, 'Turn on').waitFor({ state: 'hidden' });
  await page.getByRole('tab', { name: /Home/ }).click();
  await getConversationRow(page, 'design')
    .getByLabel(/mention/)
    .waitFor();
  await backend.insertMessage(anaAndBo, { authorId: team.bo.userId, text: 'The changelog is ready for you.' });
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'push-toast');
  await page.getByRole('alert').waitFor({ state: 'hidden' });

  await page.getByRole('tab', { name: /Notifications/ }).click();
  await getButton(page, 'Notification preferences').click();
  await page.getByRole('switch', { name: 'Quiet hours' }).click();
  await page.getByRole('checkbox', { name: 'Sun' }).click();
  await getButton(page, /Pause notifications/).click();
  await chooseMenuItem(page, 'For 2 hours');
  await captureScreen(page, 'notification-preferences');
});
