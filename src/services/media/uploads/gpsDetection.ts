// ─── gpsDetection ────────────────────────────────────────────────────────────
// Finds a GPS position in the metadata or subtitles of any container, by the byte sequences that introduce one.

import type { ByteRange, LocalFile } from '@/types/localFile';
import { readFileRange } from '../localFiles';
import { decodeBytes } from './byteRanges';

const CHUNK_SIZE_BYTES = 2 ** 20;

const GPS_SIGNATURES = [
  // The Exif entry that points to the GPS directory (tag 0x8825, type LONG or IFD, count 1), in both byte orders.
  '\x88\x25\x00\x04\x00\x00\x00\x01',
  '\x88\x25\x00\x0d\x00\x00\x00\x01',
  '\x25\x88\x04\x00\x01\x00\x00\x00',
  '\x25\x88\x0d\x00\x01\x00\x00\x00',
  // XMP, with DJI's spelling, and Sony's XML.
  'GPSLatitude',
  'GpsLatitude',
  'ExifGPS',
  // NMEA sentences, a GPX track, and the blocks of Novatek's dashcams.
  '$GPRMC',
  '$GNRMC',
  '<trkpt',
  'freeGPS',
  // Compressed metadata in a PNG, which may hold a position.
  'Raw profile type',
];

/** Decimal degrees, degrees with minutes, or an NMEA sentence. */
const WRITTEN_POSITION_PATTERN = /\d\.\d{4}|\d\xc2?\xb0 ?\d|\$G[A-Z]{4},/;

function includesSequence(bytes: Uint8Array, sequence: Uint8Array): boolean {
  const [firstByte = 0] = sequence;
  for (let index = bytes.indexOf(firstByte); index !== -1; index = bytes.indexOf(firstByte, index + 1)) {
    if (sequence.every((byte, offset) => bytes[index + offset] === byte)) return true;
  }
  return false;
}

/** Each character of a signature represents one byte. */
export async function hasSignature(file: LocalFile, range: ByteRange, signatures: string[]): Promise<boolean> {
  const sequences = signatures.map((signature) => Uint8Array.from(signature, (character) => character.charCodeAt(0)));
  const overlapBytes = Math.max(...signatures.map(({ length }) => length));
  const endOffset = range.offset + range.sizeBytes;
  for (let { offset } = range; offset < endOffset; offset += CHUNK_SIZE_BYTES) {
    const bytes = await readFileRange(file, offset, Math.min(CHUNK_SIZE_BYTES + overlapBytes, endOffset - offset));
    if (sequences.some((sequence) => includesSequence(bytes, sequence))) return true;
  }
  return false;
}

export function hasGpsPosition(file: LocalFile, range: ByteRange): Promise<boolean> {
  return hasSignature(file, range, GPS_SIGNATURES);
}

/** For a subtitle, in which drones and dashcams log their route. */
export function hasWrittenPosition(bytes: Uint8Array): boolean {
  return WRITTEN_POSITION_PATTERN.test(decodeBytes(bytes));
}
