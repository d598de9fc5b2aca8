import AsyncStorage from '@react-native-async-storage/async-storage';
import { MAX_VOICE_DURATION_MS } from '@domain/media/voice';
import { createOutboxDevice } from '../../../../tests/support/memoryOutbox';
import { UserStorage } from '../../common/userStorage';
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
const capture = {
  finishCapture: async () => file,
  cancelCapture: jest.fn(async () => undefined),
  createCheckpoint: async () => ({ ...file, sizeBytes: 0 }),
};
let device, server;

/** Starts the app, or another browser tab of it. */
async function startApp() {
  const outbox = await device.startOutbox();
  const draft = new VoiceDraft(outbox, timelineKey, 'u1');
  await jest.advanceTimersByTimeAsync(30_000);
  return { draft, outbox };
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

beforeEach(async () => {
  jest.clearAllMocks();
  jest.clearAllTimers();
  device = createOutboxDevice();
  ({ server } = device);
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
  const { draft } = await startAppWithRecording();
  const error = new Error('Storage is full');
  jest.spyOn(UserStorage.prototype, 'writeDurable').mockRejectedValueOnce(error);
  expect(await draft.sendRecording(null)).toBe(false);
  expect(draft.store.getState()).toMatchObject({ phase: 'stopped', error, recorded: { file } });

  expect(await Promise.all([draft.sendRecording('m1'), draft.sendRecording('m1')])).toEqual([true, false]);
  await jest.runAllTimersAsync();
  expect(server.writer.writeMessage.mock.calls).toMatchObject([[{ content: { quotedId: 'm1' } }]]);
  expect(draft.store.getState()).toMatchObject({ phase: 'idle', error: null });
});

test('a microphone that opens after a discard is released', async () => {
  const { draft } = await startApp();
  const startPromise = draft.startRecording('Voice', true);
  draft.discardRecording();
  await startPromise;
  expect(capture.cancelCapture).toHaveBeenCalledTimes(1);
  expect(draft.store.getState().phase).toBe('idle');
});

test('an unsent recording is a draft of its timeline after a restart, and is sent converted', async () => {
  (await startAppWithRecording()).outbox.dispose();
  const { draft, outbox } = await startApp();
  expect(draft.store.getState()).toMatchObject({
    phase: 'stopped',
    recorded: { file, preview: { metadata: { durationSec: 3 } } },
  });
  expect(outbox.findVoiceDraft({ ...timelineKey, parentId: 'm1' })).toBeUndefined();
  expect(server.callFunction).not.toHaveBeenCalled();

  await draft.sendRecording(null);
  await jest.runAllTimersAsync();
  const attachment = { kind: 'voice', name: 'Voice.m4a', mime: 'audio/mp4', sizeBytes: 120, durationSec: 3 };
  expect(server.sendPart.mock.lastCall[0].file).toEqual(convertedFile);
  expect(server.writer.writeMessage.mock.calls).toMatchObject([
    [{ ...timelineKey, content: { attachments: [attachment] } }],
  ]);
  expect(await device.listStoredKeys()).toEqual([]);
});

test('a running recording is restored from its last checkpoint', async () => {
  let checkpointCount = 0;
  const createCheckpoint = async () => ({ ...file, sizeBytes: (checkpointCount += 1) });
  jest.mocked(startCapture).mockResolvedValue({ ...capture, createCheckpoint });
  const { draft, outbox } = await startApp();
  await draft.startRecording('Voice', false);
  await jest.advanceTimersByTimeAsync(5500);
  outbox.dispose();
  expect((await startApp()).draft.store.getState().recorded).toMatchObject({
    file: { sizeBytes: 5 },
    preview: { metadata: { durationSec: 5 } },
  });
});

test('a second tab gets the draft only when the first closes', async () => {
  const firstTab = await startAppWithRecording();
  const { draft } = await startApp();
  expect(draft.store.getState().phase).toBe('idle');
  firstTab.outbox.dispose();
  await jest.runAllTimersAsync();
  expect(draft.store.getState().phase).toBe('stopped');
});

test('a recording is not uploaded while its encoder cannot be downloaded, and is no draft any more', async () => {
  jest.mocked(convertRecording).mockRejectedValue(Object.assign(new Error(), { name: 'AsyncRequireError' }));
  const { draft, outbox } = await startAppWithRecording();
  await draft.sendRecording(null);
  await jest.runAllTimersAsync();
  expect(outbox.store.getState().entries).toMatchObject([{ error: { code: 'unreachable' } }]);
  expect(server.callFunction).not.toHaveBeenCalled();

  outbox.dispose();
  jest.mocked(convertRecording).mockResolvedValue(convertedFile);
  const restartedApp = await startApp();
  expect(server.writer.writeMessage).toHaveBeenCalledTimes(1);
  expect(restartedApp.draft.store.getState().phase).toBe('idle');
});

test('nothing of a recording stays on the device after deleting it', async () => {
  const { draft } = await startAppWithRecording();
  expect(await device.listStoredKeys()).toHaveLength(2);
  draft.discardRecording();
  await jest.runAllTimersAsync();
  expect([await device.listStoredKeys(), draft.store.getState().phase]).toEqual([[], 'idle']);
});
