// ─── transcriber ─────────────────────────────────────────────────────────────
// The interface to a speech-to-text service.

export interface Transcriber {
  /** Throws `not-configured` on a deployment without the service. */
  assertConfigured: () => void;
  /** `text` is empty for audio without speech, and `durationMs` is that of the decoded audio. Must not store `audio`. */
  transcribeAudio: (audio: Blob) => Promise<{ text: string; durationMs: number }>;
}
