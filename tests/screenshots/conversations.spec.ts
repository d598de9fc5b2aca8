import { seedDemoWorkspace } from '@dev/seed/seedDemoWorkspace';
import {
  clickToolbarButton,
  chooseMenuItem,
  getButton,
  getConversationRow,
  getVisibleText,
  restartApp,
  submitMessage,
} from '../support/browser';
import { CONNECTION_ERROR_PATTERN } from '../support/fixtures';
import { defineScreenshotTest } from '../support/screenshots';

defineScreenshotTest('conversations', async ({ backend, team, expectedErrors, openDevice, captureScreen }) => {
  await seedDemoWorkspace(backend, team);
  const page = await openDevice(team.ana);
  await getConversationRow(page, 'launch')
    .getByLabel(/^\d+ unread/)
    .waitFor();
  await captureScreen(page, 'home');
  for (const [name, url] of Object.entries({
    'channel-directory': '/channels',
    'new-channel': '/channels/new',
    'new-dm': '/dms/new',
    profile: '/settings/profile',
    settings: '/settings',
  })) {
    await restartApp(page, url);
    await getButton(page, 'Back').waitFor();
    await captureScreen(page, name);
  }
  await getButton(page, 'Back').click();
  await getConversationRow(page, 'launch').click();
  await getVisibleText(page, 'New messages').waitFor();
  await captureScreen(page, 'conversation');
  await getButton(page, 'Conversation details').click();
  await captureScreen(page, 'conversation-details');
  await page.goBack();

  await submitMessage(page, 'Thank you all');
  await getVisibleText(page, 'Pending').waitFor({ state: 'hidden' });
  await clickToolbarButton(page, 'Thank you all', 'Message actions');
  await captureScreen(page, 'message-menu');
  await chooseMenuItem(page, 'Delete');
  await captureScreen(page, 'confirmation');
  await getButton(page, 'Cancel').click();

  expectedErrors.push(CONNECTION_ERROR_PATTERN);
  await page.context().setOffline(true);
  await submitMessage(page, 'On the train, back in ten minutes');
  await captureScreen(page, 'conversation-offline');
});
