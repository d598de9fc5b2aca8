import { delay } from 'es-toolkit';
import { AudioManager, AudioRecorder } from 'react-native-audio-api';
import { DomainError } from '@domain/common/errors';
import { notesCallables } from '@domain/notes/notesCallables';
import { captureSpeech } from '../captureSpeech';

jest.useFakeTimers();
jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('react-native-audio-api', () => ({
  AudioManager: { disableSessionManagement: jest.fn() },
  AudioRecorder: jest.fn(),
}));

const SUCCESS = { status: 'success' };
const STOP_DURATION_MS = 100;

let microphone;
let sendChunk;

/** As the native recorder: it emits full buffers, and the remaining frames after `stop` has resolved. */
function createRecorder() {
  let emitBuffer, bufferDurationMs, bufferStartTime, timer;
  return {
    onAudioReady: ({ sampleRate, bufferLength, channelCount }, listener) => {
      bufferDurationMs = (bufferLength / sampleRate) * 1000;
      emitBuffer = (durationMs) => {
        const duration = durationMs / 1000;
        const samples = new Float32Array(duration * sampleRate).fill(microphone.amplitude);
        bufferStartTime = Date.now();
        listener({ buffer: { sampleRate, duration, numberOfChannels: channelCount, getChannelData: () => samples } });
      };
      return SUCCESS;
    },
    clearOnAudioReady: () => (emitBuffer = undefined),
    start: async () => {
      if (microphone.isBusy) return { status: 'error', message: 'Failed to open audio stream' };
      microphone.operations.push('start');
      bufferStartTime = Date.now();
      timer = setInterval(() => microphone.isInterrupted || emitBuffer(bufferDurationMs), bufferDurationMs);
      return SUCCESS;
    },
    stop: async () => {
      if (timer === undefined) return { status: 'error', message: 'Recorder is not in recording state.' };
      clearInterval(timer);
      const remainingMs = microphone.isInterrupted ? 0 : Date.now() - bufferStartTime;
      await delay(STOP_DURATION_MS);
      microphone.operations.push('stop');
      setTimeout(() => emitBuffer?.(remainingMs), 10);
      return SUCCESS;
    },
  };
}

beforeEach(() => {
  microphone = { amplitude: 0.5, isBusy: false, isInterrupted: false, operations: [] };
  sendChunk = jest.fn();
  AudioRecorder.mockImplementation(createRecorder);
});

function startCapture() {
  const abortController = new AbortController();
  const results = [];
  void captureSpeech({
    signal: abortController.signal,
    isSpeaking: () => microphone.isCallHearingSpeech,
    sendChunk,
    onResult: (error) => results.push(error?.code ?? 'ok'),
  });
  const stopAfter = async (durationMs) => {
    await jest.advanceTimersByTimeAsync(durationMs);
    abortController.abort();
    await jest.runAllTimersAsync();
    return { results, requests: sendChunk.mock.calls.map(([request]) => request) };
  };
  return { abortController, stopAfter };
}

test('one recording gives consecutive WAV chunks, including the last partial one', async () => {
  const { requests } = await startCapture().stopAfter(12_000);
  const sampleCounts = requests.map(({ audio }) => Buffer.from(audio, 'base64').readUInt32LE(40) / 2);
  expect(sampleCounts).toEqual([80_000, 80_000, 32_000]);
  expect(microphone.operations).toEqual(['start', 'stop']);
  expect(AudioManager.disableSessionManagement).toHaveBeenCalled();

  const callKey = { workspaceId: 'w1', conversationId: 'c1', callId: 'k1' };
  const { audio, mime } = notesCallables.transcribeChunk.request.parse({ ...callKey, ...requests[0] });
  const file = Buffer.from(audio, 'base64');
  expect([mime, file.toString('ascii', 8, 12), file.readUInt32LE(24)]).toEqual(['audio/wav', 'WAVE', 16_000]);
});

test('silence is neither sent nor reported as a failure', async () => {
  microphone.amplitude = 0.001;
  expect(await startCapture().stopAfter(30_000)).toEqual({ results: [], requests: [] });
});

test('silence while the call hears speech is reported once, until sound is recorded again', async () => {
  Object.assign(microphone, { amplitude: 0, isCallHearingSpeech: true });
  const { stopAfter } = startCapture();
  await jest.advanceTimersByTimeAsync(30_000);
  microphone.amplitude = 0.5;
  expect((await stopAfter(20_000)).results).toEqual(['speech-capture-failed', 'ok', 'ok', 'ok', 'ok']);
});

test.each([
  ['isBusy', 1000],
  ['isInterrupted', 11_000],
])('a microphone with %s is reported, sends nothing, and is opened again', async (fault, faultDurationMs) => {
  microphone[fault] = true;
  const { stopAfter } = startCapture();
  await jest.advanceTimersByTimeAsync(faultDurationMs);
  microphone[fault] = false;
  const { results, requests } = await stopAfter(9500);
  expect(results).toEqual(['speech-capture-failed', 'ok']);
  expect(requests).toHaveLength(1);
});

test('unmuting right after muting starts a recorder only once the previous one has stopped', async () => {
  const { abortController } = startCapture();
  await jest.advanceTimersByTimeAsync(500);
  abortController.abort();
  await startCapture().stopAfter(500);
  expect(microphone.operations).toEqual(['start', 'stop', 'start', 'stop']);
});

test('after a connection error a chunk is sent again with the same id and its age', async () => {
  sendChunk.mockRejectedValueOnce(new DomainError('offline'));
  const { requests } = await startCapture().stopAfter(5500);
  expect(requests).toEqual([expect.objectContaining({ ageMs: 0 }), { ...requests[0], ageMs: 5000 }]);
});
