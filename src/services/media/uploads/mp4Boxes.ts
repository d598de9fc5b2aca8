// ─── mp4Boxes ────────────────────────────────────────────────────────────────
// Traverses the boxes of an MP4 or QuickTime file by their headers, without reading its media data.

import { chunk, range, sum } from 'es-toolkit';
import type { ByteRange, LocalFile } from '@/types/localFile';
import { readFileRange } from '../localFiles';

const HEADER_SIZE_BYTES = 8;
const LARGE_HEADER_SIZE_BYTES = 16;

export interface Mp4Box {
  /** Four bytes, one character each. */
  type: string;
  typeOffset: number;
  payload: ByteRange;
}

export function skipBytes({ offset, sizeBytes }: ByteRange, byteCount: number): ByteRange {
  return { offset: offset + byteCount, sizeBytes: Math.max(0, sizeBytes - byteCount) };
}

async function readView(file: LocalFile, { offset, sizeBytes }: ByteRange): Promise<DataView> {
  const { buffer, byteOffset, byteLength } = await readFileRange(file, offset, sizeBytes);
  return new DataView(buffer, byteOffset, byteLength);
}

/** Reads the first four bytes of the range, one character each. */
export async function readFourCc(file: LocalFile, { offset, sizeBytes }: ByteRange): Promise<string> {
  return sizeBytes < 4 ? '' : String.fromCharCode(...(await readFileRange(file, offset, 4)));
}

/** A box that exceeds `parent` is truncated, and an invalid size ends the list. */
export async function listBoxes(file: LocalFile, parent: ByteRange): Promise<Mp4Box[]> {
  const boxes: Mp4Box[] = [];
  for (let rest = parent; rest.sizeBytes >= HEADER_SIZE_BYTES;) {
    const { offset } = rest;
    const header = await readView(file, { offset, sizeBytes: Math.min(LARGE_HEADER_SIZE_BYTES, rest.sizeBytes) });
    // Size 1 means that a 64-bit size follows the type, and size 0 that the box extends to the end.
    const isLarge = header.getUint32(0) === 1 && header.byteLength === LARGE_HEADER_SIZE_BYTES;
    const declaredSize = isLarge ? header.getUint32(8) * 2 ** 32 + header.getUint32(12) : header.getUint32(0);
    const sizeBytes = Math.min(declaredSize || Infinity, rest.sizeBytes);
    const headerSizeBytes = isLarge ? LARGE_HEADER_SIZE_BYTES : HEADER_SIZE_BYTES;
    if (sizeBytes < headerSizeBytes) break;
    boxes.push({
      type: String.fromCharCode(...range(4, 8).map((index) => header.getUint8(index))),
      typeOffset: offset + 4,
      payload: skipBytes({ offset, sizeBytes }, headerSizeBytes),
    });
    rest = skipBytes(rest, sizeBytes);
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

/** Reads the 32-bit fields that follow the version and flags of a sample table's box. */
async function readTableFields(file: LocalFile, sampleTable: ByteRange, type: string): Promise<number[]> {
  const payload = await findPayload(file, sampleTable, [type]);
  if (!payload) return [];
  const view = await readView(file, payload);
  return range(4, view.byteLength - 3, 4).map((offset) => view.getUint32(offset));
}

/** Lists where a track's samples are in the file. `sampleTable` is the payload of its `stbl` box. */
export async function listChunkRanges(file: LocalFile, sampleTable: ByteRange): Promise<ByteRange[]> {
  const [uniformSizeBytes = 0, , ...sampleSizes] = await readTableFields(file, sampleTable, 'stsz');
  const [, ...runFields] = await readTableFields(file, sampleTable, 'stsc');
  const [, ...offsets] = await readTableFields(file, sampleTable, 'stco');
  const [, ...largeOffsetFields] = await readTableFields(file, sampleTable, 'co64');
  const largeOffsets = chunk(largeOffsetFields, 2).map(([high = 0, low = 0]) => high * 2 ** 32 + low);
  // A run's sample count applies from its first chunk, numbered from 1, until the next run.
  const sampleCountsByChunkNumber = new Map(chunk(runFields, 3).map(([chunkNumber, count]) => [chunkNumber, count]));

  let sampleCount = 0;
  let endIndex = 0;
  return [...offsets, ...largeOffsets].map((offset, chunkIndex) => {
    sampleCount = sampleCountsByChunkNumber.get(chunkIndex + 1) ?? sampleCount;
    endIndex += sampleCount;
    return {
      offset,
      sizeBytes: uniformSizeBytes * sampleCount || sum(sampleSizes.slice(endIndex - sampleCount, endIndex)),
    };
  });
}
