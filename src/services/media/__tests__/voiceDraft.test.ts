import AsyncStorage from '@react-native-async-storage/async-storage';
import { MAX_VOICE_DURATION_MS } from '@domain/media/voice';
import { UserStorage } from '../../common/userStorage';
import { UploadQueue } from '../uploads/uploadQueue';
import { convertRecording } from '../voice/convertRecording';
import { startCapture } from '../voice/microphone';
import { VoiceDraft } from '../voice/voiceDraft';

jest.useFakeTimers();
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('../localFiles', () => ({ deleteLocalFile: jest.fn(), readFileRange: async () => new Uint8Array(4) }));
jest.mock('../voice/convertRecording', () => ({ convertRecording: jest.fn() }));
jest.mock('../voice/microphone', () => ({ startCapture: jest.fn() }));
// The renderer never settles, so every preview ends by its timeout.
jest.mock('../previews/previewRenderers', () => ({ loadRenderer: async () => () => new Promise(() => undefined) }));

const timelineKey = { workspaceId: 'w1', conversationId: 'c1', parentId: null };
const file = { name: 'Voice.webm', mime: 'audio/webm', uri: 'blob:recording', sizeBytes: 100 };
const convertedFile = { name: 'Voice.m4a', mime: 'audio/mp4', uri: 'blob:converted', sizeBytes: 120 };
const capture = { finishCapture: async () => file, cancelCapture: jest.fn(async () => undefined) };
const retainedFiles = new Map();
const locks = new Map();

const persistence = {
  retainFile: async (fileKey, retainedFile) => void retainedFiles.set(fileKey, retainedFile),
  restoreFile: async (fileKey) => retainedFiles.get(fileKey) ?? null,
  releaseFile: async (fileKey) => void retainedFiles.delete(fileKey),
  lockMessage: (messageId) =>
    new Promise((resolve) =>
      locks.set(
        messageId,
        Promise.resolve(locks.get(messageId)).then(() => new Promise(resolve)),
      ),
    ),
};

/** Starts the app, or another browser tab of it. */
async function startApp() {
  const storage = new UserStorage('u1');
  const mediaStore = { upload: jest.fn(async () => undefined) };
  const sendMessage = jest.fn(async () => undefined);
  const queue = new UploadQueue({ mediaStore, persistence, storage, isOnline: () => true, sendMessage });
  const draft = new VoiceDraft(queue, timelineKey, 'u1');
  void queue.restoreEntries();
  await jest.advanceTimersByTimeAsync(30_000);
  return { draft, queue, storage, mediaStore, sendMessage };
}

async function startAppWithRecording() {
  const app = await startApp();
  await app.draft.startRecording('Voice', false);
  await jest.advanceTimersByTimeAsync(3000);
  const [, onInterruption] = jest.mocked(startCapture).mock.lastCall;
  onInterruption();
  await jest.runAllTimersAsync();
  return app;
}

const listStoredKeys = async () => [...(await AsyncStorage.getAllKeys()), ...retainedFiles.keys()];

beforeEach(async () => {
  jest.clearAllMocks();
  jest.clearAllTimers();
  retainedFiles.clear();
  await AsyncStorage.clear();
  jest.mocked(startCapture).mockResolvedValue(capture);
  jest.mocked(convertRecording).mockResolvedValue(convertedFile);
});

test('recording stops at the limit and is kept, even without a preview', async () => {
  const { draft } = await startApp();
  await draft.startRecording('Voice', true);
  jest.advanceTimersByTime(MAX_VOICE_DURATION_MS - 1000);
  expect(draft.store.getState().phase).toBe('recording');
  await jest.runAllTimersAsync();
  expect(draft.store.getState()).toMatchObject({
    phase: 'stopped',
    stopReason: 'limit',
    isHeld: false,
    recorded: { file, preview: { metadata: { kind: 'voice', durationSec: 900 } } },
  });
});

