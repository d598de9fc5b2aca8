import { readFile, writeFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';
import { createAudio } from '@dev/seed/demoFiles';
import { postFiles } from '@dev/seed/seedAttachments';
import { getFixturePath, sendFiles } from '../support/attachments';
import { getButton, getConversationUrl, getMessageRow, restartApp } from '../support/browser';
import { expect, REFUSAL_PATTERN, test } from '../support/fixtures';
import { createLargeVideo } from '../support/largeVideo';

async function readThumbnail(control: Locator) {
  const image = control.locator('img');
  await expect.poll(() => image.evaluate((element: HTMLImageElement) => element.naturalWidth)).toBeGreaterThan(0);
  const response = await fetch(await image.getAttribute('src'));
  const { data, info } = await sharp(await response.arrayBuffer())
    .raw()
    .toBuffer({ resolveWithObject: true });
  return {
    aspectRatio: info.width / info.height,
    distinctValueCount: new Set(data).size,
    getColor: (x: number, y: number) => {
      const [red, , blue] = data.subarray(
        (Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) * info.channels,
      );
      return { red, blue };
    },
  };
}

function getVideoPosition(page: Page) {
  return page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
}

test('a video shows a frame and its length, and streams @acceptance-06', async ({ team, openDevice }) => {
  const [anaPage, boPage] = await Promise.all(
    [team.ana, team.bo].map((account) => openDevice(account, getConversationUrl(team.general))),
  );
  await sendFiles(
    anaPage,
    ['video-45s.mp4', 'video-portrait-rotated.MOV', 'photo-exif-rotated-gps.JPG'].map(getFixturePath),
    'From the shoot',
  );

  const video = getButton(boPage, 'Play video-45s.mp4');
  await expect(video).toContainText('0:45');
  expect((await readThumbnail(video)).distinctValueCount).toBeGreaterThan(50);
  const rotatedVideo = getButton(boPage, 'Play video-portrait-rotated.MOV');
  await expect(rotatedVideo).toContainText('0:03');
  expect((await readThumbnail(rotatedVideo)).aspectRatio).toBeCloseTo(9 / 16);
  expect((await readThumbnail(getButton(boPage, 'Open photo-exif-rotated-gps.JPG'))).aspectRatio).toBeCloseTo(3 / 4);

  const mediaResponse = boPage.waitForResponse((response) => response.request().resourceType() === 'media');
  await video.press('Enter');
  expect((await mediaResponse).status()).toBe(206);
  await expect.poll(() => getVideoPosition(boPage)).toBeGreaterThan(0);

  await getButton(boPage, 'Previous').click();
  const photo = boPage.getByRole('img', { name: 'photo-exif-rotated-gps.JPG' });
  await expect(photo).toHaveJSProperty('naturalHeight', 800);
  const { width } = await photo.boundingBox();
  await getButton(boPage, 'Zoom in').click();
  await expect.poll(async () => (await photo.boundingBox()).width).toBeCloseTo(width * 2);
  const download = boPage.waitForEvent('download');
  await getButton(boPage, 'Save').click();
  expect((await download).suggestedFilename()).toBe('photo-exif-rotated-gps.JPG');
  await boPage.keyboard.press('Escape');
  await expect(boPage.getByRole('dialog')).toBeHidden();
  await expect(video).toBeFocused();
});

test('a PDF shows its first page and page count, and is listed in Files @acceptance-07', async ({
  team,
  openDevice,
}) => {
  const url = getConversationUrl(team.general);
  const [anaPage, boPage] = await Promise.all([team.ana, team.bo].map((account) => openDevice(account, url)));
  await sendFiles(
    anaPage,
    ['document-7-pages.pdf', 'document-jpeg2000.pdf', 'document-truncated.pdf'].map(getFixturePath),
  );

  const pdf = getButton(boPage, 'Open document-7-pages.pdf');
  await expect(pdf).toContainText('7 pages · 2.7 KB');
  const { red, blue } = (await readThumbnail(pdf)).getColor(0.9, 0.03);
  expect(blue - red).toBeGreaterThan(100);
  const scanColor = (await readThumbnail(getButton(boPage, 'Open document-jpeg2000.pdf'))).getColor(0.5, 0.5);
  expect(scanColor.blue - scanColor.red).toBeGreaterThan(100);
  const truncatedFileButton = getButton(boPage, 'Download document-truncated.pdf');
  await expect(truncatedFileButton).toContainText('PDF · 600 B');
  await expect(truncatedFileButton.locator('img')).toHaveCount(0);
  const download = boPage.waitForEvent('download');
  await pdf.click();
  await getButton(boPage, 'Save').click();
  expect(await readFile(await (await download).path())).toEqual(await readFile(getFixturePath('document-7-pages.pdf')));

  await restartApp(boPage, `${url}/files`);
  await expect(boPage.getByTestId('file-row')).toHaveCount(3);
  await boPage.getByRole('tab', { name: 'Media' }).click();
  await expect(boPage.getByText('No files here yet')).toBeVisible();
  await boPage.getByRole('tab', { name: 'Docs' }).click();
  await getButton(boPage, 'Show document-7-pages.pdf in the conversation').click();
  await expect(boPage.getByTestId('message-highlight')).toBeVisible();
});

test('audio shows a waveform and its length, seeks, and plays one clip at a time', async ({
  backend,
  team,
  openDevice,
}, testInfo) => {
  const largeFilePath = testInfo.outputPath('large.wav');
  await writeFile(largeFilePath, (await createAudio('large.wav', 'audio', 125)).content);
  const page = await openDevice(team.ana, getConversationUrl(team.general));
  await sendFiles(
    page,
    [largeFilePath, ...['audio-speech.mp3', 'audio-speech.m4a', 'audio-no-duration.webm'].map(getFixturePath)],
    'Takes',
  );
  await expect.poll(() => backend.listMessages(team.general)).toHaveLength(1);
  const [{ attachments }] = await backend.listMessages(team.general);
  for (const { waveform } of attachments) expect(new Set(waveform).size).toBeGreaterThan(5);

  await restartApp(page);
  const controls = getMessageRow(page, 'Takes').getByTestId('audio-controls');
  await expect(controls).toContainText(['2:05', '0:05', '0:05', '0:05']);
  await controls.first().getByRole('slider').click();
  await expect(controls.first()).toContainText(/1:0[1-4]/);
  await getButton(controls.first(), 'Playback speed 1×').click();
  await getButton(page, 'Play large.wav').click();
  await expect(controls.first()).toContainText(/1:(0[5-9]|[1-5]\d)1\.5×/);
  await getButton(page, 'Play audio-speech.mp3').click();
  await expect(getButton(page, /^Pause/)).toHaveAccessibleName('Pause audio-speech.mp3');
  await expect(getButton(page, /^Pause/)).toHaveCount(0);
  await expect(controls.getByRole('alert')).toHaveCount(0);
});

test('a video resumes at its position when its URL expires', async ({ backend, team, expectedErrors, openDevice }) => {
  expectedErrors.push(REFUSAL_PATTERN, /net::ERR_/);
  await postFiles(backend, team.bo, team.general, [await createLargeVideo(83, 60e6)]);
  const page = await openDevice(team.ana, getConversationUrl(team.general));
  const tile = getButton(page, 'Play All hands.mp4');
  await expect(tile).toContainText('1:02:15');
  await tile.click();
  await expect.poll(() => getVideoPosition(page)).toBeGreaterThan(0);

  // The store rejects every range until the app requests a new URL.
  const { pathname } = new URL(await page.locator('video').getAttribute('src'));
  let isRenewed = false;
  page.on('request', (request) => (isRenewed ||= request.url().includes('signMediaUrls')));
  await page.route(
    (url) => url.pathname === pathname,
    (route) => (isRenewed ? route.continue() : route.fulfill({ status: 403 })),
  );
  await page.locator('video').evaluate((video: HTMLVideoElement) => (video.currentTime = 3000));
  await expect.poll(() => getVideoPosition(page)).toBeGreaterThan(3000.2);
  expect(isRenewed).toBe(true);
});
