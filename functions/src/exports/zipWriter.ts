// ─── zipWriter ───────────────────────────────────────────────────────────────
// Encodes a ZIP file (PKWARE APPNOTE 6.3) whose entries are written by different steps of a job. ZIP libraries keep
// the central directory in memory, so none of them can continue a file in another process.

import { pipeline, Readable } from 'node:stream';
import { constants, crc32, createDeflateRaw } from 'node:zlib';
import type { Chunks } from '../media/objectStreams';

const SIGNATURES = {
  localHeader: 0x04034b50,
  dataDescriptor: 0x08074b50,
  directoryHeader: 0x02014b50,
  zip64End: 0x06064b50,
  zip64Locator: 0x07064b50,
  end: 0x06054b50,
};
const ZIP64_VERSION = 45;
const ZIP64_FIELD_ID = 1;
const ZIP64_END_LENGTH = 44;
/** Sizes follow the data, and names are UTF-8. */
const FLAGS = 0x0808;
const DEFLATE_METHOD = 8;
const MAX_16_BIT = 0xffff;
const MAX_32_BIT = 0xffffffff;

export interface OutputEntry {
  path: string;
  /** Less than 4 GiB. */
  content: Chunks;
  isCompressible: boolean;
}

type Field = [byteCount: 2 | 4 | 8, value: number];

function encodeFields(...fields: Field[]): Buffer {
  return Buffer.concat(
    fields.map(([byteCount, value]) => {
      const bytes = Buffer.alloc(8);
      bytes.writeBigUInt64LE(BigInt(value));
      return bytes.subarray(0, byteCount);
    }),
  );
}

function getDosTime(time: number): Field[] {
  const date = new Date(time);
  return [
    [2, (date.getUTCHours() << 11) | (date.getUTCMinutes() << 5)],
    [2, ((date.getUTCFullYear() - 1980) << 9) | ((date.getUTCMonth() + 1) << 5) | date.getUTCDate()],
  ];
}

/** Passes the entry's bytes, which start at `offset` in the file, to `writeBytes`. Resolves to its directory header. */
export async function writeZipEntry(
  { path, content, isCompressible }: OutputEntry,
  offset: number,
  time: number,
  writeBytes: (bytes: Buffer) => Promise<void>,
): Promise<Buffer> {
  const name = Buffer.from(path);
  const description: Field[] = [[2, ZIP64_VERSION], [2, FLAGS], [2, DEFLATE_METHOD], ...getDosTime(time)];
  await writeBytes(
    Buffer.concat([
      encodeFields([4, SIGNATURES.localHeader], ...description, [4, 0], [8, 0], [2, name.length], [2, 0]),
      name,
    ]),
  );

  let [checksum, compressedSize, sizeBytes] = [0, 0, 0];
  async function* measureContent(): AsyncGenerator<Uint8Array> {
    for await (const chunk of content) {
      checksum = crc32(chunk, checksum);
      sizeBytes += chunk.length;
      yield chunk;
    }
  }
  const deflate = createDeflateRaw({
    level: isCompressible ? constants.Z_DEFAULT_COMPRESSION : constants.Z_NO_COMPRESSION,
  });
  // An error of the pipeline also destroys its last stream, which rejects the iteration.
  const chunks: AsyncIterable<Buffer> = pipeline(
    Readable.from(measureContent(), { highWaterMark: 1 }),
    deflate,
    () => undefined,
  );
  for await (const chunk of chunks) {
    compressedSize += chunk.length;
    await writeBytes(chunk);
  }
  const sizes: Field[] = [
    [4, checksum],
    [4, compressedSize],
    [4, sizeBytes],
  ];
  await writeBytes(encodeFields([4, SIGNATURES.dataDescriptor], ...sizes));

  const extraField = offset < MAX_32_BIT ? Buffer.alloc(0) : encodeFields([2, ZIP64_FIELD_ID], [2, 8], [8, offset]);
  const header = encodeFields(
    [4, SIGNATURES.directoryHeader],
    [2, ZIP64_VERSION],
    ...description,
    ...sizes,
    [2, name.length],
    [2, extraField.length],
    // The comment's length, the disk number and the attributes.
    [2, 0],
    [8, 0],
    [4, Math.min(offset, MAX_32_BIT)],
  );
  return Buffer.concat([header, name, extraField]);
}

/** The records after the central directory, which spans from `startOffset` to `endOffset`. */
export function encodeZipEnd(entryCount: number, startOffset: number, endOffset: number): Buffer {
  const sizeBytes = endOffset - startOffset;
  const shortCount: Field = [2, Math.min(entryCount, MAX_16_BIT)];
  const end = encodeFields(
    [4, SIGNATURES.end],
    [4, 0],
    shortCount,
    shortCount,
    [4, sizeBytes],
    [4, Math.min(startOffset, MAX_32_BIT)],
    [2, 0],
  );
  if (entryCount < MAX_16_BIT && startOffset < MAX_32_BIT) return end;
  return Buffer.concat([
    encodeFields([4, SIGNATURES.zip64End], [8, ZIP64_END_LENGTH], [2, ZIP64_VERSION], [2, ZIP64_VERSION], [8, 0]),
    encodeFields([8, entryCount], [8, entryCount], [8, sizeBytes], [8, startOffset]),
    encodeFields([4, SIGNATURES.zip64Locator], [4, 0], [8, endOffset], [4, 1]),
    end,
  ]);
}