test('a failed send keeps an interrupted recording, and a double press sends it once', async () => {
  const { draft, storage, sendMessage } = await startAppWithRecording();
  const error = new Error('Storage is full');
  jest.spyOn(storage, 'writeDurable').mockRejectedValueOnce(error);
  expect(await draft.sendRecording(null)).toBe(false);
  expect(draft.store.getState()).toMatchObject({ phase: 'stopped', error, recorded: { file } });

  expect(await Promise.all([draft.sendRecording('m1'), draft.sendRecording('m1')])).toEqual([true, false]);
  await jest.runAllTimersAsync();
  expect(sendMessage.mock.calls).toMatchObject([[{ content: { quotedId: 'm1' } }]]);
  expect(draft.store.getState()).toMatchObject({ phase: 'idle', error: null });
});

test('a microphone that opens after a discard is released', async () => {
  const { draft } = await startApp();
  const start = draft.startRecording('Voice', true);
  draft.discardRecording();
  await start;
  expect(capture.cancelCapture).toHaveBeenCalledTimes(1);
  expect(draft.store.getState().phase).toBe('idle');
});

test('an unsent recording is a draft of its timeline after a restart, and is sent converted', async () => {
  (await startAppWithRecording()).queue.dispose();
  const { draft, queue, mediaStore, sendMessage } = await startApp();
  expect(draft.store.getState()).toMatchObject({
    phase: 'stopped',
    recorded: { file, preview: { metadata: { durationSec: 3 } } },
  });
  expect(queue.drafts.findDraft({ ...timelineKey, parentId: 'm1' })).toBeUndefined();
  expect(mediaStore.upload).not.toHaveBeenCalled();

  await draft.sendRecording(null);
  await jest.runAllTimersAsync();
  const attachment = { kind: 'voice', name: 'Voice.m4a', mime: 'audio/mp4', sizeBytes: 120, durationSec: 3 };
  expect(mediaStore.upload.mock.lastCall[0]).toMatchObject({ attachment, original: convertedFile });
  expect(sendMessage.mock.calls).toMatchObject([[{ ...timelineKey, content: { attachments: [attachment] } }]]);
  expect(await listStoredKeys()).toEqual([]);
});

test('a running recording is restored from its last checkpoint', async () => {
  let checkpointCount = 0;
  const createCheckpoint = async () => ({ ...file, sizeBytes: (checkpointCount += 1) });
  jest.mocked(startCapture).mockResolvedValue({ ...capture, createCheckpoint });
  const { draft, queue } = await startApp();
  await draft.startRecording('Voice', false);
  await jest.advanceTimersByTimeAsync(5500);
  queue.dispose();
  expect((await startApp()).draft.store.getState().recorded).toMatchObject({
    file: { sizeBytes: 5 },
    preview: { metadata: { durationSec: 5 } },
  });
});

test('a second tab gets the draft only when the first closes', async () => {
  const firstTab = await startAppWithRecording();
  const { draft } = await startApp();
  expect(draft.store.getState().phase).toBe('idle');
  firstTab.queue.dispose();
  await jest.runAllTimersAsync();
  expect(draft.store.getState().phase).toBe('stopped');
});

test('a recording is not uploaded while its encoder cannot be downloaded, and is no draft any more', async () => {
  jest.mocked(convertRecording).mockRejectedValue(Object.assign(new Error(), { name: 'AsyncRequireError' }));
  const { draft, queue, mediaStore } = await startAppWithRecording();
  await draft.sendRecording(null);
  await jest.runAllTimersAsync();
  expect(Object.values(queue.store.getState().errors)).toMatchObject([{ code: 'unreachable' }]);
  expect(mediaStore.upload).not.toHaveBeenCalled();

  queue.dispose();
  jest.mocked(convertRecording).mockResolvedValue(convertedFile);
  const restarted = await startApp();
  expect(restarted.sendMessage).toHaveBeenCalledTimes(1);
  expect(restarted.draft.store.getState().phase).toBe('idle');
});

test.each([
  ['deleting it', ({ draft }) => draft.discardRecording()],
  ['signing out', ({ queue }) => queue.clearEntries()],
])('nothing of a recording stays on the device after %s', async (_action, removeRecording) => {
  const app = await startAppWithRecording();
  expect(await listStoredKeys()).toHaveLength(2);
  await removeRecording(app);
  await jest.runAllTimersAsync();
  expect(await listStoredKeys()).toEqual([]);
});
