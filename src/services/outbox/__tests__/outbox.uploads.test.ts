import AsyncStorage from '@react-native-async-storage/async-storage';
import { DomainError } from '@domain/common/errors';
import format1Device from '../../../../tests/fixtures/format1/device.json';
import { createOutgoingMessage, TEST_CONVERSATION } from '../../../../tests/support/memoryMessageServer';
import { createOutboxDevice, listStatuses } from '../../../../tests/support/memoryOutbox';
import { subscribeToExternalStorageChanges } from '../../common/storageEvents';
import { UserStorage } from '../../common/userStorage';
import { buildPreview } from '../../media/previews/filePreview';
import { generatePreview } from '../../media/previews/generatePreview';
import { attachFile } from '../../media/uploads/messageFiles';
import { StagedFileStore } from '../../media/uploads/stagedFiles';
import { DraftStore } from '../../messages/draftStore';
import { migrateDeviceStorage } from '../../session/deviceMigrations';

jest.useFakeTimers();
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('../../common/storageEvents');
jest.mock('../../media/localFiles', () => ({}));
jest.mock('../../media/previews/generatePreview', () => ({ generatePreview: jest.fn() }));
jest.mock('../../media/uploads/videoLocation', () => ({
  removeVideoLocation: async (video) => ({ ...video, patches: [] }),
}));

const timelineKey = { ...TEST_CONVERSATION, parentId: null };
const file = { name: 'notes.txt', mime: 'text/plain', sizeBytes: 10, uri: 'file:///notes.txt' };
const waitForAbort = ({ signal }) => new Promise((resolve) => signal.addEventListener('abort', () => resolve(0)));
const prepareFile = async (chosenFile) => ({ file: chosenFile, preview: buildPreview({}) });

let device, server, network, outbox;
const listCalledNames = () => server.callFunction.mock.calls.map(([name]) => name);
const cancelMessage = (messageId, tab = outbox) => tab.deleteMessage({ ...timelineKey, messageId });
const enqueueFile = (id, isIncomplete = false) =>
  outbox.enqueueMessage(
    attachFile(createOutgoingMessage(id), `file-${id}`, { file, preview: { ...buildPreview({}), isIncomplete } }),
  );

async function restartApp() {
  outbox.dispose();
  network.isOnline = true;
  outbox = await device.startOutbox();
  await jest.runAllTimersAsync();
}

async function dispatchStorageEvents() {
  for (const key of await AsyncStorage.getAllKeys())
    for (const [onChange] of subscribeToExternalStorageChanges.mock.calls) onChange(key);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  generatePreview.mockReset();
  subscribeToExternalStorageChanges.mockClear();
  await AsyncStorage.clear();
  device = createOutboxDevice();
  ({ server, network } = device);
  outbox = await device.startOutbox();
});
afterEach(() => outbox.dispose());

test('a stalled upload times out, and a slow one that makes progress does not', async () => {
  server.sendPart.mockImplementation(waitForAbort);
  await enqueueFile('m1');
  await jest.runAllTimersAsync();
  expect([listStatuses(outbox), server.sendPart.mock.calls.length]).toEqual([['m1 rejected upload-stalled'], 3]);

  server.sendPart.mockImplementation(async ({ onProgress, signal }) => {
    for (const sentBytes of [2, 4, 6, 8])
      await new Promise((resolve) => setTimeout(() => resolve(onProgress(sentBytes)), 15_000));
    return signal.aborted ? 0 : 200;
  });
  await outbox.retryEntry('m1');
  await jest.runAllTimersAsync();
  expect(server.listTexts()).toEqual(['m1']);
});

test('interruptions do not accumulate while each attempt stores a part', async () => {
  const missingParts = [0, 2, 4, 6, 8].map((offset) => ({ variant: 'original', offset, sizeBytes: 2, url: '' }));
  server.reservedIds.add('file-m1');
  let acceptedOffset;
  server.callFunction.mockImplementation(async () => {
    acceptedOffset = missingParts[0]?.offset;
    return { missingParts: [...missingParts] };
  });
  server.sendPart.mockImplementation(async ({ offset }) =>
    offset === acceptedOffset && missingParts.shift() ? 200 : 503,
  );
  await enqueueFile('m1');
  await jest.runAllTimersAsync();
  expect([server.listTexts(), listCalledNames().filter((name) => name === 'startUpload').length]).toEqual([['m1'], 5]);
});

