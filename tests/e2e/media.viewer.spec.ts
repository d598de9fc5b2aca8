import { readFile } from 'node:fs/promises';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import { drawHarbour } from '@dev/seed/demoArtwork';
import { createPhoto } from '@dev/seed/demoFiles';
import { postFiles } from '@dev/seed/seedAttachments';
import { getFixturePath } from '../support/attachments';
import { getButton, getConversationUrl } from '../support/browser';
import { expect, test } from '../support/fixtures';
import { startTouch } from '../support/gestures';

test('a PDF and a log open in the app, and a failed file server can be retried', async ({
  backend,
  team,
  expectedErrors,
  openDevice,
}) => {
  expectedErrors.push(/status of 503/);
  const logLines = range(3000).map((index) => `\u001b[31mERROR\u001b[0m <b>request ${index}</b>`);
  await postFiles(backend, team.bo, team.general, [
    {
      name: 'Plan.pdf',
      mime: 'application/pdf',
      content: await readFile(getFixturePath('document-7-pages.pdf')),
      metadata: { kind: 'pdf', pageCount: 7 },
    },
    { name: 'server.log', content: Buffer.from(logLines.join('\r\n')) },
    { name: 'backup.zip', content: Buffer.from('PK') },
  ]);
  const page = await openDevice(team.ana, getConversationUrl(team.general));
  const viewer = page.getByRole('dialog');
  await expect(page.getByTestId('text-excerpt')).toContainText('ERROR <b>request 3</b>');
  await getButton(page, 'Open server.log').click();
  await expect(viewer).toContainText('ERROR <b>request 40</b>');
  await getButton(viewer, 'Close').click();

  let isFailing = true;
  await page.route(/X-Amz-Signature/, (route) =>
    isFailing ? route.fulfill({ status: 503, headers: { 'Access-Control-Allow-Origin': '*' } }) : route.continue(),
  );
  await getButton(page, 'Download backup.zip').click();
  await expect(page.getByRole('alert')).toContainText('The file server isn’t responding');
  isFailing = false;
  const download = page.waitForEvent('download');
  await getButton(page, 'Try again').click();
  expect((await download).suggestedFilename()).toBe('backup.zip');

  isFailing = true;
  await getButton(page, 'Open Plan.pdf').click();
  await expect(viewer).toContainText('The file server isn’t responding');
  isFailing = false;
  await getButton(viewer, 'Try again').click();
  await expect(viewer.getByRole('img', { name: 'Page 1 of 7' })).toBeInViewport();
  await expect(viewer.getByTestId('pdf-page').first()).toContainText(/\w/);
  await viewer.getByTestId('document-scroller').press('End');
  await expect(viewer.getByRole('img', { name: 'Page 7 of 7' })).toBeInViewport();
  await expect(viewer.getByText('Page 7 of 7', { exact: true }).last()).toBeVisible();
});

test('photos step by swipe and arrow key, transparency is legible, and Back closes only the viewer', async ({
  backend,
  team,
  openDevice,
}) => {
  const size = { width: 200, height: 200 };
  const logo = await sharp({ create: { ...size, channels: 4, background: '#0000' } })
    .png()
    .toBuffer();
  await postFiles(backend, team.bo, team.general, [
    await createPhoto('Harbour.jpg', drawHarbour(['#1E9CF0', '#C5E8F7', '#ffffff'], '#0a72c4')),
    { name: 'Logo.png', mime: 'image/png', content: logo, metadata: { kind: 'image', ...size } },
  ]);
  const page = await openDevice(team.ana, getConversationUrl(team.general), { hasTouch: true });
  const viewer = page.getByRole('dialog');
  const photoArea = page.getByTestId('photo-area');
  await getButton(page, 'Open Harbour.jpg').tap();
  const touch = await startTouch(photoArea);
  for (const deltaX of [-30, -70, -120]) await touch.moveBy(deltaX, 0);
  await touch.release();
  await expect(viewer).toHaveAccessibleName('Logo.png');
  const readCenterLevel = async () => {
    const { data, info } = await sharp(await photoArea.screenshot())
      .greyscale()
      .raw()
      .toBuffer({ resolveWithObject: true });
    return data[Math.floor(info.height / 2) * info.width + Math.floor(info.width / 2)];
  };
  await expect.poll(readCenterLevel).toBeCloseTo(147, -1);
  await page.keyboard.press('ArrowLeft');
  await expect(viewer).toHaveAccessibleName('Harbour.jpg');

  await page.goBack();
  await expect(viewer).toBeHidden();
  await expect(page).toHaveURL(getConversationUrl(team.general));
  await getButton(page, 'Open Logo.png').tap();
  await getButton(viewer, 'Close').tap();
  await expect.poll(() => page.evaluate(() => history.state.isViewer)).toBeUndefined();
});
