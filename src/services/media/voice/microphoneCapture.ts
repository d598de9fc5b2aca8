// ─── microphoneCapture ───────────────────────────────────────────────────────
// A running recording, on any platform.

import type { LocalFile } from '@/types/localFile';

export interface MicrophoneCapture {
  /** Releases the microphone, as does `cancelCapture`. */
  finishCapture: () => Promise<LocalFile>;
  cancelCapture: () => Promise<void>;
  /** Resolves to what is recorded so far. A phone has none, since its file is unreadable until the recorder stops. */
  createCheckpoint?: () => Promise<LocalFile>;
}
