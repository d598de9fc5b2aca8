// ─── fakeModelServer ─────────────────────────────────────────────────────────
// A stand-in for whisper.cpp's `POST /inference` and llama.cpp's `POST /v1/chat/completions`, with output that is
// labelled as simulated. After `POST /faults/on`, and until `POST /faults/off`, both respond with status 503.

import type { IncomingMessage, RequestListener } from 'node:http';
import { buffer, json } from 'node:stream/consumers';
import { Response } from 'undici';
import { z } from 'zod';
import type { MeetingSummary } from '@domain/notes/meetingNotes';
import { listNoteLines, removeListMarker } from '@domain/notes/noteLines';
import type { Settings } from '@functions/settings';
import { getStackAddress } from '../stack/stackEnvironment';
import { getServiceUrl } from '../stackAddresses';

const SIMULATED_SENTENCES = [
  'Let’s go through the open points one by one.',
  'The first draft looks good to me.',
  'Can we come back to that at the end?',
];
/** The stand-in does not decode the audio. */
const SIMULATED_DURATION_SEC = 5;
const DECISION_PATTERN = /\b(agreed|decided|decision)\b/i;
const ACTION_PATTERN = /\b(will|needs? to|action)\b/i;

const completionRequestSchema = z.object({
  messages: z.array(z.object({ role: z.enum(['system', 'user', 'assistant']), content: z.string() })).min(1),
  response_format: z.object({ type: z.literal('json_object'), schema: z.object({ type: z.literal('object') }) }),
});

export function getFakeModelSettings(
  baseUrl: string = getServiceUrl(getStackAddress(), 'modelServer'),
): Settings<'transcriber'> & Settings<'summarizer'> {
  return { TRANSCRIBER_URL: `${baseUrl}/inference`, SUMMARIZER_URL: `${baseUrl}/v1/chat/completions` };
}

async function simulateTranscription(request: IncomingMessage): Promise<object> {
  const headers = { 'Content-Type': request.headers['content-type'] ?? '' };
  const file = (await new Response(await buffer(request), { headers }).formData()).get('file');
  if (file === null || typeof file === 'string') return { error: "no 'file' field in the request" };
  const text = ` Simulated speech: ${SIMULATED_SENTENCES[file.size % SIMULATED_SENTENCES.length]}`;
  return { text, duration: SIMULATED_DURATION_SEC, segments: [{ id: 0, text, no_speech_prob: 0 }] };
}

async function simulateCompletion(request: IncomingMessage): Promise<object> {
  const { messages } = completionRequestSchema.parse(await json(request));
  const lines = listNoteLines(messages.at(-1)?.content ?? '')
    .filter((line) => !line.startsWith('#'))
    .map((line) => removeListMarker(line).slice(0, 200));
  const listMatches = (pattern: RegExp): string[] => lines.filter((line) => pattern.test(line)).slice(0, 10);
  const summary: MeetingSummary = {
    overview: 'Simulated summary. It lists the lines that say what was decided, and what someone will do.',
    decisions: listMatches(DECISION_PATTERN),
    actionItems: [...listMatches(ACTION_PATTERN), 'Share these notes with the team'],
  };
  const message = { role: 'assistant', content: JSON.stringify(summary) };
  return { object: 'chat.completion', choices: [{ index: 0, finish_reason: 'stop', message }] };
}

export function createFakeModelServer(): RequestListener {
  let isFailing = false;

  const routeRequest = async (request: IncomingMessage): Promise<[status: number, body: object]> => {
    if (request.url?.startsWith('/faults/')) {
      isFailing = request.url === '/faults/on';
      return [200, { isFailing }];
    }
    if (isFailing) return [503, { error: { code: 503, message: 'Loading model', type: 'unavailable_error' } }];
    if (request.url === '/inference') return [200, await simulateTranscription(request)];
    if (request.url === '/v1/chat/completions') return [200, await simulateCompletion(request)];
    return [404, { error: { code: 404, message: 'File Not Found', type: 'not_found_error' } }];
  };

  return (request, response) => {
    response.setHeader('Content-Type', 'application/json').setHeader('Access-Control-Allow-Origin', '*');
    void routeRequest(request)
      .catch(
        (error: unknown) =>
          [400, { error: { code: 400, message: String(error), type: 'invalid_request_error' } }] as const,
      )
      .then(([status, body]) => response.writeHead(status).end(JSON.stringify(body)));
  };
}
