// ─── whisperTranscriber ──────────────────────────────────────────────────────
// The Transcriber for a self-hosted whisper.cpp server, through its `POST /inference`.

import { z } from 'zod';
import { SECOND_MS } from '@domain/common/durations';
import type { Settings } from '../settings';
import { requestInference } from './requestInference';
import type { Transcriber } from '../ports/transcriber';

const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;
/** Whisper describes other sound in brackets, or on a line of its own in parentheses: `[BLANK_AUDIO]`, `(typing)`. */
const NON_SPEECH_PATTERN = /\[[^\]]*\]|^ *\([^)]*\) *$/gm;

const responseSchema = z.object({ text: z.string() });

export function createWhisperTranscriber(readServerSettings: () => Settings<'transcriber'>): Transcriber {
  return {
    assertConfigured: readServerSettings,
    transcribeAudio: async (audio) => {
      const settings = readServerSettings();
      const body = new FormData();
      body.append('file', audio);
      body.append('response_format', 'json');
      const { text } = await requestInference({
        url: settings.TRANSCRIBER_URL,
        authorization: settings.TRANSCRIBER_AUTHORIZATION,
        body,
        timeoutMs: REQUEST_TIMEOUT_MS,
        responseSchema,
        errorCode: 'transcription-failed',
      });
      return text.replace(NON_SPEECH_PATTERN, '').replace(/\s+/g, ' ').trim();
    },
  };
}
