import { seedConversations } from '@dev/seed/seedConversations';
import { seedDecisions } from '@dev/seed/seedDecisions';
import { seedMeetingNotes } from '@dev/seed/seedMeetingNotes';
import { getButton, getConversationUrl, restartApp } from '../support/browser';
import { defineScreenshotTest } from '../support/screenshots';
import { getTaskRow } from '../support/tasks';

defineScreenshotTest('decisions', async ({ backend, team, openDevice, captureScreen }) => {
  const demo = await seedConversations(backend, team);
  await seedDecisions(backend, demo);
  await seedMeetingNotes(backend, demo);
  const url = getConversationUrl(demo.launch);
  const page = await openDevice(team.ana, `${url}?tab=decisions`);
  await getButton(page, '2 of 3 tasks done').waitFor();
  await captureScreen(page, 'decisions-list');
  await getButton(page, /^No launch video/).click();
  await getTaskRow(page, 'upgrade guide').waitFor();
  await captureScreen(page, 'decisions-details');

  await restartApp(page, `${url}?tab=meetings`);
  await getButton(page, /^Review/).waitFor();
  await captureScreen(page, 'decisions-meetings');
  await getButton(page, /^Review/).click();
  await page.getByTestId('review-item').waitFor();
  await captureScreen(page, 'decisions-review');

  await restartApp(page, '/tasks');
  await page.getByRole('tab', { name: 'Team' }).click();
  await getTaskRow(page, 'upgrade guide').waitFor();
  await captureScreen(page, 'decisions-team-tasks');
});
