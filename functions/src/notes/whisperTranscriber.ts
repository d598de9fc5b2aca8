// ─── whisperTranscriber ──────────────────────────────────────────────────────
// The Transcriber for a self-hosted whisper.cpp server, through its `POST /inference`.

import { z } from 'zod';
import { SECOND_MS } from '@domain/common/durations';
import type { Settings } from '../settings';
import { requestInference } from './requestInference';
import type { Transcriber } from '../ports/transcriber';

const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;
/** Whisper describes other sound in brackets, or as a segment of its own in parentheses: `[BLANK_AUDIO]`, `(typing)`. */
const NON_SPEECH_PATTERN = /\[[^\]]*\]|^ *\([^)]*\) *$/gm;
/**
 * Whisper's default `no_speech_threshold`. The server alone keeps such a segment if the hallucinated text has a high
 * probability.
 */
const MAX_NO_SPEECH_PROBABILITY = 0.6;

const responseSchema = z.object({
  /** In seconds. */
  duration: z.number().nonnegative(),
  segments: z.array(z.object({ text: z.string(), no_speech_prob: z.number() })),
});

export function createWhisperTranscriber(readServerSettings: () => Settings<'transcriber'>): Transcriber {
  return {
    assertConfigured: readServerSettings,
    transcribeAudio: async (audio) => {
      const settings = readServerSettings();
      const body = new FormData();
      body.append('file', audio);
      body.append('response_format', 'verbose_json');
      // With timestamps, the server wraps segments between tokens, also inside a multi-byte character.
      body.append('no_timestamps', 'true');
      // Before 1.8.3, the server prompts each request with the previous one's text, which can be another workspace's.
      body.append('no_context', 'true');
      // The same for a version that does not read `no_context`.
      body.append('max_context', '0');
      // They cost a second pass of the model.
      body.append('no_language_probabilities', 'true');
      const { duration, segments } = await requestInference({
        url: settings.TRANSCRIBER_URL,
        authorization: settings.TRANSCRIBER_AUTHORIZATION,
        body,
        timeoutMs: REQUEST_TIMEOUT_MS,
        responseSchema,
        errorCode: 'transcription-failed',
      });
      const text = segments
        .filter((segment) => segment.no_speech_prob <= MAX_NO_SPEECH_PROBABILITY)
        .map((segment) => segment.text.replace(NON_SPEECH_PATTERN, ''))
        .join('');
      return { text: text.replace(/\s+/g, ' ').trim(), durationMs: Math.round(duration * SECOND_MS) };
    },
  };
}
