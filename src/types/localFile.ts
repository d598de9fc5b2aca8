// ─── localFile ───────────────────────────────────────────────────────────────
// A file on this device, by reference: its bytes are never held in memory.

export interface ByteRange {
  offset: number;
  sizeBytes: number;
}

/** Every byte of the range is read as `value`. */
export interface BytePatch extends ByteRange {
  value: number;
}

export interface LocalFile {
  name: string;
  mime: string;
  sizeBytes: number;
  /** A `file:` or `content:` URI on a phone, and an object URL of `blob` in a browser. */
  uri: string;
  /** Set in a browser only. */
  blob?: Blob;
  /** Applied to the bytes that are read or sent. The file itself is never written. */
  patches?: BytePatch[];
}
