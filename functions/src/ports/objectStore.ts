// ─── objectStore ─────────────────────────────────────────────────────────────
// The interface to the store of the files' bytes.

export interface MultipartUpload {
  key: string;
  uploadId: string;
}

export interface StoredPart {
  /** Starts at 1. */
  partNumber: number;
  sizeBytes: number;
  etag: string;
}

export interface DownloadOptions {
  fileName: string;
  mime: string;
  /** Equal options give an equal URL, whose image an open page reuses. */
  signedAt: number;
  lifetimeMs: number;
}

export interface ObjectStore {
  /** Resolves to the upload id. */
  createUpload: (key: string) => Promise<string>;
  signPartUrl: (upload: MultipartUpload, part: Omit<StoredPart, 'etag'>, lifetimeMs: number) => Promise<string>;
  /** Once the upload is completed or aborted, resolves to null or, on some stores, to no parts. */
  listParts: (upload: MultipartUpload) => Promise<StoredPart[] | null>;
  putPart: (upload: MultipartUpload, partNumber: number, content: Uint8Array<ArrayBuffer>) => Promise<StoredPart>;
  completeUpload: (upload: MultipartUpload, parts: Omit<StoredPart, 'sizeBytes'>[]) => Promise<void>;
  /** Succeeds for an upload that does not exist, as `deleteObject` does for an object. */
  abortUpload: (upload: MultipartUpload) => Promise<void>;
  putObject: (key: string, content: Uint8Array<ArrayBuffer>) => Promise<void>;
  /** `range` must be within the object and not empty. */
  readObject: (key: string, range?: { offset: number; sizeBytes: number }) => Promise<Buffer>;
  /** Resolves to null for an object that does not exist. */
  getObjectSize: (key: string) => Promise<number | null>;
  /** A browser that navigates to the URL downloads the file and never renders it. */
  signDownloadUrl: (key: string, options: DownloadOptions) => Promise<string>;
  deleteObject: (key: string) => Promise<void>;
}
