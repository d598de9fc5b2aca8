// ─── notesCallables ──────────────────────────────────────────────────────────
// The contracts for transcribing a call, and for summarizing and posting its notes.

import * as z from '../common/zod';
import { callKeySchema } from '../calls/callCallables';
import type { CallableContracts } from '../common/contract';
import { SECOND_MS } from '../common/durations';
import { idSchema } from '../common/validation';

export const MAX_CHUNK_DURATION_MS = 15 * SECOND_MS;
/** The maximum age of an accepted chunk, also when transcription or the call has ended meanwhile. */
export const MAX_CHUNK_AGE_MS = 30 * SECOND_MS;
export const SUMMARY_TIMEOUT_MS = 480 * SECOND_MS;

const MAX_CHUNK_BASE64_LENGTH = 400_000;

const chunkMimeSchema = z.enum(['audio/mp4', 'audio/wav', 'audio/webm']);

export type ChunkMime = z.output<typeof chunkMimeSchema>;

export const notesCallables = {
  setTranscription: {
    access: 'spendCredits',
    request: callKeySchema.extend({ isEnabled: z.boolean() }),
    response: z.void(),
  },
  transcribeChunk: {
    access: 'joinCalls',
    request: callKeySchema.extend({
      /** A repeated request with the same id adds and charges nothing. */
      chunkId: idSchema,
      audio: z.base64().min(1).max(MAX_CHUNK_BASE64_LENGTH),
      mime: chunkMimeSchema,
      /** The time since the chunk ended. It is relative, so the device's clock need not be correct. */
      ageMs: z.int().min(0).max(MAX_CHUNK_AGE_MS),
    }),
    response: z.void(),
  },
  summarizeNotes: {
    access: 'spendCredits',
    timeoutMs: SUMMARY_TIMEOUT_MS,
    request: callKeySchema,
    /** Only `created` costs a credit. */
    response: z.object({ outcome: z.enum(['created', 'inProgress', 'unchanged']) }),
  },
  postNotes: { access: 'postMessages', request: callKeySchema, response: z.void() },
} as const satisfies CallableContracts;
