import { seedFormattedText } from '@dev/seed/seedFormattedText';
import { getComposer, getConversationUrl, getVisibleText } from '../support/browser';
import { scrollMessageList } from '../support/gestures';
import { defineScreenshotTest } from '../support/screenshots';

defineScreenshotTest('formatted text', async ({ backend, team, openDevice, captureScreen }) => {
  const page = await openDevice(team.ana, getConversationUrl(await seedFormattedText(backend, team)));
  await page.getByRole('link', { name: '@Ana Lee' }).waitFor();
  await captureScreen(page, 'formatted-text');
  await getComposer(page).pressSequentially('Thanks @');
  await captureScreen(page, 'mention-suggestions');
  await getComposer(page).clear();
  await scrollMessageList(page, -2000);
  await getVisibleText(page, 'What’s new in the spring release').waitFor();
  await captureScreen(page, 'link-cards');
});