test('a part that is accepted again does not count as progress', async () => {
  const startUpload = server.callFunction.getMockImplementation();
  server.callFunction.mockImplementation((name, request) =>
    name === 'completeUpload' ? Promise.reject(new DomainError('upload-failed')) : startUpload(name, request),
  );
  await enqueueFile('m1');
  await jest.runAllTimersAsync();
  expect([listStatuses(outbox), server.sendPart.mock.calls.length]).toEqual([['m1 rejected upload-failed'], 3]);
});

test('a refusal is not repeated, and does not block later messages', async () => {
  server.callFunction.mockRejectedValueOnce(new DomainError('storage-quota-exceeded'));
  await enqueueFile('m1');
  await enqueueFile('m2');
  await jest.runAllTimersAsync();
  expect([listStatuses(outbox), server.listTexts()]).toEqual([['m1 rejected storage-quota-exceeded'], ['m2']]);
});

test('text does not wait for an upload, whose caption can be corrected meanwhile', async () => {
  server.sendPart.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 1000, 200)));
  await enqueueFile('m1');
  await jest.advanceTimersByTimeAsync(100);
  await outbox.enqueueMessage(createOutgoingMessage('m2'));
  await outbox.editMessage({ ...timelineKey, messageId: 'm1' }, { text: 'Corrected', mentions: [] }, null);
  await jest.runAllTimersAsync();
  expect([server.listTexts(), server.sendPart.mock.calls.length]).toEqual([['m2', 'Corrected'], 1]);
});

test('messages that were queued offline are sent in order after a restart', async () => {
  network.isOnline = false;
  for (const id of ['m2', 'm1']) await enqueueFile(id);
  await restartApp();
  expect([server.listTexts(), await device.listStoredKeys()]).toEqual([['m2', 'm1'], []]);
});

test('a file stays until its message is acknowledged, and is uploaded again if its reservation has expired', async () => {
  server.stallWrites();
  await enqueueFile('m1');
  await jest.advanceTimersByTimeAsync(100);
  expect([listCalledNames(), device.retainedFiles.size]).toEqual([['startUpload', 'completeUpload'], 1]);

  server.reservedIds.clear();
  server.connection = Promise.resolve();
  await restartApp();
  expect([server.listTexts(), await device.listStoredKeys()]).toEqual([['m1'], []]);
});

test('a message whose file was lost in a restart stays, and continues with the same file only', async () => {
  network.isOnline = false;
  await enqueueFile('m1');
  device.retainedFiles.clear();
  await restartApp();
  const chosenFile = { ...file, uri: 'file:///chosen/notes.txt' };
  for (const replacement of [{ ...chosenFile, sizeBytes: 11 }, chosenFile]) {
    expect(listStatuses(outbox)).toEqual(['m1 rejected file-unavailable']);
    await outbox.retryEntry('m1', [replacement]);
    await jest.runAllTimersAsync();
  }
  expect(server.listTexts()).toEqual(['m1']);
  // The replacement has passed through the removal of a video's location.
  expect(server.sendPart.mock.lastCall[0].file).toEqual({ ...chosenFile, patches: [] });
});

test('an incomplete preview is made before the reservation, and only once', async () => {
  const pdfPreview = buildPreview({ kind: 'pdf', pageCount: 7 }, { ...file, sizeBytes: 3 });
  generatePreview.mockResolvedValueOnce({ ...buildPreview({}), isIncomplete: true }).mockResolvedValueOnce(pdfPreview);
  server.sendPart.mockImplementationOnce(waitForAbort);
  await enqueueFile('m1', true);
  await jest.advanceTimersByTimeAsync(500);
  expect(server.callFunction).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1000);

  await restartApp();
  const [reservation, repeatedReservation] = server.callFunction.mock.calls;
  expect(reservation).toMatchObject(['startUpload', { attachment: { pageCount: 7 }, thumbnailSizeBytes: 3 }]);
  expect(repeatedReservation).toEqual(reservation);
  expect([server.listTexts(), generatePreview.mock.calls.length]).toEqual([['m1'], 2]);
});

