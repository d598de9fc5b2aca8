import { DomainError } from '@domain/common/errors';
import { deleteLocalFile } from '../../media/localFiles';
import { startCapture } from '../../media/voice/microphone';
import { captureSpeech } from '../captureSpeech';

jest.useFakeTimers();
jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('../../media/voice/microphone', () => ({
  startCapture: jest.fn(async () => ({
    finishCapture: async () => ({ mime: 'audio/mp4', sizeBytes: 3 }),
    cancelCapture: async () => undefined,
  })),
}));
jest.mock('../../media/localFiles', () => ({
  readFileRange: async () => new Uint8Array(3),
  deleteLocalFile: jest.fn(),
}));

const sendChunk = jest.fn();

afterEach(() => jest.clearAllMocks());

async function runCapture(durationMs) {
  const abortController = new AbortController();
  const results = [];
  void captureSpeech({
    callStream: {},
    signal: abortController.signal,
    sendChunk,
    onResult: (error) => results.push(error?.code ?? 'ok'),
  });
  await jest.advanceTimersByTimeAsync(durationMs);
  abortController.abort();
  await jest.runAllTimersAsync();
  return { results, requests: sendChunk.mock.calls.map(([request]) => request) };
}

test('consecutive chunks are sent, including the last partial one, and their files are deleted', async () => {
  const { requests } = await runCapture(12_000);
  expect(requests.map(({ durationMs }) => durationMs)).toEqual([5000, 5000, 2000]);
  expect(deleteLocalFile).toHaveBeenCalledTimes(3);
});

test('a failed capture is reported, sends nothing, and is retried', async () => {
  startCapture.mockRejectedValueOnce(new DomainError('microphone-unavailable'));
  const { results, requests } = await runCapture(10_500);
  expect(results).toEqual(['speech-capture-failed', 'ok']);
  expect(requests).toHaveLength(1);
});

test('after a connection error a chunk is sent again with the same id and its age', async () => {
  sendChunk.mockRejectedValueOnce(new DomainError('offline'));
  const { requests } = await runCapture(5500);
  expect(requests).toEqual([expect.objectContaining({ ageMs: 0 }), { ...requests[0], ageMs: 5000 }]);
});
