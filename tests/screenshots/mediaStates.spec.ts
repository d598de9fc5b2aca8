import { range } from 'es-toolkit';
import { GENERAL_CHANNEL_ID } from '@domain/conversations/conversation';
import { drawHarbour } from '@dev/seed/demoArtwork';
import { createAudio, createPhoto } from '@dev/seed/demoFiles';
import { postFiles } from '@dev/seed/seedAttachments';
import { attachFiles, sendFiles } from '../support/attachments';
import { getButton, getConversationUrl, getVisibleText, restartApp } from '../support/browser';
import { CONNECTION_ERROR_PATTERN } from '../support/fixtures';
import { defineScreenshotTest } from '../support/screenshots';

const LONG_NAME = 'Quarterly planning review with the regional partners, final version';
const UNBROKEN_NAME = 'Donaudampfschifffahrtsgesellschaftskapitänsmützenabzeichenentwurf';
const ARABIC_NAME = 'تقرير المبيعات للربع الأول (نسخة نهائية)';
/** expo-audio and expo-video do not handle the rejection of `play()`. */
const PLAY_REJECTION_PATTERN = /no supported source was found/;

const createChosenFile = (name: string) => ({ name, mimeType: 'text/plain', buffer: Buffer.from(name) });

defineScreenshotTest('media states', async ({ backend, team, expectedErrors, openDevice, captureScreen }) => {
  expectedErrors.push(CONNECTION_ERROR_PATTERN, PLAY_REJECTION_PATTERN);
  const sender = await backend.createAccount('عبد الرحمن بن محمد بن خلدون الحضرمي الإشبيلي');
  const workspaceId = await backend.createWorkspace('Harbour', team.ana, [sender]);
  const general = { workspaceId, conversationId: GENERAL_CHANNEL_ID };
  const page = await openDevice(team.ana, `${getConversationUrl(general)}/files`);
  await getVisibleText(page, 'No files here yet').waitFor();
  await captureScreen(page, 'media-files-empty');

  const photo = await createPhoto(`${LONG_NAME}.jpg`, drawHarbour(['#312e81', '#f97362', '#f59e0b'], '#1e1b4b'));
  const damagedContent = Buffer.from('damaged');
  const damagedVideo = { name: `${ARABIC_NAME}.mp4`, mime: 'video/mp4', content: damagedContent };
  const damagedAudio = { ...(await createAudio(`${LONG_NAME}.wav`, 'audio', 3)), content: damagedContent };
  await postFiles(backend, sender, general, [
    ...range(2).map(() => photo),
    { ...damagedVideo, metadata: { kind: 'video', width: 16, height: 9, durationSec: 3725 } },
  ]);
  const documents = [`${UNBROKEN_NAME}.docx`, `${ARABIC_NAME}.xlsx`].map((name) => ({ name, content: photo.content }));
  await postFiles(backend, sender, general, [...documents, damagedAudio], { text: 'هذه ملفات الاجتماع، شكرًا!' });
  await postFiles(backend, sender, general, [await createAudio('Voice message.wav', 'voice', 12)]);
  await getButton(page.getByTestId('file-row'), 'Play Voice message').waitFor();
  await captureScreen(page, 'media-files-long-names');

  await restartApp(page, getConversationUrl(general));
  await getButton(page, /^Play .*\.mp4/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'media-grid');
  await getButton(page, /^Play .*\.mp4/).click();
  await getVisibleText(page, /can’t be opened here/).waitFor();
  await captureScreen(page, 'media-video-error');
  await page.evaluate(() => halyardTestControls.preloadComponents());
  await page.context().setOffline(true);
  await getButton(page, 'Next').click();
  await getVisibleText(page.getByRole('dialog'), /offline/).waitFor();
  await captureScreen(page, 'media-photo-offline');
  await page.keyboard.press('Escape');

  await getButton(page, `Play ${damagedAudio.name}`).click();
  await page.getByTestId('audio-controls').getByRole('alert').waitFor();
  await getButton(page, 'Record a voice message').click();
  await getVisibleText(page, /blocking the microphone/).waitFor();
  await captureScreen(page, 'media-audio-errors');
  await getButton(page.getByRole('status'), 'Close').click();

  await sendFiles(page, createChosenFile(`${UNBROKEN_NAME}.txt`));
  await attachFiles(page, [`${ARABIC_NAME}.txt`, `${LONG_NAME}.txt`].map(createChosenFile));
  await getVisibleText(page, 'Waiting to upload').waitFor();
  await captureScreen(page, 'media-upload-offline');
});
