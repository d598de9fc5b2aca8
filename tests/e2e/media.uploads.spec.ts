import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { setUploadFault } from '@dev/media/uploadFaults';
import { getStackAddress } from '@dev/stack/stackEnvironment';
import { getUsageReference } from '@functions/common/usage';
import { attachFiles, chooseFiles, createSparseFile, getFixturePath, sendFiles } from '../support/attachments';
import {
  confirmDialog,
  getButton,
  getComposer,
  getConversationRow,
  getConversationUrl,
  getMessageRow,
  getVisibleText,
  restartApp,
  submitMessage,
} from '../support/browser';
import { CONNECTION_ERROR_PATTERN, expect, REFUSAL_PATTERN, test } from '../support/fixtures';

const GPS_PHOTO_PATH = getFixturePath('photo-exif-rotated-gps.JPG');
const GPS_VIDEO_PATH = getFixturePath('video-location-tags.mp4');

const createFile = (name, content = name) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(content),
});
const readUsedBytes = async (backend, team) =>
  (await getUsageReference(backend.dependencies.firestore, team.workspaceId).get()).get('storageUsedBytes');
const setFault = ({ workspaceId }, mode, firstPartNumber = 1) =>
  setUploadFault(getStackAddress(), { workspaceId, mode, firstPartNumber });

/** Waits until #general has `fileCount` files, and downloads them as Bo. */
async function downloadFiles(backend, team, fileCount) {
  const listAttachments = async () =>
    (await backend.listMessages(team.general)).flatMap(({ attachments }) => attachments);
  await expect.poll(listAttachments).toHaveLength(fileCount);
  const attachments = await listAttachments();
  const references = attachments.map(({ id }) => ({ variant: 'original', id }));
  const { urls } = await backend.callFunction(team.bo, 'signMediaUrls', { workspaceId: team.workspaceId, references });
  return Promise.all(
    attachments.map(async ({ name }, index) => ({
      name,
      buffer: Buffer.from(await (await fetch(urls[index])).arrayBuffer()),
    })),
  );
}

function recordPartNumbers(page) {
  const partNumbers = [];
  page.on('request', (request) => {
    if (request.method() === 'PUT') partNumbers.push(Number(new URL(request.url()).searchParams.get('partNumber')));
  });
  return partNumbers;
}

let page;

test.beforeEach(async ({ team, openDevice }) => {
  page = await openDevice(team.ana, getConversationUrl(team.general));
});

test('an upload beyond the quota is refused with an upgrade option, and resumes after it @acceptance-11', async ({
  backend,
  team,
  expectedErrors,
}) => {
  expectedErrors.push(REFUSAL_PATTERN);
  await getUsageReference(backend.dependencies.firestore, team.workspaceId).update({ storageUsedBytes: 9.9e9 });
  const partNumbers = recordPartNumbers(page);
  await attachFiles(page, createSparseFile('oversized.zip', 2e9 + 1));
  await expect(getVisibleText(page, 'A file can be up to 2 GB.')).toBeVisible();

  await sendFiles(page, createSparseFile('footage.zip', 500e6));
  await expect(page.getByRole('dialog')).toContainText('Not enough storage');
  await confirmDialog(page, 'Upgrade');
  await expect(getVisibleText(page, '9.9 GB of 10 GB used')).toBeVisible();
  expect([partNumbers, await readUsedBytes(backend, team), await backend.listMessages(team.general)]).toEqual([
    [],
    9.9e9,
    [],
  ]);

  // The transfer itself uses a small file.
  await page.goBack();
  await getButton(page, 'Discard').click();
  await confirmDialog(page, 'Discard');
  await getUsageReference(backend.dependencies.firestore, team.workspaceId).update({ storageUsedBytes: 10e9 });
  await sendFiles(page, createSparseFile('stills.zip', 1e6));
  await confirmDialog(page, 'Upgrade');
  await getButton(page, /^Buy Plus monthly/).click();
  await expect(getVisibleText(page, 'stills.zip')).toBeVisible();
  await expect.poll(() => backend.listMessages(team.general)).toHaveLength(1);
  expect(await readUsedBytes(backend, team)).toBe(10e9 + 1e6);
});

