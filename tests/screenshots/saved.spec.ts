import { seedDemoWorkspace } from '@dev/seed/seedDemoWorkspace';
import {
  clickToolbarButton,
  chooseMenuItem,
  chooseMessageAction,
  getButton,
  getConversationUrl,
  openHomeView,
  restartApp,
} from '../support/browser';
import { expect } from '../support/fixtures';
import { defineScreenshotTest } from '../support/screenshots';

defineScreenshotTest('pins, saved messages and reminders', async ({ backend, team, openDevice, captureScreen }) => {
  const { anaAndBo } = await seedDemoWorkspace(backend, team);
  const text = 'The release checklist is in the shared drive.';
  await backend.insertMessage(anaAndBo, { authorId: team.bo.userId, text, reactions: { '👍': [team.ana.userId] } });
  const page = await openDevice(team.ana);
  await openHomeView(page, 'Saved');
  await getButton(page, /^Reminder set/).waitFor();
  await captureScreen(page, 'saved-messages');
  await getButton(page, /^Reminder set/).click();
  await captureScreen(page, 'reminder');

  await restartApp(page, getConversationUrl(anaAndBo));
  await clickToolbarButton(page, text, 'Message actions');
  await expect(page.getByRole('menuitem').last()).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'full-message-menu');
  await chooseMenuItem(page, 'Save');
  await chooseMessageAction(page, text, 'Pin');
  await getButton(page, 'View').click();
  await page.getByRole('alert').waitFor({ state: 'detached' });
  await captureScreen(page, 'pinned-messages');
});
