// ─── objectStreams ───────────────────────────────────────────────────────────
// Reads and writes objects that functions process themselves, with bounded memory.

import type { ObjectStore, StoredPart } from '../ports/objectStore';
import { PART_SIZE_BYTES } from './multipartUploads';

export type Chunks = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

export async function* readObjectChunks(
  objectStore: ObjectStore,
  key: string,
  sizeBytes: number,
): AsyncGenerator<Buffer> {
  for (let offset = 0; offset < sizeBytes; offset += PART_SIZE_BYTES)
    yield await objectStore.readObject(key, { offset, sizeBytes: Math.min(PART_SIZE_BYTES, sizeBytes - offset) });
}

/** Resolves to the object's size. If `chunks` throws, nothing is stored. */
export async function storeObjectChunks(objectStore: ObjectStore, key: string, chunks: Chunks): Promise<number> {
  const parts: StoredPart[] = [];
  let uploadId: string | undefined;
  let pendingChunks: Uint8Array[] = [];
  let sizeBytes = 0;
  try {
    for await (const chunk of chunks) {
      pendingChunks.push(chunk);
      sizeBytes += chunk.length;
      while (sizeBytes > (parts.length + 1) * PART_SIZE_BYTES) {
        const content = Buffer.concat(pendingChunks);
        uploadId ??= await objectStore.createUpload(key);
        parts.push(
          await objectStore.putPart({ key, uploadId }, parts.length + 1, content.subarray(0, PART_SIZE_BYTES)),
        );
        pendingChunks = [content.subarray(PART_SIZE_BYTES)];
      }
    }
    const remainder = Buffer.concat(pendingChunks);
    if (uploadId === undefined) await objectStore.putObject(key, remainder);
    else {
      parts.push(await objectStore.putPart({ key, uploadId }, parts.length + 1, remainder));
      await objectStore.completeUpload({ key, uploadId }, parts);
    }
    return sizeBytes;
  } catch (error) {
    if (uploadId !== undefined) await objectStore.abortUpload({ key, uploadId });
    throw error;
  }
}

export function storeJsonObject(objectStore: ObjectStore, key: string, value: unknown): Promise<void> {
  return objectStore.putObject(key, Buffer.from(JSON.stringify(value)));
}

/** `key` must have been written by `storeJsonObject` with a `Value`. */
export async function loadJsonObject<Value>(objectStore: ObjectStore, key: string): Promise<Value> {
  return JSON.parse((await objectStore.readObject(key)).toString()) as Value;
}
