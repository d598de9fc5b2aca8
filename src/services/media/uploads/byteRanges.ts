// ─── byteRanges ──────────────────────────────────────────────────────────────
// The helpers that the video container parsers share: ranges of a file, and reading them.

import { sortBy } from 'es-toolkit';
import type { BytePatch, ByteRange, LocalFile } from '@/types/localFile';
import { readFileRange } from '../localFiles';

const BUFFER_SIZE_BYTES = 2 ** 16;
/** Above any sample table, it bounds the read length for a corrupt size field. */
const MAX_READ_SIZE_BYTES = 2 ** 26;
const MAX_TEXT_LENGTH = 8192;

const buffersByFile = new WeakMap<LocalFile, { offset: number; bytes: Uint8Array }>();

export function skipBytes({ offset, sizeBytes }: ByteRange, byteCount: number): ByteRange {
  return { offset: offset + byteCount, sizeBytes: Math.max(0, sizeBytes - byteCount) };
}

export function eraseRange(range: ByteRange): BytePatch {
  return { ...range, value: 0 };
}

/** The parts of `ranges` that none of `excludedRanges` covers. */
export function subtractRanges(ranges: ByteRange[], excludedRanges: ByteRange[]): ByteRange[] {
  const sortedRanges = sortBy(excludedRanges, ['offset']);
  const parts: ByteRange[] = [];
  let [index, coveredEnd] = [0, 0];
  for (const range of sortBy(ranges, ['offset'])) {
    const end = range.offset + range.sizeBytes;
    const addPart = (partEnd: number): void => {
      const offset = Math.max(range.offset, coveredEnd);
      if (offset < partEnd) parts.push({ offset, sizeBytes: partEnd - offset });
    };
    for (let excluded = sortedRanges[index]; excluded && excluded.offset < end; excluded = sortedRanges[++index]) {
      addPart(excluded.offset);
      coveredEnd = Math.max(coveredEnd, excluded.offset + excluded.sizeBytes);
    }
    addPart(end);
  }
  return parts;
}

/** One character for each of the first bytes. */
export function decodeBytes(bytes: Uint8Array): string {
  return String.fromCharCode(...bytes.subarray(0, MAX_TEXT_LENGTH));
}

/** Reads ahead, since a parser's small reads are near each other. The result ends at the end of the file. */
export async function readBytes(file: LocalFile, { offset, sizeBytes }: ByteRange): Promise<Uint8Array> {
  const end = Math.min(offset + Math.min(sizeBytes, MAX_READ_SIZE_BYTES), file.sizeBytes);
  if (offset < 0 || end <= offset) return new Uint8Array();
  let buffer = buffersByFile.get(file);
  if (!buffer || offset < buffer.offset || end > buffer.offset + buffer.bytes.length) {
    const bufferEnd = Math.max(end, Math.min(offset + BUFFER_SIZE_BYTES, file.sizeBytes));
    buffer = { offset, bytes: await readFileRange(file, offset, bufferEnd - offset) };
    if (buffer.bytes.length <= BUFFER_SIZE_BYTES) buffersByFile.set(file, buffer);
  }
  return buffer.bytes.subarray(offset - buffer.offset, end - buffer.offset);
}
