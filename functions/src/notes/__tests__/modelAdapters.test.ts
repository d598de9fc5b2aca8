import { buffer } from 'node:stream/consumers';
import { error as logError } from 'firebase-functions/logger';
import { startLoopbackServer } from '../../../../tests/support/loopbackServer';
import { readSettings } from '../../settings';
import { createLlamaSummarizer } from '../llamaSummarizer';
import { createWhisperTranscriber } from '../whisperTranscriber';

jest.mock('firebase-functions/logger');

const audio = new Blob(['audio bytes'], { type: 'audio/webm' });
const summary = { overview: 'The launch.', decisions: ['Ship on Friday'], actionItems: [] };
const createCompletion = (content) => ({ choices: [{ index: 0, message: { role: 'assistant', content } }] });

async function startModelServer(status, responseBody) {
  const requests = [];
  const { port } = await startLoopbackServer(async (request, response) => {
    requests.push(new Response(await buffer(request), { headers: request.headers }));
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(responseBody));
  });
  const environment = {
    TRANSCRIBER_URL: `http://127.0.0.1:${port}/inference`,
    SUMMARIZER_URL: `http://127.0.0.1:${port}/v1/chat/completions`,
    SUMMARIZER_AUTHORIZATION: 'Bearer test-key',
  };
  return {
    requests,
    transcriber: createWhisperTranscriber(() => readSettings('transcriber', environment)),
    summarizer: createLlamaSummarizer(() => readSettings('summarizer', environment)),
  };
}

test.each([
  [[' Ship on Friday', ' (if we can), please.'], 0.02, 'Ship on Friday (if we can), please.'],
  [[' [BLANK_AUDIO]', ' (keyboard clicking)'], 0.3, ''],
  [[' Thank you for watching.'], 0.9, ''],
])('whisper.cpp’s segments %j with no_speech_prob %d become %j', async (texts, probability, expectedText) => {
  const segments = texts.map((text) => ({ text, no_speech_prob: probability }));
  const { transcriber, requests } = await startModelServer(200, { duration: 4.98, segments });
  expect(await transcriber.transcribeAudio(audio)).toEqual({ text: expectedText, durationMs: 4980 });
  const form = await requests[0].formData();
  expect([await form.get('file').text(), form.get('response_format')]).toEqual(['audio bytes', 'verbose_json']);
  expect([form.get('no_context'), form.get('max_context')]).toEqual(['true', '0']);
});

test('llama.cpp receives the meeting as the user message, with a schema and the API key', async () => {
  const { summarizer, requests } = await startModelServer(200, createCompletion(JSON.stringify(summary)));
  expect(await summarizer.summarizeMeeting('Meeting text')).toEqual(summary);
  expect(Object.fromEntries(requests[0].headers)).toMatchObject({
    authorization: 'Bearer test-key',
    'content-type': 'application/json',
  });
  expect(await requests[0].json()).toMatchObject({
    messages: [{ role: 'system' }, { role: 'user', content: 'Meeting text' }],
    response_format: { type: 'json_object', schema: { required: Object.keys(summary) } },
  });
});

test('a long meeting is sent in full, in parts that carry the summary so far', async () => {
  const { summarizer, requests } = await startModelServer(200, createCompletion(JSON.stringify(summary)));
  const segments = Array.from({ length: 250 }, (_, index) => `\n## Ana\n${`Topic ${index}.`.padEnd(1000, '-')}`);
  expect(await summarizer.summarizeMeeting(`# Transcript${segments.join('')}`)).toEqual(summary);
  const parts = await Promise.all(requests.map(async (request) => (await request.json()).messages[1].content));
  expect(parts.map((part) => part.includes('Ship on Friday'))).toEqual([false, true, true]);
  expect(parts.filter((part) => part.length > 100_000)).toEqual([]);
  expect(segments.filter((segment) => parts.filter((part) => part.includes(segment)).length !== 1)).toEqual([]);
});

test.each([
  [200, { error: 'failed to read audio data' }],
  [200, createCompletion('{"overview": "truncated')],
  [200, createCompletion('{"overview": "Without lists"}')],
  [503, { error: { code: 503, message: 'Loading model', type: 'unavailable_error' } }],
])('status %d with body %j is a failure', async (status, body) => {
  const { transcriber, summarizer } = await startModelServer(status, body);
  await expect(transcriber.transcribeAudio(audio)).rejects.toMatchObject({ code: 'transcription-failed' });
  await expect(summarizer.summarizeMeeting('Meeting text')).rejects.toMatchObject({ code: 'summary-failed' });
});

test('the reason that whisper.cpp gives with status 200 is logged', async () => {
  const { transcriber } = await startModelServer(200, { error: 'FFmpeg conversion failed.' });
  await expect(transcriber.transcribeAudio(audio)).rejects.toThrow('The request to the model server failed');
  expect(logError).toHaveBeenLastCalledWith('transcription-failed', new Error('FFmpeg conversion failed.'));
});

test('without an address, each adapter is not configured', () => {
  expect(createWhisperTranscriber(() => readSettings('transcriber', {})).assertConfigured).toThrow('TRANSCRIBER_URL');
  expect(createLlamaSummarizer(() => readSettings('summarizer', {})).assertConfigured).toThrow('SUMMARIZER_URL');
});
