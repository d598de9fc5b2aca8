// ─── microphoneCapture ───────────────────────────────────────────────────────
// A running recording, on any platform.

import type { LocalFile } from '@/types/localFile';

export interface MicrophoneCapture {
  /** Releases the microphone, as does `cancelCapture`. */
  finishCapture: () => Promise<LocalFile>;
  cancelCapture: () => Promise<void>;
  /** Resolves to a new file with what is recorded so far. */
  createCheckpoint: () => Promise<LocalFile>;
}
