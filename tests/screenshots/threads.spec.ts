import { seedConversations } from '@dev/seed/seedConversations';
import { seedThreads } from '@dev/seed/seedThreads';
import {
  clickToolbarButton,
  chooseMenuItem,
  chooseMessageAction,
  getButton,
  getMessageRow,
  openHomeView,
} from '../support/browser';
import { defineScreenshotTest } from '../support/screenshots';

const QUOTING_TEXT = 'This is done and live.';

defineScreenshotTest('threads', async ({ backend, team, openDevice, captureScreen }) => {
  await seedThreads(backend, await seedConversations(backend, team));
  const page = await openDevice(team.ana);
  const closeSheet = async () => {
    await getButton(page.getByRole('dialog'), 'Close').click();
    await page.getByRole('dialog').waitFor({ state: 'detached' });
  };
  await openHomeView(page, 'Threads');
  await page.getByTestId('thread-row').getByLabel('2 unread').waitFor();
  await captureScreen(page, 'threads-home');
  await page.getByTestId('thread-row').click();
  await getMessageRow(page, 'Fixed, thank you.').waitFor();
  await captureScreen(page, 'threads-thread');
  await getButton(page, 'Show in conversation').click();
  await chooseMessageAction(page, QUOTING_TEXT, 'Quote');
  await captureScreen(page, 'threads-quote');

  await getButton(getMessageRow(page, QUOTING_TEXT), 'Add reaction').click();
  await getButton(page, 'Grinning Face').waitFor();
  await captureScreen(page, 'threads-emoji-picker');
  await closeSheet();
  await chooseMessageAction(page, QUOTING_TEXT, 'See who reacted');
  await captureScreen(page, 'threads-reaction-details');
  await closeSheet();
  await clickToolbarButton(page, QUOTING_TEXT, 'Message actions');
  await captureScreen(page, 'threads-menu');
  await chooseMenuItem(page, 'Forward');
  await getButton(page, 'Send to design').click();
  await getButton(page, 'Sent to design').waitFor();
  await captureScreen(page, 'threads-forward');
});
