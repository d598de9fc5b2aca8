// ─── microphoneCapture ───────────────────────────────────────────────────────
// A running recording, on any platform.

import type { LocalFile } from '@/types/localFile';

/** Both functions release the microphone. */
export interface MicrophoneCapture {
  finishCapture: () => Promise<LocalFile>;
  cancelCapture: () => Promise<void>;
}
