import { MAX_VOICE_DURATION_MS } from '@domain/media/voice';
import { startCapture } from '../voice/microphone';
import { VoiceDraft } from '../voice/voiceDraft';

jest.useFakeTimers();
jest.mock('../voice/microphone', () => ({ startCapture: jest.fn() }));
// The renderer never settles, so every preview ends by its timeout.
jest.mock('../previews/previewRenderers', () => ({ previewRenderers: { audio: () => new Promise(() => undefined) } }));

const file = { name: 'Voice.m4a', mime: 'audio/mp4', uri: 'file:///voice.m4a', sizeBytes: 100 };
const capture = { finishCapture: async () => file, cancelCapture: jest.fn(async () => undefined) };

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(startCapture).mockResolvedValue(capture);
});

test('recording stops at the limit and is kept, even without a preview', async () => {
  const draft = new VoiceDraft();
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
  const draft = new VoiceDraft();
  await draft.startRecording('Voice', false);
  const [, onInterruption] = jest.mocked(startCapture).mock.lastCall;
  onInterruption();
  await jest.runAllTimersAsync();
  const error = new Error('Storage is full');
  await draft.sendRecording(() => Promise.reject(error));
  expect(draft.store.getState()).toMatchObject({ phase: 'stopped', error, recorded: { file } });

  const enqueueVoice = jest.fn(async () => undefined);
  await Promise.all([draft.sendRecording(enqueueVoice), draft.sendRecording(enqueueVoice)]);
  expect(enqueueVoice).toHaveBeenCalledTimes(1);
  expect(draft.store.getState()).toMatchObject({ phase: 'idle', error: null });
});

test('a microphone that opens after a discard is released', async () => {
  const draft = new VoiceDraft();
  const start = draft.startRecording('Voice', true);
  draft.discardRecording();
  await start;
  expect(capture.cancelCapture).toHaveBeenCalledTimes(1);
  expect(draft.store.getState().phase).toBe('idle');
});
