import AsyncStorage from '@react-native-async-storage/async-storage';
import { DomainError } from '@domain/common/errors';
import { createOutgoingMessage } from '../../../../tests/support/memoryMessageServer';
import { UserStorage } from '../../common/userStorage';
import { createPresignedMediaStore } from '../presignedMediaStore';
import { buildPreview } from '../previews/filePreview';
import { generatePreview } from '../previews/generatePreview';
import { UploadQueue } from '../uploads/uploadQueue';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('../previews/generatePreview', () => ({ generatePreview: jest.fn() }));
jest.mock('../uploads/videoLocation', () => ({ removeVideoLocation: async (video) => ({ ...video, patches: [] }) }));

const file = { name: 'notes.txt', mime: 'text/plain', sizeBytes: 10, uri: 'file:///notes.txt' };
const waitForAbort = ({ signal }) => new Promise((resolve) => signal.addEventListener('abort', () => resolve(0)));

function createQueue({ isOnline = true, isFileRetained = true } = {}) {
  const network = { isOnline };
  const sendPart = jest.fn(async () => 200);
  const callFunction = jest.fn(async () => ({
    missingParts: [{ variant: 'original', offset: 0, sizeBytes: 10, url: '' }],
  }));
  const sentIds = [];
  const queue = new UploadQueue({
    mediaStore: createPresignedMediaStore({ callFunction, sendPart }),
    persistence: {
      retainFile: async () => undefined,
      restoreFile: async (_fileKey, storedFile) => (isFileRetained ? storedFile : null),
      releaseFile: async () => undefined,
      lockMessage: async () => () => undefined,
    },
    storage: new UserStorage('u1'),
    isOnline: () => network.isOnline,
    sendMessage: async ({ id }) => void sentIds.push(id),
  });
  const enqueueFile = (id, isIncomplete = false) =>
    queue.enqueueFiles(createOutgoingMessage(id), [{ file, preview: { ...buildPreview({}), isIncomplete } }]);
  const getErrorCode = (id) => queue.store.getState().errors[id]?.code;
  return { queue, network, sendPart, callFunction, sentIds, enqueueFile, getErrorCode };
}

beforeEach(async () => {
  jest.useFakeTimers();
  generatePreview.mockReset();
  await AsyncStorage.clear();
});

test('a stalled upload times out, and a slow one that makes progress does not', async () => {
  const { queue, sendPart, sentIds, enqueueFile, getErrorCode } = createQueue();
  sendPart.mockImplementation(waitForAbort);
  await enqueueFile('m1');
  await jest.runAllTimersAsync();
  expect([getErrorCode('m1'), sendPart.mock.calls.length]).toEqual(['upload-stalled', 3]);

  sendPart.mockImplementation(async ({ onProgress, signal }) => {
    for (const sentBytes of [2, 4, 6, 8])
      await new Promise((resolve) => setTimeout(() => resolve(onProgress(sentBytes)), 15_000));
    return signal.aborted ? 0 : 200;
  });
  queue.retryUpload('m1');
  await jest.runAllTimersAsync();
  expect(sentIds).toEqual(['m1']);
});

test('a refusal is not repeated, and does not block later messages', async () => {
  const { callFunction, sentIds, enqueueFile, getErrorCode } = createQueue();
  callFunction.mockRejectedValueOnce(new DomainError('storage-quota-exceeded'));
  await enqueueFile('m1');
  await enqueueFile('m2');
  await jest.runAllTimersAsync();
  expect([getErrorCode('m1'), sentIds]).toEqual(['storage-quota-exceeded', ['m2']]);
});

test('messages that were queued offline are sent in order after a restart', async () => {
  const { enqueueFile } = createQueue({ isOnline: false });
  for (const id of ['m2', 'm1']) await enqueueFile(id).then(() => jest.advanceTimersByTime(1));
  const { queue, sentIds } = createQueue();
  await queue.restoreEntries();
  await jest.runAllTimersAsync();
  expect([sentIds, await AsyncStorage.getAllKeys()]).toEqual([['m2', 'm1'], []]);
});

test('a message whose file was lost in a restart stays, and continues with the same file only', async () => {
  await createQueue({ isOnline: false }).enqueueFile('m1');
  const { queue, sendPart, sentIds, getErrorCode } = createQueue({ isFileRetained: false });
  await queue.restoreEntries();
  for (const replacement of [{ ...file, sizeBytes: 11 }, file]) {
    await jest.runAllTimersAsync();
    expect(getErrorCode('m1')).toBe('file-unavailable');
    queue.retryUpload('m1', [replacement]);
  }
  await jest.runAllTimersAsync();
  expect(sentIds).toEqual(['m1']);
  // The replacement has passed through the removal of a video's location.
  expect(sendPart.mock.lastCall[0].file).toEqual({ ...file, patches: [] });
});

test('an incomplete preview is made before the reservation, and only once', async () => {
  const pdfPreview = buildPreview({ kind: 'pdf', pageCount: 7 }, { ...file, sizeBytes: 3 });
  generatePreview.mockResolvedValueOnce({ ...buildPreview({}), isIncomplete: true }).mockResolvedValueOnce(pdfPreview);
  const interrupted = createQueue();
  interrupted.sendPart.mockImplementation(waitForAbort);
  await interrupted.enqueueFile('m1', true);
  await jest.advanceTimersByTimeAsync(500);
  expect(interrupted.callFunction).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1000);
  interrupted.queue.dispose();

  const { queue, callFunction, sentIds } = createQueue();
  await queue.restoreEntries();
  await jest.runAllTimersAsync();
  const [reservation] = callFunction.mock.calls;
  expect(reservation).toMatchObject(['startUpload', { attachment: { pageCount: 7 }, thumbnailSizeBytes: 3 }]);
  expect(interrupted.callFunction.mock.calls).toEqual([reservation]);
  expect([sentIds, generatePreview.mock.calls.length]).toEqual([['m1'], 2]);
});

test('an upload that is cancelled while its preview is made leaves nothing', async () => {
  generatePreview.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 1000, buildPreview({}))));
  const { queue, sendPart, enqueueFile } = createQueue();
  await enqueueFile('m1', true);
  await jest.advanceTimersByTimeAsync(100);
  await Promise.all([queue.discardUpload('m1'), jest.runAllTimersAsync()]);
  expect([sendPart.mock.calls, queue.store.getState().entries, await AsyncStorage.getAllKeys()]).toEqual([[], [], []]);
});

test('a cancelled upload frees its reservation and sends nothing', async () => {
  const { queue, sendPart, callFunction, sentIds, enqueueFile } = createQueue();
  sendPart.mockImplementation(waitForAbort);
  await enqueueFile('m1');
  await jest.advanceTimersByTimeAsync(100);
  await queue.discardUpload('m1');
  expect(callFunction.mock.calls.map(([name]) => name)).toEqual(['startUpload', 'cancelUpload']);
  expect([sentIds, await AsyncStorage.getAllKeys()]).toEqual([[], []]);
});