describe('a cancelled upload', () => {
  test('leaves no data if its preview was still being generated', async () => {
    generatePreview.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 1000, buildPreview({}))));
    await enqueueFile('m1', true);
    await jest.advanceTimersByTimeAsync(100);
    await cancelMessage('m1');
    await jest.runAllTimersAsync();
    expect([server.sendPart.mock.calls, listStatuses(outbox), await device.listStoredKeys()]).toEqual([[], [], []]);
  });

  test.each([
    ['in its tab', () => cancelMessage('m1')],
    ['in another tab', async () => cancelMessage('m1', await device.startOutbox()).then(dispatchStorageEvents)],
    ['by a sign-out', () => outbox.cancelUploads()],
  ])('frees its reservation when it is cancelled %s', async (_description, cancelUpload) => {
    server.sendPart.mockImplementation(waitForAbort);
    await enqueueFile('m1');
    await jest.advanceTimersByTimeAsync(100);
    await cancelUpload();
    await jest.runAllTimersAsync();
    expect(listCalledNames()).toEqual(['startUpload', 'cancelUpload']);
    expect([server.listTexts(), await device.listStoredKeys()]).toEqual([[], []]);
  });

  test('frees its reservation before the next upload starts, if it was cancelled offline', async () => {
    server.sendPart.mockImplementationOnce(waitForAbort);
    await enqueueFile('m1');
    await jest.advanceTimersByTimeAsync(100);
    network.isOnline = false;
    await cancelMessage('m1');
    const message = createOutgoingMessage('m2', { conversationId: 'c2' });
    await outbox.enqueueMessage(attachFile(message, 'file-m2', await prepareFile(file)));
    await restartApp();
    expect(listCalledNames()).toEqual(['startUpload', 'cancelUpload', 'startUpload', 'completeUpload']);
    expect([[...server.reservedIds], server.listTexts()]).toEqual([['file-m2'], ['m2']]);
  });
});

test('chosen files survive a restart, and are not uploaded until they are sent', async () => {
  const stagedFiles = new StagedFileStore(outbox, 'u1');
  for (const name of ['a', 'b', 'c']) await stagedFiles.stageFile(timelineKey, { ...file, name }, prepareFile);
  await stagedFiles.removeFile(timelineKey, stagedFiles.findDraft(timelineKey).content.attachmentIds[1]);
  await restartApp();
  expect([listCalledNames(), device.retainedFiles.size]).toEqual([[], 2]);

  await outbox.enqueueMessage(new StagedFileStore(outbox, 'u1').getNextMessage(timelineKey));
  await jest.runAllTimersAsync();
  expect([...server.messages.values()]).toMatchObject([{ attachments: [{ name: 'a' }, { name: 'c' }] }]);
  expect(await device.listStoredKeys()).toEqual([]);
});

test('a file that is too large to retain is uploaded by the tab that chose it, whichever tab sends it', async () => {
  const secondTab = await device.startOutbox();
  await new StagedFileStore(outbox, 'u1').stageFile(timelineKey, file, prepareFile);
  await dispatchStorageEvents();
  await new StagedFileStore(secondTab, 'u1').stageFile(timelineKey, { ...file, sizeBytes: 1e9 }, prepareFile);
  await dispatchStorageEvents();
  await outbox.enqueueMessage(new StagedFileStore(outbox, 'u1').getNextMessage(timelineKey));
  await dispatchStorageEvents();
  expect([...server.messages.values()]).toMatchObject([{ attachments: [{ sizeBytes: 10 }, { sizeBytes: 1e9 }] }]);
});

test('what a format 1 app stored is delivered, including a message that newer rules refused', async () => {
  await AsyncStorage.multiSet(Object.entries(format1Device.values));
  for (const [fileKey, { length }] of Object.entries(format1Device.retainedFiles))
    device.retainedFiles.set(fileKey, { ...file, sizeBytes: length });
  const reportError = jest.fn();
  await migrateDeviceStorage(reportError);
  outbox = await device.startOutbox('USER_ID');
  const drafts = new DraftStore(new UserStorage('USER_ID', reportError));
  await Promise.all([drafts.restoreState(), jest.runAllTimersAsync()]);

  const key = { workspaceId: 'WORKSPACE_ID', conversationId: 'CONVERSATION_ID', parentId: null };
  expect(server.listTexts()).toEqual(['Refused by newer rules', 'Queued offline', 'Queued with a file']);
  expect(drafts.getText(key)).toBe('Still a draft');
  expect(outbox.findVoiceDraft({ ...key, parentId: 'queued-message' }).id).toBe('voice-draft');
  expect(reportError).not.toHaveBeenCalled();
});
