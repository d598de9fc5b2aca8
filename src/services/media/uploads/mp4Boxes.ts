// ─── mp4Boxes ────────────────────────────────────────────────────────────────
// Traverses the boxes of an MP4 or QuickTime file by their headers, without reading its media data.

import { range } from 'es-toolkit';
import type { ByteRange, LocalFile } from '@/types/localFile';
import { decodeBytes, readBytes, skipBytes } from './byteRanges';

const HEADER_SIZE_BYTES = 8;
const LARGE_HEADER_SIZE_BYTES = 16;

export interface Mp4Box {
  /** Four bytes, one character each. */
  type: string;
  typeOffset: number;
  payload: ByteRange;
}

async function readView(file: LocalFile, byteRange: ByteRange): Promise<DataView> {
  const { buffer, byteOffset, byteLength } = await readBytes(file, byteRange);
  return new DataView(buffer, byteOffset, byteLength);
}

/** Reads the first four bytes of the range, one character each. */
export async function readFourCc(file: LocalFile, { offset, sizeBytes }: ByteRange): Promise<string> {
  return sizeBytes < 4 ? '' : decodeBytes(await readBytes(file, { offset, sizeBytes: 4 }));
}

/** A box that exceeds `parent` is truncated, and an invalid size ends the list. */
export async function listBoxes(file: LocalFile, parent: ByteRange): Promise<Mp4Box[]> {
  const boxes: Mp4Box[] = [];
  for (let remainingRange = parent; remainingRange.sizeBytes >= HEADER_SIZE_BYTES;) {
    const { offset } = remainingRange;
    const header = await readView(file, {
      offset,
      sizeBytes: Math.min(LARGE_HEADER_SIZE_BYTES, remainingRange.sizeBytes),
    });
    // Size 1 means that a 64-bit size follows the type, and size 0 that the box extends to the end.
    const isLarge = header.getUint32(0) === 1 && header.byteLength === LARGE_HEADER_SIZE_BYTES;
    const declaredSize = isLarge ? header.getUint32(8) * 2 ** 32 + header.getUint32(12) : header.getUint32(0);
    const sizeBytes = Math.min(declaredSize || Infinity, remainingRange.sizeBytes);
    const headerSizeBytes = isLarge ? LARGE_HEADER_SIZE_BYTES : HEADER_SIZE_BYTES;
    if (sizeBytes < headerSizeBytes) break;
    boxes.push({
      type: String.fromCharCode(...range(4, 8).map((index) => header.getUint8(index))),
      typeOffset: offset + 4,
      payload: skipBytes({ offset, sizeBytes }, headerSizeBytes),
    });
    remainingRange = skipBytes(remainingRange, sizeBytes);
  }
  return boxes;
}

/** Resolves to the payload of the first box at a path of types below `parent`. */
export async function findPayload(
  file: LocalFile,
  parent: ByteRange,
  [type, ...childTypes]: string[],
): Promise<ByteRange | undefined> {
  if (type === undefined) return parent;
  const box = (await listBoxes(file, parent)).find((candidate) => candidate.type === type);
  return box && findPayload(file, box.payload, childTypes);
}

/** Reads a range as 32-bit fields. In most boxes the first holds the version and flags. */
export async function readFields(file: LocalFile, payload: ByteRange): Promise<number[]> {
  const view = await readView(file, payload);
  return range(Math.floor(view.byteLength / 4)).map((index) => view.getUint32(index * 4));
}
