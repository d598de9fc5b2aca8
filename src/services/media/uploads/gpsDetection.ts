// ─── gpsDetection ────────────────────────────────────────────────────────────
// Finds a GPS position in a photo of any format, by the byte sequences that introduce one.

import type { LocalFile } from '@/types/localFile';
import { readFileRange } from '../localFiles';

const CHUNK_SIZE_BYTES = 2 ** 20;

const GPS_SIGNATURES = [
  // The Exif entry that points to the GPS directory (tag 0x8825, type LONG or IFD, count 1), in both byte orders.
  '\x88\x25\x00\x04\x00\x00\x00\x01',
  '\x88\x25\x00\x0d\x00\x00\x00\x01',
  '\x25\x88\x04\x00\x01\x00\x00\x00',
  '\x25\x88\x0d\x00\x01\x00\x00\x00',
  // XMP.
  'GPSLatitude',
  // Compressed metadata in a PNG, which may hold a position.
  'Raw profile type',
].map((signature) => Uint8Array.from(signature, (character) => character.charCodeAt(0)));

const OVERLAP_BYTES = Math.max(...GPS_SIGNATURES.map(({ length }) => length));

function includesSequence(bytes: Uint8Array, sequence: Uint8Array): boolean {
  const [firstByte = 0] = sequence;
  for (let index = bytes.indexOf(firstByte); index !== -1; index = bytes.indexOf(firstByte, index + 1)) {
    if (sequence.every((byte, offset) => bytes[index + offset] === byte)) return true;
  }
  return false;
}

/** Scans the whole file, since WebP, PNG and HEIC can store their metadata after the pixels. */
export async function hasGpsPosition(file: LocalFile): Promise<boolean> {
  for (let offset = 0; offset < file.sizeBytes; offset += CHUNK_SIZE_BYTES) {
    const bytes = await readFileRange(
      file,
      offset,
      Math.min(CHUNK_SIZE_BYTES + OVERLAP_BYTES, file.sizeBytes - offset),
    );
    if (GPS_SIGNATURES.some((signature) => includesSequence(bytes, signature))) return true;
  }
  return false;
}
