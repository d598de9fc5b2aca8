// ─── bytePatches ─────────────────────────────────────────────────────────────
// Applies a file's patches to one of its byte ranges.

import type { BytePatch, LocalFile } from '@/types/localFile';

export function listPatchesInRange({ patches = [] }: LocalFile, offset: number, sizeBytes: number): BytePatch[] {
  return patches.filter((patch) => patch.offset < offset + sizeBytes && patch.offset + patch.sizeBytes > offset);
}

/** Changes and returns `bytes`, which were read from `file` at `offset`. */
export function applyPatches<Bytes extends Uint8Array>(file: LocalFile, offset: number, bytes: Bytes): Bytes {
  for (const patch of listPatchesInRange(file, offset, bytes.length))
    bytes.fill(patch.value, Math.max(0, patch.offset - offset), patch.offset + patch.sizeBytes - offset);
  return bytes;
}
