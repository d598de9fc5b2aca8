// ─── localFile ───────────────────────────────────────────────────────────────
// A file on this device, by reference: its bytes are never held in memory.

export interface LocalFile {
  name: string;
  mime: string;
  sizeBytes: number;
  /** A `file:` or `content:` URI on a phone, and an object URL of `blob` in a browser. */
  uri: string;
  /** Set in a browser only. */
  blob?: Blob;
}
