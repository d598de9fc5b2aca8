// ─── voice ───────────────────────────────────────────────────────────────────
// The length limit and the encoding of voice messages.

import { MINUTE_MS } from '../common/durations';

export const MAX_VOICE_DURATION_MS = 15 * MINUTE_MS;

/** AAC in MP4: the one compressed format that iOS, Android and all browsers both play and seek. */
export const VOICE_FORMAT = {
  mime: 'audio/mp4',
  extension: '.m4a',
  sampleRate: 48_000,
  numberOfChannels: 1,
  bitRate: 64_000,
} as const;
