import { readFileSync } from 'node:fs';
import { attachFiles, createSparseFile } from '../support/attachments';
import {
  chooseMessageAction,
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
import { readLocalStorage, typeDraft } from '../support/deviceStorage';
import { CONNECTION_ERROR_PATTERN, expect, REFUSAL_PATTERN, test } from '../support/fixtures';
import { blockServices } from '../support/network';

const listStoredTexts = async (backend, key) => (await backend.listMessages(key)).map(({ text }) => text);

test.beforeEach(({ expectedErrors }) => void expectedErrors.push(CONNECTION_ERROR_PATTERN, REFUSAL_PATTERN));

test('with the backend unreachable, changes are pending, can be corrected, and apply after a restart', async ({
  backend,
  team,
  openDevice,
}) => {
  for (const text of ['Original', 'Obsolete'])
    await backend.insertMessage(team.general, { authorId: team.ana.userId, text });
  const page = await openDevice(team.ana, getConversationUrl(team.general));
  await chooseMessageAction(page, 'Original', 'Edit');
  await expect(getComposer(page)).toHaveValue('Original');
  await getComposer(page).fill('Revised');
  await getButton(page, 'Back').click();
  await confirmDialog(page, 'Cancel');
  await expect(getComposer(page)).toHaveValue('Revised');

  const unblockServices = await blockServices(page);
  await getComposer(page).press('Enter');
  await expect(getMessageRow(page, 'Revised')).toContainText('Pending');
  await chooseMessageAction(page, 'Obsolete', 'Delete');
  await confirmDialog(page, 'Delete');
  await expect(getMessageRow(page, 'Obsolete')).toContainText('Deletion pending');
  for (const text of ['Cancelled', 'Typo']) await submitMessage(page, text);
  await chooseMessageAction(page, 'Cancelled', 'Cancel sending');
  await confirmDialog(page, 'Discard');
  await chooseMessageAction(page, 'Typo', 'Edit');
  await expect(getComposer(page)).toHaveValue('Typo');
  await submitMessage(page, 'Corrected');
  await getButton(page, 'Back').click();
  await expect(getConversationRow(page, 'general')).toContainText(/(Pending|Not sent):\s*Corrected/);

  await page.goto('about:blank');
  await unblockServices();
  await page.goto('/');
  await expect.poll(() => listStoredTexts(backend, team.general)).toEqual(['Revised', '', 'Corrected']);
});

test('Home lists a queued message whose channel was archived meanwhile', async ({ backend, team, openDevice }) => {
  const key = await backend.createChannel(team.workspaceId, 'design', team.ana);
  const page = await openDevice(team.ana, getConversationUrl(key));
  await expect(getVisibleText(page, 'Send the first one.')).toBeVisible();
  await page.context().setOffline(true);
  await submitMessage(page, 'Late feedback');
  await getButton(page, 'Back').click();
  await backend.callFunction(team.ana, 'setChannelArchived', { ...key, isArchived: true });
  await page.context().setOffline(false);
  await getButton(page, 'Review').click();
  await expect(page.getByTestId('unsent-card')).toContainText(/Late feedback.*Not sent. This channel is archived./);

  await backend.callFunction(team.ana, 'setChannelArchived', { ...key, isArchived: false });
  await getButton(page, 'Retry').click();
  await expect(getVisibleText(page, 'Everything is sent')).toBeVisible();
  expect(await listStoredTexts(backend, key)).toEqual(['Late feedback']);
});

test('a draft and its chosen file survive a restart, and a second tab shares them', async ({
  backend,
  team,
  openDevice,
}) => {
  const page = await openDevice(team.ana, getConversationUrl(team.general));
  await attachFiles(page, createSparseFile('plan.zip', 1000));
  await expect.poll(() => readLocalStorage(page)).toContain('plan.zip');
  await restartApp(page);
  await expect(page.getByTestId('staged-file')).toContainText('plan.zip');
  const secondTab = await page.context().newPage();
  await secondTab.goto(getConversationUrl(team.general));
  await expect(secondTab.getByTestId('staged-file')).toContainText('plan.zip');
  await typeDraft(page, 'The plan');
  await expect(getComposer(secondTab)).toHaveValue('The plan');
  await getButton(secondTab, 'Send').click();
  await expect
    .poll(() => backend.listMessages(team.general))
    .toMatchObject([{ text: 'The plan', attachments: [{ name: 'plan.zip' }] }]);
  await expect(page.getByTestId('staged-file')).toHaveCount(0);
});

test('the draft, messages and upload that a format 1 app stored are delivered', async ({
  backend,
  team,
  openDevice,
}) => {
  const fixture = JSON.parse(
    readFileSync('tests/fixtures/format1/device.json', 'utf8')
      .replaceAll('USER_ID', team.ana.userId)
      .replaceAll('WORKSPACE_ID', team.workspaceId)
      .replaceAll('CONVERSATION_ID', team.general.conversationId),
  );
  const page = await openDevice(team.ana, getConversationUrl(team.general));
  await getComposer(page).waitFor();
  await page.evaluate(async ({ values, retainedFiles }) => {
    for (const [key, value] of Object.entries(values)) if (!key.endsWith(':session')) localStorage.setItem(key, value);
    const request = indexedDB.open('halyard-uploads');
    request.onupgradeneeded = () => request.result.createObjectStore('files');
    await new Promise((resolve) => (request.onsuccess = resolve));
    const transaction = request.result.transaction('files', 'readwrite');
    for (const [key, text] of Object.entries(retainedFiles))
      transaction.objectStore('files').put(new Blob([text]), key);
    await new Promise((resolve) => (transaction.oncomplete = resolve));
  }, fixture);

  await restartApp(page);
  await expect
    .poll(() => backend.listMessages(team.general))
    .toMatchObject([
      { text: 'Refused by newer rules' },
      { text: 'Queued offline' },
      { text: 'Queued with a file', attachments: [{ name: 'agenda.txt', sizeBytes: 6 }] },
    ]);
  await expect(getComposer(page)).toHaveValue('Still a draft');
  await getButton(page, 'Send').click();
  await expect.poll(() => listStoredTexts(backend, team.general)).toContain('Still a draft');
});

test('an unsaved edit is kept while another conversation is open beside Home, and over a restart', async ({
  backend,
  team,
  openDevice,
}) => {
  await backend.createChannel(team.workspaceId, 'design', team.ana);
  await backend.insertMessage(team.general, { authorId: team.ana.userId, text: 'Original' });
  const page = await openDevice(team.ana, getConversationUrl(team.general), { viewport: { width: 1280, height: 800 } });
  await chooseMessageAction(page, 'Original', 'Edit');
  await expect(getComposer(page)).toHaveValue('Original');
  await getComposer(page).fill('Revised');
  await getConversationRow(page, 'design').click();
  await expect(getComposer(page)).toHaveValue('');
  await getConversationRow(page, 'general').click();
  await expect(getComposer(page)).toHaveValue('Revised');
  await restartApp(page);
  await expect(getComposer(page)).toHaveValue('Revised');
  await getComposer(page).press('Enter');
  await expect.poll(() => listStoredTexts(backend, team.general)).toEqual(['Revised']);
});
