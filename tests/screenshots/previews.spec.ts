import { seedConversations } from '@dev/seed/seedConversations';
import { seedMedia } from '@dev/seed/seedMedia';
import { getFixturePath, sendFiles } from '../support/attachments';
import { getButton, getConversationUrl, restartApp } from '../support/browser';
import { startTouch } from '../support/gestures';
import { defineScreenshotTest } from '../support/screenshots';

defineScreenshotTest('previews', async ({ backend, team, openDevice, captureScreen }) => {
  const demo = await seedConversations(backend, team);
  await seedMedia(backend, demo);
  const page = await openDevice(team.ana, getConversationUrl(demo.launch), {
    hasTouch: true,
    permissions: ['microphone'],
  });
  await getButton(page, 'Play Onboarding.mp4').locator('img').waitFor();
  await captureScreen(page, 'previews-video-pdf');
  await getButton(page, 'Play Onboarding.mp4').click();
  await captureScreen(page, 'previews-video-player');

  await restartApp(page, `${getConversationUrl(demo.launch)}/files`);
  await page.getByTestId('file-row').locator('img').first().waitFor();
  await captureScreen(page, 'previews-files');

  await getButton(page, 'Open Press list.csv').last().click();
  await page.getByTestId('document-scroller').waitFor();
  await captureScreen(page, 'previews-text-reader');
  await getButton(page.getByRole('dialog'), 'Close').click();
  await getButton(page, 'Open Launch plan.pdf').last().click();
  await page.getByRole('img', { name: 'Page 1 of 3' }).waitFor();
  await captureScreen(page, 'previews-pdf-reader');

  await restartApp(page, getConversationUrl(demo.design));
  await getButton(page, 'Open Hero, evening.jpg').click();
  await captureScreen(page, 'previews-photo-viewer');
  await getButton(page.getByRole('dialog'), 'Close').click();
  const touch = await startTouch(getButton(page, 'Record a voice message'));
  await captureScreen(page, 'previews-voice-held');
  await touch.moveBy(0, -100);
  await touch.release();
  await captureScreen(page, 'previews-voice-locked');
  await getButton(page, 'Stop recording').click();
  await getButton(page, 'Play Voice message').waitFor();
  await captureScreen(page, 'previews-voice-stopped');

  await restartApp(page, getConversationUrl(demo.anaAndBo));
  for (const name of ['video-portrait-rotated.MOV', 'photo-exif-rotated-gps.JPG']) {
    await sendFiles(page, getFixturePath(name));
    await page.getByTestId('message-row').getByLabel(name).locator('img').waitFor();
  }
  await captureScreen(page, 'previews-rotated');
});