test('chosen, pasted and dropped files keep their names and bytes, and a photo loses its GPS position', async ({
  backend,
  team,
}) => {
  const files = [
    createFile('Отчёт 報告.pdf'),
    createFile('100%.png', readFileSync('assets/logo.png')),
    createFile('The "final" one.TXT'),
    createFile('empty.txt', ''),
  ];
  await attachFiles(page, [...files, createFile('mistake.txt')]);
  await getButton(page, 'Remove mistake.txt').click();
  await getComposer(page).evaluate((input) => {
    const createTransfer = (name) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([name], name));
      return transfer;
    };
    input.dispatchEvent(new ClipboardEvent('paste', { bubbles: true, clipboardData: createTransfer('pasted.txt') }));
    input.dispatchEvent(new DragEvent('drop', { bubbles: true, dataTransfer: createTransfer('dropped.txt') }));
  });
  await expect(page.getByTestId('staged-file')).toHaveCount(6);
  await submitMessage(page, 'For the review');
  expect(await downloadFiles(backend, team, 6)).toEqual(
    [...files, createFile('pasted.txt'), createFile('dropped.txt')].map(({ name, buffer }) => ({ name, buffer })),
  );

  await attachFiles(page, GPS_PHOTO_PATH, 'Photo');
  await page.getByTestId('staged-file').locator('img').waitFor();
  await getButton(page, 'Send').click();
  const photo = (await downloadFiles(backend, team, 7)).at(-1);
  const { exif, width, height } = await sharp(photo.buffer).metadata();
  expect([photo.name, exif, height > width]).toEqual(['photo-exif-rotated-gps.JPG', undefined, true]);
  await getButton(page, 'Back').click();
  await expect(getConversationRow(page, 'general')).toContainText('You: Photo');
});

test('a stalled upload lets text pass and can be cancelled, and a failed one resumes', async ({
  backend,
  team,
  expectedErrors,
}) => {
  expectedErrors.push(/status of 503/);
  const filePath = createSparseFile('two-parts.zip', 10e6);
  await setFault(team, 'stall');
  await sendFiles(page, filePath, 'Stalled');
  await expect(getMessageRow(page, 'Stalled')).toContainText('Uploading');
  await submitMessage(page, 'Text passes');
  await expect.poll(() => backend.listMessages(team.general)).toMatchObject([{ text: 'Text passes' }]);
  await getButton(page, 'Cancel upload').click();
  await confirmDialog(page, 'Discard');
  await expect(getMessageRow(page, 'Stalled')).toHaveCount(0);
  await expect(getComposer(page)).toHaveValue('Stalled');
  await expect.poll(() => readUsedBytes(backend, team)).toBe(0);

  await setFault(team, 'fail', 2);
  await sendFiles(page, filePath, 'Failed');
  await expect(getMessageRow(page, 'Failed')).toContainText('Not sent. The upload failed.');
  await expect(getMessageRow(page, 'Failed')).not.toContainText('Pending');
  await setFault(team, 'none');
  const partNumbers = recordPartNumbers(page);
  await getButton(page, 'Retry').click();
  expect((await downloadFiles(backend, team, 1))[0].buffer.length).toBe(10e6);
  expect([partNumbers, await readUsedBytes(backend, team)]).toEqual([[2], 10e6]);
});

test('files sent offline survive a restart, and arrive once, with previews and without a location', async ({
  backend,
  team,
  expectedErrors,
}) => {
  expectedErrors.push(CONNECTION_ERROR_PATTERN, REFUSAL_PATTERN);
  await getComposer(page).waitFor();
  await page.context().setOffline(true);
  await sendFiles(page, [GPS_PHOTO_PATH, GPS_VIDEO_PATH, getFixturePath('document-7-pages.pdf')], 'From the train');
  await expect(getMessageRow(page, 'From the train')).toContainText('Waiting to upload');
  await setFault(team, 'stall');
  await page.context().setOffline(false);
  await expect(getMessageRow(page, 'From the train')).toContainText(/Uploading · [1-9]/);
  await restartApp(page, 'about:blank');
  await setFault(team, 'none');
  await page.goto(getConversationUrl(team.general));
  const [, { buffer: video }] = await downloadFiles(backend, team, 3);
  expect([video.length, video.includes('+48.8584')]).toEqual([readFileSync(GPS_VIDEO_PATH).length, false]);
  const attachments = ['image', 'video', 'pdf'].map((kind) => ({ kind, hasThumbnail: true }));
  expect(await backend.listMessages(team.general)).toMatchObject([{ attachments }]);
  await expect(getMessageRow(page, 'From the train')).toContainText('7 pages');
  await expect(getMessageRow(page, 'From the train')).not.toContainText('Pending');
});

test('a profile photo is set and removed', async () => {
  await restartApp(page, '/settings/profile');
  await chooseFiles(page, GPS_PHOTO_PATH, () => getButton(page, 'Add photo').click());
  const photos = page.locator('img[src*="/avatars/"]').filter({ visible: true });
  await expect(photos.last()).toHaveJSProperty('naturalHeight', 384);
  await getButton(page, 'Remove photo').click();
  await expect(photos).toHaveCount(0);
});
