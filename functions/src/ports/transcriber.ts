// ─── transcriber ─────────────────────────────────────────────────────────────
// The interface to a speech-to-text service.

export interface Transcriber {
  /** Throws `not-configured` on a deployment without the service. */
  assertConfigured: () => void;
  /** Resolves to an empty string for audio without speech. Must not store `audio`. */
  transcribeAudio: (audio: Blob) => Promise<string>;
}
