import { getButton, getConversationUrl, getVisibleText, openHomeView, submitMessage } from '../support/browser';
import { CONNECTION_ERROR_PATTERN, REFUSAL_PATTERN } from '../support/fixtures';
import { defineScreenshotTest } from '../support/screenshots';

defineScreenshotTest('unsent messages', async ({ backend, team, expectedErrors, openDevice, captureScreen }) => {
  expectedErrors.push(CONNECTION_ERROR_PATTERN, REFUSAL_PATTERN);
  const key = await backend.createChannel(team.workspaceId, 'design', team.ana);
  const page = await openDevice(team.ana, getConversationUrl(key));
  await getVisibleText(page, 'Send the first one.').waitFor();
  await page.context().setOffline(true);
  await submitMessage(page, 'The comparison table could start collapsed on phones.');
  await getVisibleText(page, /^Pending$/).waitFor();
  if (await getButton(page, 'Back').isVisible()) await getButton(page, 'Back').click();
  await openHomeView(page, 'Unsent');
  await captureScreen(page, 'unsent-pending');

  await backend.callFunction(team.ana, 'setChannelArchived', { ...key, isArchived: true });
  await page.context().setOffline(false);
  await getVisibleText(page, 'This channel is archived.').waitFor();
  await captureScreen(page, 'unsent-refused');
});
