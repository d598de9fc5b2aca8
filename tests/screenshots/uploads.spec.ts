import { setUploadFault } from '@dev/media/uploadFaults';
import { getStackAddress } from '@dev/stack/stackEnvironment';
import { getUsageReference } from '@functions/common/usage';
import { attachFiles, chooseFiles, createSparseFile, getFixturePath, sendFiles } from '../support/attachments';
import { confirmDialog, getButton, getConversationUrl, getVisibleText, restartApp } from '../support/browser';
import { REFUSAL_PATTERN } from '../support/fixtures';
import { defineScreenshotTest } from '../support/screenshots';

const PHOTO_PATH = getFixturePath('photo-exif-rotated-gps.JPG');

defineScreenshotTest('uploads', async ({ backend, team, expectedErrors, openDevice, captureScreen }) => {
  const { workspaceId } = team;
  expectedErrors.push(REFUSAL_PATTERN);
  await getUsageReference(backend.dependencies.firestore, workspaceId).update({ storageUsedBytes: 9.6e9 });
  const page = await openDevice(team.ana, getConversationUrl(team.general));
  await sendFiles(page, createSparseFile('Launch footage.zip', 500e6), 'All the raw clips');
  await getVisibleText(page, 'Not enough storage').waitFor();
  await captureScreen(page, 'upgrade-prompt');
  await confirmDialog(page, 'Cancel');

  await setUploadFault(getStackAddress(), { workspaceId, mode: 'stall' });
  await sendFiles(page, createSparseFile('Press kit.zip', 40e6));
  await attachFiles(page, [PHOTO_PATH, getFixturePath('audio-speech.mp3')]);
  await page.getByTestId('staged-file').locator('img').waitFor();
  await captureScreen(page, 'uploads');
  await getButton(page, 'Upgrade').click();
  await captureScreen(page, 'plans-storage');

  await restartApp(page, '/settings/profile');
  await chooseFiles(page, PHOTO_PATH, () => getButton(page, 'Add photo').click());
  await getButton(page, 'Remove photo').waitFor();
  await captureScreen(page, 'profile-photo');
});
